import sql from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';

const EMPLOYEE_COLUMNS = listColumns('employee', [
  'id',
  'name',
  'email',
  'baseSalary',
  'monthlyAllowances',
  'joinDate',
  'terminationDate',
  'employmentGaps',
  'scheduleOverrides',
]);

const FROM_PAYABLE_REQUESTS = sql`
  FROM request
  WHERE employee_id = employee.id AND status = 'approved' AND type <> 'leave' AND pay_run_id IS NULL`;

const SELECT_SOURCES = sql`
  SELECT id AS "requestId", type, date,
    (SELECT name FROM claim_category WHERE id = category_id) AS "catalogName",
    from_place AS "fromPlace", to_place AS "toPlace", start_time AS "startTime", end_time AS "endTime",
    amount, km, rate, hours, multiplier, NULL AS days, NULL AS "isPaid", NULL AS "isHoliday"
  ${FROM_PAYABLE_REQUESTS}
  UNION ALL
  SELECT request_id, 'leave', date, leave_type.name, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL,
    CASE part WHEN 'full' THEN 1 ELSE 0.5 END, is_paid,
    EXISTS (SELECT FROM holiday WHERE company_id = leave_day.company_id AND date = leave_day.date)
  FROM leave_day JOIN leave_type ON leave_type.id = leave_type_id
  WHERE employee_id = employee.id AND is_approved AND NOT is_settled`;

const SELECT_PAID_CLAIMS = sql`
  SELECT to_char(month_start, 'YYYY-MM') AS month, (
    SELECT coalesce(sum(paid_amount), 0) FROM request
    WHERE employee_id = employee.id AND paid_amount IS NOT NULL
      AND date >= month_start AND date < month_start + interval '1 month'
  ) AS total
  FROM (
    SELECT DISTINCT date_trunc('month', date::timestamp) AS month_start ${FROM_PAYABLE_REQUESTS} AND type = 'claim'
  ) claim_month`;

/**
 * Returns every employee with their sources up to `endDate`, from one snapshot.
 * `sourcesJson` stays text, so that only one employee's sources are in memory as
 * objects at a time.
 */
export async function findPayInputs(transaction, companyId, endDate) {
  // At thousands of employees, JIT compilation takes longer than the query.
  await transaction.queryRows(sql`SET LOCAL jit = off`);
  return transaction.queryRows(sql`
    SELECT ${EMPLOYEE_COLUMNS},
      (
        SELECT coalesce(json_strip_nulls(json_agg(source ORDER BY date, "requestId")), '[]')::text
        FROM (${SELECT_SOURCES}) source WHERE date <= ${endDate}
      ) AS "sourcesJson",
      (
        SELECT coalesce(json_object_agg(month, total), '{}') FROM (${SELECT_PAID_CLAIMS}) paid
      ) AS "paidClaimsByMonth"
    FROM employee WHERE company_id = ${companyId} ORDER BY id`);
}

/**
 * Stamps the items of a run's stored lines, so that a request approved since
 * the calculation is left for the next run. A leave request that spans months
 * keeps the first run that deducted one of its dates.
 */
export async function assignItemsToPayRun(transaction, companyId, payRunId) {
  await transaction.queryRows(sql`
    WITH item AS (
      SELECT item.* FROM pay_line,
        json_to_recordset(items) AS item("requestId" uuid, type text, date date, "paidAmount" numeric)
      WHERE company_id = ${companyId} AND pay_run_id = ${payRunId}
    ), stamped_leave_day AS (
      UPDATE leave_day SET pay_run_id = ${payRunId}, is_settled = true FROM item
      WHERE item.type = 'leave' AND request_id = item."requestId" AND leave_day.date = item.date
    )
    UPDATE request SET pay_run_id = ${payRunId}, paid_amount = item."paidAmount" FROM item
    WHERE id = item."requestId" AND pay_run_id IS NULL`);
}

/** Marks the remaining dates of `requestIds` up to `endDate` as never to be deducted. */
export async function settleLeaveDays(
  transaction,
  companyId,
  requestIds,
  endDate,
) {
  await transaction.queryRows(sql`
    UPDATE leave_day SET is_settled = true
    WHERE company_id = ${companyId} AND request_id = ANY (${requestIds}::uuid[])
      AND date <= ${endDate} AND NOT is_settled`);
}
