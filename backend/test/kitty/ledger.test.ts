import { chargesContract } from '@benchpot/domain/contract/charges';
import { PAGE_SIZE } from '@benchpot/domain/contract/fields';
import { finesContract } from '@benchpot/domain/contract/fines';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { expect, test } from 'vitest';
import { giveFine } from '../fines/support';
import { listAllItems } from '../support/paging';
import { useServer } from '../support/server';
import { createShare, recordPayment, reversePayment } from './support';

const server = useServer();

test('the ledger pages through charges and payments in order, without gaps or repeats', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const expectedIds: string[] = [];
  while (expectedIds.length <= PAGE_SIZE) {
    expectedIds.unshift(await giveFine(ada, ada, { chargedOn: '2024-03-01' }));
    expectedIds.unshift(await recordPayment(ada, ada, 100, { paidOn: '2024-03-01' }));
  }
  const entries = await listAllItems(ada, ledgerContract.list, { memberId: ada.memberId });
  expect(entries.map(entry => entry.id)).toEqual(expectedIds);
});

test.each([
  {
    filter: 'all',
    expected: [{ type: 'charge' }, { type: 'credit' }, { type: 'payment' }, { type: 'charge' }],
  },
  { filter: 'open', expected: [{ charge: { status: 'open' } }] },
  { filter: 'paid', expected: [{ charge: { status: 'paid' } }] },
  { filter: 'payments', expected: [{ payment: { amountCents: 300 } }] },
  { filter: 'credit', expected: [{ credit: { cause: 'overpayment', amountCents: 50 } }] },
] as const)('the ledger filter $filter returns its entries', async ({ filter, expected }) => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada);
  await recordPayment(ada, ada, 300);
  await giveFine(ada, ada);
  expect(
    (await ada.call(ledgerContract.list, { memberId: ada.memberId, filter })).items,
  ).toMatchObject(expected);
});

test('the ledger names who voided a charge', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await ada.call(chargesContract.void, { chargeId: await giveFine(ada, ada) });
  const { items } = await ada.call(ledgerContract.list, { memberId: ada.memberId });
  expect(items).toMatchObject([{ voidedBy: ada.memberId }]);
});

test("a charge's history holds its original amount, corrections and its part of each payment", async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const chargeId = await giveFine(ben, ada);
  await ada.call(chargesContract.correct, { chargeId, amountCents: 200, note: 'Only a minute' });
  await reversePayment(ada, await recordPayment(ada, ada, 1000));
  expect((await ben.call(ledgerContract.getCharge, { chargeId })).history).toMatchObject([
    { action: 'charged', createdBy: ben.memberId, amountCents: 250 },
    {
      action: 'charge_corrected',
      createdBy: ada.memberId,
      amountCents: 200,
      note: 'Only a minute',
    },
    { action: 'payment_received', method: 'cash', amountCents: 200 },
    { action: 'payment_reversed', note: 'Mistake', amountCents: 200 },
  ]);
});

test('the source of a share that the kitty fronted is its receipt', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const chargeId = await createShare(ada, null, ada);
  expect(await ada.call(ledgerContract.getCharge, { chargeId })).toMatchObject({
    charge: { kind: 'round' },
    source: { type: 'receipt' },
  });
});

test('fining several members is one activity', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await ada.call(finesContract.give, {
    memberIds: [ada.memberId, ben.memberId],
    reason: 'Late',
    amountCents: 250,
  });
  expect((await ben.call(ledgerContract.listActivity, {})).items).toMatchObject([
    {
      action: 'charged',
      createdBy: ada.memberId,
      memberCount: 2,
      subject: 'Late',
      amountCents: 500,
    },
  ]);
});
