import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { beforeEach, expect, test } from 'vitest';
import { listNotices } from '../notices/support';
import { useServer } from '../support/server';
import { giveFine, listFines } from './support';

const server = useServer();
let ada: Player, ben: Player, chargeId: string;
beforeEach(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  chargeId = await giveFine(ada, ben);
});

const contestFine = (player: Player) =>
  player.call(finesContract.contest, { chargeId, message: 'The bus broke down' });

test('a contested fine still counts as owed', async () => {
  await contestFine(ben);
  expect(await listFines(ada)).toMatchObject([{ status: 'open', contest: 'The bus broke down' }]);
  expect((await ben.call(teamsContract.list, {})).items).toMatchObject([{ balanceCents: 250 }]);
});

test('a contest notifies the admins', async () => {
  await contestFine(ben);
  const [latestNotice] = await listNotices(ada);
  expect(latestNotice).toMatchObject({
    title: 'Ben contests a fine of €2.50',
    path: `/teams/${ada.teamId}/charges/${chargeId}`,
  });
});

test("nobody can contest someone else's fine", async () => {
  await expect(contestFine(ada)).rejects.toMatchObject({ code: 'notYourFine' });
});

test('a paid fine cannot be contested', async () => {
  await ada.call(bookkeepingContract.recordPayment, { memberId: ben.memberId, amountCents: 250 });
  await expect(contestFine(ben)).rejects.toMatchObject({ code: 'fineNotContestable' });
});

test('upholding ends the contest and keeps the fine open', async () => {
  await contestFine(ben);
  await ada.call(finesContract.uphold, { chargeId });
  expect(await listFines(ben)).toMatchObject([{ status: 'open', contest: null }]);
});

test("upholding sends the member the admin's note", async () => {
  await contestFine(ben);
  await ada.call(finesContract.uphold, { chargeId, note: 'You cycle.' });
  const [latestNotice] = await listNotices(ben);
  expect(latestNotice.body).toBe('Ada upheld “Late”: You cycle.');
});

test('an upheld fine cannot be contested again', async () => {
  await contestFine(ben);
  await ada.call(finesContract.uphold, { chargeId });
  await expect(contestFine(ben)).rejects.toMatchObject({ code: 'fineAlreadyUpheld' });
});

test('a member cannot uphold a fine', async () => {
  await contestFine(ben);
  await expect(ben.call(finesContract.uphold, { chargeId })).rejects.toMatchObject({ status: 403 });
});

test('a voided fine can no longer be upheld', async () => {
  await contestFine(ben);
  await ada.call(chargesContract.void, { chargeId });
  await expect(ada.call(finesContract.uphold, { chargeId })).rejects.toMatchObject({
    code: 'fineNotContested',
  });
});

test('the counts cover unpaid and contested fines', async () => {
  await giveFine(ada, ben);
  await contestFine(ben);
  expect(await ada.call(finesContract.getCounts, {})).toEqual({
    unpaidCount: 2,
    contestedCount: 1,
  });
});
