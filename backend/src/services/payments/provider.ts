import { defineQueue } from '../queue';

const PROVIDER_TIMEOUT_MS = 8000;
export const LINK_LIFETIME_HOURS = 24;

/** Cancels a link at the provider after its payment was closed on this side. */
export const cancelLinkQueue = defineQueue<{ providerRef: string }>('cancelPaymentLink');

/** Rejects when `providerCall` has not settled within `PROVIDER_TIMEOUT_MS`. */
export function enforceProviderTimeout<Result>(providerCall: Promise<Result>) {
  let timer: NodeJS.Timeout;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `The payment provider did not respond within ${PROVIDER_TIMEOUT_MS} ms.`;
    timer = setTimeout(() => reject(new Error(message)), PROVIDER_TIMEOUT_MS);
  });
  return Promise.race([providerCall, timeout]).finally(() => clearTimeout(timer));
}
