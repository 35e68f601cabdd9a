import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type {
  PaymentLink,
  PaymentLinkProvider,
  WebhookRequest,
} from '../src/ports/paymentLinkProvider';
import { paymentLinkSchema } from '../src/services/payments/links';
import { enforceProviderTimeout, LINK_LIFETIME_HOURS } from '../src/services/payments/provider';
import type { WebhookReceiver } from './webhookReceiver';

const AMOUNT_CENTS = 1999;
const WEBHOOK_TIMEOUT_MS = 5 * 60_000;
const CLOCK_SKEW_MS = 5 * 60_000;
const MAX_LIFETIME_MS = LINK_LIFETIME_HOURS * 3_600_000 + CLOCK_SKEW_MS;

export interface ConformanceOptions {
  provider: PaymentLinkProvider;
  account: string;
  currency: string;
  publicUrl: string;
  receiver: WebhookReceiver;
  /** Pays the link at `url`, or asks the operator to. */
  completeCheckout: (url: string) => unknown;
}

/** Wraps the adapter's methods in the timeout that the server applies. */
function createTestClient(options: ConformanceOptions) {
  const { provider, account, currency, publicUrl, receiver, completeCheckout } = options;
  const chargeIds = [randomUUID(), randomUUID()];
  const returnUrl = `${publicUrl}/payment-return/conformance`;

  const createLink = (idempotencyKey: string = randomUUID()) =>
    enforceProviderTimeout(
      provider.createLink(chargeIds, AMOUNT_CENTS, currency, {
        account,
        returnUrl,
        idempotencyKey,
      }),
    );
  const verifyWebhook = async (request: WebhookRequest) =>
    enforceProviderTimeout(provider.verifyWebhook(request));

  async function createPaidLink() {
    const link = await createLink();
    const webhooks = receiver.subscribe(WEBHOOK_TIMEOUT_MS);
    await completeCheckout(link.url);
    for await (const [request] of webhooks) {
      const event = await verifyWebhook(request);
      if (event?.providerRef === link.providerRef) return { link, request, event };
    }
    throw new Error(`No webhook arrived for providerRef "${link.providerRef}".`);
  }
  let paidLink: ReturnType<typeof createPaidLink> | undefined;

  return {
    createLink,
    verifyWebhook,
    getStatus: (link: PaymentLink) =>
      enforceProviderTimeout(provider.getStatus(link.providerRef, account)),
    cancelLink: (link: PaymentLink) =>
      enforceProviderTimeout(provider.cancelLink(link.providerRef, account)),
    /** Memoised, so that an operator pays only one link per run. */
    getPaidLink: () => (paidLink ??= createPaidLink()),
  };
}

type TestClient = ReturnType<typeof createTestClient>;

/** Passes when `request` is rejected or yields no outcome, as the server then trusts none of it. */
async function assertNoOutcome(client: TestClient, request: WebhookRequest) {
  const [result] = await Promise.allSettled([client.verifyWebhook(request)]);
  const outcome = result.status === 'fulfilled' ? result.value?.outcome : undefined;
  assert.equal(outcome, undefined, `verifyWebhook returned the outcome "${outcome}".`);
}

const CHECKS: Record<string, (client: TestClient) => Promise<void>> = {
  'createLink returns an HTTP(S) url, a providerRef and an expiresAt': async client => {
    paymentLinkSchema.parse(await client.createLink());
  },
  'createLink returns a link that expires within 24 hours': async client => {
    const { expiresAt } = await client.createLink();
    const lifetimeMs = expiresAt.getTime() - Date.now();
    assert.ok(
      lifetimeMs > 0 && lifetimeMs <= MAX_LIFETIME_MS,
      `expiresAt is ${expiresAt.toISOString()}.`,
    );
  },
  'createLink returns the same link for the same idempotencyKey': async client => {
    const idempotencyKey = randomUUID();
    const firstLink = await client.createLink(idempotencyKey);
    const secondLink = await client.createLink(idempotencyKey);
    assert.equal(secondLink.providerRef, firstLink.providerRef);
  },
  'createLink returns a new link for the same charges and a new idempotencyKey': async client => {
    const firstLink = await client.createLink();
    const secondLink = await client.createLink();
    assert.notEqual(secondLink.providerRef, firstLink.providerRef);
  },
  'getStatus returns pending for a new link': async client => {
    assert.equal(await client.getStatus(await client.createLink()), 'pending');
  },
  'getStatus returns failed or expired for a cancelled link': async client => {
    const link = await client.createLink();
    await client.cancelLink(link);
    assert.match(await client.getStatus(link), /^(failed|expired)$/);
  },
  'cancelLink resolves for a link that is already cancelled': async client => {
    const link = await client.createLink();
    await client.cancelLink(link);
    await assert.doesNotReject(client.cancelLink(link));
  },
  'verifyWebhook reports a paid link as succeeded, or omits the outcome': async client => {
    const { event } = await client.getPaidLink();
    assert.equal(event.outcome ?? 'succeeded', 'succeeded');
  },
  'verifyWebhook returns the same event for a repeated webhook': async client => {
    const { request, event } = await client.getPaidLink();
    assert.deepEqual(await client.verifyWebhook(request), event);
  },
  'verifyWebhook returns no outcome for a modified body': async client => {
    const { request } = await client.getPaidLink();
    await assertNoOutcome(client, {
      ...request,
      body: Buffer.concat([request.body, Buffer.from(' ')]),
    });
  },
  'verifyWebhook returns no outcome without the signature headers': async client => {
    const { request } = await client.getPaidLink();
    await assertNoOutcome(client, { ...request, headers: {} });
  },
  'getStatus returns succeeded for a paid link': async client => {
    const { link } = await client.getPaidLink();
    assert.equal(await client.getStatus(link), 'succeeded');
  },
  'cancelLink leaves a paid link succeeded': async client => {
    const { link } = await client.getPaidLink();
    await client.cancelLink(link);
    assert.equal(await client.getStatus(link), 'succeeded');
  },
};

/** Yields one result per check. `failure` is undefined when the check passed. */
export async function* runConformanceChecks(options: ConformanceOptions) {
  const client = createTestClient(options);
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const failure = await runCheck(client).then(() => undefined, String);
    yield { name, failure };
  }
}
