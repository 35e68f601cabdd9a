import { takeLinkMail } from '@benchpot/dev/accountMail';
import { PASSWORD } from '@benchpot/dev/apiClient';
import { authContract } from '@benchpot/domain/contract/auth';
import { invitesContract } from '@benchpot/domain/contract/invites';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { expect, test } from '../support/test';

const createEmail = () => `${randomUUID()}@example.org`;

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

async function requestMagicLink(page: Page, email: string) {
  await fillField(page, 'E-mail', email);
  await clickButton(page, 'E-mail me a magic link');
  await expectText(page, 'Check your e-mail');
}

test('a wrong password shows an error and can be corrected', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(null);
  await submitSignIn(page, ada.email, 'wrong');
  await expectText(page, 'That e-mail and password do not match.');
  await fillField(page, 'Password', PASSWORD);
  await clickButton(page, 'Sign in');
  await expectText(page, 'You owe €0.00');
});

test('a typed code signs up a new address after asking for a name', async ({ server, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await requestMagicLink(page, email);
  await fillField(page, 'Code', (await takeLinkMail(server, email, 'magic-link')).code);
  await clickButton(page, 'Sign in');
  await fillField(page, 'Your name', 'Ben');
  await clickButton(page, 'Create account');
  await expectText(page, 'No team yet');
});

test('a magic link that a scanner has loaded signs in its owner once', async ({
  server,
  openApp,
}) => {
  const { email } = await server.signUp('Ada');
  await server.anonymousClient.call(authContract.requestMagicLink, { email });
  const { url } = await takeLinkMail(server, email, 'magic-link');
  const scannerPage = await openApp(null, url);
  await expectText(scannerPage, email);

  const ownerPage = await openApp(null, url);
  await clickButton(ownerPage, 'Sign in');
  await expectText(ownerPage, 'No team yet');

  await scannerPage.reload();
  await expectText(scannerPage, 'This link no longer works');
  expect(await readStorage(scannerPage)).not.toContain('benchpot.session');
});

test('a magic link works in a browser that is already signed in', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  await server.anonymousClient.call(authContract.requestMagicLink, { email: ada.email });
  const page = await openApp(ada, (await takeLinkMail(server, ada.email, 'magic-link')).url);
  await clickButton(page, 'Sign in');
  await expectText(page, 'You owe €0.00');
});

test.describe('an invite opened while signed out', () => {
  let page: Page;
  let inviteUrl: string;

  test.beforeEach(async ({ server, openApp }) => {
    const [ada] = await server.createTeam(['Ada']);
    inviteUrl = (await ada.call(invitesContract.create, {})).url;
    page = await openApp(null, inviteUrl);
    await clickButton(page, 'Create an account to join');
    await page.waitForURL('/sign-up');
    await page.reload();
    await fillField(page, 'Your name', 'Ben');
  });

  test('survives a restart and a sign-up with a password', async () => {
    await fillField(page, 'E-mail', createEmail());
    await fillField(page, 'Password', PASSWORD);
    await clickButton(page, 'Create account');
    await expect(getButton(page, 'Join')).toBeVisible();
    await expect(page).toHaveURL(inviteUrl);
  });

  test('survives a magic link opened in another browser', async ({ server, openApp }) => {
    const email = createEmail();
    await requestMagicLink(page, email);
    const otherPage = await openApp(null, (await takeLinkMail(server, email, 'magic-link')).url);
    await clickButton(otherPage, 'Sign in');
    await expect(getButton(otherPage, 'Join')).toBeVisible();
    await expect(otherPage).toHaveURL(inviteUrl);
  });
});

test('a forgotten password is replaced through the mailed link', async ({ server, openApp }) => {
  const { email } = await server.signUp('Ada');
  const page = await openApp(null);
  await fillField(page, 'E-mail', email);
  await clickButton(page, 'Forgot it?');
  await clickButton(page, 'E-mail me a reset link');
  await page.goto((await takeLinkMail(server, email, 'reset-password')).url);
  await fillField(page, 'New password', 'second-half lemons');
  await clickButton(page, 'Save password and sign in');
  await expectText(page, 'No team yet');
});

test('a confirmation link confirms the address after sign-in', async ({ server, openApp }) => {
  const { email } = await server.signUp('Ada');
  const page = await openApp(null, (await takeLinkMail(server, email, 'confirm-email')).url);
  await expectText(page, 'Sign in with your password to confirm your address.');
  await submitSignIn(page, email);
  await expectText(page, 'Address confirmed');
});

test('a revoked session returns to Sign in', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'more');
  await expectText(page, ada.email);
  await ada.call(authContract.signOutEverywhere, {});
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('signing out wipes the token and the cache', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'more');
  await expect.poll(() => readStorage(page)).toContain('Veterans');
  await clickButton(page, 'Sign out');
  await clickButton(getDialog(page), 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Veterans|benchpot\.session/);
});
