import { createTeamWithPlayers, PASSWORD } from '@benchpot/dev/apiClient';
import type { Page } from '@playwright/test';
import { giveFine } from '../../backend/test/fines/support';
import { clickButton, expectText, fillField, getButton } from '../support/locators';
import { waitForStoredText } from '../support/storedCache';
import { expect, restartOffline, test } from './support';

async function submitSignUp(page: Page, name: string) {
  await fillField(page, 'Your name', name);
  await fillField(page, 'E-mail', `${name}@example.org`);
  await fillField(page, 'Password', PASSWORD);
  await clickButton(page, 'Create account');
}

test('from sign-up to a paid fine', async ({ deployment, openApp }) => {
  await deployment.startServer();
  const adminPage = await openApp(null, '/sign-up');

  const teamUrl = await test.step('the treasurer creates a team', async () => {
    await submitSignUp(adminPage, 'Ada');
    await clickButton(adminPage, 'Create team');
    await fillField(adminPage, 'Team name', 'Veterans');
    await clickButton(adminPage, 'Create team');
    await expect(getButton(adminPage, 'Veterans, switch team')).toBeVisible();
    return adminPage.url();
  });

  await test.step('connects its payment account', async () => {
    await adminPage.goto(`${teamUrl}/settings/online-payments`);
    await clickButton(adminPage, 'Connect an account');
    await fillField(adminPage, 'Account ID', 'acct_veterans');
    await clickButton(adminPage, 'Send payments to this account');
    await expectText(adminPage, 'acct_veterans');
  });

  const memberPage = await test.step('a teammate joins by link', async () => {
    await adminPage.goto(`${teamUrl}/invite`);
    await clickButton(adminPage, 'Create invite link');
    await clickButton(adminPage, 'Copy link');
    const page = await openApp(
      null,
      await adminPage.evaluate(() => navigator.clipboard.readText()),
    );
    await clickButton(page, 'Create an account to join');
    await submitSignUp(page, 'Ben');
    await clickButton(page, 'Join');
    return page;
  });

  await test.step('is fined', async () => {
    await adminPage.goto(`${teamUrl}/fines/new`);
    await adminPage.getByRole('checkbox', { name: 'Ben' }).click();
    await fillField(adminPage, 'Reason', 'Late');
    await fillField(adminPage, 'Amount', '2,50');
    await clickButton(adminPage, 'Give 1 fine · €2.50');
  });

  await test.step('and pays by link', async () => {
    await clickButton(memberPage, 'Pay');
    await clickButton(memberPage, 'Pay €2.50');
    await expectText(memberPage, 'Test checkout');
    await clickButton(memberPage, 'Pay €2.50');
    await expectText(memberPage, 'Paid');
  });

  await expect(adminPage.getByRole('main')).toContainText('Collected€2.50');
  await expect.poll(() => deployment.standIns.mailbox.mailsTo('ben@example.org')).toHaveLength(1);
});

test('the web app restarts with no network and shows what it has seen', async ({
  deployment,
  openApp,
}) => {
  const server = await deployment.startServer();
  const [ada] = await createTeamWithPlayers(server.url, ['Ada']);
  await giveFine(ada, ada, { reason: 'Wrong socks' });
  const page = await openApp(ada, 'fines', { serviceWorkers: 'allow' });
  await waitForStoredText(page, 'Wrong socks');

  await restartOffline(page, server);

  await expectText(page, "You're offline");
  await expectText(page, /Wrong socks/);
});

test('Chromium reads a manifest that makes the web app installable', async ({
  deployment,
  openApp,
}) => {
  await deployment.startServer();
  const page = await openApp(null);
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    name: 'Benchpot',
    start_url: '/',
    display: 'standalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });
});

test('without a billing adapter, the Premium screen says that it cannot be bought', async ({
  deployment,
  openApp,
}) => {
  await deployment.startServer();
  const [ada] = await createTeamWithPlayers(deployment.url, ['Ada']);
  await expectText(await openApp(ada, 'premium'), 'Premium cannot be bought here');
});
