import type { receiptsContract } from '@benchpot/domain/contract/receipts';
import { splitReceipt } from '@benchpot/domain/rules/splits';
import type { OpenTeam } from '../../stores/team';
import type { ValuesOf, WriteForm } from '../form/useWriteForm';

export type ReceiptValues = ValuesOf<(typeof receiptsContract)['create' | 'update']>;
export type ReceiptFormState = WriteForm<ReceiptValues>;

const selectEntries = (
  record: Record<string, number> = {},
  predicate: (memberId: string, value: number) => boolean,
) => Object.fromEntries(Object.entries(record).filter(([id, value]) => predicate(id, value)));

/** The form keeps what was typed for other modes and unticked members. This drops it for sending. */
export function prepareReceipt(values: ReceiptValues): ReceiptValues {
  const { mode, memberIds = [], amounts, weights } = values.split;
  if (mode === 'kitty') return { ...values, split: { mode } };
  // An empty amount field holds null, and means a share of zero.
  const isEntered = (memberId: string, value: unknown) =>
    memberIds.includes(memberId) && typeof value === 'number';
  return {
    ...values,
    split: {
      mode,
      memberIds,
      amounts: mode === 'custom' ? selectEntries(amounts, isEntered) : undefined,
      weights: mode === 'shares' ? selectEntries(weights, isEntered) : undefined,
    },
  };
}

/** The parts that the server would create. An empty or unreadable amount counts as 0. */
export function previewParts(team: OpenTeam, { totalCents, paidBy, split }: ReceiptValues) {
  const amounts = selectEntries(split.amounts, (_memberId, cents) => cents > 0);
  return splitReceipt(
    { totalCents: totalCents || 0, paidBy, split: { ...split, amounts } },
    (split.memberIds ?? []).map(team.member),
  );
}
