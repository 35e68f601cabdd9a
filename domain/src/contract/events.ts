import * as z from 'zod';
import { ANSWERS, PRESENCES } from '../rules/attendance';
import { EVENT_TEXT_LIMITS, EVENT_TYPES } from '../rules/events';
import { memberDuty } from './duties';
import { teamEndpoint } from './endpoint';
import {
  created,
  day,
  id,
  listOf,
  MAX_MEMBERS,
  nothing,
  optionalText,
  problem,
  text,
  timestamp,
} from './fields';

/** An instant when it has an offset; otherwise a wall time in the team's time zone. */
export const dateTime = z.iso
  .datetime({ local: true, offset: true, ...problem('dateTimeInvalid') })
  .refine(value => day.safeParse(value.slice(0, 10)).success, problem('dateTimeInvalid'));

export const eventTexts = {
  title: text(EVENT_TEXT_LIMITS.title),
  location: optionalText(EVENT_TEXT_LIMITS.location),
  note: optionalText(EVENT_TEXT_LIMITS.note),
};

export const shortReason = optionalText(EVENT_TEXT_LIMITS.reason);

const eventInput = z.object({
  ...eventTexts,
  type: z.enum(EVENT_TYPES),
  startsAt: dateTime,
  endsAt: dateTime,
  /** When true, only the dates of `startsAt` and `endsAt` count, and both are included. */
  allDay: z.boolean().default(false),
  meetTime: z.iso
    .time({ precision: -1, ...problem('timeInvalid') })
    .nullable()
    .default(null),
  answerBy: dateTime.nullable().default(null),
  playersNeeded: z
    .int()
    .min(0)
    .max(MAX_MEMBERS)
    .nullish()
    .transform(count => count || null),
});
export type EventInput = z.input<typeof eventInput>;
export type ParsedEventInput = z.output<typeof eventInput>;

const eventSelection = z.object({
  eventId: id,
  appliesTo: z.enum(['one', 'following']).default('one'),
});
export type EventSelection = z.output<typeof eventSelection>;

/** Wall times in the team's time zone. */
export const schedule = z.object({
  start: z.string(),
  end: z.string(),
  allDay: z.boolean(),
  meetTime: z.string().nullable(),
  answerBy: z.string().nullable(),
});

const eventSummary = z.object({
  id,
  title: z.string(),
  type: z.enum(EVENT_TYPES),
  startsAt: timestamp,
  endsAt: timestamp,
  startsOn: z.string(),
  endsOn: z.string(),
  schedule,
  location: z.string().nullable(),
  playersNeeded: z.int().nullable(),
  isCancelled: z.boolean(),
  cancellationReason: z.string().nullable(),
  hasEnded: z.boolean(),
  acceptsAnswers: z.boolean(),
  counts: z.object({ yes: z.int(), no: z.int(), maybe: z.int() }),
  myAnswer: z.enum(ANSWERS).nullable(),
});
export type EventSummary = z.infer<typeof eventSummary>;

const listedEvent = eventSummary.extend({
  myDuties: z.array(z.string()),
  /** The members who were present or late, or null without a roll call. */
  attendedCount: z.int().nullable(),
});
export type ListedEvent = z.infer<typeof listedEvent>;

const eventList = listOf(listedEvent).extend({
  next: listedEvent.nullable(),
  /** My duties that belong to a date and not to an event. */
  dayDuties: z.array(memberDuty),
});
export type EventList = z.infer<typeof eventList>;

const participant = z.object({
  memberId: id,
  answer: z.enum(ANSWERS).nullable(),
  reason: z.string().nullable(),
  presence: z.enum(PRESENCES).nullable(),
});
export type Participant = z.infer<typeof participant>;

const eventDetail = eventSummary.extend({
  note: z.string().nullable(),
  /** The number of later events in its series. */
  followingCount: z.int(),
  seriesEndsOn: z.string().nullable(),
  wasNudgedToday: z.boolean(),
  hasRollCall: z.boolean(),
  participants: z.array(participant),
});
export type EventDetail = z.infer<typeof eventDetail>;

const eventOption = eventSummary
  .pick({ id: true, title: true, type: true, startsOn: true })
  .extend({
    /** Present or late at the roll call; without one, those who answered Yes. */
    attendeeIds: z.array(id),
  });
export type EventOption = z.infer<typeof eventOption>;

const eventCount = z.object({ eventCount: z.int() });
const feed = z.object({ url: z.string().nullable() });

const SCHEDULE_ERRORS = [
  'endBeforeStart',
  'eventTooLong',
  'meetAfterStart',
  'answerByAfterStart',
] as const;

export const eventsContract = {
  list: teamEndpoint({
    summary: 'The events between two dates (default: this month), the next event and my duties',
    method: 'GET',
    path: '/events',
    permission: 'member',
    input: z.object({ from: day.optional(), to: day.optional() }),
    output: eventList,
  }),
  listOptions: teamEndpoint({
    summary: 'Recent and coming events with their attendees, to link a fine, receipt or duty to',
    method: 'GET',
    path: '/event-options',
    permission: 'member',
    input: z.object({
      /** Adds this event, whatever its date. */
      includeId: id.optional(),
      /** Adds the event that this receipt is linked to. */
      receiptId: id.optional(),
      /** The last start date to list. The default is 14 days after today. */
      to: day.optional(),
    }),
    output: listOf(eventOption),
  }),
  get: teamEndpoint({
    summary: "An event with every member's answer",
    method: 'GET',
    path: '/events/:eventId',
    permission: 'member',
    input: z.object({ eventId: id }),
    output: eventDetail,
  }),
  create: teamEndpoint({
    summary: 'Create an event, or a weekly or fortnightly series',
    method: 'POST',
    path: '/events',
    permission: 'admin',
    input: eventInput.extend({
      repeatWeeklyUntil: day.nullish(),
      repeatIntervalWeeks: z.int().min(1).max(2).nullish(),
    }),
    output: created.extend(eventCount.shape),
    errors: [...SCHEDULE_ERRORS, 'repeatEndsTooEarly', 'seriesTooLong'],
  }),
  update: teamEndpoint({
    summary: 'Edit an event, optionally applying the changed fields to the rest of its series',
    method: 'PUT',
    path: '/events/:eventId',
    permission: 'admin',
    input: eventInput.extend(eventSelection.shape),
    output: eventCount,
    errors: SCHEDULE_ERRORS,
  }),
  cancel: teamEndpoint({
    summary: 'Cancel an event, which stays in the calendar',
    method: 'POST',
    path: '/events/:eventId/cancel',
    permission: 'admin',
    input: eventSelection.extend({ reason: shortReason }),
    output: eventCount,
  }),
  restore: teamEndpoint({
    summary: 'Undo the cancellation of an event',
    method: 'POST',
    path: '/events/:eventId/restore',
    permission: 'admin',
    input: eventSelection,
    output: eventCount,
  }),
  delete: teamEndpoint({
    summary: 'Delete an event with its answers and duties; its fines stay',
    method: 'DELETE',
    path: '/events/:eventId',
    permission: 'admin',
    input: eventSelection,
    output: eventCount,
  }),
  getFeed: teamEndpoint({
    summary: 'The address of my calendar feed, if I have one',
    method: 'GET',
    path: '/calendar-feed',
    permission: 'member',
    input: nothing,
    output: feed,
  }),
  createFeed: teamEndpoint({
    summary: 'Create my calendar feed, replacing any earlier address',
    method: 'POST',
    path: '/calendar-feed',
    permission: 'member',
    input: nothing,
    output: z.object({ url: z.string() }),
  }),
  revokeFeed: teamEndpoint({
    summary: 'Revoke my calendar feed',
    method: 'DELETE',
    path: '/calendar-feed',
    permission: 'member',
    input: nothing,
    output: nothing,
  }),
};
