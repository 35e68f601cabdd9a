import { addDays } from '@benchpot/domain/rules/days';
import { TURN_WINDOW_DAYS, type DutyMember } from '@benchpot/domain/rules/duties';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { assignmentDate, selectAssignments } from '../../services/duties';
import { listActiveMembers } from '../../services/members';

/** `TurnStats` per duty type and member. An assignment at a cancelled event is not a turn. */
export function selectTurnStats(scope: TeamScope) {
  const windowStart = addDays(scope.today, -TURN_WINDOW_DAYS);
  return selectAssignments(scope)
    .select([
      'dutyAssignments.dutyTypeId',
      'dutyAssignments.memberId',
      sql<number>`count(*) filter (where ${assignmentDate} >= ${windowStart})`.as('turnCount'),
      sql<string>`max(${assignmentDate})`.as('lastTurnOn'),
    ])
    .where('events.cancelledAt', 'is', null)
    .groupBy(['dutyAssignments.dutyTypeId', 'dutyAssignments.memberId']);
}

/** Every active member with their turns of one duty type, not counting `excludedAssignmentIds`. */
export async function listDutyMembers(
  scope: TeamScope,
  dutyTypeId: string,
  excludedAssignmentIds: readonly string[] = [],
): Promise<DutyMember[]> {
  const members = await listActiveMembers(scope);
  const rows = await selectTurnStats(scope)
    .where('dutyAssignments.dutyTypeId', '=', dutyTypeId)
    .where(eb => eb.not(isAnyOf('dutyAssignments.id', excludedAssignmentIds)))
    .execute();
  const statsByMemberId = new Map(rows.map(row => [row.memberId, row]));
  return members.map(({ id, name, seq }) => ({
    memberId: id,
    name,
    seq,
    turnCount: statsByMemberId.get(id)?.turnCount ?? 0,
    lastTurnOn: statsByMemberId.get(id)?.lastTurnOn ?? null,
  }));
}
