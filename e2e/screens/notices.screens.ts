import { confirmEmail } from '@benchpot/dev/accountMail';
import { giveFine } from '../../backend/test/fines/support';
import { remindMembers } from '../../backend/test/notices/support';
import { clickButton, expectText } from '../support/locators';
import { installFakeNotifications } from '../support/notifications';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('inbox and settings', async ({ demo, openApp }) => {
  const page = await openApp(demo.getPlayer('Jonas'), 'fines');
  await installFakeNotifications(page, 'granted');
  await clickButton(page, /^Inbox/);
  await expectText(page, 'New');
  await captureScreen(page, 'inbox');
  await clickButton(page, 'Notification settings');
  await expectText(page, 'New fines');
  await captureScreen(page, 'notification-settings');
  await installFakeNotifications(page, 'denied');
  await expectText(page, 'Notifications are off in system settings');
  await captureScreen(page, 'notification-settings-denied');
});

test('an empty inbox', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada Jansen']);
  const page = await openApp(admin, 'inbox');
  await installFakeNotifications(page, 'default');
  await expectText(page, 'All quiet');
  await captureScreen(page, 'inbox-empty');
});

test('reminder mail and unsubscribe page', async ({ server, page }) => {
  const [admin, member] = await server.createTeam(['Daan Visser', 'Sam Brandt']);
  await confirmEmail(server, member);
  await giveFine(admin, member);
  await giveFine(admin, member, { reason: 'Nutmegged', amountCents: 50, times: 3 });
  await remindMembers(admin, member);
  await expect.poll(() => server.mailbox.mailsTo(member.email)).toHaveLength(1);
  const [mail] = server.mailbox.mailsTo(member.email);
  await page.setContent(mail.html);
  await captureScreen(page, 'reminder-mail');
  await page.getByRole('link', { name: 'Stop payment reminders' }).click();
  await expectText(page, 'Unsubscribe');
  await captureScreen(page, 'unsubscribe');
});
