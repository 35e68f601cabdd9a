import * as z from 'zod';
import { ACTIVITY_ACTIONS } from '../rules/activity';
import { CHARGE_KINDS } from '../rules/charges';
import { CREDIT_CAUSES, PAYMENT_METHODS, PAYMENT_STATUSES } from '../rules/payments';
import { charge } from './charges';
import { teamEndpoint } from './endpoint';
import { cursor, day, id, pageOf, timestamp } from './fields';
import { memberBalance } from './kitty';

export const LEDGER_FILTERS = ['all', 'open', 'paid', 'payments', 'credit'] as const;
export type LedgerFilter = (typeof LEDGER_FILTERS)[number];

export const BREAKDOWN_FIGURES = ['collected', 'outstanding'] as const;
export type BreakdownFigure = (typeof BREAKDOWN_FIGURES)[number];

export const ledgerPayment = z.object({
  id,
  memberId: id,
  payeeId: id.nullable(),
  method: z.enum(PAYMENT_METHODS),
  status: z.enum(PAYMENT_STATUSES),
  amountCents: z.int(),
  paidOn: day,
  closedBy: id.nullable(),
  /** Why it was rejected or reversed. */
  reason: z.string().nullable(),
});
export type LedgerPayment = z.infer<typeof ledgerPayment>;

const creditEntry = z.object({
  cause: z.enum(CREDIT_CAUSES),
  sourceId: id,
  subject: z.string(),
  amountCents: z.int(),
  /** True when the member has an earlier entry for the same receipt. */
  isReceiptChange: z.boolean(),
});
export type CreditEntry = z.infer<typeof creditEntry>;

const ledgerEntry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('charge'), id, day, charge, voidedBy: id.nullable() }),
  z.object({ type: z.literal('payment'), id, day, payment: ledgerPayment }),
  z.object({ type: z.literal('credit'), id, day, credit: creditEntry }),
]);
export type LedgerEntry = z.infer<typeof ledgerEntry>;

const ledgerBalance = memberBalance.extend({
  /** The part of `balanceCents` that no pending payment holds. */
  payableCents: z.int(),
});
export type LedgerBalance = z.infer<typeof ledgerBalance>;

const payableCharges = z.object({
  /** The open charges that no payment holds, oldest first, up to the selection limit. */
  charges: z.array(charge),
  pendingPayments: z.array(ledgerPayment),
});
export type PayableCharges = z.infer<typeof payableCharges>;

const activity = z.object({
  id,
  action: z.enum(ACTIVITY_ACTIONS),
  /** Null for a job or a webhook. */
  createdBy: id.nullable(),
  createdAt: timestamp,
  /** The team's date at `createdAt`. */
  day,
  memberId: id.nullable(),
  memberCount: z.int(),
  subjectId: id.nullable(),
  subject: z.string().nullable(),
  amountCents: z.int().nullable(),
  previousCents: z.int().nullable(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  note: z.string().nullable(),
});
export type Activity = z.infer<typeof activity>;

const chargeDetail = z.object({
  charge,
  source: z.object({ type: z.enum(['receipt', 'round', 'goal']), id }).nullable(),
  /** The pending payment that holds the charge. */
  pendingPayment: ledgerPayment.nullable(),
  /** Oldest first. A payment's `amountCents` is the part allocated to this charge. */
  history: z.array(activity),
});
export type ChargeDetail = z.infer<typeof chargeDetail>;

export const ledgerContract = {
  list: teamEndpoint({
    summary: "A member's balance, with their charges, payments and credit, newest first",
    method: 'GET',
    path: '/members/:memberId/ledger',
    permission: 'member',
    input: z.object({ memberId: id, filter: z.enum(LEDGER_FILTERS).default('all'), cursor }),
    output: pageOf(ledgerEntry).extend({ balance: ledgerBalance }),
  }),
  getPayableCharges: teamEndpoint({
    summary: 'The charges that a recorded payment can pay, and the pending payments',
    method: 'GET',
    path: '/members/:memberId/payable-charges',
    permission: 'admin',
    input: z.object({ memberId: id }),
    output: payableCharges,
  }),
  getCharge: teamEndpoint({
    summary: 'A charge with its history',
    method: 'GET',
    path: '/charges/:chargeId',
    permission: 'member',
    input: z.object({ chargeId: id }),
    output: chargeDetail,
  }),
  getBreakdown: teamEndpoint({
    summary: 'The charges that add up to the collected or the outstanding total',
    method: 'GET',
    path: '/kitty/breakdown',
    permission: 'member',
    input: z.object({
      figure: z.enum(BREAKDOWN_FIGURES),
      kind: z.enum(CHARGE_KINDS).optional(),
      cursor,
    }),
    output: pageOf(charge).extend({
      totals: z.array(z.object({ kind: z.enum(CHARGE_KINDS), amountCents: z.int() })),
      /** The sum that `items` omits for a caller who is not an admin. It follows `kind`. */
      formerMembersCents: z.int(),
    }),
  }),
  listActivity: teamEndpoint({
    summary: "Every change to the team's money with its author, newest first",
    method: 'GET',
    path: '/activity',
    permission: 'member',
    input: z.object({ cursor }),
    output: pageOf(activity),
  }),
};
