import {PAY_AMOUNT_FIELDS} from '@tallyday/domain/pay/payLine';
import {
  getFlagCountField,
  REVIEW_FLAG_CONDITIONS,
  REVIEW_FLAGS,
} from '@tallyday/domain/pay/reviewFlags';
import sql, {empty, join, raw} from 'sql-template-tag';
import {v5 as createNameBasedId} from 'uuid';
import {
  buildSearchCondition,
  getColumnName,
  listColumns,
} from '../../lib/sqlFragments.js';

const CALCULATED_FIELDS_BY_TYPE = {
  uuid: ['employeeId'],
  text: ['employeeName', 'employeeEmail', 'staffNumber'],
  integer: ['monthlyWorkDays', 'dailyWorkMinutes'],
  numeric: [
    'baseSalary',
    'monthlyAllowances',
    'dailyRate',
    'hourlyRate',
    ...PAY_AMOUNT_FIELDS,
  ],
  boolean: ['isShortfallOwed'],
  json: [
    'proration',
    'salaryParts',
    'items',
    'itemRates',
    'correctionItems',
    'adjustmentItems',
  ],
};
const CALCULATED_FIELDS = Object.values(CALCULATED_FIELDS_BY_TYPE).flat();

const LINE_COLUMNS = listColumns('pay_line', [
  'id',
  'payRunId',
  ...CALCULATED_FIELDS,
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

function buildLineSelect(companyId) {
  return sql`
    SELECT ${LINE_COLUMNS}, ${RUN_COLUMNS}, locked_at AS "publishedAt"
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
  {search, flag, cursor, rowCount},
) {
  return database.queryRows(sql`
    ${buildLineSelect(companyId)} AND pay_run_id = ${payRunId}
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

/** Returns a Map from employee id to the id of their line in a run. */
export async function findLineIds(transaction, {id, companyId}) {
  const rows = await transaction.queryRows(sql`
    SELECT employee_id AS "employeeId", id FROM pay_line WHERE company_id = ${companyId} AND pay_run_id = ${id}`);
  return new Map(rows.map(row => [row.employeeId, row.id]));
}

/**
 * Returns lines in the order of their employee ids. Statistics lack a new run, so
 * a lookup by run and employee, instead of `lineIds`, scans the run once per line.
 */
export function findLinesByIds(transaction, companyId, lineIds) {
  return transaction.queryRows(sql`
    SELECT line.* FROM unnest(${lineIds}::uuid[]) line_id,
      LATERAL (${buildLineSelect(companyId)} AND pay_line.id = line_id LIMIT 1) line
    ORDER BY "employeeId"`);
}

/** Returns a run's `totals` of each amount, and its `flagCounts`. */
export function summarizePayLines(database, {id, companyId}) {
  const totals = PAY_AMOUNT_FIELDS.map(field =>
    raw(`'${field}', coalesce(sum(${getColumnName(field)}), 0)`),
  );
  const counts = REVIEW_FLAGS.map(
    flag =>
      sql`'${raw(getFlagCountField(flag))}', count(*) FILTER (WHERE ${buildFlagCondition(flag)})`,
  );
  return database.queryRow(sql`
    SELECT json_build_object(${join(totals)}) AS totals, json_build_object(${join(counts)}) AS "flagCounts"
    FROM pay_line WHERE company_id = ${companyId} AND pay_run_id = ${id}`);
}

export async function deletePayLines(transaction, {id, companyId}) {
  await transaction.queryRows(sql`
    DELETE FROM pay_line WHERE company_id = ${companyId} AND pay_run_id = ${id}`);
}

/** A line's id is a name-based UUID of its run and its employee, so a rerun keeps it. */
export async function insertPayLines(transaction, {id, companyId}, lines) {
  const columns = CALCULATED_FIELDS.map(getColumnName);
  const definitions = Object.entries(CALCULATED_FIELDS_BY_TYPE).flatMap(
    ([type, fields]) => fields.map(field => `"${field}" ${type}`),
  );
  const rows = lines.map(line => ({
    ...line,
    id: createNameBasedId(line.employeeId, id),
  }));
  await transaction.queryRows(sql`
    INSERT INTO pay_line (company_id, pay_run_id, id, ${raw(columns.join())})
    SELECT ${companyId}, ${id}, line.*
    FROM json_to_recordset(${JSON.stringify(rows)}) AS line (id uuid, ${raw(definitions.join())})`);
}
