import { subDays } from 'date-fns/subDays';
import { asSystem } from '../db/asSystem';
import type { Scope } from '../db/scope';
import {
  deliverByMail,
  deliverByPush,
  devicePushQueue,
  noticeMailQueue,
  noticePushQueue,
  sendPush,
} from '../services/notices/delivery';
import { onQueue, onSchedule } from './job';

const NOTICE_RETENTION_DAYS = 365;

async function deleteExpiredNotices({ db, now }: Scope) {
  const cutoff = subDays(now, NOTICE_RETENTION_DAYS).toISOString();
  await db.deleteFrom('notices').where('createdAt', '<', cutoff).execute();
}

export const noticesJobs = [
  onQueue(noticePushQueue, deliverByPush),
  onQueue(devicePushQueue, async (runtime, push) => {
    await sendPush(runtime, push);
  }),
  onQueue(noticeMailQueue, deliverByMail),
  onSchedule('delete_expired_notices', '40 3 * * *', runtime =>
    asSystem(runtime, deleteExpiredNotices),
  ),
];
