import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { palette, textStyles, type Colour, type TextVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: Colour;
  align?: 'center' | 'right';
  struck?: boolean;
  /** Takes the room left in a row, and wraps within it. */
  grow?: boolean;
}

export function Text({ variant = 'body', colour, align, struck, grow, style, ...props }: Props) {
  const isQuiet = variant === 'detail' || variant === 'label' || struck;
  const color = palette[colour ?? (isQuiet ? 'muted' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={textStyles[variant].fontSize > 20 ? 1.3 : 2}
      {...props}
      style={[
        textStyles[variant],
        { color, textAlign: align },
        struck && styles.struck,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  grow: { flex: 1, minWidth: 0 },
});
