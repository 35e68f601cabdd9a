import type { RouteTable } from '../routeTable';

export type KittyParams = {
  Ledger: { memberId: string };
  Charge: { chargeId: string };
  RecordPayment: { memberId: string; chargeId?: string };
  CashBook: undefined;
  Activity: undefined;
};

export const kittyRoutes: RouteTable<KittyParams> = {};
