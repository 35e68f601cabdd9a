import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

interface MemberReference {
  table: string;
  column: string;
  /** The other columns of a unique key with `column`. On a collision the target's row is kept. */
  uniqueWith?: readonly string[];
}

/**
 * The foreign keys to `members` that a merge reassigns. A test compares this list with the
 * PostgreSQL catalog.
 */
export const MEMBER_REFERENCES: readonly MemberReference[] = [
  { table: 'invites', column: 'member_id' },
  { table: 'charges', column: 'member_id' },
  { table: 'charges', column: 'payee_id' },
  { table: 'charges', column: 'created_by' },
  { table: 'payments', column: 'member_id' },
  { table: 'payments', column: 'payee_id' },
  { table: 'payments', column: 'created_by' },
  { table: 'payments', column: 'closed_by' },
  { table: 'payments', column: 'reversed_by' },
  { table: 'credit_entries', column: 'member_id' },
  { table: 'credit_entries', column: 'created_by' },
  { table: 'cash_entries', column: 'member_id' },
  { table: 'cash_entries', column: 'created_by' },
  { table: 'activities', column: 'member_id' },
  { table: 'activities', column: 'created_by' },
  { table: 'manual_reminders', column: 'member_id' },
  { table: 'receipts', column: 'paid_by' },
  { table: 'receipts', column: 'created_by' },
  { table: 'receipt_parts', column: 'member_id' },
  { table: 'rounds', column: 'created_by' },
  { table: 'goals', column: 'created_by' },
  { table: 'absences', column: 'member_id' },
  { table: 'rsvps', column: 'member_id', uniqueWith: ['event_id'] },
  { table: 'roll_call_entries', column: 'member_id', uniqueWith: ['event_id'] },
  { table: 'roll_call_fines', column: 'member_id', uniqueWith: ['event_id', 'offence'] },
  {
    table: 'duty_assignments',
    column: 'member_id',
    uniqueWith: ['duty_type_id', 'event_id', 'scheduled_on'],
  },
];

function buildCollisionDelete(
  { table, column, uniqueWith = [] }: MemberReference,
  ids: { teamId: string; sourceId: string; targetId: string },
) {
  const keyComparisons = uniqueWith.map(
    key => sql`source.${sql.id(key)} is not distinct from target.${sql.id(key)}`,
  );
  return sql`
    delete from ${sql.table(table)} source using ${sql.table(table)} target
    where source.team_id = ${ids.teamId} and source.${sql.id(column)} = ${ids.sourceId}
      and target.team_id = ${ids.teamId} and target.${sql.id(column)} = ${ids.targetId}
      and ${sql.join(keyComparisons, sql` and `)}`;
}

/** Points every row that references `sourceId` at `targetId`. */
export async function reassignMemberReferences(
  { db, team }: TeamScope,
  sourceId: string,
  targetId: string,
) {
  for (const reference of MEMBER_REFERENCES) {
    const { table, column, uniqueWith } = reference;
    if (uniqueWith) {
      await buildCollisionDelete(reference, { teamId: team.id, sourceId, targetId }).execute(db);
    }
    await sql`
      update ${sql.table(table)} set ${sql.id(column)} = ${targetId}
      where team_id = ${team.id} and ${sql.id(column)} = ${sourceId}`.execute(db);
  }
}
