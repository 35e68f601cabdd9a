import { sumOf } from '@benchpot/domain/rules/amounts';
import { mayChangeReceipt } from '@benchpot/domain/rules/receipts';
import type { SplitMode, SplitPart } from '@benchpot/domain/rules/splits';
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
