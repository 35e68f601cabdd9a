import type {
  ExcludedLine,
  StatementPreview,
  StatementTransaction,
} from '@benchpot/domain/contract/imports';
import { toDecimalText } from '@benchpot/domain/rules/amounts';
import { foldText } from '@benchpot/domain/rules/names';

/** In the order of the list: what needs the admin's attention comes first. */
export const REVIEW_GROUPS = ['guessed', 'matched', 'other', 'duplicate', 'excluded'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];
export type ReviewFilter = ReviewGroup | 'all';

export type ReviewItem = { id: string; group: ReviewGroup; searchText: string } & (
  { transaction: StatementTransaction } | { excludedLine: ExcludedLine }
);

function getGroup({ match, duplicate }: StatementTransaction): ReviewGroup {
  if (duplicate) return 'duplicate';
  if (!match) return 'other';
  return match.isCertain ? 'matched' : 'guessed';
}

/** Also makes "12,50" equal to "12.50". */
export const toSearchText = (text: string) => foldText(text).replace(/,/g, '.');

export function listReviewItems(
  { transactions, excludedLines }: StatementPreview,
  currency: string,
) {
  const items: ReviewItem[] = [
    ...transactions.map(transaction => {
      const { id, name, text, amountCents } = transaction;
      const searchText = toSearchText(`${name} ${text} ${toDecimalText(amountCents, currency)}`);
      return { id, group: getGroup(transaction), searchText, transaction };
    }),
    ...excludedLines.map((excludedLine, index) => ({
      id: String(index),
      group: 'excluded' as const,
      searchText: toSearchText(`${excludedLine.name} ${excludedLine.text} ${excludedLine.amount}`),
      excludedLine,
    })),
  ];
  return REVIEW_GROUPS.flatMap(group => items.filter(item => item.group === group));
}
