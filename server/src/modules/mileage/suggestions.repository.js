// What the trip form offers, from one person's own trips.
import sql, {empty} from 'sql-template-tag';
import {IS_PENDING_OR_APPROVED} from '../requests/requestFragments.repository.js';
import {selectLegs, selectMedianDistance} from './legs.repository.js';

const MAX_PLACE_COUNT = 100;
const MAX_KNOWN_DISTANCE_COUNT = 500;
const MAX_STOP_COUNT = 500;
const LATEST_TRIP_COUNT = 20;

// About 110 m of latitude, which is within the radius that names a stop.
const STOP_GRID_DIGITS = 3;

const LATEST_FIRST = sql`date DESC, submission_number DESC NULLS LAST, submitted_at DESC, id DESC`;
const LATEST_LEG_FIRST = sql`date DESC, request_id DESC, position DESC`;

function buildOwnTripSource({companyId, id}) {
  return sql`request
    WHERE company_id = ${companyId} AND employee_id = ${id} AND type = 'mileage' AND ${IS_PENDING_OR_APPROVED}`;
}

/**
 * Returns routes with the names and purpose of their latest trip. The distances are
 * those of the latest approved trip, if any, and `medianDistance` is that of the
 * approved legs between the two places of a route without stops.
 */
export function findRoutes(database, actor, {cursor, limit}) {
  const orderClause = sql`ORDER BY trip_count DESC, last_date DESC, from_key DESC, to_key DESC`;
  const isOnRoute = sql`employee_id = ${actor.id} AND from_key = route.from_key AND to_key = route.to_key`;
  const isApprovedBetweenPlaces = sql`status = 'approved'
    AND (from_key, to_key) IN ((route.from_key, route.to_key), (route.to_key, route.from_key))`;
  return database.queryRows(sql`
    SELECT latest.from_place AS "fromPlace", latest.to_place AS "toPlace", latest.reason AS purpose,
      usual.legs, usual.distance, usual.is_round_trip AS "isRoundTrip", usual.commute_distance AS "commuteDistance",
      (SELECT ${selectMedianDistance()} FROM (${selectLegs(actor.id, isApprovedBetweenPlaces)}) leg) AS "medianDistance",
      trip_count AS "tripCount", json_build_array(trip_count, last_date, from_key, to_key) AS "sortKeys"
    FROM (
      SELECT count(*) AS trip_count, max(date) AS last_date, from_key, to_key,
        coalesce(max(date) FILTER (WHERE status = 'approved'), max(date)) AS usual_date
      FROM request
      WHERE company_id = ${actor.companyId} AND employee_id = ${actor.id}
        AND from_key IS NOT NULL AND ${IS_PENDING_OR_APPROVED}
      GROUP BY from_key, to_key
      ${cursor ? sql`HAVING (count(*), max(date), from_key, to_key) < (${cursor[0]}, ${cursor[1]}, ${cursor[2]}, ${cursor[3]})` : empty}
      ${orderClause} LIMIT ${limit + 1}
    ) route, LATERAL (
      SELECT from_place, to_place, reason FROM request
      WHERE ${isOnRoute} AND ${IS_PENDING_OR_APPROVED} AND date = last_date
      ORDER BY ${LATEST_FIRST} LIMIT 1
    ) latest, LATERAL (
      SELECT legs, distance, is_round_trip, commute_distance FROM request
      WHERE ${isOnRoute} AND ${IS_PENDING_OR_APPROVED} AND date = usual_date
      ORDER BY status = 'approved' DESC, ${LATEST_FIRST} LIMIT 1
    ) usual
    ${orderClause}`);
}

/** Returns the places of a person's trips, most used first, as last spelled. */
export async function findPlaces(database, actor) {
  const rows = await database.queryRows(sql`
    SELECT (array_agg(place.name ORDER BY ${LATEST_LEG_FIRST}))[1] AS name
    FROM (${selectLegs(actor.id, IS_PENDING_OR_APPROVED)}) leg,
      LATERAL (VALUES (from_key, from_place), (to_key, to_place)) place (key, name)
    GROUP BY place.key
    ORDER BY count(*) DESC, max(date) DESC, place.key LIMIT ${MAX_PLACE_COUNT}`);
  return rows.map(row => row.name);
}

/** Returns, for each pair of `placeKeys`, the median of the approved legs in either direction, else the latest. */
export function findKnownDistances(database, actor) {
  return database.queryRows(sql`
    SELECT ARRAY[least(from_key, to_key), greatest(from_key, to_key)] AS "placeKeys",
      bool_or(status = 'approved') AS "isApproved",
      round(coalesce(
        ${selectMedianDistance(sql`status = 'approved'`)},
        (array_agg(distance ORDER BY ${LATEST_LEG_FIRST}))[1]
      ), 2) AS distance
    FROM (${selectLegs(actor.id, IS_PENDING_OR_APPROVED)}) leg
    GROUP BY "placeKeys" ORDER BY max(date) DESC, "placeKeys" LIMIT ${MAX_KNOWN_DISTANCE_COUNT}`);
}

/** Returns the `{name, lat, lng}` of recorded stops, latest first, one for each grid cell. */
export function findStops(database, actor) {
  return database.queryRows(sql`
    SELECT name, lat, lng FROM (
      SELECT DISTINCT ON (cell) legs -> (position::integer - 1) ->> 'toPlace' AS name, lat, lng, trip_index,
        ARRAY[round(lat, ${STOP_GRID_DIGITS}), round(lng, ${STOP_GRID_DIGITS})] AS cell
      FROM (
        SELECT legs, leg_end_points, row_number() OVER (ORDER BY ${LATEST_FIRST}) AS trip_index
        FROM ${buildOwnTripSource(actor)} AND leg_end_points <> '[]'
      ) trip,
        jsonb_array_elements(leg_end_points) WITH ORDINALITY end_point (value, position),
        LATERAL (SELECT (value ->> 'lat')::numeric, (value ->> 'lng')::numeric) point (lat, lng)
      WHERE lat IS NOT NULL
      ORDER BY cell, trip_index, position DESC
    ) stop
    ORDER BY trip_index, name LIMIT ${MAX_STOP_COUNT}`);
}

/** Returns the last trips submitted, latest first. */
export function findLatestTrips(database, actor) {
  return database.queryRows(sql`
    SELECT id, idempotency_key AS "idempotencyKey", reason AS purpose, vehicle_type_id AS "vehicleTypeId"
    FROM ${buildOwnTripSource(actor)}
    ORDER BY submission_number DESC NULLS LAST, submitted_at DESC LIMIT ${LATEST_TRIP_COUNT}`);
}

/**
 * Returns the last `{vehicleTypeId, date, reading}` of each type, drafts included.
 * The latest date comes first, so a change of vehicle takes effect at once.
 */
export function findOdometers(database, actor, firstVehicleTypeId) {
  return database.queryRows(sql`
    SELECT DISTINCT ON ("vehicleTypeId") * FROM (
      SELECT coalesce(vehicle_type_id, ${firstVehicleTypeId}) AS "vehicleTypeId",
        coalesce(date, created_at::date) AS date, odometer_end AS reading
      FROM request
      WHERE company_id = ${actor.companyId} AND employee_id = ${actor.id}
        AND odometer_end IS NOT NULL AND (status = 'draft' OR ${IS_PENDING_OR_APPROVED})
    ) odometer
    ORDER BY "vehicleTypeId", date DESC, reading DESC`);
}
