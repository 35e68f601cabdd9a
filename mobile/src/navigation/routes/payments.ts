import type { TransferParams } from '../../components/payments/chargeSelection';
import type { RouteTable } from '../routeTable';

export type StatementParams = {
  Statement: { token: string };
  StatementTransfer: { token: string } & TransferParams;
  StatementPayment: { token: string; paymentId: string };
  PaymentReturn: { token: string };
};

export const statementRoutes: RouteTable<StatementParams> = {
  Statement: {
    path: 'statement/:token',
    load: () => import('../../screens/statement/StatementScreen'),
  },
  StatementTransfer: {
    path: 'statement/:token/transfer',
    load: () => import('../../screens/statement/StatementTransferScreen'),
  },
  StatementPayment: {
    path: 'statement/:token/payments/:paymentId',
    load: () => import('../../screens/statement/StatementPaymentScreen'),
  },
  PaymentReturn: {
    path: 'payment-return/:token',
    load: () => import('../../screens/payments/PaymentReturnScreen'),
  },
};

export type PaymentParams = {
  Pay: { chargeId?: string } | undefined;
  Transfer: TransferParams | undefined;
  Payments: undefined;
  Payment: { paymentId: string };
  ToConfirm: undefined;
  ProviderAccount: undefined;
};

export const paymentRoutes: RouteTable<PaymentParams> = {
  Pay: { path: 'pay', load: () => import('../../screens/payments/PayScreen') },
  Transfer: { path: 'pay/transfer', load: () => import('../../screens/payments/TransferScreen') },
  Payments: { path: 'payments', load: () => import('../../screens/payments/PaymentsScreen') },
  Payment: {
    path: 'payments/:paymentId',
    load: () => import('../../screens/payments/PaymentScreen'),
  },
  ToConfirm: { path: 'to-confirm', load: () => import('../../screens/payments/ToConfirmScreen') },
  ProviderAccount: {
    path: 'settings/online-payments',
    load: () => import('../../screens/payments/ProviderAccountScreen'),
  },
};
