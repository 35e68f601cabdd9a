import { sumOf } from '@benchpot/domain/rules/amounts';
import { overdueFrom } from '@benchpot/domain/rules/charges';
import { randomUUID } from 'node:crypto';
import { chargeIsUnpaid, inBatches, isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { conflict, found, notFound } from '../../refusals';
import { requireWithinLimit, stampOf } from './lines';

export type NewCharge = Pick<ChargeRow, 'memberId' | 'kind' | 'amountCents' | 'reason'> &
  Partial<
    Pick<ChargeRow, 'sourceId' | 'payeeId' | 'eventId' | 'times' | 'note' | 'chargedOn' | 'dueOn'>
  >;

function toChargeRow(scope: TeamScope, charge: NewCharge) {
  const dates = { chargedOn: charge.chargedOn ?? scope.today, dueOn: charge.dueOn ?? null };
  return {
    ...charge,
    ...dates,
    ...stampOf(scope),
    id: randomUUID(),
    overdueFrom: overdueFrom({ kind: charge.kind, ...dates }),
  };
}

type CreatedCharge = Pick<ChargeRow, 'id' | 'memberId' | 'amountCents' | 'reason'>;

function toChargedActivity(scope: TeamScope, charges: readonly CreatedCharge[]) {
  const firstCharge = found(charges[0]);
  return {
    ...stampOf(scope),
    action: 'charged' as const,
    memberId: firstCharge.memberId,
    memberCount: new Set(charges.map(charge => charge.memberId)).size,
    subjectId: charges.length === 1 ? firstCharge.id : null,
    subject: firstCharge.reason,
    amountCents: sumOf(charges, charge => charge.amountCents),
  };
}

/** Inserts charges that share one reason. The caller has checked that the members are active. */
export async function createCharges(
  scope: TeamScope,
  charges: readonly NewCharge[],
): Promise<CreatedCharge[]> {
  for (const charge of charges) requireWithinLimit(scope, charge.amountCents);
  const rows = charges.map(charge => toChargeRow(scope, charge));
  for (const batch of inBatches(rows)) {
    await scope.db
      .with('activity', db => db.insertInto('activities').values(toChargedActivity(scope, batch)))
      .insertInto('charges')
      .values(batch)
      .execute();
  }
  return rows;
}

const selectChargesOldestFirst = ({ db, team }: TeamScope) =>
  db
    .selectFrom('charges')
    .selectAll()
    .where('teamId', '=', team.id)
    .orderBy('chargedOn')
    .orderBy('seq');

export const findCharge = async (scope: TeamScope, chargeId: string) =>
  found(await selectChargesOldestFirst(scope).where('id', '=', chargeId).executeTakeFirst());

/** Oldest first. Refuses unless each one belongs to that member. */
export async function findMemberCharges(
  scope: TeamScope,
  memberId: string,
  chargeIds: readonly string[],
) {
  const charges = await selectChargesOldestFirst(scope).where(isAnyOf('id', chargeIds)).execute();
  const theirs = charges.filter(charge => charge.memberId === memberId);
  if (theirs.length !== new Set(chargeIds).size) throw notFound();
  return theirs;
}

/** Oldest first: what a member has open that no pending payment holds. */
export const listPayableCharges = (scope: TeamScope, memberId: string) =>
  selectChargesOldestFirst(scope)
    .where('memberId', '=', memberId)
    .where(chargeIsUnpaid)
    .where('heldBy', 'is', null)
    .execute();

/** The charges of a round, receipt or goal that are not void. */
export const listChargesBySource = (scope: TeamScope, sourceId: string) =>
  selectChargesOldestFirst(scope)
    .where('sourceId', '=', sourceId)
    .where('status', '<>', 'void')
    .execute();

/** Refuses if a payment holds one of them, naming that payment. */
export async function requireNotHeld({ db, team }: TeamScope, charges: readonly ChargeRow[]) {
  const held = charges.find(charge => charge.heldBy);
  if (!held) return;
  const payment = await db
    .selectFrom('payments')
    .select(['method', 'amountCents'])
    .where('id', '=', held.heldBy)
    .executeTakeFirstOrThrow();
  throw conflict(payment.method === 'link' ? 'chargeHeldByLink' : 'chargeHeldByTransfer', {
    reason: held.reason,
    amount: payment.amountCents,
    currency: team.currency,
  });
}

export async function requireOpen(scope: TeamScope, charges: readonly ChargeRow[]) {
  await requireNotHeld(scope, charges);
  const settled = charges.find(charge => charge.status !== 'open');
  if (settled) throw conflict('chargeNotOpen', { reason: settled.reason });
}

/** Carries a new title or due date of a round, receipt or goal over to its charges. */
export async function relabelCharges(
  scope: TeamScope,
  sourceId: string,
  { reason, dueOn }: { reason: string; dueOn?: string },
) {
  const due = dueOn && {
    dueOn,
    overdueFrom: overdueFrom({ kind: 'round', chargedOn: scope.today, dueOn }),
  };
  await scope.db
    .updateTable('charges')
    .set({ reason, ...due })
    .where('teamId', '=', scope.team.id)
    .where('sourceId', '=', sourceId)
    .execute();
}
