// A session is looked up by its secret, before the company is known.
import sql from 'sql-template-tag';
import {buildInsert} from '../../lib/sqlFragments.js';

export async function insertSession(transaction, companyId, {id, employeeId}) {
  await transaction.queryRows(
    buildInsert('session', {id, companyId, employeeId}),
  );
}

export async function insertRefreshToken(transaction, refreshToken) {
  await transaction.queryRows(buildInsert('refresh_token', refreshToken));
}

/** Locks the token's session, so a concurrent sign-out waits for the rotation. */
export function lockRefreshToken(transaction, tokenHash, now) {
  return transaction.queryRow(sql`
    SELECT session.id AS "sessionId", session.company_id AS "companyId",
      session.employee_id AS "employeeId", refresh_token.generation
    FROM refresh_token
    JOIN session ON session.id = refresh_token.session_id
    JOIN employee ON employee.id = session.employee_id
    WHERE token_hash = ${tokenHash} AND expires_at > ${now} AND employee.active
    FOR UPDATE OF session`);
}

export async function deleteEarlierRefreshTokens(
  transaction,
  {sessionId, generation},
) {
  await transaction.queryRows(sql`
    DELETE FROM refresh_token WHERE session_id = ${sessionId} AND generation < ${generation}`);
}

export async function deleteSessionByToken(database, tokenHash) {
  await database.queryRows(sql`
    DELETE FROM session
    WHERE id = (SELECT session_id FROM refresh_token WHERE token_hash = ${tokenHash})`);
}

export async function deleteEmployeeSessions(
  transaction,
  companyId,
  employeeId,
  keptSessionId = null,
) {
  await transaction.queryRows(sql`
    DELETE FROM session
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND id IS DISTINCT FROM ${keptSessionId}`);
}

export async function deleteExpiredCredentials(database, now) {
  await database.queryRows(sql`
    WITH expired_attempt AS (DELETE FROM rate_limit_attempt WHERE expires_at <= ${now})
    DELETE FROM session WHERE NOT EXISTS (
      SELECT FROM refresh_token WHERE session_id = session.id AND expires_at > ${now}
    )`);
}
