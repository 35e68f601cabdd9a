import { finesContract } from '@benchpot/domain/contract/fines';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { membersContract } from '@benchpot/domain/contract/members';
import type { Demo, SeedStep } from './seedStep';

async function addFormerMember({ admin }: Demo) {
  const { id: memberId } = await admin.call(membersContract.add, { name: 'Wout Smeets' });
  await admin.call(finesContract.give, {
    memberIds: [memberId],
    reason: 'Signed for the rivals',
    amountCents: 1000,
  });
  await admin.call(membersContract.remove, { memberId });
}

async function addInvitedMember({ admin }: Demo) {
  const { id: memberId } = await admin.call(membersContract.add, { name: 'Ivo Horvat' });
  await admin.call(finesContract.give, {
    memberIds: [memberId],
    reason: 'Debut without cake',
    amountCents: 500,
  });
  await admin.call(invitesContract.create, { memberId });
}

export const createMemberSeedSteps = (): SeedStep[] => [
  { daysAgo: 120, run: addFormerMember },
  { daysAgo: 9, run: addInvitedMember },
  { daysAgo: 3, run: ({ admin }) => admin.call(invitesContract.create, {}) },
];
