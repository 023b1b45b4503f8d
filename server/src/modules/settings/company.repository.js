import {PERSONAL_SCHEDULE_FIELDS} from '@tallyday/domain/schedules/schedule';
import sql from 'sql-template-tag';
import {
  buildInsert,
  listAssignments,
  listColumns,
} from '../../lib/sqlFragments.js';
import {selectTerms} from '../terms/terms.repository.js';

const EDITABLE_FIELDS = [
  'name',
  'currency',
  'currencyDigits',
  'currencySymbol',
  'terms',
];
const COMPANY_COLUMNS = listColumns('company', [
  'id',
  'createdAt',
  ...EDITABLE_FIELDS,
]);

export function findCompany(database, companyId) {
  return database.queryRow(
    sql`SELECT ${COMPANY_COLUMNS} FROM company WHERE id = ${companyId}`,
  );
}

export async function insertCompany(transaction, company) {
  await transaction.queryRows(buildInsert('company', company));
}

export async function updateCompany(transaction, companyId, company) {
  await transaction.queryRows(sql`
    UPDATE company SET ${listAssignments(company, EDITABLE_FIELDS)}
    WHERE id = ${companyId}`);
}

/** Former employees count too: a pay run can still owe them overtime. */
export async function findDistinctScheduleTerms(transaction, companyId) {
  const rows = await transaction.queryRows(sql`
    SELECT DISTINCT ${selectTerms('employee', PERSONAL_SCHEDULE_FIELDS)} AS terms
    FROM employee WHERE company_id = ${companyId}`);
  return rows.map(row => row.terms);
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
          SELECT max(min_scale((entry ->> 'value')::numeric))
          FROM employee, jsonb_array_elements((terms -> 'baseSalary') || (terms -> 'monthlyAllowances')) entry
          WHERE company_id = ${companyId}
        ),
        (
          SELECT max(min_scale(cap_per_claim))
          FROM claim_category WHERE company_id = ${companyId} AND NOT is_archived
        )
      ) AS "fractionDigits"`);
}
