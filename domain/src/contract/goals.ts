import * as z from 'zod';
import { GOAL_PERIODS, GOAL_STATUSES } from '../rules/goals';
import { teamEndpoint } from './endpoint';
import { amountCents, created, day, id, listOf, nothing, text } from './fields';
import { formerMembersTotal } from './shares';

const goalInput = z.object({
  name: text(80),
  targetCents: amountCents,
  deadline: day,
  contributionCents: amountCents,
  period: z.enum(GOAL_PERIODS),
  /** Defaults to today for a new goal, and to the stored value in an update. */
  startsOn: day.optional(),
});
export type GoalInput = z.infer<typeof goalInput>;

const goalSummary = z.object({
  id,
  name: z.string(),
  targetCents: z.int(),
  deadline: day,
  contributionCents: z.int(),
  period: z.enum(GOAL_PERIODS),
  startsOn: day,
  status: z.enum(GOAL_STATUSES),
  /** What has been paid on its contributions. It can exceed the target. */
  savedCents: z.int(),
});
export type GoalSummary = z.infer<typeof goalSummary>;

const contributor = z.object({
  memberId: id,
  amountCents: z.int(),
  paidCents: z.int(),
  isOverdue: z.boolean(),
});
export type Contributor = z.infer<typeof contributor>;

const goal = goalSummary.extend({
  chargedCents: z.int(),
  /** Null unless the goal is active and has a period left. */
  nextContributionOn: day.nullable(),
  remainingPeriodCount: z.int(),
  /** The periods that started while the goal was inactive, and what charging them comes to. */
  missedPeriodCount: z.int(),
  missedCents: z.int(),
  contributors: z.array(contributor),
  formerMembers: formerMembersTotal,
});
export type Goal = z.infer<typeof goal>;

const goalParams = z.object({ goalId: id });
const INPUT_ERRORS = [
  'goalNeedsPremium',
  'amountTooLarge',
  'goalDateInPast',
  'deadlineBeforeStart',
  'deadlineTooFar',
] as const;

export const goalsContract = {
  list: teamEndpoint({
    summary: 'Savings goals, oldest first',
    method: 'GET',
    path: '/goals',
    permission: 'member',
    input: nothing,
    output: listOf(goalSummary),
  }),
  get: teamEndpoint({
    summary: "A savings goal with each member's contributions",
    method: 'GET',
    path: '/goals/:goalId',
    permission: 'member',
    input: goalParams,
    output: goal,
  }),
  create: teamEndpoint({
    summary: 'Create a savings goal; one that starts today is charged at once',
    method: 'POST',
    path: '/goals',
    permission: 'admin',
    input: goalInput,
    output: created,
    errors: INPUT_ERRORS,
  }),
  update: teamEndpoint({
    summary: 'Edit a goal; contributions already charged keep their amount',
    method: 'PUT',
    path: '/goals/:goalId',
    permission: 'admin',
    input: goalInput.extend(goalParams.shape),
    output: created,
    errors: [...INPUT_ERRORS, 'goalCancelled', 'goalScheduleFixed'],
  }),
  deactivate: teamEndpoint({
    summary: 'Stop charging contributions for a goal',
    method: 'POST',
    path: '/goals/:goalId/deactivate',
    permission: 'admin',
    input: goalParams,
    output: nothing,
    errors: ['goalCancelled'],
  }),
  reactivate: teamEndpoint({
    summary: 'Resume a goal, optionally charging the periods missed meanwhile',
    method: 'POST',
    path: '/goals/:goalId/reactivate',
    permission: 'admin',
    input: goalParams.extend({ chargeMissedPeriods: z.boolean().default(false) }),
    output: nothing,
    errors: ['goalCancelled', 'goalNeedsPremium'],
  }),
  cancel: teamEndpoint({
    summary: 'Void every contribution to a goal; what was paid becomes credit',
    method: 'POST',
    path: '/goals/:goalId/cancel',
    permission: 'admin',
    input: goalParams,
    output: nothing,
    errors: ['goalCancelled', 'chargeHeldByLink', 'chargeHeldByTransfer'],
  }),
};
