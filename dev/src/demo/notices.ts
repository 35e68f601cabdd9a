import { remindersJobs } from '@benchpot/backend/jobs/reminders';
import { drainQueue } from '@benchpot/backend/jobs/worker';
import { noticesContract } from '@benchpot/domain/contract/notices';
import type { Demo, SeedStep } from './seedStep';

const REMINDED_DAYS_AGO = 4;
const INBOX_READ_DAYS_AGO = 2;

async function sendReminders({ stack, getDate }: Demo) {
  stack.clock.set(`${getDate(-REMINDED_DAYS_AGO)}T12:00:00Z`);
  for (const job of remindersJobs) await job.run(stack.runtime);
}

async function markInboxesRead({ players }: Demo) {
  for (const player of players) await player.call(noticesContract.markRead, {});
}

export const createNoticeSeedSteps = (): SeedStep[] => [
  { daysAgo: REMINDED_DAYS_AGO, run: sendReminders },
  { daysAgo: INBOX_READ_DAYS_AGO, run: markInboxesRead },
  // A notice that was read is not delivered, so this sends only the most recent ones.
  { daysAgo: 0, run: ({ stack }) => drainQueue(stack.runtime) },
];
