import { subMinutes } from 'date-fns/subMinutes';
import type { NotNull } from 'kysely';
import { asSystem, asSystemInTeam } from '../db/asSystem';
import type { PaymentOutcome } from '../ports/paymentLinkProvider';
import type { Runtime } from '../runtime';
import { deleteReservation } from '../services/money/pendingPayments';
import { applyOutcome } from '../services/payments/outcomes';
import { cancelLinkQueue, enforceProviderTimeout } from '../services/payments/provider';
import { findLinkPayment } from '../services/payments/webhooks';
import { forEachDespiteFailures, onQueue, onSchedule, startRunTimeout } from './job';

const RESERVATION_LIFETIME_MINUTES = 1;
const EXPIRY_RUN_TIMEOUT_MS = 60_000;

async function getExpiryOutcome(
  { paymentProvider, logger }: Runtime,
  { providerRef, providerAccount }: { providerRef: string; providerAccount: string },
): Promise<PaymentOutcome> {
  if (!paymentProvider) return 'expired';
  try {
    const status = await enforceProviderTimeout(
      paymentProvider.getStatus(providerRef, providerAccount),
    );
    return status === 'pending' ? 'expired' : status;
  } catch (error) {
    // Expiry queues `cancelLink`, which is retried and reads the status again.
    logger.warn({ reason: String(error), providerRef }, 'getStatus failed');
    return 'expired';
  }
}

/** After its timeout a run leaves the remaining links to the next, so runs never overlap. */
async function expireLinks(runtime: Runtime) {
  const hasTimedOut = startRunTimeout(runtime.clock, EXPIRY_RUN_TIMEOUT_MS);
  const links = await asSystem(runtime, ({ db, now }) =>
    db
      .selectFrom('payments')
      .select(['id', 'teamId', 'providerRef', 'providerAccount'])
      .where('status', '=', 'pending')
      .where('expiresAt', '<=', now.toISOString())
      .orderBy('expiresAt')
      .$narrowType<{ providerRef: NotNull; providerAccount: NotNull }>()
      .execute(),
  );
  await forEachDespiteFailures(links, async link => {
    if (hasTimedOut()) return;
    const outcome = await getExpiryOutcome(runtime, link);
    await asSystemInTeam(runtime, link.teamId, scope => applyOutcome(scope, link.id, outcome));
  });
}

/** Deletes reservations left by a server that stopped during a provider call. */
async function deleteStaleReservations(runtime: Runtime) {
  const reservations = await asSystem(runtime, ({ db, now }) =>
    db
      .selectFrom('payments')
      .select(['id', 'teamId'])
      .where('status', '=', 'reserved')
      .where('createdAt', '<', subMinutes(now, RESERVATION_LIFETIME_MINUTES).toISOString())
      .execute(),
  );
  await forEachDespiteFailures(reservations, ({ id, teamId }) =>
    asSystemInTeam(runtime, teamId, scope => deleteReservation(scope, id)),
  );
}

async function cancelLink(runtime: Runtime, { providerRef }: { providerRef: string }) {
  const provider = runtime.paymentProvider;
  const payment = await asSystem(runtime, scope => findLinkPayment(scope, providerRef));
  if (!provider || !payment) return;
  await enforceProviderTimeout(provider.cancelLink(providerRef, payment.providerAccount));
  // The link may have been paid before it was cancelled, with its webhook lost.
  const status = await enforceProviderTimeout(
    provider.getStatus(providerRef, payment.providerAccount),
  );
  if (status !== 'succeeded') return;
  await asSystemInTeam(runtime, payment.teamId, scope => applyOutcome(scope, payment.id, status));
}

export const paymentsJobs = [
  onSchedule('expire_payment_links', '*/5 * * * *', expireLinks),
  onSchedule('delete_stale_reservations', '* * * * *', deleteStaleReservations),
  onQueue(cancelLinkQueue, cancelLink),
];
