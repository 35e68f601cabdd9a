import type { Bearer } from '@benchpot/domain/rules/charges';
import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { conflict, invalidField } from '../../refusals';
import { logActivity } from './activity';
import { requireNotHeld, requireOpen } from './charges';
import { changeCredit, insertCreditEntries } from './credit';
import { requireWithinLimit } from './lines';

interface Change {
  note?: string | null;
  /** Needed for a share of a receipt that a member fronted. */
  bearer?: Bearer;
}

/** A lower share reduces the payer's credit, unless `bearer` is the kitty. */
async function adjustPayerCredit(
  scope: TeamScope,
  charge: ChargeRow,
  differenceCents: number,
  bearer?: Bearer,
) {
  if (!charge.payeeId || !charge.sourceId) return;
  if (differenceCents > 0) throw invalidField('amountCents', 'shareCannotRise');
  if (!bearer) throw invalidField('bearer', 'bearerMissing');
  if (bearer === 'kitty') return;
  await changeCredit(scope, {
    memberId: charge.payeeId,
    amountCents: differenceCents,
    cause: 'receipt',
    sourceId: charge.sourceId,
    subject: charge.reason,
  });
}

/**
 * Voids charges whether paid or not, and turns their `paidCents` into credit. It skips void
 * charges, and does not change the credit of a receipt's payer.
 */
export async function excuseCharges(
  scope: TeamScope,
  candidates: readonly ChargeRow[],
  note?: string | null,
) {
  const charges = candidates.filter(charge => charge.status !== 'void');
  await requireNotHeld(scope, charges);
  const ids = charges.map(charge => charge.id);
  await scope.db
    .updateTable('charges')
    .set({ status: 'void', paidCents: 0, paidAt: null, contest: null })
    .where(isAnyOf('id', ids))
    .execute();
  await scope.db
    .updateTable('allocations')
    .set({ undone: true })
    .where('teamId', '=', scope.team.id)
    .where(isAnyOf('chargeId', ids))
    .execute();
  await insertCreditEntries(
    scope,
    charges.map(({ id, memberId, paidCents, reason }) => ({
      memberId,
      amountCents: paidCents,
      cause: 'excused',
      sourceId: id,
      subject: reason,
    })),
  );
  await logActivity(
    scope,
    charges.map(({ id, memberId, reason, amountCents }) => ({
      action: 'charge_voided',
      memberId,
      subjectId: id,
      subject: reason,
      amountCents,
      note,
    })),
  );
}

/** Voids one open charge on which nothing is paid. */
export async function voidCharge(
  scope: TeamScope,
  charge: ChargeRow,
  { note, bearer }: Change = {},
) {
  await requireNotHeld(scope, [charge]);
  if (charge.paidCents > 0) throw conflict('chargeHasPayments', { reason: charge.reason });
  await requireOpen(scope, [charge]);
  await excuseCharges(scope, [charge], note);
  await adjustPayerCredit(scope, charge, -charge.amountCents, bearer);
}

/** Gives an open charge another amount, no lower than what is paid on it. */
export async function correctCharge(
  scope: TeamScope,
  charge: ChargeRow,
  amountCents: number,
  { note, bearer }: Change = {},
) {
  await requireOpen(scope, [charge]);
  requireWithinLimit(scope, amountCents);
  if (amountCents < charge.paidCents) {
    throw invalidField('amountCents', 'amountBelowPaid', {
      paid: charge.paidCents,
      currency: scope.team.currency,
    });
  }
  if (charge.kind === 'owed_back' && amountCents > charge.amountCents) {
    throw invalidField('amountCents', 'owedBackCannotRise');
  }
  if (amountCents === charge.amountCents) return;

  const isFullyPaid = amountCents === charge.paidCents;
  await scope.db
    .updateTable('charges')
    .set({ amountCents, ...(isFullyPaid && { status: 'paid', paidAt: scope.now, contest: null }) })
    .where('id', '=', charge.id)
    .execute();
  await adjustPayerCredit(scope, charge, amountCents - charge.amountCents, bearer);
  await logActivity(scope, {
    action: 'charge_corrected',
    memberId: charge.memberId,
    subjectId: charge.id,
    subject: charge.reason,
    amountCents,
    previousCents: charge.amountCents,
    note,
  });
}
