import { sumOf } from '@benchpot/domain/rules/amounts';
import { allocate, unpaidCents } from '@benchpot/domain/rules/charges';
import type { LeftoverUse } from '@benchpot/domain/rules/payments';
import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { PaymentRow } from '../../db/tables/money';
import { conflict } from '../../refusals';
import { cancelLinkQueue } from '../payments/provider';
import { logActivity } from './activity';
import { findMemberCharges } from './charges';
import { dayUpToToday } from './lines';
import {
  getActivityColumns,
  listChargesToPay,
  getClosingColumns,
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

/** Starts a payment for what is unpaid on the charges. A charge is held by at most one. */
export async function holdCharges(scope: TeamScope, { memberId, chargeIds, method, status }: Hold) {
  const charges = await listChargesToPay(scope, memberId, chargeIds);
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

const releaseCharges = ({ db }: TeamScope, paymentId: string) =>
  db
    .updateTable('charges')
    .set({ heldBy: null, status: 'open' })
    .where('heldBy', '=', paymentId)
    .execute();

/** Deletes the payment and releases its charges. Has no effect unless its status is `reserved`. */
export async function deleteReservation(scope: TeamScope, paymentId: string) {
  const reservation = await scope.db
    .selectFrom('payments')
    .select('id')
    .where('id', '=', paymentId)
    .where('status', '=', 'reserved')
    .executeTakeFirst();
  if (!reservation) return;
  await releaseCharges(scope, paymentId);
  await scope.db.deleteFrom('payments').where('id', '=', paymentId).execute();
}

/**
 * Closes a pending payment without money, and reopens only the charges that it still holds. A link
 * is also cancelled at the provider. A reservation is deleted, because no user has seen it.
 */
export async function abandonPayment(
  scope: TeamScope,
  payment: PaymentRow,
  status: 'failed' | 'expired' | 'cancelled' | 'rejected',
  reason: string | null = null,
) {
  if (payment.status === 'reserved') return deleteReservation(scope, payment.id);
  if (payment.status !== 'pending') throw conflict('paymentNotPending');
  await releaseCharges(scope, payment.id);
  await scope.db
    .updateTable('payments')
    .set({ status, reason, ...getClosingColumns(scope) })
    .where('id', '=', payment.id)
    .execute();
  if (payment.providerRef) await cancelLinkQueue.add(scope, { providerRef: payment.providerRef });
  if (status === 'rejected') {
    await logActivity(scope, {
      action: 'payment_rejected',
      note: reason,
      ...getActivityColumns(payment),
    });
  }
}

export interface Settlement {
  /** The amount received, if it differs from the payment's `amountCents`. */
  amountCents?: number;
  paidOn?: string;
  leftover?: LeftoverUse;
}

/**
 * Marks a payment as succeeded, even if it was closed without money before. It pays those of its
 * charges that are still unpaid. Other pending payments that hold them are cancelled and returned
 * as `displaced`.
 */
export async function settlePayment(
  scope: TeamScope,
  payment: PaymentRow,
  settlement: Settlement = {},
) {
  if (payment.status === 'succeeded' || payment.status === 'reversed')
    throw conflict('paymentNotPending');
  await releaseCharges(scope, payment.id);
  const settled = await scope.db
    .updateTable('payments')
    .set({
      status: 'succeeded',
      amountCents: settlement.amountCents,
      paidOn: dayUpToToday(scope, settlement.paidOn, 'paidOn'),
      ...getClosingColumns(scope),
    })
    .where('id', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const charges = await findMemberCharges(scope, payment.memberId, payment.chargeIds);
  const { parts } = allocate(settled.amountCents, charges);
  const displaced: PaymentRow[] = [];
  for (const holderId of new Set(parts.flatMap(part => part.charge.heldBy ?? []))) {
    const holder = await findPayment(scope, holderId);
    await abandonPayment(scope, holder, 'cancelled');
    if (holder.status === 'pending') displaced.push(holder);
  }
  return { ...(await receiveMoney(scope, settled, charges, settlement.leftover)), displaced };
}
