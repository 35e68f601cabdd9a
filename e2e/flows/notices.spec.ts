import { confirmEmail } from '@benchpot/dev/accountMail';
import { createTeam } from '@benchpot/dev/apiClient';
import { authContract } from '@benchpot/domain/contract/auth';
import { noticesContract } from '@benchpot/domain/contract/notices';
import type { Page } from '@playwright/test';
import { giveFine } from '../../backend/test/fines/support';
import { listNotices, remindMembers } from '../../backend/test/notices/support';
import { clickButton, expectText, getButton } from '../support/locators';
import {
  clickFirstNotification,
  expectNotificationTitles,
  installFakeNotifications,
} from '../support/notifications';
import { expect, test } from '../support/test';

const waitForDeviceResponse = (page: Page, method: 'PUT' | 'DELETE') =>
  page.waitForResponse(
    response => response.url().endsWith('/api/device') && response.request().method() === method,
  );

async function enableNotifications(inboxPage: Page) {
  await installFakeNotifications(inboxPage, 'default');
  const response = waitForDeviceResponse(inboxPage, 'PUT');
  await clickButton(inboxPage, 'Turn on notifications');
  await response;
}

test('the bell counts unread notices until the inbox is opened', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ben, 'fines');
  await giveFine(ada, ben);
  await clickButton(page, 'Inbox, 1 unread');
  await expectText(page, 'New');
  await expect.poll(() => listNotices(ben)).toMatchObject([{ isRead: true }]);
  await clickButton(page, 'Back');
  await expect(getButton(page, 'Inbox')).toBeVisible();
});

test('a lost connection while marking notices read shows no error', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await giveFine(ada, ben);
  const page = await openApp(ben, 'fines');
  let isConnected = true;
  await page.route('**/api/**', route => {
    if (route.request().url().endsWith('/notices/read')) isConnected = false;
    return isConnected ? route.continue() : route.abort();
  });
  await clickButton(page, 'Inbox, 1 unread');
  await expectText(page, "You're offline");
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('a notice opens its screen on top of the inbox', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const chargeId = await giveFine(ada, ben);
  const page = await openApp(ben, 'inbox');
  await clickButton(page, /^You were fined €2\.50/);
  await expect(page).toHaveURL(`/teams/${ben.teamId}/charges/${chargeId}`);
  await clickButton(page, 'Back');
  await expect(page).toHaveURL(`/teams/${ben.teamId}/inbox`);
});

test('pressing a push from another team opens its screen in that team', async ({
  server,
  openApp,
}) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(await createTeam(ben, { name: 'Futsal' }), 'inbox');
  await enableNotifications(page);
  const chargeId = await giveFine(ada, ben);
  await expectNotificationTitles(page, ['You were fined €2.50']);
  await clickFirstNotification(page);
  await expect(page).toHaveURL(`/teams/${ada.teamId}/charges/${chargeId}`);
  await expect(getButton(page, 'Contest this fine')).toBeVisible();
});

test('displayed notifications are cleared when the session ends', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ben, 'inbox');
  await enableNotifications(page);
  await giveFine(ada, ben);
  await expectNotificationTitles(page, ['You were fined €2.50']);
  await ben.call(authContract.signOut, {});
  await expectNotificationTitles(page, []);
});

test('a withdrawn permission unregisters the device and shows in the settings', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'inbox');
  await enableNotifications(page);
  const response = waitForDeviceResponse(page, 'DELETE');
  await installFakeNotifications(page, 'denied');
  expect((await response).ok()).toBe(true);
  await clickButton(page, 'Notification settings');
  await expectText(page, 'Notifications are off in system settings');
});

test('one of the five toggles is switched off and saved', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'notifications');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(5);
  await page.getByRole('switch', { name: /^Reminders/ }).click();
  await expect
    .poll(() => ada.call(noticesContract.getPreferences, {}))
    .toMatchObject({ reminders: false, fines: true });
});

test('an admin reminds a member once a day', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await giveFine(ada, ben);
  const page = await openApp(ada, `ledger/${ben.memberId}`);
  await clickButton(page, 'Remind');
  await expectText(page, 'Reminder sent to Ben');
  await clickButton(page, 'Remind');
  await expectText(page, 'Already reminded today. Try again tomorrow.');
});

test('the link in a reminder mail unsubscribes, with an undo', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await confirmEmail(server, ben);
  await giveFine(ada, ben);
  await remindMembers(ada, ben);
  await expect.poll(() => server.mailbox.mailsTo(ben.email)).toHaveLength(1);
  const [, url] = /Stop payment reminders: (\S+)/.exec(server.mailbox.mailsTo(ben.email)[0].text);

  const page = await openApp(null, url);
  await clickButton(page, 'Unsubscribe');
  await expectText(page, 'You are unsubscribed');
  expect((await ben.call(noticesContract.getPreferences, {})).reminders).toBe(false);
  await clickButton(page, 'Undo');
  await expectText(page, 'You are subscribed again');
  expect((await ben.call(noticesContract.getPreferences, {})).reminders).toBe(true);
});
