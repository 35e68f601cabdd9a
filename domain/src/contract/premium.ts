import * as z from 'zod';
import { teamEndpoint } from './endpoint';
import { nothing, text, timestamp } from './fields';

// A signed App Store transaction includes its certificate chain.
const MAX_TOKEN_LENGTH = 20_000;

export const premiumContract = {
  getAvailability: teamEndpoint({
    summary: 'Whether this server can verify store purchases',
    method: 'GET',
    path: '/premium/availability',
    permission: 'member',
    input: nothing,
    output: z.object({ canVerifyPurchases: z.boolean() }),
  }),
  submitPurchase: teamEndpoint({
    summary: "Verify a store purchase and extend the team's premium to its expiry",
    method: 'POST',
    path: '/premium/purchases',
    permission: 'admin',
    input: z.object({ purchaseToken: text(MAX_TOKEN_LENGTH) }),
    output: z.object({ premiumUntil: timestamp }),
    errors: [
      'billingNotConnected',
      'storeUnreachable',
      'purchaseInvalid',
      'purchaseExpired',
      'purchaseUsedElsewhere',
    ],
  }),
};
