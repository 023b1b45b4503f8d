import sql, {join} from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';
import {SELECT_PAID_CLAIMS} from '../claims/claims.repository.js';

const EMPLOYEE_COLUMNS = listColumns('employee', [
  'id',
  'name',
  'email',
  'terms',
  'employmentPeriods',
]);

function selectSources(requestRegistry) {
  return join(
    requestRegistry
      .listValues('paySources')
      .map(
        query =>
          sql`SELECT date, "requestId", to_json(item) AS source FROM (${query}) item`,
      ),
    ' UNION ALL ',
  );
}

/**
 * Returns every employee with their sources up to `endDate`, from one snapshot.
 * `sourcesJson` stays text, so that only one employee's sources are in memory as
 * objects at a time.
 */
export async function findPayInputs(
  transaction,
  {requestRegistry, actor: {companyId}},
  endDate,
) {
  // At thousands of employees, JIT compilation takes longer than the query.
  await transaction.queryRows(sql`SET LOCAL jit = off`);
  return transaction.queryRows(sql`
    SELECT ${EMPLOYEE_COLUMNS},
      (
        SELECT coalesce(json_strip_nulls(json_agg(source ORDER BY date, "requestId")), '[]')::text
        FROM (${selectSources(requestRegistry)}) sources WHERE date <= ${endDate}
      ) AS "sourcesJson",
      (
        SELECT coalesce(json_object_agg(month, total), '{}') FROM (${SELECT_PAID_CLAIMS}) paid
      ) AS "paidClaimsByMonth"
    FROM employee WHERE company_id = ${companyId} ORDER BY id`);
}

/**
 * Assigns the items of a run's stored lines to it, so that a request approved since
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
