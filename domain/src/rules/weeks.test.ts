import { expect, test } from 'vitest';
import { getWeekStart, listMonthWeeks } from './weeks';

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2030-03-31')).toBe('2030-03-25');
});

test.each([
  ['2027-02-10', 4],
  ['2027-01-01', 5],
  ['2027-05-31', 6],
])('the month of %s covers %i weeks', (day, expectedCount) => {
  expect(listMonthWeeks(day)).toHaveLength(expectedCount);
});
