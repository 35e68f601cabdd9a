import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  confirmPreview,
  createTestTeam,
  getKitty,
  getPastDay,
  importRows,
  previewRows,
  type StatementRow,
} from './support';

const server = useServer();

const listReasons = async (admin, ...rows: StatementRow[]) =>
  (await previewRows(admin, ...rows)).transactions.map(
    ({ duplicate }) => duplicate?.reason ?? null,
  );

const recordTransfer = (admin, { memberId }, daysAgo = 2) =>
  admin.call(bookkeepingContract.recordPayment, {
    memberId,
    amountCents: 500,
    method: 'transfer',
    paidOn: getPastDay(daysAgo),
  });

test('the same file records nothing the second time, even when every line is ticked', async () => {
  const { ada, reference } = await createTestTeam(server);
  const rows = [
    { amount: '5.00', text: reference },
    { amount: '-2.00', name: 'Shop' },
  ];
  await confirmPreview(ada, await previewRows(ada, ...rows), { isTicked: true });
  const result = await confirmPreview(ada, await previewRows(ada, ...rows), { isTicked: true });
  expect(result.skippedCount).toBe(2);
  expect((await getKitty(ada)).potCents).toBe(300);
});

test('two simultaneous confirmations of one preview record it once', async () => {
  const { ada, reference } = await createTestTeam(server);
  const preview = await previewRows(ada, { amount: '5.00', text: reference });
  await Promise.all([confirmPreview(ada, preview), confirmPreview(ada, preview)]);
  expect((await getKitty(ada)).potCents).toBe(500);
});

test('two identical transfers in one file both count', async () => {
  const { ada, reference } = await createTestTeam(server);
  const row = { amount: '5.00', text: reference };
  await importRows(ada, row, row);
  expect((await getKitty(ada)).potCents).toBe(1000);
});

test('an overlapping statement adds a second identical transfer', async () => {
  const { ada, reference } = await createTestTeam(server);
  const row = { amount: '5.00', text: reference };
  await importRows(ada, row);
  expect(await listReasons(ada, row, row)).toEqual(['imported', null]);
});

test('an imported transfer that another export words differently is flagged', async () => {
  const { ada, reference } = await createTestTeam(server);
  await importRows(ada, { amount: '5.00', text: reference });
  expect(await listReasons(ada, { amount: '5.00', text: `SEPA ${reference}` })).toEqual([
    'similarImported',
  ]);
});

test('the same amount on the next day, in the next statement, is new', async () => {
  const { ada, reference } = await createTestTeam(server);
  await importRows(ada, { amount: '5.00', text: reference, daysAgo: 3 });
  expect(await listReasons(ada, { amount: '5.00', text: reference, daysAgo: 2 })).toEqual([null]);
});

test('a manually recorded transfer accounts for the nearest line only', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await recordTransfer(ada, ben);
  const rows = [10, 3].map(daysAgo => ({ amount: '5.00', text: reference, daysAgo }));
  expect(await listReasons(ada, ...rows)).toEqual([null, 'enteredByHand']);
});

test('a manually recorded transfer does not account for a line of a later statement too', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await recordTransfer(ada, ben, 8);
  await importRows(ada, { amount: '5.00', text: reference, daysAgo: 9 });
  expect(await listReasons(ada, { amount: '5.00', text: reference, daysAgo: 2 })).toEqual([null]);
});

test('another member’s manual payment does not account for a line with a reference', async () => {
  const { ada, reference } = await createTestTeam(server);
  await recordTransfer(ada, ada);
  expect(await listReasons(ada, { amount: '5.00', text: reference })).toEqual([null]);
});

test('the admin can record a flagged line as other money', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await recordTransfer(ada, ben);
  await confirmPreview(ada, await previewRows(ada, { amount: '5.00', text: reference }), {
    isTicked: true,
  });
  expect((await getKitty(ada)).potCents).toBe(1000);
});

test('manually entered spending is flagged', async () => {
  const { ada } = await createTestTeam(server);
  await ada.call(cashBookContract.add, { kind: 'spending', amountCents: 4820, title: 'Balls' });
  expect(await listReasons(ada, { amount: '-48.20', name: 'Shop' })).toEqual(['enteredByHand']);
});

test('a manually entered pay-back is flagged', async () => {
  const { ada, ben } = await createTestTeam(server);
  await recordTransfer(ada, ben);
  await ada.call(bookkeepingContract.payBack, { memberId: ben.memberId, amountCents: 500 });
  expect(await listReasons(ada, { amount: '-5.00', name: 'Ben Müller' })).toEqual([
    'enteredByHand',
  ]);
});

test.each([
  ['payout', { amount: '80.00', name: 'Stichting Mollie Payments' }],
  ['cashDeposit', { amount: '80.00', text: 'Bareinzahlung Automat 12' }],
  ['cashWithdrawal', { amount: '-80.00', text: 'ATM High Street' }],
])('money that moves within the pot is flagged as %s', async (reason, row) => {
  const { ada } = await createTestTeam(server);
  expect(await listReasons(ada, row)).toEqual([reason]);
});

test('a line older than the opening balance is flagged', async () => {
  const { ada } = await createTestTeam(server);
  await ada.call(cashBookContract.add, { kind: 'opening', amountCents: 12000 });
  expect(await listReasons(ada, { amount: '-9.00', name: 'Shop' })).toEqual(['beforeOpening']);
});

test('a reversed import is flagged instead of ticked again', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  const row = { amount: '5.00', text: reference };
  await importRows(ada, row);
  const [payment] = (await ben.call(paymentsContract.list, {})).items;
  await ada.call(bookkeepingContract.reversePayment, { paymentId: payment.id, reason: 'Recalled' });
  expect(await listReasons(ada, row)).toEqual(['reversed']);
});

test('a transfer recorded manually during the review refuses the confirmation', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  const preview = await previewRows(ada, { amount: '5.00', text: reference });
  await recordTransfer(ada, ben);
  await expect(confirmPreview(ada, preview)).rejects.toMatchObject({
    code: 'statementPreviewStale',
  });
});
