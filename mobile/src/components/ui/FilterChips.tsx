import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { useIsWide } from '../../theme/layout';
import { ChipGroup, type OneOfProps } from './Chip';

/** How far a chip's touch target extends above and below it. */
const TARGET_OVERHANG = 4;

/** A `ChipGroup` that scrolls on one line on a phone, and wraps in a wide window. */
export function FilterChips<Value>(props: OneOfProps<Value>) {
  if (useIsWide()) return <ChipGroup {...props} />;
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
  viewport: { flexGrow: 0, marginHorizontal: -sizes.gutter, marginVertical: -TARGET_OVERHANG },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: TARGET_OVERHANG },
});
