import { authContract } from '@benchpot/domain/contract/auth';
import { afterEach, expect, test, vi } from 'vitest';
import { giveFine } from './fines/support';
import { collectPushes, registerDevice, skipRetryBackoff } from './notices/support';
import { useServer } from './support/server';

const server = useServer();
afterEach(() => vi.restoreAllMocks());

/** Leaves one push, and no other job, in the queue. Returns its device token. */
async function queuePush() {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const deviceToken = await registerDevice(ben);
  await server.drainQueue();
  await giveFine(ada, ben);
  return deviceToken;
}

const queueMagicLink = (email: string) =>
  server.anonymousClient.call(authContract.requestMagicLink, { email });

test('a push that never settles times out and is retried', async () => {
  const deviceToken = await queuePush();
  vi.spyOn(server.push.adapter, 'send').mockReturnValueOnce(new Promise(() => {}));
  expect(await collectPushes(server, deviceToken)).toEqual([]);
  await skipRetryBackoff(server);
  expect(await collectPushes(server, deviceToken)).toHaveLength(1);
});

test('a magic link is sent before pushes that were queued earlier', async () => {
  await queuePush();
  await queueMagicLink('cem@example.org');
  const sendMail = vi.spyOn(server.runtime.mailer, 'send');
  const sendPush = vi.spyOn(server.push.adapter, 'send');
  await server.drainQueue();
  expect(sendMail).toHaveBeenCalledBefore(sendPush);
});

test('only a job that has used all its attempts is deleted', async () => {
  const { pool } = server.runtime;
  await queuePush();
  await queueMagicLink('dirk@example.org');
  await pool.query(`select graphile_worker.permanently_fail_jobs(
    array(select id from graphile_worker.jobs where task_identifier = 'send_mail'))`);
  await server.runJob('delete_failed_jobs');
  const { rows } = await pool.query('select task_identifier as name from graphile_worker.jobs');
  expect(rows).toEqual([{ name: 'push_notice' }]);
});
