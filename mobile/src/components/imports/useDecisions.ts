import type { StatementTransaction } from '@benchpot/domain/contract/imports';
import { suggestDecision, type Decision } from '@benchpot/domain/rules/statementReview';
import { useCallback, useState } from 'react';

// An edit lapses when a newer preview finds that the transaction is a duplicate.
const getEditKey = ({ id, duplicate }: StatementTransaction) => `${id} ${duplicate?.reason ?? ''}`;

/** Holds the admin's edits on top of the suggested decisions. */
export function useDecisions() {
  const [edits, setEdits] = useState<ReadonlyMap<string, Decision>>(new Map());
  const getDecision = useCallback(
    (transaction: StatementTransaction) =>
      edits.get(getEditKey(transaction)) ?? suggestDecision(transaction),
    [edits],
  );

  function updateDecisions(
    transactions: readonly StatementTransaction[],
    change: Partial<Decision>,
  ) {
    const nextEdits = new Map(edits);
    for (const transaction of transactions) {
      nextEdits.set(getEditKey(transaction), { ...getDecision(transaction), ...change });
    }
    setEdits(nextEdits);
  }

  return {
    getDecision,
    updateDecisions,
    hasEdits: edits.size > 0,
    clearEdits: () => setEdits(new Map()),
  };
}

export type Decisions = ReturnType<typeof useDecisions>;
