import { DAYS_TO_PAY_A_SHARE } from '@benchpot/domain/rules/charges';
import { addDays } from '@benchpot/domain/rules/days';
import { getOwnShareCents, type SplitPart } from '@benchpot/domain/rules/splits';
import type { TeamScope } from '../../db/scope';
import type { ReceiptRow } from '../../db/tables/costs';
import { addCashLine } from '../../services/money/cashBook';
import { createCharges } from '../../services/money/charges';
import { changeCredit } from '../../services/money/credit';
import { notify, type Notice } from '../../services/notices/notify';
import { getCreditedCents } from './payerCredit';

export interface ReceiptState {
  receipt: ReceiptRow;
  parts: SplitPart[];
  eventId: string | null;
}

export const buildReceiptNotice = (
  { id, title }: ReceiptRow,
  { kind, to, params }: Pick<Notice, 'kind' | 'to' | 'params'>,
): Notice => ({
  kind,
  to,
  category: 'rounds',
  params: { title, ...params },
  path: `receipts/${id}`,
});

/**
 * Posts only the difference from the current credit. Reversing it in full and posting it again
 * would create an "owed back" charge for a payer who has already been paid back.
 */
export async function setPayerCredit(scope: TeamScope, receipt: ReceiptRow, creditCents: number) {
  if (!receipt.paidBy) return;
  await changeCredit(scope, {
    memberId: receipt.paidBy,
    amountCents: creditCents - (await getCreditedCents(scope, [receipt.id])),
    cause: 'receipt',
    sourceId: receipt.id,
    subject: receipt.title,
  });
}

/** Posts the total as spending if the kitty paid the receipt. */
export async function postSpending(scope: TeamScope, receipt: ReceiptRow) {
  if (receipt.paidBy) return;
  await addCashLine(scope, {
    kind: 'spending',
    amountCents: receipt.totalCents,
    title: receipt.title,
    bookedOn: receipt.paidOn,
    sourceId: receipt.id,
  });
}

/** Stores `parts`, charges everyone but the payer, credits the payer and notifies them all. */
export async function postParts(scope: TeamScope, { receipt, parts, eventId }: ReceiptState) {
  const { id: receiptId, teamId, paidBy } = receipt;
  const dueOn = addDays(scope.today, DAYS_TO_PAY_A_SHARE);
  const charges = await createCharges(
    scope,
    parts
      .filter(part => part.memberId !== paidBy && part.amountCents > 0)
      .map(({ memberId, amountCents }) => ({
        memberId,
        amountCents,
        // Shares of a receipt that the kitty paid count as collected, like a round.
        kind: paidBy ? 'receipt_share' : 'round',
        payeeId: paidBy,
        sourceId: receiptId,
        reason: receipt.title,
        dueOn,
        eventId,
      })),
  );
  const chargeIds = new Map(charges.map(charge => [charge.memberId, charge.id]));
  const rows = parts.map(part => ({
    ...part,
    teamId,
    receiptId,
    chargeId: chargeIds.get(part.memberId),
  }));
  if (rows.length > 0) await scope.db.insertInto('receiptParts').values(rows).execute();

  const creditCents = receipt.totalCents - getOwnShareCents(paidBy, parts);
  await setPayerCredit(scope, receipt, creditCents);
  await notify(
    scope,
    ...charges.map(({ memberId, amountCents }) =>
      buildReceiptNotice(receipt, {
        kind: 'receiptShared',
        to: [memberId],
        params: { amount: amountCents, dueOn },
      }),
    ),
    buildReceiptNotice(receipt, {
      kind: 'receiptCredited',
      to: paidBy && creditCents > 0 ? [paidBy] : [],
      params: { amount: creditCents },
    }),
  );
}
