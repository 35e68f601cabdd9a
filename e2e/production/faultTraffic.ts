import { createClient, Refused } from '@benchpot/dev/apiClient';
import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { authContract } from '@benchpot/domain/contract/auth';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { finesContract } from '@benchpot/domain/contract/fines';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

const RETRY_DELAY_MS = 50;

const isDefiniteRefusal = error => error instanceof Refused && error.status < 500;

/** Repeats `send` through network errors and 5xx responses, as a user or a provider would. */
export async function retryUntilAnswered(send) {
  for (;;) {
    try {
      return await send();
    } catch (error) {
      if (isDefiniteRefusal(error)) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}

async function readCheckoutCents(url) {
  const [, euros, cents] = /Pay €(\d+)\.(\d\d)/.exec(await (await fetch(url)).text());
  return Number(euros + cents);
}

/** Random money actions for one team, with a record of what the servers acknowledged. */
export function createTeamTraffic(players, serverUrls, random) {
  const [admin] = players;
  const acknowledged = { labels: [], earnedCents: 0, potCents: 0 };

  function send(player, endpoint, input, idempotencyKey = undefined) {
    return createClient(random.pick(serverUrls), player).call(endpoint, input, { idempotencyKey });
  }

  /** `buildInput` gets a unique label to store with the write. */
  async function sendLabelledWrite(endpoint, buildInput) {
    const label = randomUUID();
    const output = await retryUntilAnswered(() => send(admin, endpoint, buildInput(label), label));
    acknowledged.labels.push(label);
    return output;
  }

  async function giveFine({ memberId }, amountCents) {
    const output = await sendLabelledWrite(finesContract.give, reason => ({
      memberIds: [memberId],
      reason,
      amountCents,
    }));
    acknowledged.earnedCents += amountCents;
    return output;
  }

  async function recordPayment({ memberId }, amountCents) {
    await sendLabelledWrite(bookkeepingContract.recordPayment, note => ({
      memberId,
      amountCents,
      note,
    }));
    acknowledged.potCents += amountCents;
  }

  async function addIncome(_player, amountCents) {
    await sendLabelledWrite(cashBookContract.add, title => ({
      kind: 'income',
      title,
      amountCents,
    }));
    acknowledged.earnedCents += amountCents;
    acknowledged.potCents += amountCents;
  }

  async function splitReceipt({ memberId }, totalCents) {
    const split = { mode: 'equal', memberIds: players.map(player => player.memberId) };
    await sendLabelledWrite(receiptsContract.create, title => ({
      title,
      totalCents,
      paidBy: memberId,
      split,
    }));
  }

  async function payByLink(player, amountCents) {
    const charges = await giveFine(player, amountCents);
    // A payer who gets no link gives up, which may leave a reservation or a pending link behind.
    const [link] = await Promise.allSettled([send(player, paymentsContract.createLink, charges)]);
    if (link.status === 'rejected') return;
    // Another client's payment may already have paid part of the fine.
    const linkCents = await readCheckoutCents(link.value.url);
    const outcome = random.pick(['succeeded', 'succeeded', 'failed']);
    await retryUntilAnswered(() => submitCheckout(link.value.url, outcome));
    if (outcome === 'succeeded') acknowledged.potCents += linkCents;
  }

  async function requestMail() {
    await Promise.allSettled([
      send(admin, authContract.requestMagicLink, { email: `${randomUUID()}@example.org` }),
    ]);
  }

  const actions = [giveFine, recordPayment, addIncome, splitReceipt, payByLink, requestMail];
  const runRandomAction = () => random.pick(actions)(random.pick(players), 100 + random.below(900));
  return { admin, acknowledged, runRandomAction };
}
