import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { expect, test } from 'vitest';
import { giveFine } from '../fines/support';
import { getTotals } from '../payments/support';
import { useServer } from '../support/server';
import { createShare, getBalance, payBack, recordPayment, reversePayment } from './support';

const server = useServer();

const payWithCredit = (actor: Player, { memberId }: Player) =>
  actor.call(bookkeepingContract.payWithCredit, { memberId });

test('a member pays their own charges from credit, and the pot is unchanged', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await recordPayment(ada, ben, 100);
  await giveFine(ada, ben);
  await payWithCredit(ben, ben);
  expect(await getTotals(ada)).toEqual({
    collectedCents: 100,
    outstandingCents: 150,
    creditCents: 0,
    potCents: 100,
  });
});

test("a member cannot use another member's credit", async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await expect(payWithCredit(ben, ada)).rejects.toMatchObject({ status: 403 });
});

test('using credit requires credit', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada);
  await expect(payWithCredit(ada, ada)).rejects.toMatchObject({ code: 'noCredit' });
});

test('using credit requires an open charge', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await recordPayment(ada, ada, 100);
  await expect(payWithCredit(ada, ada)).rejects.toMatchObject({ code: 'nothingOwed' });
});

test('a pay-back cannot exceed the credit', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await recordPayment(ada, ada, 100);
  await expect(payBack(ada, ada, 101)).rejects.toMatchObject({
    fields: { amountCents: 'They only get back €1.00.' },
  });
});

test('reversing a pay-back restores the credit and the pot', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await recordPayment(ada, ada, 100);
  const { id: entryId } = await payBack(ada, ada, 60);
  await ada.call(cashBookContract.reverse, { entryId, reason: 'Bounced' });
  expect(await getTotals(ada)).toMatchObject({ creditCents: 100, potCents: 100 });
});

test("a share paid straight to the payer lowers the payer's credit, and the pot is unchanged", async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await ada.call(chargesContract.payDirectly, { chargeId: await createShare(ada, ada, ben) });
  expect(await getTotals(ada)).toEqual({
    collectedCents: 0,
    outstandingCents: 0,
    creditCents: 0,
    potCents: 0,
  });
});

test('reversing a direct payment voids the owed-back charge that it created', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const chargeId = await createShare(ada, ada, ben);
  await payBack(ada, ada, 400);
  const payment = await ada.call(chargesContract.payDirectly, { chargeId });
  expect(await getBalance(ada)).toMatchObject({ balanceCents: 400, creditCents: 0 });
  await reversePayment(ada, payment.id);
  expect(await getBalance(ada)).toMatchObject({ balanceCents: 0, creditCents: 600 });
});

test('a fine cannot be paid straight to a payer', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const chargeId = await giveFine(ada, ada);
  await expect(ada.call(chargesContract.payDirectly, { chargeId })).rejects.toMatchObject({
    code: 'notAShare',
  });
});
