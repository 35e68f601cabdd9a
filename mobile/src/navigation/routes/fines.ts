import type { RouteTable } from '../routeTable';

export type FineParams = {
  GiveFine: { memberId?: string; eventId?: string } | undefined;
  StarterRules: undefined;
};

export const fineRoutes: RouteTable<FineParams> = {
  GiveFine: { path: 'fines/new', load: () => import('../../screens/fines/GiveFineScreen') },
  StarterRules: {
    path: 'fines/starter-rules',
    load: () => import('../../screens/fines/StarterRulesScreen'),
  },
};
