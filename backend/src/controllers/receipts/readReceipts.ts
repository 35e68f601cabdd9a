import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { mayChangeReceipt } from '@benchpot/domain/rules/receipts';
import { getOwnShareCents } from '@benchpot/domain/rules/splits';
import { sql } from 'kysely';
import { afterCursor, isAnyOf, PAGE_LIMIT, toPage } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { found } from '../../refusals';
import { collapseFormerMembers, listShares, selectShareProgress } from '../../services/shares';
import { handle } from '../handler';
import { getCreditBeforeLaterReceipts, getCreditedCents, getPaidDirectCents } from './payerCredit';
import { buildSplit, getLinkedEventId, hasPayment, listParts, selectReceipts } from './queries';

const selectSummaries = (scope: TeamScope) =>
  selectReceipts(scope).select([
    sql<number>`(select count(*) from receipt_parts
      where team_id = receipts.team_id and receipt_id = receipts.id)`.as('participantCount'),
    sql<string | null>`(select id from receipt_photos
      where team_id = receipts.team_id and receipt_id = receipts.id)`.as('photoId'),
  ]);

export const listReceipts = handle(receiptsContract.list, async (scope, { cursor }) => {
  const rows = await selectSummaries(scope)
    .where(afterCursor(cursor, 'paidOn', 'seq'))
    .orderBy('paidOn', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return toPage(rows, row => [row.paidOn, row.seq]);
});

export const getReceipt = handle(receiptsContract.get, async (scope, { receiptId }) => {
  const receipt = found(
    await selectSummaries(scope).where('id', '=', receiptId).executeTakeFirst(),
  );
  const parts = await listParts(scope, receiptId);
  const chargedParts = parts.filter(part => part.chargeId);
  // Charges that an edit replaced belong to no part.
  const chargeIds = chargedParts.flatMap(part => part.chargeId ?? []);
  const shares = (await listShares(scope, receiptId)).filter(share => chargeIds.includes(share.id));
  const progress = await selectShareProgress(scope)
    .where(isAnyOf('charges.id', chargeIds))
    .executeTakeFirstOrThrow();
  const { rows, formerMembers } = collapseFormerMembers(scope, shares);
  const creditedCents = await getCreditedCents(scope, [receiptId]);
  const paidDirectCents = progress.paidCents > 0 ? await getPaidDirectCents(scope, [receiptId]) : 0;
  const availableCreditCents = await getCreditBeforeLaterReceipts(scope, receipt);
  return {
    ...receipt,
    shares: rows,
    formerMembers,
    progress,
    eventId: getLinkedEventId(shares),
    split: mayChangeReceipt(scope, receipt) ? buildSplit(receipt.splitMode, parts) : null,
    ownShareCents: getOwnShareCents(receipt.paidBy, parts),
    creditedCents,
    paidDirectCents,
    openCreditCents: Math.min(Math.max(0, creditedCents - paidDirectCents), availableCreditCents),
    isLocked: shares.some(hasPayment),
    hasAdjustedShares: progress.chargedCents !== sumOf(chargedParts, part => part.amountCents),
  };
});
