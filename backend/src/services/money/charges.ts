import { sumOf } from '@benchpot/domain/rules/amounts';
import { overdueFrom } from '@benchpot/domain/rules/charges';
import { CompiledQuery } from 'kysely';
import { randomUUID } from 'node:crypto';
import { chargeIsUnpaid, isAnyOf } from '../../db/expressions';
import { executePipelined } from '../../db/pipelining';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { conflict, found, notFound } from '../../refusals';
import { requireWithinLimit, stampOf } from './lines';

export type NewCharge = Pick<ChargeRow, 'memberId' | 'kind' | 'amountCents' | 'reason'> &
  Partial<
    Pick<ChargeRow, 'sourceId' | 'payeeId' | 'eventId' | 'times' | 'note' | 'chargedOn' | 'dueOn'>
  >;

// The text is the same for any number of charges, so it is prepared once.
const INSERT_CHARGES = `
  with new_charges as (
    insert into charges (
      team_id, created_by, created_at, id, member_id, kind, amount_cents, reason, times, note,
      source_id, payee_id, event_id, charged_on, due_on, overdue_from)
    select $1, $2, $3, * from json_to_recordset($4) as charge (
      id uuid, "memberId" uuid, kind text, "amountCents" integer, reason text, times integer,
      note text, "sourceId" uuid, "payeeId" uuid, "eventId" uuid, "chargedOn" date, "dueOn" date,
      "overdueFrom" date))
  insert into activities (
    team_id, created_by, created_at, action, member_id, member_count, subject_id, subject, amount_cents)
  select $1, $2, $3, 'charged', * from json_to_record($5) as activity (
    "memberId" uuid, "memberCount" integer, "subjectId" uuid, subject text, "amountCents" bigint)`;

function toChargeRow(scope: TeamScope, charge: NewCharge) {
  const dates = { chargedOn: charge.chargedOn ?? scope.today, dueOn: charge.dueOn ?? null };
  return {
    ...charge,
    ...dates,
    id: randomUUID(),
    times: charge.times ?? 1,
    overdueFrom: overdueFrom({ kind: charge.kind, ...dates }),
  };
}

type CreatedCharge = Pick<ChargeRow, 'id' | 'memberId' | 'amountCents' | 'reason'>;

function toChargedActivity(charges: readonly CreatedCharge[]) {
  const firstCharge = found(charges[0]);
  return {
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
  if (charges.length === 0) return [];
  for (const charge of charges) requireWithinLimit(scope, charge.amountCents);
  const rows = charges.map(charge => toChargeRow(scope, charge));
  const { teamId, createdBy, createdAt } = stampOf(scope);
  const insert = CompiledQuery.raw(INSERT_CHARGES, [
    teamId,
    createdBy,
    createdAt,
    JSON.stringify(rows),
    JSON.stringify(toChargedActivity(rows)),
  ]);
  await executePipelined(scope.db, insert);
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
