import type { GoalInput } from '@benchpot/domain/contract/goals';
import { FREE_GOAL_LIMIT, getLatestDeadline, MAX_GOAL_YEARS } from '@benchpot/domain/rules/goals';
import { isPremium } from '@benchpot/domain/rules/premium';
import type { TeamScope } from '../../db/scope';
import type { GoalRow } from '../../db/tables/goals';
import { forbidden, invalidField } from '../../refusals';
import { listRunningGoals } from '../../services/goals/queries';
import { requireWithinLimit } from '../../services/money/lines';

/** Returns `input` with its default start. A past date is accepted only if `previous` has it. */
export function validateGoal(scope: TeamScope, input: GoalInput, previous?: GoalRow) {
  const { today } = scope;
  const { deadline, period, startsOn = previous?.startsOn ?? today } = input;
  requireWithinLimit(scope, input.targetCents, 'targetCents');
  requireWithinLimit(scope, input.contributionCents, 'contributionCents');

  if (previous && previous.startsOn <= today) {
    if (startsOn !== previous.startsOn) throw invalidField('startsOn', 'goalScheduleFixed');
    if (period !== previous.period) throw invalidField('period', 'goalScheduleFixed');
  } else if (startsOn < today) {
    throw invalidField('startsOn', 'goalDateInPast');
  }
  if (deadline < today && deadline !== previous?.deadline) {
    throw invalidField('deadline', 'goalDateInPast');
  }
  if (deadline < startsOn) throw invalidField('deadline', 'deadlineBeforeStart');
  if (deadline > getLatestDeadline(today)) {
    throw invalidField('deadline', 'deadlineTooFar', { years: MAX_GOAL_YEARS });
  }
  return { ...input, startsOn };
}

/** Throws unless the team may have one more running goal. */
export async function requireGoalCapacity(scope: TeamScope) {
  if (isPremium(scope.team, scope.now)) return;
  const runningGoals = await listRunningGoals(scope);
  if (runningGoals.length >= FREE_GOAL_LIMIT) throw forbidden('goalNeedsPremium');
}
