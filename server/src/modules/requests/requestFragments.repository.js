import sql, {raw} from 'sql-template-tag';
import {listColumns, listTimestampColumns} from '../../lib/sqlFragments.js';

const INSTANT_FIELDS = [
  'startAt',
  'endAt',
  'createdAt',
  'submittedAt',
  'decidedAt',
  'withdrawnAt',
];

const PLAIN_FIELDS = [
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
  'amount',
  'fromPlace',
  'toPlace',
  'km',
  'isRoundTrip',
  'odometerStart',
  'odometerEnd',
  'rate',
  'leaveTypeId',
  'endDate',
  'halfDay',
  'halfDayPart',
  'days',
  'categoryId',
  'startTime',
  'endTime',
  'endsNextDay',
  'hours',
  'multiplier',
  'payRunId',
  'idempotencyKey',
];

/** The stored fields that a response shows. */
export const REQUEST_FIELDS = [...PLAIN_FIELDS, ...INSTANT_FIELDS];

/** The name of the row of `table` that `column` refers to. */
export function buildNameLookup(table, column) {
  return raw(
    `CASE WHEN ${column} IS NOT NULL THEN (SELECT name FROM ${table} WHERE id = ${column}) END`,
  );
}

/** The argument of `presentRequest`, for the `request` row in scope. */
export const REQUEST_COLUMNS = sql`${listColumns('request', PLAIN_FIELDS)},
  ${listTimestampColumns('request', INSTANT_FIELDS)},
  ${buildNameLookup('employee', 'request.employee_id')} AS "employeeName",
  ${buildNameLookup('employee', 'request.approver_id')} AS "approverName",
  ${buildNameLookup('employee', 'request.decided_by_id')} AS "decidedByName",
  ${buildNameLookup('leave_type', 'request.leave_type_id')} AS "leaveTypeName",
  ${buildNameLookup('claim_category', 'request.category_id')} AS "categoryName",
  CASE request.type WHEN 'claim' THEN (
    SELECT json_agg(upload_id ORDER BY position) FROM request_attachment WHERE request_id = request.id
  ) END AS "uploadIds"`;

/** Holds for the requests that count in totals, overlaps and warnings. */
export const IS_PENDING_OR_APPROVED = sql`status IN ('pending', 'approved')`;

const LIMIT_STEP = 25;

/**
 * Builds a LIMIT clause for more than `pageSize` rows. PostgreSQL replans these
 * lists on every call if the limit is a parameter, so it is a literal, rounded
 * up to keep the number of prepared statements small.
 */
export function buildLimitClause(pageSize) {
  return raw(`LIMIT ${Math.ceil(pageSize / LIMIT_STEP) * LIMIT_STEP + 1}`);
}
