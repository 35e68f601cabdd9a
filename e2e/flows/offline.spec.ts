import { PASSWORD } from '@benchpot/dev/apiClient';
import { authContract } from '@benchpot/domain/contract/auth';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { createTeamWithMatch } from '../../backend/test/calendar/support';
import { giveFine, listFines } from '../../backend/test/fines/support';
import { clickButton, expectNoText, expectText, fillField } from '../support/locators';
import { waitForStoredText } from '../support/storedCache';
import { expect, test } from '../support/test';

const SUBMIT_LABEL = 'Give 1 fine · €2.50';

const dropResponse = route => route.fetch().then(() => route.abort());

async function openFilledFineForm(server, openApp) {
  const [ada] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ada, 'fines/new');
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await fillField(page, 'Reason', 'Late');
  await fillField(page, 'Amount', '2,50');
  return { ada, page };
}

async function openCachedFines(server, openApp) {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada, { reason: 'Wrong socks' });
  const page = await openApp(ada, 'fines');
  await waitForStoredText(page, 'Wrong socks');
  return { ada, page };
}

test('acceptance check 12: a fine given offline is refused, and does not arrive later', async ({
  server,
  openApp,
}) => {
  const { ada, page } = await openFilledFineForm(server, openApp);
  await page.context().setOffline(true);
  await clickButton(page, SUBMIT_LABEL);
  await expectText(page, 'No connection');

  const refetch = page.waitForResponse(`**/api/teams/${ada.teamId}`);
  await page.context().setOffline(false);
  await refetch;
  expect(await listFines(ada)).toEqual([]);
});

test('a form that was refused offline keeps its values', async ({ server, openApp }) => {
  const { ada, page } = await openFilledFineForm(server, openApp);
  await page.context().setOffline(true);
  await clickButton(page, SUBMIT_LABEL);
  await expectText(page, 'No connection');
  await page.context().setOffline(false);
  await expectNoText(page, "You're offline");
  await clickButton(page, SUBMIT_LABEL);

  await expectText(page, 'Fine given');
  expect(await listFines(ada)).toMatchObject([{ reason: 'Late', amountCents: 250 }]);
});

test('after a lost response the app says so, and a retry gives one fine', async ({
  server,
  openApp,
}) => {
  const { ada, page } = await openFilledFineForm(server, openApp);
  await page.route('**/api/teams/*/fines', dropResponse, { times: 1 });
  await clickButton(page, SUBMIT_LABEL);
  await expectText(page, /do not know if that was saved/);
  await clickButton(page, SUBMIT_LABEL);

  await expectText(page, 'Fine given');
  expect(await listFines(ada)).toHaveLength(1);
});

test('after a lost response, an edited form gives no second fine', async ({ server, openApp }) => {
  const { ada, page } = await openFilledFineForm(server, openApp);
  await page.route('**/api/teams/*/fines', dropResponse, { times: 1 });
  await clickButton(page, SUBMIT_LABEL);
  await expectText(page, /do not know if that was saved/);
  await fillField(page, 'Reason', 'Very late');
  await clickButton(page, SUBMIT_LABEL);

  await expectText(page, /earlier try was saved after all/);
  expect(await listFines(ada)).toMatchObject([{ reason: 'Late' }]);
});

test('an unreachable server shows cached data and signs nobody out', async ({
  server,
  openApp,
}) => {
  const { page } = await openCachedFines(server, openApp);
  await page.route('**/api/**', route => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.reload();

  await expectText(page, "You're offline");
  await expectText(page, /Wrong socks/);
});

test('tabs that were never opened can be read offline', async ({ server, openApp }) => {
  const { admin: ada } = await createTeamWithMatch(server, { title: 'Derby' });
  await giveFine(ada, ada, { reason: 'Wrong socks' });
  await ada.call(roundsContract.create, {
    title: 'Tour deposit',
    amountCents: 2000,
    memberIds: [ada.memberId],
  });
  const textsByTab = { Fines: 'Wrong socks', Costs: 'Tour deposit', Calendar: 'Derby' };
  const page = await openApp(ada);
  for (const text of Object.values(textsByTab)) await waitForStoredText(page, text);
  await page.context().setOffline(true);

  for (const [name, text] of Object.entries(textsByTab)) {
    await page.getByRole('tab', { name }).click();
    await expectText(page, text);
  }
});

test("one user's cache is not shown to the next", async ({ server, openApp }) => {
  const { ada, page } = await openCachedFines(server, openApp);
  const olga = await server.signUp('Olga');
  await ada.call(authContract.signOutEverywhere, {});
  await fillField(page, 'E-mail', olga.email);
  await fillField(page, 'Password', PASSWORD);
  await clickButton(page, 'Sign in');
  await expectText(page, 'No team yet');

  await page.route('**/api/**', route => route.abort());
  await page.goto(`/teams/${ada.teamId}/fines`);
  await expectText(page, 'Benchpot cannot be reached right now.');
  await expectNoText(page, /Wrong socks/);
});
