import { isValidIBAN } from 'ibantools';
import type { BankTransaction } from './types';

const NAME_LABEL = 'Naam|Name|Auftraggeber|Zahlungspflichtiger|Empf.nger|Absender';
const NEXT_LABEL =
  'Omschrijving|Description|Kenmerk|Machtiging|Buchungstext|Verwendungszweck|Zahlungsreferenz|Mitteilungen|Reference|Kto/IBAN|IBAN';
const LABELLED_NAME = new RegExp(
  `\\b(?:${NAME_LABEL}): ?(.{1,70}?) ?(?:(?:${NEXT_LABEL}):|$)`,
  'i',
);
const SWIFT_NAME = /\/NAME\/([^/]{1,70})/;
const IBAN = /\b[A-Z]{2}\d\d[A-Z\d]{11,30}\b/g;

/** Fills in the other party from the description, for banks that have no columns for it. */
export function extractParty(transaction: BankTransaction): BankTransaction {
  const { name, account, text } = transaction;
  return {
    ...transaction,
    name: name || ((LABELLED_NAME.exec(text) ?? SWIFT_NAME.exec(text))?.[1] ?? ''),
    account: account || (text.match(IBAN)?.find(candidate => isValidIBAN(candidate)) ?? ''),
  };
}
