import type { TextStyle } from 'react-native';

export const palette = {
  ink: '#0A0A0A',
  paper: '#FFFFFF',
  blue: '#024BAB',
  orange: '#FA731C',
  green: '#00C48C',
  yellow: '#FFD60A',
  lime: '#A3E635',
  purple: '#C89BFA',
  red: '#FF7A70',
  danger: '#C81E1E',
  muted: '#5B6270',
  tint: '#F0F6FF',
  skeleton: '#E6EAF0',
  line: '#0A0A0A1A',
  scrim: '#0A0A0A80',
};
export type Colour = keyof typeof palette;

/** What reads well on a fill. */
export const colourOn = (fill: Colour): Colour =>
  fill === 'blue' || fill === 'ink' ? 'paper' : 'ink';

const BADGE_COLOURS = ['yellow', 'purple', 'orange', 'lime', 'red', 'green'] as const;

/** A lasting colour for a member or a team. */
export function colourFor(id: string): Colour {
  const sum = [...id].reduce((total, sign) => total + sign.charCodeAt(0), 0);
  return BADGE_COLOURS[sum % BADGE_COLOURS.length] ?? 'yellow';
}

export const typefaces = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
};

export const textStyles = {
  hero: { fontFamily: typefaces.bold, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  total: { fontFamily: typefaces.bold, fontSize: 31, lineHeight: 38, letterSpacing: -0.6 },
  figure: { fontFamily: typefaces.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.5 },
  title: { fontFamily: typefaces.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: typefaces.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: typefaces.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: typefaces.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: typefaces.bold, fontSize: 13, lineHeight: 17 },
  detail: { fontFamily: typefaces.regular, fontSize: 12.5, lineHeight: 17 },
  label: {
    fontFamily: typefaces.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

export const sizes = {
  gutter: 16,
  outline: 2,
  header: 60,
  control: 48,
  touch: 44,
  sidebar: 220,
  narrowColumn: 620,
  wideColumn: 1100,
  wideFrom: 900,
};

export const outline = { borderWidth: sizes.outline, borderColor: palette.ink };

export const hardShadow = (offset = 4) => ({
  boxShadow: `${offset}px ${offset}px 0 ${palette.ink}`,
});

export const fill = (colour: Colour) => ({ backgroundColor: palette[colour] });
