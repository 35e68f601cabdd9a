import type { Adapters } from '@benchpot/backend/ports/adapters';
import { createPaymentsAdapter } from '../standIns/paymentsAdapter';

const { STAND_IN_HOST_URL = '' } = process.env;

async function postJson<Result>(path: string, body: object) {
  const response = await fetch(STAND_IN_HOST_URL + path, {
    method: 'POST',
    body: new Blob([JSON.stringify(body)], { type: 'application/json' }),
  });
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}.`);
  return (await response.json()) as Result;
}

/** An `ADAPTERS_MODULE` like an operator's, whose services are those of `startStandInHost`. */
export default function createAdapters(): Adapters {
  return {
    paymentProvider: createPaymentsAdapter(STAND_IN_HOST_URL),
    pushSender: { send: (deviceToken, message) => postJson('/pushes', { deviceToken, message }) },
    purchaseVerifier: {
      async verify(purchaseToken) {
        const purchase = await postJson<{ purchaseId: string; premiumUntil: string } | null>(
          '/purchases',
          { purchaseToken },
        );
        return purchase && { ...purchase, premiumUntil: new Date(purchase.premiumUntil) };
      },
    },
  };
}
