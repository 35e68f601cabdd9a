import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { membersContract } from '@benchpot/domain/contract/members';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { beforeAll, describe, expect, test } from 'vitest';
import { addRule, giveFine } from '../fines/support';
import { useServer } from '../support/server';
import { createShare, getBalance, recordPayment } from './support';

const server = useServer();

test('credit is not subtracted from a balance', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await recordPayment(ada, ada, 1000);
  await giveFine(ada, ada);
  expect(await ada.call(kittyContract.get, {})).toMatchObject({
    outstandingCents: 250,
    members: [{ name: 'Ada', balanceCents: 250, creditCents: 1000 }],
  });
});

test('a processing charge counts in the balance and is never overdue', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await ada.call(paymentsContract.claimTransfer, { chargeIds: [await giveFine(ada, ada)] });
  expect(await getBalance(ada)).toMatchObject({
    balanceCents: 250,
    payableCents: 0,
    processingCount: 1,
    overdueFrom: null,
  });
});

test("a member's overdueFrom is that of their oldest open fine", async () => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada);
  await giveFine(ada, ada, { chargedOn: '2024-03-01' });
  expect((await getBalance(ada)).overdueFrom).toBe('2024-03-08');
});

test('a paid receipt share reaches the pot but is not collected', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await createShare(ada, ada, ben);
  await recordPayment(ada, ben, 1000);
  expect(await ada.call(kittyContract.get, {})).toMatchObject({
    collectedCents: 0,
    potCents: 1000,
  });
});

test("myUnpaidCounts counts only the caller's charges", async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await giveFine(ada, ben);
  await giveFine(ada, ben);
  await createShare(ada, ben, ada);
  expect((await ben.call(kittyContract.get, {})).myUnpaidCounts).toEqual([
    { kind: 'fine', count: 2 },
  ]);
});

test('setup reports the completed steps', async () => {
  const [ada] = await server.createTeam(['Ada']);
  expect((await ada.call(kittyContract.get, {})).setup).toEqual({
    hasOpeningBalance: false,
    hasFineRules: false,
  });
  await ada.call(cashBookContract.add, { kind: 'opening', amountCents: 100 });
  await addRule(ada);
  expect((await ada.call(kittyContract.get, {})).setup).toEqual({
    hasOpeningBalance: true,
    hasFineRules: true,
  });
});

test('needsFineRules stays true after the first charge, until a rule exists', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada);
  expect((await ada.call(kittyContract.get, {})).needsFineRules).toBe(true);
  await addRule(ada);
  expect((await ada.call(kittyContract.get, {})).needsFineRules).toBe(false);
});

test('needsOpeningBalance stays true after a payment, until an opening balance exists', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada);
  await recordPayment(ada, ada, 250);
  expect((await ada.call(kittyContract.get, {})).needsOpeningBalance).toBe(true);
  await ada.call(cashBookContract.add, { kind: 'opening', amountCents: 100 });
  expect((await ada.call(kittyContract.get, {})).needsOpeningBalance).toBe(false);
});

test('setup is null after the first charge', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada);
  expect((await ada.call(kittyContract.get, {})).setup).toBeNull();
});

test.each([
  { figure: 'collected', totals: [{ kind: 'fine', amountCents: 100 }] },
  {
    figure: 'outstanding',
    totals: [
      { kind: 'fine', amountCents: 150 },
      { kind: 'receipt_share', amountCents: 600 },
    ],
  },
] as const)(
  'the $figure breakdown lists its part of part-paid charges',
  async ({ figure, totals }) => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    await recordPayment(ada, ben, 400, { chargeIds: [await createShare(ada, ada, ben)] });
    await recordPayment(ada, ben, 100, { chargeIds: [await giveFine(ada, ben)] });
    const breakdown = await ben.call(ledgerContract.getBreakdown, { figure });
    expect(breakdown.totals).toEqual(totals);
    expect(breakdown.items.map(charge => charge.kind)).toEqual(totals.map(total => total.kind));
  },
);

describe('a removed member with a part-paid fine', () => {
  let ada, ben, cem, chargeId;
  beforeAll(async () => {
    [ada, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
    chargeId = await giveFine(ada, cem);
    await recordPayment(ada, cem, 100);
    await ada.call(membersContract.remove, { memberId: cem.memberId });
  });

  test('is listed by name for an admin', async () => {
    const { members } = await ada.call(kittyContract.get, {});
    expect(members.at(-1)).toMatchObject({ name: 'Cem', balanceCents: 150 });
  });

  test('is summed under formerMembers for other members', async () => {
    expect(await ben.call(kittyContract.get, {})).toMatchObject({
      outstandingCents: 150,
      members: [{ name: 'Ada' }, { name: 'Ben' }],
      formerMembers: { balanceCents: 150 },
    });
  });

  test("is one sum in other members' breakdown", async () => {
    expect(await ben.call(ledgerContract.getBreakdown, { figure: 'outstanding' })).toMatchObject({
      items: [],
      formerMembersCents: 150,
    });
  });

  test('has no ledger for other members', async () => {
    await expect(ben.call(ledgerContract.list, { memberId: cem.memberId })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('has no charge detail for other members', async () => {
    await expect(ben.call(ledgerContract.getCharge, { chargeId })).rejects.toMatchObject({
      status: 404,
    });
  });

  test.each([
    ['cash book', cashBookContract.list],
    ['activity list', ledgerContract.listActivity],
  ])("is anonymous in other members' %s", async (_name, endpoint) => {
    expect((await ben.call(endpoint, {})).items[0]).toMatchObject({
      amountCents: 100,
      memberId: null,
    });
  });
});
