import { expect, test } from 'vitest';
import { inferDecimalMark, parseAmountCell } from '../../src/services/files/amountCells';
import { parseDateCell } from '../../src/services/files/dateCells';

test.each([
  ['1250.5', 125050],
  ['1.250,50', 125050],
  ['1,250.50', 125050],
  ["1'250.50", 125050],
  ['1\u202f250,50', 125050],
  ['1,25,000.00', 12500000],
  ['+442,98', 44298],
  ['€ 5,-', 500],
  ['Fr. 5.20', 520],
  [',5', 50],
  ['-,50', -50],
  ['−6.67', -667],
  ['6.67-', -667],
  ['($6.67)', -667],
  ['6.67 DR', -667],
  ['-30,00 PLN', -3000],
  ['12.00 USD', 1200],
  ['1.25E+01', 1250],
  ['１２.５０', 1250],
  ['16.666666667', 1667],
  ['-', 0],
])('reads the amount %s as %i cents', (cell, cents) => {
  expect(parseAmountCell(cell, 'EUR', null)).toEqual({ cents });
});

test.each(['n/a', '#REF!', 'about 12', '12.3456', '1.2.3', '5 + 5', '9'.repeat(30)])(
  'does not read %s as an amount',
  cell => {
    expect(parseAmountCell(cell, 'EUR', null)).toEqual({ error: 'unreadable' });
  },
);

test('1.234 is ambiguous without a decimal mark', () => {
  expect(parseAmountCell('1.234', 'EUR', null)).toEqual({ error: 'ambiguous' });
});

test('1,234 is a thousand and more in a currency without decimals', () => {
  expect(parseAmountCell('1,234', 'JPY', null)).toEqual({ cents: 1234 });
});

test('the unambiguous cells of a column give its decimal mark', () => {
  expect(inferDecimalMark(['1.000', '12,50', '7'])).toBe(',');
});

test.each([
  '2024-03-15',
  '2024-03-15 23:35:49',
  '2024-03-15T23:35:49+01:00',
  '2024/03/15',
  '2024.03.15.',
  '20240315',
  '15.03.24',
  '15-3-2024',
  '15/03/2024',
  '15 Mar 2024',
  '15-MAR-24',
  '15. März 2024',
  '15 mrt. 2024',
  'March 15, 2024',
  '45366',
])('reads the date %s', cell => {
  expect(parseDateCell(cell, 'dmy')).toBe('2024-03-15');
});

test.each(['30.02.2024', '03/15/2024', '12.50', '1.234.567'])(
  'does not read %s as a day-first date',
  cell => {
    expect(parseDateCell(cell, 'dmy')).toBeUndefined();
  },
);
