// Attempts are counted in PostgreSQL, so the limits hold across processes.
import sql from 'sql-template-tag';
import {buildInsert} from '../../lib/sqlFragments.js';

export async function lockAttempts(transaction, keyHash) {
  await transaction.queryRows(
    sql`SELECT pg_advisory_xact_lock(${keyHash.readBigInt64BE()})`,
  );
}

/** Returns the `count` of unexpired attempts, and the `earliestExpiry` among them. */
export function findAttempts(database, keyHash, now) {
  return database.queryRow(sql`
    SELECT count(*), min(expires_at) AS "earliestExpiry"
    FROM rate_limit_attempt WHERE key_hash = ${keyHash} AND expires_at > ${now}`);
}

export async function insertAttempt(transaction, keyHash, expiresAt) {
  await transaction.queryRows(
    buildInsert('rate_limit_attempt', {keyHash, expiresAt}),
  );
}
