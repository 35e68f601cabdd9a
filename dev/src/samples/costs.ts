import { goalsContract } from '@benchpot/domain/contract/goals';
import { premiumContract } from '@benchpot/domain/contract/premium';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { createPhotoFile, type Fixture } from './fixture';
import { defineEmptyInputs, defineInput, defineRequest } from './sample';

const buildReceipt = ({ admin, member }: Fixture) => ({
  title: 'Barbecue',
  totalCents: 10_000,
  paidBy: admin.memberId,
  split: { mode: 'equal' as const, memberIds: [admin.memberId, member.memberId] },
});

const buildRound = ({ member, getDate }: Fixture) => ({
  title: 'New kit',
  amountCents: 6000,
  dueOn: getDate(14),
  memberIds: [member.memberId],
});

const buildGoal = ({ getDate }: Fixture) => ({
  name: 'Team trip',
  targetCents: 500_000,
  contributionCents: 500,
  period: 'monthly' as const,
  deadline: getDate(180),
});

export async function createReceipt(fixture: Fixture) {
  const { id } = await fixture.admin.call(receiptsContract.create, buildReceipt(fixture));
  return { receiptId: id };
}

async function createRound(fixture: Fixture) {
  const { id } = await fixture.admin.call(roundsContract.create, buildRound(fixture));
  return { roundId: id };
}

async function createGoal(fixture: Fixture) {
  const { id } = await fixture.admin.call(goalsContract.create, buildGoal(fixture));
  return { goalId: id };
}

export const costSamples = [
  ...defineEmptyInputs(
    receiptsContract.list,
    roundsContract.list,
    goalsContract.list,
    premiumContract.getAvailability,
  ),
  defineInput(receiptsContract.create, buildReceipt),
  defineInput(receiptsContract.get, async fixture => {
    const oldReceipt = (await fixture.admin.call(receiptsContract.list, {})).items.at(-1);
    return oldReceipt ? { receiptId: oldReceipt.id } : createReceipt(fixture);
  }),
  defineInput(receiptsContract.void, createReceipt),
  defineInput(receiptsContract.deletePhoto, createReceipt),
  defineInput(receiptsContract.update, async fixture => ({
    ...buildReceipt(fixture),
    ...(await createReceipt(fixture)),
    totalCents: 9000,
  })),
  defineRequest(receiptsContract.setPhoto, async fixture => ({
    input: await createReceipt(fixture),
    file: await createPhotoFile(),
  })),

  defineInput(roundsContract.create, buildRound),
  defineInput(roundsContract.get, createRound),
  defineInput(roundsContract.cancel, createRound),
  defineInput(roundsContract.update, async fixture => ({
    ...(await createRound(fixture)),
    title: 'Away kit',
  })),
  defineInput(roundsContract.addMembers, async fixture => ({
    ...(await createRound(fixture)),
    memberIds: [fixture.admin.memberId],
  })),
  defineInput(roundsContract.excuseMember, async fixture => ({
    ...(await createRound(fixture)),
    memberId: fixture.member.memberId,
  })),
  defineInput(roundsContract.close, async fixture => ({
    ...(await createRound(fixture)),
    unpaid: 'void' as const,
  })),
  defineInput(roundsContract.reopen, async fixture => {
    const round = await createRound(fixture);
    await fixture.admin.call(roundsContract.close, { ...round, unpaid: 'keep' });
    return round;
  }),

  defineInput(goalsContract.create, buildGoal),
  defineInput(goalsContract.get, async fixture => {
    const [oldestGoal] = (await fixture.admin.call(goalsContract.list, {})).items;
    return oldestGoal ? { goalId: oldestGoal.id } : createGoal(fixture);
  }),
  defineInput(goalsContract.deactivate, createGoal),
  defineInput(goalsContract.cancel, createGoal),
  defineInput(goalsContract.update, async fixture => ({
    ...buildGoal(fixture),
    ...(await createGoal(fixture)),
    name: 'Tour',
  })),
  defineInput(goalsContract.reactivate, async fixture => {
    const goal = await createGoal(fixture);
    await fixture.admin.call(goalsContract.deactivate, goal);
    return goal;
  }),
  defineInput(premiumContract.submitPurchase, async ({ stack, admin }) => ({
    purchaseToken: (await stack.store.buyPremium(admin)).purchaseToken,
  })),
];
