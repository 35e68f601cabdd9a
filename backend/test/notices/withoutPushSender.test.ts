import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { registerDevice } from './support';

const server = useServer({ withoutAdapters: true });

test('a server without a push sender registers no device', async () => {
  const account = await server.signUp('Ada');
  await expect(registerDevice(account)).rejects.toMatchObject({ code: 'pushUnavailable' });
});
