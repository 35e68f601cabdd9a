import type { RouteTable } from '../routeTable';

export type ImportParams = {
  ImportStatement: undefined;
  ImportRoster: undefined;
  Exports: undefined;
};

export const importRoutes: RouteTable<ImportParams> = {
  ImportStatement: {
    path: 'import/statement',
    load: () => import('../../screens/imports/ImportStatementScreen'),
  },
  ImportRoster: {
    path: 'import/roster',
    load: () => import('../../screens/imports/ImportRosterScreen'),
  },
  Exports: { path: 'exports', load: () => import('../../screens/imports/ExportsScreen') },
};
