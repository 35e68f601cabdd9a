import type { FineTotals } from '@benchpot/domain/contract/fines';
import { sumOf } from '@benchpot/domain/rules/amounts';
import type { DayRange } from '@benchpot/domain/rules/days';
import { listMonthStarts, rankByTotal } from '@benchpot/domain/rules/fines';
import { byName } from '@benchpot/domain/rules/names';
import { sql } from 'kysely';
import { sumOrZero } from '../db/expressions';
import type { TeamScope } from '../db/scope';

const fineCount = sql<number>`count(*)`.as('fineCount');
const totalCents = sumOrZero('amountCents').as('totalCents');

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

async function listMemberTotals(scope: TeamScope, range: DayRange | null) {
  const totals = selectFinesInRange(scope, range)
    .select(['memberId', fineCount, totalCents, sumOrZero('paidCents').as('paidCents')])
    .groupBy('memberId');
  const rows = await scope.db
    .selectFrom(totals.as('totals'))
    .innerJoin('members', 'members.id', 'totals.memberId')
    .selectAll('totals')
    .select(['name', 'seq', 'status'])
    .where('members.teamId', '=', scope.team.id)
    .execute();
  return rows.map(row => ({ ...row, unpaidCents: row.totalCents - row.paidCents })).sort(byName);
}

export function listRuleTotals(scope: TeamScope, range: DayRange | null) {
  const totals = selectFinesInRange(scope, range)
    .select(['sourceId as ruleId', sumOrZero('times').as('useCount'), totalCents])
    .groupBy('sourceId');
  return scope.db
    .selectFrom(totals.as('totals'))
    .leftJoin('fineRules', 'fineRules.id', 'totals.ruleId')
    .select(['ruleId', 'name', 'useCount', 'totalCents'])
    .orderBy('useCount', 'desc')
    .orderBy('fineRules.seq')
    .execute();
}

export async function listMonthTotals(scope: TeamScope, range: DayRange | null) {
  // Grouping by day first evaluates `date_trunc` once per day instead of once per fine.
  const dayTotals = selectFinesInRange(scope, range)
    .select(['chargedOn', fineCount, totalCents])
    .groupBy('chargedOn');
  const rows = await scope.db
    .selectFrom(dayTotals.as('days'))
    .select([
      sql<string>`date_trunc('month', charged_on)::date`.as('startsOn'),
      sumOrZero('fineCount').as('fineCount'),
      sumOrZero('totalCents').as('totalCents'),
    ])
    .groupBy('startsOn')
    .orderBy('startsOn')
    .execute();
  const [firstMonth] = rows;
  if (!firstMonth) return [];
  const rowsByMonth = new Map(rows.map(row => [row.startsOn, row]));
  return listMonthStarts({ from: firstMonth.startsOn, to: scope.today }).map(
    startsOn => rowsByMonth.get(startsOn) ?? { startsOn, fineCount: 0, totalCents: 0 },
  );
}

const sumTotals = (rows: readonly FineTotals[]): FineTotals => ({
  fineCount: sumOf(rows, row => row.fineCount),
  totalCents: sumOf(rows, row => row.totalCents),
  paidCents: sumOf(rows, row => row.paidCents),
  unpaidCents: sumOf(rows, row => row.unpaidCents),
});

/** Ranks the active members, and sums the removed ones. A null `range` means all time. */
export async function getFineRanking(scope: TeamScope, range: DayRange | null) {
  const members = await listMemberTotals(scope, range);
  return {
    totals: sumTotals(members),
    ranking: rankByTotal(members.filter(member => member.status === 'active')),
    formerMembers: sumTotals(members.filter(member => member.status === 'removed')),
  };
}
