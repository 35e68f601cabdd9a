import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract, type ManualCashKind } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { FOUNDED_DAYS_AGO, type Demo, type SeedStep } from './seedStep';

const createCashStep = (
  daysAgo: number,
  kind: ManualCashKind,
  amountCents: number,
  title?: string,
): SeedStep => ({
  daysAgo,
  run: ({ admin }) => admin.call(cashBookContract.add, { kind, amountCents, title }),
});

async function getBalance({ admin, getPlayer }: Demo, firstName: string) {
  const { balance } = await admin.call(ledgerContract.list, {
    memberId: getPlayer(firstName).memberId,
  });
  return balance;
}

async function giveFine(
  { admin, getPlayer }: Demo,
  firstName: string,
  reason: string,
  amountCents: number,
) {
  const memberIds = [getPlayer(firstName).memberId];
  const [chargeId] = (await admin.call(finesContract.give, { memberIds, reason, amountCents }))
    .chargeIds;
  if (!chargeId) throw new Error(`The fine "${reason}" created no charge.`);
  return chargeId;
}

async function payBackBen(demo: Demo) {
  const { id: memberId, creditCents: amountCents } = await getBalance(demo, 'Ben');
  if (amountCents > 0)
    await demo.admin.call(bookkeepingContract.payBack, { memberId, amountCents });
}

async function recordDonation(demo: Demo) {
  const { id: memberId, payableCents } = await getBalance(demo, 'Otto');
  const payment = { memberId, amountCents: payableCents + 750, note: 'Keep the change' };
  await demo.admin.call(bookkeepingContract.recordPayment, { ...payment, leftover: 'donation' });
}

async function reverseDuplicateSpending({ admin }: Demo) {
  const { id: entryId } = await admin.call(cashBookContract.add, {
    kind: 'spending',
    amountCents: 4500,
    title: 'Referee fees',
  });
  await admin.call(cashBookContract.reverse, { entryId, reason: 'The club pays these' });
}

async function payShareDirectly({ admin, getPlayer }: Demo) {
  const { memberId } = getPlayer('Finn');
  const [share] = (
    await admin.call(chargesContract.list, { memberId, kind: 'receipt_share', status: 'open' })
  ).items;
  if (share) await admin.call(chargesContract.payDirectly, { chargeId: share.id });
}

async function spendEmilsCredit(demo: Demo) {
  const { id: memberId, creditCents, payableCents } = await getBalance(demo, 'Emil');
  if (creditCents === 0 || payableCents === 0) return;
  await demo.getPlayer('Emil').call(bookkeepingContract.payWithCredit, { memberId });
}

async function voidFine(demo: Demo) {
  const chargeId = await giveFine(demo, 'Jonas', 'Forgot the bibs', 300);
  await demo.admin.call(chargesContract.void, { chargeId, note: 'It was Pim’s turn' });
}

async function correctAndPartlyPayFine(demo: Demo) {
  const { admin } = demo;
  const chargeId = await giveFine(demo, 'Jonas', 'Ball in the canal', 2500);
  await admin.call(chargesContract.correct, {
    chargeId,
    amountCents: 1500,
    note: 'It was an old ball',
  });
  const payment = { memberId: demo.getPlayer('Jonas').memberId, chargeIds: [chargeId] };
  const { id: paymentId } = await admin.call(bookkeepingContract.recordPayment, {
    ...payment,
    amountCents: 1500,
  });
  await admin.call(bookkeepingContract.reversePayment, {
    paymentId,
    reason: 'It was only a fiver',
  });
  await admin.call(bookkeepingContract.recordPayment, { ...payment, amountCents: 500 });
}

export const createKittySeedSteps = (): SeedStep[] => [
  createCashStep(FOUNDED_DAYS_AGO, 'opening', 24_000),
  createCashStep(116, 'spending', 45_000, 'League entry fee'),
  createCashStep(101, 'income', 25_000, 'Shirt sponsor: Café De Paal'),
  { daysAgo: 92, run: payBackBen },
  createCashStep(84, 'spending', 38_990, 'Training tops'),
  { daysAgo: 59, run: payShareDirectly },
  { daysAgo: 52, run: recordDonation },
  createCashStep(44, 'spending', 6450, 'Cones and bibs'),
  { daysAgo: 30, run: spendEmilsCredit },
  { daysAgo: 26, run: voidFine },
  createCashStep(18, 'income', 8600, 'Raffle'),
  createCashStep(8, 'spending', 35_100, 'Team dinner'),
  { daysAgo: 6, run: reverseDuplicateSpending },
  { daysAgo: 5, run: correctAndPartlyPayFine },
];
