// dev/src/standIns/paymentsAdapter.ts
import { PAYMENT_OUTCOMES } from '@benchpot/backend/ports/paymentLinkProvider';

// dev/src/standIns/paymentsProtocol.ts
import { Webhook } from 'standardwebhooks';
var LINKS_PATH = '/dev/provider/links';
var webhookSigner = new Webhook('stand-in webhook secret', { format: 'raw' });

// dev/src/standIns/paymentsAdapter.ts
function createPaymentsAdapter(providerUrl) {
  async function sendRequest(method, path, body) {
    const response = await fetch(providerUrl + LINKS_PATH + path, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${response.url} returned ${response.status}.`);
    return await response.json();
  }
  return {
    async createLink(_chargeIds, amountCents, currency, options) {
      const link = await sendRequest('POST', '', { amountCents, currency, ...options });
      return { ...link, expiresAt: new Date(link.expiresAt) };
    },
    verifyWebhook: ({ body, headers }) =>
      new Promise(resolve => {
        const event = webhookSigner.verify(body, headers);
        const outcome = PAYMENT_OUTCOMES.find(candidate => event.type === `payment.${candidate}`);
        resolve(outcome ? { providerRef: event.providerRef, outcome } : null);
      }),
    async getStatus(providerRef) {
      const { status } = await sendRequest('GET', `/${providerRef}`);
      return status;
    },
    async cancelLink(providerRef) {
      await sendRequest('DELETE', `/${providerRef}`);
    },
  };
}

// dev/src/production/adapters.ts
var { STAND_IN_HOST_URL = '' } = process.env;
async function postJson(path, body) {
  const response = await fetch(STAND_IN_HOST_URL + path, {
    method: 'POST',
    body: new Blob([JSON.stringify(body)], { type: 'application/json' }),
  });
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}.`);
  return await response.json();
}
function createAdapters() {
  return {
    paymentProvider: createPaymentsAdapter(STAND_IN_HOST_URL),
    pushSender: { send: (deviceToken, message) => postJson('/pushes', { deviceToken, message }) },
    purchaseVerifier: {
      async verify(purchaseToken) {
        const purchase = await postJson('/purchases', { purchaseToken });
        return purchase && { ...purchase, premiumUntil: new Date(purchase.premiumUntil) };
      },
    },
  };
}
export { createAdapters as default };
