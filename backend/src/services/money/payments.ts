import { sumOf } from '@benchpot/domain/rules/amounts';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import {
  getPaymentLimit,
  type LeftoverUse,
  type RecordedMethod,
} from '@benchpot/domain/rules/payments';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow, PaymentRow } from '../../db/tables/money';
import { conflict, found, invalidField } from '../../refusals';
import { logActivity } from './activity';
import { allocatePayment, undoAllocations } from './allocations';
import { movePot, reverseCashFrom } from './cashBook';
import { excuseCharges } from './chargeChanges';
import { listChargesBySource, findMemberCharges, listPayableCharges, requireOpen } from './charges';
import { changeCredit, getCreditCents } from './credit';
import { dayUpToToday, stampOf } from './lines';

export const findPayment = async ({ db, team }: TeamScope, paymentId: string) =>
  found(
    await db
      .selectFrom('payments')
      .selectAll()
      .where('teamId', '=', team.id)
      .where('id', '=', paymentId)
      .executeTakeFirst(),
  );

type NewPayment = Pick<PaymentRow, 'memberId' | 'method' | 'status' | 'amountCents'> &
  Partial<Pick<PaymentRow, 'paidOn' | 'note' | 'payeeId'>>;

export const getClosingColumns = ({ now, actor }: TeamScope) => ({
  closedAt: now,
  closedBy: actor?.id ?? null,
});

export const insertPayment = (
  scope: TeamScope,
  payment: NewPayment,
  chargeIds: readonly string[] = [],
) =>
  scope.db
    .insertInto('payments')
    .values({
      paidOn: scope.today,
      ...payment,
      ...stampOf(scope),
      ...(payment.status === 'succeeded' && getClosingColumns(scope)),
      chargeIds: [...chargeIds],
    })
    .returningAll()
    .executeTakeFirstOrThrow();

export const getActivityColumns = ({ id, memberId, amountCents }: PaymentRow) => ({
  subjectId: id,
  memberId,
  amountCents,
});

/** Money has reached the pot: it pays the charges, and the rest is credit or a donation. */
export async function receiveMoney(
  scope: TeamScope,
  payment: PaymentRow,
  charges: readonly ChargeRow[],
  leftover: LeftoverUse = 'credit',
) {
  const leftoverCents = await allocatePayment(scope, payment, charges);
  const donatedCents = leftover === 'donation' ? leftoverCents : 0;
  const origin = { memberId: payment.memberId, sourceId: payment.id };
  const bookedOn = payment.paidOn;

  if (payment.amountCents > donatedCents) {
    await movePot(scope, {
      ...origin,
      bookedOn,
      kind: 'payment',
      amountCents: payment.amountCents - donatedCents,
    });
  }
  if (donatedCents > 0) {
    await movePot(scope, { ...origin, bookedOn, kind: 'donation', amountCents: donatedCents });
    await scope.db
      .updateTable('payments')
      .set({ donatedCents })
      .where('id', '=', payment.id)
      .execute();
  }
  await changeCredit(scope, {
    ...origin,
    cause: 'overpayment',
    amountCents: leftoverCents - donatedCents,
  });
  await logActivity(scope, { action: 'payment_received', ...getActivityColumns(payment) });
  return { ...payment, donatedCents, leftoverCents };
}

/** The ticked charges, which must be open, or else everything payable, oldest first. */
export async function listChargesToPay(
  scope: TeamScope,
  memberId: string,
  chargeIds?: readonly string[],
) {
  if (!chargeIds?.length) return listPayableCharges(scope, memberId);
  const charges = await findMemberCharges(scope, memberId, chargeIds);
  await requireOpen(scope, charges);
  return charges;
}

interface ReceivedMoney {
  memberId: string;
  amountCents: number;
  method: RecordedMethod;
  paidOn?: string;
  chargeIds?: readonly string[];
  leftover?: LeftoverUse;
  note?: string | null;
}

/** Records cash or a transfer that an admin has received. */
export async function recordPayment(scope: TeamScope, received: ReceivedMoney) {
  const { memberId, amountCents, method, note, chargeIds, leftover } = received;
  const paidOn = dayUpToToday(scope, received.paidOn, 'paidOn');
  const charges = await listChargesToPay(scope, memberId, chargeIds);
  const { currency } = scope.team;
  const limit = getPaymentLimit(currency, sumOf(charges, unpaidCents));
  if (amountCents > limit) throw invalidField('amountCents', 'amountTooLarge', { limit, currency });
  const payment = await insertPayment(
    scope,
    { memberId, amountCents, method, note, paidOn, status: 'succeeded' },
    chargeIds,
  );
  return receiveMoney(scope, payment, charges, leftover);
}

/** Pays a member's own charges from their credit, as far as it goes. No money moves. */
export async function payWithCredit(
  scope: TeamScope,
  memberId: string,
  chargeIds?: readonly string[],
) {
  const credit = await getCreditCents(scope, memberId);
  if (credit === 0) throw conflict('noCredit');
  const charges = await listChargesToPay(scope, memberId, chargeIds);
  const amountCents = Math.min(credit, sumOf(charges, unpaidCents));
  if (amountCents === 0) throw conflict('nothingOwed');

  const payment = await insertPayment(
    scope,
    { memberId, amountCents, method: 'credit', status: 'succeeded' },
    chargeIds,
  );
  await allocatePayment(scope, payment, charges);
  await changeCredit(scope, {
    memberId,
    amountCents: -amountCents,
    cause: 'used',
    sourceId: payment.id,
  });
  await logActivity(scope, { action: 'credit_used', ...getActivityColumns(payment) });
  return payment;
}

/** A share went straight to whoever fronted the receipt. The pot is untouched. */
export async function payStraightToPayer(scope: TeamScope, share: ChargeRow) {
  const { memberId, payeeId, reason } = share;
  if (!payeeId) throw conflict('notAShare');
  await requireOpen(scope, [share]);
  const amountCents = unpaidCents(share);
  const payment = await insertPayment(
    scope,
    { memberId, payeeId, amountCents, method: 'direct', status: 'succeeded' },
    [share.id],
  );
  await allocatePayment(scope, payment, [share]);
  await changeCredit(scope, {
    memberId: payeeId,
    amountCents: -amountCents,
    cause: 'paid_direct',
    sourceId: payment.id,
    subject: reason,
  });
  await logActivity(scope, {
    action: 'paid_direct',
    subject: reason,
    ...getActivityColumns(payment),
  });
  return { ...payment, payeeId };
}

/**
 * Voids the `owed_back` charges that a direct payment created for its payee, unless they are held
 * or paid in part or in full. Returns their sum.
 */
async function voidOwedBackCharges(scope: TeamScope, paymentId: string, reason: string) {
  const charges = (await listChargesBySource(scope, paymentId)).filter(
    charge => charge.paidCents === 0 && !charge.heldBy,
  );
  await excuseCharges(scope, charges, reason);
  return sumOf(charges, charge => charge.amountCents);
}

/** Undoes the effects of a succeeded payment. Its row stays, with the status `reversed`. */
export async function reversePayment(scope: TeamScope, payment: PaymentRow, reason: string) {
  if (payment.status !== 'succeeded') throw conflict('notReversible');
  const { id, memberId, payeeId, amountCents } = payment;
  await scope.db
    .updateTable('payments')
    .set({ status: 'reversed', reason, reversedAt: scope.now, reversedBy: scope.actor?.id ?? null })
    .where('id', '=', id)
    .execute();
  const reopenedCents = await undoAllocations(scope, payment);
  await reverseCashFrom(scope, id, reason);

  // The part that is neither allocated nor donated became credit, as an overpayment or an excuse.
  const creditGainedCents = amountCents - reopenedCents - payment.donatedCents;
  const creditSpentCents = payment.method === 'credit' ? amountCents : 0;
  const reversal = { cause: 'reversal', sourceId: id, subject: reason } as const;
  await changeCredit(scope, {
    ...reversal,
    memberId,
    amountCents: creditSpentCents - creditGainedCents,
  });
  if (payeeId) {
    const voidedCents = await voidOwedBackCharges(scope, id, reason);
    await changeCredit(scope, {
      ...reversal,
      memberId: payeeId,
      amountCents: amountCents - voidedCents,
    });
  }
  await logActivity(scope, {
    action: 'payment_reversed',
    note: reason,
    ...getActivityColumns(payment),
  });
}
