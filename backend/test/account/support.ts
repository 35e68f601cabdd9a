import { createClient, PASSWORD } from '@benchpot/dev/apiClient';
import { accountContract } from '@benchpot/domain/contract/account';
import { authContract } from '@benchpot/domain/contract/auth';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

type Client = ReturnType<typeof createClient>;

export const createEmail = () => `${randomUUID()}@example.org`;

export async function signIn({ url }: { url: string }, email: string, password = PASSWORD) {
  const session = await createClient(url).call(authContract.signIn, { email, password });
  return { ...createClient(url, session), ...session };
}

export const getAccount = (client: Client) => client.call(accountContract.get, {});

export const expectSignedIn = (client: Client) =>
  expect(getAccount(client)).resolves.toHaveProperty('email');

export const expectSignedOut = (client: Client) =>
  expect(getAccount(client)).rejects.toMatchObject({ status: 401, code: 'signedOut' });
