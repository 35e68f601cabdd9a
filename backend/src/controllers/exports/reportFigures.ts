import { sumOf } from '@benchpot/domain/rules/amounts';
import type { DayRange } from '@benchpot/domain/rules/days';
import type { CashKind } from '@benchpot/domain/rules/payments';
import { sql } from 'kysely';
import { sumOrZero } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { getFineStatistics } from '../../services/fineStatistics';
import { selectBalances } from '../../services/money/balances';

const LARGEST_LINE_COUNT = 5;

const totalCents = sumOrZero('amountCents').as('cents');

const selectEntries = ({ db, team }: TeamScope, { from, to }: DayRange) =>
  db
    .selectFrom('cashEntries')
    .where('cashEntries.teamId', '=', team.id)
    .where(builder => builder.between('bookedOn', from, to));

export async function getPotBefore({ db, team }: TeamScope, day: string) {
  const { cents } = await db
    .selectFrom('cashEntries')
    .select(totalCents)
    .where('teamId', '=', team.id)
    .where('bookedOn', '<', day)
    .executeTakeFirstOrThrow();
  return cents;
}

function listTotalsByCashKind(scope: TeamScope, range: DayRange) {
  const category = sql<CashKind | 'receipt'>`
    case when kind = 'spending' and source_id is not null then 'receipt' else kind end`;
  return selectEntries(scope, range)
    .select([category.as('category'), totalCents])
    .groupBy('category')
    .execute();
}

/** Splits the money that members paid into the pot by the kind of charge that it paid. */
function listTotalsByChargeKind(scope: TeamScope, range: DayRange) {
  const paymentIds = selectEntries(scope, range).select('sourceId').where('kind', '=', 'payment');
  return scope.db
    .selectFrom('allocations')
    .innerJoin('charges', 'charges.id', 'chargeId')
    .select(['kind', sumOrZero('allocations.amountCents').as('cents')])
    .where('allocations.teamId', '=', scope.team.id)
    .where('paymentId', 'in', paymentIds)
    .where('undone', '=', false)
    .groupBy('kind')
    .orderBy('cents', 'desc')
    .execute();
}

function listLargestLines(scope: TeamScope, range: DayRange, kind: 'income' | 'spending') {
  const cents = sql<number>`sum(amount_cents) * ${sql.lit(kind === 'income' ? 1 : -1)}`;
  return selectEntries(scope, range)
    .select(['title', cents.as('cents')])
    .where('kind', '=', kind)
    .groupBy('title')
    .having(cents, '>', 0)
    .orderBy('cents', 'desc')
    .limit(LARGEST_LINE_COUNT)
    .execute();
}

/** Opening balance plus income minus spending is the closing balance. Debts are as of today. */
export async function loadReportFigures(scope: TeamScope, range: DayRange) {
  const cashTotals = await listTotalsByCashKind(scope, range);
  const getTotal = (category: CashKind | 'receipt') =>
    cashTotals.find(total => total.category === category)?.cents ?? 0;
  const chargeTotals = await listTotalsByChargeKind(scope, range);
  const income = [
    ...chargeTotals,
    {
      kind: 'unallocated' as const,
      cents: getTotal('payment') - sumOf(chargeTotals, total => total.cents),
    },
    ...(['donation', 'income'] as const).map(kind => ({ kind, cents: getTotal(kind) })),
  ].filter(total => total.cents !== 0);
  const spending = (['spending', 'receipt', 'payback'] as const)
    .map(kind => ({ kind, cents: -getTotal(kind) }))
    .filter(total => total.cents !== 0);

  const openingCents = (await getPotBefore(scope, range.from)) + getTotal('opening');
  const incomeCents = sumOf(income, total => total.cents);
  const spendingCents = sumOf(spending, total => total.cents);
  return {
    openingCents,
    incomeCents,
    spendingCents,
    closingCents: openingCents + incomeCents - spendingCents,
    income,
    spending,
    largestIncome: await listLargestLines(scope, range, 'income'),
    largestSpending: await listLargestLines(scope, range, 'spending'),
    balances: (await selectBalances(scope).execute(scope.db)).rows,
    fines: await getFineStatistics(scope, range),
  };
}

export type ReportFigures = Awaited<ReturnType<typeof loadReportFigures>>;
