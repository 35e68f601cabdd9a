export const PAYMENT_OUTCOMES = ['succeeded', 'failed', 'expired'] as const;
export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];

export type LinkStatus = 'pending' | PaymentOutcome;

export interface LinkOptions {
  /** The team's account at the provider, which receives the money. */
  account: string;
  /** Where the hosted page redirects the payer, whatever the outcome. */
  returnUrl: string;
  /** A repeated call with the same key must return the same link. */
  idempotencyKey: string;
}

export interface PaymentLink {
  url: string;
  /** Identifies the link in webhooks. Unique across all accounts. */
  providerRef: string;
  expiresAt: Date;
}

export interface WebhookRequest {
  /** The request body, unparsed. */
  body: Buffer;
  /** Header names are in lower case. */
  headers: Record<string, string>;
}

export interface WebhookEvent {
  providerRef: string;
  /** Omitted when the webhook is unsigned or has no outcome. The server then calls `getStatus`. */
  outcome?: PaymentOutcome;
}

export interface PaymentLinkProvider {
  /** `amountCents` is in the ISO 4217 minor unit of `currency`. */
  createLink(
    chargeIds: string[],
    amountCents: number,
    currency: string,
    options: LinkOptions,
  ): Promise<PaymentLink>;
  /** Rejects when the signature is invalid. Resolves to null for an event type that is not used. */
  verifyWebhook(request: WebhookRequest): Promise<WebhookEvent | null>;
  getStatus(providerRef: string, account: string): Promise<LinkStatus>;
  /** Makes a pending link unpayable. Resolves without effect when the link has an outcome. */
  cancelLink(providerRef: string, account: string): Promise<void>;
}
