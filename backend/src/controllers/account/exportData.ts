import { isAnyOf } from '../../db/expressions';
import type { AccountScope } from '../../db/scope';
import { getAccount } from './profile';

/** Runs under row-level security, so it covers the teams that the user is in now. */
export async function exportData(scope: AccountScope) {
  const { db, user, now, world } = scope;
  const memberships = await db
    .selectFrom('members')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['members.id', 'members.name', 'role', 'paymentReferences', 'joinedAt'])
    .select(['teamId', 'teams.name as teamName', 'currency'])
    .where('userId', '=', user.id)
    .execute();
  const teamIds = memberships.map(membership => membership.teamId);
  const memberIds = memberships.map(membership => membership.id);

  const listMemberRows = (table: 'charges' | 'payments' | 'creditEntries') =>
    db
      .selectFrom(table)
      .selectAll()
      .where(isAnyOf('teamId', teamIds))
      .where(isAnyOf('memberId', memberIds))
      .execute();
  const listUserRows = (table: 'notices') =>
    db.selectFrom(table).selectAll().where('userId', '=', user.id).execute();

  return {
    exportedAt: now.toISOString(),
    account: {
      ...(await getAccount(scope)),
      avatarUrl: user.avatarUrl && world.settings.PUBLIC_URL + user.avatarUrl,
    },
    records: {
      memberships,
      charges: await listMemberRows('charges'),
      payments: await listMemberRows('payments'),
      credits: await listMemberRows('creditEntries'),
      notices: await listUserRows('notices'),
      sessions: await db
        .selectFrom('sessions')
        .select('renewedAt')
        .where('userId', '=', user.id)
        .execute(),
    },
  };
}
