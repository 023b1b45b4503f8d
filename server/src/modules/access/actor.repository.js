import sql from 'sql-template-tag';
import {listColumns, selectJsonRows} from '../../lib/sqlFragments.js';

const ACTOR_COLUMNS = sql`
  ${listColumns('employee', ['id', 'companyId', 'name', 'role', 'supervisorId'])},
  ${listColumns('company', ['currencyDigits', 'currencySymbol', 'distanceUnit', 'termsVersion'])},
  company.terms -> 'timeZone' AS "timeZoneHistory",
  (
    SELECT min(leaver.termination_date) FROM employee leaver
    WHERE leaver.company_id = company.id AND leaver.active AND leaver.termination_date IS NOT NULL
  ) AS "earliestLastDay",
  ${selectJsonRows(sql`
    SELECT ${listColumns('delegation', ['employeeId', 'startDate', 'endDate'])}
    FROM delegation WHERE delegate_id = employee.id`)} AS "receivedDelegations"`;

/** Returns the actor of a change that happens to `employeeId` without a caller. */
export function findEmployeeActor(database, employeeId) {
  return database.queryRow(sql`
    SELECT ${ACTOR_COLUMNS} FROM employee JOIN company ON company.id = employee.company_id
    WHERE employee.id = ${employeeId}`);
}

/** Returns the actor of each of `sessionIds`, or null for a revoked session. */
export async function findSessionActors(database, sessionIds) {
  // The subquery and LIMIT keep this on one cached plan of index lookups.
  const rows = await database.queryJsonRows(sql`
    SELECT actor.* FROM unnest((SELECT ${sessionIds}::uuid[])) session_id, LATERAL (
      SELECT session_id AS "sessionId", ${ACTOR_COLUMNS}
      FROM session
      JOIN employee ON employee.id = session.employee_id
      JOIN company ON company.id = session.company_id
      WHERE session.id = session_id AND employee.active LIMIT 1
    ) actor`);
  const actorsBySessionId = new Map(rows.map(row => [row.sessionId, row]));
  return sessionIds.map(sessionId => actorsBySessionId.get(sessionId) ?? null);
}
