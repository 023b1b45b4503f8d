import sql, {empty} from 'sql-template-tag';

/**
 * Selects the legs of an employee's submitted trips that meet `condition`, each
 * with its one-way `distance`. `suffix` applies to the trips with stops and to
 * those without, separately.
 */
export function selectLegs(employeeId, condition, suffix = empty) {
  return sql`(
    SELECT * FROM (
      SELECT id AS request_id, 1 AS position, status, date, from_key, to_key, from_place, to_place,
        CASE WHEN is_round_trip THEN distance * 0.5 ELSE distance END AS distance
      FROM request WHERE employee_id = ${employeeId} AND from_key IS NOT NULL AND NOT has_stops
    ) direct_trip WHERE ${condition} ${suffix}
  ) UNION ALL (
    SELECT request_id, position::integer, status, date, from_key, to_key, from_place, to_place, distance
    FROM trip_leg WHERE employee_id = ${employeeId} AND ${condition} ${suffix}
  )`;
}

/**
 * The median `distance` of the legs that meet `condition`. It has at most 4
 * decimals, so rounding to them removes the floating-point error of `percentile_cont`.
 */
export function selectMedianDistance(condition = sql`true`) {
  return sql`round((percentile_cont(0.5) WITHIN GROUP (ORDER BY distance) FILTER (WHERE ${condition}))::numeric, 4)`;
}

/** Stores the keyed `legs` of `trip` with its current status. */
export async function saveLegs(transaction, trip, legs) {
  const rows = legs.map((leg, index) => ({...leg, position: index + 1}));
  await transaction.queryRows(sql`
    INSERT INTO trip_leg (
      company_id, request_id, employee_id, status, date, position, from_key, to_key, from_place, to_place, distance)
    SELECT ${trip.companyId}, ${trip.id}, ${trip.employeeId}, ${trip.status}, ${trip.date}, leg.*
    FROM json_to_recordset(${JSON.stringify(rows)}) AS leg(
      position smallint, "fromKey" text, "toKey" text, "fromPlace" text, "toPlace" text, distance numeric)
    ON CONFLICT (request_id, position) DO UPDATE SET status = excluded.status`);
}
