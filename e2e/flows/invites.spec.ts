import { invitesContract } from '@benchpot/domain/contract/invites';
import { addMemberByName, fineMember } from '../../backend/test/members/support';
import { clickButton, expectText, fillField, getButton } from '../support/locators';
import { expect, test } from '../support/test';

test('acceptance check 2: a user who joins by a shared invite appears in Members', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada']);
  const adminPage = await openApp(ada, 'members');
  await clickButton(adminPage, 'Invite');
  await clickButton(adminPage, 'Create invite link');
  await clickButton(adminPage, 'Copy link');
  await expectText(adminPage, 'Copied');
  const inviteUrl = await adminPage.evaluate(() => navigator.clipboard.readText());

  const page = await openApp(await server.signUp('Ben'), inviteUrl);
  await expectText(page, 'Veterans');
  await clickButton(page, 'Join');
  await expect(page).toHaveURL(new RegExp(`/teams/${ada.teamId}`));

  await clickButton(adminPage, 'Back');
  await expect(getButton(adminPage, /^Ben/)).toContainText('Member');
});

test('acceptance check 2: a revoked link shows the invalid message', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada']);
  const { url } = await ada.call(invitesContract.create, {});
  const adminPage = await openApp(ada, 'invite');
  await clickButton(adminPage, 'Revoke: Team link');
  await clickButton(adminPage, 'Revoke invite');
  await expectText(adminPage, 'Invite revoked');

  const page = await openApp(await server.signUp('Ben'), url);
  await expectText(page, 'This invite is no longer valid');
  await expect(getButton(page, 'Join')).toHaveCount(0);
});

test('a member who opens a revoked invite sees no error', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const invite = await ada.call(invitesContract.create, {});
  await ada.call(invitesContract.revoke, { inviteId: invite.id });
  const page = await openApp(ben, invite.url);
  await expect(getButton(page, 'Open Veterans')).toBeVisible();
});

test('a pasted personal invite hands over the balance', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const memberId = await addMemberByName(ada, 'Jonas');
  await fineMember(ada, memberId, 250);
  const { url } = await ada.call(invitesContract.create, { memberId });

  const page = await openApp(await server.signUp('Jonas Kramer'), '/join');
  await fillField(page, 'Invite link', `Here is your invite: ${url}`);
  await clickButton(page, 'Continue');
  await expectText(page, 'This invite is for Jonas');
  await clickButton(page, 'Join');
  await expect(getButton(page, /^Jonas Kramer \(you\)/)).toContainText('€2.50');
});

test('pasted text without an invite link gets an error under the field', async ({ openApp }) => {
  const page = await openApp(null, '/join');
  await fillField(page, 'Invite link', 'Veterans');
  await clickButton(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('There is no invite link in this.');
});
