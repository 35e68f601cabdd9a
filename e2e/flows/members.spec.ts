import { joinTeam } from '@benchpot/dev/apiClient';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import type { Page } from '@playwright/test';
import { addMemberByName, fineMember, removeMember } from '../../backend/test/members/support';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { expect, test } from '../support/test';

async function confirmAction(page: Page, label: string) {
  await clickButton(page, label);
  await clickButton(getDialog(page), label);
}

test('a pasted list adds members and tells namesakes apart', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'members');
  await clickButton(page, 'Add by name');
  await fillField(page, 'Names', '1. Sam\n2. Jonas\n3. Sam');
  await clickButton(page, 'Add 3 members');
  await expectText(page, '4 members');
  await expectText(page, 'Sam (2)');
});

test('dismissing an edited sheet asks first and keeps the text', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, `members/${await addMemberByName(ada, 'Jonas')}`);
  await clickButton(page, 'Rename');
  await fillField(page, 'Name', 'Jonas Kramer');
  await page.keyboard.press('Escape');
  await expectText(page, 'Leave without saving?');
  await clickButton(page, 'Not now');
  await expect(getDialog(page).getByRole('textbox')).toHaveValue('Jonas Kramer');
});

test('an edited form is left only after a confirmation', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'members/new');
  await fillField(page, 'Names', 'Jonas');
  await clickButton(page, 'Back');
  await clickButton(getDialog(page), 'Leave');
  await expect(page).toHaveTitle(/^Kitty/);
});

test('a promoted member gets the admin actions without a reload', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const memberPage = await openApp(ben, 'members');
  await expectText(memberPage, 'Ben (you)');
  await expect(getButton(memberPage, 'Invite')).toHaveCount(0);

  await confirmAction(await openApp(ada, `members/${ben.memberId}`), 'Make admin');
  await expect(getButton(memberPage, 'Invite')).toBeVisible();
});

test('a removed member is listed as a former member with their balance', async ({
  server,
  openApp,
}) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await fineMember(ada, ben.memberId, 250);
  const page = await openApp(ada, 'members');
  await clickButton(page, /^Ben/);
  await confirmAction(page, 'Remove from team');
  await expect(getButton(page, 'Bring back')).toBeVisible();
  await clickButton(page, 'Back');
  await expectText(page, 'Former members');
  await expect(getButton(page, /^Ben/)).toContainText('€2.50');
});

test("a removed member's open screen and stored cache lose the team", async ({
  server,
  openApp,
}) => {
  const [ada, ben] = await server.createTeam(['Ada Lovelace', 'Ben']);
  const page = await openApp(ben, 'members');
  const readStorage = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(readStorage).toContain('Ada Lovelace');

  await removeMember(ada, ben.memberId);
  await expectText(page, 'This team is not available');
  await expect.poll(readStorage).not.toMatch(/Ada Lovelace|Veterans/);
});

test('leaving with a balance warns first', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await fineMember(ada, ben.memberId, 250);
  const page = await openApp(ben, `members/${ben.memberId}`);
  await clickButton(page, 'Leave team');
  await expectText(getDialog(page), 'You still owe €2.50');
});

test('leaving clears the team from the stored cache', async ({ server, openApp }) => {
  const [, ben] = await server.createTeam(['Ada Lovelace', 'Ben']);
  const page = await openApp(ben, `members/${ben.memberId}`);
  const readStorage = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(readStorage).toContain('Ada Lovelace');

  await confirmAction(page, 'Leave team');
  await expectText(page, 'You left Veterans');
  await expect.poll(readStorage).not.toMatch(/Ada Lovelace|Veterans/);
});

test('a merge previews the doubled round and leaves one member', async ({ server, openApp }) => {
  const [ada, jonas] = await server.createTeam(['Ada', 'Jonas Kramer']);
  const sourceId = await addMemberByName(ada, 'Jonas');
  const memberIds = [sourceId, jonas.memberId];
  await ada.call(roundsContract.create, { title: 'Season dues', amountCents: 6000, memberIds });
  await fineMember(ada, sourceId, 250);

  const page = await openApp(ada, `members/${sourceId}`);
  await clickButton(page, /^Merge into another member/);
  await clickButton(page, /^Merge into:/);
  await page.getByRole('radio', { name: 'Jonas Kramer' }).click();
  await expectText(page, 'Season dues');
  await expectText(page, 'Owes €62.50');
  await clickButton(page, 'Merge');
  await clickButton(getDialog(page), 'Merge members');
  await expectText(page, '2 members');
});

test.describe('a member who was added by name and then joins by the team link', () => {
  let ada, jonas;
  test.beforeEach(async ({ server }) => {
    [ada] = await server.createTeam(['Ada']);
    await fineMember(ada, await addMemberByName(ada, 'Jonas'), 250);
    jonas = await joinTeam(ada, await server.signUp('Jonas Kramer'));
  });

  test('is told about the balance under their name', async ({ openApp }) => {
    await expectText(await openApp(jonas), /^Jonas was on the list .* owes €2\.50/);
  });

  test('is suggested to the admin for a merge', async ({ openApp }) => {
    const page = await openApp(ada, 'members');
    await clickButton(page, /^Merge Jonas/);
    await clickButton(page, 'Merge');
    await clickButton(getDialog(page), 'Merge members');
    await expectText(page, '2 members');
  });
});
