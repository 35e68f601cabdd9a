import * as z from 'zod';
import { AVAILABILITIES, DUTY_ICON_NAMES, MAX_ASSIGNEE_COUNT } from '../rules/duties';
import { teamEndpoint } from './endpoint';
import { created, day, id, idList, listOf, nothing, text } from './fields';

export const MAX_PLANNED_EVENTS = 200;
export const PLANNABLE_EVENT_TYPES = ['match', 'training'] as const;

const icon = z.enum(DUTY_ICON_NAMES);
const dutyName = text(40);
const assigneeCount = z.int().min(1).max(MAX_ASSIGNEE_COUNT);
const assigneeIds = idList('pickSomeone', MAX_ASSIGNEE_COUNT);

const dutyType = z.object({ id, name: z.string(), icon, assigneeCount, archived: z.boolean() });
export type DutyType = z.infer<typeof dutyType>;

/** One duty type at one event or on one date, with everyone assigned to it. */
const duty = z.object({
  /** Derived from the duty type and the event or date. */
  id: z.string(),
  dutyTypeId: id,
  name: z.string(),
  icon,
  date: day,
  eventId: id.nullable(),
  eventTitle: z.string().nullable(),
  isCancelled: z.boolean(),
  assignments: z.array(z.object({ id, memberId: id, done: z.boolean() })),
});
export type Duty = z.infer<typeof duty>;

/** One member's assignment, as their calendar shows it. */
export const memberDuty = duty
  .pick({ name: true, icon: true, date: true, eventId: true })
  .extend({ id, done: z.boolean() });
export type MemberDuty = z.infer<typeof memberDuty>;

const turnStats = z.object({ memberId: id, turnCount: z.int(), lastTurnOn: day.nullable() });

const candidate = turnStats.extend({ availability: z.enum(AVAILABILITIES) });
export type DutyCandidate = z.infer<typeof candidate>;

const dutyKey = z.object({ dutyTypeId: id, eventId: id.nullish(), date: day.nullish() });
/** Identifies a duty. `date` is required without `eventId`, and ignored with it. */
export type DutyKey = z.infer<typeof dutyKey>;

/** The default is the first duty type that is not archived. */
const optionalDutyTypeId = id.optional();

const plannedEvent = z.object({
  id,
  title: z.string(),
  date: day,
  assignedMemberIds: z.array(id),
  suggestedMemberIds: z.array(id),
});
export type PlannedEvent = z.infer<typeof plannedEvent>;

const ASSIGN_ERRORS = ['dutyTypeArchived', 'dutyEventCancelled', 'memberUnavailable'] as const;

export const dutiesContract = {
  listTypes: teamEndpoint({
    summary: 'Duty types, archived ones included',
    method: 'GET',
    path: '/duty-types',
    permission: 'member',
    input: nothing,
    output: listOf(dutyType),
  }),
  createType: teamEndpoint({
    summary: 'Add a duty type',
    method: 'POST',
    path: '/duty-types',
    permission: 'admin',
    input: z.object({
      name: dutyName,
      icon: icon.default('other'),
      assigneeCount: assigneeCount.default(1),
    }),
    output: created,
    errors: ['dutyNameTaken', 'dutyNameArchived', 'tooManyDutyTypes'],
  }),
  updateType: teamEndpoint({
    summary: 'Rename, archive or restore a duty type; its history stays',
    method: 'PATCH',
    path: '/duty-types/:dutyTypeId',
    permission: 'admin',
    input: z
      .object({ name: dutyName, icon, assigneeCount, archived: z.boolean() })
      .partial()
      .extend({ dutyTypeId: id }),
    output: nothing,
    errors: ['dutyNameTaken', 'dutyNameArchived'],
  }),
  list: teamEndpoint({
    summary: 'The roster from today onward, or that of the past year with the newest first',
    method: 'GET',
    path: '/duties',
    permission: 'member',
    input: z.object({ period: z.enum(['upcoming', 'past']).default('upcoming') }),
    output: listOf(duty),
  }),
  listForEvent: teamEndpoint({
    summary: 'The duties of one event',
    method: 'GET',
    path: '/events/:eventId/duties',
    permission: 'member',
    input: z.object({ eventId: id }),
    output: listOf(duty).extend({ isEventCancelled: z.boolean() }),
  }),
  getTally: teamEndpoint({
    summary: 'Turns per duty type and member, from 90 days ago onward',
    method: 'GET',
    path: '/duties/tally',
    permission: 'member',
    input: nothing,
    output: listOf(turnStats.extend({ dutyTypeId: id })),
  }),
  listCandidates: teamEndpoint({
    summary: 'Active members for one duty, the fairest choice first',
    method: 'GET',
    path: '/duties/candidates',
    permission: 'admin',
    input: dutyKey.extend({ dutyTypeId: optionalDutyTypeId }),
    output: listOf(candidate).extend({ assignedMemberIds: z.array(id) }),
    errors: ['dutyDateMissing'],
  }),
  assign: teamEndpoint({
    summary: 'Set who has a duty at an event or on a date',
    method: 'PUT',
    path: '/duties',
    permission: 'admin',
    input: dutyKey.extend({ memberIds: assigneeIds }),
    output: nothing,
    errors: [...ASSIGN_ERRORS, 'dutyDateMissing'],
  }),
  unassign: teamEndpoint({
    summary: 'Remove everyone from a duty at an event or on a date',
    method: 'POST',
    path: '/duties/unassign',
    permission: 'admin',
    input: dutyKey,
    output: nothing,
    errors: ['dutyDateMissing'],
  }),
  setDone: teamEndpoint({
    summary: 'Mark my assignment as done or not done; admins can mark any',
    method: 'PUT',
    path: '/duty-assignments/:assignmentId/done',
    permission: 'member',
    input: z.object({ assignmentId: id, done: z.boolean() }),
    output: nothing,
  }),
  previewPlan: teamEndpoint({
    summary: 'Fair suggestions for one duty type at all coming matches or trainings',
    method: 'POST',
    path: '/duty-plans/preview',
    permission: 'admin',
    readOnly: true,
    input: z.object({
      dutyTypeId: optionalDutyTypeId,
      /** The default is that of the duty type. */
      assigneeCount: assigneeCount.optional(),
      eventType: z.enum(PLANNABLE_EVENT_TYPES).default('match'),
      skippedEventIds: z.array(id).max(MAX_PLANNED_EVENTS).default([]),
    }),
    output: listOf(plannedEvent),
  }),
  applyPlan: teamEndpoint({
    summary: 'Add assignees for one duty type to many events',
    method: 'POST',
    path: '/duty-plans',
    permission: 'admin',
    input: z.object({
      dutyTypeId: id,
      events: z
        .array(z.object({ eventId: id, memberIds: assigneeIds }))
        .min(1)
        .max(MAX_PLANNED_EVENTS),
    }),
    output: z.object({ assignmentCount: z.int() }),
    errors: ASSIGN_ERRORS,
  }),
};
