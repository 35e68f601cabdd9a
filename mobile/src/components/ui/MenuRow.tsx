import type { Colour } from '../../theme';
import { IconTile, type Glyph } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'leading'> {
  icon: Glyph;
  colour?: Colour;
}

/** A row of a menu, with an icon tile and a chevron. */
export function MenuRow({ icon, colour = 'tint', ...row }: Props) {
  return <ListRow chevron leading={<IconTile icon={icon} colour={colour} />} {...row} />;
}
