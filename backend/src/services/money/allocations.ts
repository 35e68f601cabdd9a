import { sumOf } from '@benchpot/domain/rules/amounts';
import { allocate } from '@benchpot/domain/rules/charges';
import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow, PaymentRow } from '../../db/tables/money';
import { insertAllocations } from './insertAllocations';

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
