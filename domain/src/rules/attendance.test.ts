import { expect, test } from 'vitest';
import { listOffences, replaceAnswer, sumAttendance } from './attendance';

test.each([
  ['yes', 'present', []],
  ['yes', 'late', ['late']],
  ['yes', 'absent', ['noShow']],
  ['maybe', 'absent', []],
  ['no', 'absent', []],
  [null, 'absent', ['noAnswer']],
  [null, 'late', ['late', 'noAnswer']],
  [null, null, []],
] as const)('answer %s with presence %s gives the offences %j', (answer, presence, expected) => {
  expect(listOffences({ answer, presence, wasAbleToAnswer: true })).toEqual(expected);
});

test('replacing an answer moves one count', () => {
  expect(replaceAnswer({ yes: 2, no: 1, maybe: 0 }, 'no', 'maybe')).toEqual({
    yes: 2,
    no: 0,
    maybe: 1,
  });
});

test('being late counts as attending', () => {
  const totals = sumAttendance([{ eventCount: 3, presentCount: 1, lateCount: 1, absentCount: 0 }]);
  expect(totals.percent).toBe(67);
});
