import { DAYS_TO_PAY_A_SHARE } from '@benchpot/domain/rules/charges';
import { amountLimit } from '@benchpot/domain/rules/currencies';
import { addDays } from '@benchpot/domain/rules/days';
import type { CreditCause } from '@benchpot/domain/rules/payments';
import { inBatches, sumOrZero } from '../../db/expressions';
import { executePipelined } from '../../db/pipelining';
import type { TeamScope } from '../../db/scope';
import { createCharges, type NewCharge } from './charges';
import { stampOf } from './lines';

interface CreditChange {
  memberId: string;
  /** Positive when the team comes to owe them more. */
  amountCents: number;
  cause: CreditCause;
  /** The receipt, charge, payment or cash-book line behind it. */
  sourceId: string;
  /** Its title, where it has one. */
  subject?: string;
}

export async function getCreditCents({ db, team }: TeamScope, memberId: string) {
  const { cents } = await db
    .selectFrom('creditEntries')
    .select(sumOrZero('amountCents').as('cents'))
    .where('teamId', '=', team.id)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  return cents;
}

/** Does not check the resulting credit. Use `changeCredit` for a negative `amountCents`. */
export async function insertCreditEntries(scope: TeamScope, changes: readonly CreditChange[]) {
  const rows = changes
    .filter(change => change.amountCents !== 0)
    .map(({ subject = '', ...change }) => ({
      ...change,
      ...stampOf(scope),
      subject,
      bookedOn: scope.today,
    }));
  for (const batch of inBatches(rows)) {
    const insert = scope.db.insertInto('creditEntries').values(batch);
    await executePipelined(scope.db, insert.compile());
  }
}

/** Replaces a negative credit with `owed_back` charges, each within the amount limit. */
async function chargeShortfall(scope: TeamScope, change: CreditChange, shortfallCents: number) {
  const { memberId, subject = '' } = change;
  const limit = amountLimit(scope.team.currency);
  const newCharges: NewCharge[] = [];
  for (let remainingCents = shortfallCents; remainingCents > 0; remainingCents -= limit) {
    newCharges.push({
      memberId,
      kind: 'owed_back',
      amountCents: Math.min(remainingCents, limit),
      reason: subject,
      dueOn: addDays(scope.today, DAYS_TO_PAY_A_SHARE),
      // `reversePayment` finds the charge by this id.
      sourceId: change.cause === 'paid_direct' ? change.sourceId : null,
    });
  }
  const charges = await createCharges(scope, newCharges);
  await insertCreditEntries(
    scope,
    charges.map(({ id, amountCents }) => ({
      memberId,
      amountCents,
      cause: 'owed_back',
      sourceId: id,
      subject,
    })),
  );
}

/** Credit never goes below zero: a shortfall becomes an open `owed_back` charge. */
export async function changeCredit(scope: TeamScope, change: CreditChange) {
  await insertCreditEntries(scope, [change]);
  if (change.amountCents >= 0) return;
  const creditCents = await getCreditCents(scope, change.memberId);
  if (creditCents < 0) await chargeShortfall(scope, change, -creditCents);
}
