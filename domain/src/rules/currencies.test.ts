import { expect, test } from 'vitest';
import { amountLimit, decimalsOf } from './currencies';

test.each([
  ['JPY', 0],
  ['EUR', 2],
  ['HUF', 2],
  ['KWD', 3],
  ['IQD', 3],
])('%s has %i decimals', (currency, expected) => {
  expect(decimalsOf(currency)).toBe(expected);
});

test('decimalsOf throws for an unknown code', () => {
  expect(() => decimalsOf('XYZ')).toThrow(RangeError);
});

test.each([
  ['JPY', 1_000_000],
  ['EUR', 1_000_000],
  ['KWD', 10_000_000],
])('the amount limit in %s is %i minor units', (currency, expected) => {
  expect(amountLimit(currency)).toBe(expected);
});
