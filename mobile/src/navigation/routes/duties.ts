import type { RouteTable } from '../routeTable';

export type DutyParams = {
  Duties: { view?: 'upcoming' | 'past' | 'tally' } | undefined;
  DutyTypes: undefined;
  /** With `suggest`, the screen opens with the fair suggestion selected. */
  AssignDuty:
    { dutyTypeId?: string; eventId?: string; date?: string; suggest?: 'true' } | undefined;
  PlanDuties: undefined;
};

export const dutyRoutes: RouteTable<DutyParams> = {
  Duties: { path: 'duties', load: () => import('../../screens/duties/DutiesScreen') },
  DutyTypes: { path: 'duties/types', load: () => import('../../screens/duties/DutyTypesScreen') },
  AssignDuty: {
    path: 'duties/assign',
    load: () => import('../../screens/duties/AssignDutyScreen'),
  },
  PlanDuties: { path: 'duties/plan', load: () => import('../../screens/duties/PlanDutiesScreen') },
};
