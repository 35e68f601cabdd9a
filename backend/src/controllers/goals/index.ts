import { goalsContract } from '@benchpot/domain/contract/goals';
import { getGoalStatus, getPeriodStartAfter } from '@benchpot/domain/rules/goals';
import type { Updateable } from 'kysely';
import type { TeamScope } from '../../db/scope';
import type { GoalsTables } from '../../db/tables/goals';
import { conflict } from '../../refusals';
import { chargeDueContributions } from '../../services/goals/contributions';
import { notifyReachedTargets } from '../../services/goals/targets';
import { relabelCharges } from '../../services/money/charges';
import { stampOf } from '../../services/money/lines';
import { cancelShares } from '../../services/shares';
import { handle } from '../handler';
import { findGoal, getGoal, listGoals } from './readGoals';
import { requireGoalCapacity, validateGoal } from './validation';

/** Charges the periods that the job has not reached yet, so that they keep the goal's old terms. */
async function loadGoalForChange(scope: TeamScope, goalId: string) {
  await chargeDueContributions(scope);
  const goal = await findGoal(scope, goalId);
  if (goal.status === 'cancelled') throw conflict('goalCancelled');
  return goal;
}

const updateGoal = ({ db }: TeamScope, goalId: string, values: Updateable<GoalsTables['goals']>) =>
  db.updateTable('goals').set(values).where('id', '=', goalId).execute();

export const goalsHandlers = [
  listGoals,
  getGoal,

  handle(goalsContract.create, async (scope, input) => {
    const values = validateGoal(scope, input);
    await requireGoalCapacity(scope);
    const goal = await scope.db
      .insertInto('goals')
      .values({ ...values, ...stampOf(scope), nextPeriodOn: values.startsOn })
      .returning('id')
      .executeTakeFirstOrThrow();
    await chargeDueContributions(scope);
    return goal;
  }),

  handle(goalsContract.update, async (scope, { goalId, ...input }) => {
    const { today } = scope;
    const previous = await loadGoalForChange(scope, goalId);
    const values = validateGoal(scope, input, previous);
    let nextPeriodOn = previous.startsOn > today ? values.startsOn : previous.nextPeriodOn;
    if (getGoalStatus(previous, today) === 'ended' && values.deadline >= today) {
      // A later deadline restarts the goal, without the periods since the old deadline.
      await requireGoalCapacity(scope);
      nextPeriodOn = getPeriodStartAfter(values, today);
    }
    await updateGoal(scope, goalId, { ...values, nextPeriodOn });
    if (values.name !== previous.name) await relabelCharges(scope, goalId, { reason: values.name });
    await chargeDueContributions(scope);
    await notifyReachedTargets(scope, [goalId]);
    return { id: goalId };
  }),

  handle(goalsContract.deactivate, async (scope, { goalId }) => {
    await loadGoalForChange(scope, goalId);
    await updateGoal(scope, goalId, { status: 'inactive' });
    return {};
  }),

  handle(goalsContract.reactivate, async (scope, { goalId, chargeMissedPeriods }) => {
    const goal = await loadGoalForChange(scope, goalId);
    if (goal.status === 'active') return {};
    await requireGoalCapacity(scope);
    const nextPeriodOn = chargeMissedPeriods
      ? goal.nextPeriodOn
      : getPeriodStartAfter(goal, scope.today);
    await updateGoal(scope, goalId, { status: 'active', nextPeriodOn });
    await chargeDueContributions(scope);
    return {};
  }),

  handle(goalsContract.cancel, async (scope, { goalId }) => {
    const goal = await loadGoalForChange(scope, goalId);
    await cancelShares(scope, { id: goalId, title: goal.name, path: `goals/${goalId}` });
    await updateGoal(scope, goalId, { status: 'cancelled' });
    return {};
  }),
];
