import type { AttendanceCounts } from '@benchpot/domain/contract/attendance';
import { PRESENCES, sumAttendance } from '@benchpot/domain/rules/attendance';
import { addMonths, seasonOf, type DayRange } from '@benchpot/domain/rules/days';
import { EVENT_TYPES, type EventType } from '@benchpot/domain/rules/events';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendanceStatistics } from '../../api/attendance';
import { AttendanceBar } from '../../components/attendance/AttendanceBar';
import { PRESENCE_COLOURS } from '../../components/calendar/appearance';
import { EventTypeFilter } from '../../components/calendar/EventTypeFilter';
import { PeriodSwitcher } from '../../components/calendar/PeriodSwitcher';
import { Avatar } from '../../components/ui/Avatar';
import { Hint } from '../../components/ui/Callout';
import { Empty } from '../../components/ui/Empty';
import { HeroPanel } from '../../components/ui/HeroPanel';
import { RowGroup } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Press } from '../../components/ui/Press';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { Inline } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useMemberLabel } from '../../i18n/useMemberLabel';
import { useTeam } from '../../stores/team';

/** "2026/27", or "2026" for a season within one year. */
function formatSeasonYears({ from, to }: DayRange) {
  const year = from.slice(0, 4);
  return to.startsWith(year) ? year : `${year}/${to.slice(2, 4)}`;
}

function TypeBreakdown({ items }: { items: readonly AttendanceCounts[] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {EVENT_TYPES.flatMap(type => items.filter(item => item.type === type)).map(item => (
        <AttendanceBar
          key={item.type}
          title={t(`calendar.types.${item.type}`)}
          totals={sumAttendance([item])}
        />
      ))}
    </RowGroup>
  );
}

function Summary({ items }: { items: readonly AttendanceCounts[] }) {
  const { t } = useTranslation();
  const { myMemberId } = useTeam();
  const myTotals = sumAttendance(items.filter(item => item.memberId === myMemberId));
  return (
    <>
      {myTotals.eventCount > 0 && (
        <HeroPanel
          label={t('attendance.statistics.mine')}
          value={t('attendance.statistics.percent', { percent: myTotals.percent })}
          detail={t('attendance.statistics.teamAverage', { percent: sumAttendance(items).percent })}
        />
      )}
      <Inline gap={6} wrap>
        {PRESENCES.map(presence => (
          <Pill
            key={presence}
            label={t(`attendance.presences.${presence}`)}
            colour={PRESENCE_COLOURS[presence]}
          />
        ))}
        <Pill label={t('attendance.silent')} />
      </Inline>
      <Hint>{t('attendance.statistics.hint')}</Hint>
    </>
  );
}

export default function AttendanceScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMemberLabel = useMemberLabel();
  const [seasonOffset, setSeasonOffset] = useState(0);
  const [type, setType] = useState<EventType | null>(null);
  const [selectedMemberId, setSelectedMemberId] = useState<string>();
  const season = seasonOf(addMonths(team.today, 12 * seasonOffset), team.seasonStart);
  const { data, error, refetch } = useAttendanceStatistics(
    seasonOffset === 0 ? undefined : season.from,
  );
  const allItems = data?.items ?? [];
  const items = allItems.filter(item => !type || item.type === type);
  const rows = team.members
    .map(member => ({
      ...member,
      totals: sumAttendance(items.filter(item => item.memberId === member.id)),
    }))
    .filter(row => row.totals.eventCount > 0)
    .sort((a, b) => b.totals.percent - a.totals.percent);

  const header = (
    <>
      <PeriodSwitcher
        previous={{
          label: t('attendance.statistics.previousSeason'),
          onPress: () => setSeasonOffset(seasonOffset - 1),
        }}
        next={{
          label: t('attendance.statistics.nextSeason'),
          onPress: () => setSeasonOffset(seasonOffset + 1),
          disabled: seasonOffset === 0,
        }}
      >
        <Text variant="title" align="center" grow>
          {t('attendance.statistics.season', { years: formatSeasonYears(season) })}
        </Text>
      </PeriodSwitcher>
      <EventTypeFilter value={type} onChange={setType} />
      {items.length > 0 && <Summary items={items} />}
    </>
  );
  return (
    <Screen title={t('calendar.links.Attendance.title')} scrolls={false}>
      <PagedList
        list={{ data: data && rows, error, refetch }}
        header={header}
        skeleton={{ cards: [112] }}
        empty={
          <Empty
            icon={ChartBar}
            colour="green"
            title={t('attendance.statistics.emptyTitle')}
            message={t('attendance.statistics.emptyMessage')}
          />
        }
        renderRow={row => (
          <Press onPress={() => setSelectedMemberId(row.id)}>
            <AttendanceBar
              title={formatMemberLabel(row)}
              totals={row.totals}
              leading={<Avatar of={row} />}
            />
          </Press>
        )}
      />
      {!!selectedMemberId && (
        <Sheet
          title={team.member(selectedMemberId).label}
          onClose={() => setSelectedMemberId(undefined)}
        >
          <TypeBreakdown items={allItems.filter(item => item.memberId === selectedMemberId)} />
        </Sheet>
      )}
    </Screen>
  );
}
