import type { RouteTable } from '../routeTable';

export type CostParams = {
  Receipt: { receiptId: string };
  NewReceipt: { eventId?: string } | undefined;
  EditReceipt: { receiptId: string };
  Rounds: undefined;
  Round: { roundId: string };
  NewRound: undefined;
};

export const costRoutes: RouteTable<CostParams> = {
  NewReceipt: { path: 'receipts/new', load: () => import('../../screens/costs/NewReceiptScreen') },
  Receipt: { path: 'receipts/:receiptId', load: () => import('../../screens/costs/ReceiptScreen') },
  EditReceipt: {
    path: 'receipts/:receiptId/edit',
    load: () => import('../../screens/costs/EditReceiptScreen'),
  },
  Rounds: { path: 'rounds', load: () => import('../../screens/costs/RoundsScreen') },
  NewRound: { path: 'rounds/new', load: () => import('../../screens/costs/NewRoundScreen') },
  Round: { path: 'rounds/:roundId', load: () => import('../../screens/costs/RoundScreen') },
};
