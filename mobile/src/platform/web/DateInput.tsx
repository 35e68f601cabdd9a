import type { CSSProperties } from 'react';
import { palette, sizes, typefaces } from '../../theme';
import type { DateInputProps } from '../dateInput';

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  padding: '0 12px',
  border: 0,
  background: 'none',
  color: palette.ink,
  font: `16px ${typefaces.medium}`,
};

export function DateInput({ mode, label, onChange, ...range }: DateInputProps) {
  return (
    <input
      {...range}
      type={mode}
      aria-label={label}
      style={style}
      onChange={event => onChange(event.target.value)}
    />
  );
}
