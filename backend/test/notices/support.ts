import type { Account, Player } from '@benchpot/dev/apiClient';
import type { ScratchServer } from '@benchpot/dev/scratchServer';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { remindersContract } from '@benchpot/domain/contract/reminders';
import { randomUUID } from 'node:crypto';

export const listNotices = async (player: Player) =>
  (await player.call(noticesContract.list, {})).items;

export async function registerDevice(
  account: Pick<Account, 'call'>,
  deviceToken: string = randomUUID(),
) {
  await account.call(noticesContract.registerDevice, { deviceToken });
  return deviceToken;
}

export const remindMembers = (admin: Player, ...members: { memberId: string }[]) =>
  admin.call(remindersContract.send, { memberIds: members.map(member => member.memberId) });

/** Drains the queue, and returns every push sent to `deviceToken` so far. */
export async function collectPushes(server: ScratchServer, deviceToken: string) {
  await server.drainQueue();
  return server.push.getPushesTo(deviceToken);
}

/** Drains the queue, and returns every team mail sent to `account` so far. */
export async function collectTeamMails(server: ScratchServer, account: Account) {
  await server.drainQueue();
  return server.mailbox.mailsTo(account.email).filter(mail => mail.subject.startsWith('Veterans:'));
}

/** Makes failed jobs due now. Their backoff follows the database clock, not the test clock. */
export const skipRetryBackoff = (server: ScratchServer) =>
  server.runtime.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
