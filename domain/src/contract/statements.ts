import * as z from 'zod';
import { CHARGE_STATE_ERRORS } from './charges';
import { publicEndpoint, teamEndpoint } from './endpoint';
import { chargeIds, created, id, nothing, secretToken } from './fields';
import { createdLink, LINK_ERRORS, paymentDetail, payOverview } from './payments';

const statement = payOverview.extend({
  teamName: z.string(),
  /** Null for a deleted account. */
  memberName: z.string().nullable(),
});
export type Statement = z.infer<typeof statement>;

const memberInput = z.object({ memberId: id });
const chargesInput = z.object({ token: secretToken, chargeIds });
const paymentInput = z.object({ token: secretToken, paymentId: id });

export const statementsContract = {
  getLink: teamEndpoint({
    summary: "A member's statement link, if there is one",
    method: 'GET',
    path: '/members/:memberId/statement-link',
    permission: 'admin',
    input: memberInput,
    output: z.object({ url: z.string().nullable() }),
  }),
  createLink: teamEndpoint({
    summary: "Create a member's statement link, or return the existing one",
    method: 'POST',
    path: '/members/:memberId/statement-link',
    permission: 'admin',
    input: memberInput,
    output: z.object({ token: z.string(), url: z.string() }),
  }),
  revokeLink: teamEndpoint({
    summary: "Revoke a member's statement link",
    method: 'DELETE',
    path: '/members/:memberId/statement-link',
    permission: 'admin',
    input: memberInput,
    output: nothing,
  }),
  get: publicEndpoint({
    summary: "One member's unpaid charges, and the ways to pay them",
    method: 'GET',
    path: '/statements/:token',
    input: z.object({ token: secretToken }),
    output: statement,
    errors: ['statementLinkInvalid'],
  }),
  getPayment: publicEndpoint({
    summary: "A payment of the statement's member",
    method: 'GET',
    path: '/statements/:token/payments/:paymentId',
    input: paymentInput,
    output: paymentDetail,
    errors: ['statementLinkInvalid'],
  }),
  createPaymentLink: publicEndpoint({
    summary: 'Create a payment link for charges on a statement',
    method: 'POST',
    path: '/statements/:token/payments/link',
    input: chargesInput,
    output: createdLink,
    errors: ['statementLinkInvalid', ...LINK_ERRORS],
  }),
  claimTransfer: publicEndpoint({
    summary: 'Ask the admins to confirm a bank transfer for charges on a statement',
    method: 'POST',
    path: '/statements/:token/payments/transfer',
    input: chargesInput,
    output: created,
    errors: ['statementLinkInvalid', ...CHARGE_STATE_ERRORS],
  }),
  payWithCredit: publicEndpoint({
    summary: "Pay charges on a statement from the member's credit",
    method: 'POST',
    path: '/statements/:token/payments/credit',
    input: chargesInput,
    output: created,
    errors: ['statementLinkInvalid', 'noCredit', ...CHARGE_STATE_ERRORS],
  }),
  cancelPayment: publicEndpoint({
    summary: "Cancel a pending payment of the statement's member",
    method: 'POST',
    path: '/statements/:token/payments/:paymentId/cancel',
    input: paymentInput,
    output: nothing,
    errors: ['statementLinkInvalid', 'paymentNotPending'],
  }),
};
