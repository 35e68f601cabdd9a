import { isAnyOf, sumOrZero } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { ReceiptRow } from '../../db/tables/costs';
import { getCreditCents } from '../../services/money/credit';

/** The payer's net credit from the receipts. The entries of any previous payer sum to zero. */
export async function getCreditedCents({ db, team }: TeamScope, receiptIds: readonly string[]) {
  const { creditedCents } = await db
    .selectFrom('creditEntries')
    .select(sumOrZero('amountCents').as('creditedCents'))
    .where('teamId', '=', team.id)
    .where(isAnyOf('sourceId', receiptIds))
    .where('cause', '=', 'receipt')
    .executeTakeFirstOrThrow();
  return creditedCents;
}

/** The sum paid straight to the payer on the receipts' shares, without reversed payments. */
export async function getPaidDirectCents({ db, team }: TeamScope, receiptIds: readonly string[]) {
  const { paidDirectCents } = await db
    .selectFrom('charges')
    .innerJoin('allocations', 'allocations.chargeId', 'charges.id')
    .innerJoin('payments', 'payments.id', 'allocations.paymentId')
    .select(sumOrZero('allocations.amountCents').as('paidDirectCents'))
    .where('allocations.teamId', '=', team.id)
    .where('charges.teamId', '=', team.id)
    .where(isAnyOf('charges.sourceId', receiptIds))
    .where('payments.method', '=', 'direct')
    .where('payments.status', '=', 'succeeded')
    .executeTakeFirstOrThrow();
  return paidDirectCents;
}

/**
 * The payer's current credit, less what their later receipts account for. A pay-back names no
 * receipt, so it counts towards the oldest one first.
 */
export async function getCreditBeforeLaterReceipts(scope: TeamScope, receipt: ReceiptRow) {
  if (!receipt.paidBy) return 0;
  const creditCents = await getCreditCents(scope, receipt.paidBy);
  const laterReceipts = await scope.db
    .selectFrom('receipts')
    .select('id')
    .where('teamId', '=', scope.team.id)
    .where('paidBy', '=', receipt.paidBy)
    .where('seq', '>', receipt.seq)
    .execute();
  if (laterReceipts.length === 0) return creditCents;

  const laterIds = laterReceipts.map(({ id }) => id);
  const laterCreditedCents = await getCreditedCents(scope, laterIds);
  const laterPaidDirectCents = await getPaidDirectCents(scope, laterIds);
  return Math.max(0, creditCents - (laterCreditedCents - laterPaidDirectCents));
}
