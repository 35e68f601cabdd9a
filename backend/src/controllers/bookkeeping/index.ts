import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { mayActFor } from '@benchpot/domain/rules/permissions';
import type { TeamScope } from '../../db/scope';
import { forbidden } from '../../refusals';
import { findMember } from '../../services/members';
import { payBack } from '../../services/money/cashBook';
import {
  findPayment,
  payWithCredit,
  recordPayment,
  reversePayment,
} from '../../services/money/payments';
import { notify, type Notice } from '../../services/notices/notify';
import { handle } from '../handler';

const notifyLedgerChange = (
  scope: TeamScope,
  memberId: string,
  kind: Notice['kind'],
  params: Notice['params'],
) => notify(scope, { kind, params, to: [memberId], category: null, path: `ledger/${memberId}` });

export const bookkeepingHandlers = [
  handle(bookkeepingContract.recordPayment, async (scope, input) => {
    const member = await findMember(scope, input.memberId);
    const payment = await recordPayment(scope, input);
    await notifyLedgerChange(scope, member.id, 'paymentRecorded', { amount: payment.amountCents });
    return payment;
  }),

  handle(bookkeepingContract.reversePayment, async (scope, { paymentId, reason }) => {
    const payment = await findPayment(scope, paymentId);
    await reversePayment(scope, payment, reason);
    await notifyLedgerChange(scope, payment.memberId, 'paymentReversed', {
      amount: payment.amountCents,
      reason,
    });
    return {};
  }),

  handle(bookkeepingContract.payWithCredit, async (scope, { memberId, chargeIds }) => {
    if (!mayActFor(scope, memberId)) throw forbidden();
    const member = await findMember(scope, memberId);
    const payment = await payWithCredit(scope, member.id, chargeIds);
    await notifyLedgerChange(scope, member.id, 'creditUsed', { amount: payment.amountCents });
    return payment;
  }),

  handle(bookkeepingContract.payBack, async (scope, input) => {
    const member = await findMember(scope, input.memberId);
    const entry = await payBack(scope, input);
    await notifyLedgerChange(scope, member.id, 'paidBack', { amount: input.amountCents });
    return entry;
  }),
];
