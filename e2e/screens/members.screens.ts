import { joinTeam } from '@benchpot/dev/apiClient';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { addMemberByName, fineMember, removeMember } from '../../backend/test/members/support';
import { clickButton, expectText, fillField, getButton } from '../support/locators';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const LONG_NAME = 'Maximiliaan van den Boogaard-Oosterhuis';

test('the member list and a member', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'members');
  await expectText(page, 'Arno Claes');
  await captureScreen(page, 'members');
  await clickButton(page, /^Arno Claes/);
  await expectText(page, 'Make admin');
  await captureScreen(page, 'member');
  await clickButton(page, 'Make admin');
  await captureScreen(page, 'member-promote');
  await clickButton(page, 'Not now');
  await clickButton(page, 'Remove from team');
  await captureScreen(page, 'member-remove');
});

test('a new team', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada Smit']);
  const page = await openApp(admin, 'members');
  await expectText(page, '1 member');
  await captureScreen(page, 'members-empty');
  await clickButton(page, 'Invite');
  await expectText(page, 'Get the team in');
  await captureScreen(page, 'invite-empty');
  await clickButton(page, 'Back');
  await clickButton(page, 'Add by name');
  await fillField(page, 'Names', 'Jonas Kramer\nMilan Okafor\nAda Smit\nRui Nunes');
  await captureScreen(page, 'members-add');
});

test('a former member', async ({ server, openApp }) => {
  const [admin, former] = await server.createTeam(['Ada Smit', LONG_NAME, 'Ben de Wit']);
  await fineMember(admin, former.memberId, 1_000_000);
  await removeMember(admin, former.memberId);
  const page = await openApp(admin, 'members');
  await expectText(page, 'Former members');
  await captureScreen(page, 'members-former');
  await clickButton(page, /^Maximiliaan/);
  await expectText(page, 'Bring back');
  await captureScreen(page, 'member-former');
});

test('leaving', async ({ server, openApp }) => {
  const [admin, member] = await server.createTeam(['Ada Smit', 'Ben de Wit']);
  await fineMember(admin, member.memberId, 1250);
  const memberPage = await openApp(member, `members/${member.memberId}`);
  await clickButton(memberPage, 'Leave team');
  await captureScreen(memberPage, 'member-leave');
  const adminPage = await openApp(admin, `members/${admin.memberId}`);
  await clickButton(adminPage, 'Leave team');
  await captureScreen(adminPage, 'member-leave-last-admin');
});

test('a member without an account', async ({ server, openApp }) => {
  const [admin, jonas] = await server.createTeam(['Ada Smit', 'Jonas Kramer']);
  const memberId = await addMemberByName(admin, 'Jonas');
  const memberIds = [memberId, jonas.memberId];
  await admin.call(roundsContract.create, { title: 'Season dues', amountCents: 6000, memberIds });
  await fineMember(admin, memberId, 750);

  const page = await openApp(admin, `members/${memberId}`);
  await expectText(page, 'Without an account');
  await captureScreen(page, 'member-no-account');
  await clickButton(page, 'Rename');
  await captureScreen(page, 'member-rename');
  await clickButton(page, 'Close');
  await clickButton(page, /^Personal invite/);
  await clickButton(page, 'Create invite link');
  await expectText(page, 'Only for Jonas');
  await captureScreen(page, 'invite-personal');
  await clickButton(page, 'Back');
  await clickButton(page, /^Merge into another member/);
  await clickButton(page, /^Merge into:/);
  await page.getByRole('radio', { name: 'Jonas Kramer' }).click();
  await expectText(page, 'After the merge');
  await captureScreen(page, 'member-merge');
});

test('the invite screen', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'invite');
  await expectText(page, 'Open invites');
  await captureScreen(page, 'invite');
  await clickButton(page, 'Revoke: Team link');
  await captureScreen(page, 'invite-revoke');
});

test('joining', async ({ demo, server, openApp }) => {
  const [{ url }] = (await demo.admin.call(invitesContract.list, {})).items;
  const visitorPage = await openApp(null, url);
  await expectText(visitorPage, 'Veterans');
  await captureScreen(visitorPage, 'join-signed-out');

  const page = await openApp(await server.signUp('Zoe Adams'), '/join');
  await fillField(page, 'Invite link', url);
  await captureScreen(page, 'join-with-link');
  await clickButton(page, 'Continue');
  await expect(getButton(page, 'Join')).toBeVisible();
  await captureScreen(page, 'join');
  await page.goto('/join/unknown');
  await expectText(page, 'This invite is no longer valid');
  await captureScreen(page, 'join-invalid');
});

test('a member who is in the list twice', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada Smit']);
  await fineMember(ada, await addMemberByName(ada, 'Jonas'), 1250);
  const adminPage = await openApp(ada);
  await expectText(adminPage, 'Invite your teammates');
  await captureScreen(adminPage, 'kitty-skipped-steps');

  const memberPage = await openApp(await joinTeam(ada, await server.signUp('Jonas Kramer')));
  await expectText(memberPage, /Is that you/);
  await captureScreen(memberPage, 'kitty-duplicate');

  await adminPage.goto(`/teams/${ada.teamId}/members`);
  await expectText(adminPage, 'Merge Jonas');
  await captureScreen(adminPage, 'members-duplicate');
});
