import type { Membership } from '@benchpot/domain/contract/members';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { sql } from 'kysely';
import { chargeIsUnpaid, sumOrZero, unpaidSum } from '../../db/expressions';
import type { MemberScope } from '../../db/scope';
import { visibleName } from '../../services/members';
import { dayIn } from '../../support/zones';

const balanceCents = sql<number>`(select ${unpaidSum} from charges
  where team_id = members.team_id and member_id = members.id and ${chargeIsUnpaid})`;

const creditCents = sql<number>`(select ${sumOrZero('amountCents')} from credit_entries
  where team_id = members.team_id and member_id = members.id)`;

/** Former members are listed only for admins. */
export async function listMembers(scope: MemberScope): Promise<Membership[]> {
  const { db, team } = scope;
  const rows = await db
    .selectFrom('members')
    .select([
      'id',
      'role',
      'joinedAt',
      'removedAt',
      'erasedAt',
      visibleName(scope).as('name'),
      balanceCents.as('balanceCents'),
      creditCents.as('creditCents'),
    ])
    .where('teamId', '=', team.id)
    .$if(!isAdmin(scope), query => query.where('status', '=', 'active'))
    .orderBy('seq')
    .execute();
  return rows.map(({ joinedAt, removedAt, erasedAt, ...member }) => ({
    ...member,
    joinedOn: dayIn(team.timeZone, joinedAt),
    removedOn: removedAt && dayIn(team.timeZone, removedAt),
    isAccountDeleted: erasedAt !== null,
  }));
}
