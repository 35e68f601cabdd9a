import type { CompiledQuery } from 'kysely';
import pg from 'pg';

// Each prepared statement stays in its connection's memory, so their number and size are capped.
const MAX_STATEMENT_COUNT = 1000;
const MAX_PARAMETER_COUNT = 60;

// "cached plan must not change result type": another server's migration has altered a table.
const FEATURE_NOT_SUPPORTED = '0A000';

/** Names the statements of one pool, so that each of its connections plans them only once. */
export class PreparedStatements {
  private readonly namesByText = new Map<string, string>();
  private nameCount = 0;

  async execute(client: pg.PoolClient, query: CompiledQuery): Promise<pg.QueryResult> {
    try {
      const name = this.getName(query);
      return await client.query({ name, text: query.sql, values: [...query.parameters] });
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === FEATURE_NOT_SUPPORTED)
        this.namesByText.clear();
      throw error;
    }
  }

  private getName({ sql: text, parameters }: CompiledQuery) {
    if (parameters.length === 0 || parameters.length > MAX_PARAMETER_COUNT) return undefined;
    if (!this.namesByText.has(text) && this.namesByText.size < MAX_STATEMENT_COUNT) {
      this.namesByText.set(text, `statement_${this.nameCount++}`);
    }
    return this.namesByText.get(text);
  }
}
