import { PAGE_SIZE } from '@benchpot/domain/contract/fields';
import { sql } from 'kysely';

/** One array parameter, so it takes any number of ids, or none. */
export const isAnyOf = (column: string, ids: readonly string[]) =>
  sql<boolean>`${sql.ref(column)} = any(${ids}::uuid[])`;

/** Written out, not as parameters, so that PostgreSQL can use the index of unpaid charges. */
export const chargeIsUnpaid = sql<boolean>`charges.status in ('open', 'processing')`;

export const unpaidSum = sql<number>`coalesce(sum(charges.amount_cents - charges.paid_cents), 0)`;

export const sumOrZero = (column: string) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;

/** Rows after a cursor, in a list ordered by these columns descending: `seq`, or a day and `seq`. */
export function afterCursor(cursor: string | undefined, ...columns: string[]) {
  const values = cursor ? cursor.split('_') : [];
  if (values.length !== columns.length) return sql<boolean>`true`;
  return sql<boolean>`(${sql.join(columns.map(column => sql.ref(column)))}) < (${sql.join(values)})`;
}

/** One row more than a page shows whether another page follows. */
export const PAGE_LIMIT = sql.lit(PAGE_SIZE + 1);

export function toPage<Row>(rows: Row[], positionOf: (row: Row) => (string | number)[]) {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? positionOf(last).join('_') : null };
}

const ROWS_PER_INSERT = 2000;

/** PostgreSQL takes 65,535 parameters in one statement. */
export function* inBatches<Row>(rows: readonly Row[]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    yield rows.slice(start, start + ROWS_PER_INSERT);
  }
}
