import { createScratchDatabase } from '@benchpot/dev/databases';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { migrations } from '../../src/db/migrations';

type MigrationName = keyof typeof migrations;

const toMigration = (statements: string) => ({
  async up(db: Kysely<unknown>) {
    await sql.raw(statements).execute(db);
  },
});

/** Creates a database that is migrated up to `initialName`, and drops it when the test ends. */
export async function createDatabaseAt(initialName: MigrationName) {
  const database = await createScratchDatabase();
  const pool = new pg.Pool({ connectionString: database.url });
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });
  const entries = Object.entries(migrations).map(([name, text]) => [name, toMigration(text)]);
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => Object.fromEntries(entries) },
  });

  async function migrateTo(name: MigrationName) {
    const { error } = await migrator.migrateTo(name);
    if (error) throw new Error(`Migrating to ${name} failed.`, { cause: error });
  }
  await migrateTo(initialName);
  return { pool, migrateTo };
}
