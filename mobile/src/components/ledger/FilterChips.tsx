import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { ChipGroup, type OneOfProps } from '../ui/Chip';

/** How far a chip's touch target extends above and below it. */
const TARGET_OVERHANG = 4;

/** A `ChipGroup` on one line, which scrolls from edge to edge of a list's column. */
export function FilterChips<Value>(props: OneOfProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: -sizes.gutter, marginVertical: -TARGET_OVERHANG },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: TARGET_OVERHANG },
});
