import { sql, type NotNull } from 'kysely';
import { asSystem, asSystemInTeam } from '../../db/asSystem';
import type { Scope } from '../../db/scope';
import type {
  PaymentLinkProvider,
  PaymentOutcome,
  WebhookEvent,
} from '../../ports/paymentLinkProvider';
import { notFound } from '../../refusals';
import type { Runtime } from '../../runtime';
import { applyOutcome } from './outcomes';
import { enforceProviderTimeout } from './provider';

/**
 * Serialises a webhook with the transaction that stores its `providerRef`. Without it, neither
 * would see the other's uncommitted row and the outcome would be lost.
 */
const lockProviderRef = ({ db }: Scope, providerRef: string) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${providerRef}, 0))`.execute(db);

export const findLinkPayment = ({ db }: Scope, providerRef: string) =>
  db
    .selectFrom('payments')
    .select(['id', 'teamId', 'providerAccount'])
    .where('providerRef', '=', providerRef)
    .$narrowType<{ providerAccount: NotNull }>()
    .executeTakeFirst();

/** Returns the outcome of webhooks that arrived before `providerRef` was stored. Success wins. */
export async function getEarlyOutcome(scope: Scope, providerRef: string) {
  await lockProviderRef(scope, providerRef);
  const { rows } = await sql<{ outcome: PaymentOutcome | null }>`
    select get_early_outcome(${providerRef}) as outcome`.execute(scope.db);
  return rows[0]?.outcome;
}

async function findPaymentOrStoreEvent(scope: Scope, { providerRef, outcome }: WebhookEvent) {
  await lockProviderRef(scope, providerRef);
  const payment = await findLinkPayment(scope, providerRef);
  if (payment) return payment;
  // An event without an outcome may be unsigned, so it is not stored. The provider retries on 404.
  if (!outcome) throw notFound();
  await scope.db
    .insertInto('earlyWebhooks')
    .values({ providerRef, outcome, receivedAt: scope.now })
    .onConflict(duplicate => duplicate.doNothing())
    .execute();
  return undefined;
}

export async function processWebhookEvent(
  runtime: Runtime,
  provider: PaymentLinkProvider,
  event: WebhookEvent,
) {
  // The providerRef lock is released before the team lock is taken, so the two cannot deadlock.
  const payment = await asSystem(runtime, scope => findPaymentOrStoreEvent(scope, event));
  if (!payment) return;
  const status =
    event.outcome ??
    (await enforceProviderTimeout(provider.getStatus(event.providerRef, payment.providerAccount)));
  if (status === 'pending') return;
  await asSystemInTeam(runtime, payment.teamId, scope => applyOutcome(scope, payment.id, status));
}
