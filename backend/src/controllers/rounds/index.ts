import { roundsContract, type RoundStatus } from '@benchpot/domain/contract/rounds';
import type { TeamScope } from '../../db/scope';
import { conflict, invalidField, notFound } from '../../refusals';
import { requireActiveMembers } from '../../services/members';
import { correctCharge, excuseCharges } from '../../services/money/chargeChanges';
import { listChargesBySource, relabelCharges } from '../../services/money/charges';
import { notify } from '../../services/notices/notify';
import { addRoundShares, createRound } from '../../services/rounds';
import { cancelShares } from '../../services/shares';
import { handle } from '../handler';
import { findRound } from './queries';
import { getRound, listRounds } from './readRounds';

async function findOpenRound(scope: TeamScope, roundId: string) {
  const round = await findRound(scope, roundId);
  if (round.status !== 'open') throw conflict('roundNotOpen');
  return round;
}

const setRoundStatus = ({ db }: TeamScope, roundId: string, status: RoundStatus) =>
  db.updateTable('rounds').set({ status }).where('id', '=', roundId).execute();

/** A part-paid charge is lowered to its paid amount, so the kitty keeps what it received. */
async function voidUnpaidAmounts(scope: TeamScope, roundId: string) {
  const unpaid = (await listChargesBySource(scope, roundId)).filter(
    charge => charge.status !== 'paid',
  );
  await excuseCharges(
    scope,
    unpaid.filter(charge => charge.paidCents === 0),
  );
  for (const charge of unpaid.filter(({ paidCents }) => paidCents > 0)) {
    await correctCharge(scope, charge, charge.paidCents);
  }
}

export const roundsHandlers = [
  listRounds,
  getRound,

  handle(roundsContract.create, async (scope, { title, dueOn, amountCents, memberIds }) => {
    await requireActiveMembers(scope, memberIds);
    const shares = memberIds.map(memberId => ({ memberId, amountCents }));
    return createRound(scope, { title, dueOn, shares });
  }),

  handle(roundsContract.update, async (scope, { roundId, title, ...input }) => {
    await findOpenRound(scope, roundId);
    const dueOn = input.dueOn ?? undefined;
    await scope.db.updateTable('rounds').set({ title, dueOn }).where('id', '=', roundId).execute();
    await relabelCharges(scope, roundId, { reason: title, dueOn });
    return {};
  }),

  handle(roundsContract.addMembers, async (scope, { roundId, memberIds, ...input }) => {
    const round = await findOpenRound(scope, roundId);
    const amountCents = input.amountCents ?? round.amountCents;
    if (amountCents === null) throw invalidField('amountCents', 'amountMissing');
    await requireActiveMembers(scope, memberIds);
    const charges = await listChargesBySource(scope, roundId);
    if (charges.some(charge => memberIds.includes(charge.memberId))) {
      throw invalidField('memberIds', 'alreadyInRound');
    }
    const shares = memberIds.map(memberId => ({ memberId, amountCents }));
    await addRoundShares(scope, round, shares);
    return {};
  }),

  handle(roundsContract.excuseMember, async (scope, { roundId, memberId }) => {
    const { title } = await findOpenRound(scope, roundId);
    const charges = await listChargesBySource(scope, roundId);
    const memberCharges = charges.filter(charge => charge.memberId === memberId);
    if (memberCharges.length === 0) throw notFound();
    await excuseCharges(scope, memberCharges);
    await notify(scope, {
      kind: 'roundExcused',
      category: 'rounds',
      to: [memberId],
      params: { title },
      path: `rounds/${roundId}`,
    });
    return {};
  }),

  handle(roundsContract.close, async (scope, { roundId, unpaid }) => {
    await findOpenRound(scope, roundId);
    if (unpaid === 'void') await voidUnpaidAmounts(scope, roundId);
    await setRoundStatus(scope, roundId, 'closed');
    return {};
  }),

  handle(roundsContract.reopen, async (scope, { roundId }) => {
    const round = await findRound(scope, roundId);
    if (round.status !== 'closed') throw conflict('roundNotClosed');
    await setRoundStatus(scope, roundId, 'open');
    return {};
  }),

  handle(roundsContract.cancel, async (scope, { roundId }) => {
    const { title } = await findOpenRound(scope, roundId);
    await cancelShares(scope, { id: roundId, title, path: `rounds/${roundId}` });
    await setRoundStatus(scope, roundId, 'cancelled');
    return {};
  }),
];
