import { SIGN_IN_CODE_LENGTH, SIGN_IN_TOKEN_MINUTES } from '@benchpot/domain/rules/signIn';
import { addMinutes } from 'date-fns/addMinutes';
import { randomInt } from 'node:crypto';
import type { Scope } from '../../db/scope';
import type { SignInTokenRow } from '../../db/tables/signIn';
import { invalidField, notFound } from '../../refusals';
import { hashToken, newToken } from '../../support/tokens';

/** The token of a link, or its typed code with the address that received it. */
export type Credential = { token: string } | { email: string; code: string };

type TokenRequest = Pick<SignInTokenRow, 'purpose' | 'email'> &
  Partial<Pick<SignInTokenRow, 'displayName' | 'destination'>>;

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

export const createCredentialError = (credential: Credential) =>
  'token' in credential ? notFound('signInLinkInvalid') : invalidField('code', 'signInCodeInvalid');

export async function createSignInToken({ db, now }: Scope, request: TokenRequest) {
  const token = newToken();
  const code = generateCode();
  await db
    .insertInto('signInTokens')
    .values({
      ...request,
      tokenHash: hashToken(token),
      codeHash: hashToken(code),
      expiresAt: addMinutes(now, SIGN_IN_TOKEN_MINUTES),
    })
    .execute();
  return { purpose: request.purpose, token, code };
}

/** Returns the unexpired token that matches `credential`, without consuming it. */
export function getSignInToken({ db, now }: Scope, credential: Credential) {
  const filter =
    'token' in credential
      ? { tokenHash: hashToken(credential.token) }
      : { email: credential.email, codeHash: hashToken(credential.code) };
  return db
    .selectFrom('signInTokens')
    .selectAll()
    .where(builder => builder.and(filter))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow(() => createCredentialError(credential));
}

/** Returns the token that matches `credential`, and deletes every token of its address. */
export async function consumeSignInToken(
  scope: Scope,
  credential: Credential,
  purpose: SignInTokenRow['purpose'],
) {
  const token = await getSignInToken(scope, credential);
  if (token.purpose !== purpose) throw createCredentialError(credential);
  const deletedTokens = await scope.db
    .deleteFrom('signInTokens')
    .where('email', '=', token.email)
    .returning('tokenHash')
    .execute();
  // Of concurrent requests, only the first deletes the row.
  if (!deletedTokens.some(({ tokenHash }) => tokenHash.equals(token.tokenHash))) {
    throw createCredentialError(credential);
  }
  return token;
}
