import axios from 'axios';
import { platform } from '../../mobile/src/platform';
import { submitPurchase } from '../../mobile/src/api/premium';
import type { BillingResult, PremiumBilling } from '../../mobile/src/platform/premiumBilling';

type StoreResponse =
  | { subscription: { purchaseToken: string; expiresAt: string } | null }
  | { error: 'cancelled' | 'failed' };

async function callStore(method: 'GET' | 'POST', teamId: string): Promise<StoreResponse> {
  const url = `${platform().serverUrl}/dev/store/subscriptions/${teamId}`;
  return axios.request<StoreResponse>({ method, url }).then(
    response => response.data,
    () => ({ error: 'failed' }),
  );
}

async function submitSubscription(teamId: string, response: StoreResponse): Promise<BillingResult> {
  if ('error' in response) return response;
  if (!response.subscription) return { premiumUntil: null };
  return submitPurchase(teamId, response.subscription.purchaseToken);
}

/** Buys from the development server's store stand-in, whose outcome is set at `/dev/store`. */
export const billing: PremiumBilling = {
  purchase: async teamId => submitSubscription(teamId, await callStore('POST', teamId)),
  restore: async teamId => submitSubscription(teamId, await callStore('GET', teamId)),
  async status(teamId) {
    const response = await callStore('GET', teamId);
    return 'error' in response
      ? response
      : { premiumUntil: response.subscription?.expiresAt ?? null };
  },
};
