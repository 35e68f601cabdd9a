import { ledgerContract, type Activity, type ChargeDetail } from '@benchpot/domain/contract/ledger';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { notFound } from '../../refusals';
import { findMember } from '../../services/members';
import { findCharge } from '../../services/money/charges';
import { dayIn } from '../../support/zones';
import { handle } from '../handler';
import { selectActivities, selectPayments } from '../../services/money/queries';

async function getSource(
  { db, team }: TeamScope,
  { kind, sourceId: id }: ChargeRow,
): Promise<ChargeDetail['source']> {
  if (!id || kind === 'fine' || kind === 'owed_back') return null;
  if (kind === 'contribution') return { type: 'goal', id };
  if (kind === 'receipt_share') return { type: 'receipt', id };
  // The shares of a receipt that the kitty paid also have the kind `round`. Only it has a cash entry.
  const cashEntry = await db
    .selectFrom('cashEntries')
    .select('id')
    .where('teamId', '=', team.id)
    .where('sourceId', '=', id)
    .executeTakeFirst();
  return { type: cashEntry ? 'receipt' : 'round', id };
}

/** The activities about `charge` and about the payments allocated to it, after its creation. */
async function listChanges(scope: TeamScope, charge: ChargeRow) {
  const allocations = await scope.db
    .selectFrom('allocations')
    .select(['paymentId', 'amountCents'])
    .where('teamId', '=', scope.team.id)
    .where('chargeId', '=', charge.id)
    .execute();
  const centsByPaymentId = new Map(allocations.map(row => [row.paymentId, row.amountCents]));
  const activities = await selectActivities(scope)
    .where(isAnyOf('subjectId', [charge.id, ...centsByPaymentId.keys()]))
    .where('action', 'not in', ['charged', 'payment_rejected'])
    .orderBy('activities.seq')
    .execute();
  return activities.map(activity => ({
    ...activity,
    amountCents: centsByPaymentId.get(activity.subjectId ?? '') ?? activity.amountCents,
  }));
}

async function getHistory(scope: TeamScope, charge: ChargeRow): Promise<Activity[]> {
  const changes = await listChanges(scope, charge);
  const firstCorrection = changes.find(change => change.action === 'charge_corrected');
  // One activity row covers all the charges of a batch, so the creation comes from the charge.
  const creation = {
    ...charge,
    action: 'charged',
    memberCount: 1,
    subjectId: charge.id,
    subject: charge.reason,
    amountCents: firstCorrection?.previousCents ?? charge.amountCents,
    previousCents: null,
    method: null,
    note: null,
  } as const;
  return [creation, ...changes].map(activity => ({
    ...activity,
    day: dayIn(scope.team.timeZone, activity.createdAt),
  }));
}

export const getCharge = handle(ledgerContract.getCharge, async (scope, { chargeId }) => {
  const charge = await findCharge(scope, chargeId);
  const member = await findMember(scope, charge.memberId);
  if (member.status === 'removed' && !isAdmin(scope)) throw notFound();
  const pendingPayment = charge.heldBy
    ? await selectPayments(scope).where('id', '=', charge.heldBy).executeTakeFirst()
    : undefined;
  return {
    charge,
    source: await getSource(scope, charge),
    pendingPayment: pendingPayment ?? null,
    history: await getHistory(scope, charge),
  };
});
