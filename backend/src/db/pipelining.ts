import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import pg from 'pg';
import type { PreparedStatements } from './preparedStatements';
import type { Db } from './tables';

const pipelinedQueries = new WeakSet<CompiledQuery>();

const isScalar = (value: unknown) =>
  typeof value !== 'object' || value === null || value instanceof Date || Buffer.isBuffer(value);

/**
 * Sends `query` in the transaction `db` without waiting for its result. Later statements see its
 * effect. If it fails, the next awaited statement or the commit throws its error.
 */
export async function executePipelined(db: Db, query: CompiledQuery) {
  // If pg failed to serialise an object, PostgreSQL would not know, and would commit without `query`.
  if (db.isTransaction && query.parameters.every(isScalar)) pipelinedQueries.add(query);
  await db.executeQuery(query);
}

/** One checkout of a client from a pool that has `pipeline: true`. */
export class PipelinedConnection implements DatabaseConnection {
  /** False once the client's state is unknown. */
  isReusable = true;
  private readonly pendingResults: Promise<unknown>[] = [];
  private readonly errors: Error[] = [];

  constructor(
    private readonly client: pg.PoolClient,
    private readonly statements: PreparedStatements,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (pipelinedQueries.has(query)) {
      this.sendQuery(query);
      return { rows: [] };
    }
    const { rows, rowCount } = await this.fetchResult(query);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('pg does not support cursors in pipeline mode.');
  }

  sendQuery(query: CompiledQuery) {
    const result = this.runQuery(query);
    this.pendingResults.push(result.catch((error: Error) => this.errors.push(error)));
  }

  /** An earlier statement's error takes precedence over the "transaction is aborted" that follows it. */
  fetchResult(query: CompiledQuery) {
    return this.runQuery(query).finally(() => this.waitForPendingResults());
  }

  /** Throws the first error among the queries that `sendQuery` sent. */
  async waitForPendingResults() {
    await Promise.all(this.pendingResults.splice(0));
    const [firstError] = this.errors.splice(0);
    if (firstError) throw firstError;
  }

  async releaseClient() {
    try {
      await this.waitForPendingResults();
    } catch (error) {
      this.isReusable = false;
      throw error;
    } finally {
      this.client.release(!this.isReusable);
    }
  }

  private async runQuery(query: CompiledQuery) {
    try {
      return await this.statements.execute(this.client, query);
    } catch (error) {
      // After failing to serialise a parameter, pg closes the prepared statement but keeps using it.
      if (!(error instanceof pg.DatabaseError)) this.isReusable = false;
      throw error;
    }
  }
}
