import * as z from 'zod';
import { BEARERS, CHARGE_KINDS, CHARGE_STATUSES } from '../rules/charges';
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
  text,
} from './fields';

export const charge = z.object({
  id,
  memberId: id,
  kind: z.enum(CHARGE_KINDS),
  /** The rule, round, receipt or goal behind it. */
  sourceId: id.nullable(),
  status: z.enum(CHARGE_STATUSES),
  amountCents: z.int(),
  paidCents: z.int(),
  reason: z.string(),
  times: z.int(),
  note: z.string().nullable(),
  chargedOn: day,
  dueOn: day.nullable(),
  overdueFrom: z.string().nullable(),
  eventId: id.nullable(),
  /** Who fronted the receipt that this is a share of. */
  payeeId: id.nullable(),
  /** What the member said, while their fine is contested. */
  contest: z.string().nullable(),
  createdBy: id.nullable(),
});
export type Charge = z.infer<typeof charge>;

/** The errors of an action that requires an open charge. */
export const CHARGE_STATE_ERRORS = [
  'chargeNotOpen',
  'chargeHeldByLink',
  'chargeHeldByTransfer',
] as const;

const chargeChange = z.object({
  chargeId: id,
  note: optionalText(280),
  /** Required for a share of a receipt that a member paid. */
  bearer: z.enum(BEARERS).optional(),
});

export const chargesContract = {
  list: teamEndpoint({
    summary: 'Charges, newest first',
    method: 'GET',
    path: '/charges',
    permission: 'member',
    input: z.object({
      memberId: id.optional(),
      kind: z.enum(CHARGE_KINDS).optional(),
      sourceId: id.optional(),
      status: z.enum([...CHARGE_STATUSES, 'unpaid', 'contested']).optional(),
      from: day.optional(),
      to: day.optional(),
      search: text(80, 0).optional(),
      cursor,
    }),
    output: pageOf(charge),
  }),
  void: teamEndpoint({
    summary: 'Void an open charge on which nothing is paid',
    method: 'POST',
    path: '/charges/:chargeId/void',
    permission: 'admin',
    input: chargeChange,
    output: nothing,
    errors: ['chargeHasPayments', 'bearerMissing', ...CHARGE_STATE_ERRORS],
  }),
  correct: teamEndpoint({
    summary: "Change an open charge's amount",
    method: 'POST',
    path: '/charges/:chargeId/correct',
    permission: 'admin',
    input: chargeChange.extend({ amountCents }),
    output: nothing,
    errors: [
      'amountBelowPaid',
      'amountTooLarge',
      'bearerMissing',
      'shareCannotRise',
      'owedBackCannotRise',
      ...CHARGE_STATE_ERRORS,
    ],
  }),
  payDirectly: teamEndpoint({
    summary: "Mark a receipt share as paid straight to the receipt's payer",
    method: 'POST',
    path: '/charges/:chargeId/paid-to-payer',
    permission: 'admin',
    input: z.object({ chargeId: id }),
    output: created,
    errors: ['notAShare', ...CHARGE_STATE_ERRORS],
  }),
};
