import type { Player } from '@benchpot/dev/apiClient';
import { cashBookContract, type ManualCashKind } from '@benchpot/domain/contract/cashBook';
import { PAGE_SIZE } from '@benchpot/domain/contract/fields';
import { expect, test } from 'vitest';
import { listAllItems } from '../support/paging';
import { useServer } from '../support/server';
import { recordPayment, reversePayment } from './support';

const server = useServer();

const addEntry = (admin: Player, kind: ManualCashKind, amountCents: number, bookedOn?: string) =>
  admin.call(cashBookContract.add, { kind, amountCents, bookedOn, title: 'Entry' });

const reverseEntry = (admin: Player, entryId: string) =>
  admin.call(cashBookContract.reverse, { entryId, reason: 'Mistake' });

/** The entries are added out of date order. The season started on 2024-08-01. */
async function createTeamWithEntries() {
  server.clock.set('2024-10-01T10:00:00Z');
  const [ada] = await server.createTeam(['Ada']);
  await addEntry(ada, 'spending', 3000, '2024-09-10');
  await addEntry(ada, 'opening', 12_000, '2024-05-01');
  await addEntry(ada, 'income', 500, '2024-09-01');
  return ada;
}

test('the running balance follows the booking dates', async () => {
  const ada = await createTeamWithEntries();
  const { items } = await ada.call(cashBookContract.list, {});
  expect(items.map(entry => entry.balanceCents)).toEqual([9500, 12_500, 12_000]);
});

test('a filter does not change the running balance', async () => {
  const ada = await createTeamWithEntries();
  const { items } = await ada.call(cashBookContract.list, { filter: 'spending' });
  expect(items).toMatchObject([{ amountCents: -3000, balanceCents: 9500 }]);
});

test('the running balance continues across pages', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const expectedBalances: number[] = [];
  for (let balanceCents = 1; balanceCents <= PAGE_SIZE + 2; balanceCents++) {
    await addEntry(ada, 'income', 1);
    expectedBalances.unshift(balanceCents);
  }
  const entries = await listAllItems(ada, cashBookContract.list, {});
  expect(entries.map(entry => entry.balanceCents)).toEqual(expectedBalances);
});

test('the summary splits the pot by kind', async () => {
  const ada = await createTeamWithEntries();
  expect(await ada.call(cashBookContract.getSummary, {})).toMatchObject({
    potCents: 9500,
    totals: [
      { kind: 'opening', amountCents: 12_000 },
      { kind: 'income', amountCents: 500 },
      { kind: 'spending', amountCents: -3000 },
    ],
  });
});

test('the history runs from the start of the season to today', async () => {
  const ada = await createTeamWithEntries();
  expect((await ada.call(cashBookContract.getSummary, {})).history).toEqual([
    { day: '2024-08-01', balanceCents: 12_000 },
    { day: '2024-09-01', balanceCents: 12_500 },
    { day: '2024-09-10', balanceCents: 9500 },
    { day: '2024-10-01', balanceCents: 9500 },
  ]);
});

test.each([
  { change: { title: ' ' }, fields: ['title'] },
  { change: { amountCents: 1_000_001 }, fields: ['amountCents'] },
  { change: { bookedOn: '2199-01-01' }, fields: ['bookedOn'] },
  { change: { amountCents: undefined, title: '' }, fields: ['amountCents', 'title'] },
])('spending with $change has errors under $fields', async ({ change, fields }) => {
  const [ada] = await server.createTeam(['Ada']);
  const input = { kind: 'spending', amountCents: 100, title: 'Balls', ...change } as const;
  await expect(ada.call(cashBookContract.add, input)).rejects.toMatchObject({
    fields: Object.fromEntries(fields.map(field => [field, expect.any(String)])),
  });
});

test('neither a reversed entry nor its reversal can be reversed', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await reverseEntry(ada, (await addEntry(ada, 'income', 100)).id);
  const [reversal, original] = (await ada.call(cashBookContract.list, {})).items;
  await expect(reverseEntry(ada, original.id)).rejects.toMatchObject({ code: 'notReversible' });
  await expect(reverseEntry(ada, reversal.id)).rejects.toMatchObject({ code: 'notReversible' });
});

test('a reversed entry no longer counts on any day of the history', async () => {
  const ada = await createTeamWithEntries();
  const expected = await ada.call(cashBookContract.getSummary, {});
  await reverseEntry(ada, (await addEntry(ada, 'spending', 45_000, '2024-05-02')).id);
  expect(await ada.call(cashBookContract.getSummary, {})).toEqual(expected);
});

test('the reversal of a payment is dated today', async () => {
  const ada = await createTeamWithEntries();
  await reversePayment(ada, await recordPayment(ada, ada, 100, { paidOn: '2024-09-01' }));
  const { items } = await ada.call(cashBookContract.list, { filter: 'payments' });
  expect(items.map(entry => entry.bookedOn)).toEqual(['2024-10-01', '2024-09-01']);
});

test('a donation cannot be reversed without its payment', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await recordPayment(ada, ada, 100, { leftover: 'donation' });
  const [donation] = (await ada.call(cashBookContract.list, {})).items;
  await expect(reverseEntry(ada, donation.id)).rejects.toMatchObject({ code: 'notReversible' });
});
