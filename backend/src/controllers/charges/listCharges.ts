import { charge, chargesContract } from '@benchpot/domain/contract/charges';
import { matchesSearch } from '@benchpot/domain/rules/names';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { sql } from 'kysely';
import { afterCursor, chargeIsUnpaid, isAnyOf, PAGE_LIMIT, toPage } from '../../db/expressions';
import type { MemberScope } from '../../db/scope';
import { activeMembers } from '../../services/members';
import { handle } from '../handler';

const COLUMNS = charge.keyof().options;

async function mentions(scope: MemberScope, search: string) {
  const named = (await activeMembers(scope)).filter(member => matchesSearch(member.name, search));
  const isTheirs = isAnyOf(
    'memberId',
    named.map(member => member.id),
  );
  return sql<boolean>`(${isTheirs} or strpos(lower(concat(reason, ' ', note)), lower(${search})) > 0)`;
}

export const listCharges = handle(chargesContract.list, async (scope, filter) => {
  const { db, team } = scope;
  let query = db
    .selectFrom('charges')
    .select([...COLUMNS, 'seq'])
    .where('teamId', '=', team.id);
  if (!isAdmin(scope)) {
    const formerMembers = db
      .selectFrom('members')
      .select('id')
      .where('teamId', '=', team.id)
      .where('status', '=', 'removed');
    query = query.where('memberId', 'not in', formerMembers);
  }
  if (filter.memberId) query = query.where('memberId', '=', filter.memberId);
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.sourceId) query = query.where('sourceId', '=', filter.sourceId);
  if (filter.from) query = query.where('chargedOn', '>=', filter.from);
  if (filter.to) query = query.where('chargedOn', '<=', filter.to);
  if (filter.search) query = query.where(await mentions(scope, filter.search));
  if (filter.status === 'unpaid') query = query.where(chargeIsUnpaid);
  else if (filter.status === 'contested')
    query = query.where(chargeIsUnpaid).where('contest', 'is not', null);
  else if (filter.status) query = query.where('status', '=', filter.status);

  const rows = await query
    .where(afterCursor(filter.cursor, 'chargedOn', 'seq'))
    .orderBy('chargedOn', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return toPage(rows, row => [row.chargedOn, row.seq]);
});
