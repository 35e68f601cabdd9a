import type { TeamScope } from '../db/scope';
import type { RoundRow } from '../db/tables/costs';
import { createCharges } from './money/charges';
import { requireWithinLimit, stampOf } from './money/lines';
import { notify, type Notice } from './notices/notify';

export interface RoundShare {
  memberId: string;
  amountCents: number;
}

/** Charges and notifies each member in `shares`. The caller has checked that they are active. */
export async function addRoundShares(
  scope: TeamScope,
  { id, title, dueOn }: RoundRow,
  shares: readonly RoundShare[],
) {
  await createCharges(
    scope,
    shares.map(({ memberId, amountCents }) => ({
      memberId,
      amountCents,
      kind: 'round',
      sourceId: id,
      reason: title,
      dueOn,
    })),
  );
  const notices = shares.map(({ memberId, amountCents }): Notice => ({
    kind: dueOn ? 'roundStartedWithDueDate' : 'roundStarted',
    category: 'rounds',
    to: [memberId],
    params: { title, amount: amountCents, ...(dueOn && { dueOn }) },
    path: `rounds/${id}`,
  }));
  await notify(scope, ...notices);
}

interface NewRound {
  title: string;
  /** Without a due date the charges are never overdue. */
  dueOn?: string | null;
  /** The amounts may differ per member. */
  shares: readonly RoundShare[];
}

export async function createRound(scope: TeamScope, { title, dueOn, shares }: NewRound) {
  const amounts = [...new Set(shares.map(share => share.amountCents))];
  requireWithinLimit(scope, Math.max(...amounts));
  const round = await scope.db
    .insertInto('rounds')
    .values({
      ...stampOf(scope),
      title,
      dueOn,
      amountCents: amounts.length === 1 ? amounts[0] : null,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addRoundShares(scope, round, shares);
  return round;
}
