import type { TeamScope } from '../../db/scope';
import type { PaymentRow } from '../../db/tables/money';
import type { PaymentOutcome } from '../../ports/paymentLinkProvider';
import { findMember } from '../members';
import { findPayment } from '../money/payments';
import { abandonPayment, settlePayment } from '../money/pendingPayments';
import { notify } from '../notices/notify';
import { createPayerNotice } from './notices';

async function applySuccess(scope: TeamScope, payment: PaymentRow) {
  const { displaced, leftoverCents } = await settlePayment(scope, payment);
  const notices = [
    createPayerNotice('paymentSucceeded', payment),
    ...displaced.map(other => createPayerNotice('paymentSuperseded', other)),
  ];
  const isLate = payment.status !== 'pending';
  if (isLate) {
    const payer = await findMember(scope, payment.memberId);
    const kind = leftoverCents > 0 ? 'latePaymentCredited' : 'latePaymentReceived';
    const notice = createPayerNotice(kind, payment, { credit: leftoverCents });
    notices.push({ ...notice, to: 'admins', important: true, namedMembers: { name: payer } });
  }
  await notify(scope, ...notices);
}

/** Applies a provider's outcome to a link. Outcomes may repeat and arrive in any order. */
export async function applyOutcome(scope: TeamScope, paymentId: string, outcome: PaymentOutcome) {
  const payment = await findPayment(scope, paymentId);
  if (payment.status === 'succeeded' || payment.status === 'reversed') return;

  if (outcome === 'succeeded') {
    await applySuccess(scope, payment);
  } else if (payment.status === 'pending') {
    await abandonPayment(scope, payment, outcome);
    const kind = outcome === 'failed' ? 'paymentFailed' : 'paymentExpired';
    await notify(scope, createPayerNotice(kind, payment));
  }
}
