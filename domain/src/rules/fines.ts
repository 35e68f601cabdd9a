import type { ChargeKind, ChargeStatus } from './charges';
import { addMonths, monthOf, seasonOf, type DayRange } from './days';

export const MAX_FINE_TIMES = 99;
export const MAX_FINE_RULES = 200;

export const STATISTICS_PERIODS = ['season', 'month', 'all'] as const;
export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

/** Returns null for `all`, which has no bounds. */
export function getPeriodRange(period: StatisticsPeriod, today: string, seasonStart: string) {
  if (period === 'all') return null;
  return period === 'month' ? monthOf(today) : seasonOf(today, seasonStart);
}

/** Returns the first day of every month that overlaps the range. */
export function listMonthStarts({ from, to }: DayRange) {
  const monthStarts: string[] = [];
  for (let day = monthOf(from).from; day <= to; day = addMonths(day, 1)) monthStarts.push(day);
  return monthStarts;
}

/** Sorts by descending total. Equal totals share a rank, and the next rank is skipped: 1, 1, 3. */
export function rankByTotal<Entry extends { totalCents: number }>(entries: readonly Entry[]) {
  const sorted = [...entries].sort((a, b) => b.totalCents - a.totalCents);
  return sorted.map(entry => ({
    ...entry,
    rank: sorted.findIndex(other => other.totalCents === entry.totalCents) + 1,
  }));
}

interface ContestableCharge {
  kind: ChargeKind;
  status: ChargeStatus;
  memberId: string;
  contest: string | null;
}

export const canContestFine = (charge: ContestableCharge, memberId: string) =>
  charge.kind === 'fine' &&
  charge.memberId === memberId &&
  charge.status === 'open' &&
  charge.contest === null;
