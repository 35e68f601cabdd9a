import { chargesContract } from '@benchpot/domain/contract/charges';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { expect, test } from 'vitest';
import { giveFine } from '../fines/support';
import { useServer } from '../support/server';
import {
  createShare,
  getBalance,
  getCharge,
  payBack,
  recordPayment,
  reversePayment,
} from './support';

const server = useServer();

/** Creates a team whose only member has a fine of 250 cents, of which 100 are paid. */
async function createPartPaidFine() {
  const [ada] = await server.createTeam(['Ada']);
  const chargeId = await giveFine(ada, ada);
  await recordPayment(ada, ada, 100);
  return { ada, chargeId };
}

test('a void charge leaves the balance', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await ada.call(chargesContract.void, { chargeId: await giveFine(ada, ada) });
  expect(await getBalance(ada)).toMatchObject({ balanceCents: 0, unpaidCount: 0 });
});

test('a paid fine cannot be voided', async () => {
  const { ada, chargeId } = await createPartPaidFine();
  await recordPayment(ada, ada, 150);
  await expect(ada.call(chargesContract.void, { chargeId })).rejects.toMatchObject({
    code: 'chargeHasPayments',
  });
});

test('a part-paid charge cannot be voided', async () => {
  const { ada, chargeId } = await createPartPaidFine();
  await expect(ada.call(chargesContract.void, { chargeId })).rejects.toMatchObject({
    code: 'chargeHasPayments',
  });
});

test.each(['void', 'correct'] as const)(
  '%s rejects a processing charge and names its payment',
  async action => {
    const { ada, chargeId } = await createPartPaidFine();
    await ada.call(paymentsContract.claimTransfer, { chargeIds: [chargeId] });
    await expect(ada.call(chargesContract[action], { chargeId, amountCents: 200 })).rejects.toThrow(
      '“Late” is in a transfer of €1.50. Confirm or cancel that first.',
    );
  },
);

test('a correction down to the paid amount marks the charge as paid', async () => {
  const { ada, chargeId } = await createPartPaidFine();
  await ada.call(chargesContract.correct, { chargeId, amountCents: 100 });
  expect(await getCharge(ada, chargeId)).toMatchObject({ status: 'paid', amountCents: 100 });
});

test('a correction below the paid amount is a field error', async () => {
  const { ada, chargeId } = await createPartPaidFine();
  await expect(
    ada.call(chargesContract.correct, { chargeId, amountCents: 99 }),
  ).rejects.toMatchObject({
    fields: { amountCents: '€1.00 is already paid, so it cannot go lower than that.' },
  });
});

test.each([
  { action: 'void', bearer: 'payer', creditCents: 0 },
  { action: 'void', bearer: 'kitty', creditCents: 1000 },
  { action: 'correct', bearer: 'payer', creditCents: 400 },
  { action: 'correct', bearer: 'kitty', creditCents: 1000 },
] as const)(
  '$action of a share with bearer $bearer leaves the payer $creditCents of credit',
  async ({ action, bearer, creditCents }) => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    const chargeId = await createShare(ada, ada, ben);
    await ada.call(chargesContract[action], { chargeId, bearer, amountCents: 400 });
    expect(await getBalance(ada)).toMatchObject({ creditCents });
  },
);

test('voiding a share without a bearer is rejected, and nothing is saved', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const chargeId = await createShare(ada, ada, ben);
  await expect(ada.call(chargesContract.void, { chargeId })).rejects.toMatchObject({
    code: 'bearerMissing',
  });
  expect((await getCharge(ada, chargeId)).status).toBe('open');
});

test('a share cannot be raised', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const input = { chargeId: await createShare(ada, ada, ben), amountCents: 1001 };
  await expect(ada.call(chargesContract.correct, input)).rejects.toMatchObject({
    code: 'shareCannotRise',
  });
});

test('an owed-back charge cannot be raised', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const paymentId = await recordPayment(ada, ada, 500);
  await payBack(ada, ada, 500);
  await reversePayment(ada, paymentId);
  const { items } = await ada.call(chargesContract.list, { kind: 'owed_back' });
  await expect(
    ada.call(chargesContract.correct, { chargeId: items[0].id, amountCents: 501 }),
  ).rejects.toMatchObject({
    code: 'owedBackCannotRise',
  });
});
