import type { RouteTable } from '../routeTable';

export type TeamListParams = {
  Teams: undefined;
  CreateTeam: undefined;
};

export const teamListRoutes: RouteTable<TeamListParams> = {
  CreateTeam: { path: 'new-team', load: () => import('../../screens/teams/CreateTeamScreen') },
};

export type TeamSettingsParams = {
  TeamSettings: undefined;
  TeamDetails: undefined;
  BankDetails: undefined;
  DeleteTeam: undefined;
};

export const teamSettingsRoutes: RouteTable<TeamSettingsParams> = {
  TeamSettings: { path: 'settings', load: () => import('../../screens/teams/TeamSettingsScreen') },
  TeamDetails: {
    path: 'settings/details',
    load: () => import('../../screens/teams/TeamDetailsScreen'),
  },
  BankDetails: {
    path: 'settings/bank',
    load: () => import('../../screens/teams/BankDetailsScreen'),
  },
  DeleteTeam: {
    path: 'settings/delete',
    load: () => import('../../screens/teams/DeleteTeamScreen'),
  },
};
