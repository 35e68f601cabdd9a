import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { notifyReachedTargets } from '../goals/targets';

export interface Allocation {
  paymentId: string;
  charge: Pick<ChargeRow, 'id' | 'kind'>;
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
  if (allocations.some(({ charge }) => charge.kind === 'contribution')) {
    await notifyReachedTargets(scope);
  }
}
