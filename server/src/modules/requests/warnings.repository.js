import sql, {empty, join} from 'sql-template-tag';
import {listColumns, selectTimestamp} from '../../lib/sqlFragments.js';

// Both counters only increase, so their sum changes whenever either does.
function selectRevision(employeeId) {
  return sql`(coalesce((SELECT revision FROM warning_revision WHERE employee_id = ${employeeId}), 0)
    + coalesce((SELECT revision FROM attendance_revision WHERE employee_id = ${employeeId}), 0))`;
}

/**
 * `warningsExpireAt` for the `request` row in scope: the timestamp from which its
 * stored warnings are stale, 0 if they already are, or null if they stay valid.
 */
export const WARNING_EXPIRY_COLUMN = sql`CASE
  WHEN request.status <> 'pending' THEN NULL
  WHEN request.warnings_revision = ${selectRevision(sql`request.employee_id`)}
    THEN ${selectTimestamp('request.warnings_expire_at')}
  ELSE 0 END AS "warningsExpireAt"`;

/** Returns the `columns` of each of the handler's `warningChecks`, and the `revision` of the same snapshot. */
export function findWarningInputs(database, companyId, handler, requestIds) {
  const columns = [
    listColumns('subject', ['id', 'date']),
    sql`${selectRevision(sql`subject.employee_id`)} AS revision`,
    ...handler.warningChecks.map(check => check.columns),
  ];
  // The subquery and LIMIT keep this on one cached plan of index lookups.
  return database.queryJsonRows(sql`
    SELECT input.* FROM unnest((SELECT ${requestIds}::uuid[])) subject_id, LATERAL (
      SELECT ${join(columns)} FROM request subject
      JOIN employee ON employee.id = subject.employee_id
      JOIN company ON company.id = subject.company_id
      WHERE subject.id = subject_id AND subject.company_id = ${companyId} LIMIT 1
    ) input`);
}

/**
 * Stores each `{id, warnings, revision, expiresAt}` whose request is still pending.
 * It waits for no lock: a row that it skips stays stale.
 */
export async function saveWarnings(database, companyId, results) {
  await database.queryRows(sql`
    UPDATE request SET warnings = result.warnings, warnings_revision = result.revision,
      warnings_expire_at = to_timestamp(result."expiresAt" / 1000)
    FROM json_to_recordset(${JSON.stringify(results)})
        AS result (id uuid, warnings jsonb, revision bigint, "expiresAt" float8),
      LATERAL (
        SELECT id FROM request WHERE company_id = ${companyId} AND id = result.id AND status = 'pending'
        FOR NO KEY UPDATE SKIP LOCKED
      ) unlocked
    WHERE request.id = unlocked.id`);
}

function buildRevisionIncrement(owners) {
  return sql`
    INSERT INTO warning_revision (company_id, employee_id, revision) SELECT *, 1 FROM (${owners}) owner
    ON CONFLICT (employee_id) DO UPDATE SET revision = warning_revision.revision + 1`;
}

/** Makes the warnings of one person stale. Needs their lock. */
export function buildWarningInvalidation({companyId, employeeId}) {
  return buildRevisionIncrement(
    sql`VALUES (${companyId}::uuid, ${employeeId}::uuid)`,
  );
}

/** Makes the warnings of `employeeIds`, or else of everyone, stale. Needs the company's lock. */
export async function invalidateWarnings(transaction, companyId, employeeIds) {
  await transaction.queryRows(
    buildRevisionIncrement(sql`
      SELECT DISTINCT company_id, employee_id FROM request WHERE company_id = ${companyId} AND status = 'pending'
        ${employeeIds ? sql`AND employee_id = ANY (${employeeIds}::uuid[])` : empty}`),
  );
}
