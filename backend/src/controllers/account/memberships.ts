import { lockTeam } from '../../db/asSystem';
import type { AccountScope, TeamScope } from '../../db/scope';
import type { MemberRow } from '../../db/tables/teams';

/**
 * Locks every team in which the user has a member row, active or removed, and returns a scope for
 * each with that row as its actor. Requires system rights.
 */
export async function lockMemberships(scope: AccountScope) {
  const selectMembers = scope.db.selectFrom('members').where('userId', '=', scope.user.id);
  // A fixed lock order prevents a deadlock between two users who share teams.
  const teamIds = await selectMembers.select('teamId').orderBy('teamId').execute();
  const memberships: (TeamScope & { actor: MemberRow })[] = [];
  for (const { teamId } of teamIds) {
    const teamScope = await lockTeam(scope, teamId);
    const actor = await selectMembers.selectAll().where('teamId', '=', teamId).executeTakeFirst();
    if (actor) memberships.push({ ...teamScope, actor });
  }
  return memberships;
}
