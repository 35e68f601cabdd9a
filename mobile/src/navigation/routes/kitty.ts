import type { CashBookFilter, ManualCashKind } from '@benchpot/domain/contract/cashBook';
import type { BreakdownFigure } from '@benchpot/domain/contract/ledger';
import type { RouteTable } from '../routeTable';

export type KittyParams = {
  Breakdown: { figure: BreakdownFigure };
  Ledger: { memberId: string };
  Charge: { chargeId: string };
  RecordPayment: { memberId: string; chargeId?: string };
  CashBook: { filter?: CashBookFilter } | undefined;
  NewCashEntry: { kind?: ManualCashKind; title?: string } | undefined;
  Activity: undefined;
};

export const kittyRoutes: RouteTable<KittyParams> = {
  Breakdown: { path: 'totals/:figure', load: () => import('../../screens/kitty/BreakdownScreen') },
  Ledger: { path: 'ledger/:memberId', load: () => import('../../screens/kitty/LedgerScreen') },
  Charge: { path: 'charges/:chargeId', load: () => import('../../screens/kitty/ChargeScreen') },
  RecordPayment: {
    path: 'ledger/:memberId/record',
    load: () => import('../../screens/kitty/RecordPaymentScreen'),
  },
  CashBook: { path: 'cash-book', load: () => import('../../screens/kitty/CashBookScreen') },
  NewCashEntry: {
    path: 'cash-book/new',
    load: () => import('../../screens/kitty/NewCashEntryScreen'),
  },
  Activity: { path: 'activity', load: () => import('../../screens/kitty/ActivityScreen') },
};
