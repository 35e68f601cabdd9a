import { expect, test } from 'vitest';
import {
  getPeriodStartAfter,
  getProgressPercent,
  listDuePeriods,
  listPeriods,
  selectVisibleGoals,
  suggestContribution,
} from './goals';

const monthly = { startsOn: '2027-01-31', period: 'monthly' } as const;
const weekly = { startsOn: '2027-03-22', period: 'weekly' } as const;
const plan = { targetCents: 100_000, chargedCents: 0, remainingPeriodCount: 6, memberCount: 18 };

test('monthly periods are counted from the start day', () => {
  expect(listPeriods(monthly, { from: '2027-01-01', to: '2027-04-01' })).toEqual([
    { from: '2027-01-31', to: '2027-02-27' },
    { from: '2027-02-28', to: '2027-03-30' },
    { from: '2027-03-31', to: '2027-04-29' },
  ]);
});

test('a period that starts on the deadline is the last one due', () => {
  const goal = { ...weekly, nextPeriodOn: '2027-03-29', deadline: '2027-04-05' };
  const starts = listDuePeriods(goal, '2027-12-31').map(period => period.from);
  expect(starts).toEqual(['2027-03-29', '2027-04-05']);
});

test.each([
  ['2027-01-01', '2027-01-31'],
  ['2027-02-27', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
])('the first period start after %s is %s', (day, expected) => {
  expect(getPeriodStartAfter(monthly, day)).toBe(expected);
});

test('the suggested contribution is rounded up', () => {
  expect(suggestContribution(plan)).toBe(926);
});

test('nothing is suggested when no period is left', () => {
  expect(suggestContribution({ ...plan, remainingPeriodCount: 0 })).toBeNull();
});

test('progress is capped at 100%', () => {
  expect(getProgressPercent({ savedCents: 1500, targetCents: 1000 })).toBe(100);
});

test('an active goal hides the stopped goals', () => {
  expect(selectVisibleGoals([{ status: 'active' }, { status: 'inactive' }])).toEqual([
    { status: 'active' },
  ]);
});

test('without an active goal, the newest goal that was not cancelled is visible', () => {
  const goals = [{ status: 'ended' }, { status: 'inactive' }, { status: 'cancelled' }] as const;
  expect(selectVisibleGoals(goals)).toEqual([{ status: 'inactive' }]);
});
