import type { StandInContext } from './context';
import { createPaymentsAdapter } from './paymentsAdapter';
import { createPaymentsRouter } from './paymentsService';

/** The adapter reaches `pages` over HTTP only, so the two can run in separate processes. */
export const createPaymentsStandIn = (context: StandInContext) => ({
  adapter: createPaymentsAdapter(context.ownUrl),
  pages: createPaymentsRouter(context),
});

/** Gives every new team of a development database an account, so that Pay works without set-up. */
export const DEFAULT_PROVIDER_ACCOUNT_SQL = `
  alter table teams alter provider_account set default 'acct_' || left(gen_random_uuid()::text, 8)`;

/** Submits the hosted page at `url`. Resolves once the server has acknowledged the webhook. */
export async function submitCheckout(url: string, outcome: 'succeeded' | 'failed' | 'expired') {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ outcome }),
    redirect: 'manual',
  });
  if (response.status !== 303) {
    throw new Error(`Checkout with outcome "${outcome}" returned status ${response.status}.`);
  }
}
