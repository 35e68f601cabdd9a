import { finesContract, type FineTotals } from '@benchpot/domain/contract/fines';
import { sumOf } from '@benchpot/domain/rules/amounts';
import type { DayRange } from '@benchpot/domain/rules/days';
import { getPeriodRange, listMonthStarts, rankByTotal } from '@benchpot/domain/rules/fines';
import { byName } from '@benchpot/domain/rules/names';
import { sql } from 'kysely';
import { sumOrZero } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { handle } from '../handler';
import { selectCountedFines } from './countedFines';

const fineCount = sql<number>`count(*)`.as('fineCount');
const totalCents = sumOrZero('amountCents').as('totalCents');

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

function listRuleTotals(scope: TeamScope, range: DayRange | null) {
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

async function listMonthTotals(scope: TeamScope, range: DayRange | null) {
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

export const getStatistics = handle(finesContract.getStatistics, async (scope, { period }) => {
  const range = getPeriodRange(period, scope.today, scope.team.seasonStart);
  const members = await listMemberTotals(scope, range);
  return {
    range,
    totals: sumTotals(members),
    ranking: rankByTotal(members.filter(member => member.status === 'active')),
    formerMembers: sumTotals(members.filter(member => member.status === 'removed')),
    rules: await listRuleTotals(scope, range),
    months: await listMonthTotals(scope, range),
  };
});
