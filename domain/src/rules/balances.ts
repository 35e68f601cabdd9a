import { daysBetween } from './days';
import { byName, type Named } from './names';

export const BALANCE_ORDERS = ['amount', 'overdue', 'name'] as const;
export type BalanceOrder = (typeof BALANCE_ORDERS)[number];

interface Balance extends Named {
  balanceCents: number;
  creditCents: number;
  overdueFrom: string | null;
}

/** 1 on the day `overdueFrom`, and 0 before it or without one. */
export const getOverdueDayCount = (overdueFrom: string | null, today: string) =>
  overdueFrom ? Math.max(daysBetween(overdueFrom, today) + 1, 0) : 0;

const compareAmounts = (a: Balance, b: Balance) =>
  b.balanceCents - a.balanceCents || b.creditCents - a.creditCents || byName(a, b);

/** Returns a sorted copy. Ties in `overdue` fall back on the amount, and then on the name. */
export function sortBalances<Item extends Balance>(
  balances: readonly Item[],
  order: BalanceOrder,
  today: string,
) {
  const compareOverdueDays = (a: Balance, b: Balance) =>
    getOverdueDayCount(b.overdueFrom, today) - getOverdueDayCount(a.overdueFrom, today) ||
    compareAmounts(a, b);
  const comparators = { amount: compareAmounts, overdue: compareOverdueDays, name: byName };
  return [...balances].sort(comparators[order]);
}
