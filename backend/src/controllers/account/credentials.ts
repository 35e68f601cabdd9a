import { accountContract } from '@benchpot/domain/contract/account';
import pg from 'pg';
import { withSystemRights } from '../../db/asSystem';
import { conflict, invalidField, notFound } from '../../refusals';
import {
  cancelEmailChange,
  findEmailConfirmation,
  findPendingEmail,
  sendEmailConfirmation,
} from '../../services/accounts/emailConfirmations';
import { queueEmailChangedMail, queuePasswordChangedMail } from '../../services/accounts/mails';
import { requireCurrentPassword, setPassword } from '../../services/accounts/passwords';
import { revokeSessions } from '../../services/accounts/sessions';
import { findUserByEmail, setConfirmedEmail } from '../../services/accounts/users';
import { handle } from '../handler';

const isUniqueViolation = (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === '23505';

export const credentialHandlers = [
  handle(accountContract.changePassword, async (scope, { currentPassword, newPassword }) => {
    const { user, sessionId } = scope;
    await requireCurrentPassword(scope, currentPassword);
    await setPassword(scope, user.id, newPassword);
    await revokeSessions(scope, user, sessionId);
    if (user.emailConfirmedAt) await queuePasswordChangedMail(scope, user);
    return {};
  }),

  handle(accountContract.changeEmail, async (scope, { email, currentPassword }) => {
    await requireCurrentPassword(scope, currentPassword);
    if (email === scope.user.email) throw invalidField('email', 'emailUnchanged');
    if (await withSystemRights(scope, () => findUserByEmail(scope, email))) {
      throw invalidField('email', 'emailInUse');
    }
    await cancelEmailChange(scope, scope.user);
    await sendEmailConfirmation(scope, scope.user, email);
    return {};
  }),

  handle(accountContract.cancelEmailChange, async scope => {
    await cancelEmailChange(scope, scope.user);
    return {};
  }),

  handle(accountContract.resendConfirmation, async scope => {
    const { user } = scope;
    const pendingEmail = await findPendingEmail(scope, user);
    if (!pendingEmail && user.emailConfirmedAt) throw conflict('emailAlreadyConfirmed');
    await sendEmailConfirmation(scope, user, pendingEmail ?? user.email);
    return {};
  }),

  // The confirmation row is kept until it expires, so opening the link again succeeds.
  handle(accountContract.confirmEmail, async (scope, { token }) => {
    const { user } = scope;
    const confirmation = await findEmailConfirmation(scope, user, token);
    if (!confirmation) throw notFound('confirmationLinkInvalid');
    const { email } = confirmation;
    await setConfirmedEmail(scope, user.id, email).catch((error: unknown) => {
      throw isUniqueViolation(error) ? conflict('emailInUse') : error;
    });
    if (email !== user.email) {
      await cancelEmailChange(scope, { ...user, email });
      if (user.emailConfirmedAt) await queueEmailChangedMail(scope, user, email);
    }
    return { email };
  }),
];
