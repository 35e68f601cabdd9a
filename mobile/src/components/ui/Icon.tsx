import type House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';
import { colourOn, fill, outline, palette, type Colour } from '../../theme';

export type Glyph = typeof House;

interface Props {
  icon: Glyph;
  size?: number;
  colour?: Colour;
}

export function Icon({ icon: Drawing, size = 20, colour = 'ink' }: Props) {
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[colour]} strokeWidth={2.2} />
    </View>
  );
}

/** An icon on a coloured square. */
export function IconTile({ icon, size = 36, colour = 'paper' }: Props) {
  return (
    <View style={[styles.tile, fill(colour), { width: size, height: size }]}>
      <Icon icon={icon} size={size / 2} colour={colourOn(colour)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...outline, alignItems: 'center', justifyContent: 'center' },
});
