import type { attendanceContract } from '@benchpot/domain/contract/attendance';
import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import type { DayRange } from '@benchpot/domain/rules/days';
import { isAdmin, mayActFor } from '@benchpot/domain/rules/permissions';
import { isAnyOf } from '../../db/expressions';
import type { MemberScope } from '../../db/scope';
import { forbidden, found, invalidField } from '../../refusals';
import { syncAbsenceAnswers } from '../../services/calendar/absences';
import { getAnswerDeadline, selectEvents } from '../../services/calendar/events';
import { resolveMemberId } from './resolveMemberId';

const selectAbsences = ({ db, team }: MemberScope) =>
  db
    .selectFrom('absences')
    .select(['absences.id', 'memberId', 'startsOn as from', 'endsOn as to', 'reason'])
    .where('absences.teamId', '=', team.id);

/** The coming events in the range for which the actor may still change an answer. */
async function listAnswerableEvents(scope: MemberScope, { from, to }: DayRange) {
  const now = scope.now.toISOString();
  const events = await selectEvents(scope)
    .where(eb => eb.between('startsOn', from, to))
    .where('startsAt', '>', now)
    .execute();
  return events.filter(event => isAdmin(scope) || now < getAnswerDeadline(event));
}

export async function listAbsences(scope: MemberScope) {
  const items = await selectAbsences(scope)
    .innerJoin('members', 'members.id', 'memberId')
    .where('status', '=', 'active')
    .where('endsOn', '>=', scope.today)
    .orderBy('startsOn')
    .orderBy('seq')
    .execute();
  return { items };
}

export async function createAbsence(
  scope: MemberScope,
  { from, to, reason, ...input }: ParsedInputOf<typeof attendanceContract.createAbsence>,
) {
  const memberId = await resolveMemberId(scope, input.memberId);
  if (to < scope.today) throw invalidField('to', 'absenceInPast');
  const { id } = await scope.db
    .insertInto('absences')
    .values({ teamId: scope.team.id, memberId, startsOn: from, endsOn: to, reason })
    .returning('id')
    .executeTakeFirstOrThrow();

  const events = await listAnswerableEvents(scope, { from, to });
  const eventIds = events.map(event => event.id);
  // A new absence also replaces the explicit answers given before it.
  await scope.db
    .deleteFrom('rsvps')
    .where(isAnyOf('eventId', eventIds))
    .where('memberId', '=', memberId)
    .execute();
  await syncAbsenceAnswers(scope, eventIds);
  return { id, eventCount: events.filter(event => !event.cancelledAt).length };
}

export async function deleteAbsence(scope: MemberScope, absenceId: string) {
  const absence = found(
    await selectAbsences(scope).where('absences.id', '=', absenceId).executeTakeFirst(),
  );
  if (!mayActFor(scope, absence.memberId)) throw forbidden();
  const eventIds = (await listAnswerableEvents(scope, absence)).map(event => event.id);
  await scope.db
    .deleteFrom('rsvps')
    .where(isAnyOf('eventId', eventIds))
    .where('absenceId', '=', absenceId)
    .execute();
  await scope.db.deleteFrom('absences').where('id', '=', absenceId).execute();
  // An overlapping absence may still cover some of these events.
  await syncAbsenceAnswers(scope, eventIds);
  return {};
}
