import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import * as z from 'zod';
import type { TeamScope } from '../../db/scope';
import type { PaymentLink } from '../../ports/paymentLinkProvider';
import { conflict, Refusal } from '../../refusals';
import { hashToken, newToken } from '../../support/tokens';
import { deleteReservation, holdCharges } from '../money/pendingPayments';
import { applyOutcome } from './outcomes';
import { enforceProviderTimeout, LINK_LIFETIME_HOURS } from './provider';
import { getEarlyOutcome } from './webhooks';

type RunInTeam = <Result>(work: (scope: TeamScope) => Promise<Result>) => Promise<Result>;

type Reservation = Awaited<ReturnType<typeof reserveCharges>>;

export const paymentLinkSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  providerRef: z.string().min(1),
  expiresAt: z.date(),
});

/** Holds the charges before the provider is called, so that concurrent requests create one link. */
export async function reserveCharges(scope: TeamScope, memberId: string, chargeIds: string[]) {
  const { paymentProvider: provider, logger } = scope.world;
  const { providerAccount: account, currency } = scope.team;
  if (!provider) throw conflict('noProvider');
  if (!account) throw conflict('noProviderAccount');
  const payment = await holdCharges(scope, {
    memberId,
    chargeIds,
    method: 'link',
    status: 'reserved',
  });
  return { payment, provider, account, currency, logger };
}

/** The page needs no session. Its token, which the provider sees, reveals only this payment. */
export async function createReturnUrl(
  { db, team, world }: TeamScope,
  { payment }: Reservation,
  { isFromStatement }: { isFromStatement: boolean },
) {
  const token = newToken();
  await db
    .insertInto('paymentReturns')
    .values({
      tokenHash: hashToken(token),
      teamId: team.id,
      paymentId: payment.id,
      isFromStatement,
    })
    .execute();
  return `${world.settings.PUBLIC_URL}/payment-return/${token}`;
}

async function requestLink(
  { payment, provider, account, currency }: Reservation,
  returnUrl: string,
) {
  const options = { account, returnUrl, idempotencyKey: payment.id };
  const link = await enforceProviderTimeout(
    provider.createLink(payment.chargeIds, payment.amountCents, currency, options),
  );
  return paymentLinkSchema.parse(link);
}

async function activateReservation(scope: TeamScope, reservation: Reservation, link: PaymentLink) {
  const payment = await scope.db
    .updateTable('payments')
    .set({
      status: 'pending',
      providerAccount: reservation.account,
      providerRef: link.providerRef,
      url: link.url,
      expiresAt: min([link.expiresAt, addHours(scope.now, LINK_LIFETIME_HOURS)]),
    })
    .where('id', '=', reservation.payment.id)
    .where('status', '=', 'reserved')
    .returning('id')
    .executeTakeFirst();
  // A late payment took the charges during the provider call. `link.url` is never handed out.
  if (!payment) throw conflict('reservationReleased');

  await scope.db
    .updateTable('charges')
    .set({ status: 'processing' })
    .where('heldBy', '=', payment.id)
    .execute();
  const earlyOutcome = await getEarlyOutcome(scope, link.providerRef);
  if (earlyOutcome) await applyOutcome({ ...scope, actor: null }, payment.id, earlyOutcome);
}

/** Call after the reservation has committed: no transaction is open during the provider call. */
export async function createPaymentLink(
  reservation: Reservation,
  returnUrl: string,
  runInTeam: RunInTeam,
) {
  const { payment, logger } = reservation;
  let link: PaymentLink;
  try {
    link = await requestLink(reservation, returnUrl);
  } catch (error) {
    logger.warn({ reason: String(error), paymentId: payment.id }, 'createLink failed');
    await runInTeam(scope => deleteReservation(scope, payment.id));
    throw new Refusal(503, { code: 'providerUnavailable' });
  }
  await runInTeam(scope => activateReservation(scope, reservation, link));
  return { id: payment.id, url: link.url };
}
