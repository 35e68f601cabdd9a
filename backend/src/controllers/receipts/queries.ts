import { sumOf } from '@benchpot/domain/rules/amounts';
import { mayChangeReceipt } from '@benchpot/domain/rules/receipts';
import type { SplitMode, SplitPart } from '@benchpot/domain/rules/splits';
import { sumOrZero } from '../../db/expressions';
import type { MemberScope, TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { forbidden, found } from '../../refusals';

export const selectReceipts = ({ db, team }: TeamScope) =>
  db.selectFrom('receipts').selectAll('receipts').where('receipts.teamId', '=', team.id);

export async function findChangeableReceipt(scope: MemberScope, receiptId: string) {
  const receipt = found(await selectReceipts(scope).where('id', '=', receiptId).executeTakeFirst());
  if (!mayChangeReceipt(scope, receipt)) throw forbidden();
  return receipt;
}

export const listParts = ({ db, team }: TeamScope, receiptId: string) =>
  db
    .selectFrom('receiptParts')
    .selectAll()
    .where('teamId', '=', team.id)
    .where('receiptId', '=', receiptId)
    .execute();

/** The payer's net credit from the receipt. The entries of any previous payer sum to zero. */
export async function getCreditedCents({ db, team }: TeamScope, receiptId: string) {
  const { creditedCents } = await db
    .selectFrom('creditEntries')
    .select(sumOrZero('amountCents').as('creditedCents'))
    .where('teamId', '=', team.id)
    .where('sourceId', '=', receiptId)
    .where('cause', '=', 'receipt')
    .executeTakeFirstOrThrow();
  return creditedCents;
}

/** The sum paid straight to the payer on the receipt's shares, without reversed payments. */
export async function getPaidDirectCents({ db, team }: TeamScope, receiptId: string) {
  const { paidDirectCents } = await db
    .selectFrom('charges')
    .innerJoin('allocations', 'allocations.chargeId', 'charges.id')
    .innerJoin('payments', 'payments.id', 'allocations.paymentId')
    .select(sumOrZero('allocations.amountCents').as('paidDirectCents'))
    .where('allocations.teamId', '=', team.id)
    .where('charges.teamId', '=', team.id)
    .where('charges.sourceId', '=', receiptId)
    .where('payments.method', '=', 'direct')
    .where('payments.status', '=', 'succeeded')
    .executeTakeFirstOrThrow();
  return paidDirectCents;
}

export const hasPayment = (share: Pick<ChargeRow, 'paidCents' | 'heldBy'>) =>
  share.paidCents > 0 || share.heldBy !== null;

/** The event is stored on the shares, not on the receipt. */
export const getLinkedEventId = (shares: readonly Pick<ChargeRow, 'status' | 'eventId'>[]) =>
  shares.find(share => share.status !== 'void')?.eventId ?? null;

/** Rebuilds the `split` input from its parts, in a canonical form that can be compared. */
export function buildSplit(mode: SplitMode, parts: readonly SplitPart[]) {
  const memberIds = [...new Set(parts.map(part => part.memberId))].sort();
  const sumByMember = (field: 'amountCents' | 'weight') =>
    memberIds
      .map(id => [id, sumOf(parts, part => (part.memberId === id ? part[field] : 0))] as const)
      .filter(([, sum]) => sum > 0);
  const amounts = Object.fromEntries(mode === 'custom' ? sumByMember('amountCents') : []);
  return {
    mode,
    // A member without a custom amount takes no part, so a change of mode must not charge them.
    memberIds: mode === 'custom' ? Object.keys(amounts) : memberIds,
    amounts,
    weights: Object.fromEntries(mode === 'shares' ? sumByMember('weight') : []),
  };
}
