export interface PaymentLinkProvider {
  createLink(
    chargeIds: string[],
    amountCents: number,
    currency: string,
  ): Promise<{ url: string; providerRef: string; expiresAt: Date }>;
}
