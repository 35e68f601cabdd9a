import { expect, test } from 'vitest';
import { getFixtureChange, matchFixtures, type Comparable } from './fixtures';

const TODAY = '2030-03-04';

const buildMatch = (
  importKey: string | null,
  day: string,
  location: string | null = null,
): Comparable => ({
  importKey,
  title: 'Away at Northside',
  location,
  isCancelled: false,
  schedule: {
    start: `${day}T14:30`,
    end: `${day}T16:00`,
    allDay: false,
    meetTime: null,
    answerBy: null,
  },
});

test("next season's match does not replace a played one with the same title", () => {
  const matches = matchFixtures(
    [buildMatch('new', '2030-09-07')],
    [buildMatch('old', '2029-09-08')],
    TODAY,
  );
  expect(matches.size).toBe(0);
});

test('a title alone does not match an event that was entered by hand', () => {
  const matches = matchFixtures(
    [buildMatch('new', '2030-04-06')],
    [buildMatch(null, '2030-03-09')],
    TODAY,
  );
  expect(matches.size).toBe(0);
});

test('a title that fits two events matches neither', () => {
  const events = [buildMatch('a', '2030-03-09'), buildMatch('b', '2030-03-16')];
  expect(matchFixtures([buildMatch('c', '2030-04-06')], events, TODAY).size).toBe(0);
});

test('a second fixture with the same title does not take an event that is still in the file', () => {
  const event = buildMatch('league', '2030-03-16');
  const leagueFixture = { ...event };
  const matches = matchFixtures([buildMatch('cup', '2030-03-09'), leagueFixture], [event], TODAY);
  expect([...matches]).toEqual([[leagueFixture, event]]);
});

test('a fixture without a location does not change an event that has one', () => {
  expect(
    getFixtureChange(buildMatch('a', '2030-03-09'), buildMatch('a', '2030-03-09', 'Park')),
  ).toBe('none');
});
