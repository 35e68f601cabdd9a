import { createClient, PASSWORD, type Player } from '@benchpot/dev/apiClient';
import { authContract } from '@benchpot/domain/contract/auth';
import { membersContract } from '@benchpot/domain/contract/members';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { beforeEach, expect, test } from 'vitest';
import { giveFine } from '../fines/support';
import { useServer } from '../support/server';
import { collectPushes, listNotices, registerDevice, skipRetryBackoff } from './support';

const server = useServer();
let ada: Player, ben: Player, deviceToken: string;
beforeEach(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  deviceToken = await registerDevice(ben);
});

async function registerSecondDevice({ email }: Player) {
  const credentials = { email, password: PASSWORD };
  const session = await server.anonymousClient.call(authContract.signIn, credentials);
  return registerDevice(createClient(server.url, session));
}

test('a push names the team and the screen to open', async () => {
  const chargeId = await giveFine(ada, ben);
  expect(await collectPushes(server, deviceToken)).toMatchObject([
    {
      teamName: 'Veterans',
      title: 'You were fined €2.50',
      body: 'Late, from Ada.',
      path: `/teams/${ben.teamId}/charges/${chargeId}`,
    },
  ]);
});

test('a disabled category reaches the inbox without a push', async () => {
  await ben.call(noticesContract.updatePreferences, { fines: false });
  await giveFine(ada, ben);
  expect(await collectPushes(server, deviceToken)).toEqual([]);
  expect(await listNotices(ben)).toHaveLength(1);
});

test('a failed push is retried without repeating the push to another device', async () => {
  const secondToken = await registerSecondDevice(ben);
  server.push.faults.failingTokens.add(secondToken);
  await giveFine(ada, ben);
  expect(await collectPushes(server, secondToken)).toEqual([]);

  server.push.faults.failingTokens.clear();
  await skipRetryBackoff(server);
  expect(await collectPushes(server, secondToken)).toHaveLength(1);
  expect(server.push.getPushesTo(deviceToken)).toHaveLength(1);
});

test('a token reported as dead is not used again', async () => {
  server.push.faults.deadTokens.add(deviceToken);
  await giveFine(ada, ben);
  await server.drainQueue();
  server.push.faults.deadTokens.clear();
  await giveFine(ada, ben);
  expect(await collectPushes(server, deviceToken)).toEqual([]);
});

test("signing out drops only that session's device", async () => {
  const secondToken = await registerSecondDevice(ben);
  await ben.call(authContract.signOut, {});
  await giveFine(ada, ben);
  expect(await collectPushes(server, deviceToken)).toEqual([]);
  expect(server.push.getPushesTo(secondToken)).toHaveLength(1);
});

test('an unregistered device gets no push', async () => {
  await ben.call(noticesContract.unregisterDevice, {});
  await giveFine(ada, ben);
  expect(await collectPushes(server, deviceToken)).toEqual([]);
});

test("a token moves to the next user, who gets none of the previous user's queued pushes", async () => {
  await giveFine(ada, ben);
  await registerDevice(ada, deviceToken);
  await giveFine(ben, ada);
  expect(await collectPushes(server, deviceToken)).toMatchObject([{ body: 'Late, from Ben.' }]);
});

test("a new token replaces the session's previous one", async () => {
  const newToken = await registerDevice(ben);
  await giveFine(ada, ben);
  expect(await collectPushes(server, newToken)).toHaveLength(1);
  expect(server.push.getPushesTo(deviceToken)).toEqual([]);
});

test('registering the same token again keeps a queued push', async () => {
  await giveFine(ada, ben);
  await registerDevice(ben, deviceToken);
  expect(await collectPushes(server, deviceToken)).toHaveLength(1);
});

test('a member removed before delivery gets no push', async () => {
  await giveFine(ada, ben);
  await ada.call(membersContract.remove, { memberId: ben.memberId });
  expect(await collectPushes(server, deviceToken)).toEqual([]);
});

test('the stand-in emits a push on demand to the polling app', async () => {
  const message = { title: 'Test', body: 'On demand', path: '/account' };
  const form = new URLSearchParams({ deviceToken, ...message });
  await fetch(`${server.url}/dev/push`, { method: 'POST', body: form });
  const response = await fetch(`${server.url}/dev/push/${deviceToken}/messages`);
  expect(await response.json()).toMatchObject([message]);
});
