import { statementsContract } from '@benchpot/domain/contract/statements';
import { usePolledRead } from './polling';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useStatementLink = (memberId: string) =>
  useRead(statementsContract.getLink, { memberId });
export const useCreateStatementLink = () => useWrite(statementsContract.createLink);
export const useRevokeStatementLink = () => useWrite(statementsContract.revokeLink);

export const useStatement = (token: string) =>
  usePolledRead(statementsContract.get, { token }, ({ pendingPayments }) =>
    pendingPayments.some(payment => payment.method === 'link'),
  );

export const useStatementPayment = (token: string, paymentId: string) =>
  usePolledRead(
    statementsContract.getPayment,
    { token, paymentId },
    payment => payment.status === 'pending',
  );

export const useCreateStatementPaymentLink = () => useWrite(statementsContract.createPaymentLink);
export const useClaimStatementTransfer = () => useWrite(statementsContract.claimTransfer);
export const usePayStatementWithCredit = () => useWrite(statementsContract.payWithCredit);
export const useCancelStatementPayment = () => useWrite(statementsContract.cancelPayment);
