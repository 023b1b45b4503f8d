import {mergeObjects} from '@tallyday/domain/common/collections';
import {listRouteLegs} from '@tallyday/domain/mileage/legs';
import {listMileageWarnings} from '@tallyday/domain/mileage/warnings';
import sql from 'sql-template-tag';
import {listColumns, selectJsonRows} from '../../lib/sqlFragments.js';
import {SUBJECT_LEAVE_PART} from '../attendance/requestEvidence.repository.js';
import {IS_PENDING_OR_APPROVED} from '../requests/requestFragments.repository.js';
import {selectLegs, selectMedianDistance} from './legs.repository.js';

const TRIP_FIELDS = [
  'fromPlace',
  'toPlace',
  'legs',
  'distance',
  'distanceUnit',
  'isRoundTrip',
  'odometerStart',
  'odometerEnd',
];

const OWNER_ID = sql`subject.employee_id`;
const IS_SAME_DIRECTION = sql`from_key = leg.from_key AND to_key = leg.to_key`;
const IS_REVERSED = sql`from_key = leg.to_key AND to_key = leg.from_key AND leg.from_key <> leg.to_key`;

// The limit bounds the cost on a route that has been driven for years.
const selectApprovedLegs = condition =>
  selectLegs(
    OWNER_ID,
    sql`${condition} AND status = 'approved'`,
    sql`ORDER BY date DESC LIMIT 100`,
  );

const DUPLICATE_LEGS = selectLegs(
  OWNER_ID,
  sql`${IS_SAME_DIRECTION} AND ${IS_PENDING_OR_APPROVED} AND date = subject.date AND request_id <> subject.id`,
);

const LEG_HISTORIES = selectJsonRows(sql`
  SELECT EXISTS (SELECT FROM (${DUPLICATE_LEGS}) duplicate) AS "isDuplicate", route.*
  FROM (
    SELECT 1 AS position, subject.from_key, subject.to_key WHERE NOT subject.has_stops
    UNION ALL
    SELECT position, from_key, to_key FROM trip_leg WHERE subject.has_stops AND request_id = subject.id
  ) leg, LATERAL (
    SELECT count(*) AS "routeTripCount", ${selectMedianDistance()} AS "medianDistance"
    FROM (${selectApprovedLegs(IS_SAME_DIRECTION)} UNION ALL ${selectApprovedLegs(IS_REVERSED)}) approved_leg
  ) route
  ORDER BY leg.position`);

const HAS_ODOMETER_OVERLAP = sql`subject.odometer_start IS NOT NULL AND EXISTS (
  SELECT FROM request
  WHERE employee_id = ${OWNER_ID} AND vehicle_type_id = subject.vehicle_type_id AND ${IS_PENDING_OR_APPROVED}
    AND odometer_end > subject.odometer_start AND odometer_start < subject.odometer_end AND id <> subject.id)`;

/** Compares a trip with its owner's other trips and leave; see requests/warnings.service.js. */
export const tripHistoryCheck = {
  columns: sql`${listColumns('subject', TRIP_FIELDS)}, ${LEG_HISTORIES} AS "legHistories",
    ${HAS_ODOMETER_OVERLAP} AS "hasOdometerOverlap", ${SUBJECT_LEAVE_PART} = 'full' AS "isOnLeave"`,
  listWarnings: ({legHistories, hasOdometerOverlap, isOnLeave, ...trip}) =>
    listMileageWarnings(trip, {
      hasOdometerOverlap,
      isOnLeave,
      legs: listRouteLegs(trip).map((leg, index) =>
        mergeObjects(leg, legHistories[index]),
      ),
    }),
};
