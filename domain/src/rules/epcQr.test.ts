import { expect, test } from 'vitest';
import { createEpcPayload } from './epcQr';

const transfer = {
  accountHolder: 'Veterans',
  iban: 'NL91ABNA0417164300',
  amountCents: 1250,
  currency: 'EUR',
  reference: 'RF18539007547034',
};

test('the payload keeps the empty BIC and purpose lines', () => {
  expect(createEpcPayload(transfer)).toBe(
    'BCD\n002\n1\nSCT\n\nVeterans\nNL91ABNA0417164300\nEUR12.50\n\nRF18539007547034',
  );
});

test('a line break in the account holder does not shift the IBAN', () => {
  const lines = createEpcPayload({ ...transfer, accountHolder: 'Old\r\nBoys' }).split('\n');
  expect(lines.slice(5, 7)).toEqual(['Old Boys', transfer.iban]);
});

test('the longest possible fields stay within 331 bytes', () => {
  const payload = createEpcPayload({
    ...transfer,
    accountHolder: '€'.repeat(70),
    iban: 'X'.repeat(34),
    amountCents: 99_999_999_999,
    reference: 'X'.repeat(25),
  });
  expect(new TextEncoder().encode(payload).length).toBeLessThanOrEqual(331);
});

test('other currencies have no payload', () => {
  expect(createEpcPayload({ ...transfer, currency: 'GBP' })).toBeNull();
});
