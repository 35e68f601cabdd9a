import * as z from 'zod';
import { LEFTOVER_USES, RECORDED_METHODS } from '../rules/payments';
import { CHARGE_STATE_ERRORS } from './charges';
import { teamEndpoint } from './endpoint';
import { amountCents, created, day, id, nothing, optionalText, text } from './fields';

export const MAX_SELECTED_CHARGES = 2000;

/** Omitted or empty, the payment goes to the member's open charges, oldest first. */
const selectedChargeIds = z.array(id).max(MAX_SELECTED_CHARGES).optional();

export const reversalReason = text(200);

export const bookkeepingContract = {
  recordPayment: teamEndpoint({
    summary: 'Record cash or a transfer received from a member',
    method: 'POST',
    path: '/payments/recorded',
    permission: 'admin',
    input: z.object({
      memberId: id,
      amountCents,
      method: z.enum(RECORDED_METHODS).default('cash'),
      paidOn: day.optional(),
      chargeIds: selectedChargeIds,
      leftover: z.enum(LEFTOVER_USES).default('credit'),
      note: optionalText(280),
    }),
    output: created.extend({ leftoverCents: z.int() }),
    errors: ['dateInFuture', 'amountTooLarge', ...CHARGE_STATE_ERRORS],
  }),
  reversePayment: teamEndpoint({
    summary: 'Reverse a payment or a use of credit',
    method: 'POST',
    path: '/payments/:paymentId/reverse',
    permission: 'admin',
    input: z.object({ paymentId: id, reason: reversalReason }),
    output: nothing,
    errors: ['notReversible'],
  }),
  payWithCredit: teamEndpoint({
    summary: "Pay a member's charges from their credit, as that member or an admin",
    method: 'POST',
    path: '/payments/from-credit',
    permission: 'member',
    input: z.object({ memberId: id, chargeIds: selectedChargeIds }),
    output: created.extend({ amountCents: z.int() }),
    errors: ['noCredit', 'nothingOwed', ...CHARGE_STATE_ERRORS],
  }),
  payBack: teamEndpoint({
    summary: "Pay out some or all of a member's credit from the pot",
    method: 'POST',
    path: '/pay-backs',
    permission: 'admin',
    input: z.object({ memberId: id, amountCents, bookedOn: day.optional() }),
    output: created,
    errors: ['creditTooLow', 'dateInFuture'],
  }),
};
