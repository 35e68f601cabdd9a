import { addDays, daysBetween } from '@benchpot/domain/rules/days';
import type { PaymentRow } from '../../db/tables/money';
import { groupBy } from '../../support/groupBy';

// How long before its claim a transfer can have been made, with the claimed amount or another one.
const MAX_DAYS_BEFORE_CLAIM = { sameAmount: 14, otherAmount: 3 };

interface MemberTransfer {
  memberId: string;
  date: string;
  amountCents: number;
}

export const getEarliestTransferDate = (claim: PaymentRow) =>
  addDays(claim.paidOn, -MAX_DAYS_BEFORE_CLAIM.sameAmount);

/** Pairs each claim with the same member's nearest transfer. Equal amounts are paired first. */
export function assignClaims<Transfer extends MemberTransfer>(
  transfers: readonly Transfer[],
  claims: readonly PaymentRow[],
) {
  const transfersByMember = groupBy(transfers, transfer => transfer.memberId);
  const claimsByTransfer = new Map<Transfer, PaymentRow>();
  const unassignedClaims = new Set(claims);

  for (const pass of ['sameAmount', 'otherAmount'] as const) {
    for (const claim of unassignedClaims) {
      const [nearest] = (transfersByMember.get(claim.memberId) ?? [])
        .filter(transfer => !claimsByTransfer.has(transfer))
        .filter(transfer => pass === 'otherAmount' || transfer.amountCents === claim.amountCents)
        .map(transfer => ({ transfer, daysAfterClaim: daysBetween(claim.paidOn, transfer.date) }))
        .filter(({ daysAfterClaim }) => daysAfterClaim >= -MAX_DAYS_BEFORE_CLAIM[pass])
        .sort((a, b) => Math.abs(a.daysAfterClaim) - Math.abs(b.daysAfterClaim));
      if (!nearest) continue;
      claimsByTransfer.set(nearest.transfer, claim);
      unassignedClaims.delete(claim);
    }
  }
  return claimsByTransfer;
}
