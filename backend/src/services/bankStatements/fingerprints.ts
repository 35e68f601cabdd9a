import { createHash } from 'node:crypto';
import type { TeamRow } from '../../db/tables/teams';
import { toKeyword } from '../files/tableRows';
import type { BankTransaction } from './types';

const HASH_LENGTH = 22;

export const hashValues = (values: readonly unknown[]) =>
  createHash('sha256').update(JSON.stringify(values)).digest('base64url').slice(0, HASH_LENGTH);

/**
 * Gives each transaction an id that an overlapping statement reproduces. Identical transactions are
 * numbered, so each of them has its own. The team's id salts every hash.
 */
export function addFingerprints(
  transactions: readonly BankTransaction[],
  team: Pick<TeamRow, 'id' | 'iban'>,
) {
  const ownAccount = toKeyword(team.iban ?? '');
  const occurrenceCounts = new Map<string, number>();
  return transactions.map(({ date, amountCents, name, text, bankReference = '', ...party }) => {
    const account = toKeyword(party.account);
    const content = [date, amountCents, account, toKeyword(name + text), bankReference].join();
    const occurrence = (occurrenceCounts.get(content) ?? 0) + 1;
    occurrenceCounts.set(content, occurrence);
    const id = hashValues([team.id, content, occurrence]);
    const isOtherAccount = /[1-9]/.test(account) && account !== ownAccount;
    const accountHash = isOtherAccount ? hashValues([team.id, account]) : null;
    return { id, date, amountCents, name, text, accountHash };
  });
}

export type FingerprintedTransaction = ReturnType<typeof addFingerprints>[number];
