import type { EventSelection, ParsedEventInput } from '@benchpot/domain/contract/events';
import { daysBetween } from '@benchpot/domain/rules/days';
import { shiftSchedule } from '@benchpot/domain/rules/events';
import { isDeepStrictEqual } from 'node:util';
import type { TeamScope } from '../../db/scope';
import type { EventRow } from '../../db/tables/calendar';
import { found } from '../../refusals';
import { syncAbsenceAnswers } from '../../services/calendar/absences';
import { updateEvents } from '../../services/calendar/events';
import { getSchedule, toScheduleColumns } from '../../services/calendar/schedule';
import { parseEventInput } from './eventInput';
import { listSelectedEvents } from './listSelectedEvents';
import { notifyOfEvents } from './notifyOfEvents';

function pickChangedFields<Fields extends object>(before: Fields, after: Fields) {
  const changedEntries = Object.entries(after).filter(
    ([name, value]) => value !== before[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

function getNoticeKind(before: EventRow, after: EventRow) {
  const changes = pickChangedFields(before, after);
  const isTimeChanged = 'startsAt' in changes || 'endsAt' in changes || 'meetTime' in changes;
  const isPlaceChanged = 'location' in changes;
  if (changes.startsAt && !isPlaceChanged) return 'eventMoved';
  if (changes.location && !isTimeChanged) return 'eventRelocated';
  return isTimeChanged || isPlaceChanged ? 'eventChanged' : undefined;
}

/** Following events receive only what changed, so their own notes and locations survive. */
export async function editEvents(scope: TeamScope, input: ParsedEventInput & EventSelection) {
  const { timeZone } = scope.team;
  const events = await listSelectedEvents(scope, input);
  const [original] = events;
  const { schedule, details } = parseEventInput(scope, input);
  const changedDetails = pickChangedFields(original, details);
  const isScheduleChanged = !isDeepStrictEqual(schedule, getSchedule(timeZone, original));

  const editedEvents = events.map(event => {
    const dayOffset = daysBetween(original.startsOn, event.startsOn);
    return {
      ...event,
      ...changedDetails,
      ...(isScheduleChanged && toScheduleColumns(timeZone, shiftSchedule(schedule, dayOffset))),
    };
  });
  await updateEvents(scope, editedEvents);
  if (isScheduleChanged)
    await syncAbsenceAnswers(
      scope,
      events.map(event => event.id),
    );

  const kind = getNoticeKind(original, found(editedEvents[0]));
  if (kind) {
    const uncancelledEvents = editedEvents.filter(event => !event.cancelledAt);
    await notifyOfEvents(scope, uncancelledEvents, {
      kind,
      seriesKind: 'seriesChanged',
      important: true,
    });
  }
  return { eventCount: events.length };
}
