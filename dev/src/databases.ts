import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEV_DATABASE = 'benchpot_dev';

export function withDatabaseName(url: string, name: string) {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

export async function runSql<Row extends pg.QueryResultRow>(
  url: string,
  statement: string,
  values?: unknown[],
) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

const onServer = (url: string, statement: string) =>
  runSql(withDatabaseName(url, 'postgres'), statement);

/** `DATABASE_URL`, or else the local server as this system user, by TCP or by its socket. */
export async function findDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const local = `postgres://${encodeURIComponent(userInfo().username)}@localhost/${DEV_DATABASE}`;
  const candidates = [local, `${local}?host=/var/run/postgresql`];
  return Promise.any(candidates.map(url => onServer(url, 'select').then(() => url))).catch(
    (cause: unknown) => {
      throw new Error(
        'No PostgreSQL server on this machine let us in.\n' +
          `Set DATABASE_URL=postgres://user:password@host/${DEV_DATABASE} for a user with CREATEDB and CREATEROLE.`,
        { cause },
      );
    },
  );
}

export async function createDatabaseIfMissing(url: string) {
  try {
    await runSql(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === '3D000')) throw error;
    await onServer(url, `create database ${pg.escapeIdentifier(nameOf(url))}`);
  }
}

/** An empty database of its own for a test or a benchmark. */
export async function createScratchDatabase() {
  const name = `benchpot_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(await findDatabaseUrl(), name);
  await onServer(url, `create database ${name}`);
  return { url, drop: () => onServer(url, `drop database ${name} with (force)`) };
}
