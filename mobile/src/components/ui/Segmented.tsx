import { StyleSheet, View } from 'react-native';
import { colourOn, fill, outline, palette, sizes } from '../../theme';
import { useIsCramped } from '../../theme/layout';
import type { OneOfProps } from './Chip';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

/** One choice out of two to four, as one bar. Four take two rows in a cramped window. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: OneOfProps<Value> & { disabled?: boolean }) {
  const isGrid = useIsCramped() && options.length === 4;
  const columnCount = isGrid ? 2 : options.length;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.bar, isGrid && styles.grid]}>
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
            style={[
              styles.segment,
              isGrid ? styles.gridCell : styles.barCell,
              index % columnCount > 0 && styles.divided,
              index >= columnCount && styles.secondRow,
              fill(colour),
            ]}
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
  barCell: { flex: 1 },
  grid: { flexWrap: 'wrap' },
  gridCell: { width: '50%' },
  segment: {
    minHeight: sizes.touch,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  divided: { borderLeftWidth: sizes.outline, borderLeftColor: palette.ink },
  secondRow: { borderTopWidth: sizes.outline, borderTopColor: palette.ink },
  label: { flexShrink: 1, fontSize: 14 },
});
