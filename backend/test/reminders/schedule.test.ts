import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { finesContract } from '@benchpot/domain/contract/fines';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { addDays } from '@benchpot/domain/rules/days';
import { beforeEach, expect, test } from 'vitest';
import { giveFine } from '../fines/support';
import { collectPushes, listNotices, registerDevice, remindMembers } from '../notices/support';
import { useServer } from '../support/server';

const server = useServer();
let ada: Player, ben: Player;
beforeEach(async () => {
  server.clock.set('2027-03-01T12:00:00Z');
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
});

const createRound = (dueOn: string | null) =>
  ada.call(roundsContract.create, {
    title: 'New kit',
    amountCents: 6000,
    memberIds: [ben.memberId],
    dueOn,
  });

async function runJobAt(instant: string) {
  server.clock.set(instant);
  await server.runJob('send_reminders');
}

async function runJobDaily(firstDay: string, lastDay = firstDay) {
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1))
    await runJobAt(`${day}T12:00:00Z`);
}

async function listNoticeDates(player: Player, titlePattern: RegExp) {
  const notices = (await listNotices(player)).filter(notice => titlePattern.test(notice.title));
  return notices.map(notice => notice.createdOn).reverse();
}

const listReminderDates = (player = ben) => listNoticeDates(player, /is overdue/);

test('acceptance check 8: a round charge due yesterday sends one reminder push', async () => {
  await createRound('2027-03-01');
  const deviceToken = await registerDevice(ben);
  await runJobAt('2027-03-02T12:00:00Z');
  await runJobAt('2027-03-02T13:00:00Z');
  expect(await collectPushes(server, deviceToken)).toMatchObject([
    { title: '€60.00 is overdue', path: `/teams/${ben.teamId}/pay` },
  ]);
});

test('acceptance check 8: no push is sent with the reminders preference off', async () => {
  await createRound('2027-03-01');
  const deviceToken = await registerDevice(ben);
  await ben.call(noticesContract.updatePreferences, { reminders: false });
  await runJobDaily('2027-03-02');
  expect(await collectPushes(server, deviceToken)).toEqual([]);
});

test("a reminder waits for 09:00 in the team's time zone", async () => {
  const [admin] = await server.createTeam(['Kai'], { timeZone: 'Pacific/Honolulu' });
  await giveFine(admin, admin);
  await runJobAt('2027-03-08T18:30:00Z');
  expect(await listReminderDates(admin)).toEqual([]);
  await runJobAt('2027-03-08T19:00:00Z');
  expect(await listReminderDates(admin)).toEqual(['2027-03-08']);
});

test("no reminder is sent from 20:00 in the team's time zone", async () => {
  await createRound('2027-03-01');
  await runJobAt('2027-03-02T19:00:00Z');
  expect(await listReminderDates()).toEqual([]);
});

test('a team that is a day ahead of UTC is reminded on its own date', async () => {
  const [admin] = await server.createTeam(['Tane'], { timeZone: 'Pacific/Auckland' });
  await giveFine(admin, admin, { chargedOn: '2027-03-01' });
  await runJobAt('2027-03-07T20:00:00Z');
  expect(await listReminderDates(admin)).toEqual(['2027-03-08']);
});

test('charges due together go in one reminder of what is still unpaid', async () => {
  await createRound('2027-03-07');
  await giveFine(ada, ben);
  await ada.call(bookkeepingContract.recordPayment, { memberId: ben.memberId, amountCents: 2000 });
  await runJobDaily('2027-03-08');
  const reminders = (await listNotices(ben)).filter(notice => notice.title.includes('overdue'));
  expect(reminders).toMatchObject([
    { title: '€42.50 is overdue', body: '2 charges are still waiting to be paid.' },
  ]);
});

test('after an outage, reminders are still 7 days apart', async () => {
  await createRound('2027-03-01');
  await runJobDaily('2027-03-15', '2027-03-31');
  expect(await listReminderDates()).toEqual(['2027-03-15', '2027-03-22', '2027-03-29']);
});

test('a round without a due date is never reminded', async () => {
  await createRound(null);
  await runJobDaily('2027-04-01');
  expect(await listReminderDates()).toEqual([]);
});

test('a processing charge is not reminded', async () => {
  await ben.call(paymentsContract.claimTransfer, { chargeIds: [await giveFine(ada, ben)] });
  await runJobDaily('2027-03-08');
  expect(await listReminderDates()).toEqual([]);
});

test('a contested fine is reminded only once it is upheld', async () => {
  const chargeId = await giveFine(ada, ben);
  await ben.call(finesContract.contest, { chargeId, message: 'Not me' });
  await runJobDaily('2027-03-08');
  await ada.call(finesContract.uphold, { chargeId });
  await runJobDaily('2027-03-09');
  expect(await listReminderDates()).toEqual(['2027-03-09']);
});

test("an admin's Remind is not counted among the three", async () => {
  await createRound('2027-03-01');
  await remindMembers(ada, ben);
  await runJobDaily('2027-03-02', '2027-03-16');
  expect(await listReminderDates()).toEqual(['2027-03-02', '2027-03-09', '2027-03-16']);
});

test('a deleted team sends no reminder', async () => {
  await createRound('2027-03-01');
  await ada.call(teamSettingsContract.delete, { name: 'Veterans' });
  const deviceToken = await registerDevice(ben);
  await runJobDaily('2027-03-02');
  expect(await collectPushes(server, deviceToken)).toEqual([]);
});

test('a claimed transfer is repeated to admins weekly until it is answered', async () => {
  const chargeIds = [await giveFine(ada, ben)];
  const payment = await ben.call(paymentsContract.claimTransfer, { chargeIds });
  await runJobDaily('2027-03-02', '2027-03-16');
  await ada.call(paymentsContract.confirmTransfer, { paymentId: payment.id });
  await runJobDaily('2027-03-22');
  const dates = await listNoticeDates(ada, /transfer is still waiting/);
  expect(dates).toEqual(['2027-03-08', '2027-03-15']);
});

test('a contested fine is repeated to admins weekly until it is answered', async () => {
  const chargeId = await giveFine(ada, ben);
  await ben.call(finesContract.contest, { chargeId, message: 'Not me' });
  await runJobDaily('2027-03-02', '2027-03-16');
  await ada.call(finesContract.uphold, { chargeId });
  await runJobDaily('2027-03-22');
  const dates = await listNoticeDates(ada, /contested fine is still waiting/);
  expect(dates).toEqual(['2027-03-08', '2027-03-15']);
});
