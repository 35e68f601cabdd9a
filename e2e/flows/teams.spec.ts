import { teamsContract } from '@benchpot/domain/contract/teams';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { clickButton, expectNoText, expectText, fillField, getButton } from '../support/locators';
import { expect, test } from '../support/test';

test('acceptance check 1: creating a team opens its home with me as admin', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp('Ada'), '/');
  await expectText(page, 'No team yet');
  await clickButton(page, 'Create team');
  await fillField(page, 'Team name', 'Veterans');
  await expect(getButton(page, 'Currency: EUR · Euro')).toBeVisible();
  await clickButton(page, 'Create team');
  await expect(getButton(page, 'Veterans, switch team')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expectText(getButton(page, /^Ada/), 'Admin');
});

test("a new team defaults to the device's currency and time zone", async ({ server, openApp }) => {
  const device = { locale: 'en-NZ', timezoneId: 'Pacific/Auckland' };
  const page = await openApp(await server.signUp('Ada'), '/new-team', device);
  await expect(getButton(page, /^Currency: NZD/)).toBeVisible();
  await expect(getButton(page, 'Time zone: Auckland (Pacific)')).toBeVisible();
});

test('an admin edits the name, sport and season start', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'settings');
  await clickButton(page, 'Edit');
  await fillField(page, 'Team name', 'Old Stars');
  await page.getByRole('radio', { name: 'Other' }).click();
  await fillField(page, 'Which sport?', 'Korfball');
  await clickButton(page, 'Month: August');
  await page.getByRole('radio', { name: 'March' }).click();
  await clickButton(page, 'Save changes');
  await expect(getButton(page, 'Old Stars Korfball')).toBeVisible();
  await expectText(page, '1 Mar');
});

test('an admin stops members from giving fines', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'settings');
  await page.getByRole('switch', { name: /^Members may fine/ }).click();
  await expect.poll(() => ada.call(teamsContract.get, {})).toMatchObject({ membersMayFine: false });
});

test('a plain member sees no admin rows under More', async ({ server, openApp }) => {
  const [, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ben, 'more');
  await expectText(page, 'Duties');
  await expectNoText(
    page,
    /^(Invite|To confirm|Team settings|Exports|Import (members|fixtures|bank.*))$/,
  );
});

test('an admin deletes a team and restores it from the team list', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'settings/delete');
  await fillField(page, 'Type the team’s name', 'Veterans');
  await clickButton(page, 'Delete team');
  await expectText(page, 'No team yet');
  await clickButton(page, 'Restore Veterans');
  await clickButton(page, /You owe €0\.00/);
  await expect(getButton(page, 'Veterans, switch team')).toBeVisible();
});

test("a deleted team leaves a member's open screen and cache", async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada Lovelace', 'Ben']);
  const page = await openApp(ben, 'more');
  const readCache = () => page.evaluate(() => localStorage.getItem('benchpot.cache') ?? '');
  await expect.poll(readCache).toContain('Ada Lovelace');
  await ada.call(teamSettingsContract.delete, { name: 'Veterans' });
  await expectText(page, 'This team is not available');
  await expect.poll(readCache).not.toContain('Ada Lovelace');
});
