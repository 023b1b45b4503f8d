import sql from 'sql-template-tag';
import {LEAVE_DAY_LENGTH} from '../leave/leaveBalances.repository.js';
import {IS_PENDING_OR_APPROVED} from '../requests/requestFragments.repository.js';
import {selectTerm} from '../terms/terms.repository.js';

function buildOdometerOverlap(employeeId, {odometerStart, odometerEnd}) {
  return odometerStart === null
    ? sql`false`
    : sql`EXISTS (
        SELECT FROM request
        WHERE employee_id = ${employeeId} AND ${IS_PENDING_OR_APPROVED}
          AND odometer_end > ${odometerStart} AND odometer_start < ${odometerEnd}
      )`;
}

/**
 * Returns the `rate` and `currencyDigits` in force, and the `history` of
 * `listMileageWarnings`. A median of one-way distances has at most 4 decimals,
 * so rounding to them removes the floating-point error of `percentile_cont`.
 */
export function findTripHistory(transaction, trip, {fromKey, toKey}) {
  const {companyId, employeeId, date} = trip;
  const selectApprovedTrips = (originKey, destinationKey) => sql`
    SELECT km, is_round_trip FROM request
    WHERE employee_id = ${employeeId} AND from_key = ${originKey} AND to_key = ${destinationKey}
      AND status = 'approved'`;
  return transaction.queryRow(sql`
    SELECT coalesce(
        (SELECT ${selectTerm('vehicle_type', 'tiers', date)}::jsonb #>> '{0,rate}' FROM vehicle_type WHERE id = company.id),
        ${selectTerm('company', 'mileageRate', date)}
      )::numeric AS rate,
      currency_digits AS "currencyDigits", route.*,
      EXISTS (
        SELECT FROM request
        WHERE employee_id = ${employeeId} AND from_key = ${fromKey} AND to_key = ${toKey}
          AND ${IS_PENDING_OR_APPROVED} AND date = ${date}
      ) AS "isDuplicate",
      ${buildOdometerOverlap(employeeId, trip)} AS "hasOdometerOverlap",
      (
        SELECT coalesce(sum(${LEAVE_DAY_LENGTH}), 0) = 1 FROM leave_day
        WHERE employee_id = ${employeeId} AND date = ${date} AND is_approved
      ) AS "isOnLeave"
    FROM company, (
      SELECT count(*) AS "routeTripCount",
        round(percentile_cont(0.5) WITHIN GROUP (
          ORDER BY CASE WHEN is_round_trip THEN km * 0.5 ELSE km END
        )::numeric, 4) AS "medianKm"
      FROM (
        ${selectApprovedTrips(fromKey, toKey)}
        UNION ALL
        ${selectApprovedTrips(toKey, fromKey)} AND from_key <> to_key
      ) approved_trip
    ) route
    WHERE company.id = ${companyId}`);
}
