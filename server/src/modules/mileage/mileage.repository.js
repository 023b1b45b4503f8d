import {getMonthRange} from '@tallyday/domain/common/dates';
import sql, {empty} from 'sql-template-tag';
import {buildNameCursorCondition, listColumns} from '../../lib/sqlFragments.js';
import {
  buildNameLookup,
  IS_PENDING_OR_APPROVED,
  selectPaySources,
} from '../requests/requestFragments.repository.js';

const PAY_FIELDS = [
  'fromPlace',
  'toPlace',
  'legs',
  'distance',
  'distanceUnit',
  'km',
  'expenses',
  'rate',
  'rateParts',
  'amount',
];

export const TRIP_STORAGE = {
  storedFields: [
    ...PAY_FIELDS,
    'vehicleTypeId',
    'legEndPoints',
    'hasStops',
    'isRoundTrip',
    'odometerStart',
    'odometerEnd',
    'commuteDistance',
  ],
  writeOnlyFields: ['fromKey', 'toKey', 'tariff', 'submissionNumber'],
  derivedColumns: [
    sql`${buildNameLookup('vehicle_type', 'request.vehicle_type_id')} AS "vehicleTypeName"`,
  ],
  monthTotal: {field: 'mileageTotal', column: 'amount'},
  paySources: selectPaySources('mileage', listColumns('request', PAY_FIELDS)),
};

const TOTAL_COLUMNS = sql`count(*) AS "tripCount", coalesce(sum(distance), 0) AS distance,
  coalesce(sum(km), 0) AS km, coalesce(sum(amount), 0) AS amount,
  coalesce(sum(amount) FILTER (WHERE status = 'pending'), 0) AS "pendingAmount"`;

function buildMonthSource(companyId, month) {
  const {startDate, endDate} = getMonthRange(month);
  return sql`request
    WHERE request.company_id = ${companyId} AND type = 'mileage' AND date BETWEEN ${startDate} AND ${endDate}`;
}

/** Returns a row for each of `pending`, `approved`, `paid` and `rejected` that has trips. */
export function findMonthTotals(database, companyId, employeeId, month) {
  return database.queryRows(sql`
    SELECT CASE WHEN pay_run_id IS NULL THEN status ELSE 'paid' END AS "displayStatus", ${TOTAL_COLUMNS}
    FROM ${buildMonthSource(companyId, month)}
      AND employee_id = ${employeeId} AND status IN ('pending', 'approved', 'rejected')
    GROUP BY "displayStatus"`);
}

/** Returns `month` with the totals of the pending and approved trips. */
export function findMonthToDateTotals(database, companyId, employeeId, month) {
  return database.queryRow(sql`
    SELECT ${month}::text AS month, ${TOTAL_COLUMNS}
    FROM ${buildMonthSource(companyId, month)} AND employee_id = ${employeeId} AND ${IS_PENDING_OR_APPROVED}`);
}

function buildTeamCondition(supervisorId) {
  return supervisorId
    ? sql`AND employee_id IN (SELECT id FROM employee WHERE supervisor_id = ${supervisorId})`
    : empty;
}

function buildTeamSource(companyId, {month, supervisorId}) {
  return sql`${buildMonthSource(companyId, month)} AND ${IS_PENDING_OR_APPROVED} ${buildTeamCondition(supervisorId)}`;
}

/** `filter` is `{month, supervisorId}`; a null `supervisorId` means the company. */
export function findTeamTotals(database, companyId, filter) {
  return database.queryRow(
    sql`SELECT ${TOTAL_COLUMNS} FROM ${buildTeamSource(companyId, filter)}`,
  );
}

/** Returns a page of `findTeamTotals` for each person who has trips, by name. */
export function findPersonTotals(database, companyId, filter) {
  return database.queryRows(sql`
    SELECT employee.id, employee.id AS "employeeId", employee.name AS "employeeName", totals.*
    FROM (
      SELECT employee_id, ${TOTAL_COLUMNS} FROM ${buildTeamSource(companyId, filter)} GROUP BY employee_id
    ) totals
    JOIN employee ON employee.id = totals.employee_id ${buildNameCursorCondition('employee', filter.cursor)}
    ORDER BY lower(employee.name), employee.id LIMIT ${filter.limit + 1}`);
}

/** Returns the names that head a statement. */
export function findStatementHeading(database, companyId, employeeId) {
  return database.queryRow(sql`
    SELECT company.name AS "companyName", employee.name AS "employeeName", staff_number AS "staffNumber"
    FROM employee JOIN company ON company.id = employee.company_id
    WHERE company_id = ${companyId} AND employee.id = ${employeeId}`);
}

/** Whether any trip of the company has stops, expenses, a commute, tiers or a second vehicle type. */
export async function hasItemizedTrips(database, companyId) {
  const {isItemized} = await database.queryRow(sql`
    SELECT EXISTS (
      SELECT FROM request WHERE company_id = ${companyId} AND status <> 'draft' AND (
        vehicle_type_id <> company_id OR has_stops OR expenses <> '[]' OR commute_distance > 0 OR tariff IS NOT NULL)
    ) AS "isItemized"`);
  return isItemized;
}
