import type { CreditCause } from '@benchpot/domain/rules/payments';
import { addDays } from '@benchpot/domain/rules/days';
import { DAYS_TO_PAY_A_SHARE } from '@benchpot/domain/rules/charges';
import { sumOrZero } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { found } from '../../refusals';
import { createCharges } from './charges';
import { stampOf } from './lines';
import { amountLimit } from '@benchpot/domain/rules/currencies';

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

export async function creditOf({ db, team }: TeamScope, memberId: string) {
  const { cents } = await db
    .selectFrom('creditEntries')
    .select(sumOrZero('amountCents').as('cents'))
    .where('teamId', '=', team.id)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  return cents;
}

const book = (scope: TeamScope, { subject = '', ...change }: CreditChange) =>
  scope.db
    .insertInto('creditEntries')
    .values({ ...change, ...stampOf(scope), subject, bookedOn: scope.today })
    .execute();

/** Credit never goes below zero: a shortfall becomes an open "owed back" charge. */
export async function changeCredit(scope: TeamScope, change: CreditChange) {
  if (change.amountCents === 0) return;
  await book(scope, change);
  if (change.amountCents > 0) return;

  const { memberId, subject = '' } = change;
  const dueOn = addDays(scope.today, DAYS_TO_PAY_A_SHARE);
  let shortfall = -(await creditOf(scope, memberId));
  while (shortfall > 0) {
    const amountCents = Math.min(shortfall, amountLimit(scope.team.currency));
    const [charge] = await createCharges(scope, [
      { memberId, kind: 'owed_back', amountCents, reason: subject, dueOn },
    ]);
    await book(scope, {
      memberId,
      amountCents,
      cause: 'owed_back',
      sourceId: found(charge).id,
      subject,
    });
    shortfall -= amountCents;
  }
}
