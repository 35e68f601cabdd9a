import { contributionsJob } from '@benchpot/backend/jobs/goals';
import { goalsContract } from '@benchpot/domain/contract/goals';
import type { SeedStep } from './seedStep';
import { payOpenShares } from './sharePayments';

const STARTED_DAYS_AGO = 100;
// Each is at least a day after a monthly period starts, whatever the lengths of the months.
const JOB_RUN_DAYS_AGO = [68, 37, 6];

export function createGoalSeedSteps(): SeedStep[] {
  let goalId: string;
  return [
    {
      daysAgo: STARTED_DAYS_AGO,
      async run({ admin, getDate }) {
        const goal = await admin.call(goalsContract.create, {
          name: 'Lisbon tour',
          targetCents: 150_000,
          deadline: getDate(150),
          contributionCents: 1000,
          period: 'monthly',
        });
        goalId = goal.id;
      },
    },
    ...JOB_RUN_DAYS_AGO.map((daysAgo): SeedStep => ({
      daysAgo,
      async run(demo) {
        await payOpenShares(demo, goalId, daysAgo === JOB_RUN_DAYS_AGO.at(-1) ? ['Jonas'] : []);
        await contributionsJob.run(demo.stack.runtime);
      },
    })),
  ];
}
