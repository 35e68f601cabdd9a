import type { EventList } from '@benchpot/domain/contract/events';
import { addDays, daysBetween, type DayRange } from '@benchpot/domain/rules/days';
import { getWeekStart } from '@benchpot/domain/rules/weeks';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Section } from '../ui/Section';
import { groupByWeek, listAgendaEntries } from './agendaEntries';
import { AgendaSection } from './AgendaSection';
import { EventCard } from './EventCard';

interface Props {
  list: EventList;
  month: DayRange;
  empty: ReactNode;
  onShowCurrentMonth: () => void;
}

/** A month by week. The current month leads with the next event and ends with the past ones. */
export function MonthAgenda({ list, month, empty, onShowCurrentMonth }: Props) {
  const { t } = useTranslation();
  const { today } = useTeam();
  const { day: formatDay } = useDates();
  const navigator = useNavigator();
  const isCurrentMonth = month.from <= today && today <= month.to;
  const nextEvent = isCurrentMonth ? list.next : null;
  const entries = listAgendaEntries(list, today).filter(entry => entry.id !== nextEvent?.id);
  const pastEntries = entries.filter(entry => isCurrentMonth && entry.hasEnded).reverse();
  const weeks = groupByWeek(
    entries.filter(entry => !pastEntries.includes(entry)),
    isCurrentMonth ? today : month.from,
  );
  // The first week renders first, and the rest once it is visible.
  const isFirstRender = useDeferredValue(false, true);
  const renderedWeeks = isFirstRender ? weeks.slice(0, 1) : weeks;

  function formatWeek(weekStart: string) {
    const dayOffset = daysBetween(getWeekStart(today), weekStart);
    if (dayOffset === 0) return t('calendar.thisWeek');
    if (dayOffset === 7) return t('calendar.nextWeek');
    return `${formatDay(weekStart)} – ${formatDay(addDays(weekStart, 6))}`;
  }

  if (!nextEvent && entries.length === 0) return empty;
  const todayAction = !isCurrentMonth && {
    label: t('calendar.backToToday'),
    onPress: onShowCurrentMonth,
  };
  return (
    <>
      {nextEvent && (
        <Section
          title={t('calendar.nextUp')}
          action={{
            label: t('attendance.absences.open'),
            onPress: () => navigator.navigate('Absences'),
          }}
        >
          <EventCard event={nextEvent} isFeatured />
        </Section>
      )}
      {renderedWeeks.map(([weekStart, weekEntries], index) => (
        <AgendaSection
          key={weekStart}
          title={formatWeek(weekStart)}
          action={index === 0 && todayAction}
          entries={weekEntries}
        />
      ))}
      {!isFirstRender && pastEntries.length > 0 && (
        <AgendaSection title={t('calendar.earlier')} entries={pastEntries} />
      )}
    </>
  );
}
