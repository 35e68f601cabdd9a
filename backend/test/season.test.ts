import type { Player } from '@benchpot/dev/apiClient';
import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { expect, test } from 'vitest';
import { getFigures, getMemberIds, listOwnCharges, recordCash } from './costs/support';
import { useServer } from './support/server';

const server = useServer();

const findCharge = async (player: Player, reason: string) =>
  (await listOwnCharges(player)).find(charge => charge.reason === reason);

async function createLinkForAllCharges(player: Player) {
  const chargeIds = (await listOwnCharges(player)).map(charge => charge.id);
  return player.call(paymentsContract.createLink, { chargeIds });
}

test('a whole season has the expected figures after every step', async () => {
  const players = await server.createTeam(['Ada', 'Ben', 'Cem', 'Émile', 'Finn', 'Zoë']);
  const [ada, ben, cem, emile, finn, zoe] = players;
  const memberIds = getMemberIds(players);

  /** `expected` is collected, outstanding, credits and pot, in cents. */
  async function expectFigures(stepName: string, expected: number[]) {
    const { collectedCents, outstandingCents, creditCents, potCents } = await getFigures(ada);
    expect([collectedCents, outstandingCents, creditCents, potCents], stepName).toEqual(expected);
  }

  await ada.call(cashBookContract.add, { kind: 'opening', amountCents: 120_00 });
  await expectFigures('1: opening balance', [0, 0, 0, 120_00]);

  await ada.call(finesContract.give, {
    memberIds: getMemberIds([ben, cem, finn]),
    reason: 'Late',
    amountCents: 2_50,
  });
  await ada.call(finesContract.give, {
    memberIds: [ben.memberId],
    reason: 'Nutmegged',
    amountCents: 50,
    times: 3,
  });
  await expectFigures('2: fines', [0, 9_00, 0, 120_00]);

  const contestedFine = await findCharge(cem, 'Late');
  await cem.call(finesContract.contest, { chargeId: contestedFine.id, message: 'I was on time.' });
  await ada.call(chargesContract.void, { chargeId: contestedFine.id });
  await expectFigures('3: contested fine voided', [0, 6_50, 0, 120_00]);

  await ada.call(roundsContract.create, { title: 'New kit', amountCents: 60_00, memberIds });
  await expectFigures('4: round', [0, 366_50, 0, 120_00]);

  await ada.call(receiptsContract.create, {
    title: 'Barbecue',
    totalCents: 100_00,
    paidBy: ben.memberId,
    split: { mode: 'equal', memberIds },
  });
  await expectFigures('5: equal split', [0, 449_84, 83_34, 120_00]);

  const zoeLink = await createLinkForAllCharges(zoe);
  await submitCheckout(zoeLink.url, 'failed');
  await expectFigures('6: failed link', [0, 449_84, 83_34, 120_00]);

  await ada.call(bookkeepingContract.recordPayment, {
    memberId: zoe.memberId,
    amountCents: 60_00,
    chargeIds: [(await findCharge(zoe, 'New kit')).id],
  });
  await expectFigures('7: cash for one charge', [60_00, 389_84, 83_34, 180_00]);

  await submitCheckout(zoeLink.url, 'succeeded');
  await submitCheckout(zoeLink.url, 'succeeded');
  await expectFigures('8: late success, twice', [60_00, 373_18, 143_34, 256_66]);

  await recordCash(ada, finn, 22_50);
  expect(await findCharge(finn, 'New kit')).toMatchObject({ status: 'open', paidCents: 20_00 });
  await expectFigures('9: part payment', [82_50, 350_68, 143_34, 279_16]);

  const recordTransfer = ({ memberId }: Player) =>
    ada.call(bookkeepingContract.recordPayment, {
      memberId,
      amountCents: 80_00,
      method: 'transfer',
    });
  const transfer = await recordTransfer(cem);
  await expectFigures('10: overpayment', [142_50, 274_01, 146_67, 359_16]);

  await ada.call(bookkeepingContract.reversePayment, { paymentId: transfer.id, reason: 'Not Cem' });
  await recordTransfer(emile);
  await expectFigures('11: reversal', [142_50, 274_01, 146_67, 359_16]);

  await ada.call(chargesContract.payDirectly, { chargeId: (await findCharge(cem, 'Barbecue')).id });
  await expectFigures('12: share paid to the payer', [142_50, 257_34, 130_00, 359_16]);

  await ben.call(bookkeepingContract.payWithCredit, { memberId: ben.memberId });
  await expectFigures('13: credit used', [206_50, 193_34, 66_00, 359_16]);

  await ada.call(bookkeepingContract.payBack, { memberId: zoe.memberId, amountCents: 60_00 });
  await expectFigures('14: pay-back', [206_50, 193_34, 6_00, 299_16]);

  const weights = { [cem.memberId]: 3, [emile.memberId]: 2, [finn.memberId]: 2 };
  await ada.call(receiptsContract.create, {
    title: 'Minibus',
    totalCents: 50_00,
    paidBy: ada.memberId,
    split: { mode: 'shares', memberIds: Object.keys(weights), weights },
  });
  await expectFigures('15: split by shares', [206_50, 243_34, 56_00, 299_16]);

  await ada.call(cashBookContract.add, { kind: 'income', title: 'Sponsor', amountCents: 50_00 });
  await ada.call(cashBookContract.add, { kind: 'spending', title: 'Kit', amountCents: 339_90 });
  await expectFigures('16: income and spending', [206_50, 243_34, 56_00, 9_26]);

  const finnShare = await findCharge(finn, 'Barbecue');
  await ada.call(membersContract.remove, { memberId: finn.memberId });
  await ada.call(chargesContract.void, { chargeId: finnShare.id, bearer: 'kitty' });
  await expectFigures('17: share covered by the kitty', [206_50, 226_67, 56_00, 9_26]);

  await submitCheckout((await createLinkForAllCharges(ada)).url, 'succeeded');
  await expectFigures('18: paid link', [266_50, 150_00, 56_00, 85_93]);

  const { balances, credits } = await getFigures(ada);
  expect(balances).toEqual({ Cem: 81_43, Émile: 14_29, Finn: 54_28 });
  expect(credits).toEqual({ Ada: 50_00, Ben: 2_67, Émile: 3_33 });
});
