import sql from 'sql-template-tag';
import {
  buildNameCursorCondition,
  buildSearchCondition,
  listColumns,
} from '../../lib/sqlFragments.js';
import {buildSignInCondition} from '../terms/terms.repository.js';

/** Returns the delegations by or to the caller that have not ended, between people who have access. */
export function findDelegations(database, {actor, today}) {
  return database.queryRows(sql`
    SELECT ${listColumns('delegation', ['employeeId', 'delegateId', 'startDate', 'endDate'])},
      employee.name AS "employeeName", delegate.name AS "delegateName"
    FROM delegation
    JOIN employee ON employee.id = delegation.employee_id
    JOIN employee delegate ON delegate.id = delegation.delegate_id
    WHERE delegation.company_id = ${actor.companyId} AND ${actor.id} IN (delegation.employee_id, delegation.delegate_id)
      AND delegation.end_date >= ${today} AND employee.active AND delegate.active
    ORDER BY delegation.start_date, delegation.employee_id`);
}

export async function upsertDelegation(
  transaction,
  actor,
  {delegateId, startDate, endDate},
) {
  await transaction.queryRows(sql`
    INSERT INTO delegation (employee_id, company_id, delegate_id, start_date, end_date)
    VALUES (${actor.id}, ${actor.companyId}, ${delegateId}, ${startDate}, ${endDate})
    ON CONFLICT (employee_id) DO UPDATE
    SET delegate_id = excluded.delegate_id, start_date = excluded.start_date, end_date = excluded.end_date`);
}

export async function deleteDelegation(transaction, actor) {
  await transaction.queryRows(sql`
    DELETE FROM delegation WHERE company_id = ${actor.companyId} AND employee_id = ${actor.id}`);
}

function selectColleagues({actor, today}) {
  return sql`
    SELECT id, name FROM employee
    WHERE company_id = ${actor.companyId} AND id <> ${actor.id} AND ${buildSignInCondition(today)}`;
}

export function findColleague(database, context, employeeId) {
  return database.queryRow(
    sql`${selectColleagues(context)} AND id = ${employeeId}`,
  );
}

export function findColleagues(context, {search, cursor, limit}) {
  return context.database.queryRows(sql`
    ${selectColleagues(context)}
      ${buildSearchCondition(sql`name`, search)} ${buildNameCursorCondition('employee', cursor)}
    ORDER BY lower(name), id LIMIT ${limit + 1}`);
}
