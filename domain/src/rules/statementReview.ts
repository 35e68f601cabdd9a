import type { ImportLine, StatementTransaction } from '../contract/imports';

/** What to do with a transaction: a member's payment or pay-back, or else a cash-book line. */
export interface Decision {
  isTicked: boolean;
  memberId: string | null;
  /** The title of the cash-book line. Empty for the default title. */
  title: string;
}

/** Only a certain match whose money is not in the pot yet starts out ticked. */
export const suggestDecision = ({ match, duplicate }: StatementTransaction): Decision => ({
  isTicked: match?.isCertain === true && !duplicate,
  memberId: match?.memberId ?? null,
  title: '',
});

export const isRecordable = ({ duplicate }: StatementTransaction) =>
  duplicate?.reason !== 'imported';

export const getCashKind = ({ amountCents }: StatementTransaction) =>
  amountCents > 0 ? 'income' : 'spending';

export const getSignedCents = ({ kind, amountCents }: ImportLine) =>
  kind === 'payment' || kind === 'income' ? amountCents : -amountCents;

/** Builds the `lines` and `links` of a confirmation. They carry no name or text from the bank. */
export function buildConfirmation(
  transactions: readonly StatementTransaction[],
  getDecision: (transaction: StatementTransaction) => Decision,
  defaultTitles: Record<'income' | 'spending', string>,
) {
  const lines: ImportLine[] = [];
  const links: { id: string; date: string; paymentId: string }[] = [];
  for (const transaction of transactions) {
    const { id, date, amountCents, accountHash, duplicate } = transaction;
    const { isTicked, memberId, title } = getDecision(transaction);
    const fields = { id, date, amountCents: Math.abs(amountCents) };
    if (isTicked && memberId) {
      lines.push({
        ...fields,
        kind: amountCents > 0 ? 'payment' : 'payback',
        memberId,
        accountHash,
      });
    } else if (isTicked) {
      const kind = getCashKind(transaction);
      lines.push({ ...fields, kind, title: title || defaultTitles[kind] });
    } else if (duplicate?.paymentId) {
      links.push({ id, date, paymentId: duplicate.paymentId });
    }
  }
  return { lines, links };
}
