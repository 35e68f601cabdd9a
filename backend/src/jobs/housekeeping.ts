import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { asSystem } from '../db/asSystem';
import type { Scope } from '../db/scope';
import { onSchedule } from './job';

const IDEMPOTENCY_KEY_RETENTION_DAYS = 7;
const EARLY_WEBHOOK_RETENTION_DAYS = 1;

async function deleteExpiredRows({ db, now }: Scope) {
  const timestamp = now.toISOString();
  const sessionCutoff = sql<string>`${timestamp}::timestamptz - session_lifetime()`;
  const keyCutoff = subDays(now, IDEMPOTENCY_KEY_RETENTION_DAYS).toISOString();
  const webhookCutoff = subDays(now, EARLY_WEBHOOK_RETENTION_DAYS).toISOString();
  await db.deleteFrom('earlyWebhooks').where('receivedAt', '<=', webhookCutoff).execute();
  await db.deleteFrom('idempotencyKeys').where('createdAt', '<=', keyCutoff).execute();
  await db.deleteFrom('sessions').where('renewedAt', '<=', sessionCutoff).execute();
  await db.deleteFrom('emailConfirmations').where('expiresAt', '<=', timestamp).execute();
  await db.deleteFrom('signInTokens').where('expiresAt', '<=', timestamp).execute();
  await db.deleteFrom('rateLimits').where('expire', '<=', now.getTime()).execute();
}

/** Graphile Worker keeps a job after its last attempt, and a mail's payload holds an address. */
async function deleteFailedJobs({ db }: Scope) {
  await sql`select graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
  ))`.execute(db);
}

export const housekeepingJobs = [
  onSchedule('delete_failed_jobs', '55 3 * * *', runtime => asSystem(runtime, deleteFailedJobs)),
  onSchedule('delete_expired_rows', '50 * * * *', runtime => asSystem(runtime, deleteExpiredRows)),
];
