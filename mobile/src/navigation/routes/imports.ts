import type { RouteTable } from '../routeTable';

export type ImportParams = {
  ImportStatement: undefined;
  ImportRoster: undefined;
  Exports: undefined;
};

export const importRoutes: RouteTable<ImportParams> = {};
