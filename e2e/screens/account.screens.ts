import { takeLinkMail } from '@benchpot/dev/accountMail';
import { createTeam } from '@benchpot/dev/apiClient';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import type { Page } from '@playwright/test';
import { clickButton, expectText, fillField } from '../support/locators';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expectText(page, text);
  await captureScreen(page, name);
}

test('sign-in and sign-up', async ({ server, openApp }) => {
  const email = 'ivo@example.org';
  const page = await openApp(null);
  await captureWhenShown(page, 'New here?', 'sign-in');
  await clickButton(page, 'Create an account');
  await captureWhenShown(page, 'Been here before?', 'sign-up');
  await fillField(page, 'E-mail', email);
  await clickButton(page, 'E-mail me a magic link');
  await captureWhenShown(page, 'Check your e-mail', 'magic-code');
  await page.goto((await takeLinkMail(server, email, 'magic-link')).url);
  await captureWhenShown(page, email, 'magic-link');
  await page.goto('/magic-link/expired');
  await captureWhenShown(page, 'This link no longer works', 'magic-link-invalid');
});

test('password reset', async ({ server, openApp }) => {
  const { email } = await server.signUp('Mats Hummel', 'mats@example.org');
  const page = await openApp(null, '/forgot-password');
  await fillField(page, 'E-mail', email);
  await captureScreen(page, 'forgot-password');
  await clickButton(page, 'E-mail me a reset link');
  await captureWhenShown(page, 'Check your e-mail', 'reset-code');
  await page.goto((await takeLinkMail(server, email, 'reset-password')).url);
  await captureWhenShown(page, email, 'reset-link');
});

test('a new account', async ({ server, openApp }) => {
  const account = await server.signUp('Vera Smit', 'vera@example.org');
  const page = await openApp(account, '/');
  await captureWhenShown(page, 'No team yet', 'teams-empty');
  await clickButton(page, 'Create team');
  await captureWhenShown(page, 'EUR · Euro', 'create-team');
  await clickButton(page, /^Time zone/);
  await captureWhenShown(page, 'Berlin (Europe)', 'create-team-time-zone');
  await page.goto((await takeLinkMail(server, account.email, 'confirm-email')).url);
  await captureWhenShown(page, 'Address confirmed', 'confirm-email');

  const name = 'Koninklijke Haarlemsche Football Club 11';
  const admin = await createTeam(account, { name });
  await admin.call(teamSettingsContract.delete, { name });
  await createTeam(account, { name });
  await page.goto('/');
  await captureWhenShown(page, 'Recently deleted', 'teams-deleted');
});

test('team list, More and team settings', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/');
  await captureWhenShown(page, 'Net Gains', 'teams');
  for (const [path, text, name] of [
    ['more', demo.admin.email, 'more'],
    ['settings', 'Getting paid', 'team-settings'],
    ['settings/details', /^The currency cannot change/, 'team-details'],
    ['settings/bank', 'IBAN', 'bank-details'],
    ['settings/delete', /^This deletes/, 'delete-team'],
  ] as const) {
    await page.goto(`/teams/${demo.admin.teamId}/${path}`);
    await captureWhenShown(page, text, name);
  }
  const memberPage = await openApp(demo.getPlayer('Otto'), 'settings');
  await captureWhenShown(memberPage, 'For admins only', 'team-settings-member');
});

test('account', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/account');
  await captureWhenShown(page, 'Signing in', 'account');
  for (const [row, text, name, dismissButton] of [
    ['Change picture', 'Take a photo', 'account-picture', 'Close'],
    [/^Language/, 'Deutsch', 'account-language', 'Close'],
    [/^Sign out everywhere/, 'Sign out everywhere?', 'account-sign-out', 'Close'],
    [/^Name/, 'Save name', 'account-name', 'Back'],
    [/^Change e-mail/, 'New e-mail', 'account-email', 'Back'],
    ['Change password', 'New password', 'account-password', 'Back'],
    ['Delete my account', 'This cannot be undone', 'account-delete', 'Back'],
  ] as const) {
    await clickButton(page, row);
    await captureWhenShown(page, text, name);
    await clickButton(page, dismissButton);
  }
});
