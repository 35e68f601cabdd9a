import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

export function getRestrictions({ db, team }: TeamScope) {
  const hasRows = (table: string, condition = sql`true`) =>
    sql<boolean>`exists (select from ${sql.table(table)} where team_id = ${team.id} and ${condition})`;
  // Void and reversed lines count too: they stay visible, in the currency they were entered in.
  const hasMoneyLines = sql<boolean>`${hasRows('charges')} or ${hasRows('cash_entries')}
    or ${hasRows('credit_entries')}`;
  return db
    .selectNoFrom([
      hasMoneyLines.as('isCurrencyFixed'),
      hasRows('payments', sql`status in ('reserved', 'pending')`).as('hasPendingPayments'),
    ])
    .executeTakeFirstOrThrow();
}
