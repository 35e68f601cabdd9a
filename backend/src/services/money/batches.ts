import { unpaidCents } from '@benchpot/domain/rules/charges';
import type { Insertable } from 'kysely';
import { inBatches, isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { CashEntryRow, MoneyTables, PaymentRow } from '../../db/tables/money';
import { groupBy } from '../../support/groupBy';
import { logActivity } from './activity';
import { insertAllocations, type Allocation } from './allocations';
import { insertCreditEntries } from './credit';
import { requireWithinLimit, stampOf } from './lines';
import { getClosingColumns } from './payments';

type NewCashEntry = Omit<Insertable<MoneyTables['cashEntries']>, keyof ReturnType<typeof stampOf>>;

type Transfer = Pick<PaymentRow, 'id' | 'memberId' | 'amountCents' | 'paidOn'>;

interface CashLine extends Pick<CashEntryRow, 'id' | 'title' | 'bookedOn'> {
  kind: 'income' | 'spending';
  /** Positive, also for spending. */
  amountCents: number;
}

async function insertCashEntries(scope: TeamScope, entries: readonly NewCashEntry[]) {
  for (const batch of inBatches(entries)) {
    const rows = batch.map(entry => ({ ...entry, ...stampOf(scope) }));
    await scope.db.insertInto('cashEntries').values(rows).execute();
  }
}

/** Returns each member's payable charges as a stack, with the oldest one last. */
async function loadPayableCharges({ db, team }: TeamScope, memberIds: readonly string[]) {
  const charges = await db
    .selectFrom('charges')
    .select(['id', 'memberId', 'kind', 'sourceId', 'status', 'amountCents', 'paidCents'])
    .where('teamId', '=', team.id)
    .where(isAnyOf('memberId', memberIds))
    .where('status', '=', 'open')
    .where('heldBy', 'is', null)
    .orderBy('chargedOn', 'desc')
    .orderBy('seq', 'desc')
    .execute();
  return groupBy(charges, charge => charge.memberId);
}

/** Pays each member's oldest charges, and credits what is left of each transfer. */
async function allocateTransfers(scope: TeamScope, transfers: readonly Transfer[]) {
  const memberIds = [...new Set(transfers.map(transfer => transfer.memberId))];
  const chargesByMember = await loadPayableCharges(scope, memberIds);
  const allocations: Allocation[] = [];
  const credits = transfers.map(({ id, memberId, amountCents }) => {
    const charges = chargesByMember.get(memberId) ?? [];
    let leftoverCents = amountCents;
    for (let charge = charges.at(-1); charge && leftoverCents > 0; charge = charges.at(-1)) {
      const partCents = Math.min(leftoverCents, unpaidCents(charge));
      allocations.push({ paymentId: id, charge, amountCents: partCents });
      leftoverCents -= partCents;
      charge.paidCents += partCents;
      if (unpaidCents(charge) === 0) charges.pop();
    }
    return { memberId, sourceId: id, cause: 'overpayment' as const, amountCents: leftoverCents };
  });
  await insertAllocations(scope, allocations);
  await insertCreditEntries(scope, credits);
}

/** Has the effect of `recordPayment` for each transfer in order, without a query per transfer. */
export async function recordTransfers(scope: TeamScope, transfers: readonly Transfer[]) {
  for (const batch of inBatches(transfers)) {
    const rows = batch.map(transfer => ({
      ...transfer,
      ...stampOf(scope),
      ...getClosingColumns(scope),
      method: 'transfer' as const,
      status: 'succeeded' as const,
      chargeIds: [],
    }));
    await scope.db.insertInto('payments').values(rows).execute();
  }
  await allocateTransfers(scope, transfers);
  await insertCashEntries(
    scope,
    transfers.map(({ id, memberId, amountCents, paidOn }) => ({
      kind: 'payment',
      sourceId: id,
      memberId,
      amountCents,
      bookedOn: paidOn,
    })),
  );
  await logActivity(
    scope,
    transfers.map(({ id, memberId, amountCents }) => ({
      action: 'payment_received',
      subjectId: id,
      memberId,
      amountCents,
    })),
  );
}

/** Has the effect of `addCashLine` for each line, without a query per line. */
export async function addCashLines(scope: TeamScope, lines: readonly CashLine[]) {
  for (const line of lines) requireWithinLimit(scope, line.amountCents);
  await insertCashEntries(
    scope,
    lines.map(line => ({
      ...line,
      amountCents: line.kind === 'spending' ? -line.amountCents : line.amountCents,
    })),
  );
  await logActivity(
    scope,
    lines.map(({ id, kind, title, amountCents }) => ({
      action: `${kind}_entered`,
      subjectId: id,
      subject: title,
      amountCents,
    })),
  );
}
