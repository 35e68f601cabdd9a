import type { MemberDuty } from '@benchpot/domain/contract/duties';
import type { DayRange } from '@benchpot/domain/rules/days';
import { sql } from 'kysely';
import type { TeamScope } from '../db/scope';

/** The date of a row of `selectAssignments`. */
export const assignmentDate = sql<string>`coalesce(events.starts_on, duty_assignments.scheduled_on)`;

/** The team's assignments, joined with their duty type and their event, if any. */
export const selectAssignments = ({ db, team }: TeamScope) =>
  db
    .selectFrom('dutyAssignments')
    .innerJoin('dutyTypes', 'dutyTypes.id', 'dutyAssignments.dutyTypeId')
    .leftJoin('events', join =>
      join.onRef('events.id', '=', 'dutyAssignments.eventId').on('events.teamId', '=', team.id),
    )
    .where('dutyAssignments.teamId', '=', team.id)
    .where('dutyTypes.teamId', '=', team.id);

/** A member's assignments within `range`, by date. Those of cancelled events are left out. */
export const listMemberDuties = (
  scope: TeamScope,
  memberId: string,
  range: DayRange,
): Promise<MemberDuty[]> =>
  selectAssignments(scope)
    .select([
      'dutyAssignments.id',
      'dutyAssignments.eventId',
      'dutyAssignments.done',
      'dutyTypes.name',
      'dutyTypes.icon',
      assignmentDate.as('date'),
    ])
    .where('dutyAssignments.memberId', '=', memberId)
    .where('events.cancelledAt', 'is', null)
    .where(assignmentDate, '>=', range.from)
    .where(assignmentDate, '<=', range.to)
    .orderBy('date')
    .orderBy('dutyTypes.seq')
    .execute();

/** Deletes a member's assignments from today onward that are not done. */
export async function deletePlannedDuties(scope: TeamScope, memberId: string) {
  const plannedIds = selectAssignments(scope)
    .select('dutyAssignments.id')
    .where('dutyAssignments.memberId', '=', memberId)
    .where('dutyAssignments.done', '=', false)
    .where(assignmentDate, '>=', scope.today);
  await scope.db.deleteFrom('dutyAssignments').where('id', 'in', plannedIds).execute();
}
