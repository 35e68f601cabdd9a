import { confirmEmail, takeLinkMail } from '@benchpot/dev/accountMail';
import { createClient, PASSWORD } from '@benchpot/dev/apiClient';
import { accountContract } from '@benchpot/domain/contract/account';
import { authContract } from '@benchpot/domain/contract/auth';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createEmail, expectSignedIn, expectSignedOut, signIn } from './support';

const server = useServer();
const NEW_PASSWORD = 'second-half lemons';

async function requestReset(email: string) {
  await server.anonymousClient.call(authContract.requestPasswordReset, { email });
  return takeLinkMail(server, email, 'reset-password');
}

const resetWithLink = (token: string) =>
  server.anonymousClient.call(authContract.resetPasswordWithLink, {
    token,
    password: NEW_PASSWORD,
  });

describe('sign-in', () => {
  test('ignores the case and outer spaces of the address', async () => {
    const ada = await server.signUp('Ada');
    const session = await signIn(server, ` ${ada.email.toUpperCase()} `);
    expect(session.userId).toBe(ada.userId);
  });

  test('gives the same error for a wrong password and for an unknown address', async () => {
    const ada = await server.signUp('Ada');
    const expected = { status: 401, code: 'wrongPassword', fields: undefined };
    await expect(signIn(server, ada.email, 'wrong')).rejects.toMatchObject(expected);
    await expect(signIn(server, createEmail(), 'wrong')).rejects.toMatchObject(expected);
  });

  test('counts wrong passwords across servers, and refuses the eleventh attempt', async () => {
    const ada = await server.signUp('Ada');
    const replica = await server.startReplica();
    for (let attempt = 0; attempt < 10; attempt++) {
      const instance = attempt % 2 ? replica : server;
      await expect(signIn(instance, ada.email, 'wrong')).rejects.toMatchObject({ status: 401 });
    }
    await expect(signIn(server, ada.email)).rejects.toMatchObject({ status: 429 });
  });
});

describe('sessions', () => {
  test('signing out revokes only that session', async () => {
    const ada = await server.signUp('Ada');
    const laptop = await signIn(server, ada.email);
    await ada.call(authContract.signOut, {});
    await expectSignedOut(ada);
    await expectSignedIn(laptop);
  });

  test('signing out everywhere revokes every session', async () => {
    const ada = await server.signUp('Ada');
    const laptop = await signIn(server, ada.email);
    await ada.call(authContract.signOutEverywhere, {});
    await expectSignedOut(ada);
    await expectSignedOut(laptop);
  });

  test('a session expires after 180 days without use', async () => {
    const ada = await server.signUp('Ada');
    server.clock.advance({ days: 180, minutes: 1 });
    await expectSignedOut(ada);
  });
});

describe('password change', () => {
  const input = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

  test('requires the current password', async () => {
    const ada = await server.signUp('Ada');
    await expect(
      ada.call(accountContract.changePassword, { newPassword: NEW_PASSWORD }),
    ).rejects.toMatchObject({ fields: { currentPassword: 'That is not your current password.' } });
  });

  test('replaces the password', async () => {
    const ada = await server.signUp('Ada');
    await ada.call(accountContract.changePassword, input);
    await expect(signIn(server, ada.email)).rejects.toMatchObject({ code: 'wrongPassword' });
    await expectSignedIn(await signIn(server, ada.email, NEW_PASSWORD));
  });

  test('revokes the other sessions', async () => {
    const ada = await server.signUp('Ada');
    const laptop = await signIn(server, ada.email);
    await ada.call(accountContract.changePassword, input);
    await expectSignedIn(ada);
    await expectSignedOut(laptop);
  });

  test('is reported to the confirmed address', async () => {
    const ada = await server.signUp('Ada');
    await confirmEmail(server, ada);
    await ada.call(accountContract.changePassword, input);
    await server.drainQueue();
    expect(server.mailbox.mailsTo(ada.email)).toMatchObject([
      { subject: 'Your Benchpot password has changed' },
    ]);
  });
});

describe('password reset', () => {
  test('by code replaces the password', async () => {
    const { email } = await server.signUp('Ada');
    const { code } = await requestReset(email);
    const input = { email, code, password: NEW_PASSWORD };
    await server.anonymousClient.call(authContract.resetPasswordWithCode, input);
    await expect(signIn(server, email)).rejects.toMatchObject({ code: 'wrongPassword' });
    await expectSignedIn(await signIn(server, email, NEW_PASSWORD));
  });

  test('leaves the new session as the only one', async () => {
    const ada = await server.signUp('Ada');
    const session = await resetWithLink((await requestReset(ada.email)).token);
    await expectSignedIn(createClient(server.url, session));
    await expectSignedOut(ada);
  });

  test('link works once', async () => {
    const { token } = await requestReset((await server.signUp('Ada')).email);
    await resetWithLink(token);
    await expect(resetWithLink(token)).rejects.toMatchObject({ code: 'signInLinkInvalid' });
  });

  test('link is not accepted as a magic link', async () => {
    const { token } = await requestReset((await server.signUp('Ada')).email);
    await expect(
      server.anonymousClient.call(authContract.signInWithLink, { token }),
    ).rejects.toMatchObject({ code: 'signInLinkInvalid' });
  });

  test('for an unknown address succeeds, and tells only that mailbox', async () => {
    const email = createEmail();
    const response = await server.anonymousClient.call(authContract.requestPasswordReset, {
      email,
    });
    await server.drainQueue();
    expect(response).toEqual({});
    expect(server.mailbox.mailsTo(email)).toMatchObject([
      { subject: 'There is no Benchpot account for this address' },
    ]);
  });
});

describe('sign-up', () => {
  test('refuses an address that has an account, in any case', async () => {
    const ada = await server.signUp('Ada');
    await expect(server.signUp('Eve', ada.email.toUpperCase())).rejects.toMatchObject({
      code: 'emailTaken',
    });
  });

  test('stores the password as an Argon2id hash with the OWASP minimum cost', async () => {
    const { userId } = await server.signUp('Ada');
    const { hash } = await server.runtime.ownerDb
      .selectFrom('passwords')
      .select('hash')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test('accepts 30 simultaneous teammates from one IP address', async () => {
    const accounts = await Promise.all(Array.from({ length: 30 }, () => server.signUp('Player')));
    expect(new Set(accounts.map(account => account.userId)).size).toBe(30);
  });
});
