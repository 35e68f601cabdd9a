import { buildCalendarFile, buildMatchLines } from '@benchpot/dev/calendarFiles';
import { MAX_CALENDAR_BYTES } from '@benchpot/domain/rules/fixtures';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { previewFile } from './support';

const server = useServer();
const CUP_MATCH = buildMatchLines('1', 'Café Zürich – Besançon', '2030-03-09T14:30');

async function previewInLosAngeles(bytes: string | Uint8Array) {
  const [admin] = await server.createTeam(['Ada'], { timeZone: 'America/Los_Angeles' });
  return previewFile(admin, bytes, { from: '2030-03-01', to: '2031-03-01' });
}

describe('reading', () => {
  test("UTC, zoned, Windows-zoned and floating times become the team's wall times", async () => {
    const { events } = await previewInLosAngeles(
      buildCalendarFile(
        ['DTSTART:20300302T200000Z'],
        ['DTSTART;TZID=Europe/Amsterdam:20300303T200000'],
        ['DTSTART;TZID=New Zealand Standard Time:20300305T090000'],
        ['DTSTART:20300306T200000'],
      ),
    );
    expect(events.map(event => event.schedule.start)).toEqual([
      '2030-03-02T12:00',
      '2030-03-03T11:00',
      '2030-03-04T12:00',
      '2030-03-06T20:00',
    ]);
  });

  test('an all-day event ends on the day before its DTEND', async () => {
    const file = buildCalendarFile(['DTSTART;VALUE=DATE:20300309', 'DTEND;VALUE=DATE:20300312']);
    const { events } = await previewInLosAngeles(file);
    expect(events).toMatchObject([
      { allDay: true, schedule: { start: '2030-03-09T00:00', end: '2030-03-11T00:00' } },
    ]);
  });

  test('each RDATE that is not excluded adds an occurrence of the same length', async () => {
    const { events } = await previewInLosAngeles(
      buildCalendarFile([
        ...CUP_MATCH,
        'RDATE;TZID=America/New_York:20300401T200000,20300408T200000',
        'RDATE;VALUE=PERIOD:20300501T200000Z/PT1H30M',
        'EXDATE;TZID=America/New_York:20300408T200000',
      ]),
    );
    expect(events.map(event => event.schedule)).toMatchObject([
      { start: '2030-03-09T14:30', end: '2030-03-09T16:00' },
      { start: '2030-04-01T17:00', end: '2030-04-01T18:30' },
      { start: '2030-05-01T13:00', end: '2030-05-01T14:30' },
    ]);
  });

  test('a recurrence applies its exceptions and overrides across a clock change', async () => {
    const zone = 'TZID=America/Los_Angeles';
    const { events } = await previewInLosAngeles(
      buildCalendarFile(
        ['UID:1', `RECURRENCE-ID;${zone}:20300319T200000`, `DTSTART;${zone}:20300320T180000`],
        [
          'UID:1',
          `DTSTART;${zone}:20300305T200000`,
          'RRULE:FREQ=WEEKLY;COUNT=4',
          `EXDATE;${zone}:20300312T200000`,
        ],
      ),
    );
    expect(events.map(event => event.schedule.start)).toEqual([
      '2030-03-05T20:00',
      '2030-03-20T18:00',
      '2030-03-26T20:00',
    ]);
  });

  test('a fold inside a multi-byte character is joined', async () => {
    const bytes = Buffer.from(buildCalendarFile(CUP_MATCH));
    const index = bytes.indexOf('é') + 1;
    const folded = Buffer.concat([
      bytes.subarray(0, index),
      Buffer.from('\r\n '),
      bytes.subarray(index),
    ]);
    const { events } = await previewInLosAngeles(folded);
    expect(events).toMatchObject([{ title: 'Café Zürich – Besançon' }]);
  });

  test('an event without a valid date is counted and skipped', async () => {
    const file = buildCalendarFile(CUP_MATCH, ['UID:2', 'DTSTART:TBA', 'DTEND:TBA']);
    expect(await previewInLosAngeles(file)).toMatchObject({ events: [{}], unreadableCount: 1 });
  });

  test('an endless rule is expanded within the range', async () => {
    const { events } = await previewInLosAngeles(
      buildCalendarFile([...CUP_MATCH, 'RRULE:FREQ=WEEKLY']),
    );
    expect(events).toHaveLength(52);
  });
});

describe('refusals', () => {
  const ALL_MINUTES = [...Array(60).keys()].join(',');
  const ALL_HOURS = [...Array(24).keys()].join(',');

  test.each([
    ['a spreadsheet', 'notACalendar', 'Date,Opponent\n2030-03-09,Northside'],
    ['an empty file', 'notACalendar', ''],
    ['a truncated calendar', 'calendarUnreadable', buildCalendarFile(CUP_MATCH).slice(0, -30)],
    ['an oversized file', 'fileTooLarge', 'x'.repeat(MAX_CALENDAR_BYTES + 1)],
    [
      'a rule that repeats every second',
      'tooManyFixtures',
      buildCalendarFile([...CUP_MATCH, 'RRULE:FREQ=SECONDLY']),
    ],
    [
      '1,001 events',
      'tooManyFixtures',
      buildCalendarFile(...Array<string[]>(1001).fill(['DTSTART:20300309T140000Z'])),
    ],
  ])('%s is refused with %s', async (_description, code, bytes) => {
    await expect(previewInLosAngeles(bytes)).rejects.toMatchObject({ code });
  });

  test('rules that take too long together are stopped by the timeout', async () => {
    const lines = [
      'DTSTART:19800101T100000Z',
      'RRULE:FREQ=DAILY;BYHOUR=10,11;BYSETPOS=1;COUNT=5000',
    ];
    const file = buildCalendarFile(...Array<string[]>(5000).fill(lines));
    await expect(previewInLosAngeles(file)).rejects.toMatchObject({ code: 'calendarTooComplex' });
  });

  // The machine's speed decides whether the iteration limit or the timeout is reached first.
  test('a rule that never matches is refused', async () => {
    const lines = ['DTSTART:20200101T100000Z', 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'];
    await expect(previewInLosAngeles(buildCalendarFile(lines))).rejects.toMatchObject({
      code: expect.toBeOneOf(['tooManyFixtures', 'calendarTooComplex']),
    });
  });

  test('a daily rule that lists every second is refused', async () => {
    const rule = `RRULE:FREQ=DAILY;BYHOUR=${ALL_HOURS};BYMINUTE=${ALL_MINUTES};BYSECOND=${ALL_MINUTES}`;
    await expect(
      previewInLosAngeles(buildCalendarFile([...CUP_MATCH, rule])),
    ).rejects.toMatchObject({ code: 'tooManyFixtures' });
  });
});
