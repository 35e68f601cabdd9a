import type { ColumnType } from 'kysely';

/** Read as ISO 8601 text; written as that or as a Date. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
