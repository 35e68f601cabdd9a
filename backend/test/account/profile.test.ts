import { createTeam, PASSWORD, type Account, type Player } from '@benchpot/dev/apiClient';
import { accountContract } from '@benchpot/domain/contract/account';
import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { authContract } from '@benchpot/domain/contract/auth';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { eventsContract } from '@benchpot/domain/contract/events';
import { finesContract } from '@benchpot/domain/contract/fines';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { membersContract } from '@benchpot/domain/contract/members';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { addDays } from '@benchpot/domain/rules/days';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { listNotices, registerDevice } from '../notices/support';
import { useServer } from '../support/server';
import { createEmail, expectSignedOut, getAccount, signIn } from './support';

const server = useServer();

const getMember = async (viewer: Player, { memberId }: Player) =>
  (await viewer.call(teamsContract.get, {})).members.find(member => member.id === memberId);

const giveFine = (admin: Player, { memberId }: Player, amountCents: number) =>
  admin.call(finesContract.give, { memberIds: [memberId], reason: 'Late', amountCents });

const recordPayment = (admin: Player, { memberId }: Player, amountCents: number) =>
  admin.call(bookkeepingContract.recordPayment, { memberId, amountCents });

const deleteAccount = (account: Account) =>
  account.call(accountContract.delete, { currentPassword: PASSWORD }, { idempotencyKey: 'delete' });

/** Returns the absolute URL of the stored picture. */
async function uploadPicture(account: Account) {
  const image = sharp({ create: { width: 900, height: 600, channels: 3, background: 'red' } });
  const file = { name: 'me.png', bytes: await image.png().toBuffer() };
  await account.call(accountContract.setPicture, {}, { file });
  return server.url + (await getAccount(account)).avatarUrl;
}

describe('profile', () => {
  test('a new name appears in every team', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    const benAsFounder = await createTeam(ben);
    await ben.call(accountContract.update, { displayName: 'Benjamin' });
    expect(await getMember(ada, ben)).toMatchObject({ name: 'Benjamin' });
    expect(await getMember(benAsFounder, benAsFounder)).toMatchObject({ name: 'Benjamin' });
  });

  test('the language starts as that of the sign-up request', async () => {
    const input = { email: createEmail(), password: PASSWORD, displayName: 'Ada' };
    const options = { language: 'nl-BE' };
    const session = await server.anonymousClient.call(authContract.signUp, input, options);
    expect(session.language).toBe('nl');
  });

  test('a changed language applies at the next sign-in', async () => {
    const ada = await server.signUp('Ada');
    await ada.call(accountContract.update, { language: 'de' });
    expect(await signIn(server, ada.email)).toMatchObject({ language: 'de' });
  });
});

describe('picture', () => {
  test('is served to teammates as a square JPEG', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    await uploadPicture(ben);
    const response = await fetch(server.url + (await getMember(ada, ben))?.avatarUrl);
    const metadata = await sharp(await response.arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 320, height: 320 });
  });

  test('is no longer served after its removal', async () => {
    const ada = await server.signUp('Ada');
    const url = await uploadPicture(ada);
    await ada.call(accountContract.removePicture, {});
    expect((await fetch(url)).status).toBe(404);
  });

  test('is converted after the one before it', async () => {
    const ada = await server.signUp('Ada');
    const create = { width: 2000, height: 2000, channels: 3, background: 'red' } as const;
    const file = { name: 'me.png', bytes: await sharp({ create }).png().toBuffer() };
    const conversionCounts: number[] = [];
    const sampler = setInterval(() => conversionCounts.push(sharp.counters().process), 1);
    await Promise.all([1, 2, 3].map(() => ada.call(accountContract.setPicture, {}, { file })));
    clearInterval(sampler);
    expect(Math.max(...conversionCounts)).toBeLessThanOrEqual(1);
  });

  test('must be a JPEG, PNG or WebP', async () => {
    const ada = await server.signUp('Ada');
    const file = { name: 'me.jpg', bytes: '<svg/>' };
    await expect(ada.call(accountContract.setPicture, {}, { file })).rejects.toMatchObject({
      code: 'notAPicture',
    });
  });
});

test('the data export holds my own records and none of a teammate', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await giveFine(ada, ada, 100);
  await giveFine(ada, ben, 250);
  expect(await ben.call(accountContract.exportData, {})).toMatchObject({
    account: { email: ben.email },
    records: { memberships: [{ teamName: 'Veterans' }], charges: [{ amountCents: 250 }] },
  });
});

test('the data export omits the search column of a charge', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await giveFine(ada, ben, 250);
  const { records } = await ben.call(accountContract.exportData, {});
  expect(records.charges[0]).not.toHaveProperty('searchText');
});

describe('account deletion', () => {
  test("changes none of the team's five figures", async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    await giveFine(ada, ben, 500);
    await recordPayment(ada, ben, 800);
    await giveFine(ada, ben, 250);
    const expected = await ada.call(kittyContract.get, {});
    expect(expected).toMatchObject({
      outstandingCents: 250,
      collectedCents: 500,
      potCents: 800,
      members: expect.arrayContaining([
        expect.objectContaining({ balanceCents: 250, creditCents: 300 }),
      ]),
    });
    await deleteAccount(ben);
    expect(await ada.call(kittyContract.get, {})).toEqual(expected);
  });

  test('erases the sessions, the picture and the address', async () => {
    const ada = await server.signUp('Ada');
    const pictureUrl = await uploadPicture(ada);
    await deleteAccount(ada);
    await expectSignedOut(ada);
    expect((await fetch(pictureUrl)).status).toBe(404);
    expect((await server.signUp('Ada', ada.email)).userId).not.toBe(ada.userId);
  });

  test('erases the devices', async () => {
    const ada = await server.signUp('Ada');
    const deviceToken = await registerDevice(ada);
    await deleteAccount(ada);
    const query = 'select from devices where token = $1';
    expect((await server.runtime.pool.query(query, [deviceToken])).rowCount).toBe(0);
  });

  test('hides the name from members at once, and from admins when it is settled', async () => {
    const [ada, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
    await giveFine(ada, ben, 250);
    await deleteAccount(ben);
    expect(await getMember(cem, ben)).toMatchObject({ name: null, status: 'removed' });
    expect(await getMember(ada, ben)).toMatchObject({ name: 'Ben' });
    await recordPayment(ada, ben, 250);
    expect(await getMember(ada, ben)).toMatchObject({ name: null });
  });

  test("replaces the name in teammates' notices, but not that of a namesake", async () => {
    const [ada, sam, otherSam] = await server.createTeam(['Ada', 'Sam', 'Sam']);
    await giveFine(sam, ada, 250);
    await giveFine(otherSam, ada, 250);
    await deleteAccount(sam);
    expect((await listNotices(ada)).slice(0, 2)).toMatchObject([
      { body: 'Late, from Sam.' },
      { body: 'Late, from Former member.' },
    ]);
  });

  test('erases the reasons given for not coming', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    const day = addDays((await ada.call(teamsContract.get, {})).today, 7);
    const times = { startsAt: `${day}T19:00`, endsAt: `${day}T20:00` };
    await ada.call(eventsContract.create, { title: 'Training', type: 'training', ...times });
    await ben.call(attendanceContract.createAbsence, { from: day, to: day, reason: 'Knee' });
    await deleteAccount(ben);
    const { rows } = await server.runtime.pool.query(
      'select reason from rsvps where member_id = $1 union select reason from absences where member_id = $1',
      [ben.memberId],
    );
    expect(rows).toEqual([{ reason: null }]);
  });

  test('requires the current password', async () => {
    const ada = await server.signUp('Ada');
    await expect(ada.call(accountContract.delete, {})).rejects.toMatchObject({
      code: 'currentPasswordWrong',
    });
  });

  test('is refused for the last admin, naming the team', async () => {
    const [ada] = await server.createTeam(['Ada']);
    await expect(deleteAccount(ada)).rejects.toThrow('You are the only admin of Veterans.');
  });

  test('is allowed for the last admin once the team is deleted', async () => {
    const [ada] = await server.createTeam(['Ada']);
    await ada.call(teamSettingsContract.delete, { name: 'Veterans' });
    await deleteAccount(ada);
    await expectSignedOut(ada);
  });

  test('by both admins at the same moment leaves one of them', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    await ada.call(membersContract.setRole, { memberId: ben.memberId, role: 'admin' });
    const results = await Promise.allSettled([ada, ben].map(deleteAccount));
    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'accountIsLastAdmin' } },
    ]);
  });
});
