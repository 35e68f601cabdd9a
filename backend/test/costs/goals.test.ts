import { joinTeam, type Player } from '@benchpot/dev/apiClient';
import { goalsContract, type GoalInput } from '@benchpot/domain/contract/goals';
import { membersContract } from '@benchpot/domain/contract/members';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  createGoal,
  getBalances,
  getFigures,
  GOAL_START_TIME,
  listNoticeTitles,
  listOwnCharges,
  recordCash,
  WEEKLY_GOAL,
} from './support';

const server = useServer();
let ada: Player, ben: Player;

beforeEach(async () => {
  server.clock.set(GOAL_START_TIME);
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
});

const runJob = () => server.runJob('charge_contributions');

function runJobAfterDays(days: number) {
  server.clock.advance({ days });
  return runJob();
}

const listChargedDays = async (player: Player) =>
  (await listOwnCharges(player)).map(charge => charge.chargedOn);

const updateGoal = (goalId: string, changes: Partial<GoalInput>) =>
  ada.call(goalsContract.update, { ...WEEKLY_GOAL, goalId, ...changes });

describe('contributions', () => {
  test('the first period is charged at once, and is due on its last day', async () => {
    await createGoal(ada);
    expect(await listOwnCharges(ben)).toMatchObject([
      { kind: 'contribution', amountCents: 500, dueOn: '2027-03-07' },
    ]);
  });

  test('a goal that starts later is not charged yet', async () => {
    await createGoal(ada, { startsOn: '2027-03-02' });
    expect(await listOwnCharges(ben)).toEqual([]);
  });

  test('four job runs on the day of creation add no charge', async () => {
    await createGoal(ada, { period: 'monthly' });
    await runJob();
    await Promise.all([runJob(), runJob()]);
    await runJob();
    expect(await getBalances(ada)).toEqual({ Ada: 500, Ben: 500 });
  });

  test('two concurrent job runs charge a new period once', async () => {
    await createGoal(ada);
    server.clock.advance({ days: 7 });
    await Promise.all([runJob(), runJob()]);
    expect(await listChargedDays(ben)).toEqual(['2027-03-01', '2027-03-08']);
  });

  test('after ten weeks of downtime each period is charged once', async () => {
    await createGoal(ada);
    await runJobAfterDays(70);
    await runJob();
    const days = await listChargedDays(ben);
    expect(days).toHaveLength(11);
    expect(new Set(days).size).toBe(11);
  });

  test.each([
    ['2027-03-07T22:30:00Z', 1],
    ['2027-03-07T23:30:00Z', 2],
  ])('periods start at the team’s midnight: at %s there are %i', async (time, expectedCount) => {
    await createGoal(ada);
    server.clock.set(time);
    await runJob();
    expect(await listChargedDays(ben)).toHaveLength(expectedCount);
  });

  test('the last period charged is the one that starts on the deadline', async () => {
    await createGoal(ada, { deadline: '2027-03-08' });
    await runJobAfterDays(30);
    expect(await listChargedDays(ben)).toEqual(['2027-03-01', '2027-03-08']);
  });

  test('a member is not charged for periods that started before they joined', async () => {
    await createGoal(ada);
    server.clock.advance({ days: 10 });
    const cem = await joinTeam(ada, await server.signUp('Cem'));
    await runJobAfterDays(5);
    expect(await listChargedDays(cem)).toEqual(['2027-03-15']);
  });

  test('a removed member gets no new contribution', async () => {
    await createGoal(ada);
    await ada.call(membersContract.remove, { memberId: ben.memberId });
    await runJobAfterDays(7);
    expect(await getBalances(ada)).toEqual({ Ada: 1000, Ben: 500 });
  });

  test('contributions continue after the target is reached', async () => {
    await createGoal(ada, { targetCents: 500 });
    await recordCash(ada, ben, 500);
    await runJobAfterDays(7);
    expect(await listChargedDays(ben)).toHaveLength(2);
  });
});

describe('progress', () => {
  test('a part payment counts as saved', async () => {
    await createGoal(ada);
    await recordCash(ada, ben, 200);
    expect((await ben.call(goalsContract.list, {})).items).toMatchObject([{ savedCents: 200 }]);
  });

  test('a member sees what each member has contributed', async () => {
    const goalId = await createGoal(ada);
    await recordCash(ada, ben, 200);
    const { contributors } = await ben.call(goalsContract.get, { goalId });
    const paidCentsByMemberId = Object.fromEntries(
      contributors.map(({ memberId, paidCents }) => [memberId, paidCents]),
    );
    expect(paidCentsByMemberId).toEqual({ [ada.memberId]: 0, [ben.memberId]: 200 });
  });

  test('the admins are notified once when the target is reached', async () => {
    await createGoal(ada, { targetCents: 500 });
    await recordCash(ada, ben, 500);
    await recordCash(ada, ada, 500);
    expect(await listNoticeTitles(ada, /target/)).toEqual(['Tour reached its target']);
  });
});

describe('a goal that was inactive for two periods', () => {
  let goalId: string;
  beforeEach(async () => {
    goalId = await createGoal(ada);
    await ada.call(goalsContract.deactivate, { goalId });
    await runJobAfterDays(16);
  });

  test('reports what was missed', async () => {
    expect(await ada.call(goalsContract.get, { goalId })).toMatchObject({
      missedPeriodCount: 2,
      missedCents: 2000,
    });
  });

  test('resumes with the next period', async () => {
    await ada.call(goalsContract.reactivate, { goalId });
    await runJobAfterDays(7);
    expect(await listChargedDays(ben)).toEqual(['2027-03-01', '2027-03-22']);
  });

  test('charges the missed periods on request', async () => {
    await ada.call(goalsContract.reactivate, { goalId, chargeMissedPeriods: true });
    expect(await listChargedDays(ben)).toEqual(['2027-03-01', '2027-03-08', '2027-03-15']);
  });
});

describe('changes', () => {
  test('a new contribution applies only to periods that have not started', async () => {
    const goalId = await createGoal(ada);
    server.clock.advance({ days: 7 });
    await updateGoal(goalId, { contributionCents: 800 });
    await runJobAfterDays(7);
    expect((await listOwnCharges(ben)).map(charge => charge.amountCents)).toEqual([500, 500, 800]);
  });

  test('extending a past deadline skips the periods in between', async () => {
    const goalId = await createGoal(ada, { deadline: '2027-03-02' });
    server.clock.advance({ days: 16 });
    await updateGoal(goalId, { deadline: '2027-06-01' });
    await runJobAfterDays(7);
    expect(await listChargedDays(ben)).toEqual(['2027-03-01', '2027-03-22']);
  });

  test('the period cannot change after the start', async () => {
    await expect(updateGoal(await createGoal(ada), { period: 'monthly' })).rejects.toMatchObject({
      code: 'goalScheduleFixed',
    });
  });

  test('cancelling voids the contributions and credits what was paid', async () => {
    const goalId = await createGoal(ada);
    await recordCash(ada, ben, 500);
    await ada.call(goalsContract.cancel, { goalId });
    await runJobAfterDays(7);
    expect(await getFigures(ada)).toMatchObject({ outstandingCents: 0, credits: { Ben: 500 } });
  });
});

test.each([
  [{ deadline: '2027-02-28' }, 'goalDateInPast'],
  [{ startsOn: '2027-02-28' }, 'goalDateInPast'],
  [{ startsOn: '2028-01-01' }, 'deadlineBeforeStart'],
  [{ deadline: '2040-01-01' }, 'deadlineTooFar'],
  [{ targetCents: 1_000_001 }, 'amountTooLarge'],
  [{ contributionCents: 1_000_001 }, 'amountTooLarge'],
])('a goal with %o is rejected with %s', async (overrides, code) => {
  await expect(createGoal(ada, overrides)).rejects.toMatchObject({ code });
});
