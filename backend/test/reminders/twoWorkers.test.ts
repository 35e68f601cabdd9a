import { startWorker } from '@benchpot/backend/jobs/worker';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { addDays } from '@benchpot/domain/rules/days';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { giveFine } from '../fines/support';
import { registerDevice } from '../notices/support';
import { useServer } from '../support/server';

const FIRST_DAY = '2027-03-10';
const DAY_COUNT = 40;
const PAYMENT_DAY = '2027-03-20';

const server = useServer();

const waitUntilQueueIsEmpty = () =>
  vi.waitUntil(
    async () =>
      (await server.runtime.pool.query('select from graphile_worker.jobs')).rowCount === 0,
    { timeout: 30_000, interval: 10 },
  );

const getReminderDates = (deviceToken: string) =>
  server.push
    .getPushesTo(deviceToken)
    .filter(push => push.title.includes('overdue'))
    .map(push => push.sentAt.toISOString().slice(0, 10));

describe('over 40 days, with two workers that both run the job each day', () => {
  let workers: Awaited<ReturnType<typeof startWorker>>[];

  beforeAll(async () => {
    server.clock.set(`${FIRST_DAY}T12:00:00Z`);
    const [ada, ben, cem, dan] = await server.createTeam(['Ada', 'Ben', 'Cem', 'Dan']);
    await ada.call(roundsContract.create, {
      title: 'New kit',
      amountCents: 6000,
      dueOn: '2027-03-15',
      memberIds: [ben.memberId, cem.memberId],
    });
    await giveFine(ada, dan);
    await registerDevice(ben, 'unpaid-round');
    await registerDevice(cem, 'paid-round');
    await registerDevice(dan, 'unpaid-fine');

    const options = { scheduled: false };
    workers = [
      await startWorker(server.runtime, options),
      await startWorker(server.runtime, options),
    ];
    for (let dayOffset = 0; dayOffset < DAY_COUNT; dayOffset++) {
      const day = addDays(FIRST_DAY, dayOffset);
      server.clock.set(`${day}T12:00:00Z`);
      if (day === PAYMENT_DAY) {
        const payment = { memberId: cem.memberId, amountCents: 6000 };
        await ada.call(bookkeepingContract.recordPayment, payment);
      }
      await Promise.all(workers.map(worker => worker.addJob('send_reminders', {})));
      await waitUntilQueueIsEmpty();
    }
  });

  afterAll(() => Promise.all(workers.map(worker => worker.stop())));

  test('a charge is reminded exactly 1, 8 and 15 days after its due date', () => {
    expect(getReminderDates('unpaid-round')).toEqual(['2027-03-16', '2027-03-23', '2027-03-30']);
  });

  test('a fine is reminded exactly at 7, 14 and 21 days old', () => {
    expect(getReminderDates('unpaid-fine')).toEqual(['2027-03-17', '2027-03-24', '2027-03-31']);
  });

  test('no reminder follows the payment', () => {
    expect(getReminderDates('paid-round')).toEqual(['2027-03-16']);
  });
});
