export type BillingResult = { premiumUntil: string | null } | { error: 'cancelled' | 'failed' };

export interface PremiumBilling {
  purchase(teamId: string): Promise<BillingResult>;
  restore(teamId: string): Promise<BillingResult>;
  status(teamId: string): Promise<BillingResult>;
}
