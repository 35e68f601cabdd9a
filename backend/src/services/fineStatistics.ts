import type { FineTotals } from '@benchpot/domain/contract/fines';
import { sumOf } from '@benchpot/domain/rules/amounts';
import type { DayRange } from '@benchpot/domain/rules/days';
import { listMonthStarts, rankByTotal } from '@benchpot/domain/rules/fines';
import { byName, type Named } from '@benchpot/domain/rules/names';
import { sql } from 'kysely';
import { sumOrZero } from '../db/expressions';
import type { TeamScope } from '../db/scope';

/** The team's non-void fines. The literals match the predicate of `charges_counted_fines`. */
export const selectCountedFines = ({ db, team }: TeamScope) =>
  db
    .selectFrom('charges')
    .where('charges.teamId', '=', team.id)
    .where(sql<boolean>`charges.kind = 'fine' and charges.status <> 'void'`);

function selectFinesInRange(scope: TeamScope, range: DayRange | null) {
  const fines = selectCountedFines(scope);
  if (!range) return fines;
  return fines.where('chargedOn', '>=', range.from).where('chargedOn', '<=', range.to);
}

/** One scan of the fines gives a row for each member, each rule and each day. */
const selectGroupTotals = (scope: TeamScope, range: DayRange | null) =>
  selectFinesInRange(scope, range)
    .select([
      sql<string | null>`member_id`.as('memberId'),
      'sourceId as ruleId',
      // Evaluated after grouping, so once per day instead of once per fine.
      sql<string | null>`date_trunc('month', charged_on::timestamp)::date`.as('startsOn'),
      sql<number>`count(*)`.as('fineCount'),
      sumOrZero('times').as('useCount'),
      sumOrZero('amountCents').as('totalCents'),
      sumOrZero('paidCents').as('paidCents'),
    ])
    .groupBy(sql`grouping sets (member_id, source_id, charged_on)`);

/**
 * A member's row has `memberId`, a month's row has `startsOn`, and a rule's row has neither. The
 * most used rule comes first.
 */
function listTotals(scope: TeamScope, range: DayRange | null) {
  const totals = scope.db
    .selectFrom(selectGroupTotals(scope, range).as('groupTotals'))
    .select(['memberId', 'ruleId', 'startsOn'])
    .select([
      sumOrZero('fineCount').as('fineCount'),
      sumOrZero('useCount').as('useCount'),
      sumOrZero('totalCents').as('totalCents'),
      sumOrZero('paidCents').as('paidCents'),
    ])
    .groupBy(['memberId', 'ruleId', 'startsOn']);
  return scope.db
    .selectFrom(totals.as('totals'))
    .leftJoin('members', 'members.id', 'totals.memberId')
    .leftJoin('fineRules', 'fineRules.id', 'totals.ruleId')
    .selectAll('totals')
    .select(['members.name', 'members.seq', 'members.status', 'fineRules.name as ruleName'])
    .orderBy('useCount', 'desc')
    .orderBy('fineRules.seq')
    .execute();
}

type TotalsRow = Awaited<ReturnType<typeof listTotals>>[number];

const isMemberRow = (row: TotalsRow): row is TotalsRow & Named & { memberId: string } =>
  row.memberId !== null;

const getMemberTotals = (rows: readonly TotalsRow[]) =>
  rows
    .filter(isMemberRow)
    .map(row => ({ ...row, unpaidCents: row.totalCents - row.paidCents }))
    .sort(byName);

const getRuleTotals = (rows: readonly TotalsRow[]) =>
  rows.filter(row => !row.memberId && !row.startsOn).map(row => ({ ...row, name: row.ruleName }));

/** Every month from the first fine until `today`, the ones without fines included. */
function getMonthTotals(rows: readonly TotalsRow[], today: string) {
  const [firstMonthStart] = rows.flatMap(row => row.startsOn ?? []).sort();
  if (!firstMonthStart) return [];
  const rowsByMonth = new Map(rows.map(row => [row.startsOn, row]));
  return listMonthStarts({ from: firstMonthStart, to: today }).map(startsOn => {
    const { fineCount = 0, totalCents = 0 } = rowsByMonth.get(startsOn) ?? {};
    return { startsOn, fineCount, totalCents };
  });
}

const sumTotals = (rows: readonly FineTotals[]): FineTotals => ({
  fineCount: sumOf(rows, row => row.fineCount),
  totalCents: sumOf(rows, row => row.totalCents),
  paidCents: sumOf(rows, row => row.paidCents),
  unpaidCents: sumOf(rows, row => row.unpaidCents),
});

/** Ranks the active members, and sums the removed ones. A null `range` means all time. */
export async function getFineStatistics(scope: TeamScope, range: DayRange | null) {
  const rows = await listTotals(scope, range);
  const members = getMemberTotals(rows);
  return {
    totals: sumTotals(members),
    ranking: rankByTotal(members.filter(member => member.status === 'active')),
    formerMembers: sumTotals(members.filter(member => member.status === 'removed')),
    rules: getRuleTotals(rows),
    months: getMonthTotals(rows, scope.today),
  };
}
