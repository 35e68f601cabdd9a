import { addDays } from 'date-fns/addDays';
import { asSystem, asSystemInTeam } from '../db/asSystem';
import type { Scope } from '../db/scope';
import type { Runtime } from '../runtime';
import { applyPurchase, fetchPurchase, processPremiumLapse } from '../services/premium';
import { forEachDespiteFailures, onSchedule, startRunTimeout } from './job';

// The stores retry a failed renewal payment for up to 60 days.
const RENEWAL_RETRY_DAYS = 60;
const STORE_OUTAGE_GRACE_DAYS = 7;
const RENEWAL_RUN_TIMEOUT_MS = 10 * 60_000;

/** Every run within a day of the expiry, then daily until `RENEWAL_RETRY_DAYS` after it. */
const listPurchasesToVerify = (runtime: Runtime) =>
  asSystem(runtime, ({ db, now }) => {
    const getTimestamp = (dayOffset: number) => addDays(now, dayOffset).toISOString();
    return db
      .selectFrom('purchases')
      .select(['purchaseId', 'teamId', 'purchaseToken'])
      .where('expiresAt', '<=', getTimestamp(1))
      .where(builder =>
        builder('expiresAt', '>', getTimestamp(-RENEWAL_RETRY_DAYS)).or(
          'verifiedAt',
          '<',
          builder.ref('expiresAt'),
        ),
      )
      .where(builder =>
        builder('expiresAt', '>', getTimestamp(-1)).or('verifiedAt', '<=', getTimestamp(-1)),
      )
      .orderBy('verifiedAt')
      .execute();
  });

/** A run stops at its timeout, so runs never overlap. The next starts with the purchases it left. */
async function verifyRenewals(runtime: Runtime) {
  const { purchaseVerifier } = runtime;
  if (!purchaseVerifier) return;
  const hasTimedOut = startRunTimeout(runtime.clock, RENEWAL_RUN_TIMEOUT_MS);
  const purchases = await listPurchasesToVerify(runtime);
  await forEachDespiteFailures(purchases, async ({ purchaseId, teamId, purchaseToken }) => {
    if (hasTimedOut()) return;
    const purchase = await fetchPurchase(purchaseVerifier, purchaseToken);
    await asSystemInTeam(runtime, teamId, async scope => {
      if (purchase) await applyPurchase(scope, purchaseToken, purchase);
      else await scope.db.deleteFrom('purchases').where('purchaseId', '=', purchaseId).execute();
    });
  });
}

/** Teams whose purchase expired within the grace period and could not be verified since. */
const selectTeamIdsInGracePeriod = ({ db, now }: Scope) =>
  db
    .selectFrom('purchases')
    .select('purchases.teamId')
    .whereRef('verifiedAt', '<', 'expiresAt')
    .where('expiresAt', '>', addDays(now, -STORE_OUTAGE_GRACE_DAYS).toISOString());

async function processLapses(runtime: Runtime) {
  const teams = await asSystem(runtime, scope =>
    scope.db
      .selectFrom('teams')
      .leftJoin('premiumLapses', join =>
        join.onRef('teamId', '=', 'teams.id').onRef('processedAt', '>=', 'premiumUntil'),
      )
      .select('teams.id')
      .where('premiumUntil', '<=', scope.now.toISOString())
      .where('teams.id', 'not in', selectTeamIdsInGracePeriod(scope))
      .where('processedAt', 'is', null)
      .where('deletedAt', 'is', null)
      .execute(),
  );
  await forEachDespiteFailures(teams, ({ id }) => asSystemInTeam(runtime, id, processPremiumLapse));
}

export const premiumJob = onSchedule('verify_premium', '20 * * * *', runtime =>
  forEachDespiteFailures([verifyRenewals, processLapses], runStep => runStep(runtime)),
);
