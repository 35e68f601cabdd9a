import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

// Each prepared statement stays in its connection's memory, so their number and size are capped.
const MAX_STATEMENT_COUNT = 1000;
const MAX_PARAMETER_COUNT = 60;

// "cached plan must not change result type": another server's migration has altered a table.
const FEATURE_NOT_SUPPORTED = '0A000';

/** Adapts `pool` for Kysely and names its statements, so that each connection plans them only once. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  let nameCount = 0;

  function getStatementName(text: string, values: unknown[]) {
    if (values.length === 0 || values.length > MAX_PARAMETER_COUNT) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${nameCount++}`);
    }
    return namesByText.get(text);
  }

  async function runQuery(client: pg.PoolClient, text: string, values: unknown[]) {
    try {
      return await client.query({ name: getStatementName(text, values), text, values });
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === FEATURE_NOT_SUPPORTED)
        namesByText.clear();
      throw error;
    }
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) => runQuery(client, text, values);
      // Kysely's type also has an overload for cursors, which are not configured.
      return {
        query: query as unknown as PostgresPoolClient['query'],
        release: client.release.bind(client),
      };
    },
    end: () => pool.end(),
  };
}
