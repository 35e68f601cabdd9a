import type { RouteTable } from '../routeTable';

export type JoinParams = {
  Join: { token: string };
  JoinWithLink: undefined;
};

export const joinRoutes: RouteTable<JoinParams> = {
  Join: { path: 'join/:token', load: () => import('../../screens/invites/JoinScreen') },
  JoinWithLink: { path: 'join', load: () => import('../../screens/invites/JoinWithLinkScreen') },
};

export type MemberParams = {
  Members: undefined;
  Member: { memberId: string };
  MergeMember: { memberId: string; targetMemberId?: string };
  AddMembers: undefined;
  Invite: { memberId?: string } | undefined;
};

export const memberRoutes: RouteTable<MemberParams> = {
  Members: { path: 'members', load: () => import('../../screens/members/MembersScreen') },
  AddMembers: { path: 'members/new', load: () => import('../../screens/members/AddMembersScreen') },
  Member: { path: 'members/:memberId', load: () => import('../../screens/members/MemberScreen') },
  MergeMember: {
    path: 'members/:memberId/merge',
    load: () => import('../../screens/members/MergeMemberScreen'),
  },
  Invite: { path: 'invite', load: () => import('../../screens/invites/InviteScreen') },
};
