import sql from 'sql-template-tag';
import {LEAVE_DAY_LENGTH} from '../leave/leaveBalances.repository.js';
import {IS_PENDING_OR_APPROVED} from '../requests/requestFragments.repository.js';
import {selectLegs, selectMedianDistance} from './legs.repository.js';

// Bounds the cost of a submission on a route that has been driven for years.
const LATEST_LEGS_CLAUSE = sql`ORDER BY date DESC LIMIT 100`;

function buildOdometerOverlap(trip) {
  const {id, employeeId, vehicleTypeId, odometerStart, odometerEnd} = trip;
  return odometerStart === null
    ? sql`false`
    : sql`EXISTS (
        SELECT FROM request
        WHERE employee_id = ${employeeId} AND vehicle_type_id = ${vehicleTypeId} AND ${IS_PENDING_OR_APPROVED}
          AND odometer_end > ${odometerStart} AND odometer_start < ${odometerEnd} AND id <> ${id}
      )`;
}

function buildLegColumns({id, employeeId, date}, {fromKey, toKey}) {
  const isDuplicate = sql`from_key = ${fromKey} AND to_key = ${toKey}
    AND ${IS_PENDING_OR_APPROVED} AND date = ${date} AND request_id <> ${id}`;
  return sql`EXISTS (SELECT FROM (${selectLegs(employeeId, isDuplicate)}) duplicate) AS "isDuplicate",
    count(*) AS "routeTripCount", ${selectMedianDistance()} AS "medianDistance"`;
}

function buildTripColumns(trip) {
  const {employeeId, date} = trip;
  return sql`${buildOdometerOverlap(trip)} AS "hasOdometerOverlap", (
    SELECT coalesce(sum(${LEAVE_DAY_LENGTH}), 0) = 1 FROM leave_day
    WHERE employee_id = ${employeeId} AND date = ${date} AND is_approved
  ) AS "isOnLeave"`;
}

function buildApprovedLegSource(employeeId, {fromKey, toKey}) {
  const selectDirection = condition =>
    selectLegs(
      employeeId,
      sql`${condition} AND status = 'approved'`,
      LATEST_LEGS_CLAUSE,
    );
  return sql`(
    ${selectDirection(sql`from_key = ${fromKey} AND to_key = ${toKey}`)}
    UNION ALL
    ${selectDirection(sql`from_key = ${toKey} AND to_key = ${fromKey} AND ${fromKey !== toKey}`)}
  ) approved_leg`;
}

/** Returns the `history` of `listMileageWarnings`, with one statement for each of the keyed `legs`. */
export async function findTripHistory(transaction, trip, legs) {
  const rows = await Promise.all(
    legs.map((leg, index) =>
      transaction.queryRow(sql`
        SELECT ${buildLegColumns(trip, leg)}, ${index === 0 ? buildTripColumns(trip) : sql`NULL`}
        FROM ${buildApprovedLegSource(trip.employeeId, leg)}`),
    ),
  );
  const [{hasOdometerOverlap, isOnLeave}] = rows;
  return {
    hasOdometerOverlap,
    isOnLeave,
    legs: legs.map((leg, index) => ({...leg, ...rows[index]})),
  };
}
