import * as z from 'zod';
import { LANGUAGES } from '../i18n/languages';
import { newPassword, password } from './auth';
import { accountEndpoint } from './endpoint';
import { email, id, nothing, personName, secretToken, timestamp } from './fields';

const MAX_PICTURE_BYTES = 10_000_000;

/** Required if the account has a password. */
const currentPassword = password.optional();

const account = z.object({
  id,
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  /** A new address that replaces `email` once it is confirmed. */
  pendingEmail: z.string().nullable(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  language: z.enum(LANGUAGES),
  hasPassword: z.boolean(),
  createdAt: timestamp,
});
export type Account = z.infer<typeof account>;

export const accountContract = {
  get: accountEndpoint({
    summary: 'My account',
    method: 'GET',
    path: '/account',
    input: nothing,
    output: account,
  }),
  update: accountEndpoint({
    summary: 'Change my name or language',
    method: 'PATCH',
    path: '/account',
    input: z.object({ displayName: personName, language: z.enum(LANGUAGES) }).partial(),
    output: nothing,
  }),
  setPicture: accountEndpoint({
    summary: 'Upload my picture',
    method: 'PUT',
    path: '/account/picture',
    upload: { maxBytes: MAX_PICTURE_BYTES },
    input: nothing,
    output: nothing,
    errors: ['notAPicture', 'pictureTooLarge'],
  }),
  removePicture: accountEndpoint({
    summary: 'Remove my picture',
    method: 'DELETE',
    path: '/account/picture',
    input: nothing,
    output: nothing,
  }),
  changePassword: accountEndpoint({
    summary: 'Set a new password and end my other sessions',
    method: 'PUT',
    path: '/account/password',
    rateLimit: 'guess',
    input: z.object({ currentPassword, newPassword }),
    output: nothing,
    errors: ['currentPasswordWrong'],
  }),
  changeEmail: accountEndpoint({
    summary: 'Send a confirmation link to a new address',
    method: 'PUT',
    path: '/account/pending-email',
    rateLimit: 'mail',
    input: z.object({ email, currentPassword }),
    output: nothing,
    errors: ['currentPasswordWrong', 'emailInUse', 'emailUnchanged'],
  }),
  cancelEmailChange: accountEndpoint({
    summary: 'Keep my current address',
    method: 'DELETE',
    path: '/account/pending-email',
    input: nothing,
    output: nothing,
  }),
  resendConfirmation: accountEndpoint({
    summary: 'Send another confirmation link to my pending or unconfirmed address',
    method: 'POST',
    path: '/account/email/resend',
    rateLimit: 'mail',
    input: nothing,
    output: nothing,
    errors: ['emailAlreadyConfirmed'],
  }),
  confirmEmail: accountEndpoint({
    summary: 'Confirm an address of this account with the token of its link',
    method: 'POST',
    path: '/account/email/confirm',
    rateLimit: 'guess',
    input: z.object({ token: secretToken }),
    output: z.object({ email: z.string() }),
    errors: ['confirmationLinkInvalid', 'emailInUse'],
  }),
  exportData: accountEndpoint({
    summary: 'My account and my own records in each of my teams, as JSON',
    method: 'GET',
    path: '/account/data',
    input: nothing,
    output: z.object({
      exportedAt: timestamp,
      account,
      // A schema for the rows would copy every cell without checking any.
      records: z.record(z.string(), z.array(z.unknown().meta({ type: 'object' }))),
    }),
  }),
  delete: accountEndpoint({
    summary: 'Delete my account, leaving its money lines under "Former member"',
    method: 'POST',
    path: '/account/delete',
    rateLimit: 'guess',
    input: z.object({ currentPassword }),
    output: nothing,
    errors: ['currentPasswordWrong', 'accountIsLastAdmin'],
  }),
};
