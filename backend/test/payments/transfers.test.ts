import { joinTeam } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { membersContract } from '@benchpot/domain/contract/members';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  createFinedTeam,
  getPayment,
  getTotals,
  listChargeStatuses,
  listPaymentNoticeKinds,
  PAID_TOTALS,
} from './support';

// Transfers must work on a server that has no payment provider.
const server = useServer({ withoutAdapters: true });
const { claimTransfer, confirmTransfer, rejectTransfer } = paymentsContract;

async function createTeamWithTransfer() {
  const team = await createFinedTeam(server);
  const { id } = await team.payer.call(claimTransfer, { chargeIds: team.chargeIds });
  return { ...team, paymentId: id };
}

describe('without a provider', () => {
  test('the overview gives the cause, the bank details and the reference', async () => {
    const bankDetails = { accountHolder: 'Veterans', iban: 'NL91ABNA0417164300' };
    const { payer } = await createFinedTeam(server, bankDetails);
    expect(await payer.call(paymentsContract.getOverview, {})).toMatchObject({
      ...bankDetails,
      linkAvailability: 'noProvider',
      reference: expect.stringMatching(/^RF\d{14}$/),
    });
  });

  test('a link is refused', async () => {
    const { payer, chargeIds } = await createFinedTeam(server);
    await expect(payer.call(paymentsContract.createLink, { chargeIds })).rejects.toMatchObject({
      code: 'noProvider',
    });
  });
});

describe('claiming a transfer', () => {
  test('the charges become processing', async () => {
    const { payer } = await createTeamWithTransfer();
    expect(await listChargeStatuses(payer)).toEqual(['processing', 'processing']);
  });

  test('only the payer still gets the details for sending it', async () => {
    const { admin, payer, paymentId } = await createTeamWithTransfer();
    const { reference } = await payer.call(paymentsContract.getOverview, {});
    expect(await getPayment(payer, { id: paymentId })).toMatchObject({
      transferTarget: { reference },
    });
    expect(await getPayment(admin, { id: paymentId })).toMatchObject({ transferTarget: null });
  });

  test('every admin is notified', async () => {
    const { admin, payer, chargeIds } = await createFinedTeam(server);
    const secondAdmin = await joinTeam(admin, await server.signUp('Cem'));
    await admin.call(membersContract.setRole, { memberId: secondAdmin.memberId, role: 'admin' });
    await payer.call(claimTransfer, { chargeIds });
    expect(await listPaymentNoticeKinds(server, admin)).toEqual(['transferClaimed']);
    expect(await listPaymentNoticeKinds(server, secondAdmin)).toEqual(['transferClaimed']);
  });

  test("the admin's queue lists it with the payer's reference", async () => {
    const { admin, payer, paymentId } = await createTeamWithTransfer();
    const { reference } = await payer.call(paymentsContract.getOverview, {});
    const { items } = await admin.call(paymentsContract.listPending, {});
    expect(items).toMatchObject([{ id: paymentId, amountCents: 500, reference }]);
  });

  test('a teammate does not see it among pending payments', async () => {
    const { admin } = await createTeamWithTransfer();
    const teammate = await joinTeam(admin, await server.signUp('Cem'));
    expect(await teammate.call(paymentsContract.listPending, {})).toEqual({ items: [] });
  });

  test('a second claim for the same charges is refused', async () => {
    const { payer, chargeIds } = await createTeamWithTransfer();
    await expect(payer.call(claimTransfer, { chargeIds })).rejects.toMatchObject({
      code: 'chargeHeldByTransfer',
    });
  });

  test('withdrawing reopens the charges', async () => {
    const { payer, paymentId } = await createTeamWithTransfer();
    await payer.call(paymentsContract.cancel, { paymentId });
    expect(await listChargeStatuses(payer)).toEqual(['open', 'open']);
  });
});

describe('confirming a transfer', () => {
  test.each([
    ['the claimed amount pays the charges', {}, PAID_TOTALS],
    [
      'a lower amount leaves the rest open',
      { amountCents: 350 },
      { collectedCents: 350, outstandingCents: 150, potCents: 350, creditCents: 0 },
    ],
    [
      'a higher amount creates credit',
      { amountCents: 600 },
      { ...PAID_TOTALS, potCents: 600, creditCents: 100 },
    ],
    [
      'a donated excess creates no credit',
      { amountCents: 600, leftover: 'donation' },
      { ...PAID_TOTALS, potCents: 600 },
    ],
  ])('%s', async (_name, settlement, expectedTotals) => {
    const { admin, paymentId } = await createTeamWithTransfer();
    await admin.call(confirmTransfer, { paymentId, ...settlement });
    expect(await getTotals(admin)).toEqual(expectedTotals);
  });

  test('the payer is notified', async () => {
    const { admin, payer, paymentId } = await createTeamWithTransfer();
    await admin.call(confirmTransfer, { paymentId });
    expect(await listPaymentNoticeKinds(server, payer)).toEqual(['transferConfirmed']);
  });

  test('a second confirmation is refused', async () => {
    const { admin, paymentId } = await createTeamWithTransfer();
    await admin.call(confirmTransfer, { paymentId });
    await expect(admin.call(confirmTransfer, { paymentId })).rejects.toMatchObject({
      code: 'paymentNotPending',
    });
  });
});

describe('rejecting a transfer', () => {
  test('the charges reopen', async () => {
    const { admin, paymentId } = await createTeamWithTransfer();
    await admin.call(rejectTransfer, { paymentId, reason: 'Nothing arrived' });
    expect(await listChargeStatuses(admin)).toEqual(['open', 'open']);
  });

  test('the payer is notified with the reason', async () => {
    const { admin, payer, paymentId } = await createTeamWithTransfer();
    await admin.call(rejectTransfer, { paymentId, reason: 'Nothing arrived' });
    const { items } = await payer.call(noticesContract.list, {});
    expect(items[0].body).toBe('Ada rejected your transfer of €5.00: Nothing arrived');
  });
});

describe('payment history', () => {
  test('a recorded payment shows the charges that it paid and the credit that it left', async () => {
    const { admin, payer } = await createFinedTeam(server);
    const payment = await admin.call(bookkeepingContract.recordPayment, {
      memberId: payer.memberId,
      amountCents: 650,
    });
    expect(await getPayment(payer, payment)).toMatchObject({
      chargeCount: 2,
      firstCharge: { reason: 'Late' },
      charges: [{ amountCents: 200 }, { amountCents: 300 }],
      creditedCents: 150,
    });
  });

  test("my history omits other members' payments", async () => {
    const { admin, payer, paymentId } = await createTeamWithTransfer();
    expect(await payer.call(paymentsContract.list, {})).toMatchObject({
      items: [{ id: paymentId }],
    });
    expect(await admin.call(paymentsContract.list, {})).toMatchObject({ items: [] });
  });

  test("only an admin can list the whole team's payments", async () => {
    const { admin, payer, paymentId } = await createTeamWithTransfer();
    expect(await admin.call(paymentsContract.list, { view: 'team' })).toMatchObject({
      items: [{ id: paymentId }],
    });
    await expect(payer.call(paymentsContract.list, { view: 'team' })).rejects.toMatchObject({
      status: 403,
    });
  });

  test("a former member's payment is hidden from members who are not admins", async () => {
    const { admin, payer, paymentId } = await createTeamWithTransfer();
    const teammate = await joinTeam(admin, await server.signUp('Cem'));
    await admin.call(membersContract.remove, { memberId: payer.memberId });
    await expect(teammate.call(paymentsContract.get, { paymentId })).rejects.toMatchObject({
      status: 404,
    });
  });
});
