import * as z from 'zod';
import { EVENT_TYPES } from '../rules/events';
import { FIXTURE_CHANGES, MAX_CALENDAR_BYTES, MAX_FIXTURES } from '../rules/fixtures';
import { teamEndpoint } from './endpoint';
import { dateTime, eventTexts, schedule } from './events';
import { day, text, timestamp } from './fields';

const fixture = z.object({
  ...eventTexts,
  /** A hash of the UID and the recurrence date or, without a UID, of the title and the start. */
  importKey: text(64),
  startsAt: dateTime,
  endsAt: dateTime,
  allDay: z.boolean(),
  isCancelled: z.boolean(),
});
export type Fixture = z.output<typeof fixture>;

const previewedFixture = z.object({
  title: z.string(),
  location: z.string().nullable(),
  note: z.string().nullable(),
  importKey: z.string(),
  startsAt: timestamp,
  /** For an all-day event, the start of its last day. */
  endsAt: timestamp,
  allDay: z.boolean(),
  isCancelled: z.boolean(),
  schedule,
  change: z.enum(FIXTURE_CHANGES),
  /** The matching event in the calendar. */
  current: z.object({ title: z.string(), location: z.string().nullable(), schedule }).nullable(),
});
export type PreviewedFixture = z.infer<typeof previewedFixture>;

const importPreview = z.object({
  events: z.array(previewedFixture),
  from: z.string(),
  to: z.string(),
  /** Events that were skipped for a missing or invalid date, or for lasting too long. */
  unreadableCount: z.int(),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const fixturesContract = {
  preview: teamEndpoint({
    summary: 'Read an .ics file between two dates (default: the coming year) without saving',
    method: 'POST',
    path: '/fixture-imports/preview',
    permission: 'admin',
    readOnly: true,
    upload: { maxBytes: MAX_CALENDAR_BYTES },
    input: z.object({ from: day.optional(), to: day.optional() }),
    output: importPreview,
    errors: [
      'lastDayBeforeFirst',
      'notACalendar',
      'calendarUnreadable',
      'tooManyFixtures',
      'calendarTooComplex',
    ],
  }),
  import: teamEndpoint({
    summary: 'Save previewed fixtures: adds new ones and updates those already in the calendar',
    method: 'POST',
    path: '/fixture-imports',
    permission: 'admin',
    input: z.object({
      type: z.enum(EVENT_TYPES).default('match'),
      /** The whole preview, because matching depends on the skipped fixtures too. */
      events: z.array(fixture.extend({ isSkipped: z.boolean().default(false) })).max(MAX_FIXTURES),
    }),
    output: z.object({ createdCount: z.int(), updatedCount: z.int(), cancelledCount: z.int() }),
    errors: ['endBeforeStart', 'eventTooLong'],
  }),
};
