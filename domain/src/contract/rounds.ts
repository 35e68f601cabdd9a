import * as z from 'zod';
import { CHARGE_STATUSES } from '../rules/charges';
import { teamEndpoint } from './endpoint';
import { amountCents, created, cursor, day, id, memberIds, nothing, pageOf, text } from './fields';
import { shareList, shareProgress } from './shares';

const roundStatus = z.enum(['open', 'closed', 'cancelled']);
export type RoundStatus = z.infer<typeof roundStatus>;

const roundSummary = z.object({
  id,
  title: z.string(),
  /** The amount per member. Null when the members owe different amounts. */
  amountCents: z.int().nullable(),
  dueOn: day.nullable(),
  status: roundStatus,
  progress: shareProgress,
  /** Active members whose charge is open or processing. */
  unpaidMemberIds: z.array(id),
  /** The status of the caller's own charge. Null when they take no part. */
  myStatus: z.enum(CHARGE_STATUSES).nullable(),
});
export type RoundSummary = z.infer<typeof roundSummary>;

const round = roundSummary.extend(shareList);
export type Round = z.infer<typeof round>;

const roundParams = z.object({ roundId: id });
const labelFields = { title: text(80), dueOn: day.nullish() };
const HELD_ERRORS = ['chargeHeldByLink', 'chargeHeldByTransfer'] as const;

export const roundsContract = {
  list: teamEndpoint({
    summary: 'Payment rounds, newest first',
    method: 'GET',
    path: '/rounds',
    permission: 'member',
    input: z.object({ status: roundStatus.optional(), cursor }),
    /** `totalCount` counts the rounds of every status. */
    output: pageOf(roundSummary).extend({ totalCount: z.int() }),
  }),
  get: teamEndpoint({
    summary: "A payment round with each member's charge",
    method: 'GET',
    path: '/rounds/:roundId',
    permission: 'member',
    input: roundParams,
    output: round,
  }),
  create: teamEndpoint({
    summary: 'Start a payment round',
    method: 'POST',
    path: '/rounds',
    permission: 'admin',
    input: z.object({ ...labelFields, amountCents, memberIds }),
    output: created,
    errors: ['memberUnavailable', 'amountTooLarge'],
  }),
  update: teamEndpoint({
    summary: 'Change the title or due date of an open round',
    method: 'PATCH',
    path: '/rounds/:roundId',
    permission: 'admin',
    input: roundParams.extend(labelFields),
    output: nothing,
    errors: ['roundNotOpen'],
  }),
  addMembers: teamEndpoint({
    summary: "Add members to an open round, by default for the round's amount",
    method: 'POST',
    path: '/rounds/:roundId/members',
    permission: 'admin',
    input: roundParams.extend({ memberIds, amountCents: amountCents.optional() }),
    output: nothing,
    errors: [
      'roundNotOpen',
      'alreadyInRound',
      'memberUnavailable',
      'amountMissing',
      'amountTooLarge',
    ],
  }),
  excuseMember: teamEndpoint({
    summary: "Void a member's charge in an open round; what they paid becomes credit",
    method: 'DELETE',
    path: '/rounds/:roundId/members/:memberId',
    permission: 'admin',
    input: roundParams.extend({ memberId: id }),
    output: nothing,
    errors: ['roundNotOpen', ...HELD_ERRORS],
  }),
  close: teamEndpoint({
    summary: 'Close a round, keeping or voiding what is unpaid',
    method: 'POST',
    path: '/rounds/:roundId/close',
    permission: 'admin',
    input: roundParams.extend({ unpaid: z.enum(['keep', 'void']) }),
    output: nothing,
    errors: ['roundNotOpen', ...HELD_ERRORS],
  }),
  reopen: teamEndpoint({
    summary: 'Reopen a closed round',
    method: 'POST',
    path: '/rounds/:roundId/reopen',
    permission: 'admin',
    input: roundParams,
    output: nothing,
    errors: ['roundNotClosed'],
  }),
  cancel: teamEndpoint({
    summary: 'Void every charge of an open round; what was paid becomes credit',
    method: 'POST',
    path: '/rounds/:roundId/cancel',
    permission: 'admin',
    input: roundParams,
    output: nothing,
    errors: ['roundNotOpen', ...HELD_ERRORS],
  }),
};
