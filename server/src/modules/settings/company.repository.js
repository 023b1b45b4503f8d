import {
  FIRST_VEHICLE_TYPE,
  getFirstVehicleTypeId,
} from '@tallyday/domain/mileage/vehicleType';
import {PERSONAL_SCHEDULE_FIELDS} from '@tallyday/domain/schedules/schedule';
import sql from 'sql-template-tag';
import {
  buildInsert,
  listAssignments,
  listColumns,
} from '../../lib/sqlFragments.js';
import {selectTerms} from '../terms/terms.repository.js';
import {insertEntry} from './catalog.repository.js';
import {buildEntryRow, CATALOGS} from './catalogs.js';

const EDITABLE_FIELDS = [
  'name',
  'currency',
  'currencyDigits',
  'currencySymbol',
  'distanceUnit',
  'terms',
];
const COMPANY_COLUMNS = listColumns('company', [
  'id',
  'createdAt',
  ...EDITABLE_FIELDS,
]);

export function findCompany(database, companyId) {
  return database.queryRow(sql`
    SELECT ${COMPANY_COLUMNS},
      (SELECT terms FROM vehicle_type WHERE id = ${getFirstVehicleTypeId(companyId)}) AS "vehicleTerms"
    FROM company WHERE id = ${companyId}`);
}

export async function insertCompany(transaction, company) {
  await transaction.queryRows(buildInsert('company', company));
  await insertEntry(transaction, company.id, CATALOGS.vehicleTypes, {
    ...buildEntryRow(CATALOGS.vehicleTypes, FIRST_VEHICLE_TYPE),
    id: getFirstVehicleTypeId(company.id),
  });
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

export async function hasTrips(transaction, companyId) {
  const {hasTrip} = await transaction.queryRow(sql`
    SELECT EXISTS (
      SELECT FROM employee JOIN request ON request.employee_id = employee.id
      WHERE employee.company_id = ${companyId} AND type = 'mileage'
    ) AS "hasTrip"`);
  return hasTrip;
}

/** `fractionDigits` is the most decimals in a salary, allowance or category cap. */
export function findCurrencyUsage(transaction, companyId) {
  return transaction.queryRow(sql`
    SELECT
      EXISTS (SELECT FROM pay_run WHERE company_id = ${companyId})
        OR EXISTS (SELECT FROM pay_adjustment WHERE company_id = ${companyId})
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
