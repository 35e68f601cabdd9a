import { paymentsContract } from '@benchpot/domain/contract/payments';
import type { PaymentStatus } from '@benchpot/domain/rules/payments';
import { found } from '../../refusals';
import { createPaymentLink, reserveCharges } from '../../services/payments/links';
import { hashToken, newToken } from '../../support/tokens';
import { AfterCommit, handle } from '../handler';

export const linkHandlers = [
  handle(paymentsContract.createLink, async (scope, { chargeIds }) => {
    const { db, team, actor, world } = scope;
    const reservation = await reserveCharges(scope, actor.id, chargeIds);
    // The system browser has no session, so the return page is addressed by a token.
    const token = newToken();
    await db
      .insertInto('paymentReturns')
      .values({ tokenHash: hashToken(token), teamId: team.id, paymentId: reservation.payment.id })
      .execute();
    const returnUrl = `${world.settings.PUBLIC_URL}/payment-return/${token}`;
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
        .where('tokenHash', '=', hashToken(token))
        .where('status', '<>', 'reserved')
        .$narrowType<{ status: PaymentStatus }>()
        .executeTakeFirst(),
    ),
  ),
];
