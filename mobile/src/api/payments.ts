import { paymentsContract } from '@benchpot/domain/contract/payments';
import { usePolledRead } from './polling';
import { usePagedRead, useRead } from './reads';
import { useWrite } from './writes';

export const usePayOverview = () => useRead(paymentsContract.getOverview, {});
export const usePayments = (view: 'mine' | 'team') => usePagedRead(paymentsContract.list, { view });
export const usePayment = (paymentId: string) => useRead(paymentsContract.get, { paymentId });

export const usePaymentReturn = (token: string) =>
  usePolledRead(paymentsContract.getReturn, { token }, payment => payment.status === 'pending');

export const useCreatePaymentLink = () => useWrite(paymentsContract.createLink);
export const useClaimTransfer = () => useWrite(paymentsContract.claimTransfer);
export const useCancelPayment = () => useWrite(paymentsContract.cancel);
export const useConfirmTransfer = () => useWrite(paymentsContract.confirmTransfer);
export const useRejectTransfer = () => useWrite(paymentsContract.rejectTransfer);

export const useProviderAccount = () => useRead(paymentsContract.getProviderAccount, {});
export const useConnectProviderAccount = () => useWrite(paymentsContract.connectProviderAccount);
export const useDisconnectProviderAccount = () =>
  useWrite(paymentsContract.disconnectProviderAccount);
