import { ActivityIndicator, StyleSheet } from 'react-native';
import { colourOn, fill, outline, palette, sizes, type Colour } from '../../theme';
import { Icon, IconTile, type Glyph } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

const LOOKS = {
  primary: { colour: 'blue', raised: true },
  pay: { colour: 'yellow', raised: true },
  danger: { colour: 'red', raised: true },
  confirm: { colour: 'green', raised: false },
  plain: { colour: 'paper', raised: false },
} as const;

export type ButtonLook = keyof typeof LOOKS;

interface Props extends Action {
  look?: ButtonLook;
  icon?: Glyph;
  iconAfter?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
  /** For a screen reader, where the label alone does not say what is acted on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  iconAfter,
  busy,
  disabled,
  compact,
  grow,
  spokenLabel,
}: Props) {
  const { colour, raised } = disabled ? ({ colour: 'tint', raised: false } as const) : LOOKS[look];
  const content = disabled ? 'muted' : colourOn(colour);
  return (
    <Press
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      raised={raised}
      style={[styles.button, fill(colour), compact && styles.compact, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[content]} />
      ) : (
        icon && <Icon icon={icon} size={18} colour={content} />
      )}
      <Text
        variant={compact ? 'small' : 'strong'}
        colour={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {iconAfter && <Icon icon={iconAfter} size={18} colour={content} />}
    </Press>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  boxed,
  disabled,
}: Action & { icon: Glyph; boxed?: boolean; disabled?: boolean }) {
  return (
    <Press
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.target, disabled && styles.faded]}
    >
      {boxed ? <IconTile icon={icon} /> : <Icon icon={icon} size={22} />}
    </Press>
  );
}

/** Blue text that takes up one line but can be hit by a thumb. */
export function LinkButton({ label, onPress, colour = 'blue' }: Action & { colour?: Colour }) {
  return (
    <Press onPress={onPress} style={styles.link}>
      <Text variant="small" colour={colour}>
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    ...outline,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: 12 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.3 },
  link: {
    minHeight: sizes.touch,
    marginVertical: -13,
    marginHorizontal: -10,
    paddingHorizontal: 10,
    justifyContent: 'center',
    flexShrink: 1,
  },
});
