import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import type { eventsContract } from '@benchpot/domain/contract/events';
import { countOccurrences, MAX_SERIES_EVENTS, shiftSchedule } from '@benchpot/domain/rules/events';
import { getDayPart } from '@benchpot/domain/rules/wallTime';
import { randomUUID } from 'node:crypto';
import type { TeamScope } from '../../db/scope';
import { found, invalidField } from '../../refusals';
import { syncAbsenceAnswers } from '../../services/calendar/absences';
import { insertEvents } from '../../services/calendar/events';
import { toScheduleColumns } from '../../services/calendar/schedule';
import { parseEventInput } from './eventInput';
import { notifyOfEvents } from './notifyOfEvents';

export async function createEvents(
  scope: TeamScope,
  input: ParsedInputOf<typeof eventsContract.create>,
) {
  const { schedule, details } = parseEventInput(scope, input);
  const firstDay = getDayPart(schedule.start);
  const intervalWeeks = input.repeatIntervalWeeks ?? 1;
  const eventCount = countOccurrences(firstDay, input.repeatWeeklyUntil ?? firstDay, intervalWeeks);
  if (eventCount < 1) throw invalidField('repeatWeeklyUntil', 'repeatEndsTooEarly');
  if (eventCount > MAX_SERIES_EVENTS)
    throw invalidField('repeatWeeklyUntil', 'seriesTooLong', { max: MAX_SERIES_EVENTS });

  const seriesId = eventCount > 1 ? randomUUID() : null;
  const events = await insertEvents(
    scope,
    Array.from({ length: eventCount }, (_, index) => ({
      ...details,
      ...toScheduleColumns(scope.team.timeZone, shiftSchedule(schedule, index * 7 * intervalWeeks)),
      seriesId,
    })),
  );
  const eventIds = events.map(event => event.id);
  await syncAbsenceAnswers(scope, eventIds);
  await notifyOfEvents(scope, events, {
    kind: 'eventCreated',
    seriesKind: 'seriesCreated',
    important: false,
  });
  return { id: found(eventIds[0]), eventCount };
}
