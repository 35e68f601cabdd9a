import type { Membership } from '@benchpot/domain/contract/members';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { sql } from 'kysely';
import type { MemberScope } from '../../db/scope';
import { selectVisibleName } from '../../services/members';
import { selectBalances, type BalanceRow } from '../../services/money/balances';
import { dayIn } from '../../support/zones';

/** Former members are listed only for admins. */
export async function listMembers(scope: MemberScope): Promise<Membership[]> {
  const { db, team } = scope;
  const balances = sql<BalanceRow>`(${selectBalances(scope)})`.as('balances');
  const rows = await db
    .selectFrom('members')
    .innerJoin(balances, 'balances.id', 'members.id')
    .select([
      'members.id',
      'role',
      'joinedAt',
      'removedAt',
      'erasedAt',
      selectVisibleName(scope).as('name'),
      'balanceCents',
      'creditCents',
    ])
    .where('teamId', '=', team.id)
    .$if(!isAdmin(scope), query => query.where('members.status', '=', 'active'))
    .orderBy('members.seq')
    .execute();
  return rows.map(({ joinedAt, removedAt, erasedAt, ...member }) => ({
    ...member,
    joinedOn: dayIn(team.timeZone, joinedAt),
    removedOn: removedAt && dayIn(team.timeZone, removedAt),
    isAccountDeleted: erasedAt !== null,
  }));
}
