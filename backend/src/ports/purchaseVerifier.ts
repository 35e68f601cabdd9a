export interface VerifiedPurchase {
  /** Identifies the subscription. It stays the same across renewals and restores. */
  purchaseId: string;
  /** The end of the paid period, according to the store. */
  premiumUntil: Date;
}

export interface PurchaseVerifier {
  /** Resolves to null for an unknown or refunded purchase. Rejects when the store is unreachable. */
  verify(purchaseToken: string): Promise<VerifiedPurchase | null>;
}
