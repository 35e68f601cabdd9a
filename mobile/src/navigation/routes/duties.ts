import type { RouteTable } from '../routeTable';

export type DutyParams = {
  Duties: undefined;
};

export const dutyRoutes: RouteTable<DutyParams> = {};
