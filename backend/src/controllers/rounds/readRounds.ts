import { roundsContract, type RoundSummary } from '@benchpot/domain/contract/rounds';
import { sql, type InferResult } from 'kysely';
import { afterCursor, chargeIsUnpaid, PAGE_LIMIT, toPage } from '../../db/expressions';
import type { MemberScope } from '../../db/scope';
import { found } from '../../refusals';
import {
  collapseFormerMembers,
  listShares,
  selectShareProgress,
  type ShareRow,
} from '../../services/shares';
import { handle } from '../handler';
import { selectRounds } from './queries';

/** Keeps a void share only if it is the last of a member who has no other. */
function dropSupersededShares(shares: readonly ShareRow[]) {
  const current = shares.filter(share => share.status !== 'void');
  const voidByMember = new Map(shares.map(share => [share.memberId, share]));
  for (const share of current) voidByMember.delete(share.memberId);
  return [...current, ...voidByMember.values()];
}

function selectRoundsWithProgress(scope: MemberScope) {
  // PostgreSQL evaluates this subquery once; a join would read the members again for every round.
  const activeMemberIds = sql`select id from members
    where team_id = ${scope.team.id} and status = 'active'`;
  const unpaidMemberIds = sql<string[]>`coalesce(json_agg(member_id order by charges.seq)
    filter (where ${chargeIsUnpaid} and member_id in (${activeMemberIds})), '[]')`;
  const myStatus = sql<RoundSummary['myStatus']>`(array_agg(charges.status order by charges.seq)
    filter (where member_id = ${scope.actor.id}))[1]`;
  const progress = selectShareProgress(scope)
    .select([unpaidMemberIds.as('unpaidMemberIds'), myStatus.as('myStatus')])
    .where('sourceId', '=', sql.ref<string>('rounds.id'));
  return selectRounds(scope).crossJoinLateral(progress.as('progress')).selectAll();
}

type RoundWithProgress = InferResult<ReturnType<typeof selectRoundsWithProgress>>[number];

function toRoundSummary(round: RoundWithProgress): RoundSummary {
  const { shareCount, paidCount, chargedCents, paidCents } = round;
  return { ...round, progress: { shareCount, paidCount, chargedCents, paidCents } };
}

export const listRounds = handle(roundsContract.list, async (scope, { status, cursor }) => {
  let query = selectRoundsWithProgress(scope).where(afterCursor(cursor, 'seq'));
  if (status) query = query.where('status', '=', status);
  const rows = await query.orderBy('seq', 'desc').limit(PAGE_LIMIT).execute();
  const { items, nextCursor } = toPage(rows, round => [round.seq]);
  const { totalCount } = await selectRounds(scope)
    .select(({ fn }) => fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();
  return { items: items.map(toRoundSummary), nextCursor, totalCount };
});

export const getRound = handle(roundsContract.get, async (scope, { roundId }) => {
  const round = found(
    await selectRoundsWithProgress(scope).where('id', '=', roundId).executeTakeFirst(),
  );
  const shares = dropSupersededShares(await listShares(scope, roundId));
  const { rows, formerMembers } = collapseFormerMembers(scope, shares);
  return { ...toRoundSummary(round), shares: rows, formerMembers };
});
