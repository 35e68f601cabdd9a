import { getMailPreferenceKey } from '@benchpot/domain/rules/notices';
import type { Scope } from '../../db/scope';
import { hashToken, newToken } from '../../support/tokens';
import { updatePreferences } from './preferences';

export const getUnsubscribePath = (token: string) => `/api/unsubscribe/${token}`;

export async function createUnsubscribeUrl({ db, world }: Scope, noticeId: string) {
  const token = newToken();
  await db
    .updateTable('notices')
    .set({ unsubscribeTokenHash: hashToken(token) })
    .where('id', '=', noticeId)
    .execute();
  return world.settings.PUBLIC_URL + getUnsubscribePath(token);
}

/** A token controls one preference of one user in one team. */
export async function findSubscription({ db }: Scope, token: string) {
  const notice = await db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['userId', 'teamId', 'category', 'language', 'teams.name as teamName'])
    .where('unsubscribeTokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return notice && { ...notice, token, preferenceKey: getMailPreferenceKey(notice.category) };
}

export type Subscription = NonNullable<Awaited<ReturnType<typeof findSubscription>>>;

export const setSubscribed = (scope: Scope, subscription: Subscription, isSubscribed: boolean) =>
  updatePreferences(scope, subscription, { [subscription.preferenceKey]: isSubscribed });
