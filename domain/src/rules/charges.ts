import { addDays } from './days';

export const CHARGE_KINDS = [
  'fine',
  'round',
  'receipt_share',
  'contribution',
  'owed_back',
] as const;
export type ChargeKind = (typeof CHARGE_KINDS)[number];

/** What the kitty earns. The other kinds only pass money on to a member. */
export const COLLECTED_KINDS: readonly ChargeKind[] = ['fine', 'round', 'contribution'];

export const CHARGE_STATUSES = ['open', 'processing', 'paid', 'void'] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

/** Who loses out when a receipt share is voided or lowered. */
export const BEARERS = ['payer', 'kitty'] as const;
export type Bearer = (typeof BEARERS)[number];

export const DAYS_TO_PAY_A_SHARE = 14;
const DAYS_UNTIL_A_FINE_IS_OVERDUE = 7;

interface Owed {
  status: ChargeStatus;
  amountCents: number;
  paidCents: number;
}

export const unpaidCents = (charge: Owed) =>
  charge.status === 'void' ? 0 : charge.amountCents - charge.paidCents;

export const canVoidCharge = (charge: Owed) => charge.status === 'open' && charge.paidCents === 0;

/** The first day on which an unpaid charge is overdue, or null if it never is. */
export function overdueFrom(charge: { kind: ChargeKind; chargedOn: string; dueOn: string | null }) {
  if (charge.dueOn) return addDays(charge.dueOn, 1);
  return charge.kind === 'fine' ? addDays(charge.chargedOn, DAYS_UNTIL_A_FINE_IS_OVERDUE) : null;
}

/** Fills the charges in the order given until the money runs out. */
export function allocate<Charge extends Owed>(amountCents: number, charges: readonly Charge[]) {
  const parts: { charge: Charge; amountCents: number }[] = [];
  let leftoverCents = amountCents;
  for (const charge of charges) {
    const part = Math.min(leftoverCents, unpaidCents(charge));
    if (part > 0) parts.push({ charge, amountCents: part });
    leftoverCents -= part;
  }
  return { parts, leftoverCents };
}
