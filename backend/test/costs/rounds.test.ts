import type { Player } from '@benchpot/dev/apiClient';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  claimTransfer,
  getBalances,
  getCredits,
  getFigures,
  getMemberIds,
  listNoticeTitles,
  listOwnCharges,
  recordCash,
} from './support';

const server = useServer();
let ada: Player, ben: Player, cem: Player;
let roundId: string;

beforeEach(async () => {
  [ada, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
  const round = await ada.call(roundsContract.create, {
    title: 'New kit',
    amountCents: 6000,
    dueOn: '2027-03-01',
    memberIds: getMemberIds([ben, cem]),
  });
  roundId = round.id;
});

const addMember = ({ memberId }: Player) =>
  ada.call(roundsContract.addMembers, { roundId, memberIds: [memberId] });

const excuseMember = ({ memberId }: Player) =>
  ada.call(roundsContract.excuseMember, { roundId, memberId });

const closeRound = (unpaid: 'keep' | 'void') => ada.call(roundsContract.close, { roundId, unpaid });

test('a round charges each chosen member', async () => {
  expect(await getBalances(ada)).toEqual({ Ben: 6000, Cem: 6000 });
});

test('a charged member is notified', async () => {
  expect(await listNoticeTitles(ben, /round/)).toEqual(['New round: New kit']);
});

test('the list shows the progress and who has not paid', async () => {
  await recordCash(ada, ben, 6000);
  await recordCash(ada, cem, 2000);
  expect((await ben.call(roundsContract.list, {})).items).toMatchObject([
    {
      progress: { shareCount: 2, paidCount: 1, chargedCents: 12_000, paidCents: 8000 },
      unpaidMemberIds: [cem.memberId],
      myStatus: 'paid',
    },
  ]);
});

test('a new title and due date are applied to the charges', async () => {
  await ada.call(roundsContract.update, { roundId, title: 'Away kit', dueOn: '2027-04-01' });
  expect(await listOwnCharges(ben)).toMatchObject([
    { reason: 'Away kit', dueOn: '2027-04-01', overdueFrom: '2027-04-02' },
  ]);
});

test('an added member is charged the round’s amount', async () => {
  await addMember(ada);
  expect(await listOwnCharges(ada)).toMatchObject([{ amountCents: 6000, dueOn: '2027-03-01' }]);
});

test('a member cannot be added twice', async () => {
  await expect(addMember(ben)).rejects.toMatchObject({ code: 'alreadyInRound' });
});

test('excusing a member turns what they paid into credit', async () => {
  await recordCash(ada, ben, 2000);
  await excuseMember(ben);
  expect(await getBalances(ada)).toEqual({ Cem: 6000 });
  expect(await getCredits(ada)).toEqual({ Ben: 2000 });
});

test('a member who is excused and added again is listed once', async () => {
  await excuseMember(ben);
  await addMember(ben);
  const { shares } = await ada.call(roundsContract.get, { roundId });
  expect(shares.map(share => share.status)).toEqual(['open', 'open']);
});

test('closing can keep the unpaid charges', async () => {
  await closeRound('keep');
  expect(await getFigures(ada)).toMatchObject({ outstandingCents: 12_000 });
});

test('closing can void what is unpaid, and keeps part payments', async () => {
  await recordCash(ada, ben, 2000);
  await closeRound('void');
  expect(await getFigures(ada)).toMatchObject({ outstandingCents: 0, collectedCents: 2000 });
});

test('a closed round accepts no new member', async () => {
  await closeRound('keep');
  await expect(addMember(ada)).rejects.toMatchObject({ code: 'roundNotOpen' });
});

test('a closed round can be reopened', async () => {
  await closeRound('keep');
  await ada.call(roundsContract.reopen, { roundId });
  expect((await ada.call(roundsContract.list, { status: 'open' })).items).toHaveLength(1);
});

test('cancelling excuses everyone', async () => {
  await recordCash(ada, ben, 6000);
  await ada.call(roundsContract.cancel, { roundId });
  expect(await getFigures(ada)).toMatchObject({
    outstandingCents: 0,
    collectedCents: 0,
    credits: { Ben: 6000 },
  });
});

test('a processing charge blocks cancelling', async () => {
  await claimTransfer(ben);
  await expect(ada.call(roundsContract.cancel, { roundId })).rejects.toMatchObject({
    code: 'chargeHeldByTransfer',
  });
});
