import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { goalsContract, type GoalInput } from '@benchpot/domain/contract/goals';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { listAllItems } from '../support/paging';

export const getMemberIds = (players: readonly Player[]) => players.map(player => player.memberId);

/** The kitty's totals, with the non-zero balances and credits by member name. */
export async function getFigures(admin: Player) {
  const kitty = await admin.call(kittyContract.get, {});
  const selectByName = (field: 'balanceCents' | 'creditCents') =>
    Object.fromEntries(
      kitty.members.filter(member => member[field] > 0).map(member => [member.name, member[field]]),
    );
  return { ...kitty, balances: selectByName('balanceCents'), credits: selectByName('creditCents') };
}

export const getBalances = async (admin: Player) => (await getFigures(admin)).balances;

export const getCredits = async (admin: Player) => (await getFigures(admin)).credits;

/** Oldest first. */
export async function listOwnCharges(player: Player) {
  const charges = await listAllItems(player, chargesContract.list, { memberId: player.memberId });
  return charges.reverse();
}

export const recordCash = (admin: Player, { memberId }: Player, amountCents: number) =>
  admin.call(bookkeepingContract.recordPayment, { memberId, amountCents });

/** Makes the player's oldest charge "processing". */
export async function claimTransfer(player: Player) {
  const [charge] = await listOwnCharges(player);
  await player.call(paymentsContract.claimTransfer, { chargeIds: [charge.id] });
}

export async function listNoticeTitles(player: Player, pattern: RegExp) {
  const { items } = await player.call(noticesContract.list, {});
  return items.map(notice => notice.title).filter(title => pattern.test(title));
}

/** A receipt of 10.00, split equally. A null `payer` is the kitty. */
export const buildReceipt = (payer: Player | null, participants: readonly Player[]) => ({
  title: 'Drinks',
  totalCents: 1000,
  paidBy: payer?.memberId ?? null,
  split: { mode: 'equal' as const, memberIds: getMemberIds(participants) },
});

/** The goal tests set the clock to this time. */
export const GOAL_START_TIME = '2027-03-01T11:00:00Z';

export const WEEKLY_GOAL: GoalInput = {
  name: 'Tour',
  targetCents: 100_000,
  deadline: '2027-12-31',
  contributionCents: 500,
  period: 'weekly',
};

export async function createGoal(admin: Player, overrides: Partial<GoalInput> = {}) {
  const { id } = await admin.call(goalsContract.create, { ...WEEKLY_GOAL, ...overrides });
  return id;
}
