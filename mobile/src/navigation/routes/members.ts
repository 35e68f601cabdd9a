import type { RouteTable } from '../routeTable';

export type JoinParams = {
  Join: { token: string };
  JoinWithLink: undefined;
};

export const joinRoutes: RouteTable<JoinParams> = {};

export type MemberParams = {
  Members: undefined;
  Member: { memberId: string };
  AddMembers: undefined;
  Invite: undefined;
};

export const memberRoutes: RouteTable<MemberParams> = {};
