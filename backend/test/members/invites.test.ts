import { getPlayerInTeam, type Account, type Player } from '@benchpot/dev/apiClient';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { addMemberByName, fineMember, getMember, listMembers, removeMember } from './support';

const server = useServer();
const INVITE_INVALID = { status: 404, message: 'This invite is no longer valid' };

let ada: Player;
let ben: Account;

beforeEach(async () => {
  [ada] = await server.createTeam(['Ada']);
  ben = await server.signUp('Ben Smith');
});

const createInvite = (memberId?: string) => ada.call(invitesContract.create, { memberId });
const joinTeam = (account: Account, { token }: { token: string }) =>
  account.call(invitesContract.join, { token });

describe('a team invite', () => {
  test('shows a visitor only the name, sport and size of the team', async () => {
    const { token } = await createInvite();
    expect(await server.anonymousClient.call(invitesContract.previewAsVisitor, { token })).toEqual({
      team: { id: ada.teamId, name: 'Veterans', sport: 'Football', memberCount: 1 },
      memberName: null,
      isMember: false,
    });
  });

  test('adds the user as a plain member', async () => {
    const { memberId } = await joinTeam(ben, await createInvite());
    expect(await getMember(ada, memberId)).toMatchObject({ name: 'Ben Smith', role: 'member' });
  });

  test('notifies the admins of the new member', async () => {
    await joinTeam(ben, await createInvite());
    const inbox = await ada.call(noticesContract.list, {});
    expect(inbox.items).toMatchObject([{ title: 'Ben Smith joined the team' }]);
  });

  test('adds a user once when they join twice concurrently', async () => {
    const invite = await createInvite();
    const [first, second] = await Promise.all([joinTeam(ben, invite), joinTeam(ben, invite)]);
    expect(second).toEqual(first);
    expect(await listMembers(ada)).toHaveLength(2);
  });

  test('still works after 13 days', async () => {
    const invite = await createInvite();
    server.clock.advance({ hours: 13 * 24 });
    expect(await joinTeam(ben, invite)).toMatchObject({ teamId: ada.teamId });
  });

  test('expires after 14 days', async () => {
    const invite = await createInvite();
    server.clock.advance({ hours: 14 * 24 });
    await expect(joinTeam(ben, invite)).rejects.toMatchObject(INVITE_INVALID);
  });

  test('stops working when it is revoked', async () => {
    const invite = await createInvite();
    await ada.call(invitesContract.revoke, { inviteId: invite.id });
    await expect(joinTeam(ben, invite)).rejects.toMatchObject(INVITE_INVALID);
  });

  test('stops working when the team is deleted', async () => {
    const invite = await createInvite();
    await ada.call(teamSettingsContract.delete, { name: 'Veterans' });
    await expect(joinTeam(ben, invite)).rejects.toMatchObject(INVITE_INVALID);
  });

  test('shows no error to a member who opens it after it expired', async () => {
    const { token } = await createInvite();
    await joinTeam(ben, { token });
    server.clock.advance({ days: 30 });
    const preview = await ben.call(invitesContract.previewAsUser, { token });
    expect(preview.isMember).toBe(true);
  });

  test('is listed only while it is neither expired nor revoked', async () => {
    await createInvite();
    server.clock.advance({ days: 15 });
    const revokedInvite = await createInvite();
    const openInvite = await createInvite();
    await ada.call(invitesContract.revoke, { inviteId: revokedInvite.id });
    expect((await ada.call(invitesContract.list, {})).items).toEqual([openInvite]);
  });
});

describe('a former member', () => {
  test('cannot use an invite created before the removal', async () => {
    const invite = await createInvite();
    const { memberId } = await joinTeam(ben, invite);
    await removeMember(ada, memberId);
    await expect(joinTeam(ben, invite)).rejects.toMatchObject(INVITE_INVALID);
  });

  test('gets their membership back with an invite created after the removal', async () => {
    const { memberId } = await joinTeam(ben, await createInvite());
    await removeMember(ada, memberId);
    await joinTeam(ben, await createInvite());
    expect(await getPlayerInTeam(ben, ada.teamId)).toMatchObject({ memberId });
  });

  test('who uses a personal invite ends up with both histories', async () => {
    const { memberId } = await joinTeam(ben, await createInvite());
    await fineMember(ada, memberId, 100);
    await removeMember(ada, memberId);
    const addedId = await addMemberByName(ada, 'Ben');
    await fineMember(ada, addedId, 250);
    await joinTeam(ben, await createInvite(addedId));
    expect(await getMember(ada, memberId)).toMatchObject({ balanceCents: 350, removedOn: null });
  });
});

describe('a personal invite', () => {
  test('hands over the history of a member without an account', async () => {
    const memberId = await addMemberByName(ada, 'Ben');
    await fineMember(ada, memberId, 250);
    await joinTeam(ben, await createInvite(memberId));
    const player = await getPlayerInTeam(ben, ada.teamId);
    expect(await getMember(player, player.memberId)).toMatchObject({
      id: memberId,
      name: 'Ben Smith',
      balanceCents: 250,
    });
  });

  test('admits only one of two concurrent users', async () => {
    const invite = await createInvite(await addMemberByName(ada, 'Ben'));
    const cem = await server.signUp('Cem');
    const results = await Promise.allSettled([joinTeam(ben, invite), joinTeam(cem, invite)]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('is not used up by someone who is already a member', async () => {
    const memberId = await addMemberByName(ada, 'Ben');
    const invite = await createInvite(memberId);
    await joinTeam(ada, invite);
    expect(await joinTeam(ben, invite)).toMatchObject({ memberId });
  });

  test('stops working when its member is removed', async () => {
    const memberId = await addMemberByName(ada, 'Ben');
    const invite = await createInvite(memberId);
    await removeMember(ada, memberId);
    await expect(joinTeam(ben, invite)).rejects.toMatchObject(INVITE_INVALID);
  });

  test('cannot be created for a member with an account', async () => {
    await expect(createInvite(ada.memberId)).rejects.toMatchObject({ code: 'memberHasAccount' });
  });
});
