import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { expect, test } from 'vitest';
import { giveFine } from '../fines/support';
import {
  createFinedTeam,
  getTotals,
  listChargeStatuses,
  PAID_TOTALS,
  UNPAID_TOTALS,
} from '../payments/support';
import { useServer } from '../support/server';
import { getBalance, getCharge, payBack, recordPayment, reversePayment } from './support';

const server = useServer();

test('without chargeIds a payment goes to the oldest charges first', async () => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await recordPayment(admin, payer, 250);
  expect(await getCharge(payer, chargeIds[0])).toMatchObject({ status: 'paid', paidCents: 200 });
  expect(await getCharge(payer, chargeIds[1])).toMatchObject({ status: 'open', paidCents: 50 });
});

test('with chargeIds the leftover becomes credit instead of paying other charges', async () => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await recordPayment(admin, payer, 400, { chargeIds: [chargeIds[1]] });
  expect(await getBalance(payer)).toMatchObject({ balanceCents: 200, creditCents: 100 });
});

test('a donated leftover is its own cash-book entry and no credit', async () => {
  const { admin, payer } = await createFinedTeam(server);
  await recordPayment(admin, payer, 600, { leftover: 'donation' });
  expect(await getTotals(admin)).toEqual({ ...PAID_TOTALS, potCents: 600 });
  expect((await admin.call(cashBookContract.list, {})).items).toMatchObject([
    { kind: 'donation', amountCents: 100 },
    { kind: 'payment', amountCents: 500 },
  ]);
});

test('a payment skips charges that a pending payment holds', async () => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await payer.call(paymentsContract.claimTransfer, { chargeIds: [chargeIds[0]] });
  await recordPayment(admin, payer, 300);
  expect(await listChargeStatuses(payer)).toEqual(['processing', 'paid']);
});

test('the payable charges come with the pending payments', async () => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await payer.call(paymentsContract.claimTransfer, { chargeIds: [chargeIds[0]] });
  expect(
    await admin.call(ledgerContract.getPayableCharges, { memberId: payer.memberId }),
  ).toMatchObject({
    charges: [{ id: chargeIds[1] }],
    pendingPayments: [{ method: 'transfer', amountCents: 200 }],
  });
});

test('the member is notified of a recorded payment', async () => {
  const { admin, payer } = await createFinedTeam(server);
  await recordPayment(admin, payer, 500);
  expect((await payer.call(noticesContract.list, {})).items[0].title).toBe('Your €5.00 is in');
});

test('of several simultaneous payments for the same charges, one succeeds', async () => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await Promise.allSettled(
    Array.from({ length: 5 }, () => recordPayment(admin, payer, 500, { chargeIds })),
  );
  expect(await getTotals(admin)).toEqual(PAID_TOTALS);
});

test("another member's charge is rejected, and nothing is saved", async () => {
  const { admin, chargeIds } = await createFinedTeam(server);
  await expect(recordPayment(admin, admin, 500, { chargeIds })).rejects.toMatchObject({
    status: 404,
  });
  expect(await getTotals(admin)).toEqual(UNPAID_TOTALS);
});

test.each([
  { field: 'amountCents', value: 0 },
  { field: 'amountCents', value: 2.5 },
  { field: 'paidOn', value: '2199-01-01' },
])('$field of $value is a field error', async ({ field, value }) => {
  const [ada] = await server.createTeam(['Ada']);
  await expect(recordPayment(ada, ada, 100, { [field]: value })).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test.each([
  { currency: 'JPY', limit: 1_000_000, message: 'The most is ¥1,000,000.' },
  { currency: 'EUR', limit: 1_000_000, message: 'The most is €10,000.00.' },
  { currency: 'KWD', limit: 10_000_000, message: 'The most is KWD\u00a010,000.000.' },
])(
  'a payment in $currency is limited to $limit minor units',
  async ({ currency, limit, message }) => {
    const [ada] = await server.createTeam(['Ada'], { currency });
    await recordPayment(ada, ada, limit);
    await expect(recordPayment(ada, ada, limit + 1)).rejects.toMatchObject({
      fields: { amountCents: message },
    });
  },
);

test('a payment may exceed the amount limit when its charges do', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada, { amountCents: 1_000_000 });
  await giveFine(ada, ada, { amountCents: 1_000_000 });
  await recordPayment(ada, ada, 2_000_000);
  expect((await getTotals(ada)).collectedCents).toBe(2_000_000);
});

test.each(['credit', 'donation'] as const)(
  'a reversal undoes a payment and its %s',
  async leftover => {
    const { admin, payer } = await createFinedTeam(server);
    await reversePayment(admin, await recordPayment(admin, payer, 600, { leftover }));
    expect(await getTotals(admin)).toEqual(UNPAID_TOTALS);
  },
);

test('a reversal keeps both cash-book entries', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await reversePayment(ada, await recordPayment(ada, ada, 500));
  expect((await ada.call(cashBookContract.list, {})).items).toMatchObject([
    { amountCents: -500, balanceCents: 0, reason: 'Mistake' },
    { amountCents: 500, balanceCents: 500, reversed: true },
  ]);
});

test('a payment cannot be reversed twice', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const paymentId = await recordPayment(ada, ada, 500);
  await reversePayment(ada, paymentId);
  await expect(reversePayment(ada, paymentId)).rejects.toMatchObject({ code: 'notReversible' });
});

test('a reversal requires a reason', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const input = { paymentId: await recordPayment(ada, ada, 500), reason: ' ' };
  await expect(ada.call(bookkeepingContract.reversePayment, input)).rejects.toMatchObject({
    fields: { reason: 'Fill this in.' },
  });
});

test('reversing an overpayment that was paid back creates an owed-back charge', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const paymentId = await recordPayment(ada, ada, 500);
  await payBack(ada, ada, 300);
  await reversePayment(ada, paymentId);
  expect(
    await ada.call(ledgerContract.list, { memberId: ada.memberId, filter: 'open' }),
  ).toMatchObject({
    balance: { creditCents: 0 },
    items: [{ charge: { kind: 'owed_back', amountCents: 300 } }],
  });
});
