import {getMonthRange} from '@tallyday/domain/common/dates';
import sql, {empty} from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';
import {
  IS_PENDING_OR_APPROVED,
  selectPaySources,
} from '../requests/requestFragments.repository.js';

const PAY_FIELDS = ['fromPlace', 'toPlace', 'km', 'rate', 'amount'];

export const TRIP_STORAGE = {
  storedFields: [...PAY_FIELDS, 'isRoundTrip', 'odometerStart', 'odometerEnd'],
  writeOnlyFields: ['fromKey', 'toKey'],
  monthTotal: {field: 'mileageTotal', column: 'amount'},
  paySources: selectPaySources('mileage', listColumns('request', PAY_FIELDS)),
};

const MAX_SUGGESTED_PLACE_COUNT = 100;

function buildMonthSource(companyId, employeeId, month) {
  const {startDate, endDate} = getMonthRange(month);
  return sql`request
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND type = 'mileage'
      AND date BETWEEN ${startDate} AND ${endDate}`;
}

/** Returns a row for each of `pending`, `approved`, `paid` and `rejected` that has trips. */
export function findMonthTotals(database, companyId, employeeId, month) {
  return database.queryRows(sql`
    SELECT CASE WHEN pay_run_id IS NULL THEN status ELSE 'paid' END AS "displayStatus",
      count(*) AS "tripCount", sum(km) AS km, sum(amount) AS amount
    FROM ${buildMonthSource(companyId, employeeId, month)} AND status IN ('pending', 'approved', 'rejected')
    GROUP BY "displayStatus"`);
}

/** Returns `{month, tripCount, km}` of the pending and approved trips. */
export function findMonthToDateTotals(database, companyId, employeeId, month) {
  return database.queryRow(sql`
    SELECT ${month}::text AS month, count(*) AS "tripCount", coalesce(sum(km), 0) AS km
    FROM ${buildMonthSource(companyId, employeeId, month)} AND ${IS_PENDING_OR_APPROVED}`);
}

/**
 * Builds a FROM item with each distinct `route` of an employee and its `latest`
 * trip. `suffix` follows the GROUP BY clause of the routes.
 */
function buildRouteSource(companyId, employeeId, suffix = empty) {
  return sql`(
    SELECT count(*) AS trip_count, max(date) AS last_date, from_key, to_key FROM request
    WHERE company_id = ${companyId} AND employee_id = ${employeeId}
      AND from_key IS NOT NULL AND ${IS_PENDING_OR_APPROVED}
    GROUP BY from_key, to_key ${suffix}
  ) route, LATERAL (
    SELECT from_place, to_place, km, is_round_trip, reason, submitted_at, id FROM request
    WHERE employee_id = ${employeeId} AND from_key = route.from_key AND to_key = route.to_key
      AND ${IS_PENDING_OR_APPROVED} AND date = route.last_date
    ORDER BY submitted_at DESC, id DESC LIMIT 1
  ) latest`;
}

export function findRoutes(database, companyId, employeeId, {cursor, limit}) {
  const orderClause = sql`ORDER BY trip_count DESC, last_date DESC, from_key DESC, to_key DESC`;
  const pageClause = sql`
    ${cursor ? sql`HAVING (count(*), max(date), from_key, to_key) < (${cursor[0]}, ${cursor[1]}, ${cursor[2]}, ${cursor[3]})` : empty}
    ${orderClause} LIMIT ${limit + 1}`;
  return database.queryRows(sql`
    SELECT from_place AS "fromPlace", to_place AS "toPlace", km, is_round_trip AS "isRoundTrip",
      reason AS purpose, trip_count AS "tripCount",
      json_build_array(trip_count, last_date, from_key, to_key) AS "sortKeys"
    FROM ${buildRouteSource(companyId, employeeId, pageClause)} ${orderClause}`);
}

/** Returns the places of an employee's trips, most used first, as last spelled. */
export async function findPlaces(database, companyId, employeeId) {
  const rows = await database.queryRows(sql`
    SELECT (array_agg(place.name ORDER BY last_date DESC, submitted_at DESC, id DESC))[1] AS name
    FROM ${buildRouteSource(companyId, employeeId)},
      LATERAL (VALUES (from_key, from_place), (to_key, to_place)) place (key, name)
    GROUP BY place.key
    ORDER BY sum(trip_count) DESC, max(last_date) DESC, place.key LIMIT ${MAX_SUGGESTED_PLACE_COUNT}`);
  return rows.map(row => row.name);
}

/** The latest date comes first, so a change of vehicle takes effect at once. */
export async function findLastOdometer(database, companyId, employeeId) {
  const trip = await database.queryRow(sql`
    SELECT odometer_end AS "odometerEnd" FROM request
    WHERE company_id = ${companyId} AND employee_id = ${employeeId}
      AND odometer_end IS NOT NULL AND ${IS_PENDING_OR_APPROVED}
    ORDER BY date DESC, odometer_end DESC LIMIT 1`);
  return trip?.odometerEnd ?? null;
}
