import { sumOf } from '@benchpot/domain/rules/amounts';
import { allocate, unpaidCents } from '@benchpot/domain/rules/charges';
import type { LeftoverUse } from '@benchpot/domain/rules/payments';
import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { PaymentRow } from '../../db/tables/money';
import { conflict } from '../../refusals';
import { logActivity } from './activity';
import { findChargesOf } from './charges';
import { dayUpToToday } from './lines';
import {
  activityAbout,
  chargesToPay,
  closingOf,
  findPayment,
  insertPayment,
  receiveMoney,
} from './payments';

interface Hold {
  memberId: string;
  chargeIds: readonly string[];
  method: 'link' | 'transfer';
  /** A reservation holds the charges while they still read "open". */
  status: 'reserved' | 'pending';
}

export const isWaiting = ({ status }: PaymentRow) => status === 'pending' || status === 'reserved';

/** Starts a payment for what is unpaid on the charges. A charge is held by at most one. */
export async function holdCharges(scope: TeamScope, { memberId, chargeIds, method, status }: Hold) {
  const charges = await chargesToPay(scope, memberId, chargeIds);
  if (charges.length === 0) throw conflict('nothingOwed');
  const heldIds = charges.map(charge => charge.id);
  const payment = await insertPayment(
    scope,
    { memberId, method, status, amountCents: sumOf(charges, unpaidCents) },
    heldIds,
  );
  await scope.db
    .updateTable('charges')
    .set({ heldBy: payment.id, status: status === 'pending' ? 'processing' : 'open' })
    .where(isAnyOf('id', heldIds))
    .execute();
  return payment;
}

const releaseCharges = ({ db }: TeamScope, payment: PaymentRow) =>
  db
    .updateTable('charges')
    .set({ heldBy: null, status: 'open' })
    .where('heldBy', '=', payment.id)
    .execute();

/** Ends a waiting payment without money. Only the charges that it still holds reopen. */
export async function abandonPayment(
  scope: TeamScope,
  payment: PaymentRow,
  status: 'failed' | 'expired' | 'cancelled' | 'rejected',
  reason: string | null = null,
) {
  if (!isWaiting(payment)) throw conflict('paymentNotPending');
  await releaseCharges(scope, payment);
  await scope.db
    .updateTable('payments')
    .set({ status, reason, ...closingOf(scope) })
    .where('id', '=', payment.id)
    .execute();
  if (status === 'rejected') {
    await logActivity(scope, {
      action: 'payment_rejected',
      note: reason,
      ...activityAbout(payment),
    });
  }
}

interface Arrival {
  /** What really arrived, where that differs from what was announced. */
  amountCents?: number;
  paidOn?: string;
  leftover?: LeftoverUse;
}

/**
 * A payment's money has arrived, possibly after it was given up. It pays those of its charges that
 * are still unpaid, and cancels any other payment that holds them; those come back as `displaced`.
 */
export async function settlePayment(scope: TeamScope, payment: PaymentRow, arrival: Arrival = {}) {
  if (payment.status === 'succeeded' || payment.status === 'reversed')
    throw conflict('paymentNotPending');
  await releaseCharges(scope, payment);
  const settled = await scope.db
    .updateTable('payments')
    .set({
      status: 'succeeded',
      amountCents: arrival.amountCents,
      paidOn: dayUpToToday(scope, arrival.paidOn, 'paidOn'),
      ...closingOf(scope),
    })
    .where('id', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const charges = await findChargesOf(scope, payment.memberId, payment.chargeIds);
  const { parts } = allocate(settled.amountCents, charges);
  const displaced: PaymentRow[] = [];
  for (const holderId of new Set(parts.flatMap(part => part.charge.heldBy ?? []))) {
    const holder = await findPayment(scope, holderId);
    await abandonPayment(scope, holder, 'cancelled');
    displaced.push(holder);
  }
  return { ...(await receiveMoney(scope, settled, charges, arrival.leftover)), displaced };
}
