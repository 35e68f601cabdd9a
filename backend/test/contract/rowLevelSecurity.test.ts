import { beforeAll, expect, test } from 'vitest';
import { REQUEST_ROLE } from '../../src/db/policies';
import { useServer } from '../support/server';
import { createSampleTeam, listTables, sendEverySample } from './support';

const INSUFFICIENT_PRIVILEGE = '42501';

const server = useServer();
let tables, fixture, outsider;

beforeAll(async () => {
  fixture = await createSampleTeam(server);
  await sendEverySample(fixture);
  [outsider] = await server.createTeam(['Olga']);
  tables = await listTables(server);
});

/** Runs `statement` under the request role and rolls back. Returns the row count; a refusal is 0. */
async function countAffectedRows(user, statement, values) {
  const client = await server.runtime.pool.connect();
  try {
    await client.query(
      `begin; set local role ${REQUEST_ROLE}; set local benchpot.user_id = '${user.userId}'`,
    );
    return (await client.query(statement, values)).rowCount;
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) return 0;
    throw error;
  } finally {
    await client.query('rollback');
    client.release();
  }
}

function buildForeignRowFilter({ teamColumn, userColumn }) {
  if (teamColumn) return `${teamColumn} <> '${outsider.teamId}'`;
  return userColumn ? `${userColumn} is distinct from '${outsider.userId}'` : 'true';
}

async function listWritableColumns(tableName) {
  const { rows } = await server.runtime.pool.query(
    `select quote_ident(attname) as name from pg_attribute where attrelid = $1::regclass
       and attnum > 0 and not attisdropped and attgenerated = '' and attidentity = ''`,
    [tableName],
  );
  return rows.map(row => row.name);
}

/** The names of the tables in which the statement of `buildQuery` affects rows for `user`. */
async function listAffectedTables(user, buildQuery) {
  const names = [];
  for (const table of tables) {
    const [statement, values] = await buildQuery(table.name, buildForeignRowFilter(table));
    if (await countAffectedRows(user, statement, values)) names.push(table.name);
  }
  return names;
}

test('every table has row-level security', () => {
  expect(tables.filter(table => !table.hasRowSecurity)).toEqual([]);
});

test('the request role cannot bypass it or reach another schema', async () => {
  const { rows } = await server.runtime.pool.query(
    `select rolsuper, rolbypassrls, has_schema_privilege(oid, 'graphile_worker', 'usage') as queue
     from pg_roles where rolname = $1`,
    [REQUEST_ROLE],
  );
  expect(rows).toEqual([{ rolsuper: false, rolbypassrls: false, queue: false }]);
});

test("every readable table holds rows of the sample team's admin, so the tests below can fail", async () => {
  const { rows } = await server.runtime.pool.query(
    `select table_name::text from information_schema.role_table_grants
     where grantee = $1 and privilege_type = 'SELECT'`,
    [REQUEST_ROLE],
  );
  const tablesWithRows = await listAffectedTables(fixture.admin, name => [`select from ${name}`]);
  expect(tablesWithRows.sort()).toEqual(rows.map(row => row.table_name).sort());
});

test("another team's admin reads no foreign row", async () => {
  const buildQuery = (name, filter) => [`select from ${name} where ${filter}`];
  expect(await listAffectedTables(outsider, buildQuery)).toEqual([]);
});

test("another team's admin deletes no foreign row", async () => {
  const buildQuery = (name, filter) => [`delete from ${name} where ${filter}`];
  expect(await listAffectedTables(outsider, buildQuery)).toEqual([]);
});

test("another team's admin updates no foreign row", async () => {
  const buildQuery = async (name, filter) => {
    const [column] = await listWritableColumns(name);
    return [`update ${name} set ${column} = ${column} where ${filter}`];
  };
  expect(await listAffectedTables(outsider, buildQuery)).toEqual([]);
});

// PostgreSQL checks a policy before unique constraints, so a copy that passes it also fails the test.
test("another team's admin inserts no copy of a foreign row", async () => {
  const buildQuery = async (name, filter) => {
    const columns = await listWritableColumns(name);
    const { rows } = await server.runtime.pool.query(
      `select json_agg(sample)::text as copies from (select * from ${name} where ${filter} limit 1) as sample`,
    );
    return [
      `insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, $1)`,
      [rows[0].copies],
    ];
  };
  expect(await listAffectedTables(outsider, buildQuery)).toEqual([]);
});

test('every foreign key between team tables includes team_id', async () => {
  const teamTables = tables
    .filter(table => table.teamColumn === 'team_id')
    .map(table => table.name);
  const { rows } = await server.runtime.pool.query(
    `select conname from pg_constraint
     where conrelid = any($1::regclass[]) and confrelid = any($1::regclass[])
       and pg_get_constraintdef(oid) not like 'FOREIGN KEY (team_id, %'`,
    [teamTables],
  );
  expect(rows).toEqual([]);
});
