import type { StatementLayout } from '@benchpot/domain/contract/imports';

export interface ImportsTables {
  /** Holds hashes only: no name, account number or text of a bank statement is stored. */
  importedLines: {
    teamId: string;
    fingerprint: string;
    bookedOn: string;
    accountHash: string | null;
    paymentId: string | null;
    cashEntryId: string | null;
    /** The payment was recorded manually, and the import only recognised it. */
    isLink: boolean;
  };
  /** The rounds that roster imports created, so that a debt is brought forward only once. */
  broughtForwardRounds: { teamId: string; roundId: string };
  statementLayouts: StatementLayout & { teamId: string; signature: string };
}
