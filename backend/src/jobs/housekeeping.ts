import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { asSystem } from '../db/asSystem';
import type { Scope } from '../db/scope';
import { onSchedule } from './job';

const IDEMPOTENCY_KEY_RETENTION_DAYS = 7;

async function deleteExpiredRows({ db, now }: Scope) {
  const timestamp = now.toISOString();
  const sessionCutoff = sql<string>`${timestamp}::timestamptz - session_lifetime()`;
  const keyCutoff = subDays(now, IDEMPOTENCY_KEY_RETENTION_DAYS).toISOString();
  await db.deleteFrom('idempotencyKeys').where('createdAt', '<=', keyCutoff).execute();
  await db.deleteFrom('sessions').where('renewedAt', '<=', sessionCutoff).execute();
  await db.deleteFrom('emailConfirmations').where('expiresAt', '<=', timestamp).execute();
  await db.deleteFrom('signInTokens').where('expiresAt', '<=', timestamp).execute();
  await db.deleteFrom('rateLimits').where('expire', '<=', now.getTime()).execute();
}

export const housekeepingJobs = [
  onSchedule('delete_expired_rows', '50 * * * *', runtime => asSystem(runtime, deleteExpiredRows)),
];
