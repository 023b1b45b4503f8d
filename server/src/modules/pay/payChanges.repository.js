// Each function marks locked lines for recalculation with one statement. A change
// is a pay change of domain/src/pay/payChanges.js, with the ids that select its lines.
import sql from 'sql-template-tag';

/** `selectLines` gives `employee_id` and `month` for the `change` row in scope. */
async function insertPayChanges(transaction, context, changes, selectLines) {
  if (changes.length === 0) {
    return;
  }
  const {actor, today} = context;
  const rows = changes.map(
    ({reason, description, lineFields, ...selectors}, index) => ({
      ...selectors,
      index,
      details: {
        reason,
        description,
        lineFields,
        actorName: actor.name,
        date: today,
      },
    }),
  );
  await transaction.queryRows(sql`
    WITH locked_run AS (
      SELECT company_id, month FROM pay_run WHERE company_id = ${actor.companyId} AND status = 'locked'
    )
    INSERT INTO pay_change (company_id, employee_id, month, details)
    SELECT ${actor.companyId}, employee_id, month, details
    FROM json_to_recordset(${JSON.stringify(rows)}) AS change (
        index integer, details jsonb, "startDate" date,
        "employeeId" uuid, "leaveTypeId" uuid, "requestId" uuid, dates date[]),
      LATERAL (SELECT DISTINCT employee_id, month FROM (${selectLines}) candidate) line
    WHERE month IN (SELECT month FROM locked_run)
    ORDER BY index`);
}

/** Later lines are marked too: they can hold items of earlier dates. */
function selectLinesFromStartDate(employeeCondition) {
  return sql`
    SELECT employee.id AS employee_id, month FROM locked_run JOIN employee USING (company_id)
    WHERE month >= to_char("startDate", 'YYYY-MM') AND ${employeeCondition}`;
}

export function markEmployeeLines(transaction, context, changes) {
  const selectLines = selectLinesFromStartDate(sql`employee.id = "employeeId"`);
  return insertPayChanges(transaction, context, changes, selectLines);
}

export function markCompanyLines(transaction, context, changes) {
  const selectLines = selectLinesFromStartDate(sql`true`);
  return insertPayChanges(transaction, context, changes, selectLines);
}

/** The lines that hold each `item_date` of the taken requests, both filtered by `condition`. */
function selectRequestLines({actor}, condition) {
  return sql`
    SELECT employee_id, greatest(pay_month, to_char(item_date, 'YYYY-MM')) AS month
    FROM request, unnest(coalesce(
      dates, ARRAY(SELECT date + generate_series(0, coalesce(end_date, date) - date))
    )) item_date
    WHERE company_id = ${actor.companyId} AND pay_month IS NOT NULL AND ${condition}`;
}

export function markLeaveTypeLines(transaction, context, changes) {
  const selectLines = selectRequestLines(
    context,
    sql`status = 'approved' AND type = 'leave' AND leave_type_id = "leaveTypeId"
      AND end_date >= "startDate" AND item_date >= "startDate"`,
  );
  return insertPayChanges(transaction, context, changes, selectLines);
}

/** A holiday also changes its month's working days, which bound a deduction on any date. */
export function markHolidayLines(transaction, context, changes) {
  const selectCoveringLines = selectRequestLines(
    context,
    sql`status = 'approved' AND "startDate" BETWEEN date AND coalesce(end_date, date) AND item_date = "startDate"
      AND to_char("startDate", 'YYYY-MM') <= (SELECT max(month) FROM locked_run)`,
  );
  const isSameMonth = sql`company_id = ${context.actor.companyId} AND month = to_char("startDate", 'YYYY-MM')`;
  const selectLines = sql`${selectCoveringLines}
    UNION ALL
    SELECT employee_id, month FROM pay_line JOIN pay_run USING (company_id)
    WHERE ${isSameMonth} AND pay_run.id = pay_run_id AND unpaid_leave_deduction > 0
    UNION ALL
    SELECT employee_id, month FROM pay_correction WHERE ${isSameMonth}`;
  return insertPayChanges(transaction, context, changes, selectLines);
}

/** Claims of one month share its cap, so later lines that took one are marked too. */
export function markRequestLines(transaction, context, changes) {
  const selectLines = sql`${selectRequestLines(context, sql`id = "requestId"`)}
    UNION ALL
    SELECT employee_id, later.pay_month FROM request changed JOIN request later USING (company_id, employee_id)
    WHERE changed.id = "requestId" AND company_id = ${context.actor.companyId}
      AND changed.paid_amount IS NOT NULL AND later.paid_amount IS NOT NULL AND later.pay_month > changed.pay_month
      AND to_char(later.date, 'YYYY-MM') = to_char(changed.date, 'YYYY-MM')`;
  return insertPayChanges(transaction, context, changes, selectLines);
}

/** Compares the join date of each of `employeeIds` who has no locked line with the latest locked month. */
export async function updateLastMonthPaidElsewhere(
  transaction,
  companyId,
  employeeIds,
) {
  await transaction.queryRows(sql`
    UPDATE employee SET last_month_paid_elsewhere = CASE WHEN to_char(join_date, 'YYYY-MM') < month THEN month END
    FROM (SELECT max(month) AS month FROM pay_run WHERE company_id = ${companyId} AND status = 'locked') latest
    WHERE company_id = ${companyId} AND id = ANY (${employeeIds}::uuid[]) AND month IS NOT NULL
      AND NOT EXISTS (
        SELECT FROM pay_line JOIN pay_run ON pay_run.id = pay_run_id WHERE employee_id = employee.id AND status = 'locked')`);
}
