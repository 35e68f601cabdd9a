import type { TeamScope } from '../../db/scope';
import type { CashEntryRow } from '../../db/tables/money';
import { conflict, found, invalidField } from '../../refusals';
import { logActivity } from './activity';
import { changeCredit, getCreditCents } from './credit';
import { dayUpToToday, requireWithinLimit, stampOf } from './lines';

type Movement = Pick<CashEntryRow, 'kind' | 'amountCents' | 'bookedOn'> &
  Partial<Pick<CashEntryRow, 'title' | 'memberId' | 'sourceId' | 'reversesId' | 'reason'>>;

/** The only way the pot changes. The amount is signed. */
export const movePot = (scope: TeamScope, movement: Movement) =>
  scope.db
    .insertInto('cashEntries')
    .values({ ...movement, ...stampOf(scope) })
    .returning('id')
    .executeTakeFirstOrThrow();

interface CashLine {
  kind: 'opening' | 'income' | 'spending';
  /** Positive, also for spending. */
  amountCents: number;
  title: string | null;
  bookedOn?: string;
  /** The receipt that the kitty paid. */
  sourceId?: string;
}

export async function addCashLine(
  scope: TeamScope,
  { kind, amountCents, title, bookedOn, sourceId }: CashLine,
) {
  requireWithinLimit(scope, amountCents);
  const entry = await movePot(scope, {
    kind,
    title,
    sourceId,
    amountCents: kind === 'spending' ? -amountCents : amountCents,
    bookedOn: dayUpToToday(scope, bookedOn, 'bookedOn'),
  });
  await logActivity(scope, {
    action: `${kind}_entered`,
    subjectId: entry.id,
    subject: title,
    amountCents,
  });
  return entry;
}

/** Hands a member some or all of their credit from the pot. */
export async function payBack(
  scope: TeamScope,
  { memberId, amountCents, bookedOn }: { memberId: string; amountCents: number; bookedOn?: string },
) {
  const credit = await getCreditCents(scope, memberId);
  if (amountCents > credit) {
    throw invalidField('amountCents', 'creditTooLow', { credit, currency: scope.team.currency });
  }
  const entry = await movePot(scope, {
    kind: 'payback',
    memberId,
    amountCents: -amountCents,
    bookedOn: dayUpToToday(scope, bookedOn, 'bookedOn'),
  });
  await changeCredit(scope, {
    memberId,
    amountCents: -amountCents,
    cause: 'payback',
    sourceId: entry.id,
  });
  await logActivity(scope, { action: 'paid_back', memberId, subjectId: entry.id, amountCents });
  return entry;
}

/**
 * A payment's reversal can be a refund, so it is dated today. Any other reversal corrects a mistake
 * and takes the date of `entry`, so that re-entering the line does not count it twice in its season.
 */
const getReversalDate = ({ today }: TeamScope, entry: CashEntryRow) =>
  entry.kind === 'payment' || entry.kind === 'donation' ? today : entry.bookedOn;

async function bookReversal(scope: TeamScope, entry: CashEntryRow, reason: string | null) {
  const { id, kind, title, memberId, sourceId, amountCents } = entry;
  await scope.db.updateTable('cashEntries').set({ reversed: true }).where('id', '=', id).execute();
  await movePot(scope, {
    kind,
    title,
    memberId,
    sourceId,
    amountCents: -amountCents,
    bookedOn: getReversalDate(scope, entry),
    reversesId: id,
    reason,
  });
}

const selectEntries = ({ db, team }: TeamScope) =>
  db.selectFrom('cashEntries').selectAll().where('teamId', '=', team.id);

/** Takes back what a payment or a receipt did to the pot. */
export async function reverseCashFrom(scope: TeamScope, sourceId: string, reason: string | null) {
  const entries = await selectEntries(scope)
    .where('sourceId', '=', sourceId)
    .where('reversed', '=', false)
    .where('reversesId', 'is', null)
    .execute();
  for (const entry of entries) await bookReversal(scope, entry, reason);
}

/** Reverses a line that was entered by hand, or a pay-back. Both lines stay in the book. */
export async function reverseCashLine(scope: TeamScope, entryId: string, reason: string) {
  const entry = found(await selectEntries(scope).where('id', '=', entryId).executeTakeFirst());
  if (entry.reversed || entry.reversesId || entry.sourceId) throw conflict('notReversible');
  await bookReversal(scope, entry, reason);
  const { id, memberId, title } = entry;
  const amountCents = Math.abs(entry.amountCents);
  if (entry.kind === 'payback' && memberId) {
    await changeCredit(scope, { memberId, amountCents, cause: 'reversal', sourceId: id });
  }
  await logActivity(scope, {
    action: 'cash_reversed',
    memberId,
    subjectId: id,
    subject: title,
    amountCents,
    note: reason,
  });
}
