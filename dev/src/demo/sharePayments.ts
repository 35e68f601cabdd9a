import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import type { Demo } from './seedStep';

/** Records a payment for each open charge of `sourceId`, except those of `exceptFirstNames`. */
export async function payOpenShares(
  { admin, getPlayer, pickRandom }: Demo,
  sourceId: string,
  exceptFirstNames: string[] = [],
) {
  const exceptIds = exceptFirstNames.map(name => getPlayer(name).memberId);
  const { items } = await admin.call(chargesContract.list, { sourceId, status: 'open' });
  for (const charge of items.filter(({ memberId }) => !exceptIds.includes(memberId))) {
    await admin.call(bookkeepingContract.recordPayment, {
      memberId: charge.memberId,
      amountCents: unpaidCents(charge),
      chargeIds: [charge.id],
      method: pickRandom(['cash', 'transfer', 'transfer'] as const),
    });
  }
}
