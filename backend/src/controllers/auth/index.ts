import { authContract } from '@benchpot/domain/contract/auth';
import { invalidField, Refusal } from '../../refusals';
import { sendEmailConfirmation } from '../../services/accounts/emailConfirmations';
import { setPassword, verifyPassword } from '../../services/accounts/passwords';
import { createSession, revokeSessions } from '../../services/accounts/sessions';
import { findUserByEmail, insertUser } from '../../services/accounts/users';
import { handle } from '../handler';
import { emailSignInHandlers } from './emailSignIn';

export const authHandlers = [
  handle(authContract.signUp, async (scope, { email, password, displayName }) => {
    const user = await insertUser(scope, email, displayName);
    if (!user) throw invalidField('email', 'emailTaken');
    await setPassword(scope, user.id, password);
    await sendEmailConfirmation(scope, user, email);
    return createSession(scope, user);
  }),

  handle(authContract.signIn, async (scope, { email, password }) => {
    const isPasswordValid = await verifyPassword(scope, email, password);
    const user = await findUserByEmail(scope, email);
    if (!user || !isPasswordValid) throw new Refusal(401, { code: 'wrongPassword' });
    return createSession(scope, user);
  }),

  ...emailSignInHandlers,

  handle(authContract.signOut, async ({ db, sessionId }) => {
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    return {};
  }),

  handle(authContract.signOutEverywhere, async scope => {
    await revokeSessions(scope, scope.user);
    return {};
  }),
];
