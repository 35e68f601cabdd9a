import { roundsContract, type RoundSummary } from '@benchpot/domain/contract/rounds';
import { afterCursor, PAGE_LIMIT, toPage } from '../../db/expressions';
import type { MemberScope } from '../../db/scope';
import type { RoundRow } from '../../db/tables/costs';
import {
  collapseFormerMembers,
  getShareProgress,
  listShareAmounts,
  listShares,
  type ShareAmounts,
  type ShareRow,
} from '../../services/shares';
import { handle } from '../handler';
import { findRound, selectRounds } from './queries';

/** Keeps a void share only if it is the last of a member who has no other. */
function dropSupersededShares(shares: readonly ShareRow[]) {
  const current = shares.filter(share => share.status !== 'void');
  const voidByMember = new Map(shares.map(share => [share.memberId, share]));
  for (const share of current) voidByMember.delete(share.memberId);
  return [...current, ...voidByMember.values()];
}

function summarizeRound(
  { actor }: MemberScope,
  round: RoundRow,
  shares: ShareAmounts[],
): RoundSummary {
  const current = shares.filter(share => share.status !== 'void');
  return {
    ...round,
    progress: getShareProgress(shares),
    unpaidMemberIds: current
      .filter(share => share.status !== 'paid' && share.memberStatus === 'active')
      .map(share => share.memberId),
    myStatus: current.find(share => share.memberId === actor.id)?.status ?? null,
  };
}

export const listRounds = handle(roundsContract.list, async (scope, { status, cursor }) => {
  let query = selectRounds(scope).selectAll().where(afterCursor(cursor, 'seq'));
  if (status) query = query.where('status', '=', status);
  const rows = await query.orderBy('seq', 'desc').limit(PAGE_LIMIT).execute();
  const { items: rounds, nextCursor } = toPage(rows, round => [round.seq]);
  const shares = await listShareAmounts(
    scope,
    rounds.map(round => round.id),
  );
  const { totalCount } = await selectRounds(scope)
    .select(({ fn }) => fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();
  const items = rounds.map(round => {
    const roundShares = shares.filter(share => share.sourceId === round.id);
    return summarizeRound(scope, round, roundShares);
  });
  return { items, nextCursor, totalCount };
});

export const getRound = handle(roundsContract.get, async (scope, { roundId }) => {
  const round = await findRound(scope, roundId);
  const shares = dropSupersededShares(await listShares(scope, roundId));
  const { rows, formerMembers } = collapseFormerMembers(scope, shares);
  return { ...summarizeRound(scope, round, shares), shares: rows, formerMembers };
});
