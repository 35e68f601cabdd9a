import { toDecimalText } from './amounts';

interface Transfer {
  accountHolder: string;
  iban: string;
  amountCents: number;
  currency: string;
  /** An ISO 11649 RF reference. */
  reference: string;
}

/** Returns the EPC069-12 QR payload, or null when `currency` is not EUR. */
export function createEpcPayload(transfer: Transfer): string | null {
  if (transfer.currency !== 'EUR') return null;
  const fields = {
    serviceTag: 'BCD',
    // Version 002 allows an empty BIC.
    version: '002',
    utf8CharacterSet: '1',
    identification: 'SCT',
    bic: '',
    // A line break in the name would shift every later field.
    name: transfer.accountHolder.replace(/\s+/g, ' '),
    iban: transfer.iban,
    amount: `EUR${toDecimalText(transfer.amountCents, 'EUR')}`,
    purpose: '',
    structuredReference: transfer.reference,
  };
  return Object.values(fields).join('\n');
}
