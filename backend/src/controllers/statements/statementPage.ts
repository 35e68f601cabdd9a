import { statementsContract } from '@benchpot/domain/contract/statements';
import { lockTeam, viewTeam } from '../../db/asSystem';
import type { Scope } from '../../db/scope';
import { notFound } from '../../refusals';
import { findPayment, payWithCredit } from '../../services/money/payments';
import { abandonPayment } from '../../services/money/pendingPayments';
import { createPaymentLink, createReturnUrl, reserveCharges } from '../../services/payments/links';
import { getPaymentDetail, getPayOverview, type PayerScope } from '../../services/payments/queries';
import { claimTransfer } from '../../services/payments/transfers';
import { AfterCommit, handle } from '../handler';

async function findStatementMember({ db }: Scope, token: string) {
  const member = await db
    .selectFrom('statementLinks')
    .innerJoin('members', 'members.id', 'statementLinks.memberId')
    .innerJoin('teams', 'teams.id', 'statementLinks.teamId')
    .selectAll('members')
    .where('statementLinks.token', '=', token)
    .where('teams.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!member) throw notFound('statementLinkInvalid');
  return member;
}

async function getReadScope(visitorScope: Scope, token: string): Promise<PayerScope> {
  const actor = await findStatementMember(visitorScope, token);
  return { ...(await viewTeam(visitorScope, actor.teamId)), actor };
}

async function getWriteScope(visitorScope: Scope, token: string): Promise<PayerScope> {
  const { teamId } = await findStatementMember(visitorScope, token);
  const scope = await lockTeam(visitorScope, teamId);
  // Read again under the lock: its previous holder may have revoked the token.
  return { ...scope, actor: await findStatementMember(scope, token) };
}

/** A statement link never carries admin rights, even when its member is an admin. */
function requireOwnPayment({ actor }: PayerScope, payment: { memberId: string }) {
  if (payment.memberId !== actor.id) throw notFound();
}

export const statementPageHandlers = [
  handle(statementsContract.get, async (visitorScope, { token }) => {
    const scope = await getReadScope(visitorScope, token);
    const overview = await getPayOverview(scope, { recentPaymentCount: 10 });
    const memberName = scope.actor.erasedAt ? null : scope.actor.name;
    return { ...overview, teamName: scope.team.name, memberName };
  }),

  handle(statementsContract.getPayment, async (visitorScope, { token, paymentId }) => {
    const scope = await getReadScope(visitorScope, token);
    const payment = await getPaymentDetail(scope, paymentId);
    requireOwnPayment(scope, payment);
    return payment;
  }),

  handle(statementsContract.createPaymentLink, async (visitorScope, { token, chargeIds }) => {
    const scope = await getWriteScope(visitorScope, token);
    const reservation = await reserveCharges(scope, scope.actor.id, chargeIds);
    const returnUrl = await createReturnUrl(scope, reservation, { isFromStatement: true });
    return new AfterCommit(inTransaction =>
      createPaymentLink(reservation, returnUrl, work =>
        inTransaction(async nextScope => work(await lockTeam(nextScope, scope.team.id))),
      ),
    );
  }),

  handle(statementsContract.claimTransfer, async (visitorScope, { token, chargeIds }) => {
    const scope = await getWriteScope(visitorScope, token);
    return claimTransfer(scope, scope.actor.id, chargeIds);
  }),

  handle(statementsContract.payWithCredit, async (visitorScope, { token, chargeIds }) => {
    const scope = await getWriteScope(visitorScope, token);
    return payWithCredit(scope, scope.actor.id, chargeIds);
  }),

  handle(statementsContract.cancelPayment, async (visitorScope, { token, paymentId }) => {
    const scope = await getWriteScope(visitorScope, token);
    const payment = await findPayment(scope, paymentId);
    requireOwnPayment(scope, payment);
    await abandonPayment(scope, payment, 'cancelled');
    return {};
  }),
];
