import { FREE_GOAL_LIMIT } from '@benchpot/domain/rules/goals';
import { isPremium } from '@benchpot/domain/rules/premium';
import { addHours } from 'date-fns/addHours';
import { max as getLatestDate } from 'date-fns/max';
import type { TeamScope } from '../db/scope';
import type { PurchaseVerifier, VerifiedPurchase } from '../ports/purchaseVerifier';
import { conflict } from '../refusals';
import { enforceTimeout } from '../support/timeout';
import { chargeDueContributions } from './goals/contributions';
import { listRunningGoals } from './goals/queries';
import { notify } from './notices/notify';
import { isAnyOf } from '../db/expressions';

const STORE_TIMEOUT_MS = 8000;

export const fetchPurchase = async (verifier: PurchaseVerifier, purchaseToken: string) =>
  enforceTimeout(verifier.verify(purchaseToken), STORE_TIMEOUT_MS, 'purchaseVerifier');

/** Never shortens premium: the team may also hold a grant or another purchase. */
async function extendPremium({ db, team }: TeamScope, expiresAt: Date) {
  const premiumUntil = getLatestDate([expiresAt, team.premiumUntil ?? expiresAt]).toISOString();
  await db.updateTable('teams').set({ premiumUntil }).where('id', '=', team.id).execute();
  return { premiumUntil };
}

/** Adds `dayCount` days to the team's premium, counted from now if it has none left. */
export function grantPremium(scope: TeamScope, dayCount: number) {
  const start = getLatestDate([scope.now, scope.team.premiumUntil ?? scope.now]);
  return extendPremium(scope, addHours(start, dayCount * 24));
}

/** Binds a verified purchase to the team and extends premium to its expiry. Needs system rights. */
export async function applyPurchase(
  scope: TeamScope,
  purchaseToken: string,
  { purchaseId, premiumUntil }: VerifiedPurchase,
) {
  const { db, team, now } = scope;
  const values = { purchaseToken, expiresAt: premiumUntil, verifiedAt: now };
  const stored = await db
    .insertInto('purchases')
    .values({ purchaseId, teamId: team.id, ...values })
    .onConflict(builder =>
      builder.column('purchaseId').doUpdateSet(values).where('purchases.teamId', '=', team.id),
    )
    .returning('purchaseId')
    .executeTakeFirst();
  if (!stored) throw conflict('purchaseUsedElsewhere');
  return extendPremium(scope, premiumUntil);
}

/** Applies the free goal limit and notifies the admins, once per lapse. Needs system rights. */
export async function processPremiumLapse(scope: TeamScope) {
  const { db, team, now } = scope;
  if (!team.premiumUntil || isPremium(team, now)) return;
  const processedLapse = await db
    .selectFrom('premiumLapses')
    .select('teamId')
    .where('teamId', '=', team.id)
    .where('processedAt', '>=', team.premiumUntil)
    .executeTakeFirst();
  if (processedLapse) return;
  await db.insertInto('premiumLapses').values({ teamId: team.id, processedAt: now }).execute();

  await chargeDueContributions(scope);
  const excessGoals = (await listRunningGoals(scope)).slice(FREE_GOAL_LIMIT);
  const excessIds = excessGoals.map(goal => goal.id);
  await db
    .updateTable('goals')
    .set({ status: 'inactive' })
    .where(isAnyOf('id', excessIds))
    .execute();
  await notify(scope, {
    kind: excessGoals.length > 0 ? 'premiumLapsedWithGoals' : 'premiumLapsed',
    category: null,
    important: true,
    to: 'admins',
    params: { names: excessGoals.map(goal => goal.name).join(', ') },
    path: 'premium',
  });
}
