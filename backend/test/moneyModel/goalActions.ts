import { goalsContract } from '@benchpot/domain/contract/goals';
import { createGoal } from '../costs/support';
import { defineAction, pickAmount } from './action';
import type { MoneyModel } from './model';
import { excuseSourceCharges, hasPendingPayment } from './sources';

interface ModelGoal {
  id: string;
  contributionCents: number;
  isActive: boolean;
  missedDays: string[];
}

function addContributions(model: MoneyModel, goal: ModelGoal, chargedOn: string) {
  const { id: sourceId, contributionCents: amountCents } = goal;
  for (const memberId of model.listActiveMemberIds()) {
    if (model.getJoinDate(memberId) > chargedOn) continue;
    model.addCharge({ memberId, kind: 'contribution', amountCents, sourceId, chargedOn });
  }
}

/** Goals are weekly and the clock advances by whole weeks, so each advance starts a period. */
export function createGoalActions() {
  const goals = new Set<ModelGoal>();
  const listActiveGoals = () => [...goals].filter(goal => goal.isActive);

  return [
    defineAction({
      name: 'create a goal',
      weight: 2,
      listTargets: model => (listActiveGoals().length === 0 ? [model] : []),
      async run({ admin, model, random }) {
        const contributionCents = pickAmount(random, 1000);
        const id = await createGoal(admin, { contributionCents, deadline: '2031-12-31' });
        const goal = { id, contributionCents, isActive: true, missedDays: [] };
        goals.add(goal);
        addContributions(model, goal, model.today);
      },
    }),

    defineAction({
      name: 'advance a week and run the contribution job',
      listTargets: model => [model],
      async run({ server, model }) {
        server.clock.advance({ days: 7 });
        model.today = server.clock.now().toISOString().slice(0, 10);
        await server.runJob('charge_contributions');
        for (const goal of goals) {
          if (goal.isActive) addContributions(model, goal, model.today);
          else goal.missedDays.push(model.today);
        }
      },
    }),

    defineAction({
      name: 'deactivate a goal',
      listTargets: listActiveGoals,
      async run({ admin }, goal) {
        await admin.call(goalsContract.deactivate, { goalId: goal.id });
        goal.isActive = false;
      },
    }),

    defineAction({
      name: 'reactivate a goal',
      listTargets: () => (listActiveGoals().length === 0 ? [...goals] : []),
      async run({ admin, model, random }, goal) {
        const chargeMissedPeriods = random.pick([true, false]);
        await admin.call(goalsContract.reactivate, { goalId: goal.id, chargeMissedPeriods });
        if (chargeMissedPeriods)
          for (const day of goal.missedDays) addContributions(model, goal, day);
        goal.missedDays = [];
        goal.isActive = true;
      },
    }),

    defineAction({
      name: 'cancel a goal',
      listTargets: model => [...goals].filter(goal => !hasPendingPayment(model, goal.id)),
      async run({ admin, model }, goal) {
        await admin.call(goalsContract.cancel, { goalId: goal.id });
        goals.delete(goal);
        excuseSourceCharges(model, goal.id);
      },
    }),
  ];
}
