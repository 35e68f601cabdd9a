import type { MemberBalance } from '@benchpot/domain/contract/kitty';
import { ledgerContract, type LedgerFilter } from '@benchpot/domain/contract/ledger';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { sql } from 'kysely';
import { afterCursor, chargeIsUnpaid, PAGE_LIMIT, toPage, unpaidSum } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { notFound } from '../../refusals';
import { getMemberBalance } from '../../services/money/balances';
import { handle } from '../handler';
import { selectChargePage, selectPayments } from '../../services/money/queries';

interface LedgerQuery {
  memberId: string;
  filter: LedgerFilter;
  cursor?: string;
}

const voidedBy = sql<string | null>`case when status = 'void' then (
  select created_by from activities
  where subject_id = charges.id and action = 'charge_voided' limit 1) end`;

const isReceiptChange = sql<boolean>`cause = 'receipt' and seq > (
  select min(earlier.seq) from credit_entries as earlier
  where earlier.source_id = credit_entries.source_id
    and earlier.member_id = credit_entries.member_id)`;

async function listChargeEntries(scope: TeamScope, { memberId, filter, cursor }: LedgerQuery) {
  if (filter === 'payments' || filter === 'credit') return [];
  const rows = await selectChargePage(scope, cursor)
    .select(voidedBy.as('voidedBy'))
    .where('memberId', '=', memberId)
    .$if(filter === 'open', query => query.where(chargeIsUnpaid))
    .$if(filter === 'paid', query => query.where('status', '=', 'paid'))
    .execute();
  return rows.map(charge => ({
    type: 'charge' as const,
    id: charge.id,
    seq: charge.seq,
    day: charge.chargedOn,
    charge,
    voidedBy: charge.voidedBy,
  }));
}

async function listPaymentEntries(scope: TeamScope, { memberId, filter, cursor }: LedgerQuery) {
  if (filter !== 'all' && filter !== 'payments') return [];
  const rows = await selectPayments(scope)
    .where('memberId', '=', memberId)
    .$if(filter === 'all', query =>
      query.where('status', 'in', ['pending', 'succeeded', 'reversed']),
    )
    .where(afterCursor(cursor, 'paidOn', 'seq'))
    .orderBy('paidOn', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return rows.map(payment => ({
    type: 'payment' as const,
    id: payment.id,
    seq: payment.seq,
    day: payment.paidOn,
    payment,
  }));
}

async function listCreditEntries(
  { db, team }: TeamScope,
  { memberId, filter, cursor }: LedgerQuery,
) {
  if (filter !== 'all' && filter !== 'credit') return [];
  const rows = await db
    .selectFrom('creditEntries')
    .select(['id', 'seq', 'bookedOn', 'cause', 'sourceId', 'subject', 'amountCents'])
    .select(isReceiptChange.as('isReceiptChange'))
    .where('teamId', '=', team.id)
    .where('memberId', '=', memberId)
    // The unfiltered ledger already shows these two causes, as a payment and as a charge.
    .$if(filter === 'all', query => query.where('cause', 'not in', ['used', 'owed_back']))
    .where(afterCursor(cursor, 'bookedOn', 'seq'))
    .orderBy('bookedOn', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return rows.map(credit => ({
    type: 'credit' as const,
    id: credit.id,
    seq: credit.seq,
    day: credit.bookedOn,
    credit,
  }));
}

async function getProcessingCents({ db, team }: TeamScope, balance: MemberBalance) {
  if (balance.processingCount === 0) return 0;
  const { processingCents } = await db
    .selectFrom('charges')
    .select(unpaidSum.as('processingCents'))
    .where('teamId', '=', team.id)
    .where('memberId', '=', balance.id)
    .where('status', '=', 'processing')
    .executeTakeFirstOrThrow();
  return processingCents;
}

export const listLedger = handle(ledgerContract.list, async (scope, query) => {
  const balance = await getMemberBalance(scope, query.memberId);
  if (balance.status === 'removed' && !isAdmin(scope)) throw notFound();
  const entries = [
    ...(await listChargeEntries(scope, query)),
    ...(await listPaymentEntries(scope, query)),
    ...(await listCreditEntries(scope, query)),
  ].sort((a, b) => b.day.localeCompare(a.day) || b.seq - a.seq);
  const payableCents = balance.balanceCents - (await getProcessingCents(scope, balance));
  return {
    ...toPage(entries, entry => [entry.day, entry.seq]),
    balance: { ...balance, payableCents },
  };
});
