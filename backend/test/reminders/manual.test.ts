import type { Player } from '@benchpot/dev/apiClient';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';
import { beforeEach, expect, test } from 'vitest';
import { giveFine } from '../fines/support';
import { listNotices, remindMembers } from '../notices/support';
import { useServer } from '../support/server';

const server = useServer();
let ada: Player, ben: Player, cem: Player, chargeId: string;
beforeEach(async () => {
  server.clock.set('2027-03-10T22:30:00Z');
  [ada, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
  chargeId = await giveFine(ada, ben);
});

test('Remind covers charges that are not overdue yet, and opens Pay', async () => {
  await remindMembers(ada, ben);
  const [latestNotice] = await listNotices(ben);
  expect(latestNotice).toMatchObject({
    title: 'Ada asks you to pay €2.50',
    path: `/teams/${ben.teamId}/pay`,
  });
});

test('a member cannot remind', async () => {
  await expect(remindMembers(cem, ben)).rejects.toMatchObject({ status: 403 });
});

test('a second reminder on the same day is refused', async () => {
  await remindMembers(ada, ben);
  await expect(remindMembers(ada, ben)).rejects.toMatchObject({ code: 'alreadyReminded' });
});

test("Remind works again after midnight in the team's time zone", async () => {
  await remindMembers(ada, ben);
  server.clock.set('2027-03-10T23:00:00Z');
  expect(await remindMembers(ada, ben)).toEqual({ remindedMemberIds: [ben.memberId] });
});

test('reminding a group skips those already reminded today', async () => {
  await giveFine(ada, cem);
  await remindMembers(ada, ben);
  expect(await remindMembers(ada, ben, cem)).toEqual({ remindedMemberIds: [cem.memberId] });
});

test('a contested fine is not reminded', async () => {
  await ben.call(finesContract.contest, { chargeId, message: 'Not me' });
  await expect(remindMembers(ada, ben)).rejects.toMatchObject({ code: 'nothingToRemind' });
});

test('a member without an account cannot be reminded', async () => {
  const { id: memberId } = await ada.call(membersContract.add, { name: 'Jonas' });
  await giveFine(ada, { memberId });
  await expect(remindMembers(ada, { memberId })).rejects.toMatchObject({
    code: 'reminderNeedsAccount',
  });
});
