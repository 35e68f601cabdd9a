import { membersContract } from '@benchpot/domain/contract/members';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useMemberships = () => useRead(membersContract.list, {});

export const useAddMembers = () => useWrite(membersContract.addMany);

export const useRenameMember = () => useWrite(membersContract.rename);

export const useSetMemberRole = () => useWrite(membersContract.setRole);

export const useRemoveMember = () => useWrite(membersContract.remove);

export const useRestoreMember = () => useWrite(membersContract.restore);

export const useLeaveTeam = () => useWrite(membersContract.leave);

export const useMergePreview = (memberId: string, targetMemberId: string | undefined) =>
  useRead(
    membersContract.previewMerge,
    { memberId, targetMemberId: targetMemberId ?? '' },
    { enabled: !!targetMemberId },
  );

export const useMergeMembers = () => useWrite(membersContract.merge);
