import os from 'node:os';
import pg from 'pg';

// pg reads its default user from USER, which service managers leave unset.
try {
  pg.defaults.user ??= os.userInfo().username;
} catch {
  // The user id has no passwd entry, so DATABASE_URL has to name the role.
}

/** Derives every timeout from `timeoutMs`, that of one statement. 0 disables them. */
export function getTimeouts(timeoutMs) {
  return {
    statementMs: timeoutMs,
    // PostgreSQL has cancelled the statement by then, so the connection is dead.
    responseMs: timeoutMs * 1.2,
    idleTransactionMs: timeoutMs * 2,
    queueMs: timeoutMs * 2,
  };
}

// JIT compilation takes seconds for statements that run in milliseconds.
// The TCP settings end a session whose client vanished in the middle of a message.
function buildSessionSettings({statementMs, idleTransactionMs}) {
  return `
    SET jit = off;
    SET statement_timeout = ${statementMs};
    SET lock_timeout = ${statementMs};
    SET idle_in_transaction_session_timeout = ${idleTransactionMs};
    SET tcp_user_timeout = ${idleTransactionMs};
    SET tcp_keepalives_idle = 10;
    SET tcp_keepalives_interval = 5;
    SET tcp_keepalives_count = 2`;
}

/** The other `options` are those of `pg.Pool`. */
export function createPool(databaseUrl, logger, {timeoutMs = 0, ...options}) {
  const timeouts = getTimeouts(timeoutMs);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    // Below `query_timeout`, so idle connections that died with one that timed out are already closed.
    idleTimeoutMillis: timeoutMs,
    query_timeout: timeouts.responseMs,
    // Only in this mode does `query_timeout` also close the connection.
    pipeline: true,
    keepAlive: true,
    onConnect: client => client.query(buildSessionSettings(timeouts)),
    ...options,
  });
  // An `error` event without a listener would end the process.
  const logError = error => logger.warn(error, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}
