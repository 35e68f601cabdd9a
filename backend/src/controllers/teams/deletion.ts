import { matchesTeamName } from '@benchpot/domain/rules/teams';
import { sql } from 'kysely';
import { lockTeam, withSystemRights } from '../../db/asSystem';
import type { AccountScope, MemberScope, TeamScope } from '../../db/scope';
import { conflict, found, invalidField } from '../../refusals';
import { restoreDeadline } from '../../services/deletedTeams';
import { notify } from '../../services/notices/notify';
import { announceDeletion } from './announceDeletion';
import { getRestrictions } from './restrictions';

/** Also ends the members' live streams, so that their apps fetch their teams again. */
async function setDeletedAt({ db, team }: TeamScope, deletedAt: Date | null) {
  await db.updateTable('teams').set({ deletedAt }).where('id', '=', team.id).execute();
  await sql`select pg_notify('access_changed', user_id::text) from members
    where team_id = ${team.id} and status = 'active' and user_id is not null`.execute(db);
}

export async function deleteTeam(scope: MemberScope, { name }: { name: string }) {
  if (!matchesTeamName(name, scope.team.name)) throw invalidField('name', 'teamNameMismatch');
  if ((await getRestrictions(scope)).hasPendingPayments) throw conflict('teamHasPendingPayments');
  await withSystemRights(scope, async () => {
    await setDeletedAt(scope, scope.now);
    await announceDeletion(scope);
  });
  return {};
}

/** Row-level security hides deleted teams, so this query requires system rights. */
const selectRestorableTeams = ({ db, user, now }: AccountScope) =>
  db
    .selectFrom('members')
    .innerJoin('teams', 'teams.id', 'teamId')
    .where('userId', '=', user.id)
    .where('status', '=', 'active')
    .where('role', '=', 'admin')
    .where(restoreDeadline, '>', now.toISOString());

export async function listDeletedTeams(scope: AccountScope) {
  const query = selectRestorableTeams(scope)
    .select(['teams.id', 'teams.name', restoreDeadline.as('restorableUntil')])
    .orderBy('deletedAt', 'desc');
  return { items: await withSystemRights(scope, () => query.execute()) };
}

export const restoreTeam = (scope: AccountScope, { teamId }: { teamId: string }) =>
  withSystemRights(scope, async () => {
    const actor = found(
      await selectRestorableTeams(scope)
        .selectAll('members')
        .where('teamId', '=', teamId)
        .forNoKeyUpdate('teams')
        .executeTakeFirst(),
    );
    const teamScope = { ...(await lockTeam(scope, teamId)), actor };
    await setDeletedAt(teamScope, null);
    await notify(teamScope, {
      kind: 'teamRestored',
      to: 'everyone',
      category: null,
      important: true,
      path: '',
    });
    return {};
  });
