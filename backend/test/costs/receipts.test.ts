import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import type { InputOf } from '@benchpot/domain/contract/endpoint';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import type { Player } from '@benchpot/dev/apiClient';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEvent } from '../calendar/support';
import { removeMember } from '../members/support';
import { useServer } from '../support/server';
import {
  buildReceipt,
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

beforeEach(async () => {
  server.clock.set('2027-03-01T11:00:00Z');
  [ada, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
});

const createReceipt = (caller: Player, input: InputOf<typeof receiptsContract.create>) =>
  caller.call(receiptsContract.create, input);

const buildCustomReceipt = (totalCents: number, benCents: number, cemCents: number) => ({
  ...buildReceipt(ada, []),
  totalCents,
  split: {
    mode: 'custom' as const,
    memberIds: getMemberIds([ben, cem]),
    amounts: { [ben.memberId]: benCents, [cem.memberId]: cemCents },
  },
});

test('an equal split charges the others and credits the payer', async () => {
  await createReceipt(ada, buildReceipt(ada, [ada, ben, cem]));
  expect(await getBalances(ada)).toEqual({ Ben: 334, Cem: 333 });
  expect(await getCredits(ada)).toEqual({ Ada: 667 });
});

test('a share is due after 14 days', async () => {
  await createReceipt(ada, buildReceipt(ada, [ben]));
  expect(await listOwnCharges(ben)).toMatchObject([{ kind: 'receipt_share', dueOn: '2027-03-15' }]);
});

test('a share of zero creates no charge', async () => {
  await createReceipt(ada, { ...buildReceipt(ada, [ben, cem]), totalCents: 1 });
  expect(await listOwnCharges(cem)).toEqual([]);
});

test('a participant is notified of their share', async () => {
  await createReceipt(ada, buildReceipt(ada, [ada, ben, cem]));
  expect(await listNoticeTitles(ben, /share/)).toEqual(['Your share is €3.34']);
});

test('a custom split charges the given amounts', async () => {
  await createReceipt(ada, buildCustomReceipt(3030, 1010, 2020));
  expect(await getBalances(ada)).toEqual({ Ben: 1010, Cem: 2020 });
});

test('a custom split must add up to the total', async () => {
  await expect(createReceipt(ada, buildCustomReceipt(1000, 500, 499))).rejects.toMatchObject({
    fields: { 'split.amounts': 'Amounts must add up to the total' },
  });
});

test('a total above the limit is rejected under its field', async () => {
  const input = { ...buildReceipt(ada, [ben, cem]), totalCents: 1_000_001 };
  await expect(createReceipt(ada, input)).rejects.toMatchObject({
    fields: { totalCents: 'The most is €10,000.00.' },
  });
});

test('a receipt that the kitty covers credits the payer and charges nobody', async () => {
  await createReceipt(ada, { ...buildReceipt(ben, []), split: { mode: 'kitty' } });
  expect(await getFigures(ada)).toMatchObject({ outstandingCents: 0, credits: { Ben: 1000 } });
});

test('a receipt that the kitty paid is spending, and its shares count as collected', async () => {
  await createReceipt(ada, buildReceipt(null, [ben, cem]));
  await recordCash(ada, ben, 500);
  expect(await getFigures(ada)).toMatchObject({
    spentCents: 1000,
    collectedCents: 500,
    creditCents: 0,
  });
});

test('the shares are linked to the given event', async () => {
  const eventId = await createEvent(ada);
  await createReceipt(ada, { ...buildReceipt(ada, [ben]), eventId });
  expect(await listOwnCharges(ben)).toMatchObject([{ eventId }]);
});

test('a removed member cannot take part in a new receipt', async () => {
  await removeMember(ada, cem.memberId);
  await expect(createReceipt(ada, buildReceipt(ada, [ben, cem]))).rejects.toMatchObject({
    code: 'memberUnavailable',
  });
});

test('a member sees the shares of removed members as one sum', async () => {
  const { id } = await createReceipt(ada, buildReceipt(ada, [ben, cem]));
  await removeMember(ada, cem.memberId);
  expect(await ben.call(receiptsContract.get, { receiptId: id })).toMatchObject({
    shares: [{ memberId: ben.memberId }],
    formerMembers: { amountCents: 500, paidCents: 0 },
    split: null,
  });
});

test('by default a member cannot enter a receipt', async () => {
  await expect(createReceipt(ben, buildReceipt(ben, [cem]))).rejects.toMatchObject({
    status: 403,
  });
});

describe('when members may add receipts', () => {
  beforeEach(async () => {
    await ada.call(teamSettingsContract.update, { membersMayAddReceipts: true });
  });

  test('a member can enter a receipt that they paid', async () => {
    await createReceipt(ben, buildReceipt(ben, [cem]));
    expect(await getCredits(ada)).toEqual({ Ben: 1000 });
  });

  test('a member cannot name another payer', async () => {
    await expect(createReceipt(ben, buildReceipt(cem, [ada]))).rejects.toMatchObject({
      code: 'onlyOwnReceipts',
    });
  });

  test('a member cannot have the kitty cover their receipt', async () => {
    const input = { ...buildReceipt(ben, []), split: { mode: 'kitty' as const } };
    await expect(createReceipt(ben, input)).rejects.toMatchObject({ status: 403 });
  });

  test('a member cannot void another member’s receipt', async () => {
    const { id } = await createReceipt(ben, buildReceipt(ben, [cem]));
    await expect(cem.call(receiptsContract.void, { receiptId: id })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('paidDirectCents', () => {
  /** Ben paid 10.00 for Ada and Cem, and Cem paid his share straight to Ben. */
  async function createDirectPayment() {
    const receipt = await ada.call(receiptsContract.create, buildReceipt(ben, [ada, cem]));
    const [share] = await listOwnCharges(cem);
    const payment = await ada.call(chargesContract.payDirectly, { chargeId: share.id });
    return { receiptId: receipt.id, paymentId: payment.id };
  }

  test('counts only the shares paid straight to the payer', async () => {
    const { receiptId } = await createDirectPayment();
    await recordCash(ada, ada, 300);
    expect((await ada.call(receiptsContract.get, { receiptId })).paidDirectCents).toBe(500);
  });

  test('omits a reversed payment', async () => {
    const { receiptId, paymentId } = await createDirectPayment();
    await recordCash(ada, ada, 300);
    await ada.call(bookkeepingContract.reversePayment, { paymentId, reason: 'Wrong member' });
    expect((await ada.call(receiptsContract.get, { receiptId })).paidDirectCents).toBe(0);
  });
});

describe('openCreditCents', () => {
  /** Ben paid 10.00 for Ada and Cem. Returns the receipt's id. */
  const createBensReceipt = async () =>
    (await ada.call(receiptsContract.create, buildReceipt(ben, [ada, cem]))).id;

  const payBenBack = (amountCents: number) =>
    ada.call(bookkeepingContract.payBack, { memberId: ben.memberId, amountCents });

  const getOpenCreditCents = async (receiptId: string) =>
    (await ada.call(receiptsContract.get, { receiptId })).openCreditCents;

  test('falls with a pay-back', async () => {
    const receiptId = await createBensReceipt();
    await payBenBack(400);
    expect(await getOpenCreditCents(receiptId)).toBe(600);
  });

  test('returns when the pay-back is reversed', async () => {
    const receiptId = await createBensReceipt();
    const { id: entryId } = await payBenBack(1000);
    await ada.call(cashBookContract.reverse, { entryId, reason: 'Wrong member' });
    expect(await getOpenCreditCents(receiptId)).toBe(1000);
  });

  test('falls on the oldest receipt first', async () => {
    const olderId = await createBensReceipt();
    const newerId = await createBensReceipt();
    await payBenBack(1300);
    expect([await getOpenCreditCents(olderId), await getOpenCreditCents(newerId)]).toEqual([
      0, 700,
    ]);
  });

  test('is unaffected by a direct payment on a later receipt', async () => {
    const olderId = await createBensReceipt();
    await createBensReceipt();
    const [, newerShare] = await listOwnCharges(cem);
    await ada.call(chargesContract.payDirectly, { chargeId: newerShare.id });
    expect(await getOpenCreditCents(olderId)).toBe(1000);
  });
});
