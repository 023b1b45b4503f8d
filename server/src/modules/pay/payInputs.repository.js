// Reads the inputs of `calculatePayLine` and `recalculateLockedLine`.
import {EARNED_PARTS, PAYABLE_TYPES} from '@tallyday/domain/pay/payItems';
import sql, {empty, join} from 'sql-template-tag';
import {
  listColumns,
  selectJsonRow,
  selectJsonRows,
} from '../../lib/sqlFragments.js';
import {selectEarlierClaims} from '../claims/claims.repository.js';

const EMPLOYEE_COLUMNS = listColumns('employee', [
  'id',
  'name',
  'email',
  'staffNumber',
  'terms',
  'employmentPeriods',
  'lastMonthPaidElsewhere',
]);

const LOCKED_LINE_COLUMNS = listColumns('pay_line', [
  ...EARNED_PARTS.map(part => part.lineField),
  'baseSalary',
  'monthlyWorkDays',
  'dailyWorkMinutes',
  'items',
]);

const BASELINE_COLUMNS = listColumns('pay_baseline', [
  'companyTerms',
  'employeeTerms',
  'employmentPeriods',
  'holidayDates',
]);

/** The `date` and `fields` of each source of the `request` row in scope. */
function selectRequestSources(requestRegistry) {
  return join(
    requestRegistry
      .listValues('paySources')
      .map(
        query => sql`SELECT date, to_json(item) AS fields FROM (${query}) item`,
      ),
    ' UNION ALL ',
  );
}

/**
 * The `sources` and `earlierClaimsByMonth` of a line of the `employee` row in
 * scope: the requests that meet `isTaken`, and the dates from `startDate` of
 * those that earlier runs took.
 */
function buildSourceColumns(requestRegistry, {isTaken, startDate, endDate}) {
  const isTakenEarlier = sql`status = 'approved' AND pay_month < to_char(${startDate}, 'YYYY-MM')`;
  return sql`
    (
      SELECT coalesce(json_strip_nulls(json_agg(fields ORDER BY source.date, request.id)), '[]')
      FROM (
        SELECT *, date AS first_date FROM request
        WHERE employee_id = employee.id AND status = 'approved' AND ${isTaken}
        UNION ALL
        SELECT *, ${startDate} FROM request
        WHERE employee_id = employee.id AND ${isTakenEarlier} AND end_date >= ${startDate}
      ) request, LATERAL (${selectRequestSources(requestRegistry)}) source
      WHERE source.date BETWEEN first_date AND ${endDate}
    ) AS sources,
    ${selectEarlierClaims(sql`status = 'approved' AND ${isTaken}`, isTakenEarlier)} AS "earlierClaimsByMonth"`;
}

/**
 * Returns the next `rowCount` employees after `lastId`, with what no locked run has
 * taken up to the end of `period`. `startDate` is the first unlocked date.
 */
export function findPayInputs(
  transaction,
  {requestRegistry, actor: {companyId}},
  {
    period: {month, dates},
    startDate,
    previousMonth,
    employeeId,
    lastId,
    rowCount,
  },
) {
  const buildUntakenCondition = descriptors => sql`
    pay_month IS NULL AND type = ANY (${descriptors.map(({type}) => type)}) AND date <= ${dates.at(-1)}`;
  const sourceColumns = buildSourceColumns(requestRegistry, {
    isTaken: buildUntakenCondition(PAYABLE_TYPES),
    startDate: sql`${startDate}::date`,
    endDate: dates.at(-1),
  });
  return transaction.queryRows(sql`
    SELECT ${EMPLOYEE_COLUMNS}, ${sourceColumns},
      ARRAY(
        SELECT id FROM request WHERE employee_id = employee.id AND status = 'approved'
          AND ${buildUntakenCondition(PAYABLE_TYPES.filter(({pay}) => pay.isTakenWithoutItem))}
      ) AS "alwaysTakenIds",
      ${selectJsonRows(sql`
        SELECT id, description, amount, month, end_month AS "endMonth" FROM pay_adjustment
        WHERE company_id = ${companyId} AND employee_id = employee.id
          AND month <= ${month} AND coalesce(end_month, month) >= ${month}
        ORDER BY id`)} AS adjustments,
      (
        SELECT coalesce(sum(shortfall), 0) FROM pay_line
        WHERE employee_id = employee.id AND NOT is_shortfall_owed AND pay_run_id = (
          SELECT id FROM pay_run WHERE company_id = ${companyId} AND month = ${previousMonth} AND status = 'locked')
      ) AS "previousShortfall",
      ARRAY(
        SELECT DISTINCT month FROM pay_change
        WHERE company_id = ${companyId} AND employee_id = employee.id ORDER BY month
      ) AS "changedMonths"
    FROM employee WHERE company_id = ${companyId} ${lastId ? sql`AND id > ${lastId}` : empty}
      ${employeeId ? sql`AND id = ${employeeId}` : empty}
    ORDER BY id LIMIT ${rowCount}`);
}

/** Returns the inputs of each of the locked `lines`, `[{employeeId, month}]`, in month order. */
export function findCorrectionInputs(
  transaction,
  {requestRegistry, actor: {companyId}},
  lines,
) {
  const isTaken = sql`pay_month = pay_run.month`;
  const startDate = sql`to_date(pay_run.month, 'YYYY-MM')`;
  const sourceColumns = buildSourceColumns(requestRegistry, {
    isTaken,
    startDate,
    endDate: sql`${startDate} + interval '1 month - 1 day'`,
  });
  const isSameLine = sql`company_id = ${companyId} AND employee_id = employee.id AND month = pay_run.month`;
  const isLockedLine = sql`employee_id = employee.id AND pay_run_id = pay_run.id`;
  return transaction.queryRows(sql`
    SELECT line.*, ${sourceColumns},
      ${selectJsonRow(sql`SELECT ${LOCKED_LINE_COLUMNS} FROM pay_line WHERE ${isLockedLine}`)} AS "lockedLine",
      to_json(ARRAY(SELECT jsonb_array_elements(parts) FROM pay_correction WHERE ${isSameLine})) AS "earlierParts",
      to_json(ARRAY(SELECT details FROM pay_change WHERE ${isSameLine} ORDER BY sequence_number)) AS changes,
      ${selectJsonRow(sql`
        SELECT ${BASELINE_COLUMNS}, coalesce(leave_sources -> pay_run.month, '[]') AS "leaveSources",
          ${selectEarlierClaims(isTaken, sql`pay_month < pay_run.month`)} AS "earlierClaimsByMonth",
          ARRAY(
            SELECT "requestId" FROM pay_line, json_to_recordset(items) AS item ("requestId" uuid)
            WHERE ${isLockedLine} AND (SELECT status FROM request WHERE id = "requestId") <> 'approved'
          ) AS "cancelledIds"
        FROM pay_baseline WHERE employee_id = employee.id AND last_month >= pay_run.month`)} AS baseline
    FROM json_to_recordset(${JSON.stringify(lines)}) AS line ("employeeId" uuid, month text)
      JOIN pay_run ON pay_run.company_id = ${companyId} AND pay_run.month = line.month,
      LATERAL (SELECT "employeeId" AS id) employee
    ORDER BY line.month`);
}

/** Returns the `sources` and `payMonth` of a request, and its owner's `employmentPeriods`. */
export function findRequestPayInput(
  transaction,
  {requestRegistry, actor: {companyId}},
  requestId,
) {
  return transaction.queryRow(sql`
    SELECT to_json(ARRAY(SELECT fields FROM (${selectRequestSources(requestRegistry)}) source)) AS sources,
      pay_month AS "payMonth",
      (SELECT employment_periods FROM employee WHERE id = request.employee_id) AS "employmentPeriods"
    FROM request WHERE company_id = ${companyId} AND id = ${requestId}`);
}

export async function findHolidayDates(transaction, companyId) {
  const rows = await transaction.queryRows(
    sql`SELECT date FROM holiday WHERE company_id = ${companyId}`,
  );
  return rows.map(row => row.date);
}
