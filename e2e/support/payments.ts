import type { Player, TeamDetails } from '@benchpot/dev/apiClient';
import type { ScratchServer } from '@benchpot/dev/scratchServer';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';
import { statementsContract } from '@benchpot/domain/contract/statements';

export const BANK_DETAILS = { accountHolder: 'Vétérans Łódź', iban: 'NL91ABNA0417164300' };

/** Gives one fine per entry of `amountsByReason`, and returns the charge ids in that order. */
export async function giveFines(
  admin: Player,
  memberId: string,
  amountsByReason: Record<string, number> = { Late: 200, 'Yellow card': 300 },
) {
  const chargeIds: string[] = [];
  for (const [reason, amountCents] of Object.entries(amountsByReason)) {
    const fine = await admin.call(finesContract.give, {
      memberIds: [memberId],
      reason,
      amountCents,
    });
    chargeIds.push(...fine.chargeIds);
  }
  return chargeIds;
}

/** Creates a team with bank details in which `payer` has two fines that total 5.00. */
export async function createFinedTeam(server: ScratchServer, details: TeamDetails = BANK_DETAILS) {
  const [admin, payer] = await server.createTeam(['Ada Visser', 'Ben de Wit'], details);
  return { admin, payer, chargeIds: await giveFines(admin, payer.memberId) };
}

/** Adds a member without an account whose two fines total 5.00, and creates their statement link. */
export async function createStatementLink(admin: Player) {
  const { id: memberId } = await admin.call(membersContract.add, { name: 'Jonas Kramer' });
  await giveFines(admin, memberId);
  return { memberId, ...(await admin.call(statementsContract.createLink, { memberId })) };
}
