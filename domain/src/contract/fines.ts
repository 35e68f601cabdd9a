import * as z from 'zod';
import type { ErrorCode } from '../i18n/en/errors';
import { MAX_FINE_RULES, MAX_FINE_TIMES, STATISTICS_PERIODS } from '../rules/fines';
import { teamEndpoint } from './endpoint';
import {
  amountCents,
  created,
  day,
  id,
  listOf,
  memberIds,
  nothing,
  optionalText,
  problem,
  text,
} from './fields';

// `when` runs the refinement even if another field is invalid, so a form shows every error at once.
const createFieldIssue = (field: string, code: ErrorCode) => ({
  ...problem(code),
  path: [field],
  when: () => true,
});

const newFine = z
  .object({
    memberIds,
    /** Supplies the reason, and the amount unless `amountCents` is given. */
    ruleId: id.nullish(),
    reason: optionalText(80),
    /** Per occurrence: each charge is `amountCents` × `times`. */
    amountCents: amountCents.optional(),
    times: z.int().min(1).max(MAX_FINE_TIMES).optional(),
    note: optionalText(280),
    chargedOn: day.optional(),
    eventId: id.nullish(),
  })
  .refine(fine => fine.ruleId || fine.reason, createFieldIssue('reason', 'fineReasonMissing'))
  .refine(
    fine => fine.ruleId || fine.amountCents !== undefined,
    createFieldIssue('amountCents', 'amountMissing'),
  );

const ruleFields = z.object({ name: text(80), defaultAmountCents: amountCents });

const fineRule = z.object({
  id,
  name: z.string(),
  defaultAmountCents: z.int(),
  archived: z.boolean(),
  useCount: z.int(),
});
export type FineRule = z.infer<typeof fineRule>;

const totals = z.object({
  fineCount: z.int(),
  totalCents: z.int(),
  paidCents: z.int(),
  unpaidCents: z.int(),
});
export type FineTotals = z.infer<typeof totals>;

const rankedMember = totals.extend({ memberId: id, rank: z.int() });
export type RankedMember = z.infer<typeof rankedMember>;

const statistics = z.object({
  /** Null for all time. */
  range: z.object({ from: day, to: day }).nullable(),
  totals,
  /** Active members with at least one fine. */
  ranking: z.array(rankedMember),
  formerMembers: totals,
  /** Most used first. `ruleId` and `name` are null for the entry that sums all custom reasons. */
  rules: z.array(
    z.object({
      ruleId: id.nullable(),
      name: z.string().nullable(),
      useCount: z.int(),
      totalCents: z.int(),
    }),
  ),
  /** Consecutive months, from the period's first fine to the current month. */
  months: z.array(z.object({ startsOn: day, fineCount: z.int(), totalCents: z.int() })),
});
export type FineStatistics = z.infer<typeof statistics>;

export const finesContract = {
  give: teamEndpoint({
    summary: 'Fine one or more members',
    method: 'POST',
    path: '/fines',
    permission: 'giveFines',
    input: newFine,
    output: z.object({ chargeIds: z.array(id) }),
    errors: [
      'cannotFineYourself',
      'memberUnavailable',
      'amountTooLarge',
      'dateInFuture',
      'fineRuleUnavailable',
      'fineEventUnavailable',
    ],
  }),
  getCounts: teamEndpoint({
    summary: 'How many fines are unpaid, and how many are contested',
    method: 'GET',
    path: '/fines/counts',
    permission: 'member',
    input: nothing,
    output: z.object({ unpaidCount: z.int(), contestedCount: z.int() }),
  }),
  getStatistics: teamEndpoint({
    summary: 'The ranking, the most-used rules and fines per month, without void fines',
    method: 'GET',
    path: '/fines/statistics',
    permission: 'member',
    input: z.object({ period: z.enum(STATISTICS_PERIODS).default('season') }),
    output: statistics,
  }),
  contest: teamEndpoint({
    summary: 'Contest my own unpaid fine',
    method: 'POST',
    path: '/fines/:chargeId/contest',
    permission: 'member',
    input: z.object({ chargeId: id, message: text(280) }),
    output: nothing,
    errors: ['notYourFine', 'fineNotContestable', 'fineAlreadyUpheld'],
  }),
  uphold: teamEndpoint({
    summary: 'Uphold a contested fine',
    method: 'POST',
    path: '/fines/:chargeId/uphold',
    permission: 'admin',
    input: z.object({ chargeId: id, note: optionalText(280) }),
    output: nothing,
    errors: ['fineNotContested'],
  }),
  listRules: teamEndpoint({
    summary: 'Fine rules, archived ones included, most used first',
    method: 'GET',
    path: '/fine-rules',
    permission: 'member',
    input: nothing,
    output: listOf(fineRule),
  }),
  addRule: teamEndpoint({
    summary: 'Add a fine rule',
    method: 'POST',
    path: '/fine-rules',
    permission: 'admin',
    input: ruleFields,
    output: created,
    errors: ['fineRuleNameTaken', 'tooManyFineRules', 'amountTooLarge'],
  }),
  addRules: teamEndpoint({
    summary: 'Add several fine rules, such as a starter set',
    method: 'POST',
    path: '/fine-rules/batch',
    permission: 'admin',
    input: z.object({
      rules: z.array(ruleFields).min(1, problem('pickAFineRule')).max(MAX_FINE_RULES),
    }),
    output: listOf(created),
    errors: ['fineRuleNameTaken', 'tooManyFineRules', 'amountTooLarge'],
  }),
  updateRule: teamEndpoint({
    summary: 'Edit, archive or restore a fine rule; fines already given do not change',
    method: 'PATCH',
    path: '/fine-rules/:ruleId',
    permission: 'admin',
    input: ruleFields.partial().extend({ ruleId: id, archived: z.boolean().optional() }),
    output: nothing,
    errors: ['fineRuleNameTaken', 'amountTooLarge'],
  }),
};
