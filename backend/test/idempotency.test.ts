import { authContract } from '@benchpot/domain/contract/auth';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from './support/server';

const server = useServer();
const late = member => ({ memberIds: [member.memberId], reason: 'Late', amountCents: 250 });

test('ten simultaneous requests with one key give one fine and the same reply', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const replies = await Promise.all(
    Array.from({ length: 10 }, () =>
      ada.call(finesContract.give, late(ben), { idempotencyKey: 'tap' }),
    ),
  );
  expect(new Set(replies.map(reply => reply.chargeIds[0])).size).toBe(1);
  expect((await ben.call(chargesContract.list, {})).items).toMatchObject([
    { amountCents: 250, status: 'open' },
  ]);
});

test('the same fine under a new key, or the same key from someone else, is a second fine', async () => {
  const [ada, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
  await ada.call(finesContract.give, late(ben), { idempotencyKey: 'one' });
  await ada.call(finesContract.give, late(ben), { idempotencyKey: 'two' });
  await cem.call(finesContract.give, late(ben), { idempotencyKey: 'one' });
  expect((await ben.call(chargesContract.list, {})).items).toHaveLength(3);
});

test('a key cannot be reused for another request, but a refused request does not use it up', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const give = fine => ada.call(finesContract.give, fine, { idempotencyKey: 'key' });
  await expect(give(late({ memberId: randomUUID() }))).rejects.toMatchObject({
    code: 'memberUnavailable',
  });
  await give(late(ben));
  await expect(give({ ...late(ben), amountCents: 300 })).rejects.toMatchObject({
    status: 422,
    code: 'keyReused',
  });
});

test('a repeated sign-up gets the same session, and the stored reply does not give its token away', async () => {
  const account = { email: 'twice@example.org', password: 'long enough', displayName: 'Twice' };
  const signUp = () =>
    server.anonymousClient.call(authContract.signUp, account, { idempotencyKey: 'form' });
  const first = await signUp();
  expect(await signUp()).toEqual(first);
  const { rows } = await server.runtime.pool.query('select sealed_reply from idempotency_keys');
  expect(rows.length).toBeGreaterThan(0);
  expect(rows.some(row => row.sealed_reply.includes(first.token))).toBe(false);
});

test('a retry takes over a claim that has had no reply for a minute', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const giveFine = () => ada.call(finesContract.give, late(ben), { idempotencyKey: 'stale' });
  const firstReply = await giveFine();
  await server.runtime.pool.query(
    `update idempotency_keys set sealed_reply = null, created_at = created_at - interval '61 seconds'
    where user_id = (select user_id from members where id = $1)`,
    [ada.memberId],
  );
  expect(await giveFine()).not.toEqual(firstReply);
});
