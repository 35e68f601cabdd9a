import { paymentsContract } from '@benchpot/domain/contract/payments';
import type { PaymentStatus } from '@benchpot/domain/rules/payments';
import { found } from '../../refusals';
import { createPaymentLink, createReturnUrl, reserveCharges } from '../../services/payments/links';
import { hashToken } from '../../support/tokens';
import { AfterCommit, handle } from '../handler';

export const linkHandlers = [
  handle(paymentsContract.createLink, async (scope, { chargeIds }) => {
    const reservation = await reserveCharges(scope, scope.actor.id, chargeIds);
    const returnUrl = await createReturnUrl(scope, reservation, { isFromStatement: false });
    return new AfterCommit(inTransaction =>
      createPaymentLink(reservation, returnUrl, inTransaction),
    );
  }),

  handle(paymentsContract.getReturn, async ({ db }, { token }) =>
    found(
      await db
        .selectFrom('paymentReturns')
        .innerJoin('payments', 'payments.id', 'paymentReturns.paymentId')
        .innerJoin('teams', 'teams.id', 'payments.teamId')
        .select(['payments.id', 'payments.teamId', 'method', 'status', 'amountCents', 'currency'])
        .select('isFromStatement')
        .where('tokenHash', '=', hashToken(token))
        .where('status', '<>', 'reserved')
        .$narrowType<{ status: PaymentStatus }>()
        .executeTakeFirst(),
    ),
  ),
];
