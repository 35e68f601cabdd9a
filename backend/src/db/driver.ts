import {
  AbortedTransactionError,
  CompiledQuery,
  type Driver,
  type TransactionSettings,
} from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { PipelinedConnection } from './pipelining';
import { PreparedStatements } from './preparedStatements';

const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

/** Kysely's own PostgreSQL driver neither prepares nor pipelines statements. */
export class PipelinedDriver implements Driver {
  private readonly statements = new PreparedStatements();
  private readonly readOnlyConnections = new WeakSet<PipelinedConnection>();

  constructor(
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  init() {
    return Promise.resolve();
  }

  async acquireConnection() {
    return new PipelinedConnection(await this.pool.connect(), this.statements);
  }

  beginTransaction(connection: PipelinedConnection, settings: TransactionSettings) {
    const { isolationLevel = 'read committed', accessMode = 'read write' } = settings;
    if (accessMode === 'read only') this.readOnlyConnections.add(connection);
    else this.readOnlyConnections.delete(connection);
    connection.sendQuery(
      CompiledQuery.raw(`begin isolation level ${isolationLevel} ${accessMode}`),
    );
    return Promise.resolve();
  }

  async commitTransaction(connection: PipelinedConnection) {
    // A read-only transaction has nothing to make durable, so its caller need not wait.
    if (this.readOnlyConnections.has(connection)) return connection.sendQuery(COMMIT);
    const { command } = await connection.fetchResult(COMMIT);
    if (command === 'ROLLBACK') throw new AbortedTransactionError();
  }

  async rollbackTransaction(connection: PipelinedConnection) {
    try {
      await connection.fetchResult(ROLLBACK);
    } catch (error) {
      connection.isReusable = false;
      throw error;
    }
  }

  releaseConnection(connection: PipelinedConnection) {
    connection.releaseClient().catch((error: unknown) => {
      this.logger.warn({ err: error }, 'commit of a read-only transaction failed');
    });
    return Promise.resolve();
  }

  destroy() {
    return this.pool.end();
  }
}
