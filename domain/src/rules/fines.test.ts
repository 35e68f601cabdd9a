import { expect, test } from 'vitest';
import { getPeriodRange, listMonthStarts, rankByTotal } from './fines';

test('equal totals share a rank and the next rank is skipped', () => {
  const entries = [100, 500, 300, 500, 300].map(totalCents => ({ totalCents }));
  expect(rankByTotal(entries).map(entry => entry.rank)).toEqual([1, 1, 3, 3, 5]);
});

test.each([
  ['season', '2026-07-31', { from: '2025-08-01', to: '2026-07-31' }],
  ['season', '2026-08-01', { from: '2026-08-01', to: '2027-07-31' }],
  ['month', '2028-02-10', { from: '2028-02-01', to: '2028-02-29' }],
  ['all', '2026-08-01', null],
] as const)('the range of period %s on %s is %j', (period, today, expected) => {
  expect(getPeriodRange(period, today, '08-01')).toEqual(expected);
});

test('the months of a range include both partial ends', () => {
  const monthStarts = listMonthStarts({ from: '2026-11-30', to: '2027-01-01' });
  expect(monthStarts).toEqual(['2026-11-01', '2026-12-01', '2027-01-01']);
});
