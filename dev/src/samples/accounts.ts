import { accountContract } from '@benchpot/domain/contract/account';
import { authContract } from '@benchpot/domain/contract/auth';
import type { Endpoint, InputOf } from '@benchpot/domain/contract/endpoint';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { randomUUID } from 'node:crypto';
import { takeLinkMail } from '../accountMail';
import { PASSWORD } from '../apiClient';
import { createPhotoFile, type Fixture } from './fixture';
import { defineEmptyInputs, defineInput, defineRequest } from './sample';

const createEmail = () => `${randomUUID()}@example.org`;

const defineForNewAccount = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
  defineRequest(endpoint, async fixture => ({ caller: await fixture.createAccount(), input }));

async function requestLink(fixture: Fixture, path: 'magic-link' | 'reset-password') {
  const { email, call } = await fixture.createAccount();
  const { requestMagicLink, requestPasswordReset } = authContract;
  await call(path === 'magic-link' ? requestMagicLink : requestPasswordReset, { email });
  const { token, code } = await takeLinkMail(fixture.stack, email, path);
  return { email, token, code, password: PASSWORD };
}

export const accountSamples = [
  ...defineEmptyInputs(
    accountContract.get,
    accountContract.exportData,
    accountContract.cancelEmailChange,
  ),
  defineInput(authContract.signUp, () => ({
    email: createEmail(),
    password: PASSWORD,
    displayName: 'Robin',
  })),
  defineInput(authContract.signIn, async fixture => ({
    email: (await fixture.createAccount()).email,
    password: PASSWORD,
  })),
  defineInput(authContract.requestMagicLink, () => ({ email: createEmail() })),
  defineInput(authContract.requestPasswordReset, () => ({ email: createEmail() })),
  defineInput(authContract.getLink, fixture => requestLink(fixture, 'magic-link')),
  defineInput(authContract.signInWithLink, fixture => requestLink(fixture, 'magic-link')),
  defineInput(authContract.signInWithCode, fixture => requestLink(fixture, 'magic-link')),
  defineInput(authContract.resetPasswordWithLink, fixture =>
    requestLink(fixture, 'reset-password'),
  ),
  defineInput(authContract.resetPasswordWithCode, fixture =>
    requestLink(fixture, 'reset-password'),
  ),
  defineForNewAccount(authContract.signOut, {}),
  defineForNewAccount(authContract.signOutEverywhere, {}),

  defineInput(accountContract.update, ({ admin }) => ({ displayName: admin.name })),
  defineRequest(accountContract.setPicture, async () => ({
    input: {},
    file: await createPhotoFile(),
  })),
  defineForNewAccount(accountContract.removePicture, {}),
  defineForNewAccount(accountContract.changePassword, {
    currentPassword: PASSWORD,
    newPassword: 'another password',
  }),
  defineForNewAccount(accountContract.changeEmail, {
    email: createEmail(),
    currentPassword: PASSWORD,
  }),
  defineForNewAccount(accountContract.resendConfirmation, {}),
  defineForNewAccount(accountContract.delete, { currentPassword: PASSWORD }),
  defineRequest(accountContract.confirmEmail, async fixture => {
    const caller = await fixture.createAccount();
    const { token } = await takeLinkMail(fixture.stack, caller.email, 'confirm-email');
    return { caller, input: { token } };
  }),

  defineInput(noticesContract.registerDevice, () => ({ deviceToken: randomUUID() })),
  defineForNewAccount(noticesContract.unregisterDevice, {}),
];
