import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { chargesContract } from '@benchpot/domain/contract/charges';
import type { InputOf } from '@benchpot/domain/contract/endpoint';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { receiptsContract } from '@benchpot/domain/contract/receipts';

type PaymentDetails = Partial<InputOf<typeof bookkeepingContract.recordPayment>>;

/** Returns the payment id. */
export async function recordPayment(
  admin: Player,
  { memberId }: Player,
  amountCents: number,
  details?: PaymentDetails,
) {
  return (
    await admin.call(bookkeepingContract.recordPayment, { memberId, amountCents, ...details })
  ).id;
}

export const reversePayment = (admin: Player, paymentId: string) =>
  admin.call(bookkeepingContract.reversePayment, { paymentId, reason: 'Mistake' });

export const payBack = (admin: Player, { memberId }: Player, amountCents: number) =>
  admin.call(bookkeepingContract.payBack, { memberId, amountCents });

export const getBalance = async (player: Player) =>
  (await player.call(ledgerContract.list, { memberId: player.memberId })).balance;

export const getCharge = async (player: Player, chargeId: string) =>
  (await player.call(ledgerContract.getCharge, { chargeId })).charge;

/** Creates a receipt of 1000 cents that `payer` paid for `debtor` alone. Returns the share's id. */
export async function createShare(admin: Player, payer: Player | null, debtor: Player) {
  const receipt = await admin.call(receiptsContract.create, {
    title: 'Pizza',
    totalCents: 1000,
    paidBy: payer?.memberId ?? null,
    split: { mode: 'equal', memberIds: [debtor.memberId] },
  });
  return (await admin.call(chargesContract.list, { sourceId: receipt.id })).items[0].id;
}
