import type { StatementTransaction } from '@benchpot/domain/contract/imports';
import type { DuplicateReason } from '@benchpot/domain/rules/imports';
import { millisecondsInDay } from 'date-fns/constants';
import { groupBy } from '../../support/groupBy';
import type { ImportedLine, PotEntry } from './history';
import { classifyInternalTransfer } from './internalTransfers';

type Duplicate = NonNullable<StatementTransaction['duplicate']>;

interface History {
  importedLines: readonly ImportedLine[];
  potEntries: readonly PotEntry[];
  openingDate: string | null;
}

interface Candidate extends PotEntry {
  isImported: boolean;
}

// A manual entry is dated when the admin paid or noticed it, which is not when the bank booked it.
const MAX_DAYS_BEFORE_BANK = 7;
const MAX_DAYS_AFTER_BANK = 21;
// Two exports of one transaction can differ by booking date and value date.
const MAX_DAYS_BETWEEN_EXPORTS = 3;

const DAY_OFFSETS = Array.from(
  { length: MAX_DAYS_BEFORE_BANK + 1 + MAX_DAYS_AFTER_BANK },
  (_, index) => MAX_DAYS_AFTER_BANK - index,
).sort((a, b) => Math.abs(a) - Math.abs(b));

/**
 * The pairing passes, strongest evidence first. Each gives a key for both sides; a transaction and
 * an entry can pair when their keys are equal and not null.
 */
const PASSES: readonly {
  getTransactionKey: (transaction: StatementTransaction) => string | null;
  getEntryKey: (entry: Candidate) => string | null;
}[] = [
  {
    getTransactionKey: ({ match }) => match?.memberId ?? null,
    getEntryKey: entry => entry.memberId,
  },
  {
    getTransactionKey: ({ match }) => (match?.isCertain ? null : 'anyone'),
    getEntryKey: () => 'anyone',
  },
  {
    getTransactionKey: () => 'noMember',
    getEntryKey: entry => (entry.memberId ? null : 'noMember'),
  },
];

const getDayNumber = (date: string) => Date.parse(date) / millisecondsInDay;

const createDuplicate = (reason: DuplicateReason, date: string | null = null): Duplicate => ({
  reason,
  date,
  paymentId: null,
});

/** Pairs transactions one to one with entries of the same amount, nearest dates first. */
function pairEntries(transactions: readonly StatementTransaction[], entries: readonly Candidate[]) {
  const pairs = new Map<StatementTransaction, Candidate>();
  const unpairedEntries = new Set(entries);
  for (const { getTransactionKey, getEntryKey } of PASSES) {
    const entriesByKey = groupBy(unpairedEntries, entry =>
      [getEntryKey(entry), entry.amountCents, getDayNumber(entry.date), entry.isImported].join(),
    );
    const amounts = new Set([...unpairedEntries].map(entry => entry.amountCents));
    const eligibleTransactions = transactions.filter(
      transaction => amounts.has(transaction.amountCents) && getTransactionKey(transaction),
    );
    for (const offset of DAY_OFFSETS) {
      for (const transaction of eligibleTransactions.filter(candidate => !pairs.has(candidate))) {
        const { amountCents, date } = transaction;
        const key = [
          getTransactionKey(transaction),
          amountCents,
          getDayNumber(date) + offset,
        ].join();
        const takeEntry = (isImported: boolean) => entriesByKey.get(`${key},${isImported}`)?.pop();
        const entry =
          (Math.abs(offset) <= MAX_DAYS_BETWEEN_EXPORTS && takeEntry(true)) || takeEntry(false);
        if (!entry) continue;
        pairs.set(transaction, entry);
        unpairedEntries.delete(entry);
      }
    }
  }
  return pairs;
}

/**
 * Lists the entries that no fingerprint in this statement accounts for: manual ones, and imported
 * ones from the statement's period, which another file format describes in other words.
 */
function listCandidates(transactions: readonly StatementTransaction[], history: History) {
  const fingerprints = new Set(transactions.map(transaction => transaction.id));
  const dates = transactions.map(transaction => transaction.date).sort();
  const [firstDate = '', lastDate = ''] = [dates.at(0), dates.at(-1)];
  const linesByEntryId = new Map(history.importedLines.map(line => [line.entryId, line]));
  return history.potEntries.flatMap((entry): Candidate[] => {
    const line = linesByEntryId.get(entry.id);
    if (!line) return [{ ...entry, isImported: false }];
    const isInPeriod = line.bookedOn >= firstDate && line.bookedOn <= lastDate;
    if (!isInPeriod || fingerprints.has(line.fingerprint)) return [];
    return [{ ...entry, date: line.bookedOn, isImported: true }];
  });
}

function describeImportedLine({ isReversed, isLink, entryDate }: ImportedLine) {
  if (isReversed) return createDuplicate('reversed', entryDate);
  return createDuplicate(isLink ? 'enteredByHand' : 'imported', entryDate);
}

function describePair({ match }: StatementTransaction, entry: Candidate): Duplicate {
  if (entry.isImported) return createDuplicate('similarImported', entry.date);
  const isSamePayer = match?.isCertain && match.memberId === entry.memberId;
  return { reason: 'enteredByHand', date: entry.date, paymentId: isSamePayer ? entry.id : null };
}

/** Sets `duplicate` on each transaction whose money is, or may be, in the pot already. */
export function markDuplicates(transactions: readonly StatementTransaction[], history: History) {
  const { importedLines, openingDate } = history;
  const linesByFingerprint = new Map(importedLines.map(line => [line.fingerprint, line]));
  const pairs = pairEntries(
    transactions.filter(transaction => {
      const line = linesByFingerprint.get(transaction.id);
      return (!line || line.isReversed) && !classifyInternalTransfer(transaction);
    }),
    listCandidates(transactions, history),
  );

  function findDuplicate(transaction: StatementTransaction) {
    const entry = pairs.get(transaction);
    if (entry) return describePair(transaction, entry);
    const line = linesByFingerprint.get(transaction.id);
    if (line) return describeImportedLine(line);
    const internalTransfer = classifyInternalTransfer(transaction);
    if (internalTransfer) return createDuplicate(internalTransfer);
    const isBeforeOpening =
      openingDate && transaction.date < openingDate && !transaction.match?.isCertain;
    return isBeforeOpening ? createDuplicate('beforeOpening', openingDate) : null;
  }

  return transactions.map(transaction => ({
    ...transaction,
    duplicate: findDuplicate(transaction),
  }));
}
