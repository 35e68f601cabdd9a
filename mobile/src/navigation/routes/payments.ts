import type { RouteTable } from '../routeTable';

export type StatementParams = {
  Statement: { token: string };
};

export const statementRoutes: RouteTable<StatementParams> = {};

export type PaymentParams = {
  Pay: { chargeId?: string } | undefined;
  Payments: undefined;
  Payment: { paymentId: string };
  ToConfirm: undefined;
  ProviderAccount: undefined;
};

export const paymentRoutes: RouteTable<PaymentParams> = {};
