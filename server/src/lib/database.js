import pg from 'pg';
import {runBulkCallback} from './bulkTransaction.js';
import {createPool, getTimeouts} from './connectionPool.js';
import {QueryRunner, runQuery} from './databaseQueries.js';
import {createShareLimiters, DatabaseShare} from './databaseShare.js';
import {BatchingSocket} from './databaseSocket.js';
import {ServiceUnavailableError} from './errors.js';

export const DEFAULT_POOL_SIZE = 16;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, text => text);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => new Date(text));
types.setTypeParser(pg.types.builtins.INT8, Number);
// Exact, because stored decimals have at most 15 significant digits.
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export class Database extends QueryRunner {
  constructor(
    databaseUrl,
    logger,
    {poolSize = DEFAULT_POOL_SIZE, timeoutMs = 0} = {},
  ) {
    super(
      createPool(databaseUrl, logger, {
        max: poolSize,
        timeoutMs,
        types,
        stream: () => new BatchingSocket(),
      }),
    );
    this.limiters = createShareLimiters(
      poolSize,
      getTimeouts(timeoutMs).queueMs || undefined,
    );
    this.timeoutMs = timeoutMs;
  }

  /** Callers whose company is unknown have one share, that of a null `companyId`. */
  getCompanyShare(companyId) {
    return new DatabaseShare(this, companyId);
  }

  /**
   * Runs `callback(transaction)` and commits, or rolls back if it throws.
   * `callback` queries through `transaction` only: waiting for a second
   * connection can exhaust the pool. Statements that it starts together share one
   * round trip, and run in order.
   */
  async runTransaction(callback, {isBulk = false} = {}) {
    const client = await this.client.connect().catch(error => {
      throw new ServiceUnavailableError(error);
    });
    let shouldDisconnect = false;
    try {
      const [, result] = await Promise.all([
        runQuery(client, {name: 'begin', text: 'BEGIN'}),
        isBulk
          ? runBulkCallback(this, client, callback)
          : callback(new QueryRunner(client)),
      ]);
      await runQuery(client, 'COMMIT');
      return result;
    } catch (error) {
      // Disconnecting rolls back too. After a failover, only a new connection reaches the writable server.
      shouldDisconnect = error instanceof ServiceUnavailableError;
      if (!shouldDisconnect) {
        await client.query('ROLLBACK').catch(() => {
          shouldDisconnect = true;
        });
      }
      throw error;
    } finally {
      client.release(shouldDisconnect);
    }
  }

  close() {
    return this.client.end();
  }
}
