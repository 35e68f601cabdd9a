import { membersContract } from '@benchpot/domain/contract/members';
import { conflict } from '../../refusals';
import { addMember, addMembers, findMember } from '../../services/members';
import {
  findActiveMember,
  removeMember,
  requireAnotherAdmin,
  requireNoAccount,
  restoreMember,
  updateMember,
} from '../../services/membership';
import { notify } from '../../services/notices/notify';
import { handle } from '../handler';
import { listMembers } from './listMembers';
import { mergeHandlers } from './merge';

export const membersHandlers = [
  handle(membersContract.list, async scope => ({ items: await listMembers(scope) })),

  handle(membersContract.add, addMember),

  handle(membersContract.addMany, async (scope, { names }) => {
    const newMembers = names.map(name => ({ name }));
    return { items: await addMembers(scope, newMembers) };
  }),

  handle(membersContract.rename, async (scope, { memberId, name }) => {
    requireNoAccount(await findMember(scope, memberId));
    await updateMember(scope, memberId, { name });
    return {};
  }),

  handle(membersContract.setRole, async (scope, { memberId, role }) => {
    const member = await findActiveMember(scope, memberId);
    if (member.role === role) return {};
    if (!member.userId) throw conflict('adminNeedsAccount');
    await requireAnotherAdmin(scope, member);
    await updateMember(scope, memberId, { role });
    await notify(scope, {
      kind: role === 'admin' ? 'memberPromoted' : 'memberDemoted',
      to: [memberId],
      category: null,
      path: 'members',
    });
    return {};
  }),

  handle(membersContract.remove, async (scope, { memberId }) => {
    await removeMember(scope, await findMember(scope, memberId));
    return {};
  }),

  handle(membersContract.restore, async (scope, { memberId }) => {
    const member = await findMember(scope, memberId);
    if (member.status === 'active') return {};
    if (member.erasedAt) throw conflict('memberAccountDeleted');
    await restoreMember(scope, member);
    await notify(scope, {
      kind: 'memberRestored',
      to: [memberId],
      category: null,
      path: 'members',
    });
    return {};
  }),

  handle(membersContract.leave, async scope => {
    const { actor } = scope;
    // The notice goes first: after the removal, row-level security rejects the caller's writes.
    await notify(scope, {
      kind: 'memberLeft',
      to: 'admins',
      category: null,
      path: `members/${actor.id}`,
    });
    await removeMember(scope, actor);
    return {};
  }),

  ...mergeHandlers,
];
