import { dutiesContract } from '@benchpot/domain/contract/duties';
import { clickButton, expectText, getButton } from '../support/locators';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('the roster', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'duties');
  await expectText(page, 'Your next turn');
  await captureScreen(page, 'duties');
  await clickButton(page, /^Your next turn/);
  await captureScreen(page, 'duty');
  await clickButton(page, 'Remove');
  await captureScreen(page, 'duty-remove');
  await clickButton(page, 'Not now');
  await page.getByRole('radio', { name: 'Past' }).click();
  await expectText(page, 'Done');
  await captureScreen(page, 'duties-past');
  await page.getByRole('radio', { name: 'Turns' }).click();
  await expectText(page, /^\d+ turns$/);
  await captureScreen(page, 'duties-tally');
});

test('assigning', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'duties');
  await clickButton(page, 'Assign duty');
  await clickButton(page, 'Assign fairly');
  await expectText(page, /^Suggested: /);
  await captureScreen(page, 'duty-assign');
  await clickButton(page, 'Back');
  await clickButton(page, 'Fill all matches');
  await expect(getButton(page, /^Assign \d+ turns$/)).toBeVisible();
  await captureScreen(page, 'duty-plan');
});

test('the duties of an event', async ({ demo, openApp }) => {
  const { items } = await demo.admin.call(dutiesContract.list, {});
  const page = await openApp(demo.admin, `events/${items.find(duty => duty.eventId).eventId}`);
  await getButton(page, /^Kit wash/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'duties-at-event');
});

test('duty types', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'duties/types');
  await expectText(page, 'Driving');
  await captureScreen(page, 'duty-types');
  await clickButton(page, /^Driving/);
  await captureScreen(page, 'duty-type-edit');
});

test('a team without duties', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada Smit']);
  const page = await openApp(admin, 'duties');
  await expectText(page, 'No duties yet');
  await captureScreen(page, 'duties-empty');
  await clickButton(page, 'Set up duties');
  await expectText(page, 'What needs doing?');
  await captureScreen(page, 'duty-types-empty');
});
