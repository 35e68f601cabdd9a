import type { RouteTable } from '../routeTable';

export type CostParams = {
  Receipt: { receiptId: string };
  NewReceipt: { eventId?: string } | undefined;
  Round: { roundId: string };
  NewRound: undefined;
};

export const costRoutes: RouteTable<CostParams> = {};
