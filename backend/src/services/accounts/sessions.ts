import type { Scope } from '../../db/scope';
import type { UserRow } from '../../db/tables/accounts';
import { hashToken, newToken } from '../../support/tokens';
import { cancelEmailChange } from './emailConfirmations';

export async function createSession({ db, now }: Scope, user: UserRow) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ userId: user.id, tokenHash: hashToken(token), renewedAt: now })
    .execute();
  return { token, userId: user.id, language: user.language };
}

/**
 * Deletes the sessions of `user`, except `keptSessionId`. It also cancels a pending address change,
 * because a revoked session may have requested it.
 */
export async function revokeSessions(scope: Scope, user: UserRow, keptSessionId?: string) {
  await scope.db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('id', 'is distinct from', keptSessionId ?? null)
    .execute();
  await cancelEmailChange(scope, user);
}
