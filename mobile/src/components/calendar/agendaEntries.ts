import type { MemberDuty } from '@benchpot/domain/contract/duties';
import type { EventList, ListedEvent } from '@benchpot/domain/contract/events';
import type { EventType } from '@benchpot/domain/rules/events';
import { getWeekStart } from '@benchpot/domain/rules/weeks';

export type AgendaEntry = Pick<ListedEvent, 'id' | 'startsOn' | 'endsOn' | 'hasEnded'> &
  ({ event: ListedEvent } | { duty: MemberDuty });

export function filterByType(list: EventList, type: EventType | null): EventList {
  if (!type) return list;
  return {
    items: list.items.filter(event => event.type === type),
    next: list.next?.type === type ? list.next : null,
    dayDuties: [],
  };
}

/** The events and the duties without an event, by date. */
export function listAgendaEntries({ items, dayDuties }: EventList, today: string): AgendaEntry[] {
  const eventEntries = items.map(event => ({ ...event, event }));
  const dutyEntries = dayDuties.map(duty => ({
    id: duty.id,
    startsOn: duty.date,
    endsOn: duty.date,
    hasEnded: duty.date < today,
    duty,
  }));
  return [...eventEntries, ...dutyEntries].sort((a, b) => a.startsOn.localeCompare(b.startsOn));
}

/** Groups by week start. An entry that began before `firstDay` goes in the week of `firstDay`. */
export function groupByWeek(entries: readonly AgendaEntry[], firstDay: string) {
  const weeks = new Map<string, AgendaEntry[]>();
  for (const entry of entries) {
    const weekStart = getWeekStart(entry.startsOn < firstDay ? firstDay : entry.startsOn);
    weeks.set(weekStart, [...(weeks.get(weekStart) ?? []), entry]);
  }
  return [...weeks];
}
