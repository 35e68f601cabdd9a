import {
  PAYMENT_OUTCOMES,
  type LinkStatus,
  type PaymentLinkProvider,
} from '@benchpot/backend/ports/paymentLinkProvider';
import { LINKS_PATH, webhookSigner } from './paymentsProtocol';

/** A client of the stand-in provider at `providerUrl`. */
export function createPaymentsAdapter(providerUrl: string): PaymentLinkProvider {
  async function sendRequest<Result>(method: string, path: string, body?: object) {
    const response = await fetch(providerUrl + LINKS_PATH + path, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${response.url} returned ${response.status}.`);
    return (await response.json()) as Result;
  }

  return {
    async createLink(_chargeIds, amountCents, currency, options) {
      const link = await sendRequest<{ url: string; providerRef: string; expiresAt: string }>(
        'POST',
        '',
        { amountCents, currency, ...options },
      );
      return { ...link, expiresAt: new Date(link.expiresAt) };
    },

    verifyWebhook: ({ body, headers }) =>
      new Promise(resolve => {
        const event = webhookSigner.verify(body, headers) as { type: string; providerRef: string };
        const outcome = PAYMENT_OUTCOMES.find(candidate => event.type === `payment.${candidate}`);
        resolve(outcome ? { providerRef: event.providerRef, outcome } : null);
      }),

    async getStatus(providerRef) {
      const { status } = await sendRequest<{ status: LinkStatus }>('GET', `/${providerRef}`);
      return status;
    },

    async cancelLink(providerRef) {
      await sendRequest('DELETE', `/${providerRef}`);
    },
  };
}
