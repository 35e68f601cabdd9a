import { addDays } from 'date-fns/addDays';
import type { Scope } from '../../db/scope';
import type { UserRow } from '../../db/tables/accounts';
import { hashToken, newToken } from '../../support/tokens';
import { queueConfirmationMail } from './mails';

const VALID_DAYS = 7;

/** Sends a confirmation link to `email`: the current address of `user`, or its replacement. */
export async function sendEmailConfirmation(scope: Scope, user: UserRow, email: string) {
  const token = newToken();
  await scope.db
    .insertInto('emailConfirmations')
    .values({
      tokenHash: hashToken(token),
      userId: user.id,
      email,
      expiresAt: addDays(scope.now, VALID_DAYS),
    })
    .execute();
  await queueConfirmationMail(scope, { email, language: user.language }, token, VALID_DAYS);
}

const selectUnexpired = ({ db, now }: Scope, user: UserRow) =>
  db
    .selectFrom('emailConfirmations')
    .select('email')
    .where('userId', '=', user.id)
    .where('expiresAt', '>', now.toISOString());

export const findEmailConfirmation = (scope: Scope, user: UserRow, token: string) =>
  selectUnexpired(scope, user).where('tokenHash', '=', hashToken(token)).executeTakeFirst();

export async function findPendingEmail(scope: Scope, user: UserRow) {
  const confirmation = await selectUnexpired(scope, user)
    .where('email', '<>', user.email)
    .executeTakeFirst();
  return confirmation?.email ?? null;
}

/** Invalidates the confirmation links for every address other than `user.email`. */
export async function cancelEmailChange({ db }: Scope, user: UserRow) {
  await db
    .deleteFrom('emailConfirmations')
    .where('userId', '=', user.id)
    .where('email', '<>', user.email)
    .execute();
}
