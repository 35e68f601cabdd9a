import type { Player, TeamDetails } from '@benchpot/dev/apiClient';
import type { ScratchServer } from '@benchpot/dev/scratchServer';
import { chargesContract } from '@benchpot/domain/contract/charges';
import type { OutputOf } from '@benchpot/domain/contract/endpoint';
import { finesContract } from '@benchpot/domain/contract/fines';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { onTestFinished, vi } from 'vitest';
import type { PaymentLink, PaymentLinkProvider } from '../../src/ports/paymentLinkProvider';

/** The totals of `createFinedTeam` before and after its fines are paid once. */
export const UNPAID_TOTALS = {
  collectedCents: 0,
  outstandingCents: 500,
  potCents: 0,
  creditCents: 0,
};
export const PAID_TOTALS = {
  collectedCents: 500,
  outstandingCents: 0,
  potCents: 500,
  creditCents: 0,
};

/** Gives one fine per amount, and returns the charge ids in that order. */
export async function giveFines(admin: Player, memberId: string, amounts: number[]) {
  const chargeIds: string[] = [];
  for (const amountCents of amounts) {
    const fine = await admin.call(finesContract.give, {
      memberIds: [memberId],
      reason: 'Late',
      amountCents,
    });
    chargeIds.push(...fine.chargeIds);
  }
  return chargeIds;
}

/** Creates a team in which `payer` has two fines of 2.00 and 3.00. */
export async function createFinedTeam(server: ScratchServer, details?: TeamDetails) {
  const [admin, payer] = await server.createTeam(['Ada', 'Ben'], details);
  return { admin, payer, chargeIds: await giveFines(admin, payer.memberId, [200, 300]) };
}

export type CreatedLink = OutputOf<typeof paymentsContract.createLink>;

export async function createTeamWithLink(server: ScratchServer) {
  const team = await createFinedTeam(server);
  const link = await team.payer.call(paymentsContract.createLink, { chargeIds: team.chargeIds });
  return { ...team, link };
}

export async function getTotals(admin: Player) {
  const { collectedCents, outstandingCents, potCents, creditCents } = await admin.call(
    kittyContract.get,
    {},
  );
  return { collectedCents, outstandingCents, potCents, creditCents };
}

/** Oldest first. */
export async function listChargeStatuses(player: Player) {
  const { items } = await player.call(chargesContract.list, {});
  return items.map(charge => charge.status).reverse();
}

export const getPayment = (player: Player, { id }: { id: string }) =>
  player.call(paymentsContract.get, { paymentId: id });

/** Includes reservations, which the API hides. */
export async function countPaymentRows(server: ScratchServer, { teamId }: Player) {
  const { rowCount } = await server.runtime.pool.query('select from payments where team_id = $1', [
    teamId,
  ]);
  return rowCount;
}

export async function listPaymentNoticeKinds(server: ScratchServer, { userId }: Player) {
  const { rows } = await server.runtime.pool.query(
    `select kind from notices where user_id = $1 and kind ~* 'payment|transfer|provider' order by seq`,
    [userId],
  );
  return rows.map(row => row.kind);
}

/** The spy is removed when the current test ends. */
export function spyOnProvider<Method extends keyof PaymentLinkProvider>(
  server: ScratchServer,
  method: Method,
) {
  const spy = vi.spyOn(server.payments.adapter, method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** Runs `action` after the provider has created the next link and before the server stores it. */
export function interceptNextLink(
  server: ScratchServer,
  action: (link: PaymentLink) => Promise<unknown>,
) {
  const { createLink } = server.payments.adapter;
  spyOnProvider(server, 'createLink').mockImplementationOnce(async (...args) => {
    const link = await createLink(...args);
    await action(link);
    return link;
  });
}
