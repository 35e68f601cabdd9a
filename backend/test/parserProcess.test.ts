import { buildCalendarFile, buildMatchLines } from '@benchpot/dev/calendarFiles';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getIcsParserOptions } from '../src/services/calendar/runIcsProcess';
import { ParserProcess } from '../src/services/files/ParserProcess';

const TEAM_ID = 'veterans';
const TIME_ZONE = 'Europe/Amsterdam';
const OPTIONS = getIcsParserOptions(TEAM_ID, TIME_ZONE);

let parser: ParserProcess;

const parseMatch = (title: string) =>
  parser.parseFile({
    text: buildCalendarFile(buildMatchLines('1', title, '2030-03-09T14:30')),
    from: '2030-03-01',
    to: '2030-04-01',
    maxOccurrences: 10,
  });

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  parser = new ParserProcess(OPTIONS);
});

afterEach(() => {
  parser.killProcess();
  vi.useRealTimers();
});

test('a second file in the same process yields only its own events', async () => {
  await parseMatch('First');
  expect(await parseMatch('Second')).toMatchObject({ occurrences: [{ summary: 'Second' }] });
});

test('the timeout also applies to a second file', async () => {
  await parseMatch('First');
  const slowEvent = [
    'DTSTART:19800101T100000Z',
    'RRULE:FREQ=DAILY;BYHOUR=10,11;BYSETPOS=1;COUNT=5000',
  ];
  const text = buildCalendarFile(...Array<string[]>(100).fill(slowEvent));
  const result = parser.parseFile({ text, from: '2030-03-01', to: '2030-04-01' });
  vi.advanceTimersByTime(5000);
  expect(await result).toEqual({ failure: 'killed' });
});

test('the process ends after 30 idle seconds', async () => {
  await parseMatch('First');
  vi.advanceTimersByTime(29_999);
  expect(parser.canServe(OPTIONS)).toBe(true);
  vi.advanceTimersByTime(1);
  expect(parser.canServe(OPTIONS)).toBe(false);
});

test('the process serves no other team', () => {
  expect(parser.canServe(getIcsParserOptions('juniors', TIME_ZONE))).toBe(false);
});

test('the process serves no other time zone', () => {
  expect(parser.canServe(getIcsParserOptions(TEAM_ID, 'Asia/Tokyo'))).toBe(false);
});
