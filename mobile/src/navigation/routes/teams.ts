import type { RouteTable } from '../routeTable';

export type TeamListParams = {
  Teams: undefined;
  CreateTeam: undefined;
};

export const teamListRoutes: RouteTable<TeamListParams> = {
  Teams: { path: '', load: () => import('../../screens/teams/TeamsScreen') },
};

export type TeamSettingsParams = {
  TeamSettings: undefined;
  BankDetails: undefined;
};

export const teamSettingsRoutes: RouteTable<TeamSettingsParams> = {};
