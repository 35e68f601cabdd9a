import { StyleSheet, View } from 'react-native';
import { colourOn, fill, outline, type Colour } from '../../theme';
import { Text } from './Text';

/** A status: always a word as well as a colour. */
export function Pill({ label, colour = 'paper' }: { label: string; colour?: Colour }) {
  return (
    <View style={[styles.pill, fill(colour)]}>
      <Text variant="label" colour={colourOn(colour)} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { ...outline, borderRadius: 99, paddingHorizontal: 8, paddingVertical: 1.5 },
  label: { fontSize: 10, letterSpacing: 0.3 },
});
