import { isAdmin, may, type Standing } from './permissions';
import type { SplitMode } from './splits';

interface ReceiptTerms {
  paidBy: string | null;
  splitMode: SplitMode;
}

/** A member may enter only a receipt that they paid, and may not commit the kitty's money. */
export const mayEnterReceipt = (standing: Standing, { paidBy, splitMode }: ReceiptTerms) =>
  isAdmin(standing) ||
  (may(standing, 'addReceipts') && paidBy === standing.actor.id && splitMode !== 'kitty');

export const mayChangeReceipt = (
  standing: Standing,
  receipt: ReceiptTerms & { createdBy: string | null },
) =>
  isAdmin(standing) ||
  (receipt.createdBy === standing.actor.id && mayEnterReceipt(standing, receipt));
