import * as z from 'zod';
import { LANGUAGES } from '../i18n/languages';
import { isAppPath, MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '../rules/signIn';
import { accountEndpoint, publicEndpoint } from './endpoint';
import { email, id, nothing, optionalText, personName, problem, secretToken } from './fields';

export const password = z.string().max(200);
export const newPassword = password.min(MIN_PASSWORD_LENGTH);

const code = z
  .string()
  .max(40)
  .overwrite(value => value.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), problem('signInCodeIncomplete'));

/** The screen to open after sign-in. It is stored with the token, so it works in any browser. */
const destination = z.string().refine(isAppPath).nullish();

/** Used only when a magic link creates the account. */
const newAccountName = optionalText(40);

const session = z.object({ token: z.string(), userId: id });
export type Session = z.infer<typeof session>;

const signInResult = session.extend({
  language: z.enum(LANGUAGES),
  destination: z.string().nullish(),
  /** True when the address was unconfirmed, so this sign-in removed the earlier password. */
  isPasswordRemoved: z.boolean().optional(),
});
export type SignInResult = z.infer<typeof signInResult>;

const signInLink = z.object({ email: z.string(), isNameRequired: z.boolean() });
export type SignInLink = z.infer<typeof signInLink>;

export const authContract = {
  signUp: publicEndpoint({
    summary: 'Create an account and sign in',
    method: 'POST',
    path: '/auth/sign-up',
    rateLimit: 'mail',
    input: z.object({ email, password: newPassword, displayName: personName }),
    output: signInResult,
    errors: ['emailTaken'],
  }),
  signIn: publicEndpoint({
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/sign-in',
    rateLimit: 'guess',
    input: z.object({ email, password: password.min(1) }),
    output: signInResult,
    errors: ['wrongPassword'],
  }),
  requestMagicLink: publicEndpoint({
    summary: 'E-mail a link and a code that sign in, or sign up a new address',
    method: 'POST',
    path: '/auth/magic-link',
    rateLimit: 'mail',
    input: z.object({ email, displayName: newAccountName, destination }),
    output: nothing,
  }),
  signInWithLink: publicEndpoint({
    summary: 'Sign in with the token of a magic link',
    method: 'POST',
    path: '/auth/magic-link/token',
    rateLimit: 'guess',
    input: z.object({ token: secretToken, displayName: newAccountName }),
    output: signInResult,
    errors: ['signInLinkInvalid', 'displayNameRequired'],
  }),
  signInWithCode: publicEndpoint({
    summary: 'Sign in with the code of a magic link',
    method: 'POST',
    path: '/auth/magic-link/code',
    rateLimit: 'guess',
    input: z.object({ email, code, displayName: newAccountName }),
    output: signInResult,
    errors: ['signInCodeInvalid', 'displayNameRequired'],
  }),
  requestPasswordReset: publicEndpoint({
    summary: 'E-mail a link and a code that set a new password',
    method: 'POST',
    path: '/auth/password-reset',
    rateLimit: 'mail',
    input: z.object({ email, destination }),
    output: nothing,
  }),
  resetPasswordWithLink: publicEndpoint({
    summary: 'Set a new password with the token of a reset link, and sign in',
    method: 'POST',
    path: '/auth/password-reset/token',
    rateLimit: 'guess',
    input: z.object({ token: secretToken, password: newPassword }),
    output: signInResult,
    errors: ['signInLinkInvalid'],
  }),
  resetPasswordWithCode: publicEndpoint({
    summary: 'Set a new password with the code of a reset link, and sign in',
    method: 'POST',
    path: '/auth/password-reset/code',
    rateLimit: 'guess',
    input: z.object({ email, code, password: newPassword }),
    output: signInResult,
    errors: ['signInCodeInvalid'],
  }),
  getLink: publicEndpoint({
    summary: 'Check a magic link or a reset link without consuming it',
    method: 'GET',
    path: '/auth/links/:token',
    rateLimit: 'guess',
    input: z.object({ token: secretToken }),
    output: signInLink,
    errors: ['signInLinkInvalid'],
  }),
  signOut: accountEndpoint({
    summary: 'End this session',
    method: 'POST',
    path: '/auth/sign-out',
    input: nothing,
    output: nothing,
  }),
  signOutEverywhere: accountEndpoint({
    summary: 'End all my sessions, this one included',
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    input: nothing,
    output: nothing,
  }),
};
