import { confirmEmail, takeLinkMail } from '@benchpot/dev/accountMail';
import { createClient, PASSWORD } from '@benchpot/dev/apiClient';
import { accountContract } from '@benchpot/domain/contract/account';
import { authContract } from '@benchpot/domain/contract/auth';
import { eventsContract } from '@benchpot/domain/contract/events';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createEmail, expectSignedIn, expectSignedOut, getAccount, signIn } from './support';

const server = useServer();
const INVALID_LINK = { code: 'signInLinkInvalid' };
const INVALID_CODE = { code: 'signInCodeInvalid' };

const requestLink = (email: string, options = {}) =>
  server.anonymousClient.call(authContract.requestMagicLink, {
    email,
    displayName: 'Ada',
    ...options,
  });

async function receiveLink(email = createEmail(), options = {}) {
  await requestLink(email, options);
  return { email, ...(await takeLinkMail(server, email, 'magic-link')) };
}

const signInWithLink = ({ token }: { token: string }, displayName?: string) =>
  server.anonymousClient.call(authContract.signInWithLink, { token, displayName });

const signInWithCode = ({ email, code }: { email: string; code: string }) =>
  server.anonymousClient.call(authContract.signInWithCode, { email, code });

test('a link for a new address creates a confirmed account without a password', async () => {
  const session = await signInWithLink(await receiveLink());
  expect(await getAccount(createClient(server.url, session))).toMatchObject({
    displayName: 'Ada',
    isEmailConfirmed: true,
    hasPassword: false,
  });
});

test('a link stays valid while a new user supplies the missing name', async () => {
  const link = await receiveLink(createEmail(), { displayName: '' });
  await expect(signInWithLink(link)).rejects.toMatchObject({ code: 'displayNameRequired' });
  const session = await signInWithLink(link, 'Ben');
  expect(await getAccount(createClient(server.url, session))).toMatchObject({ displayName: 'Ben' });
});

test('opening a link returns no session and does not consume it', async () => {
  const link = await receiveLink();
  const preview = await server.anonymousClient.call(authContract.getLink, { token: link.token });
  expect(preview).toEqual({ email: link.email, isNameRequired: false });
  await expect(signInWithLink(link)).resolves.toHaveProperty('token');
});

test('only one of five simultaneous uses of a link signs in', async () => {
  const link = await receiveLink();
  const results = await Promise.allSettled(Array.from({ length: 5 }, () => signInWithLink(link)));
  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
});

test('using the code consumes the link too', async () => {
  const link = await receiveLink();
  await signInWithCode(link);
  await expect(signInWithCode(link)).rejects.toMatchObject(INVALID_CODE);
  await expect(signInWithLink(link)).rejects.toMatchObject(INVALID_LINK);
});

test('a code can be typed with spaces', async () => {
  const { email, code } = await receiveLink();
  const spacedCode = ` ${code.slice(0, 4)} ${code.slice(4)}`;
  await expect(signInWithCode({ email, code: spacedCode })).resolves.toHaveProperty('token');
});

test('a code works only for the address that received it', async () => {
  const { code } = await receiveLink();
  await expect(signInWithCode({ email: createEmail(), code })).rejects.toMatchObject(INVALID_CODE);
});

test('a link still works after 9 minutes', async () => {
  const link = await receiveLink();
  server.clock.advance({ minutes: 9 });
  await expect(signInWithLink(link)).resolves.toHaveProperty('token');
});

test('a link and its code expire after 10 minutes', async () => {
  const link = await receiveLink();
  server.clock.advance({ minutes: 10 });
  await expect(signInWithLink(link)).rejects.toMatchObject(INVALID_LINK);
  await expect(signInWithCode(link)).rejects.toMatchObject(INVALID_CODE);
});

test('the correct code is refused after 10 wrong ones', async () => {
  const link = await receiveLink();
  const code = link.code === '00000000' ? '11111111' : '00000000';
  for (let attempt = 0; attempt < 10; attempt++) {
    await expect(signInWithCode({ ...link, code })).rejects.toMatchObject(INVALID_CODE);
  }
  await expect(signInWithCode(link)).rejects.toMatchObject({ status: 429 });
});

test('a link returns the destination of its request', async () => {
  const link = await receiveLink(createEmail(), { destination: '/join/abc' });
  expect(await signInWithLink(link)).toMatchObject({ destination: '/join/abc' });
});

test('a destination outside the app is refused', async () => {
  await expect(requestLink(createEmail(), { destination: '//example.org' })).rejects.toMatchObject({
    fields: { destination: expect.any(String) },
  });
});

test("the mail is in the account's language, not in that of the request", async () => {
  const ada = await server.signUp('Ada');
  await ada.call(accountContract.update, { language: 'nl' });
  expect((await receiveLink(ada.email)).html).toContain('<html lang="nl">');
});

test('a confirmed account keeps its password and sessions', async () => {
  const ada = await server.signUp('Ada');
  await confirmEmail(server, ada);
  await signInWithLink(await receiveLink(ada.email));
  await expectSignedIn(ada);
  await expectSignedIn(await signIn(server, ada.email));
});

describe('an unconfirmed account', () => {
  test('loses its earlier password and sessions', async () => {
    const eve = await server.signUp('Eve');
    const session = await signInWithLink(await receiveLink(eve.email));
    expect(session).toMatchObject({ userId: eve.userId, isPasswordRemoved: true });
    await expectSignedOut(eve);
    await expect(signIn(server, eve.email)).rejects.toMatchObject({ code: 'wrongPassword' });
  });

  test('loses its pending address change', async () => {
    const eve = await server.signUp('Eve');
    await eve.call(accountContract.changeEmail, {
      email: createEmail(),
      currentPassword: PASSWORD,
    });
    const session = await signInWithLink(await receiveLink(eve.email));
    expect(await getAccount(createClient(server.url, session))).toMatchObject({
      pendingEmail: null,
    });
  });

  test('loses its calendar feeds', async () => {
    const [eve] = await server.createTeam(['Eve']);
    const feed = await eve.call(eventsContract.createFeed, {});
    expect((await fetch(feed.url)).status).toBe(200);
    await signInWithLink(await receiveLink(eve.email));
    expect((await fetch(feed.url)).status).toBe(404);
  });
});

test('the sixth link for one address within 15 minutes is refused', async () => {
  const email = createEmail();
  for (let request = 0; request < 5; request++) await requestLink(email);
  await expect(requestLink(email)).rejects.toMatchObject({ status: 429 });
});
