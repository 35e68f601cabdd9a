import { invitesContract } from '@benchpot/domain/contract/invites';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useInvites = () => useRead(invitesContract.list, {});

export const useCreateInvite = () => useWrite(invitesContract.create);

export const useRevokeInvite = () => useWrite(invitesContract.revoke);

export const useInvitePreview = (token: string, isSignedIn: boolean) =>
  useRead(isSignedIn ? invitesContract.previewAsUser : invitesContract.previewAsVisitor, { token });

export const useJoinTeam = () => useWrite(invitesContract.join);
