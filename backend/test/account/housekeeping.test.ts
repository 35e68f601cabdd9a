import { authContract } from '@benchpot/domain/contract/auth';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();

const LIFETIMES = [
  { table: 'signInTokens', before: { minutes: 8 }, after: { minutes: 11 } },
  { table: 'rateLimits', before: { minutes: 13 }, after: { minutes: 16 } },
  { table: 'emailConfirmations', before: { days: 6 }, after: { days: 8 } },
  { table: 'idempotencyKeys', before: { days: 6 }, after: { days: 8 } },
  { table: 'sessions', before: { days: 179 }, after: { days: 181 } },
] as const;

async function countRowsAfterJob(table: (typeof LIFETIMES)[number]['table'], elapsed: object) {
  server.clock.reset();
  server.clock.advance(elapsed);
  await server.runJob('delete_expired_rows');
  return (await server.runtime.ownerDb.selectFrom(table).selectAll().execute()).length;
}

test.each(LIFETIMES)('rows of $table are deleted only after they expire', async lifetime => {
  const { email } = await server.signUp('Ada');
  const options = { idempotencyKey: email };
  await server.anonymousClient.call(authContract.requestMagicLink, { email }, options);
  expect(await countRowsAfterJob(lifetime.table, lifetime.before)).toBeGreaterThan(0);
  expect(await countRowsAfterJob(lifetime.table, lifetime.after)).toBe(0);
});
