import * as z from 'zod';
import { CASH_KINDS } from '../rules/payments';
import { reversalReason } from './bookkeeping';
import { teamEndpoint } from './endpoint';
import {
  amountCents,
  created,
  cursor,
  day,
  id,
  nothing,
  optionalText,
  pageOf,
  problem,
} from './fields';

export const MANUAL_CASH_KINDS = ['spending', 'income', 'opening'] as const;
export type ManualCashKind = (typeof MANUAL_CASH_KINDS)[number];

export const CASH_BOOK_FILTERS = ['all', 'payments', 'income', 'spending'] as const;
export type CashBookFilter = (typeof CASH_BOOK_FILTERS)[number];

const cashEntry = z.object({
  id,
  kind: z.enum(CASH_KINDS),
  /** Negative when money left the pot. */
  amountCents: z.int(),
  /** The pot after this entry. */
  balanceCents: z.int(),
  title: z.string().nullable(),
  bookedOn: day,
  /** Null without a member, and for a removed member unless the caller is an admin. */
  memberId: id.nullable(),
  /** The payment or receipt that created the entry. */
  sourceId: id.nullable(),
  reversed: z.boolean(),
  reversesId: id.nullable(),
  reason: z.string().nullable(),
  createdBy: id.nullable(),
});
export type CashEntry = z.infer<typeof cashEntry>;

const cashSummary = z.object({
  potCents: z.int(),
  /** Signed and net of reversals. They add up to `potCents`. */
  totals: z.array(cashEntry.pick({ kind: true, amountCents: true })),
  /** The closing balance of each day of this season on which the pot changed, and of today. */
  history: z.array(z.object({ day, balanceCents: z.int() })),
});
export type CashSummary = z.infer<typeof cashSummary>;

export const cashBookContract = {
  list: teamEndpoint({
    summary: 'Cash-book entries with the running balance, newest first',
    method: 'GET',
    path: '/cash-book',
    permission: 'member',
    input: z.object({ filter: z.enum(CASH_BOOK_FILTERS).default('all'), cursor }),
    output: pageOf(cashEntry),
  }),
  getSummary: teamEndpoint({
    summary: 'The pot by kind of entry, and its history over the season',
    method: 'GET',
    path: '/cash-book/summary',
    permission: 'member',
    input: nothing,
    output: cashSummary,
  }),
  add: teamEndpoint({
    summary: 'Enter an opening balance, other income or spending',
    method: 'POST',
    path: '/cash-book',
    permission: 'admin',
    input: z
      .object({
        kind: z.enum(MANUAL_CASH_KINDS),
        amountCents,
        title: optionalText(80),
        bookedOn: day.optional(),
      })
      .refine(entry => entry.kind === 'opening' || entry.title !== null, {
        ...problem('required'),
        path: ['title'],
        // Also runs when another field is invalid, so that a form shows both errors at once.
        when: () => true,
      }),
    output: created,
    errors: ['amountTooLarge', 'dateInFuture'],
  }),
  reverse: teamEndpoint({
    summary: 'Reverse a manual cash-book entry or a pay-back',
    method: 'POST',
    path: '/cash-book/:entryId/reverse',
    permission: 'admin',
    input: z.object({ entryId: id, reason: reversalReason }),
    output: nothing,
    errors: ['notReversible'],
  }),
};
