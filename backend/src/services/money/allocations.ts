import { sumOf } from '@benchpot/domain/rules/amounts';
import { allocate } from '@benchpot/domain/rules/charges';
import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow, PaymentRow } from '../../db/tables/money';
import { notifyReachedTargets } from '../goals/targets';

export interface Allocation {
  paymentId: string;
  charge: Pick<ChargeRow, 'id' | 'kind' | 'sourceId'>;
  amountCents: number;
}

/** Stores the allocations of any number of payments, and updates the charges that they pay. */
export async function insertAllocations(scope: TeamScope, allocations: readonly Allocation[]) {
  const { db, team, now } = scope;
  const paymentIds = allocations.map(allocation => allocation.paymentId);
  const chargeIds = allocations.map(allocation => allocation.charge.id);
  const amounts = allocations.map(allocation => allocation.amountCents);
  const isFullyPaid = sql`paid_cents + total.cents = amount_cents`;
  await sql`
    with inserted as (
      insert into allocations (team_id, payment_id, charge_id, amount_cents)
      select ${team.id}, *
      from unnest(${paymentIds}::uuid[], ${chargeIds}::uuid[], ${amounts}::integer[])
      returning charge_id, amount_cents
    )
    update charges set
      paid_cents = paid_cents + total.cents,
      status = case when ${isFullyPaid} then 'paid' else 'open' end,
      paid_at = case when ${isFullyPaid} then ${now}::timestamptz end,
      contest = case when not ${isFullyPaid} then contest end
    from (select charge_id, sum(amount_cents) as cents from inserted group by charge_id) as total
    where charges.id = total.charge_id`.execute(db);
  const goalIds = allocations
    .filter(({ charge }) => charge.kind === 'contribution')
    .flatMap(({ charge }) => charge.sourceId ?? []);
  await notifyReachedTargets(scope, goalIds);
}

/** Allocates `payment` to `charges` in their order, and returns the unallocated amount. */
export async function allocatePayment(
  scope: TeamScope,
  payment: PaymentRow,
  charges: readonly ChargeRow[],
) {
  const { parts, leftoverCents } = allocate(payment.amountCents, charges);
  await insertAllocations(
    scope,
    parts.map(part => ({ ...part, paymentId: payment.id })),
  );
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
