import { goalsContract } from '@benchpot/domain/contract/goals';
import { createGoal, GOAL_START_TIME, recordCash } from '../../backend/test/costs/support';
import { clickButton, expectText, fillField } from '../support/locators';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

test('savings goal', async ({ openApp, demo }) => {
  const page = await openApp(demo.admin, 'goals');
  await clickButton(page, /^Lisbon tour/);
  await expectText(page, 'On course');
  await captureScreen(page, 'goal');

  await clickButton(page, 'Manage goal');
  await captureScreen(page, 'goal-manage');
  await clickButton(page, /^Cancel goal/);
  await captureScreen(page, 'goal-cancel');
  await clickButton(page, 'Close');

  await clickButton(page, 'Edit goal');
  await expectText(page, 'Contribution per member');
  await captureScreen(page, 'goal-edit');
});

test('new goal and Premium', async ({ openApp, demo }) => {
  const page = await openApp(demo.admin, 'goals/new');
  await fillField(page, 'Name', 'New away kit');
  await fillField(page, 'Target', '900');
  await fillField(page, 'Deadline', demo.getDate(200));
  await captureScreen(page, 'goal-new');

  await clickButton(page, /^Use €/);
  await clickButton(page, /^Start saving/);
  await expectText(page, 'Free plan');
  await captureScreen(page, 'premium');
});

test('goal list and reactivation', async ({ openApp, server }) => {
  server.clock.set('2027-03-01T11:00:00Z');
  const [ada] = await server.createTeam(['Ada Lindgren', 'Ben de Wit']);
  const page = await openApp(ada, 'goals');
  await expectText(page, 'Save up together');
  await captureScreen(page, 'goals-empty');

  await server.store.buyPremium(ada);
  const terms = { targetCents: 50_000, deadline: '2027-12-01', contributionCents: 500 };
  await ada.call(goalsContract.create, { ...terms, name: 'Summer tour', period: 'monthly' });
  const { id } = await ada.call(goalsContract.create, {
    ...terms,
    name: 'New kit',
    period: 'weekly',
  });
  await ada.call(goalsContract.deactivate, { goalId: id });
  server.clock.advance({ days: 22 });
  await expectText(page, 'Inactive');
  await captureScreen(page, 'goals');

  await clickButton(page, /^New kit/);
  await clickButton(page, 'Reactivate');
  await captureScreen(page, 'goal-reactivate');

  await page.goto(`/teams/${ada.teamId}/premium`);
  await expectText(page, /^Active until/);
  await captureScreen(page, 'premium-active');
});

test('reached and stopped goal', async ({ openApp, server }) => {
  server.clock.set(GOAL_START_TIME);
  const [ada, ben] = await server.createTeam(['Ada Lindgren', 'Ben de Wit']);
  const goalId = await createGoal(ada, { targetCents: 1000 });
  await recordCash(ada, ada, 500);
  await recordCash(ada, ben, 500);
  const page = await openApp(ada, `goals/${goalId}`);
  await expectText(page, 'Target reached');
  await captureScreen(page, 'goal-reached');

  await ada.call(goalsContract.deactivate, { goalId });
  await expectText(page, 'Reactivate');
  await captureScreen(page, 'goal-stopped');
});
