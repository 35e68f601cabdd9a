import type { Player } from '@benchpot/dev/apiClient';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';

export const listMembers = async (viewer: Player) =>
  (await viewer.call(membersContract.list, {})).items;

export const getMember = async (viewer: Player, memberId: string) =>
  (await listMembers(viewer)).find(member => member.id === memberId);

/** Returns the new member's id. */
export const addMemberByName = async (admin: Player, name: string) =>
  (await admin.call(membersContract.add, { name })).id;

export const fineMember = (admin: Player, memberId: string, amountCents: number) =>
  admin.call(finesContract.give, { memberIds: [memberId], reason: 'Late', amountCents });

export const removeMember = (admin: Player, memberId: string) =>
  admin.call(membersContract.remove, { memberId });
