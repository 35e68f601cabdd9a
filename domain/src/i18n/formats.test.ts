import { de } from 'date-fns/locale/de';
import { nl } from 'date-fns/locale/nl';
import { expect, test } from 'vitest';
import { addDateLocale, formatDay, formatMoney } from './formats';

addDateLocale('nl', nl);
addDateLocale('de', de);

test.each([
  ['en', 'withWeekday', 'Sat 9 Oct'],
  ['nl', 'withWeekday', 'za 9 okt'],
  ['de', 'withWeekday', 'Sa, 9. Okt'],
  ['nl', 'withYear', '9 okt 2027'],
  ['de', 'withYear', '9. Okt 2027'],
  ['nl', 'long', 'zaterdag 9 oktober'],
  ['de', 'long', 'Samstag, 9. Oktober'],
] as const)('a day in %s, style %s, is "%s"', (language, style, expected) => {
  expect(formatDay('2027-10-09', language, style)).toBe(expected);
});

test.each([
  ['en', '€1,234.50'],
  ['nl', '€\u00a01.234,50'],
  ['de', '1.234,50\u00a0€'],
] as const)('an amount in %s is "%s"', (language, expected) => {
  expect(formatMoney(123_450, 'EUR', language)).toBe(expected);
});
