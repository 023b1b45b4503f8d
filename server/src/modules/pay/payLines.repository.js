import {PAY_AMOUNT_FIELDS} from '@tallyday/domain/pay/payLine';
import {
  getFlagCountField,
  REVIEW_FLAG_CONDITIONS,
  REVIEW_FLAGS,
} from '@tallyday/domain/pay/reviewFlags';
import sql, {empty, join, raw} from 'sql-template-tag';
import {
  buildSearchCondition,
  getColumnName,
  listColumns,
} from '../../lib/sqlFragments.js';

const LINE_COLUMNS = listColumns('pay_line', [
  'id',
  'payRunId',
  'employeeId',
  'employeeName',
  'employeeEmail',
  'baseSalary',
  'monthlyAllowances',
  'monthlyWorkDays',
  'dailyWorkMinutes',
  'dailyRate',
  'hourlyRate',
  'proration',
  ...PAY_AMOUNT_FIELDS,
]);
const RUN_COLUMNS = listColumns('pay_run', [
  'month',
  'companyName',
  'currency',
  'currencySymbol',
  'currencyDigits',
]);

function buildFlagCondition(flag) {
  const {field, isEqual, value} = REVIEW_FLAG_CONDITIONS[flag];
  const column = raw(getColumnName(field));
  const equality =
    value === null ? sql`${column} IS NULL` : sql`${column} = ${value}`;
  return isEqual ? equality : sql`NOT (${equality})`;
}

function buildLineSelect(companyId, includeItems = true) {
  return sql`
    SELECT ${LINE_COLUMNS}, ${RUN_COLUMNS}, locked_at AS "publishedAt" ${includeItems ? sql`, items` : empty}
    FROM pay_line JOIN pay_run ON pay_run.id = pay_run_id
    WHERE pay_run.company_id = ${companyId}`;
}

export function findPayLine(database, companyId, lineId) {
  return database.queryRow(
    sql`${buildLineSelect(companyId)} AND pay_line.id = ${lineId}`,
  );
}

/** Returns at most `rowCount` lines by name. `cursor` is `[employeeName, id]`. */
export function findPayLines(
  database,
  companyId,
  payRunId,
  {search, flag, cursor, rowCount, includeItems},
) {
  return database.queryRows(sql`
    ${buildLineSelect(companyId, includeItems)} AND pay_run_id = ${payRunId}
      ${flag ? sql`AND ${buildFlagCondition(flag)}` : empty}
      ${buildSearchCondition(sql`employee_name`, search)}
      ${cursor ? sql`AND (lower(employee_name), pay_line.id) > (lower(${cursor[0]}), ${cursor[1]})` : empty}
    ORDER BY lower(employee_name), pay_line.id LIMIT ${rowCount}`);
}

export function findPayslips(database, companyId, employeeId, {cursor, limit}) {
  return database.queryRows(sql`
    ${buildLineSelect(companyId)} AND employee_id = ${employeeId} AND status = 'locked'
      ${cursor ? sql`AND month < ${cursor[0]}` : empty}
    ORDER BY month DESC LIMIT ${limit + 1}`);
}

export function findLineOwners(transaction, companyId, payRunId) {
  return transaction.queryRows(sql`
    SELECT id, employee_id AS "employeeId" FROM pay_line
    WHERE company_id = ${companyId} AND pay_run_id = ${payRunId}`);
}

export function countFlaggedLines(database, companyId, payRunId) {
  const counts = REVIEW_FLAGS.map(
    flag =>
      sql`count(*) FILTER (WHERE ${buildFlagCondition(flag)}) AS "${raw(getFlagCountField(flag))}"`,
  );
  return database.queryRow(sql`
    SELECT ${join(counts)}
    FROM pay_line WHERE company_id = ${companyId} AND pay_run_id = ${payRunId}`);
}

function encodeJsonArray(encodedValues) {
  const comma = Buffer.from(',');
  return Buffer.concat([
    Buffer.from('['),
    ...encodedValues.flatMap(value => [comma, value]).slice(1),
    Buffer.from(']'),
  ]);
}

/** `encodedLines` holds each line as UTF-8 JSON. */
export async function replacePayLines(
  transaction,
  companyId,
  payRunId,
  encodedLines,
) {
  await transaction.queryRows(sql`
    DELETE FROM pay_line WHERE company_id = ${companyId} AND pay_run_id = ${payRunId}`);
  await transaction.queryRows(sql`
    INSERT INTO pay_line (
      id, company_id, pay_run_id,
      employee_id, employee_name, employee_email, base_salary, monthly_allowances,
      monthly_work_days, daily_work_minutes, daily_rate, hourly_rate, proration,
      base, allowances, overtime_pay, claims, claims_over_cap,
      mileage, unpaid_leave_deduction, net, items
    )
    SELECT gen_random_uuid(), ${companyId}, ${payRunId}, line.*
    FROM json_to_recordset(${encodeJsonArray(encodedLines)}) AS line(
      "employeeId" uuid, "employeeName" text, "employeeEmail" text, "baseSalary" numeric, "monthlyAllowances" numeric,
      "monthlyWorkDays" integer, "dailyWorkMinutes" integer, "dailyRate" numeric, "hourlyRate" numeric, proration json,
      base numeric, allowances numeric, "overtimePay" numeric, claims numeric, "claimsOverCap" numeric,
      mileage numeric, "unpaidLeaveDeduction" numeric, net numeric, items json
    )`);
}
