import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fill, hardShadow, outline, type Colour } from '../../theme';
import { Press } from './Press';

interface Props {
  children: ReactNode;
  colour?: Colour;
  /** For the one leading card of a screen. */
  raised?: boolean;
  /** Content runs to the outline. */
  flush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An outlined card. */
export function Panel({ children, colour = 'paper', raised, flush, onPress, style }: Props) {
  const look = [styles.panel, fill(colour), !flush && styles.padded, style];
  if (!onPress) return <View style={[look, raised && styles.raised]}>{children}</View>;
  return (
    <Press onPress={onPress} raised={raised} style={look}>
      {children}
    </Press>
  );
}

const styles = StyleSheet.create({
  panel: outline,
  padded: { padding: 14, gap: 10 },
  raised: hardShadow(),
});
