import { monthOf } from '@benchpot/domain/rules/days';
import type { EventType } from '@benchpot/domain/rules/events';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEvents } from '../../api/events';
import { filterByType, listAgendaEntries } from '../../components/calendar/agendaEntries';
import { AgendaSection } from '../../components/calendar/AgendaSection';
import { CalendarLinks } from '../../components/calendar/CalendarLinks';
import { EventTypeFilter } from '../../components/calendar/EventTypeFilter';
import { MonthAgenda } from '../../components/calendar/MonthAgenda';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { MonthHeader } from '../../components/calendar/MonthHeader';
import { TimeZoneHint } from '../../components/calendar/TimeZoneHint';
import { TabScreen } from '../../components/team/TabScreen';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Inline, Stack } from '../../components/ui/Stack';
import { useDates } from '../../i18n/formats';
import { useNavigator, useParams } from '../../navigation/hooks';
import { parseMonthParam } from '../../navigation/parseMonthParam';
import { useTeam } from '../../stores/team';
import { useIsWide } from '../../theme/layout';

function EmptyMonth({ monthStart, isFiltered }: { monthStart: string; isFiltered: boolean }) {
  const { t } = useTranslation();
  const { isAdmin } = useTeam();
  const navigator = useNavigator();
  const month = useDates().day(monthStart, 'month');
  const message = t(isAdmin ? 'calendar.emptyForAdmin' : 'calendar.emptyForMember');
  return (
    <Empty
      icon={CalendarDays}
      colour="lime"
      title={t(isFiltered ? 'calendar.emptyFilteredTitle' : 'calendar.emptyTitle', { month })}
      message={isFiltered ? t('calendar.emptyFiltered') : message}
      action={
        isAdmin &&
        !isFiltered && {
          label: t('calendar.links.ImportFixtures.title'),
          onPress: () => navigator.navigate('ImportFixtures'),
        }
      }
    />
  );
}

export default function CalendarScreen() {
  const { t } = useTranslation();
  const { today, isAdmin } = useTeam();
  const { day: formatDay } = useDates();
  const navigator = useNavigator();
  const isWide = useIsWide();
  const params = useParams<'Calendar'>();
  const month = parseMonthParam(params.month, today);
  const [type, setType] = useState<EventType | null>(null);
  const [pickedDay, setPickedDay] = useState<string | null>(null);
  const [isGridExpanded, setIsGridExpanded] = useState(false);
  const { data, error, refetch } = useEvents(month);
  const list = data && filterByType(data, type);
  const selectedDay = pickedDay && monthOf(pickedDay).from === month.from ? pickedDay : null;

  const showMonth = (day: string) => navigator.setParams({ month: day.slice(0, 7) });

  function toggleGrid() {
    setIsGridExpanded(!isGridExpanded);
    setPickedDay(null);
  }

  const monthPicker = (
    <>
      <MonthHeader
        monthStart={month.from}
        onChangeMonth={showMonth}
        gridToggle={isWide ? undefined : { isExpanded: isGridExpanded, onPress: toggleGrid }}
      />
      {(isWide || isGridExpanded) && (
        <MonthGrid
          monthStart={month.from}
          events={list?.items ?? []}
          selectedDay={selectedDay}
          onSelectDay={setPickedDay}
        />
      )}
    </>
  );

  const agenda = (
    <>
      <EventTypeFilter value={type} onChange={setType} />
      <TimeZoneHint />
      <Loaded
        read={{ data: list, error, refetch }}
        skeleton={{ cards: [190, 138, 84, 84], rows: 0 }}
      >
        {loadedList =>
          selectedDay ? (
            <AgendaSection
              title={formatDay(selectedDay, 'long')}
              action={{ label: t('calendar.wholeMonth'), onPress: () => setPickedDay(null) }}
              entries={listAgendaEntries(loadedList, today).filter(
                entry => entry.startsOn <= selectedDay && selectedDay <= entry.endsOn,
              )}
            />
          ) : (
            <MonthAgenda
              list={loadedList}
              month={month}
              empty={<EmptyMonth monthStart={month.from} isFiltered={type !== null} />}
              onShowCurrentMonth={() => showMonth(today)}
            />
          )
        }
      </Loaded>
    </>
  );

  const newEventDay = selectedDay ?? (month.from > today ? month.from : undefined);
  const newEventButton = isAdmin && (
    <Button
      icon={Plus}
      label={t('calendar.form.newTitle')}
      onPress={() => navigator.navigate('NewEvent', newEventDay ? { day: newEventDay } : undefined)}
    />
  );
  return (
    <TabScreen title={t('common.tabs.Calendar')} wide={isWide} floating={!isWide && newEventButton}>
      {isWide ? (
        <Inline gap={24} align="flex-start">
          <Stack gap={16} style={styles.mainColumn}>
            {agenda}
          </Stack>
          <Stack gap={16} style={styles.sideColumn}>
            {monthPicker}
            {newEventButton}
            <CalendarLinks />
          </Stack>
        </Inline>
      ) : (
        <>
          {monthPicker}
          {agenda}
          <CalendarLinks />
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  mainColumn: { flex: 3, minWidth: 0 },
  sideColumn: { flex: 2, minWidth: 290 },
});
