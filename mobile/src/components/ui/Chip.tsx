import { StyleSheet, View } from 'react-native';
import { fill, outline, sizes, type Colour } from '../../theme';
import { Icon, type Glyph } from './Icon';
import { Press } from './Press';
import { Inline } from './Stack';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  /** Its fill when chosen in a `Segmented`. */
  colour?: Colour;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Glyph;
  /** The label is then only spoken. */
  iconOnly?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  iconOnly,
  role = 'button',
}: ChipProps) {
  const content = selected ? 'paper' : 'ink';
  return (
    <Press
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, fill(selected ? 'blue' : 'paper')]}>
        {icon && <Icon icon={icon} size={16} colour={content} />}
        {!iconOnly && (
          <Text variant="small" colour={content} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Press>
  );
}

export interface OneOfProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice out of a wrapping row of chips. */
export function ChipGroup<Value>({ label, options, value, onChange }: OneOfProps<Value>) {
  return (
    <Inline role="radiogroup" aria-label={label} gap={8} wrap>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 4, marginVertical: -4, maxWidth: '100%' },
  chip: {
    ...outline,
    minHeight: 36,
    minWidth: sizes.touch,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
