import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAmount, toDecimalText } from './amounts';
import { amountLimit } from './currencies';

test.each([
  ['2.5', 'EUR', 250],
  ['2,50', 'EUR', 250],
  ['€ 2,50', 'EUR', 250],
  ['2.50 eur', 'EUR', 250],
  [',5', 'EUR', 50],
  ['5,-', 'EUR', 500],
  ['0.01', 'EUR', 1],
  ['19.99', 'EUR', 1999],
  ['30.30', 'EUR', 3030],
  ["1'250.50", 'EUR', 125_050],
  ['1’250.50', 'CHF', 125_050],
  ['1.250,50', 'EUR', 125_050],
  ['1,250.50', 'EUR', 125_050],
  ['1 250,50', 'EUR', 125_050],
  ['1\u202f250,50', 'EUR', 125_050],
  ['10000', 'EUR', 1_000_000],
  ['300', 'JPY', 300],
  ['¥1,500', 'JPY', 1500],
  ['1.005', 'KWD', 1005],
  ['2,5', 'KWD', 2500],
  ['1,250.500', 'KWD', 1_250_500],
])('parseAmount reads "%s" in %s as %i', (text, currency, cents) => {
  expect(parseAmount(text, currency)).toEqual({ cents });
});

test.each([
  [' ', 'EUR', 'amountMissing'],
  ['2.000', 'EUR', 'amountAmbiguous'],
  ['1.005', 'EUR', 'amountAmbiguous'],
  ['1,234', 'EUR', 'amountAmbiguous'],
  ['0', 'EUR', 'amountNotPositive'],
  ['-5', 'EUR', 'amountNotPositive'],
  ['1e3', 'EUR', 'amountUnreadable'],
  ['1.2.3', 'EUR', 'amountUnreadable'],
  [',', 'EUR', 'amountUnreadable'],
  ['10000.01', 'EUR', 'amountTooLarge'],
  ['0.005', 'EUR', 'amountTooPrecise'],
  ['2.5', 'JPY', 'amountTooPrecise'],
  ['1.0005', 'KWD', 'amountTooPrecise'],
])('parseAmount rejects "%s" in %s with %s', (text, currency, problem) => {
  expect(parseAmount(text, currency)).toEqual({ problem });
});

test.each([
  [-667, 'EUR', '-6.67'],
  [5, 'EUR', '0.05'],
  [300, 'JPY', '300'],
  [1005, 'KWD', '1.005'],
])('toDecimalText formats %i in %s as "%s"', (cents, currency, expected) => {
  expect(toDecimalText(cents, currency)).toBe(expected);
});

test.each(['JPY', 'EUR', 'KWD'])('parseAmount inverts toDecimalText in %s', currency => {
  const amounts = fc.integer({ min: 1, max: amountLimit(currency) });
  fc.assert(
    fc.property(amounts, fc.constantFrom('.', ','), (cents, separator) => {
      expect(parseAmount(toDecimalText(cents, currency, separator), currency)).toEqual({ cents });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
