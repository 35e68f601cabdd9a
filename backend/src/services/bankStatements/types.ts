import type { ExcludedLine } from '@benchpot/domain/contract/imports';

/** A booked movement of money in the team's currency. */
export interface BankTransaction {
  date: string;
  /** Positive for incoming money. */
  amountCents: number;
  /** The other party. */
  name: string;
  /** The other party's account number, or empty. */
  account: string;
  text: string;
  /** The bank's own id for it, where the format has one. */
  bankReference?: string;
}

export type StatementLine = BankTransaction | ExcludedLine;

export interface StatementContext {
  currency: string;
  today: string;
}

export const isExcluded = (line: StatementLine): line is ExcludedLine => 'reason' in line;
