import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { goalsContract } from '@benchpot/domain/contract/goals';
import { teamsContract } from '@benchpot/domain/contract/teams';
import type { Page } from '@playwright/test';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { expect, test } from '../support/test';

let ada: Player;

test.beforeEach(async ({ server }) => {
  server.clock.set('2027-03-01T11:00:00Z');
  [ada] = await server.createTeam(['Ada', 'Ben']);
});

test.afterEach(({ server }) => {
  server.store.setOutcome('succeeded');
  server.runtime.purchaseVerifier = server.store.adapter;
});

const createGoal = (targetCents = 40_000) =>
  ada.call(goalsContract.create, {
    name: 'Tour',
    targetCents,
    deadline: '2027-12-31',
    contributionCents: 500,
    period: 'weekly',
  });

/** Two members and five monthly periods need 30.00 each. */
async function fillGoalWithSuggestion(page: Page) {
  await fillField(page, 'Name', 'New kit');
  await fillField(page, 'Target', '300');
  await fillField(page, 'Deadline', '2027-07-01');
  await clickButton(page, 'Use €30.00');
}

test('a goal with the suggested contribution is on course', async ({ openApp }) => {
  const page = await openApp(ada, 'goals/new');
  await fillGoalWithSuggestion(page);
  await clickButton(page, 'Start saving · €30.00 each');
  await expectText(page, 'On course');
  await expectText(page, 'Next on Thu 1 Apr · 4 to go');
});

test('acceptance check 11: a second goal opens Premium, and can be added after the purchase', async ({
  openApp,
}) => {
  await createGoal();
  const page = await openApp(ada);
  await clickButton(page, 'Add goal');
  await fillGoalWithSuggestion(page);
  await clickButton(page, /^Start saving/);

  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();
  await clickButton(page, 'Get Premium');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('New kit');
  await clickButton(page, 'Start saving · €30.00 each');
  await expectText(page, 'On course');
  const { items } = await ada.call(goalsContract.list, {});
  expect(items.map(goal => goal.status)).toEqual(['active', 'active']);
});

test('reactivating a goal can charge the missed periods', async ({ openApp, server }) => {
  const { id } = await createGoal();
  await ada.call(goalsContract.deactivate, { goalId: id });
  server.clock.advance({ days: 15 });

  const page = await openApp(ada, `goals/${id}`);
  await clickButton(page, 'Reactivate');
  await page.getByRole('switch', { name: 'Also charge the 2 missed periods' }).click();
  await clickButton(getDialog(page), 'Reactivate and charge €20.00');
  await expectText(page, '€0.00 of €15.00 paid');
});

test('a reached goal leads to the spending form, filled in with its name', async ({ openApp }) => {
  const { id } = await createGoal(500);
  await ada.call(bookkeepingContract.recordPayment, { memberId: ada.memberId, amountCents: 500 });

  const page = await openApp(ada, `goals/${id}`);
  await clickButton(page, 'Spend from the pot');
  await expect(page.getByRole('heading', { name: 'Add spending' })).toBeVisible();
  await expect(page.getByLabel('Description')).toHaveValue('Tour');
});

for (const outcome of ['cancelled', 'failed'] as const) {
  test(`a ${outcome} purchase leaves the team unchanged`, async ({ openApp, server }) => {
    server.store.setOutcome(outcome);
    const page = await openApp(ada, 'premium');
    await clickButton(page, 'Get Premium');
    await expectText(page, /Your team is unchanged\.$/);
    expect(await ada.call(teamsContract.get, {})).toMatchObject({ premiumUntil: null });
  });
}

test('restoring applies a purchase that never reached the server', async ({ openApp, server }) => {
  server.store.createSubscription(ada.teamId);
  const page = await openApp(ada, 'premium');
  await expectText(page, /^The store has a subscription for this team/);
  await clickButton(page, 'Restore purchase');
  await expectText(page, 'Active until 31 Mar 2027');
});

test('without a purchase verifier Premium is not for sale', async ({ openApp, server }) => {
  server.runtime.purchaseVerifier = undefined;
  const page = await openApp(ada, 'premium');
  await expectText(page, 'Premium cannot be bought here');
  await expect(getButton(page, 'Get Premium')).toHaveCount(0);
});
