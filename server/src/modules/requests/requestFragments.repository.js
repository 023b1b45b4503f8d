import sql, {empty, join, raw} from 'sql-template-tag';
import {listColumns, listTimestampColumns} from '../../lib/sqlFragments.js';
import {WARNING_EXPIRY_COLUMN} from './warnings.repository.js';

const COMMON_FIELDS = [
  'id',
  'companyId',
  'employeeId',
  'approverId',
  'decidedById',
  'type',
  'status',
  'version',
  'date',
  'reason',
  'comment',
  'warnings',
  'hasUnansweredQuestion',
  'sourceRequestId',
  'payRunId',
  'termsVersion',
  'idempotencyKey',
];
const COMMON_INSTANT_FIELDS = ['createdAt', 'submittedAt', 'decidedAt'];

const RESUBMISSION_COLUMN = sql`CASE WHEN request.status IN ('rejected', 'withdrawn') THEN (
  SELECT id FROM request resubmission WHERE source_request_id = request.id AND status <> 'draft'
) END AS "resubmissionId"`;

// Two types can share a column.
function listDistinctFields(...fieldLists) {
  return [...new Set(fieldLists.flat())];
}

export function listWritableFields({
  storedFields,
  instantFields,
  writeOnlyFields,
}) {
  return listDistinctFields(
    COMMON_FIELDS,
    COMMON_INSTANT_FIELDS,
    ['bodyHash'],
    storedFields,
    instantFields,
    writeOnlyFields,
  );
}

/** The name of the row of `table` that `column` refers to. */
export function buildNameLookup(table, column) {
  return raw(
    `CASE WHEN ${column} IS NOT NULL THEN (SELECT name FROM ${table} WHERE id = ${column}) END`,
  );
}

/** Builds the columns that `presentRequest` takes, for the `request` row in scope. */
export function buildRequestColumns({
  storedFields,
  instantFields,
  derivedColumns,
}) {
  return join([
    listColumns('request', listDistinctFields(COMMON_FIELDS, storedFields)),
    listTimestampColumns(
      'request',
      listDistinctFields(COMMON_INSTANT_FIELDS, instantFields),
    ),
    sql`${buildNameLookup('employee', 'request.employee_id')} AS "employeeName",
      ${buildNameLookup('employee', 'request.approver_id')} AS "approverName",
      ${buildNameLookup('employee', 'request.decided_by_id')} AS "decidedByName",
      ARRAY(SELECT upload_id FROM request_attachment WHERE request_id = request.id ORDER BY position) AS "uploadIds"`,
    RESUBMISSION_COLUMN,
    WARNING_EXPIRY_COLUMN,
    ...derivedColumns,
  ]);
}

/**
 * Builds a handler's `paySources`: the query of the `sources` of `calculateEarnings`
 * for the `request` row in scope. Each has `requestId`, `type`, `date` and `columns`.
 */
export function selectPaySources(type, columns) {
  return sql`SELECT request.id AS "requestId", request.type, request.date, ${columns} WHERE request.type = ${type}`;
}

/** Holds for the requests that count in totals, overlaps and warnings. */
export const IS_PENDING_OR_APPROVED = sql`status IN ('pending', 'approved')`;

/** Selects the pending and approved requests of `type` in a date range, of `employeeIds` or else the company. */
export function buildCountedCondition(
  companyId,
  type,
  {startDate, endDate, employeeIds},
) {
  return sql`company_id = ${companyId} AND ${IS_PENDING_OR_APPROVED} AND type = ${type} AND date >= ${startDate}
    ${endDate ? sql`AND date <= ${endDate}` : empty}
    ${employeeIds ? sql`AND employee_id = ANY (${employeeIds}::uuid[])` : empty}`;
}

const LIMIT_STEP = 25;

/**
 * Builds a LIMIT clause for more than `pageSize` rows. PostgreSQL replans these
 * lists on every call if the limit is a parameter, so it is a literal, rounded
 * up to keep the number of prepared statements small.
 */
export function buildLimitClause(pageSize) {
  return raw(`LIMIT ${Math.ceil(pageSize / LIMIT_STEP) * LIMIT_STEP + 1}`);
}
