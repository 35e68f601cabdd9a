import type { EventSummary } from '@benchpot/domain/contract/events';
import { listMonthWeeks } from '@benchpot/domain/rules/weeks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { fill, palette, sizes } from '../../theme';
import { Panel } from '../ui/Panel';
import { Press } from '../ui/Press';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { EVENT_TYPE_COLOURS } from './appearance';

const MAX_MARKERS = 3;

interface Props {
  /** The first date of the month. */
  monthStart: string;
  events: readonly EventSummary[];
  selectedDay: string | null;
  onSelectDay: (day: string | null) => void;
}

function DayCell({ day, events, selectedDay, onSelectDay }: Props & { day: string }) {
  const { t } = useTranslation();
  const { today } = useTeam();
  const { day: formatDay } = useDates();
  const isSelected = day === selectedDay;
  const dayEvents = events.filter(event => event.startsOn <= day && day <= event.endsOn);
  return (
    <Press
      role="radio"
      aria-checked={isSelected}
      aria-label={t('calendar.dayLabel', { day: formatDay(day, 'long'), count: dayEvents.length })}
      onPress={() => onSelectDay(isSelected ? null : day)}
      style={[styles.cell, day === today && styles.today, isSelected && fill('blue')]}
    >
      <Text
        variant={dayEvents.length > 0 ? 'strong' : 'body'}
        colour={isSelected ? 'paper' : 'ink'}
        maxFontSizeMultiplier={1.4}
      >
        {Number(day.slice(8))}
      </Text>
      <Inline gap={2} style={styles.markers}>
        {dayEvents.slice(0, MAX_MARKERS).map(event => (
          <View
            key={event.id}
            style={[
              styles.marker,
              fill(event.isCancelled ? 'paper' : EVENT_TYPE_COLOURS[event.type]),
            ]}
          />
        ))}
      </Inline>
    </Press>
  );
}

/** A month with a marker per event. Pressing the selected day clears the selection. */
export function MonthGrid(props: Props) {
  const { t } = useTranslation();
  const { day: formatDay } = useDates();
  const weeks = listMonthWeeks(props.monthStart);
  return (
    <Panel flush style={styles.grid}>
      <Inline aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0]?.map(day => (
          <Text key={day} variant="label" align="center" maxFontSizeMultiplier={1.2} grow>
            {formatDay(day, 'shortWeekday')}
          </Text>
        ))}
      </Inline>
      <View role="radiogroup" aria-label={t('calendar.jumpToDay')}>
        {weeks.map(week => (
          <Inline key={week[0]} gap={0}>
            {week.map(day =>
              day.startsWith(props.monthStart.slice(0, 7)) ? (
                <DayCell key={day} {...props} day={day} />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </Inline>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { padding: 4 },
  weekdays: { paddingVertical: 6 },
  cell: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.outline,
    borderColor: palette.paper,
  },
  today: { borderColor: palette.ink, backgroundColor: palette.tint },
  markers: { height: 10 },
  marker: { width: 9, height: 9, borderWidth: 1, borderColor: palette.ink },
});
