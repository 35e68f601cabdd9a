import { paymentsContract } from '@benchpot/domain/contract/payments';
import { mayActFor } from '@benchpot/domain/rules/permissions';
import { forbidden } from '../../refusals';
import { findPayment } from '../../services/money/payments';
import { abandonPayment } from '../../services/money/pendingPayments';
import { notify } from '../../services/notices/notify';
import { createPayerNotice } from '../../services/payments/notices';
import { claimTransfer, confirmTransfer, rejectTransfer } from '../../services/payments/transfers';
import { handle } from '../handler';
import { linkHandlers } from './links';
import { providerAccountHandlers } from './providerAccount';
import { readHandlers } from './reads';

export const paymentsHandlers = [
  ...readHandlers,
  ...linkHandlers,
  ...providerAccountHandlers,

  handle(paymentsContract.claimTransfer, (scope, { chargeIds }) =>
    claimTransfer(scope, scope.actor.id, chargeIds),
  ),

  handle(paymentsContract.confirmTransfer, async (scope, { paymentId, ...settlement }) => {
    await confirmTransfer(scope, paymentId, settlement);
    return {};
  }),

  handle(paymentsContract.rejectTransfer, async (scope, { paymentId, reason }) => {
    await rejectTransfer(scope, paymentId, reason);
    return {};
  }),

  handle(paymentsContract.cancel, async (scope, { paymentId }) => {
    const payment = await findPayment(scope, paymentId);
    if (!mayActFor(scope, payment.memberId)) throw forbidden();
    await abandonPayment(scope, payment, 'cancelled');
    await notify(scope, createPayerNotice('paymentCancelled', payment));
    return {};
  }),
];
