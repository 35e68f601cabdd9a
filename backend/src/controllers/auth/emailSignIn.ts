import { authContract } from '@benchpot/domain/contract/auth';
import type { Scope, VisitorScope } from '../../db/scope';
import type { UserRow } from '../../db/tables/accounts';
import { found, invalidField } from '../../refusals';
import { queueNoAccountMail, queueSignInTokenMail } from '../../services/accounts/mails';
import { removePassword, setPassword } from '../../services/accounts/passwords';
import { createSession, revokeSessions } from '../../services/accounts/sessions';
import { findUserByEmail, insertUser, setConfirmedEmail } from '../../services/accounts/users';
import { handle } from '../handler';
import {
  consumeSignInToken,
  createCredentialError,
  createSignInToken,
  getSignInToken,
  type Credential,
} from './signInTokens';

async function findOrCreateUser(scope: VisitorScope, email: string, displayName: string | null) {
  const user = await findUserByEmail(scope, email);
  if (user) return user;
  // The error rolls the transaction back, so the token stays valid for a retry with a name.
  if (!displayName) throw invalidField('displayName', 'displayNameRequired');
  await insertUser(scope, email, displayName);
  return found(await findUserByEmail(scope, email));
}

/**
 * Leaves the owner of the mailbox as the only person with access to the account: removes its
 * password and sessions, and confirms its address. Returns true if it had a password.
 */
async function resetCredentials(scope: Scope, user: UserRow) {
  const isPasswordRemoved = await removePassword(scope, user.id);
  await revokeSessions(scope, user);
  if (!user.emailConfirmedAt) {
    // A feed address needs no session, so whoever signed up could otherwise go on reading it.
    await scope.db.deleteFrom('calendarFeeds').where('userId', '=', user.id).execute();
    await setConfirmedEmail(scope, user.id, user.email);
  }
  return isPasswordRemoved;
}

async function signInWithToken(
  scope: VisitorScope,
  input: Credential & { displayName: string | null },
) {
  const token = await consumeSignInToken(scope, input, 'magicLink');
  const user = await findOrCreateUser(scope, token.email, input.displayName ?? token.displayName);
  // Someone else may have signed up with an address that was never confirmed.
  const isPasswordRemoved = !user.emailConfirmedAt && (await resetCredentials(scope, user));
  const session = await createSession(scope, user);
  return { ...session, destination: token.destination, isPasswordRemoved };
}

async function resetPassword(scope: VisitorScope, input: Credential & { password: string }) {
  const token = await consumeSignInToken(scope, input, 'passwordReset');
  const user = await findUserByEmail(scope, token.email);
  if (!user) throw createCredentialError(input);
  await resetCredentials(scope, user);
  await setPassword(scope, user.id, input.password);
  return { ...(await createSession(scope, user)), destination: token.destination };
}

// Both requests run the same queries for every address, so their duration reveals no account.
export const emailSignInHandlers = [
  handle(authContract.requestMagicLink, async (scope, input) => {
    const user = await findUserByEmail(scope, input.email);
    const token = await createSignInToken(scope, { ...input, purpose: 'magicLink' });
    const recipient = user ?? { email: input.email, language: scope.language };
    await queueSignInTokenMail(scope, recipient, token);
    return {};
  }),

  handle(authContract.requestPasswordReset, async (scope, input) => {
    const user = await findUserByEmail(scope, input.email);
    const token = await createSignInToken(scope, { ...input, purpose: 'passwordReset' });
    if (user) await queueSignInTokenMail(scope, user, token);
    else await queueNoAccountMail(scope, { email: input.email, language: scope.language });
    return {};
  }),

  handle(authContract.getLink, async (scope, input) => {
    const { email, displayName } = await getSignInToken(scope, input);
    return { email, isNameRequired: !displayName && !(await findUserByEmail(scope, email)) };
  }),

  handle(authContract.signInWithLink, signInWithToken),
  handle(authContract.signInWithCode, signInWithToken),
  handle(authContract.resetPasswordWithLink, resetPassword),
  handle(authContract.resetPasswordWithCode, resetPassword),
];
