import { createClient, createTeam, type Account } from '@benchpot/dev/apiClient';
import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { beforeAll, describe, expect, test } from 'vitest';
import { PAYMENT_OUTCOMES } from '../../src/ports/paymentLinkProvider';
import { useServer } from '../support/server';
import {
  countPaymentRows,
  createFinedTeam,
  createTeamWithLink,
  getPayment,
  getTotals,
  giveFines,
  listChargeStatuses,
  PAID_TOTALS,
  spyOnProvider,
  UNPAID_TOTALS,
} from './support';

const server = useServer();
const { createLink } = paymentsContract;
const RACE_COUNT = 10;

/** Starts both actions at once, alternating the order by `raceIndex`. Returns those that succeeded. */
async function runRace(raceIndex: number, actions: Record<string, () => Promise<unknown>>) {
  const names = raceIndex % 2 === 0 ? Object.keys(actions) : Object.keys(actions).reverse();
  const results = await Promise.allSettled(names.map(name => actions[name]()));
  for (const result of results) {
    if (result.status === 'rejected') expect(result.reason).toMatchObject({ status: 409 });
  }
  return names.filter((_name, index) => results[index].status === 'fulfilled');
}

test('50 simultaneous Pay requests on two servers create one payment and one link', async () => {
  const { payer, chargeIds } = await createFinedTeam(server);
  const replica = await server.startReplica();
  const spies = [server, replica].map(instance => spyOnProvider(instance, 'createLink'));
  const clients = [payer, createClient(replica.url, payer)];
  const results = await Promise.allSettled(
    Array.from({ length: 50 }, (_, index) => clients[index % 2].call(createLink, { chargeIds })),
  );
  const errorCodes = results.flatMap(result =>
    result.status === 'rejected' ? result.reason.code : [],
  );
  expect(errorCodes).toEqual(Array(49).fill('chargeHeldByLink'));
  expect(await countPaymentRows(server, payer)).toBe(1);
  expect(spies.flatMap(spy => spy.mock.calls)).toHaveLength(1);
});

test('a double tap with one idempotency key returns the same link twice', async () => {
  const { payer, chargeIds } = await createFinedTeam(server);
  const requestLink = () => payer.call(createLink, { chargeIds }, { idempotencyKey: 'tap' });
  const [firstLink, secondLink] = await Promise.all([requestLink(), requestLink()]);
  expect(secondLink).toEqual(firstLink);
});

test('of pay and void, exactly one succeeds', async () => {
  const [admin, payer] = await server.createTeam(['Ada', 'Ben']);
  const chargeIds = await giveFines(admin, payer.memberId, Array(RACE_COUNT).fill(100));
  const expectedStatuses = [];
  for (const [index, chargeId] of chargeIds.entries()) {
    const succeeded = await runRace(index, {
      pay: () => payer.call(createLink, { chargeIds: [chargeId] }),
      void: () => admin.call(chargesContract.void, { chargeId }),
    });
    expect(succeeded).toHaveLength(1);
    expectedStatuses.push(succeeded[0] === 'pay' ? 'processing' : 'void');
  }
  expect(await listChargeStatuses(admin)).toEqual(expectedStatuses);
});

test('of confirm and withdraw, exactly one succeeds', async () => {
  const [admin, payer] = await server.createTeam(['Ada', 'Ben']);
  const chargeIds = await giveFines(admin, payer.memberId, Array(RACE_COUNT).fill(100));
  const expectedStatuses = [];
  for (const [index, chargeId] of chargeIds.entries()) {
    const { id: paymentId } = await payer.call(paymentsContract.claimTransfer, {
      chargeIds: [chargeId],
    });
    const succeeded = await runRace(index, {
      confirm: () => admin.call(paymentsContract.confirmTransfer, { paymentId }),
      withdraw: () => payer.call(paymentsContract.cancel, { paymentId }),
    });
    expect(succeeded).toHaveLength(1);
    expectedStatuses.push(succeeded[0] === 'confirm' ? 'paid' : 'open');
  }
  const paidCount = expectedStatuses.filter(status => status === 'paid').length;
  expect(await listChargeStatuses(admin)).toEqual(expectedStatuses);
  expect(await getTotals(admin)).toMatchObject({ potCents: paidCount * 100 });
});

test('success webhooks that race the expiry job are each counted once', async () => {
  const [admin, payer] = await server.createTeam(['Ada', 'Ben']);
  const chargeIds = await giveFines(admin, payer.memberId, Array(RACE_COUNT).fill(50));
  const links = await Promise.all(chargeIds.map(id => payer.call(createLink, { chargeIds: [id] })));
  server.clock.advance({ hours: 25 });
  await Promise.all([
    server.runJob('expire_payment_links'),
    ...links.map(link => submitCheckout(link.url, 'succeeded')),
    server.runJob('expire_payment_links'),
  ]);
  expect(await getTotals(admin)).toEqual(PAID_TOTALS);
});

test("a success between the expiry job's status request and its write is kept", async () => {
  const { payer, link } = await createTeamWithLink(server);
  spyOnProvider(server, 'getStatus').mockImplementation(async () => {
    await submitCheckout(link.url, 'succeeded');
    return 'pending';
  });
  server.clock.advance({ hours: 25 });
  await server.runJob('expire_payment_links');
  expect(await getPayment(payer, link)).toMatchObject({ status: 'succeeded' });
});

describe('every order of up to three webhooks', () => {
  const appendEachOutcome = sequences =>
    sequences.flatMap(sequence => PAYMENT_OUTCOMES.map(outcome => [...sequence, outcome]));
  const singles = appendEachOutcome([[]]);
  const pairs = appendEachOutcome(singles);
  const sequences = [...singles, ...pairs, ...appendEachOutcome(pairs)];

  let account: Account;
  beforeAll(async () => {
    account = await server.signUp('Ada');
  });

  test.each(sequences.map(outcomes => [outcomes.join(', '), outcomes]))(
    '%s',
    async (_name, outcomes) => {
      const admin = await createTeam(account);
      const link = await admin.call(createLink, {
        chargeIds: await giveFines(admin, admin.memberId, [500]),
      });
      for (const outcome of outcomes) await submitCheckout(link.url, outcome);

      const isPaid = outcomes.includes('succeeded');
      expect(await getTotals(admin)).toEqual(isPaid ? PAID_TOTALS : UNPAID_TOTALS);
      expect(await getPayment(admin, link)).toMatchObject({
        status: isPaid ? 'succeeded' : outcomes[0],
        charges: [{ status: isPaid ? 'paid' : 'open' }],
      });
    },
  );
});
