import type { Player } from '@benchpot/dev/apiClient';
import { chargesContract } from '@benchpot/domain/contract/charges';
import type { InputOf } from '@benchpot/domain/contract/endpoint';
import { finesContract } from '@benchpot/domain/contract/fines';

/** Gives "Late" of 250 cents unless `details` overrides it, and returns the charge id. */
export async function giveFine(
  giver: Player,
  { memberId }: { memberId: string },
  details: Partial<InputOf<typeof finesContract.give>> = {},
) {
  const fine = { memberIds: [memberId], reason: 'Late', amountCents: 250, ...details };
  return (await giver.call(finesContract.give, fine)).chargeIds[0];
}

export const addRule = async (admin: Player, name = 'Late', defaultAmountCents = 250) =>
  (await admin.call(finesContract.addRule, { name, defaultAmountCents })).id;

export const listFines = async (player: Player) =>
  (await player.call(chargesContract.list, { kind: 'fine' })).items;
