import { PASSWORD } from '@benchpot/dev/apiClient';
import { json } from 'node:stream/consumers';
import {
  chooseFile,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/locators';
import { createReceiptPhoto } from '../support/photos';
import { expect, test } from '../support/test';

test('a chosen photo becomes my picture', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Ada'), '/account');
  await clickButton(page, 'Change picture');
  await chooseFile(page, 'Choose a photo', await createReceiptPhoto());
  await expect(page.locator('img[src*="/api/avatars/"]').last()).toBeAttached();
});

test('the chosen language is in effect from the start after a restart', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp('Ada'), '/account');
  await clickButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Nederlands' }).click();
  await expect(getButton(page, /Nederlands/)).toBeVisible();
  await page.goto('about:blank');
  const firstRequest = page.waitForRequest('**/api/**');
  await page.goto('/account');
  expect((await firstRequest).headers()['accept-language']).toBe('nl');
});

test('my data downloads as a JSON file', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, '/account');
  const download = page.waitForEvent('download');
  await clickButton(page, /^Download my data/);
  expect(await json(await (await download).createReadStream())).toMatchObject({
    account: { email: ada.email },
  });
});

test('deleting my account returns to Sign in', async ({ server, openApp }) => {
  const [, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ben, '/account/delete');
  await fillField(page, 'Current password', PASSWORD);
  await clickButton(page, 'Delete my account');
  await expectText(page, 'Your account is deleted');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('signing out is possible when the account fails to load', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Ada'), '/api/health');
  await page.route('**/api/**', route => route.abort());
  await page.goto('/account');
  await clickButton(page, 'Sign out');
  await clickButton(getDialog(page), 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
