import * as z from 'zod';
import { LEFTOVER_USES, PAYMENT_METHODS, PAYMENT_STATUSES } from '../rules/payments';
import { charge, CHARGE_STATE_ERRORS } from './charges';
import { publicEndpoint, teamEndpoint } from './endpoint';
import {
  amountCents,
  chargeIds,
  created,
  cursor,
  day,
  id,
  listOf,
  nothing,
  pageOf,
  secretToken,
  text,
  timestamp,
} from './fields';

const chargeLabel = charge.pick({ kind: true, reason: true, times: true });

const payableCharge = charge
  .pick({ id: true, status: true, amountCents: true, paidCents: true, contest: true })
  .extend(charge.pick({ chargedOn: true, dueOn: true, overdueFrom: true }).shape)
  .extend(chargeLabel.shape);
export type PayableCharge = z.infer<typeof payableCharge>;

const paymentSummary = z.object({
  id,
  memberId: id,
  method: z.enum(PAYMENT_METHODS),
  status: z.enum(PAYMENT_STATUSES),
  amountCents: z.int(),
  currency: z.string(),
  paidOn: day,
  chargeCount: z.int(),
  firstCharge: chargeLabel.nullable(),
  /** The hosted page of a pending link. Only the payer receives it. */
  url: z.string().nullable(),
});
export type PaymentSummary = z.infer<typeof paymentSummary>;

const transferTarget = z.object({
  accountHolder: z.string().nullable(),
  iban: z.string().nullable(),
  /** The member's RF reference. */
  reference: z.string(),
});
export type TransferTarget = z.infer<typeof transferTarget>;

export const paymentDetail = paymentSummary.extend({
  createdAt: timestamp,
  expiresAt: timestamp.nullable(),
  closedAt: timestamp.nullable(),
  closedBy: id.nullable(),
  reversedAt: timestamp.nullable(),
  reversedBy: id.nullable(),
  payeeId: id.nullable(),
  note: z.string().nullable(),
  /** Why it was rejected or reversed. */
  reason: z.string().nullable(),
  donatedCents: z.int(),
  creditedCents: z.int(),
  /** Where a pending transfer goes. Only the payer receives it. */
  transferTarget: transferTarget.nullable(),
  /**
   * After a success, `amountCents` is what this payment paid of the charge. Otherwise it is what
   * is unpaid on the charge now, or null if nothing is.
   */
  charges: z.array(
    chargeLabel.extend({
      id,
      status: charge.shape.status,
      chargedOn: day,
      amountCents: z.int().nullable(),
      /** The charge's own amount, and what all payments together have paid of it. */
      chargedCents: z.int(),
      paidCents: z.int(),
    }),
  ),
});
export type PaymentDetail = z.infer<typeof paymentDetail>;

export const payOverview = z.object({
  currency: z.string(),
  today: day,
  /** Open and processing charges, oldest first. */
  charges: z.array(payableCharge),
  creditCents: z.int(),
  pendingPayments: z.array(paymentSummary),
  /** The latest payments that are no longer pending, newest first. */
  recentPayments: z.array(paymentSummary),
  linkAvailability: z.enum(['available', 'noProvider', 'noProviderAccount']),
  ...transferTarget.shape,
});
export type PayOverview = z.infer<typeof payOverview>;

const pendingPayment = paymentSummary.extend({ reference: z.string() });
export type PendingPayment = z.infer<typeof pendingPayment>;

export const createdLink = z.object({ id, url: z.string() });

export const LINK_ERRORS = [
  ...CHARGE_STATE_ERRORS,
  'noProvider',
  'noProviderAccount',
  'providerUnavailable',
  'reservationReleased',
] as const;

export const paymentsContract = {
  getOverview: teamEndpoint({
    summary: 'My unpaid charges, and the ways in which I can pay them',
    method: 'GET',
    path: '/pay',
    permission: 'member',
    input: nothing,
    output: payOverview,
  }),
  list: teamEndpoint({
    summary: 'My payments or, for an admin, those of the whole team, newest first',
    method: 'GET',
    path: '/payments',
    permission: 'member',
    input: z.object({ view: z.enum(['mine', 'team']).default('mine'), cursor }),
    output: pageOf(paymentSummary),
  }),
  listPending: teamEndpoint({
    summary: 'My pending payments or, for an admin, those of the whole team, oldest first',
    method: 'GET',
    path: '/pending-payments',
    permission: 'member',
    input: nothing,
    output: listOf(pendingPayment),
  }),
  get: teamEndpoint({
    summary: 'A payment of any method, with its charges',
    method: 'GET',
    path: '/payments/:paymentId',
    permission: 'member',
    input: z.object({ paymentId: id }),
    output: paymentDetail,
  }),
  createLink: teamEndpoint({
    summary: 'Create a payment link for some of my open charges',
    method: 'POST',
    path: '/payments/link',
    permission: 'member',
    input: z.object({ chargeIds }),
    output: createdLink,
    errors: LINK_ERRORS,
  }),
  claimTransfer: teamEndpoint({
    summary: 'Ask the admins to confirm my bank transfer for some of my open charges',
    method: 'POST',
    path: '/payments/transfer',
    permission: 'member',
    input: z.object({ chargeIds }),
    output: created,
    errors: CHARGE_STATE_ERRORS,
  }),
  cancel: teamEndpoint({
    summary: 'Cancel a pending link or withdraw a claimed transfer, as its payer or an admin',
    method: 'POST',
    path: '/payments/:paymentId/cancel',
    permission: 'member',
    input: z.object({ paymentId: id }),
    output: nothing,
    errors: ['paymentNotPending'],
  }),
  confirmTransfer: teamEndpoint({
    summary: 'Confirm a claimed transfer, with the amount that arrived',
    method: 'POST',
    path: '/payments/:paymentId/confirm',
    permission: 'admin',
    input: z.object({
      paymentId: id,
      amountCents: amountCents.optional(),
      paidOn: day.optional(),
      leftover: z.enum(LEFTOVER_USES).optional(),
    }),
    output: nothing,
    errors: ['paymentNotPending', 'notATransfer', 'dateInFuture'],
  }),
  rejectTransfer: teamEndpoint({
    summary: 'Reject a claimed transfer',
    method: 'POST',
    path: '/payments/:paymentId/reject',
    permission: 'admin',
    input: z.object({ paymentId: id, reason: text(200) }),
    output: nothing,
    errors: ['paymentNotPending', 'notATransfer'],
  }),
  getReturn: publicEndpoint({
    summary: 'The status of a payment link, for the page that the provider redirects to',
    method: 'GET',
    path: '/payment-returns/:token',
    input: z.object({ token: secretToken }),
    output: paymentSummary
      .pick({ id: true, method: true, status: true, amountCents: true, currency: true })
      .extend({ teamId: id, isFromStatement: z.boolean() }),
  }),
  getProviderAccount: teamEndpoint({
    summary: "The team's account at the payment provider",
    method: 'GET',
    path: '/provider-account',
    permission: 'admin',
    input: nothing,
    output: z.object({ hasProvider: z.boolean(), account: z.string().nullable() }),
  }),
  connectProviderAccount: teamEndpoint({
    summary: 'Set the account that receives payments by link',
    method: 'PUT',
    path: '/provider-account',
    permission: 'admin',
    input: z.object({ account: text(100) }),
    output: nothing,
    errors: ['noProvider'],
  }),
  disconnectProviderAccount: teamEndpoint({
    summary: 'Stop offering payment links',
    method: 'DELETE',
    path: '/provider-account',
    permission: 'admin',
    input: nothing,
    output: nothing,
  }),
};
