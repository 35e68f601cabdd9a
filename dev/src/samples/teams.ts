import { invitesContract } from '@benchpot/domain/contract/invites';
import { membersContract } from '@benchpot/domain/contract/members';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { remindersContract } from '@benchpot/domain/contract/reminders';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { createTeam } from '../apiClient';
import { BANK_DETAILS, createUniqueName, type Fixture } from './fixture';
import { defineEmptyInputs, defineInput, defineRequest } from './sample';

const NEW_TEAM = {
  name: 'Veterans',
  sport: 'Football',
  currency: 'EUR',
  timeZone: 'Europe/Amsterdam',
};

async function createInvite({ admin }: Fixture) {
  const { id, token } = await admin.call(invitesContract.create, {});
  return { inviteId: id, token };
}

async function prepareMerge(fixture: Fixture) {
  const memberId = await fixture.createMember();
  await fixture.createCharge(memberId);
  return { memberId, targetMemberId: fixture.member.memberId };
}

export const teamSamples = [
  ...defineEmptyInputs(
    teamsContract.list,
    teamsContract.get,
    teamsContract.listDeleted,
    teamSettingsContract.listOptions,
    teamSettingsContract.getRestrictions,
    membersContract.list,
    invitesContract.list,
    invitesContract.create,
    noticesContract.list,
    noticesContract.getUnreadCount,
    noticesContract.markRead,
    noticesContract.getPreferences,
  ),
  defineRequest(teamSettingsContract.create, async fixture => ({
    caller: await fixture.createAccount(),
    input: NEW_TEAM,
  })),
  defineInput(teamSettingsContract.update, () => ({ seasonStart: '08-01' })),
  defineInput(teamSettingsContract.setBankDetails, () => BANK_DETAILS),
  defineRequest(teamSettingsContract.delete, async fixture => ({
    caller: await createTeam(await fixture.createAccount(), NEW_TEAM),
    input: { name: NEW_TEAM.name },
  })),
  defineRequest(teamsContract.restore, async fixture => {
    const caller = await createTeam(await fixture.createAccount(), NEW_TEAM);
    await caller.call(teamSettingsContract.delete, { name: NEW_TEAM.name });
    return { caller, input: { teamId: caller.teamId } };
  }),

  defineInput(membersContract.add, () => ({ name: createUniqueName('Jonas') })),
  defineInput(membersContract.addMany, () => ({ names: ['Ana', 'Bo'].map(createUniqueName) })),
  defineInput(membersContract.rename, async fixture => ({
    memberId: await fixture.createMember(),
    name: 'Jonas',
  })),
  defineInput(membersContract.setRole, async fixture => ({
    memberId: (await fixture.createPlayer()).memberId,
    role: 'admin' as const,
  })),
  defineInput(membersContract.remove, async fixture => ({
    memberId: await fixture.createMember(),
  })),
  defineInput(membersContract.restore, async fixture => {
    const memberId = await fixture.createMember();
    await fixture.admin.call(membersContract.remove, { memberId });
    return { memberId };
  }),
  defineRequest(membersContract.leave, async fixture => ({
    caller: await fixture.createPlayer(),
    input: {},
  })),
  defineInput(membersContract.previewMerge, prepareMerge),
  defineInput(membersContract.merge, prepareMerge),

  defineInput(invitesContract.revoke, createInvite),
  defineInput(invitesContract.previewAsVisitor, createInvite),
  defineInput(invitesContract.previewAsUser, createInvite),
  defineRequest(invitesContract.join, async fixture => ({
    caller: await fixture.createAccount(),
    input: await createInvite(fixture),
  })),

  defineInput(noticesContract.updatePreferences, () => ({ duties: false })),
  defineInput(remindersContract.send, async fixture => {
    const { memberId } = await fixture.createPlayer();
    await fixture.createCharge(memberId);
    return { memberIds: [memberId] };
  }),
];
