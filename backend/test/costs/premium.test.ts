import { createTeam, type Player } from '@benchpot/dev/apiClient';
import { goalsContract } from '@benchpot/domain/contract/goals';
import { premiumContract } from '@benchpot/domain/contract/premium';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createGoal, GOAL_START_TIME, listNoticeTitles } from './support';

const GRANT_SCRIPT = fileURLToPath(new URL('../../grantPremium.ts', import.meta.url));
const DAY_MS = 24 * 60 * 60 * 1000;

const server = useServer();
let ada: Player;

beforeEach(async () => {
  server.clock.set(GOAL_START_TIME);
  server.store.setOutcome('succeeded');
  [ada] = await server.createTeam(['Ada']);
});

const getTeam = () => ada.call(teamsContract.get, {});

const submitPurchase = (purchaseToken: string, admin = ada) =>
  admin.call(premiumContract.submitPurchase, { purchaseToken });

const listGoalStatuses = async () =>
  (await ada.call(goalsContract.list, {})).items.map(goal => goal.status);

describe('the free goal limit', () => {
  test('rejects a second active goal', async () => {
    await createGoal(ada);
    await expect(createGoal(ada)).rejects.toMatchObject({ code: 'goalNeedsPremium' });
  });

  test('holds for concurrent requests', async () => {
    await Promise.allSettled([createGoal(ada), createGoal(ada), createGoal(ada)]);
    expect(await listGoalStatuses()).toEqual(['active']);
  });

  test('rejects reactivating a second goal', async () => {
    const goalId = await createGoal(ada);
    await ada.call(goalsContract.deactivate, { goalId });
    await createGoal(ada);
    await expect(ada.call(goalsContract.reactivate, { goalId })).rejects.toMatchObject({
      code: 'goalNeedsPremium',
    });
  });

  test('does not count a goal that is past its deadline', async () => {
    await createGoal(ada, { deadline: '2027-03-02' });
    server.clock.advance({ days: 2 });
    await createGoal(ada);
    expect(await listGoalStatuses()).toEqual(['ended', 'active']);
  });
});

describe('a purchase', () => {
  test('sets the expiry that the store reports, not one that the app sends', async () => {
    const { purchaseToken, expiresAt } = server.store.createSubscription(ada.teamId);
    await ada.call(premiumContract.submitPurchase, { purchaseToken, premiumUntil: '2099-01-01' });
    expect(new Date((await getTeam()).premiumUntil)).toEqual(expiresAt);
  });

  test('is rejected if the store does not know it', async () => {
    await expect(submitPurchase('unknown')).rejects.toMatchObject({ code: 'purchaseInvalid' });
  });

  test('adds no time when it is submitted again', async () => {
    const { purchaseToken, expiresAt } = await server.store.buyPremium(ada);
    expect(await submitPurchase(purchaseToken)).toEqual({ premiumUntil: expiresAt.toISOString() });
  });

  test('serves only one team', async () => {
    const { purchaseToken } = await server.store.buyPremium(ada);
    await expect(submitPurchase(purchaseToken, await createTeam(ada))).rejects.toMatchObject({
      code: 'purchaseUsedElsewhere',
    });
  });

  test('leaves the team unchanged while the store is unreachable', async () => {
    server.store.setOutcome('failed');
    await expect(server.store.buyPremium(ada)).rejects.toMatchObject({ code: 'storeUnreachable' });
    expect(await getTeam()).toMatchObject({ premiumUntil: null });
  });
});

describe('at the end of the subscription of a team with two goals', () => {
  let subscription: Awaited<ReturnType<typeof server.store.buyPremium>>;
  let secondGoalId: string;
  beforeEach(async () => {
    subscription = await server.store.buyPremium(ada);
    await createGoal(ada);
    secondGoalId = await createGoal(ada, { name: 'Kit' });
    server.clock.advance({ days: 45 });
  });

  test('a renewal keeps both goals active', async () => {
    server.store.renewSubscription(subscription);
    await server.runJob('verify_premium');
    expect(await getTeam()).toMatchObject({ isPremium: true });
    expect(await listGoalStatuses()).toEqual(['active', 'active']);
  });

  test('without a renewal only the oldest goal stays active', async () => {
    await server.runJob('verify_premium');
    expect(await listGoalStatuses()).toEqual(['active', 'inactive']);
  });

  test('the admins are notified of the lapse once', async () => {
    await Promise.all([server.runJob('verify_premium'), server.runJob('verify_premium')]);
    expect(await listNoticeTitles(ada, /Premium/)).toEqual(['Premium has ended for Veterans']);
  });

  test('the second goal is not charged for periods after the lapse', async () => {
    await server.runJob('charge_contributions');
    const { chargedCents } = await ada.call(goalsContract.get, { goalId: secondGoalId });
    expect(chargedCents).toBe(5 * 500);
  });
});

describe('when the store is unreachable at the end of a subscription', () => {
  let subscription: Awaited<ReturnType<typeof server.store.buyPremium>>;
  let secondGoalId: string;
  const runFailingJob = () =>
    expect(server.runJob('verify_premium')).rejects.toThrow(/store outcome/);

  beforeEach(async () => {
    subscription = await server.store.buyPremium(ada);
    await createGoal(ada);
    secondGoalId = await createGoal(ada, { name: 'Kit' });
    server.store.setOutcome('failed');
    server.clock.advance({ days: 36 });
    await runFailingJob();
  });

  test('both goals stay active during the grace period', async () => {
    expect(await listGoalStatuses()).toEqual(['active', 'active']);
  });

  test('the second goal is deactivated after the grace period', async () => {
    server.clock.advance({ days: 2 });
    await runFailingJob();
    expect(await listGoalStatuses()).toEqual(['active', 'inactive']);
  });

  test('the second goal is deactivated once the store reports no renewal', async () => {
    server.store.setOutcome('succeeded');
    await server.runJob('verify_premium');
    expect(await listGoalStatuses()).toEqual(['active', 'inactive']);
  });

  test('a renewal charges the period that started during the outage', async () => {
    await server.runJob('charge_contributions');
    server.store.setOutcome('succeeded');
    server.store.renewSubscription(subscription);
    await server.runJob('verify_premium');
    await server.runJob('charge_contributions');
    const { chargedCents } = await ada.call(goalsContract.get, { goalId: secondGoalId });
    expect(chargedCents).toBe(6 * 500);
  });
});

test('the operator’s command grants premium for the given number of days', async () => {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', GRANT_SCRIPT, ada.teamId, '90'], {
    env: {
      DATABASE_URL: server.databaseUrl,
      PUBLIC_URL: server.url,
      SMTP_URL: server.mailbox.smtpUrl,
      MAIL_FROM: 'hello@benchpot.test',
    },
  });
  const { premiumUntil } = await getTeam();
  expect(Math.round((Date.parse(premiumUntil) - Date.now()) / DAY_MS)).toBe(90);
});
