import { membersContract } from '@benchpot/domain/contract/members';
import { defineAction } from './action';

export const memberActions = [
  defineAction({
    name: 'remove a member',
    // The first member is the only admin. One removal at a time leaves four members to charge.
    listTargets: model => (model.removedMemberIds.size === 0 ? model.memberIds.slice(1) : []),
    async run({ admin, model }, memberId) {
      await admin.call(membersContract.remove, { memberId });
      model.removedMemberIds.add(memberId);
    },
  }),

  defineAction({
    name: 'restore a member',
    listTargets: model => [...model.removedMemberIds],
    async run({ admin, model }, memberId) {
      await admin.call(membersContract.restore, { memberId });
      model.removedMemberIds.delete(memberId);
      model.joinDatesByMemberId.set(memberId, model.today);
    },
  }),
];
