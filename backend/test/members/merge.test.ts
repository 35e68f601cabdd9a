import { PASSWORD, type Player } from '@benchpot/dev/apiClient';
import { accountContract } from '@benchpot/domain/contract/account';
import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { eventsContract } from '@benchpot/domain/contract/events';
import { goalsContract } from '@benchpot/domain/contract/goals';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { membersContract } from '@benchpot/domain/contract/members';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { statementsContract } from '@benchpot/domain/contract/statements';
import { beforeEach, describe, expect, test } from 'vitest';
import { assignDuty, createDutyType, createMatch, getDate, listDuties } from '../duties/support';
import { listNotices } from '../notices/support';
import { useServer } from '../support/server';
import { addMemberByName, fineMember, getMember, listMembers, removeMember } from './support';

const server = useServer();

let ada: Player;
let jonas: Player;
let sourceId: string;
let bothIds: string[];

beforeEach(async () => {
  [ada, jonas] = await server.createTeam(['Ada', 'Jonas Kramer']);
  sourceId = await addMemberByName(ada, 'Jonas');
  bothIds = [sourceId, jonas.memberId];
});

const getMergeInput = () => ({ memberId: sourceId, targetMemberId: jonas.memberId });
const mergeMembers = () => ada.call(membersContract.merge, getMergeInput());
const getTarget = () => getMember(ada, jonas.memberId);
const createRound = (memberIds: string[]) =>
  ada.call(roundsContract.create, { title: 'Dues', amountCents: 6000, memberIds });
const recordPayment = (memberId: string, amountCents: number) =>
  ada.call(bookkeepingContract.recordPayment, { memberId, amountCents });

async function claimTransferAsTarget() {
  const charges = await jonas.call(chargesContract.list, { memberId: jonas.memberId });
  const chargeIds = charges.items.map(charge => charge.id);
  await jonas.call(paymentsContract.claimTransfer, { chargeIds });
}

test('a merge leaves one member with the fines of both', async () => {
  await fineMember(ada, sourceId, 250);
  await fineMember(ada, jonas.memberId, 250);
  await mergeMembers();
  expect(await listMembers(ada)).toMatchObject([
    { name: 'Ada' },
    { name: 'Jonas Kramer', balanceCents: 500 },
  ]);
});

test('a merge without duplicate charges changes no total of the kitty', async () => {
  await fineMember(ada, sourceId, 250);
  await fineMember(ada, jonas.memberId, 100);
  await recordPayment(sourceId, 400);
  await mergeMembers();
  expect(await ada.call(kittyContract.get, {})).toMatchObject({
    collectedCents: 250,
    outstandingCents: 100,
    potCents: 400,
  });
});

test('a round that charged both members is owed once', async () => {
  await createRound(bothIds);
  await mergeMembers();
  expect(await getTarget()).toMatchObject({ balanceCents: 6000 });
});

test('two different rounds are both still owed', async () => {
  await createRound([sourceId]);
  await createRound([jonas.memberId]);
  await mergeMembers();
  expect(await getTarget()).toMatchObject({ balanceCents: 12_000 });
});

test('of a duplicate round charge, the paid one is kept', async () => {
  await createRound(bothIds);
  await recordPayment(sourceId, 6000);
  await mergeMembers();
  expect(await getTarget()).toMatchObject({ balanceCents: 0, creditCents: 0 });
});

test('what was paid on the voided duplicate becomes credit', async () => {
  await createRound(bothIds);
  await recordPayment(sourceId, 6000);
  await recordPayment(jonas.memberId, 2000);
  await mergeMembers();
  expect(await getTarget()).toMatchObject({ balanceCents: 0, creditCents: 2000 });
});

test('a contribution that charged both members is owed once', async () => {
  await ada.call(goalsContract.create, {
    name: 'Tour',
    targetCents: 100_000,
    contributionCents: 500,
    period: 'weekly',
    deadline: getDate(60),
  });
  await mergeMembers();
  expect(await getTarget()).toMatchObject({ balanceCents: 500 });
});

test('both shares of a receipt that the kitty paid are still owed', async () => {
  await ada.call(receiptsContract.create, {
    title: 'Pizza',
    totalCents: 1000,
    paidBy: null,
    split: { mode: 'equal', memberIds: bothIds },
  });
  await mergeMembers();
  expect(await getTarget()).toMatchObject({ balanceCents: 1000 });
});

test('the preview gives the figures that the merge produces', async () => {
  await createRound(bothIds);
  await recordPayment(sourceId, 3000);
  await recordPayment(jonas.memberId, 1000);
  await fineMember(ada, sourceId, 250);
  const preview = await ada.call(membersContract.previewMerge, getMergeInput());
  await mergeMembers();
  expect(preview.merged).toEqual({ balanceCents: 3250, creditCents: 1000 });
  expect(await getTarget()).toMatchObject(preview.merged);
});

test('a pending payment on the duplicate to void blocks the merge', async () => {
  await createRound(bothIds);
  await recordPayment(sourceId, 6000);
  await claimTransferAsTarget();
  await expect(mergeMembers()).rejects.toMatchObject({ code: 'chargeHeldByTransfer' });
  expect(await listMembers(ada)).toHaveLength(3);
});

test('a merge keeps both payment references', async () => {
  const getReferences = async (memberId: string) => {
    const query = 'select payment_references from members where id = $1';
    return (await server.runtime.pool.query(query, [memberId])).rows[0].payment_references;
  };
  const expected = [...(await getReferences(jonas.memberId)), ...(await getReferences(sourceId))];
  await mergeMembers();
  expect(await getReferences(jonas.memberId)).toEqual(expected);
});

describe('when the target joined ten days after the source', () => {
  beforeEach(async () => {
    await removeMember(ada, jonas.memberId);
    server.clock.advance({ days: 10 });
    await ada.call(membersContract.restore, { memberId: jonas.memberId });
  });

  test('a merge keeps the join date of the source', async () => {
    const { joinedOn } = await getMember(ada, sourceId);
    await mergeMembers();
    expect(await getTarget()).toMatchObject({ joinedOn });
  });

  test('a merge of a removed source keeps the join date of the target', async () => {
    await removeMember(ada, sourceId);
    const { joinedOn } = await getTarget();
    await mergeMembers();
    expect(await getTarget()).toMatchObject({ joinedOn });
  });
});

describe('deleting the account of the target', () => {
  async function mergeAndDeleteAccount() {
    await mergeMembers();
    await jonas.call(accountContract.delete, { currentPassword: PASSWORD });
  }

  test('erases the name of the source from the activity log', async () => {
    await mergeAndDeleteAccount();
    const { items } = await ada.call(ledgerContract.listActivity, {});
    expect(items).toMatchObject([{ action: 'members_merged', subject: null }]);
  });

  test('erases the name of the source from notices', async () => {
    const { chargeIds } = await fineMember(ada, sourceId, 250);
    const { token } = await ada.call(statementsContract.createLink, { memberId: sourceId });
    await server.anonymousClient.call(statementsContract.claimTransfer, { token, chargeIds });
    await mergeAndDeleteAccount();
    const [{ title, body }] = await listNotices(ada);
    expect(title + body).toContain('Former member');
    expect(title + body).not.toContain('Jonas');
  });
});

test('a merge revokes the old statement link', async () => {
  const { token } = await ada.call(statementsContract.createLink, { memberId: sourceId });
  await mergeMembers();
  const request = server.anonymousClient.call(statementsContract.get, { token });
  await expect(request).rejects.toMatchObject({ code: 'statementLinkInvalid' });
});

test('a merge revokes the personal invite', async () => {
  const { token } = await ada.call(invitesContract.create, { memberId: sourceId });
  await mergeMembers();
  const request = server.anonymousClient.call(invitesContract.previewAsVisitor, { token });
  await expect(request).rejects.toMatchObject({ code: 'inviteInvalid' });
});

test("where both members answered an event, the target's answer is kept", async () => {
  const eventId = await createMatch(ada, 7);
  await ada.call(attendanceContract.answer, { eventId, memberId: sourceId, answer: 'no' });
  await jonas.call(attendanceContract.answer, { eventId, answer: 'yes' });
  await mergeMembers();
  const event = await ada.call(eventsContract.get, { eventId });
  expect(event.counts).toEqual({ yes: 1, no: 0, maybe: 0 });
});

test('a duty that both members have is kept once', async () => {
  const dutyTypeId = await createDutyType(ada, 'Driving');
  await assignDuty(ada, { dutyTypeId, date: getDate(7) }, bothIds);
  await assignDuty(ada, { dutyTypeId, date: getDate(14) }, [sourceId]);
  await mergeMembers();
  const expected = { assignments: [{ memberId: jonas.memberId }] };
  expect(await listDuties(ada)).toMatchObject([expected, expected]);
});

test('a member with an account cannot be the source of a merge', async () => {
  const input = { memberId: jonas.memberId, targetMemberId: ada.memberId };
  const request = ada.call(membersContract.merge, input);
  await expect(request).rejects.toMatchObject({ code: 'memberHasAccount' });
});

test('a member cannot be merged into themselves', async () => {
  const request = ada.call(membersContract.merge, { memberId: sourceId, targetMemberId: sourceId });
  await expect(request).rejects.toMatchObject({ code: 'mergeSameMember' });
});
