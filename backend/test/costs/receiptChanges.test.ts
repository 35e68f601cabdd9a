import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { membersContract } from '@benchpot/domain/contract/members';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  buildReceipt,
  claimTransfer,
  getBalances,
  getCredits,
  getFigures,
  listOwnCharges,
  recordCash,
} from './support';

const ZERO_FIGURES = { outstandingCents: 0, creditCents: 0, potCents: 0 };

const server = useServer();
let ada: Player, ben: Player, cem: Player;
let receiptId: string;

// Ben paid 10.00 for Ada and Cem.
beforeEach(async () => {
  [ada, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
  receiptId = (await ada.call(receiptsContract.create, buildReceipt(ben, [ada, cem]))).id;
});

async function updateReceipt(changes: object = {}) {
  const stored = await ada.call(receiptsContract.get, { receiptId });
  return ada.call(receiptsContract.update, { ...stored, receiptId, ...changes });
}

const voidReceipt = () => ada.call(receiptsContract.void, { receiptId });

async function voidCemsShare(bearer: 'payer' | 'kitty') {
  const [share] = await listOwnCharges(cem);
  await ada.call(chargesContract.void, { chargeId: share.id, bearer });
}

test('a new total replaces the shares and the credit', async () => {
  await updateReceipt({ totalCents: 3000 });
  expect(await getBalances(ada)).toEqual({ Ada: 1500, Cem: 1500 });
  expect(await getCredits(ada)).toEqual({ Ben: 3000 });
});

test("the payer's ledger marks the credit from a higher total as a change", async () => {
  await updateReceipt({ totalCents: 3000 });
  const { items } = await ada.call(ledgerContract.list, {
    memberId: ben.memberId,
    filter: 'credit',
  });
  expect(items).toMatchObject([
    { credit: { amountCents: 2000, isReceiptChange: true } },
    { credit: { amountCents: 1000, isReceiptChange: false } },
  ]);
});

test('the detail omits the shares that an edit replaced', async () => {
  await updateReceipt({ totalCents: 3000 });
  const { shares } = await ada.call(receiptsContract.get, { receiptId });
  expect(shares.map(share => share.amountCents)).toEqual([1500, 1500]);
});

test('a stored custom split omits the members without an amount', async () => {
  const memberIds = [ada.memberId, cem.memberId];
  await updateReceipt({ split: { mode: 'custom', memberIds, amounts: { [cem.memberId]: 1000 } } });
  const { split } = await ada.call(receiptsContract.get, { receiptId });
  expect(split?.memberIds).toEqual([cem.memberId]);
});

test('a new payer takes over the credit', async () => {
  await updateReceipt({ paidBy: cem.memberId });
  expect(await getCredits(ada)).toEqual({ Cem: 500 });
});

test('a new title renames the existing shares', async () => {
  const [share] = await listOwnCharges(cem);
  await updateReceipt({ title: 'Pizza' });
  expect(await listOwnCharges(cem)).toEqual([{ ...share, reason: 'Pizza' }]);
});

test('raising the total after a pay-back credits only the difference', async () => {
  await ada.call(bookkeepingContract.payBack, { memberId: ben.memberId, amountCents: 1000 });
  await updateReceipt({ totalCents: 1200 });
  expect(await getCredits(ada)).toEqual({ Ben: 200 });
});

test('saving after the payer and a participant were removed changes nothing', async () => {
  for (const { memberId } of [ben, cem]) await ada.call(membersContract.remove, { memberId });
  const expected = await ada.call(receiptsContract.get, { receiptId });
  await updateReceipt();
  expect(await ada.call(receiptsContract.get, { receiptId })).toEqual(expected);
});

test('a part-paid share blocks an edit', async () => {
  await recordCash(ada, cem, 100);
  await expect(updateReceipt({ totalCents: 900 })).rejects.toMatchObject({ code: 'receiptLocked' });
});

test('a processing share blocks voiding', async () => {
  await claimTransfer(cem);
  await expect(voidReceipt()).rejects.toMatchObject({ code: 'receiptLocked' });
});

test('voiding removes the shares and the credit', async () => {
  await voidReceipt();
  expect(await getFigures(ada)).toMatchObject(ZERO_FIGURES);
});

test.each(['payer', 'kitty'] as const)('voiding undoes a share borne by the %s', async bearer => {
  await voidCemsShare(bearer);
  await voidReceipt();
  expect(await getFigures(ada)).toMatchObject(ZERO_FIGURES);
});

test('voiding a receipt that the kitty paid restores the pot', async () => {
  await updateReceipt({ paidBy: null });
  expect(await getFigures(ada)).toMatchObject({ potCents: -1000 });
  await voidReceipt();
  expect(await getFigures(ada)).toMatchObject(ZERO_FIGURES);
});

test('renaming a back-dated receipt that the kitty paid counts it once on its date', async () => {
  await updateReceipt({ paidBy: null, paidOn: '2024-05-01' });
  await updateReceipt({ title: 'Bus' });
  const { items } = await ada.call(cashBookContract.list, {});
  expect(items.find(entry => entry.bookedOn === '2024-05-01')).toMatchObject({
    balanceCents: -1000,
  });
});

test('voiding after a pay-back charges the payer what they received', async () => {
  await ada.call(bookkeepingContract.payBack, { memberId: ben.memberId, amountCents: 400 });
  await voidReceipt();
  expect(await listOwnCharges(ben)).toMatchObject([{ kind: 'owed_back', amountCents: 400 }]);
});

test('a voided receipt cannot be edited', async () => {
  await voidReceipt();
  await expect(updateReceipt()).rejects.toMatchObject({ code: 'receiptVoided' });
});
