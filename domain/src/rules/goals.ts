import { addDays, addMonths, type DayRange } from './days';

export const GOAL_PERIODS = ['weekly', 'monthly'] as const;
export type GoalPeriod = (typeof GOAL_PERIODS)[number];

/** `ended` is never stored: it is an active goal whose deadline has passed. */
export const GOAL_STATUSES = ['active', 'inactive', 'ended', 'cancelled'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];

export const FREE_GOAL_LIMIT = 1;
export const MAX_GOAL_YEARS = 5;

export interface Schedule {
  startsOn: string;
  period: GoalPeriod;
}

export const getGoalStatus = (
  { status, deadline }: { status: GoalStatus; deadline: string },
  today: string,
): GoalStatus => (status === 'active' && deadline < today ? 'ended' : status);

export const getLatestDeadline = (today: string) => addMonths(today, MAX_GOAL_YEARS * 12);

// Counted from `startsOn`, not from the previous period: 31 January, 28 February, 31 March.
const getPeriodStart = ({ startsOn, period }: Schedule, index: number) =>
  period === 'weekly' ? addDays(startsOn, 7 * index) : addMonths(startsOn, index);

/** The periods that start within `range`, each with its first and last day. */
export function listPeriods(schedule: Schedule, range: DayRange): DayRange[] {
  const periods: DayRange[] = [];
  let start = schedule.startsOn;
  for (let nextIndex = 1; start <= range.to; nextIndex++) {
    const nextStart = getPeriodStart(schedule, nextIndex);
    if (start >= range.from) periods.push({ from: start, to: addDays(nextStart, -1) });
    start = nextStart;
  }
  return periods;
}

/** The first period start that is later than `day`. */
export const getPeriodStartAfter = (schedule: Schedule, day: string) =>
  getPeriodStart(schedule, listPeriods(schedule, { from: schedule.startsOn, to: day }).length);

/** The periods that have started by `day` and are neither charged nor skipped yet. */
export const listDuePeriods = (
  goal: Schedule & { nextPeriodOn: string; deadline: string },
  day: string,
) => listPeriods(goal, { from: goal.nextPeriodOn, to: day < goal.deadline ? day : goal.deadline });

export interface ContributionPlan {
  targetCents: number;
  /** The sum of the contributions charged so far, paid or not. */
  chargedCents: number;
  remainingPeriodCount: number;
  memberCount: number;
}

/** The total at the deadline if every contribution is paid. */
export const getProjectedCents = (plan: ContributionPlan, contributionCents: number) =>
  plan.chargedCents + plan.remainingPeriodCount * plan.memberCount * contributionCents;

/** The smallest contribution that reaches the target, or null if none is needed or none is left. */
export function suggestContribution(plan: ContributionPlan) {
  const missingCents = plan.targetCents - plan.chargedCents;
  const chargeCount = plan.remainingPeriodCount * plan.memberCount;
  return missingCents > 0 && chargeCount > 0 ? Math.ceil(missingCents / chargeCount) : null;
}

export const getProgressPercent = (goal: { savedCents: number; targetCents: number }) =>
  Math.min(100, Math.floor((goal.savedCents * 100) / goal.targetCents));

/** The active goals, or else the newest one that was not cancelled. `goals` is oldest first. */
export function selectVisibleGoals<Goal extends { status: GoalStatus }>(goals: readonly Goal[]) {
  const activeGoals = goals.filter(goal => goal.status === 'active');
  if (activeGoals.length > 0) return activeGoals;
  return goals.filter(goal => goal.status !== 'cancelled').slice(-1);
}
