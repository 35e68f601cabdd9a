import type { Demo } from '@benchpot/dev/demo/seedStep';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { eventsContract } from '@benchpot/domain/contract/events';
import { goalsContract } from '@benchpot/domain/contract/goals';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { roundsContract } from '@benchpot/domain/contract/rounds';

/** A value from the demo team for each parameter in the app's paths. */
export async function getPathParams({ admin, getPlayer, getDate }: Demo) {
  const getFirstId = async (endpoint, input = {}) =>
    (await admin.call(endpoint, input)).items[0].id;
  return {
    teamId: admin.teamId,
    memberId: getPlayer('Sam').memberId,
    figure: 'outstanding',
    token: 'unknown',
    chargeId: await getFirstId(chargesContract.list),
    paymentId: await getFirstId(paymentsContract.list, { view: 'team' }),
    receiptId: await getFirstId(receiptsContract.list),
    roundId: await getFirstId(roundsContract.list),
    goalId: await getFirstId(goalsContract.list),
    eventId: await getFirstId(eventsContract.list, { from: getDate(-10), to: getDate(0) }),
  };
}
