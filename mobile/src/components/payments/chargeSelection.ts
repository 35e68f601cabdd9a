import type { PayOverview } from '@benchpot/domain/contract/payments';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { unpaidCents } from '@benchpot/domain/rules/charges';

export interface ChargeSelection {
  chargeIds: string[];
  totalCents: number;
}

/** Selects those of `requestedIds` that are still open, or every open charge when it is omitted. */
export function selectOpenCharges(
  { charges }: PayOverview,
  requestedIds?: string[],
): ChargeSelection {
  const selected = charges
    .filter(charge => charge.status === 'open')
    .filter(charge => !requestedIds || requestedIds.includes(charge.id));
  return { chargeIds: selected.map(charge => charge.id), totalCents: sumOf(selected, unpaidCents) };
}
