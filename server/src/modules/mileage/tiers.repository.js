import {isInRange} from '@tallyday/domain/common/dates';
import sql from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';
import {IS_PENDING_OR_APPROVED} from '../requests/requestFragments.repository.js';

const MAX_PERIOD_DAYS = 366;

const REPRICING_COLUMNS = listColumns('request', [
  'id',
  'status',
  'date',
  'fromPlace',
  'toPlace',
  'legs',
  'distance',
  'commuteDistance',
  'expenses',
  'tariff',
  'rateParts',
  'amount',
]);

/** Returns a trip's vehicle type with the next `submissionNumber`, or undefined for an unknown or deleted type. */
export function findPricingInput(transaction, {companyId, vehicleTypeId}) {
  return transaction.queryRow(sql`
    SELECT ${listColumns('vehicle_type', ['name', 'resetPeriod', 'yearStart', 'terms'])},
      nextval('trip_submission_number') AS "submissionNumber"
    FROM vehicle_type WHERE company_id = ${companyId} AND id = ${vehicleTypeId} AND NOT is_archived`);
}

/** Adds `distance` and `openingDistance` to each `{vehicleTypeId, startDate, endDate}` of `periods`. */
export function findPeriodTotals(database, {companyId, employeeId}, periods) {
  const isInPeriod = sql`company_id = ${companyId} AND employee_id = ${employeeId}
    AND vehicle_type_id = "vehicleTypeId" AND date BETWEEN "startDate" AND "endDate"`;
  return database.queryRows(sql`
    SELECT period.*, opening.total AS "openingDistance", opening.total + claimed.total AS distance
    FROM json_to_recordset(${JSON.stringify(periods)}) AS period("vehicleTypeId" uuid, "startDate" date, "endDate" date),
      LATERAL (SELECT coalesce(sum(distance), 0) FROM opening_distance WHERE ${isInPeriod}) opening (total),
      LATERAL (
        SELECT coalesce(sum(distance - coalesce(commute_distance, 0)), 0) FROM request
        WHERE ${isInPeriod} AND type = 'mileage' AND ${IS_PENDING_OR_APPROVED}
      ) claimed (total)`);
}

function buildScopeCondition({companyId, employeeId, vehicleTypeId}) {
  return sql`company_id = ${companyId} AND employee_id = ${employeeId} AND vehicle_type_id = ${vehicleTypeId}`;
}

export function findOpeningDistances(database, scope) {
  return database.queryRows(
    sql`SELECT date, distance FROM opening_distance WHERE ${buildScopeCondition(scope)}`,
  );
}

/**
 * Returns, in submission order, the trips whose `tariff` covers `scope.date`, and
 * with a null `tariff` the others that count towards their tiers.
 */
export async function findCountedTrips(database, scope) {
  const {date} = scope;
  const isCounted = sql`${buildScopeCondition(scope)} AND ${IS_PENDING_OR_APPROVED}`;
  const trips = await database.queryRows(sql`
    SELECT ${REPRICING_COLUMNS}
    FROM (
      SELECT min("startDate"), max("endDate")
      FROM request, jsonb_to_record(tariff) AS period("startDate" date, "endDate" date)
      WHERE ${isCounted} AND tariff IS NOT NULL
        AND date > ${date}::date - ${MAX_PERIOD_DAYS}::integer AND ${date} BETWEEN "startDate" AND "endDate"
    ) span (first_date, last_date), request
    WHERE ${isCounted} AND type = 'mileage' AND date BETWEEN first_date AND last_date
    ORDER BY submission_number NULLS FIRST`);
  const isAffected = ({tariff}) => tariff && isInRange(tariff, date);
  return trips.map(trip => (isAffected(trip) ? trip : {...trip, tariff: null}));
}

/** `prices` are results of `priceTrip`, each with the `id` of its trip. */
export async function updatePrices(transaction, companyId, prices) {
  await transaction.queryRows(sql`
    UPDATE request SET rate = price.rate, rate_parts = "rateParts", amount = price.amount
    FROM json_to_recordset(${JSON.stringify(prices)}) AS price(id uuid, rate numeric, "rateParts" jsonb, amount numeric)
    WHERE company_id = ${companyId} AND request.id = price.id`);
}

/** Replaces the opening distances within `period` by `opening`, or by none if its `distance` is 0. */
export async function replaceOpeningDistance(transaction, opening, period) {
  const {companyId, employeeId, vehicleTypeId, date, distance} = opening;
  await Promise.all([
    transaction.queryRows(sql`
      DELETE FROM opening_distance
      WHERE ${buildScopeCondition(opening)} AND date BETWEEN ${period.startDate} AND ${period.endDate}`),
    distance > 0 &&
      transaction.queryRows(sql`
        INSERT INTO opening_distance (company_id, employee_id, vehicle_type_id, date, distance)
        VALUES (${companyId}, ${employeeId}, ${vehicleTypeId}, ${date}, ${distance})`),
  ]);
}
