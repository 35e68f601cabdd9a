import type { Player } from '@benchpot/dev/apiClient';
import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { beforeEach, describe, expect, test } from 'vitest';
import { PAYMENT_WEBHOOK_PATH } from '../../src/routes/webhooks';
import { useServer } from '../support/server';
import {
  createTeamWithLink,
  getPayment,
  getTotals,
  interceptNextLink,
  listChargeStatuses,
  listPaymentNoticeKinds,
  PAID_TOTALS,
  spyOnProvider,
  UNPAID_TOTALS,
  type CreatedLink,
} from './support';

const server = useServer();

const postUnsignedWebhook = (event: object = {}) =>
  fetch(server.url + PAYMENT_WEBHOOK_PATH, { method: 'POST', body: JSON.stringify(event) });

async function createTeamWithFailedLink() {
  const team = await createTeamWithLink(server);
  await submitCheckout(team.link.url, 'failed');
  return team;
}

describe('verification', () => {
  test('an unsigned webhook is refused and changes nothing', async () => {
    const { payer, link } = await createTeamWithLink(server);
    const response = await postUnsignedWebhook({
      type: 'payment.succeeded',
      providerRef: `pay_${link.id}`,
    });
    expect(response.status).toBe(400);
    expect(await getPayment(payer, link)).toMatchObject({ status: 'pending' });
  });

  test('a verified event of an unused type is acknowledged', async () => {
    spyOnProvider(server, 'verifyWebhook').mockResolvedValue(null);
    expect((await postUnsignedWebhook()).status).toBe(200);
  });

  test.each(['pending', 'succeeded', 'failed'])(
    'an event without an outcome takes the status %s from the provider',
    async status => {
      const { payer, link } = await createTeamWithLink(server);
      spyOnProvider(server, 'verifyWebhook').mockResolvedValue({ providerRef: `pay_${link.id}` });
      spyOnProvider(server, 'getStatus').mockResolvedValue(status);
      await postUnsignedWebhook();
      expect(await getPayment(payer, link)).toMatchObject({ status });
    },
  );

  test('an event without an outcome for an unknown link gets 404, so that it is retried', async () => {
    spyOnProvider(server, 'verifyWebhook').mockResolvedValue({ providerRef: 'pay_unknown' });
    expect((await postUnsignedWebhook()).status).toBe(404);
  });

  test('an event whose providerRef contains NUL is refused', async () => {
    spyOnProvider(server, 'verifyWebhook').mockResolvedValue({ providerRef: 'pay_\0' });
    expect((await postUnsignedWebhook()).status).toBe(400);
  });
});

describe('duplicate webhooks', () => {
  test('a success sent twice at once and again a day later counts and notifies once', async () => {
    const { admin, payer, link } = await createTeamWithLink(server);
    await Promise.all([
      submitCheckout(link.url, 'succeeded'),
      submitCheckout(link.url, 'succeeded'),
    ]);
    server.clock.advance({ days: 1 });
    await submitCheckout(link.url, 'succeeded');
    expect(await getTotals(admin)).toEqual(PAID_TOTALS);
    expect(await listPaymentNoticeKinds(server, payer)).toEqual(['paymentSucceeded']);
  });

  test('a repeated success does not undo a reversal', async () => {
    const { admin, link } = await createTeamWithLink(server);
    await submitCheckout(link.url, 'succeeded');
    await admin.call(bookkeepingContract.reversePayment, {
      paymentId: link.id,
      reason: 'Chargeback',
    });
    await submitCheckout(link.url, 'succeeded');
    expect(await getTotals(admin)).toEqual(UNPAID_TOTALS);
  });

  test('a repeated failure does not release charges that a newer link holds', async () => {
    const { payer, chargeIds, link } = await createTeamWithFailedLink();
    await payer.call(paymentsContract.createLink, { chargeIds });
    await submitCheckout(link.url, 'failed');
    expect(await listChargeStatuses(payer)).toEqual(['processing', 'processing']);
  });
});

describe('webhooks that arrive before the link is stored', () => {
  test.each([
    { outcomes: ['succeeded'], expectedStatus: 'paid' },
    { outcomes: ['failed'], expectedStatus: 'open' },
    { outcomes: ['failed', 'succeeded', 'expired'], expectedStatus: 'paid' },
  ])('$outcomes leaves the charges $expectedStatus', async ({ outcomes, expectedStatus }) => {
    interceptNextLink(server, async ({ url }) => {
      for (const outcome of outcomes) await submitCheckout(url, outcome);
    });
    const { payer } = await createTeamWithLink(server);
    expect(await listChargeStatuses(payer)).toEqual([expectedStatus, expectedStatus]);
  });
});

describe('a late success', () => {
  let admin: Player, payer: Player, chargeIds: string[], link: CreatedLink;
  beforeEach(async () => {
    ({ admin, payer, chargeIds, link } = await createTeamWithFailedLink());
  });

  test('the admins are notified', async () => {
    await submitCheckout(link.url, 'succeeded');
    expect(await listPaymentNoticeKinds(server, admin)).toEqual(['latePaymentReceived']);
  });

  test('a pending transfer for the same charges is cancelled', async () => {
    const transfer = await payer.call(paymentsContract.claimTransfer, { chargeIds });
    await submitCheckout(link.url, 'succeeded');
    expect(await getPayment(payer, transfer)).toMatchObject({ status: 'cancelled' });
    expect(await getTotals(admin)).toEqual(PAID_TOTALS);
  });

  test('a link that is being created for the same charges is not handed out', async () => {
    interceptNextLink(server, () => submitCheckout(link.url, 'succeeded'));
    await expect(payer.call(paymentsContract.createLink, { chargeIds })).rejects.toMatchObject({
      code: 'reservationReleased',
    });
    expect(await getTotals(admin)).toEqual(PAID_TOTALS);
  });

  test('the amount of a charge that was voided since becomes credit', async () => {
    await admin.call(chargesContract.void, { chargeId: chargeIds[0] });
    await submitCheckout(link.url, 'succeeded');
    expect(await getTotals(admin)).toEqual({
      ...PAID_TOTALS,
      collectedCents: 300,
      creditCents: 200,
    });
  });

  test('the whole amount becomes credit when a second link paid the charges', async () => {
    const secondLink = await payer.call(paymentsContract.createLink, { chargeIds });
    await submitCheckout(secondLink.url, 'succeeded');
    await submitCheckout(link.url, 'succeeded');
    expect(await getTotals(admin)).toEqual({ ...PAID_TOTALS, potCents: 1000, creditCents: 500 });
  });
});

describe('the expiry job', () => {
  let admin: Player, payer: Player, link: CreatedLink;
  beforeEach(async () => {
    ({ admin, payer, link } = await createTeamWithLink(server));
  });

  function runExpiryJobAfter(hours: number) {
    server.clock.advance({ hours });
    return server.runJob('expire_payment_links');
  }

  test('a link of 23 hours stays pending', async () => {
    await runExpiryJobAfter(23);
    expect(await getPayment(payer, link)).toMatchObject({ status: 'pending' });
  });

  test('a link of 24 hours expires and its charges reopen', async () => {
    await runExpiryJobAfter(24);
    expect(await getPayment(payer, link)).toMatchObject({
      status: 'expired',
      charges: [{ status: 'open' }, { status: 'open' }],
    });
  });

  test('a paid link whose webhook was lost succeeds', async () => {
    spyOnProvider(server, 'getStatus').mockResolvedValue('succeeded');
    await runExpiryJobAfter(24);
    expect(await getTotals(admin)).toEqual(PAID_TOTALS);
  });

  test('a paid link that expired during a provider outage succeeds after the outage', async () => {
    const getStatusSpy = spyOnProvider(server, 'getStatus').mockRejectedValue(new Error('Outage'));
    await runExpiryJobAfter(24);
    expect(await getPayment(payer, link)).toMatchObject({ status: 'expired' });

    getStatusSpy.mockResolvedValue('succeeded');
    await server.drainQueue();
    expect(await getPayment(payer, link)).toMatchObject({ status: 'succeeded' });
  });
});
