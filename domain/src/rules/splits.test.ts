import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from './amounts';
import { getUnassignedCents, MAX_WEIGHT, splitReceipt, type Split } from './splits';

const createMembers = (names: string[]) => names.map((name, seq) => ({ id: name, name, seq }));

function getAmounts(totalCents: number, paidBy: string | null, names: string[], split?: Split) {
  const parts = splitReceipt(
    { totalCents, paidBy, split: split ?? { mode: 'equal' } },
    createMembers(names),
  );
  return Object.fromEntries(parts.map(part => [part.memberId, part.amountCents]));
}

const arbitraryReceipt = fc
  .record({
    totalCents: fc.integer({ min: 1, max: 10_000_000 }),
    mode: fc.constantFrom('equal', 'shares'),
    payerIndex: fc.nat(70),
    rows: fc.array(
      fc.record({ name: fc.string(), weight: fc.integer({ min: 1, max: MAX_WEIGHT }) }),
      { minLength: 1, maxLength: 60, size: 'max' },
    ),
  })
  .map(({ totalCents, mode, payerIndex, rows }) => {
    const members = rows.map((row, seq) => ({ ...row, seq, id: `member-${seq}` }));
    const weights = Object.fromEntries(members.map(member => [member.id, member.weight]));
    const paidBy = members[payerIndex]?.id ?? null;
    return { members, input: { totalCents, paidBy, split: { mode, weights } } };
  });

test('the parts add up to the total', () => {
  fc.assert(
    fc.property(arbitraryReceipt, ({ input, members }) => {
      const parts = splitReceipt(input, members);
      expect(sumOf(parts, part => part.amountCents)).toBe(input.totalCents);
    }),
    { numRuns: 500 },
  );
});

test('no part is more than one cent from its exact value', () => {
  fc.assert(
    fc.property(arbitraryReceipt, ({ input, members }) => {
      const parts = splitReceipt(input, members);
      const totalWeight = sumOf(parts, part => part.weight);
      const deviations = parts.map(part =>
        Math.abs(part.amountCents - (input.totalCents * part.weight) / totalWeight),
      );
      expect(Math.max(...deviations)).toBeLessThanOrEqual(1);
    }),
    { numRuns: 500 },
  );
});

test('the order of the participants does not affect the result', () => {
  fc.assert(
    fc.property(arbitraryReceipt, ({ input, members }) => {
      expect(splitReceipt(input, [...members].reverse())).toEqual(splitReceipt(input, members));
    }),
  );
});

test('the remainder skips the payer', () => {
  expect(getAmounts(1000, 'A', ['A', 'B', 'C'])).toEqual({ A: 333, B: 334, C: 333 });
});

test('the alphabetical order ignores case and accents', () => {
  expect(getAmounts(1001, null, ['Finn', 'Émile', 'ada'])).toEqual({
    ada: 334,
    Émile: 334,
    Finn: 333,
  });
});

test('of two members with one name, the one who joined first gets the remainder', () => {
  const members = [
    { id: 'second', name: 'Sam', seq: 2 },
    { id: 'first', name: 'Sam', seq: 1 },
  ];
  const parts = splitReceipt({ totalCents: 3, paidBy: null, split: { mode: 'equal' } }, members);
  expect(parts).toMatchObject([
    { memberId: 'first', amountCents: 2 },
    { memberId: 'second', amountCents: 1 },
  ]);
});

test('a split by shares follows the weights', () => {
  const split: Split = { mode: 'shares', weights: { Cem: 3, Émile: 2, Finn: 2 } };
  expect(getAmounts(5000, 'Ada', ['Cem', 'Émile', 'Finn'], split)).toEqual({
    Cem: 2143,
    Émile: 1429,
    Finn: 1428,
  });
});

test('the unassigned amount ignores members who take no part', () => {
  const split = { memberIds: ['A', 'B'], amounts: { A: 600, B: 399, C: 1 } };
  expect(getUnassignedCents(1000, split)).toBe(1);
});
