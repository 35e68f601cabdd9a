import { cashBookContract, type CashBookFilter } from '@benchpot/domain/contract/cashBook';
import { CASH_KINDS, type CashKind } from '@benchpot/domain/rules/payments';
import { sql } from 'kysely';
import { afterCursor, PAGE_LIMIT, sumOrZero, toPage } from '../../db/expressions';
import { isMemberVisible } from '../../services/money/visibility';
import { handle } from '../handler';

const KINDS_BY_FILTER: Record<CashBookFilter, readonly CashKind[]> = {
  all: CASH_KINDS,
  payments: ['payment'],
  income: ['opening', 'income', 'donation'],
  spending: ['spending', 'payback'],
};

const sumOfNewerEntries = sql<number>`
  sum(amount_cents) over (order by booked_on desc, seq desc rows unbounded preceding) - amount_cents`;

export const listCashEntries = handle(cashBookContract.list, async (scope, { filter, cursor }) => {
  const entries = scope.db
    .selectFrom('cashEntries')
    .where('teamId', '=', scope.team.id)
    .where(afterCursor(cursor, 'bookedOn', 'seq'));
  const { totalCents } = await entries
    .select(sumOrZero('amountCents').as('totalCents'))
    .executeTakeFirstOrThrow();
  // The filter applies outside the window, so the running balance counts every kind of entry.
  const rows = await scope.db
    .selectFrom(entries.selectAll().select(sumOfNewerEntries.as('newerCents')).as('entries'))
    .selectAll()
    .select(isMemberVisible(scope, 'memberId').as('isVisible'))
    .where('kind', 'in', KINDS_BY_FILTER[filter])
    .orderBy('bookedOn', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  const items = rows.map(row => ({
    ...row,
    ...(!row.isVisible && { memberId: null, sourceId: null }),
    balanceCents: totalCents - row.newerCents,
  }));
  return toPage(items, item => [item.bookedOn, item.seq]);
});
