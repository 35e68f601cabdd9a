import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Kysely } from 'kysely';
import type { Runtime } from '../runtime';
import { queueLogger } from '../support/queueLogger';
import { connect } from './connect';
import { migrations } from './migrations';

const steps = Object.fromEntries(
  Object.entries(migrations).map(([name, statements]) => [
    name,
    {
      async up(db: Kysely<unknown>) {
        await sql.raw(statements).execute(db);
      },
    },
  ]),
);

async function applyMigrations({ pool, ownerDb, settings, logger }: Runtime) {
  const gate = await pool.connect();
  try {
    // Servers that start together take turns; the lock ends with its connection.
    await gate.query(`select pg_advisory_lock(hashtext('benchpot migrations'))`);
    await runMigrations({ connectionString: settings.DATABASE_URL, logger: queueLogger(logger) });
    const { error } = await new Migrator({
      db: ownerDb,
      provider: { getMigrations: () => Promise.resolve(steps) },
    }).migrateToLatest();
    if (error) throw new Error('A migration failed and was rolled back.', { cause: error });
  } finally {
    gate.release(true);
  }
}

/** Uses connections without a timeout, because rewriting a table can take any length of time. */
export async function migrate(runtime: Runtime) {
  const database = connect({ ...runtime.settings, DATABASE_TIMEOUT_MS: 0 }, runtime.logger);
  try {
    await applyMigrations({ ...runtime, ...database });
  } finally {
    await database.pool.end();
  }
}
