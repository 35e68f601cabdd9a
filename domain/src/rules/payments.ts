import { amountLimit } from './currencies';

/** `credit` spends what a member gets back; `direct` went straight to a receipt's payer. */
export const PAYMENT_METHODS = ['link', 'transfer', 'cash', 'credit', 'direct'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The methods of a payment that an admin records. */
export const RECORDED_METHODS = ['cash', 'transfer'] as const;
export type RecordedMethod = (typeof RECORDED_METHODS)[number];

export const PAYMENT_STATUSES = [
  'pending',
  'succeeded',
  'failed',
  'expired',
  'cancelled',
  'rejected',
  'reversed',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** A recorded payment may exceed the limit of a single amount only up to what it pays. */
export const getPaymentLimit = (currency: string, unpaidCents: number) =>
  Math.max(amountLimit(currency), unpaidCents);

export const LEFTOVER_USES = ['credit', 'donation'] as const;
export type LeftoverUse = (typeof LEFTOVER_USES)[number];

export const CASH_KINDS = [
  'opening',
  'payment',
  'donation',
  'income',
  'spending',
  'payback',
] as const;
export type CashKind = (typeof CASH_KINDS)[number];

export const CREDIT_CAUSES = [
  'receipt',
  'overpayment',
  'excused',
  'used',
  'paid_direct',
  'payback',
  'reversal',
  'owed_back',
] as const;
export type CreditCause = (typeof CREDIT_CAUSES)[number];
