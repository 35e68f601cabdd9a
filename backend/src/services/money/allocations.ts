import { sumOf } from '@benchpot/domain/rules/amounts';
import { allocate } from '@benchpot/domain/rules/charges';
import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow, PaymentRow } from '../../db/tables/money';
import { notifyReachedTargets } from '../goals/targets';

/** Allocates `payment` to `charges` in their order, and returns the unallocated amount. */
export async function allocatePayment(
  scope: TeamScope,
  payment: PaymentRow,
  charges: readonly ChargeRow[],
) {
  const { db, team, now } = scope;
  const { parts, leftoverCents } = allocate(payment.amountCents, charges);
  const chargeIds = parts.map(part => part.charge.id);
  const amounts = parts.map(part => part.amountCents);
  const isFullyPaid = sql`paid_cents + part.amount_cents = charges.amount_cents`;
  await sql`
    with part as (
      insert into allocations (team_id, payment_id, charge_id, amount_cents)
      select ${team.id}, ${payment.id}, * from unnest(${chargeIds}::uuid[], ${amounts}::integer[])
      returning charge_id, amount_cents
    )
    update charges set
      paid_cents = paid_cents + part.amount_cents,
      status = case when ${isFullyPaid} then 'paid' else 'open' end,
      paid_at = case when ${isFullyPaid} then ${now}::timestamptz end,
      contest = case when not ${isFullyPaid} then contest end
    from part where charges.id = part.charge_id`.execute(db);
  if (parts.some(part => part.charge.kind === 'contribution')) await notifyReachedTargets(scope);
  return leftoverCents;
}

/** Reopens what a payment still pays, and returns how much that was. */
export async function undoAllocations({ db }: TeamScope, payment: PaymentRow) {
  const { rows } = await sql<{ amountCents: number }>`
    with part as (
      update allocations set undone = true where payment_id = ${payment.id} and not undone
      returning charge_id, amount_cents
    )
    update charges set
      paid_cents = paid_cents - part.amount_cents,
      status = case when status = 'paid' then 'open' else status end,
      paid_at = null
    from part where charges.id = part.charge_id
    returning part.amount_cents`.execute(db);
  return sumOf(rows, row => row.amountCents);
}
