import { authContract, type SignInResult } from '@benchpot/domain/contract/auth';
import { showFailure, showProblem } from '../feedback/toasts';
import { translator } from '../i18n';
import { setDestination, useDestination } from '../stores/destination';
import { setLanguage } from '../stores/language';
import { beginSession, endSession, useSession } from '../stores/session';
import { callApi, isRefusal } from './client';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useSignIn = () => useWrite(authContract.signIn);
export const useSignUp = () => useWrite(authContract.signUp);
export const useRequestMagicLink = () => useWrite(authContract.requestMagicLink);
export const useSignInWithLink = () => useWrite(authContract.signInWithLink);
export const useSignInWithCode = () => useWrite(authContract.signInWithCode);
export const useRequestPasswordReset = () => useWrite(authContract.requestPasswordReset);
export const useResetPasswordWithLink = () => useWrite(authContract.resetPasswordWithLink);
export const useResetPasswordWithCode = () => useWrite(authContract.resetPasswordWithCode);
export const useSignOutEverywhere = () => useWrite(authContract.signOutEverywhere);

export const useSignInLink = (token: string) => useRead(authContract.getLink, { token });

/** Clears the token and the cache on this device, even if the server cannot revoke the session. */
export async function signOut() {
  try {
    await callApi(authContract.signOut, {});
  } catch (error) {
    if (!isRefusal(error, 'signedOut')) showProblem(translator.t('auth.signedOutLocally'));
  }
  await endSession();
}

/** Starts the session, in place of any current one, and opens the pending destination. */
export async function completeSignIn(result: SignInResult) {
  if (useSession.getState().session) await signOut();
  // A translation that fails to download must not abort the sign-in.
  await setLanguage(result.language).catch(showFailure);
  setDestination(result.destination ?? useDestination.getState().path);
  await beginSession(result);
  if (result.isPasswordRemoved) showProblem(translator.t('auth.passwordRemoved'));
}
