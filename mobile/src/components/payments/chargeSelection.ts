import type { PayOverview } from '@benchpot/domain/contract/payments';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { unpaidCents } from '@benchpot/domain/rules/charges';

// Proxies commonly limit a URL to 8 KB.
const MAX_CHARGE_IDS_IN_URL = 150;

/** Comma-separated ids. Without either list, a transfer covers every open charge. */
export type TransferParams = { chargeIds?: string; excludedIds?: string };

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

/**
 * Lists the selected ids, so that a new charge cannot change the amount on the transfer screen.
 * A selection that is too long for a URL lists the unselected ids instead.
 */
export function toTransferParams(overview: PayOverview, chargeIds: string[]): TransferParams {
  if (chargeIds.length <= MAX_CHARGE_IDS_IN_URL) return { chargeIds: chargeIds.join(',') };
  const excludedIds = selectOpenCharges(overview).chargeIds.filter(id => !chargeIds.includes(id));
  return excludedIds.length > 0 ? { excludedIds: excludedIds.join(',') } : {};
}

export function selectTransferCharges(overview: PayOverview, params: TransferParams) {
  const excludedIds = params.excludedIds?.split(',') ?? [];
  const charges = overview.charges.filter(charge => !excludedIds.includes(charge.id));
  return selectOpenCharges({ ...overview, charges }, params.chargeIds?.split(','));
}
