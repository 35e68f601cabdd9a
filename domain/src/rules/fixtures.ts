import type { Schedule } from './events';
import { foldText } from './names';
import { getDayPart } from './wallTime';

export const MAX_CALENDAR_BYTES = 1_000_000;
export const MAX_FIXTURES = 1000;

export const FIXTURE_CHANGES = ['updated', 'cancelled', 'created', 'none'] as const;
export type FixtureChange = (typeof FIXTURE_CHANGES)[number];

/** The fields that a fixture in a file shares with an event in the calendar. */
export interface Comparable {
  importKey: string | null;
  title: string;
  location: string | null;
  isCancelled: boolean;
  schedule: Schedule;
}

type GetMatchKey = (item: Comparable) => string | null;

function groupByKey<Item extends Comparable>(items: Iterable<Item>, getKey: GetMatchKey) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

/** Pairs fixtures with the events that they update, trying the most reliable key first. */
export function matchFixtures<Event extends Comparable>(
  fixtures: readonly Comparable[],
  events: readonly Event[],
  today: string,
) {
  const matches = new Map<Comparable, Event>();
  const unmatchedEvents = new Set(events);

  function matchBy(getFixtureKey: GetMatchKey, getEventKey = getFixtureKey) {
    const eventGroups = groupByKey(unmatchedEvents, getEventKey);
    const unmatchedFixtures = fixtures.filter(fixture => !matches.has(fixture));
    for (const [key, fixtureGroup] of groupByKey(unmatchedFixtures, getFixtureKey)) {
      const eventGroup = eventGroups.get(key) ?? [];
      const [fixture] = fixtureGroup;
      const [event] = eventGroup;
      const isAmbiguous = fixtureGroup.length > 1 || eventGroup.length > 1;
      if (!fixture || !event || isAmbiguous) continue;
      matches.set(fixture, event);
      unmatchedEvents.delete(event);
    }
  }

  matchBy(item => item.importKey);
  matchBy(item => `${foldText(item.title)} ${item.schedule.start}`);
  matchBy(item => `${foldText(item.title)} ${getDayPart(item.schedule.start)}`);
  // Some leagues put the date in the UID, so a moved match keeps only its title.
  matchBy(
    fixture => foldText(fixture.title),
    event => (event.importKey && event.schedule.start >= today ? foldText(event.title) : null),
  );
  return matches;
}

export function getFixtureChange(
  fixture: Comparable,
  event: Comparable | undefined,
): FixtureChange {
  if (fixture.isCancelled) return event && !event.isCancelled ? 'cancelled' : 'none';
  if (!event) return 'created';
  const isUnchanged =
    fixture.title === event.title &&
    (fixture.location ?? event.location) === event.location &&
    fixture.schedule.start === event.schedule.start &&
    fixture.schedule.end === event.schedule.end &&
    fixture.schedule.allDay === event.schedule.allDay;
  return isUnchanged ? 'none' : 'updated';
}
