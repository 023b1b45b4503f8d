import pg from 'pg';
import sql from 'sql-template-tag';
import {ServiceUnavailableError} from './errors.js';
import {selectJsonRows} from './sqlFragments.js';

export const READ_ONLY_SQL_STATE = '25006';

// Connection failure, insufficient resources, shutdown or statement timeout, lock timeout.
const UNAVAILABLE_SQL_STATES = ['08', '53', '57', '55P03', READ_ONLY_SQL_STATE];

const statements = new Map();

/** Returns the prepared statement's `name` and `text`, and `isWrite` if it can wait for a row lock. */
export function describeStatement(text) {
  if (!statements.has(text)) {
    statements.set(text, {
      name: `s${statements.size}`,
      text,
      isWrite:
        /\b(INSERT|UPDATE|DELETE|SHARE)\b/.test(text) &&
        !text.includes('SKIP LOCKED'),
    });
  }
  return statements.get(text);
}

export async function runQuery(client, query) {
  try {
    return await client.query(query);
  } catch (error) {
    const isStatementError =
      error instanceof pg.DatabaseError &&
      error.severity !== 'FATAL' &&
      !UNAVAILABLE_SQL_STATES.some(prefix => error.code.startsWith(prefix));
    throw isStatementError ? error : new ServiceUnavailableError(error);
  }
}

/**
 * `Promise.all` for statements of one transaction. A failure also fails those that
 * follow it, so this waits for all of `promises` and throws the first one's error.
 */
export async function awaitStatements(promises) {
  const results = await Promise.allSettled(promises);
  const failure = results.find(({status}) => status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return results.map(({value}) => value);
}

/**
 * Runs statements built with the `sql` tag. Each distinct text is prepared once
 * per connection, so a list goes in one array parameter, not in one per item.
 */
export class QueryRunner {
  /** `responseTimeoutMs` replaces the timeout of `client`. */
  constructor(client, responseTimeoutMs) {
    this.client = client;
    this.responseTimeoutMs = responseTimeoutMs;
  }

  async queryRows(statement) {
    const {name, text} = describeStatement(statement.text);
    const {values} = statement;
    const query = {name, text, values, query_timeout: this.responseTimeoutMs};
    const {rows} = await runQuery(this.client, query);
    // pg's query and result stay reachable until a major garbage collection, so the rows are moved out.
    return rows.splice(0);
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
