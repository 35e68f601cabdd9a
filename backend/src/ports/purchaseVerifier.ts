export interface PurchaseVerifier {
  verify(purchaseToken: string): Promise<{ purchaseId: string; premiumUntil: Date } | null>;
}
