import { runSql } from '@benchpot/dev/databases';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { importsContract, type StatementLayout } from '@benchpot/domain/contract/imports';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createCsv } from './files';
import {
  confirmPreview,
  createTestTeam,
  getKitty,
  getPastDay,
  giveFine,
  importRows,
  previewFile,
  previewRows,
} from './support';

const server = useServer();

test('transfers pay the oldest charges first', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  for (const amountCents of [300, 400, 500]) await giveFine(ada, ben, amountCents);
  await importRows(ada, { amount: '5.00', text: reference }, { amount: '3.50', text: reference });
  expect((await ben.call(chargesContract.list, {})).items).toMatchObject([
    { amountCents: 500, paidCents: 150, status: 'open' },
    { amountCents: 400, status: 'paid' },
    { amountCents: 300, status: 'paid' },
  ]);
});

test('what exceeds the open charges becomes credit', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await giveFine(ada, ben, 300);
  await importRows(ada, { amount: '5.00', text: reference });
  const kitty = await getKitty(ada);
  expect(kitty).toMatchObject({ potCents: 500, collectedCents: 300, outstandingCents: 0 });
  expect(kitty.members).toContainEqual(
    expect.objectContaining({ id: ben.memberId, creditCents: 200 }),
  );
});

test('reversing an imported payment undoes all of it', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await giveFine(ada, ben, 300);
  const { members } = await getKitty(ada);
  await importRows(ada, { amount: '5.00', text: reference });
  const [payment] = (await ben.call(paymentsContract.list, {})).items;
  await ada.call(bookkeepingContract.reversePayment, { paymentId: payment.id, reason: 'Recalled' });
  expect(await getKitty(ada)).toMatchObject({ potCents: 0, members });
});

test('a claimed transfer is confirmed instead of recorded again', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  const claim = await ben.call(paymentsContract.claimTransfer, await giveFine(ada, ben, 500));
  await importRows(ada, { amount: '5.00', text: reference });
  expect((await ben.call(paymentsContract.list, {})).items).toMatchObject([
    { id: claim.id, status: 'succeeded' },
  ]);
});

test('a claimed transfer is confirmed with the amount that arrived', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await ben.call(paymentsContract.claimTransfer, await giveFine(ada, ben, 500));
  await importRows(ada, { amount: '4.00', text: reference, daysAgo: 1 });
  expect(await getKitty(ada)).toMatchObject({ potCents: 400, outstandingCents: 100 });
});

test('a member gets one notice for all their transfers', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await importRows(ada, { amount: '5.00', text: reference }, { amount: '3.50', text: reference });
  const { items } = await ben.call(noticesContract.list, {});
  expect(items).toMatchObject([{ title: expect.stringContaining('€8.50') }]);
});

test('other lines go to the cash book on the bank’s date', async () => {
  const { ada } = await createTestTeam(server);
  await confirmPreview(ada, await previewRows(ada, { amount: '-48.20' }), {
    isTicked: true,
    title: 'Balls',
  });
  expect((await ada.call(cashBookContract.list, {})).items).toMatchObject([
    { kind: 'spending', title: 'Balls', amountCents: -4820, bookedOn: getPastDay(2) },
  ]);
});

test('a line that the bank dated ahead is recorded', async () => {
  const { ada, reference } = await createTestTeam(server);
  await importRows(ada, { amount: '5.00', text: reference, daysAgo: -3 });
  expect((await getKitty(ada)).potCents).toBe(500);
});

test('a pay-back lowers the member’s credit', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await importRows(ada, { amount: '9.00', text: reference });
  await confirmPreview(ada, await previewRows(ada, { amount: '-4.00', name: 'Ben Müller' }), {
    isTicked: true,
  });
  expect((await getKitty(ada)).members).toContainEqual(
    expect.objectContaining({ id: ben.memberId, creditCents: 500 }),
  );
});

test('a refused line leaves the whole import unrecorded', async () => {
  const { ada, reference } = await createTestTeam(server);
  const preview = await previewRows(
    ada,
    { amount: '5.00', text: reference },
    { amount: '10000.01' },
  );
  await expect(confirmPreview(ada, preview, { isTicked: true })).rejects.toMatchObject({
    code: 'statementLineTooLarge',
  });
  expect((await getKitty(ada)).potCents).toBe(0);
});

test('a member of another team is refused', async () => {
  const { ada } = await createTestTeam(server);
  const [outsider] = await server.createTeam(['Cem']);
  const preview = await previewRows(ada, { amount: '5.00' });
  await expect(
    confirmPreview(ada, preview, { isTicked: true, memberId: outsider.memberId }),
  ).rejects.toMatchObject({
    code: 'memberUnavailable',
  });
});

test('the database holds no name, account number or text from the bank', async () => {
  const { ada, reference } = await createTestTeam(server);
  const row = {
    name: 'PRIVATE NAME',
    account: 'NL91PRIVATE0417164300',
    text: `PRIVATE ${reference}`,
  };
  const preview = await previewRows(ada, { ...row, amount: '5.00' }, { ...row, amount: '-9.00' });
  await confirmPreview(ada, preview, { isTicked: true });
  const [{ dump }] = await runSql(
    server.databaseUrl,
    `select schema_to_xml('public', false, false, '')::text as dump`,
  );
  expect(dump).toContain(preview.transactions[0].id);
  expect(dump).not.toMatch(/private/i);
});

test('a plain member cannot preview a statement', async () => {
  const { ben } = await createTestTeam(server);
  await expect(previewRows(ben, { amount: '5.00' })).rejects.toMatchObject({ status: 403 });
});

test('the team remembers a chosen layout for the next file with the same columns', async () => {
  const { ada } = await createTestTeam(server);
  const layout: StatementLayout = {
    roles: ['date', 'name', 'ignored', 'amount'],
    dateOrder: 'mdy',
    decimalMark: null,
  };
  const { table, cashBookVersion } = await previewFile(
    ada,
    createCsv('03/04/2024,Ben,99.00,5.00'),
    layout,
  );
  await ada.call(importsContract.confirmStatement, { lines: [], cashBookVersion, table: table! });
  expect(await previewFile(ada, createCsv('05/06/2024,Zoë,104.00,7.00'))).toMatchObject({
    warning: null,
    transactions: [{ date: '2024-05-06', name: 'Zoë', amountCents: 700 }],
  });
});

test('a layout without an amount column is refused', async () => {
  const { ada } = await createTestTeam(server);
  const layout: StatementLayout = { roles: ['date', 'name'], dateOrder: null, decimalMark: null };
  await expect(previewFile(ada, createCsv('2024-03-04,Ben,5.00'), layout)).rejects.toMatchObject({
    code: 'columnAmountMissing',
  });
});
