import { goalsContract } from '@benchpot/domain/contract/goals';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { getGoalStatus, listDuePeriods } from '@benchpot/domain/rules/goals';
import { sql } from 'kysely';
import { sumOrZero } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { found } from '../../refusals';
import { buildContributions } from '../../services/goals/contributions';
import { savedCentsExpression, selectGoals } from '../../services/goals/queries';
import { collapseFormerMembers } from '../../services/shares';
import { handle } from '../handler';

export const findGoal = async (scope: TeamScope, goalId: string) =>
  found(await selectGoals(scope).where('id', '=', goalId).executeTakeFirst());

const listContributors = ({ db, team, today }: TeamScope, goalId: string) =>
  db
    .selectFrom('charges')
    .innerJoin('members', 'members.id', 'charges.memberId')
    .select([
      'memberId',
      'members.status as memberStatus',
      sumOrZero('amountCents').as('amountCents'),
      sumOrZero('paidCents').as('paidCents'),
      sql<boolean>`bool_or(charges.status = 'open' and overdue_from <= ${today})`.as('isOverdue'),
    ])
    .where('charges.teamId', '=', team.id)
    .where('sourceId', '=', goalId)
    .where('charges.status', '<>', 'void')
    .groupBy(['memberId', 'members.status'])
    .execute();

export const listGoals = handle(goalsContract.list, async scope => {
  const goals = await selectGoals(scope).select(savedCentsExpression.as('savedCents')).execute();
  return { items: goals.map(goal => ({ ...goal, status: getGoalStatus(goal, scope.today) })) };
});

export const getGoal = handle(goalsContract.get, async (scope, { goalId }) => {
  const goal = await findGoal(scope, goalId);
  const contributors = await listContributors(scope, goalId);
  const { rows, formerMembers } = collapseFormerMembers(scope, contributors);
  const unchargedPeriods = goal.status === 'cancelled' ? [] : listDuePeriods(goal, goal.deadline);
  const missedPeriods = goal.status === 'inactive' ? listDuePeriods(goal, scope.today) : [];
  const missedCharges = await buildContributions(scope, goal, missedPeriods);
  return {
    ...goal,
    status: getGoalStatus(goal, scope.today),
    savedCents: sumOf(contributors, contributor => contributor.paidCents),
    chargedCents: sumOf(contributors, contributor => contributor.amountCents),
    nextContributionOn: goal.status === 'active' ? (unchargedPeriods[0]?.from ?? null) : null,
    remainingPeriodCount: unchargedPeriods.length - missedPeriods.length,
    missedPeriodCount: missedPeriods.length,
    missedCents: sumOf(missedCharges, charge => charge.amountCents),
    contributors: rows,
    formerMembers,
  };
});
