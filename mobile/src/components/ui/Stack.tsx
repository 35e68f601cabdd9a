import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
  shrink?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 12, align, justify, grow, shrink, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        grow && styles.grow,
        shrink && styles.shrink,
        style,
      ]}
    />
  );
}

/** Children side by side. */
export function Inline({
  gap = 10,
  align = 'center',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }) {
  return (
    <Stack {...props} gap={gap} align={align} style={[styles.inline, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
