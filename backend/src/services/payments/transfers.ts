import type { TeamScope } from '../../db/scope';
import { conflict } from '../../refusals';
import { findPayment } from '../money/payments';
import {
  abandonPayment,
  holdCharges,
  settlePayment,
  type Settlement,
} from '../money/pendingPayments';
import { notify } from '../notices/notify';
import { createPayerNotice } from './notices';

export async function claimTransfer(scope: TeamScope, memberId: string, chargeIds: string[]) {
  const payment = await holdCharges(scope, {
    memberId,
    chargeIds,
    method: 'transfer',
    status: 'pending',
  });
  await notify(scope, {
    kind: 'transferClaimed',
    to: 'admins',
    category: null,
    important: true,
    params: { amount: payment.amountCents },
    path: 'to-confirm',
  });
  return payment;
}

async function findPendingTransfer(scope: TeamScope, paymentId: string) {
  const payment = await findPayment(scope, paymentId);
  if (payment.method !== 'transfer') throw conflict('notATransfer');
  if (payment.status !== 'pending') throw conflict('paymentNotPending');
  return payment;
}

export async function confirmTransfer(scope: TeamScope, paymentId: string, settlement: Settlement) {
  const payment = await findPendingTransfer(scope, paymentId);
  const paidOn = settlement.paidOn ?? payment.paidOn;
  const settled = await settlePayment(scope, payment, { ...settlement, paidOn });
  await notify(scope, createPayerNotice('transferConfirmed', settled));
}

export async function rejectTransfer(scope: TeamScope, paymentId: string, reason: string) {
  const payment = await findPendingTransfer(scope, paymentId);
  await abandonPayment(scope, payment, 'rejected', reason);
  const notice = createPayerNotice('transferRejected', payment, { reason });
  await notify(scope, { ...notice, important: true });
}
