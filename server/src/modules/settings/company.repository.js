import sql from 'sql-template-tag';
import {
  buildInsert,
  listAssignments,
  listColumns,
} from '../../lib/sqlFragments.js';

const EDITABLE_FIELDS = [
  'name',
  'currency',
  'currencyDigits',
  'currencySymbol',
  'timeZone',
  'schedules',
  'breakMinutes',
  'otMultiplierWeekday',
  'otMultiplierRestDay',
  'otMultiplierHoliday',
  'mileageRate',
  'monthlyWorkDays',
  'monthlyClaimCap',
];
const COMPANY_COLUMNS = listColumns('company', [
  'id',
  'createdAt',
  ...EDITABLE_FIELDS,
]);

function serializeCompany(company) {
  return {...company, schedules: JSON.stringify(company.schedules)};
}

export function findCompany(database, companyId) {
  return database.queryRow(
    sql`SELECT ${COMPANY_COLUMNS} FROM company WHERE id = ${companyId}`,
  );
}

export async function insertCompany(transaction, company) {
  await transaction.queryRows(
    buildInsert('company', serializeCompany(company)),
  );
}

export async function updateCompany(transaction, companyId, company) {
  await transaction.queryRows(sql`
    UPDATE company SET ${listAssignments(serializeCompany(company), EDITABLE_FIELDS)}
    WHERE id = ${companyId}`);
}

/** Former employees count too: a pay run can still owe them overtime. */
export async function findCurrentScheduleOverrides(transaction, companyId) {
  const rows = await transaction.queryRows(sql`
    SELECT DISTINCT (schedule_overrides -> -1) - 'effectiveDate' AS override
    FROM employee WHERE company_id = ${companyId}`);
  return rows.map(row => row.override);
}

/** `fractionDigits` is the most decimals in a salary, allowance or category cap. */
export function findCurrencyUsage(transaction, companyId) {
  return transaction.queryRow(sql`
    SELECT
      EXISTS (SELECT FROM pay_run WHERE company_id = ${companyId})
        OR EXISTS (SELECT FROM request WHERE company_id = ${companyId} AND amount IS NOT NULL)
        AS "isCurrencyLocked",
      greatest(
        (
          SELECT max(greatest(min_scale(base_salary), min_scale(monthly_allowances)))
          FROM employee WHERE company_id = ${companyId}
        ),
        (
          SELECT max(min_scale(cap_per_claim))
          FROM claim_category WHERE company_id = ${companyId} AND NOT is_archived
        )
      ) AS "fractionDigits"`);
}
