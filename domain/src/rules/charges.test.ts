import { expect, test } from 'vitest';
import { allocate, canVoidCharge, overdueFrom } from './charges';

const partPaid = { status: 'open', amountCents: 600, paidCents: 200 } as const;
const unpaid = { status: 'open', amountCents: 300, paidCents: 0 } as const;

test('allocate fills the unpaid part of each charge in order', () => {
  expect(allocate(500, [partPaid, unpaid]).parts).toEqual([
    { charge: partPaid, amountCents: 400 },
    { charge: unpaid, amountCents: 100 },
  ]);
});

test('allocate returns what exceeds the charges as leftover', () => {
  expect(allocate(1000, [partPaid, unpaid]).leftoverCents).toBe(300);
});

test('allocate skips a void charge', () => {
  expect(allocate(100, [{ ...unpaid, status: 'void' }])).toEqual({ parts: [], leftoverCents: 100 });
});

test.each([
  { kind: 'round', dueOn: '2027-03-01', expected: '2027-03-02' },
  { kind: 'fine', dueOn: '2027-03-01', expected: '2027-03-02' },
  { kind: 'fine', dueOn: null, expected: '2027-02-08' },
  { kind: 'round', dueOn: null, expected: null },
] as const)(
  'a $kind of 1 February due on $dueOn is overdue from $expected',
  ({ kind, dueOn, expected }) => {
    expect(overdueFrom({ kind, dueOn, chargedOn: '2027-02-01' })).toBe(expected);
  },
);

test.each([
  { status: 'open', paidCents: 0, expected: true },
  { status: 'open', paidCents: 1, expected: false },
  { status: 'processing', paidCents: 0, expected: false },
  { status: 'paid', paidCents: 300, expected: false },
  { status: 'void', paidCents: 0, expected: false },
] as const)(
  'canVoidCharge returns $expected for status $status and paidCents $paidCents',
  ({ status, paidCents, expected }) => {
    expect(canVoidCharge({ ...unpaid, status, paidCents })).toBe(expected);
  },
);
