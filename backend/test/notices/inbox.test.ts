import { createTeam, type Player } from '@benchpot/dev/apiClient';
import { PAGE_SIZE } from '@benchpot/domain/contract/fields';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { beforeEach, expect, test } from 'vitest';
import { giveFine } from '../fines/support';
import { useServer } from '../support/server';
import { listNotices } from './support';

const server = useServer();
let ada: Player, ben: Player;
beforeEach(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
});

const getUnreadCount = async (player: Player) =>
  (await player.call(noticesContract.getUnreadCount, {})).unreadCount;

test('a fine puts an unread notice that opens it in the inbox', async () => {
  const chargeId = await giveFine(ada, ben, { reason: 'Nutmegged', amountCents: 50, times: 3 });
  expect(await listNotices(ben)).toMatchObject([
    {
      title: 'You were fined €1.50',
      body: 'Nutmegged × 3, from Ada.',
      path: `/teams/${ben.teamId}/charges/${chargeId}`,
      isRead: false,
    },
  ]);
});

test('nobody is notified of their own action', async () => {
  const expected = await listNotices(ada);
  await giveFine(ada, ada);
  expect(await listNotices(ada)).toEqual(expected);
});

test('interpolation syntax in a reason stays text', async () => {
  await giveFine(ada, ben, { reason: '{{team}} $t(general.tagline) $&' });
  expect(await listNotices(ben)).toMatchObject([
    { body: '{{team}} $t(general.tagline) $&, from Ada.' },
  ]);
});

test('marking as read leaves a later notice unread', async () => {
  await giveFine(ada, ben);
  const [{ seq }] = await listNotices(ben);
  await giveFine(ada, ben);
  await ben.call(noticesContract.markRead, { throughSeq: seq });
  expect(await listNotices(ben)).toMatchObject([{ isRead: false }, { isRead: true }]);
});

test("marking as read does not affect a teammate's inbox", async () => {
  await giveFine(ada, ben);
  await ada.call(noticesContract.markRead, {});
  expect(await getUnreadCount(ben)).toBe(1);
});

test('each team has its own unread count', async () => {
  await giveFine(ada, ben);
  expect(await getUnreadCount(await createTeam(ben))).toBe(0);
});

test('each team has its own preferences', async () => {
  const benInOtherTeam = await createTeam(ben);
  await ben.call(noticesContract.updatePreferences, { fines: false });
  expect((await benInOtherTeam.call(noticesContract.getPreferences, {})).fines).toBe(true);
});

test('updating one preference keeps the others', async () => {
  await ben.call(noticesContract.updatePreferences, { fines: false });
  await ben.call(noticesContract.updatePreferences, { duties: false });
  const expected = { fines: false, events: true, rounds: true, reminders: true, duties: false };
  expect(await ben.call(noticesContract.getPreferences, {})).toMatchObject(expected);
});

test('the second page holds the oldest notice', async () => {
  await giveFine(ada, ben, { reason: 'Oldest' });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => giveFine(ada, ben)));
  const { nextCursor } = await ben.call(noticesContract.list, {});
  expect(await ben.call(noticesContract.list, { cursor: nextCursor })).toMatchObject({
    items: [{ body: 'Oldest, from Ada.' }],
    nextCursor: null,
  });
});

test('a notice is deleted after a year', async () => {
  server.clock.advance({ days: -366 });
  await giveFine(ada, ben, { reason: 'Expired' });
  server.clock.advance({ days: 2 });
  await giveFine(ada, ben, { reason: 'Retained' });
  server.clock.reset();
  await server.runJob('delete_expired_notices');
  expect(await listNotices(ben)).toMatchObject([{ body: 'Retained, from Ada.' }]);
});
