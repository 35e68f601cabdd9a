import * as z from 'zod';
import { ANSWERS, OFFENCES, PRESENCES } from '../rules/attendance';
import { EVENT_TYPES } from '../rules/events';
import { teamEndpoint } from './endpoint';
import { shortReason } from './events';
import { created, day, id, listOf, MAX_MEMBERS, nothing, problem } from './fields';

const offence = z.enum(OFFENCES);

const absence = z.object({ id, memberId: id, from: day, to: day, reason: z.string().nullable() });
export type Absence = z.infer<typeof absence>;

const rollCallRule = z.object({ offence, ruleId: id, name: z.string(), amountCents: z.int() });
export type RollCallRule = z.infer<typeof rollCallRule>;

const rollCallRules = listOf(rollCallRule).extend({
  /** The fine rules that can be chosen. */
  options: z.array(rollCallRule.omit({ offence: true })),
});
export type RollCallRules = z.infer<typeof rollCallRules>;

const memberOffence = z.object({ memberId: id, offence });

const rollCallOffence = memberOffence.extend({ isFined: z.boolean() });
export type RollCallOffence = z.infer<typeof rollCallOffence>;

const attendanceCounts = z.object({
  memberId: id,
  type: z.enum(EVENT_TYPES),
  /** The events since the member joined. */
  eventCount: z.int(),
  presentCount: z.int(),
  lateCount: z.int(),
  absentCount: z.int(),
});
export type AttendanceCounts = z.infer<typeof attendanceCounts>;

export const attendanceContract = {
  answer: teamEndpoint({
    summary: 'Answer for myself or, as an admin, for any member; null withdraws the answer',
    method: 'PUT',
    path: '/events/:eventId/rsvp',
    permission: 'member',
    input: z.object({
      eventId: id,
      answer: z.enum(ANSWERS).nullable(),
      reason: shortReason,
      memberId: id.optional(),
    }),
    output: nothing,
    errors: ['eventIsCancelled', 'answersClosed', 'memberUnavailable'],
  }),
  nudge: teamEndpoint({
    summary: 'Notify the members who have not answered, at most once a day',
    method: 'POST',
    path: '/events/:eventId/nudge',
    permission: 'admin',
    input: z.object({ eventId: id }),
    output: z.object({ nudgedCount: z.int() }),
    errors: ['eventIsCancelled', 'nudgeTooLate', 'alreadyNudged', 'nobodyToNudge'],
  }),
  listAbsences: teamEndpoint({
    summary: "The team's current and coming absences",
    method: 'GET',
    path: '/absences',
    permission: 'member',
    input: nothing,
    output: listOf(absence),
  }),
  createAbsence: teamEndpoint({
    summary: 'Answer No for every event between two dates, including events added later',
    method: 'POST',
    path: '/absences',
    permission: 'member',
    input: z
      .object({ from: day, to: day, reason: shortReason, memberId: id.optional() })
      .refine(({ from, to }) => from <= to, { path: ['to'], ...problem('lastDayBeforeFirst') }),
    output: created.extend({ eventCount: z.int() }),
    errors: ['absenceInPast', 'memberUnavailable'],
  }),
  deleteAbsence: teamEndpoint({
    summary: 'Delete an absence and withdraw its answers from events that still accept answers',
    method: 'DELETE',
    path: '/absences/:absenceId',
    permission: 'member',
    input: z.object({ absenceId: id }),
    output: nothing,
  }),
  saveRollCall: teamEndpoint({
    summary: 'Record who was present, late or absent',
    method: 'PUT',
    path: '/events/:eventId/roll-call',
    permission: 'admin',
    input: z.object({
      eventId: id,
      entries: z
        .array(z.object({ memberId: id, presence: z.enum(PRESENCES) }))
        .min(1, problem('pickSomeone'))
        .max(MAX_MEMBERS),
    }),
    output: z.object({ unfinedCount: z.int() }),
    errors: ['eventIsCancelled', 'memberUnavailable'],
  }),
  listOffences: teamEndpoint({
    summary: 'The cases in a roll call that can be fined',
    method: 'GET',
    path: '/events/:eventId/roll-call/fines',
    permission: 'admin',
    input: z.object({ eventId: id }),
    output: listOf(rollCallOffence),
  }),
  fineOffences: teamEndpoint({
    summary: 'Give the fines of a roll call, skipping cases that are already fined',
    method: 'POST',
    path: '/events/:eventId/roll-call/fines',
    permission: 'admin',
    input: z.object({
      eventId: id,
      offences: z
        .array(memberOffence)
        .min(1, problem('pickSomeone'))
        .max(MAX_MEMBERS * OFFENCES.length),
    }),
    output: z.object({ fineCount: z.int() }),
    errors: ['eventIsCancelled', 'rollCallRuleUnavailable', 'amountTooLarge'],
  }),
  listRollCallRules: teamEndpoint({
    summary: 'The fine rule that each roll-call case uses',
    method: 'GET',
    path: '/roll-call-rules',
    permission: 'admin',
    input: nothing,
    output: rollCallRules,
  }),
  setRollCallRule: teamEndpoint({
    summary: 'Choose the fine rule for a roll-call case; null means no fine',
    method: 'PUT',
    path: '/roll-call-rules',
    permission: 'admin',
    input: z.object({ offence, ruleId: id.nullable() }),
    output: nothing,
    errors: ['rollCallRuleUnavailable'],
  }),
  getStatistics: teamEndpoint({
    summary: 'Attendance per member and event type, in the season that contains a date',
    method: 'GET',
    path: '/attendance',
    permission: 'member',
    input: z.object({ day: day.optional() }),
    output: listOf(attendanceCounts),
  }),
};
