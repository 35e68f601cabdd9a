import { sumOf } from './amounts';
import { byName, type Named } from './names';

/** In `kitty` mode the kitty covers the receipt and nobody is charged. */
export const SPLIT_MODES = ['equal', 'custom', 'shares', 'kitty'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export const MAX_WEIGHT = 99;

export interface Split {
  mode: SplitMode;
  /** Minor units by member id, for `custom` mode. A missing entry is 0. */
  amounts?: Record<string, number>;
  /** Weights by member id, for `shares` mode. A missing entry is 1. */
  weights?: Record<string, number>;
}

export interface SplitPart {
  memberId: string;
  weight: number;
  amountCents: number;
}

interface SplitInput {
  totalCents: number;
  /** Null when the kitty paid. */
  paidBy: string | null;
  split: Split;
}

/**
 * Returns each participant's part in alphabetical order. Parts are rounded down, and the remainder
 * goes one minor unit each to the first participants other than the payer.
 */
export function splitReceipt(
  { totalCents, paidBy, split }: SplitInput,
  participants: readonly (Named & { id: string })[],
): SplitPart[] {
  if (split.mode === 'kitty') return [];
  const weighted = [...participants].sort(byName).map(({ id }) => ({
    memberId: id,
    weight: split.mode === 'shares' ? (split.weights?.[id] ?? 1) : 1,
  }));
  if (split.mode === 'custom') {
    return weighted.map(part => ({ ...part, amountCents: split.amounts?.[part.memberId] ?? 0 }));
  }

  const totalWeight = sumOf(weighted, part => part.weight);
  const parts = weighted.map(part => ({
    ...part,
    amountCents: Math.floor((totalCents * part.weight) / totalWeight),
  }));
  const remainderCents = totalCents - sumOf(parts, part => part.amountCents);
  const roundedUpParts = parts.filter(part => part.memberId !== paidBy).slice(0, remainderCents);
  for (const part of roundedUpParts) part.amountCents += 1;
  return parts;
}

/** The part of `totalCents` that a custom split has not assigned. Negative when it is over. */
export const getUnassignedCents = (
  totalCents: number,
  { memberIds, amounts }: Pick<Split, 'amounts'> & { memberIds: readonly string[] },
) => totalCents - sumOf(memberIds, memberId => amounts?.[memberId] ?? 0);

export const getOwnShareCents = (paidBy: string | null, parts: readonly SplitPart[]) =>
  sumOf(parts, part => (part.memberId === paidBy ? part.amountCents : 0));
