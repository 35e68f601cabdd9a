import { expect, test } from 'vitest';
import { getOverdueDayCount, sortBalances } from './balances';

const TODAY = '2027-03-10';

test.each([
  [null, 0],
  ['2027-03-11', 0],
  ['2027-03-10', 1],
  ['2027-03-02', 9],
])('a balance overdue from %s is %i days overdue on 10 March', (overdueFrom, expected) => {
  expect(getOverdueDayCount(overdueFrom, TODAY)).toBe(expected);
});

const balances = [
  { name: 'Ada', seq: 1, balanceCents: 0, creditCents: 0, overdueFrom: null },
  { name: 'Zoë', seq: 2, balanceCents: 900, creditCents: 0, overdueFrom: '2027-04-01' },
  { name: 'Émile', seq: 3, balanceCents: 100, creditCents: 0, overdueFrom: '2027-03-01' },
  { name: 'Finn', seq: 4, balanceCents: 0, creditCents: 500, overdueFrom: null },
];

test.each([
  ['amount', ['Zoë', 'Émile', 'Finn', 'Ada']],
  ['overdue', ['Émile', 'Zoë', 'Finn', 'Ada']],
  ['name', ['Ada', 'Émile', 'Finn', 'Zoë']],
] as const)('sortBalances orders by %s', (order, expected) => {
  expect(sortBalances(balances, order, TODAY).map(balance => balance.name)).toEqual(expected);
});
