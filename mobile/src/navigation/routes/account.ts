import type { RouteTable } from '../routeTable';

export type AccountParams = {
  Account: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {};
