import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

export function listImportedLines({ db, team }: TeamScope) {
  return db
    .selectFrom('importedLines')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .leftJoin('cashEntries', 'cashEntries.id', 'cashEntryId')
    .select(['fingerprint', 'accountHash', 'isLink', 'importedLines.bookedOn', 'payments.memberId'])
    .select([
      sql<string>`coalesce(payment_id, cash_entry_id)`.as('entryId'),
      sql<string>`coalesce(paid_on, cash_entries.booked_on)`.as('entryDate'),
      sql<boolean>`coalesce(payments.status = 'reversed', reversed)`.as('isReversed'),
    ])
    .where('importedLines.teamId', '=', team.id)
    .execute();
}
export type ImportedLine = Awaited<ReturnType<typeof listImportedLines>>[number];

/** The transfers that members say they made, and that no admin has confirmed yet. */
export function listClaims({ db, team }: TeamScope) {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('teamId', '=', team.id)
    .where('status', '=', 'pending')
    .where('method', '=', 'transfer')
    .orderBy('seq')
    .execute();
}

/** A payment or a cash-book line that can also appear on a bank statement. */
export interface PotEntry {
  id: string;
  date: string;
  /** Positive for incoming money. */
  amountCents: number;
  memberId: string | null;
}

/** Lists the unreversed entries of one of `amounts` that reached the cash book after `afterVersion`. */
export async function listPotEntries(
  { db, team }: TeamScope,
  amounts: readonly number[],
  afterVersion = 0,
) {
  // A payment with a donation has two cash-book lines and is one bank transaction.
  const { rows } = await sql<PotEntry>`
    with amounts as (select unnest(${[...new Set(amounts)]}::bigint[]))
    select distinct payments.id, paid_on as date, payments.amount_cents, payments.member_id
    from cash_entries join payments on payments.id = source_id
    where cash_entries.team_id = ${team.id} and cash_entries.seq > ${afterVersion}
      and payments.team_id = ${team.id} and payments.amount_cents in (select * from amounts)
      and status = 'succeeded' and method in ('transfer', 'cash')
    union all
    select id, booked_on, amount_cents, member_id from cash_entries
    where team_id = ${team.id} and seq > ${afterVersion} and amount_cents in (select * from amounts)
      and kind in ('income', 'spending', 'payback') and not reversed and reverses_id is null`.execute(
    db,
  );
  return rows;
}

/** `version` rises with every new cash-book line. */
export function getCashBookState({ db, team }: TeamScope) {
  const isOpening = sql`kind = 'opening' and not reversed and reverses_id is null`;
  return db
    .selectFrom('cashEntries')
    .select([
      sql<number>`coalesce(max(seq), 0)`.as('version'),
      sql<string | null>`min(booked_on) filter (where ${isOpening})`.as('openingDate'),
    ])
    .where('teamId', '=', team.id)
    .executeTakeFirstOrThrow();
}
