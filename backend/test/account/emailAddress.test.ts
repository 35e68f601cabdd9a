import { confirmEmail, takeLinkMail } from '@benchpot/dev/accountMail';
import { PASSWORD, type Account } from '@benchpot/dev/apiClient';
import { accountContract } from '@benchpot/domain/contract/account';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createEmail, getAccount } from './support';

const server = useServer();
const INVALID_LINK = { status: 404, code: 'confirmationLinkInvalid' };

const takeToken = async (email: string) =>
  (await takeLinkMail(server, email, 'confirm-email')).token;

const confirmToken = (client: Pick<Account, 'call'>, token: string) =>
  client.call(accountContract.confirmEmail, { token });

async function requestChange(account: Account, email = createEmail()) {
  await account.call(accountContract.changeEmail, { email, currentPassword: PASSWORD });
  return { email, token: await takeToken(email) };
}

describe('confirmation', () => {
  test('marks the address as confirmed', async () => {
    const ada = await server.signUp('Ada');
    expect(await getAccount(ada)).toMatchObject({ isEmailConfirmed: false });
    await confirmEmail(server, ada);
    expect(await getAccount(ada)).toMatchObject({ isEmailConfirmed: true, hasPassword: true });
  });

  test('requires a session of the same account', async () => {
    const token = await takeToken((await server.signUp('Ada')).email);
    await expect(confirmToken(server.anonymousClient, token)).rejects.toMatchObject({
      status: 401,
    });
    await expect(confirmToken(await server.signUp('Ben'), token)).rejects.toMatchObject(
      INVALID_LINK,
    );
  });

  test('link can be opened twice', async () => {
    const ada = await server.signUp('Ada');
    const token = await takeToken(ada.email);
    await confirmToken(ada, token);
    expect(await confirmToken(ada, token)).toEqual({ email: ada.email });
  });

  test('link expires after 7 days', async () => {
    const ada = await server.signUp('Ada');
    const token = await takeToken(ada.email);
    server.clock.advance({ days: 7, hours: 2 });
    await expect(confirmToken(ada, token)).rejects.toMatchObject(INVALID_LINK);
  });

  test('can be sent again', async () => {
    const ada = await server.signUp('Ada');
    await takeToken(ada.email);
    await ada.call(accountContract.resendConfirmation, {});
    expect(await confirmToken(ada, await takeToken(ada.email))).toEqual({ email: ada.email });
  });
});

describe('address change', () => {
  test('takes effect only when the new address is confirmed', async () => {
    const ada = await server.signUp('Ada');
    const { email, token } = await requestChange(ada);
    expect(await getAccount(ada)).toMatchObject({ email: ada.email, pendingEmail: email });
    await confirmToken(ada, token);
    expect(await getAccount(ada)).toMatchObject({ email, pendingEmail: null });
  });

  test('is reported to the old address', async () => {
    const ada = await server.signUp('Ada');
    await confirmEmail(server, ada);
    const { email, token } = await requestChange(ada);
    await confirmToken(ada, token);
    await server.drainQueue();
    expect(server.mailbox.mailsTo(ada.email)).toMatchObject([
      { text: expect.stringContaining(email) },
    ]);
  });

  test('requires the current password', async () => {
    const ada = await server.signUp('Ada');
    await expect(
      ada.call(accountContract.changeEmail, { email: createEmail(), currentPassword: 'wrong' }),
    ).rejects.toMatchObject({ code: 'currentPasswordWrong' });
  });

  test('refuses the address of another account', async () => {
    const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben')];
    await expect(requestChange(ada, ben.email)).rejects.toMatchObject({ code: 'emailInUse' });
  });

  test('fails if the address gets an account before it is confirmed', async () => {
    const ada = await server.signUp('Ada');
    const { email, token } = await requestChange(ada);
    await server.signUp('Ben', email);
    await expect(confirmToken(ada, token)).rejects.toMatchObject({
      status: 409,
      code: 'emailInUse',
    });
  });

  test('can be cancelled, which invalidates its link', async () => {
    const ada = await server.signUp('Ada');
    const { token } = await requestChange(ada);
    await ada.call(accountContract.cancelEmailChange, {});
    await expect(confirmToken(ada, token)).rejects.toMatchObject(INVALID_LINK);
  });
});
