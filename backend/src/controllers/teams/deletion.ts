import { matchesTeamName, TEAM_RESTORE_DAYS } from '@benchpot/domain/rules/teams';
import { sql } from 'kysely';
import { lockTeam, withSystemRights } from '../../db/asSystem';
import type { AccountScope, MemberScope, TeamScope } from '../../db/scope';
import { conflict, found, invalidField } from '../../refusals';
import { queueMail } from '../../services/accounts/mails';
import { restoreDeadline } from '../../services/deletedTeams';
import { notify } from '../../services/notices/notify';
import { getRestrictions } from './restrictions';

/** Also ends the members' live streams, so that their apps fetch their teams again. */
async function setDeletedAt({ db, team }: TeamScope, deletedAt: Date | null) {
  await db.updateTable('teams').set({ deletedAt }).where('id', '=', team.id).execute();
  await sql`select pg_notify('access_changed', user_id::text) from members
    where team_id = ${team.id} and status = 'active' and user_id is not null`.execute(db);
}

/** Uses mail instead of a notice, because the inbox is hidden together with its team. */
async function queueDeletionMails(scope: MemberScope) {
  const { db, team, actor } = scope;
  const recipients = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.email', 'language'])
    .where('teamId', '=', team.id)
    .where('status', '=', 'active')
    .where('members.id', '<>', actor.id)
    .where('emailConfirmedAt', 'is not', null)
    .execute();
  const params = { actor: actor.name, team: team.name, days: TEAM_RESTORE_DAYS };
  for (const recipient of recipients) {
    await queueMail(scope, recipient, translate => ({
      subject: translate('accountMail.teamDeleted.subject', params),
      heading: translate('accountMail.teamDeleted.subject', params),
      paragraphs: [translate('accountMail.teamDeleted.body', params)],
      warning: translate('accountMail.teamDeleted.restore', params),
      action: {
        label: translate('accountMail.teamDeleted.action'),
        url: scope.world.settings.PUBLIC_URL,
      },
    }));
  }
}

export async function deleteTeam(scope: MemberScope, { name }: { name: string }) {
  if (!matchesTeamName(name, scope.team.name)) throw invalidField('name', 'teamNameMismatch');
  if ((await getRestrictions(scope)).hasPendingPayments) throw conflict('teamHasPendingPayments');
  await withSystemRights(scope, async () => {
    await setDeletedAt(scope, scope.now);
    await queueDeletionMails(scope);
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
