import { PRESENCES, type AttendanceTotals } from '@benchpot/domain/rules/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRESENCE_COLOURS } from '../calendar/appearance';
import { Meter } from '../ui/Meter';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  totals: AttendanceTotals;
  leading?: ReactNode;
}

/** A list row with an attendance percentage and its bar. */
export function AttendanceBar({ title, totals, leading }: Props) {
  const { t } = useTranslation();
  const { eventCount, attendedCount, percent, counts } = totals;
  const summary = t('attendance.statistics.attended', { attendedCount, count: eventCount });
  const lateness = counts.late > 0 && t('attendance.statistics.late', { count: counts.late });
  return (
    <Inline style={styles.row}>
      {leading}
      <Stack gap={4} grow>
        <Inline>
          <Text variant="strong" grow>
            {title}
          </Text>
          <Text variant="strong">{t('attendance.statistics.percent', { percent })}</Text>
        </Inline>
        <Meter
          label={t('attendance.rollCall.counts', counts)}
          total={eventCount}
          parts={PRESENCES.map(presence => ({
            value: counts[presence],
            colour: PRESENCE_COLOURS[presence],
          }))}
        />
        <Text variant="detail">{[summary, lateness].filter(Boolean).join(' · ')}</Text>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 12, paddingVertical: 10 } });
