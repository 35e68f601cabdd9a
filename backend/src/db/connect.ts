import {
  CamelCasePlugin,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import { PipelinedDriver } from './driver';
import type { Tables } from './tables';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());

export const buildClientConfig = (settings: Settings): pg.ClientConfig => ({
  connectionString: settings.DATABASE_URL,
  query_timeout: settings.DATABASE_TIMEOUT_MS,
  // Only in pipeline mode does pg close the connection of a query that has timed out.
  pipeline: true,
});

export function createPool(config: pg.PoolConfig, logger: Logger) {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, ...config });
  // Without both listeners a dropped connection ends the process.
  const report = (error: Error) =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));
  return pool;
}

export function connect(settings: Settings, logger: Logger) {
  // PostgreSQL then frees the locks of a server that stopped responding during a transaction.
  const idleTimeout = `idle_in_transaction_session_timeout=${settings.DATABASE_TIMEOUT_MS}`;
  const pool = createPool(
    {
      ...buildClientConfig(settings),
      max: settings.DATABASE_POOL_SIZE,
      options: `-c TimeZone=UTC -c jit=off -c ${idleTimeout}`,
      types,
    },
    logger,
  );
  const ownerDb = new Kysely<Tables>({
    dialect: {
      createDriver: () => new PipelinedDriver(pool, logger),
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: db => new PostgresIntrospector(db),
    },
    plugins: [new CamelCasePlugin()],
  });
  return { pool, ownerDb };
}
