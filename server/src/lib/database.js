import os from 'node:os';
import pg from 'pg';
import sql from 'sql-template-tag';
import {ServiceUnavailableError} from './errors.js';
import {selectJsonRows} from './sqlFragments.js';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const PING_TIMEOUT_MS = 5000;

// SQLSTATE classes: connection failure, insufficient resources, shutdown.
const UNAVAILABLE_SQL_STATE = /^(08|53|57)/;

// pg reads its default user from USER, which service managers leave unset.
pg.defaults.user ??= os.userInfo().username;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, text => text);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => new Date(text));
types.setTypeParser(pg.types.builtins.INT8, Number);
// Exact, because stored decimals have at most 15 significant digits.
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map();

function getStatementName(text) {
  let name = statementNames.get(text);
  if (name === undefined) {
    name = `s${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

async function runQuery(client, query) {
  try {
    return await client.query(query);
  } catch (error) {
    const isStatementError =
      error instanceof pg.DatabaseError &&
      error.severity !== 'FATAL' &&
      !UNAVAILABLE_SQL_STATE.test(error.code);
    throw isStatementError ? error : new ServiceUnavailableError(error);
  }
}

/**
 * Runs statements built with the `sql` tag. Each distinct text is prepared once
 * per connection, so a list goes in one array parameter, not in one per item.
 */
class QueryRunner {
  constructor(client) {
    this.client = client;
  }

  async queryRows({text, values}) {
    const name = getStatementName(text);
    return (await runQuery(this.client, {name, text, values})).rows;
  }

  /** `queryRows` for wide rows of JSON-compatible values. */
  async queryJsonRows(statement) {
    return (
      await this.queryRow(sql`SELECT ${selectJsonRows(statement)} AS rows`)
    ).rows;
  }

  /** Returns the first row, or undefined. */
  async queryRow(statement) {
    return (await this.queryRows(statement))[0];
  }
}

export class Database extends QueryRunner {
  constructor(databaseUrl, logger) {
    super(
      createPool(databaseUrl, logger, {max: POOL_SIZE, types, pipeline: true}),
    );
  }

  /**
   * Runs `callback(transaction)` and commits, or rolls back if it throws.
   * `callback` queries through `transaction` only: waiting for a second
   * connection can exhaust the pool. Statements that it starts together share one
   * round trip, and run in order.
   */
  async runTransaction(callback) {
    const client = await this.client.connect().catch(error => {
      throw new ServiceUnavailableError(error);
    });
    let rollbackError;
    try {
      const [, result] = await Promise.all([
        runQuery(client, 'BEGIN'),
        callback(new QueryRunner(client)),
      ]);
      await runQuery(client, 'COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(cause => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      client.release(rollbackError);
    }
  }

  /** Throws a 503 unless the database answers within `PING_TIMEOUT_MS`. */
  async checkConnection() {
    await runQuery(this.client, {
      text: 'SELECT 1',
      query_timeout: PING_TIMEOUT_MS,
    });
  }

  close() {
    return this.client.end();
  }
}

export function createPool(databaseUrl, logger, options) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // An `error` event without a listener would end the process.
  const logError = error => logger.warn(error, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}
