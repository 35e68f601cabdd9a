import {
  PAYMENT_OUTCOMES,
  type LinkStatus,
  type PaymentOutcome,
} from '@benchpot/backend/ports/paymentLinkProvider';
import { PAYMENT_WEBHOOK_PATH } from '@benchpot/backend/routes/webhooks';
import { formatMoney } from '@benchpot/domain/i18n/formats';
import { htmlEscape } from 'escape-goat';
import express, { Router } from 'express';
import { randomUUID } from 'node:crypto';
import type { StandInContext } from './context';
import { standInPage } from './page';
import { LINKS_PATH, webhookSigner } from './paymentsProtocol';

const CHECKOUT_PATH = '/dev/checkout';
const LINK_LIFETIME_MS = 24 * 60 * 60 * 1000;

interface Checkout {
  idempotencyKey: string;
  amountCents: number;
  currency: string;
  account: string;
  returnUrl: string;
}

const getProviderRef = (checkout: Checkout) => `pay_${checkout.idempotencyKey}`;

// The URL holds the whole checkout, so a link still works after this process restarts.
const encodeCheckout = (checkout: Checkout) =>
  Buffer.from(JSON.stringify(checkout)).toString('base64url');

const decodeCheckout = (encoded: string) =>
  JSON.parse(Buffer.from(encoded, 'base64url').toString()) as Checkout;

function renderCheckout(
  { amountCents, currency, account, returnUrl }: Checkout,
  status: LinkStatus,
) {
  const amount = formatMoney(amountCents, currency, 'en');
  return standInPage(
    'Test checkout',
    htmlEscape`<div class="card"><strong>${amount}</strong><p>To ${account}</p><p>Status: ${status}</p></div>
    <form method="post">
      <button class="main" name="outcome" value="succeeded">Pay ${amount}</button>
      <button name="outcome" value="failed">Fail the payment</button>
      <button name="outcome" value="expired">Expire the link</button>
    </form>
    <p><a href="${returnUrl}">Go back without paying</a></p>
    <small>No money moves. Each button sends a signed webhook, also when the link has ended.</small>`,
  );
}

async function sendWebhook(benchpotUrl: string, providerRef: string, outcome: PaymentOutcome) {
  const body = JSON.stringify({ type: `payment.${outcome}`, providerRef });
  const messageId = randomUUID();
  // The verifier compares the timestamp with the system time, not with the movable clock.
  const sentAt = new Date();
  const response = await fetch(benchpotUrl + PAYMENT_WEBHOOK_PATH, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': webhookSigner.sign(messageId, sentAt, body),
    },
    body,
  });
  if (!response.ok) throw new Error(`The webhook for ${providerRef} returned ${response.status}.`);
}

/** The provider's side: its API and its hosted checkout page. */
export function createPaymentsRouter({ ownUrl, benchpotUrl, clock }: StandInContext) {
  const outcomes = new Map<string, PaymentOutcome>();
  const getStatus = (providerRef: string) => outcomes.get(providerRef) ?? 'pending';
  const router = Router();

  router.post(LINKS_PATH, express.json(), (request, response) => {
    const checkout = request.body as Checkout;
    response.json({
      url: `${ownUrl}${CHECKOUT_PATH}/${encodeCheckout(checkout)}`,
      providerRef: getProviderRef(checkout),
      expiresAt: new Date(clock.now().getTime() + LINK_LIFETIME_MS),
    });
  });

  router
    .route(`${LINKS_PATH}/:providerRef`)
    .get(({ params }, response) => {
      response.json({ status: getStatus(params.providerRef) });
    })
    .delete(({ params }, response) => {
      if (getStatus(params.providerRef) === 'pending') outcomes.set(params.providerRef, 'expired');
      response.json({});
    });

  router
    .route(`${CHECKOUT_PATH}/:checkout`)
    .get((request, response) => {
      const checkout = decodeCheckout(request.params.checkout);
      response.send(renderCheckout(checkout, getStatus(getProviderRef(checkout))));
    })
    .post(express.urlencoded(), async (request, response) => {
      const form = request.body as { outcome?: string } | undefined;
      const outcome = PAYMENT_OUTCOMES.find(candidate => candidate === form?.outcome);
      if (!outcome) {
        response
          .status(400)
          .type('text')
          .send(`outcome must be one of ${PAYMENT_OUTCOMES.join(', ')}.`);
        return;
      }
      const checkout = decodeCheckout(request.params.checkout);
      const providerRef = getProviderRef(checkout);
      if (getStatus(providerRef) !== 'succeeded') outcomes.set(providerRef, outcome);
      await sendWebhook(benchpotUrl, providerRef, outcome);
      response.redirect(303, checkout.returnUrl);
    });

  return router;
}
