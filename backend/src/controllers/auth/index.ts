import { authContract } from '@benchpot/domain/contract/auth';
import { hash, verify } from '@node-rs/argon2';
import type { Scope } from '../../db/scope';
import { invalidField, Refusal } from '../../refusals';
import { hashToken, newToken } from '../../support/tokens';
import { handle } from '../handler';

async function startSession({ db, now }: Scope, userId: string) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), renewedAt: now })
    .execute();
  return { token, userId };
}

export const authHandlers = [
  handle(authContract.signUp, async (scope, { email, password, displayName }) => {
    const user = await scope.db
      .insertInto('users')
      .values({ email, displayName, language: scope.language, createdAt: scope.now })
      .onConflict(taken => taken.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw invalidField('email', 'emailTaken');
    await scope.db
      .insertInto('passwords')
      .values({ userId: user.id, hash: await hash(password) })
      .execute();
    return startSession(scope, user.id);
  }),

  handle(authContract.signIn, async (scope, { email, password }) => {
    const stored = await scope.db
      .selectFrom('users')
      .innerJoin('passwords', 'userId', 'id')
      .select(['id', 'hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (!stored || !(await verify(stored.hash, password)))
      throw new Refusal(401, { code: 'wrongPassword' });
    return startSession(scope, stored.id);
  }),

  handle(authContract.signOut, async ({ db, sessionId }) => {
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    return {};
  }),
];
