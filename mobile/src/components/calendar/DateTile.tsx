import { StyleSheet, View } from 'react-native';
import { useDates } from '../../i18n/formats';
import { fill, outline, palette, sizes, type Colour } from '../../theme';
import { Text } from '../ui/Text';

/** The weekday on a coloured band, above the day of the month. */
export function DateTile({ day, colour }: { day: string; colour: Colour }) {
  const { day: formatDay } = useDates();
  return (
    <View accessible role="img" aria-label={formatDay(day, 'long')} style={styles.tile}>
      <View style={[styles.band, fill(colour)]}>
        <Text variant="label" colour="ink" align="center">
          {formatDay(day, 'shortWeekday')}
        </Text>
      </View>
      <Text variant="title" align="center" style={styles.dayNumber}>
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...outline, minWidth: 50, backgroundColor: palette.paper },
  band: { padding: 2, borderBottomWidth: sizes.outline, borderColor: palette.ink },
  dayNumber: { paddingVertical: 1 },
});
