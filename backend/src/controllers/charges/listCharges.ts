import { chargesContract } from '@benchpot/domain/contract/charges';
import { matchesSearch } from '@benchpot/domain/rules/names';
import { sql } from 'kysely';
import { chargeIsUnpaid, isAnyOf, toPage } from '../../db/expressions';
import type { MemberScope } from '../../db/scope';
import { selectVisibleName } from '../../services/members';
import { selectChargePage } from '../../services/money/queries';
import { isMemberVisible } from '../../services/money/visibility';
import { handle } from '../handler';

/** Matches `search` against the member's name, the reason and the note, ignoring case and accents. */
async function buildSearchCondition(scope: MemberScope, search: string) {
  const members = await scope.db
    .selectFrom('members')
    .select(['id', selectVisibleName(scope).as('name')])
    .where('teamId', '=', scope.team.id)
    .execute();
  const memberIds = members
    .filter(member => member.name !== null && matchesSearch(member.name, search))
    .map(member => member.id);
  // The subquery folds `search` once, not once per row.
  return sql<boolean>`(${isAnyOf('memberId', memberIds)}
    or strpos(search_text, (select fold_text(${search}))) > 0)`;
}

export const listCharges = handle(chargesContract.list, async (scope, filter) => {
  let query = selectChargePage(scope, filter.cursor).where(isMemberVisible(scope, 'memberId'));
  if (filter.memberId) query = query.where('memberId', '=', filter.memberId);
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.sourceId) query = query.where('sourceId', '=', filter.sourceId);
  if (filter.from) query = query.where('chargedOn', '>=', filter.from);
  if (filter.to) query = query.where('chargedOn', '<=', filter.to);
  if (filter.search) query = query.where(await buildSearchCondition(scope, filter.search));
  if (filter.status === 'unpaid') query = query.where(chargeIsUnpaid);
  else if (filter.status === 'contested')
    query = query.where(chargeIsUnpaid).where('contest', 'is not', null);
  else if (filter.status) query = query.where('status', '=', filter.status);

  return toPage(await query.execute(), row => [row.chargedOn, row.seq]);
});
