import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { runWorkerUntilAborted } from '../../src/jobs/worker';
import { useServer } from '../support/server';

const server = useServer();

// A sequence is not rolled back, so the trigger fails only the first time that a job is completed.
const FAIL_FIRST_COMPLETION = `
  create sequence completion_count;
  create function fail_first_completion() returns trigger language plpgsql as $$
    begin
      if nextval('public.completion_count') = 1 then raise 'injected failure'; end if;
      return old;
    end $$;
  create trigger fail_first_completion before delete on graphile_worker._private_jobs
    for each row execute function fail_first_completion()`;

/** The first four mails end one by one, so that three results are saved during the shutdown. */
function createStaggeredMailer() {
  const delaysMs = [0, 500, 1000, 1500];
  return {
    async send(mail) {
      await delay(delaysMs.shift() ?? 0);
      await server.runtime.mailer.send(mail);
    },
  };
}

test('the worker restarts after it has failed to save the result of a job', async () => {
  await server.runtime.pool.query(FAIL_FIRST_COMPLETION);
  const emails: string[] = [];
  for (let index = 0; index < 12; index++) emails.push((await server.signUp('Ada')).email);

  const controller = new AbortController();
  const runtime = { ...server.runtime, mailer: createStaggeredMailer() };
  const workerRun = runWorkerUntilAborted(runtime, controller.signal);
  onTestFinished(() => {
    controller.abort();
    return workerRun;
  }, 10_000);

  const listUnmailedAddresses = () =>
    emails.filter(email => server.mailbox.mailsTo(email).length === 0);
  await expect.poll(listUnmailedAddresses, { timeout: 30_000 }).toEqual([]);
});
