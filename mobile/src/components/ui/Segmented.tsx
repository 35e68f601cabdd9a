import { StyleSheet, View } from 'react-native';
import { colourOn, fill, outline, palette, sizes } from '../../theme';
import type { OneOfProps } from './Chip';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

/** One choice out of two to four, as one bar. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: OneOfProps<Value> & { disabled?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        const colour = chosen ? (option.colour ?? 'blue') : 'paper';
        const content = disabled && !chosen ? 'muted' : colourOn(colour);
        return (
          <Press
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.divided, fill(colour)]}
          >
            {option.icon && <Icon icon={option.icon} size={16} colour={content} />}
            <Text variant="small" colour={content} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...outline, flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  divided: { borderLeftWidth: sizes.outline, borderLeftColor: palette.ink },
  label: { flexShrink: 1, fontSize: 14 },
});
