import { joinTeam, type Player } from '@benchpot/dev/apiClient';
import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  countPaymentRows,
  createFinedTeam,
  createTeamWithLink,
  getPayment,
  getTotals,
  giveFines,
  interceptNextLink,
  listChargeStatuses,
  listPaymentNoticeKinds,
  PAID_TOTALS,
  spyOnProvider,
  UNPAID_TOTALS,
  type CreatedLink,
} from './support';

const server = useServer();
const { createLink, cancel } = paymentsContract;

describe('creating a link', () => {
  test('the charges become processing and stay outstanding', async () => {
    const { admin } = await createTeamWithLink(server);
    expect(await listChargeStatuses(admin)).toEqual(['processing', 'processing']);
    expect(await getTotals(admin)).toEqual(UNPAID_TOTALS);
  });

  test.each([
    { currency: 'EUR', amountCents: 1999, expectedText: 'Pay €19.99' },
    { currency: 'JPY', amountCents: 300, expectedText: 'Pay ¥300' },
  ])(
    'the provider is asked for $amountCents in $currency',
    async ({ currency, amountCents, expectedText }) => {
      const [admin] = await server.createTeam(['Ada'], { currency });
      const chargeIds = await giveFines(admin, admin.memberId, [amountCents]);
      const createLinkSpy = spyOnProvider(server, 'createLink');
      const link = await admin.call(createLink, { chargeIds });
      expect(createLinkSpy).toHaveBeenCalledExactlyOnceWith(
        chargeIds,
        amountCents,
        currency,
        expect.objectContaining({ idempotencyKey: link.id }),
      );
      expect(await (await fetch(link.url)).text()).toContain(expectedText);
    },
  );

  test('a part-paid charge counts for its remainder', async () => {
    const { admin, payer, chargeIds } = await createFinedTeam(server);
    await admin.call(bookkeepingContract.recordPayment, {
      memberId: payer.memberId,
      amountCents: 50,
    });
    const link = await payer.call(createLink, { chargeIds });
    expect(await getPayment(payer, link)).toMatchObject({
      amountCents: 450,
      charges: [{ amountCents: 150 }, { amountCents: 300 }],
    });
  });

  test("another member's charges are refused", async () => {
    const { admin, chargeIds } = await createFinedTeam(server);
    await expect(admin.call(createLink, { chargeIds })).rejects.toMatchObject({ status: 404 });
  });

  test('only the payer receives the url', async () => {
    const { admin, payer, link } = await createTeamWithLink(server);
    expect(await getPayment(payer, link)).toMatchObject({ url: link.url });
    expect(await getPayment(admin, link)).toMatchObject({ url: null });
  });

  test('the return address gives the status without a session', async () => {
    const createLinkSpy = spyOnProvider(server, 'createLink');
    const { payer, link } = await createTeamWithLink(server);
    const token = createLinkSpy.mock.calls[0][3].returnUrl.split('/').at(-1);
    expect(await server.anonymousClient.call(paymentsContract.getReturn, { token })).toEqual({
      id: link.id,
      teamId: payer.teamId,
      isFromStatement: false,
      method: 'link',
      status: 'pending',
      amountCents: 500,
      currency: 'EUR',
    });
  });

  test('a stand-in link can be paid on a server instance that did not create it', async () => {
    const { admin, link } = await createTeamWithLink(server);
    const replica = await server.startReplica();
    await submitCheckout(link.url.replace(server.url, replica.url), 'succeeded');
    expect(await getTotals(admin)).toEqual(PAID_TOTALS);
  });
});

describe('a slow or failing provider', () => {
  let payer: Player, chargeIds: string[];
  beforeEach(async () => {
    ({ payer, chargeIds } = await createFinedTeam(server));
  });

  const requestLink = (idempotencyKey?: string) =>
    payer.call(createLink, { chargeIds }, { idempotencyKey });

  test('a failure creates no payment', async () => {
    spyOnProvider(server, 'createLink').mockRejectedValue(new Error('Service unavailable'));
    await expect(requestLink()).rejects.toMatchObject({ code: 'providerUnavailable' });
    expect(await countPaymentRows(server, payer)).toBe(0);
  });

  test('a failed request can be retried with the same idempotency key', async () => {
    spyOnProvider(server, 'createLink').mockRejectedValueOnce(new Error('Service unavailable'));
    await expect(requestLink('pay')).rejects.toMatchObject({ status: 503 });
    expect(await getPayment(payer, await requestLink('pay'))).toMatchObject({ status: 'pending' });
  });

  test('a url that is not HTTP(S) counts as a failure', async () => {
    const link = { url: 'not a url', providerRef: 'pay_1', expiresAt: new Date() };
    spyOnProvider(server, 'createLink').mockResolvedValue(link);
    await expect(requestLink()).rejects.toMatchObject({ code: 'providerUnavailable' });
  });

  test('a call that never returns times out and creates no payment', async () => {
    spyOnProvider(server, 'createLink').mockReturnValue(new Promise(() => {}));
    await expect(requestLink()).rejects.toMatchObject({ code: 'providerUnavailable' });
    expect(await countPaymentRows(server, payer)).toBe(0);
  });

  test('no transaction is open during the provider call', async () => {
    let openTransactionCount;
    interceptNextLink(server, async () => {
      const result = await server.runtime.pool.query(
        `select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`,
      );
      openTransactionCount = result.rowCount;
    });
    await requestLink();
    expect(openTransactionCount).toBe(0);
  });

  test('the reservation is invisible during the provider call', async () => {
    let overview;
    interceptNextLink(server, async () => {
      overview = await payer.call(paymentsContract.getOverview, {});
    });
    await requestLink();
    expect(overview).toMatchObject({
      charges: [{ status: 'open' }, { status: 'open' }],
      pendingPayments: [],
      recentPayments: [],
    });
  });

  test('the job deletes a reservation that is older than a minute', async () => {
    interceptNextLink(server, () => {
      server.clock.advance({ minutes: 2 });
      return server.runJob('delete_stale_reservations');
    });
    await expect(requestLink()).rejects.toMatchObject({ code: 'reservationReleased' });
    expect(await countPaymentRows(server, payer)).toBe(0);
  });

  test('the job keeps a recent reservation', async () => {
    interceptNextLink(server, () => server.runJob('delete_stale_reservations'));
    const link = await requestLink();
    expect(await getPayment(payer, link)).toMatchObject({ status: 'pending' });
  });
});

describe('cancelling a link', () => {
  let admin: Player, payer: Player, link: CreatedLink;
  beforeEach(async () => {
    ({ admin, payer, link } = await createTeamWithLink(server));
  });

  test('the charges reopen', async () => {
    await payer.call(cancel, { paymentId: link.id });
    expect(await listChargeStatuses(payer)).toEqual(['open', 'open']);
  });

  test('the link is cancelled at the provider', async () => {
    await payer.call(cancel, { paymentId: link.id });
    await server.drainQueue();
    expect(await (await fetch(link.url)).text()).toContain('Status: expired');
  });

  test('the payer is notified when an admin cancels', async () => {
    await admin.call(cancel, { paymentId: link.id });
    expect(await listPaymentNoticeKinds(server, payer)).toEqual(['paymentCancelled']);
  });

  test('a teammate who is not an admin is refused', async () => {
    const teammate = await joinTeam(admin, await server.signUp('Cem'));
    await expect(teammate.call(cancel, { paymentId: link.id })).rejects.toMatchObject({
      status: 403,
    });
  });
});
