import { expect, test } from 'vitest';
import { addDays, addMonths, daysBetween, monthOf, seasonOf } from './days';

test('addDays crosses a year boundary', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

test('addMonths clamps to the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('daysBetween counts calendar days across a daylight-saving change', () => {
  expect(daysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test('monthOf includes a leap day', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['2027-07-31', { from: '2026-08-01', to: '2027-07-31' }],
  ['2027-08-01', { from: '2027-08-01', to: '2028-07-31' }],
])('seasonOf returns the season that contains %s', (day, expected) => {
  expect(seasonOf(day, '08-01')).toEqual(expected);
});
