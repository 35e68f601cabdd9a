import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes, textStyles } from '../../theme';
import { Text } from './Text';

// An upper bound on the mean character width of an amount, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.63;
const MAX_FONT_SCALE = 1.3;

interface Props extends Pick<ComponentProps<typeof Text>, 'colour' | 'align' | 'struck'> {
  children: string;
  /** The part of the screen's column that the text cannot use. Defaults to a panel's padding. */
  reservedWidth?: number;
}

/** A screen's main figure. It shrinks to fit one line, so that an amount never wraps. */
export function HeroText({ reservedWidth = 2 * sizes.gutter, ...props }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = textStyles.hero;
  const availableWidth = Math.min(width, sizes.narrowColumn) - 2 * sizes.gutter - reservedWidth;
  const textWidth = props.children.length * fontSize * CHARACTER_WIDTH_RATIO;
  const scale = Math.min(fontScale, MAX_FONT_SCALE, availableWidth / textWidth);
  return (
    <Text
      {...props}
      variant="hero"
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    />
  );
}
