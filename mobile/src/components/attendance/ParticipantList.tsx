import type { EventDetail, Participant } from '@benchpot/domain/contract/events';
import { byName, matchesSearch } from '@benchpot/domain/rules/names';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeam } from '../../stores/team';
import { useIsWide } from '../../theme/layout';
import { useScheduleFormat } from '../calendar/useScheduleFormat';
import { SearchBox } from '../ui/Input';
import { PagedList } from '../ui/PagedList';
import { Avatar } from '../ui/Avatar';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const MIN_SEARCHABLE_COUNT = 20;

interface Props {
  event: EventDetail;
  /** Shown under the event's title and time. */
  header?: ReactNode;
  renderControl: (participant: Participant, name: string) => ReactNode;
  renderAction?: (participant: Participant, name: string) => ReactNode;
}

/** An event's members by name, each with their answer and a control. */
export function ParticipantList({ event, header, renderControl, renderAction }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const { formatSchedule } = useScheduleFormat();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const rows = event.participants
    .map(participant => ({ ...team.member(participant.memberId), participant }))
    .filter(row => matchesSearch(row.name, search))
    .sort(byName);
  const describeAnswer = ({ answer, reason }: Participant) =>
    [t(`attendance.answered.${answer ?? 'none'}`), reason].filter(Boolean).join(' · ');
  return (
    <PagedList
      list={{ data: rows, error: null, refetch: () => undefined }}
      empty={<Text colour="muted">{t('common.noMatches')}</Text>}
      header={
        <>
          <Stack gap={0}>
            <Text variant="heading">{event.title}</Text>
            <Text variant="detail">{formatSchedule(event.schedule)}</Text>
          </Stack>
          {header}
          {event.participants.length >= MIN_SEARCHABLE_COUNT && (
            <SearchBox label={t('common.findMember')} value={search} onChangeText={setSearch} />
          )}
        </>
      }
      renderRow={({ participant, ...member }) => (
        <Stack gap={isWide ? 16 : 8} style={isWide ? styles.wideRow : styles.row}>
          <Inline grow={isWide}>
            <Avatar of={member} />
            <Stack gap={0} grow>
              <Text variant="strong">{member.label}</Text>
              <Text variant="detail">{describeAnswer(participant)}</Text>
            </Stack>
            {renderAction?.(participant, member.label)}
          </Inline>
          <View style={isWide && styles.wideControl}>
            {renderControl(participant, member.label)}
          </View>
        </Stack>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { padding: 12, paddingTop: 10 },
  wideRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  wideControl: { width: 250 },
});
