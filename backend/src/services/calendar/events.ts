import type { Insertable } from 'kysely';
import { inBatches } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { CalendarTables, EventRow } from '../../db/tables/calendar';
import { conflict, found } from '../../refusals';
import { getSchedule, toScheduleColumns } from './schedule';

type NewEvent = Omit<Insertable<CalendarTables['events']>, 'teamId' | 'createdAt' | 'updatedAt'>;

const EDITABLE_COLUMNS = [
  'title',
  'type',
  'startsAt',
  'endsAt',
  'startsOn',
  'endsOn',
  'allDay',
  'meetTime',
  'answerBy',
  'playersNeeded',
  'location',
  'note',
  'importKey',
  'cancelledAt',
  'cancellationReason',
  'revision',
  'updatedAt',
] as const;

export const selectEvents = ({ db, team }: TeamScope) =>
  db
    .selectFrom('events')
    .selectAll('events')
    .where('events.teamId', '=', team.id)
    .orderBy('events.startsOn')
    .orderBy('events.startsAt')
    .orderBy('events.id');

export const selectEventsWithAnswer = (scope: TeamScope, memberId: string) =>
  selectEvents(scope).select(eb =>
    eb
      .selectFrom('rsvps')
      .select('answer')
      .whereRef('eventId', '=', 'events.id')
      .where('memberId', '=', memberId)
      .as('myAnswer'),
  );

export const findEvent = async (scope: TeamScope, eventId: string) =>
  found(await selectEvents(scope).where('id', '=', eventId).executeTakeFirst());

export async function findUncancelledEvent(scope: TeamScope, eventId: string) {
  const event = await findEvent(scope, eventId);
  if (event.cancelledAt) throw conflict('eventIsCancelled');
  return event;
}

export const getAnswerDeadline = (event: EventRow) => event.answerBy ?? event.startsAt;

export const acceptsAnswers = (event: EventRow, now: Date) =>
  !event.cancelledAt && now.toISOString() < getAnswerDeadline(event);

export const hasEnded = (event: EventRow, now: Date) => event.endsAt <= now.toISOString();

export async function insertEvents({ db, team, now }: TeamScope, events: readonly NewEvent[]) {
  if (events.length === 0) return [];
  const rows = events.map(event => ({ ...event, teamId: team.id, createdAt: now, updatedAt: now }));
  return db.insertInto('events').values(rows).returningAll().execute();
}

/** Writes modified rows back. An upsert updates many rows with different values in one statement. */
export async function updateEvents({ db, now }: TeamScope, events: readonly EventRow[]) {
  const rows = events.map(event => ({ ...event, revision: event.revision + 1, updatedAt: now }));
  for (const batch of inBatches(rows)) {
    await db
      .insertInto('events')
      .values(batch)
      .onConflict(onConflict =>
        onConflict
          .column('id')
          .doUpdateSet(eb =>
            Object.fromEntries(EDITABLE_COLUMNS.map(name => [name, eb.ref(`excluded.${name}`)])),
          ),
      )
      .execute();
  }
}

/** Keeps every event's wall time when the team changes from `scope.team.timeZone` to `timeZone`. */
export async function moveEventsToTimeZone(scope: TeamScope, timeZone: string) {
  if (timeZone === scope.team.timeZone) return;
  const events = await selectEvents(scope).execute();
  await updateEvents(
    scope,
    events.map(event => ({
      ...event,
      ...toScheduleColumns(timeZone, getSchedule(scope.team.timeZone, event)),
    })),
  );
}
