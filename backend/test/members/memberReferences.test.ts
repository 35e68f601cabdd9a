import { MEMBER_REFERENCES } from '@benchpot/backend/services/merge/memberReferences';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();

const NOT_REASSIGNED = [
  // Triggers on `charges` maintain these rows.
  'charge_totals.member_id',
  // The merge revokes the link.
  'statement_links.member_id',
];

const MEMBER_FOREIGN_KEYS = `
  select conrelid::regclass || '.' || attname as name
  from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
  where contype = 'f' and confrelid = 'members'::regclass and attname <> 'team_id'`;

// `indkey` also lists an index's `include` columns, after its `indnkeyatts` key columns.
const UNIQUE_KEY_COLUMNS = `
  select distinct other.attname as name
  from (select *, (indkey::smallint[])[0:indnkeyatts - 1] as key_columns from pg_index) as indexes
  join pg_attribute own on own.attrelid = indrelid and own.attnum = any(key_columns)
  join pg_attribute other on other.attrelid = indrelid and other.attnum = any(key_columns)
  where indisunique and indrelid = $1::regclass and own.attname = $2 and other.attname <> 'team_id'`;

async function queryNames(query: string, values: string[] = []) {
  const { rows } = await server.runtime.pool.query<{ name: string }>(query, values);
  return rows.map(row => row.name).sort();
}

test('the merge handles every foreign key to members', async () => {
  const reassigned = MEMBER_REFERENCES.map(({ table, column }) => `${table}.${column}`);
  expect([...reassigned, ...NOT_REASSIGNED].sort()).toEqual(await queryNames(MEMBER_FOREIGN_KEYS));
});

test.each(MEMBER_REFERENCES)(
  'the merge declares the unique keys that include $table $column',
  async ({ table, column, uniqueWith }) => {
    const declared = uniqueWith ? [column, ...uniqueWith].sort() : [];
    expect(declared).toEqual(await queryNames(UNIQUE_KEY_COLUMNS, [table, column]));
  },
);
