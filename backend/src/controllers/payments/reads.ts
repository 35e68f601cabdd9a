import { paymentsContract } from '@benchpot/domain/contract/payments';
import { isAdmin, mayActFor } from '@benchpot/domain/rules/permissions';
import { sql } from 'kysely';
import { afterCursor, PAGE_LIMIT, toPage } from '../../db/expressions';
import { forbidden, notFound } from '../../refusals';
import { findMember } from '../../services/members';
import {
  getPaymentDetail,
  getPayOverview,
  selectPaymentSummaries,
} from '../../services/payments/queries';
import { handle } from '../handler';

const payerReference = sql<string>`
  (select payment_references[1] from members where members.id = payments.member_id)`;

export const readHandlers = [
  handle(paymentsContract.getOverview, scope => getPayOverview(scope, { recentPaymentCount: 1 })),

  handle(paymentsContract.list, async (scope, { view, cursor }) => {
    if (view === 'team' && !isAdmin(scope)) throw forbidden();
    const rows = await selectPaymentSummaries(scope)
      .$if(view === 'mine', query => query.where('memberId', '=', scope.actor.id))
      .where(afterCursor(cursor, 'paidOn', 'seq'))
      .orderBy('paidOn', 'desc')
      .orderBy('seq', 'desc')
      .limit(PAGE_LIMIT)
      .execute();
    return toPage(rows, row => [row.paidOn, row.seq]);
  }),

  handle(paymentsContract.listPending, async scope => ({
    items: await selectPaymentSummaries(scope)
      .select(payerReference.as('reference'))
      .where('status', '=', 'pending')
      .$if(!isAdmin(scope), query => query.where('memberId', '=', scope.actor.id))
      .orderBy('seq')
      .execute(),
  })),

  handle(paymentsContract.get, async (scope, { paymentId }) => {
    const payment = await getPaymentDetail(scope, paymentId);
    if (!mayActFor(scope, payment.memberId)) {
      const payer = await findMember(scope, payment.memberId);
      if (payer.status === 'removed') throw notFound();
    }
    return payment;
  }),
];
