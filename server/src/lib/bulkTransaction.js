// A bulk statement can write a row for each person of a company, so it has longer
// timeouts. Another connection therefore tells a slow statement from a dead link.
import sql from 'sql-template-tag';
import {getTimeouts} from './connectionPool.js';
import {QueryRunner} from './databaseQueries.js';
import {ServiceUnavailableError} from './errors.js';

const BULK_TIMEOUT_FACTOR = 6;
const CHECKS_PER_TIMEOUT = 5;

/** Whether the session `pid` has ended, or has received no statement for `timeoutMs`. */
async function isSessionLost(database, pid, timeoutMs) {
  const session = await database.queryRow(sql`
    SELECT state LIKE 'idle%' AND state_change < now() - ${timeoutMs} * interval '1 ms' AS "isSilent"
    FROM pg_stat_activity WHERE pid = ${pid}`);
  return !session || session.isSilent;
}

/** Runs `callback(transaction)` in the open transaction of `client`, or throws a 503 if its link is lost. */
export async function runBulkCallback(database, client, callback) {
  const {timeoutMs} = database;
  const {statementMs, responseMs} = getTimeouts(
    timeoutMs * BULK_TIMEOUT_FACTOR,
  );
  const {pid} = await new QueryRunner(client).queryRow(sql`
    SELECT set_config('statement_timeout', ${statementMs}, true), pg_backend_pid() AS pid`);
  let timer;
  const linkLoss = new Promise((_, reject) => {
    async function checkSession() {
      // A check that fails says nothing about the link of `client`.
      if (await isSessionLost(database, pid, timeoutMs).catch(() => false)) {
        reject(
          new ServiceUnavailableError(
            new Error(`The link to database session ${pid} is lost.`),
          ),
        );
      }
    }
    timer =
      timeoutMs && setInterval(checkSession, timeoutMs / CHECKS_PER_TIMEOUT);
  });
  try {
    return await Promise.race([
      callback(new QueryRunner(client, responseMs)),
      linkLoss,
    ]);
  } finally {
    clearInterval(timer);
  }
}
