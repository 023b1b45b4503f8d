import sql, {empty} from 'sql-template-tag';
import {
  buildInsert,
  buildNameCursorCondition,
  buildSearchCondition,
  listAssignments,
  listColumns,
} from '../../lib/sqlFragments.js';

const SCALAR_FIELDS = [
  'name',
  'email',
  'role',
  'supervisorId',
  'baseSalary',
  'monthlyAllowances',
  'joinDate',
  'terminationDate',
  'active',
];
const JSON_FIELDS = ['employmentGaps', 'scheduleOverrides'];

const SELECT_PEOPLE = sql`
  SELECT ${listColumns('employee', ['id', 'companyId', ...SCALAR_FIELDS, ...JSON_FIELDS])},
    employee.password_hash IS NOT NULL AS "isActivated",
    (SELECT name FROM employee supervisor WHERE supervisor.id = employee.supervisor_id) AS "supervisorName",
    (
      SELECT report.id FROM employee report WHERE report.supervisor_id = employee.id AND report.active
      ORDER BY lower(report.name), report.id LIMIT 1
    ) IS NOT NULL AS "isSupervisor"
  FROM employee`;

function getEditableColumns(person) {
  return Object.fromEntries([
    ...SCALAR_FIELDS.map(field => [field, person[field]]),
    ...JSON_FIELDS.map(field => [field, JSON.stringify(person[field])]),
  ]);
}

export function findPerson(database, companyId, employeeId) {
  return database.queryRow(
    sql`${SELECT_PEOPLE} WHERE company_id = ${companyId} AND id = ${employeeId}`,
  );
}

export function findPeople(
  database,
  companyId,
  {search, active, cursor, limit},
) {
  return database.queryRows(sql`
    ${SELECT_PEOPLE} WHERE company_id = ${companyId}
      ${active === undefined ? empty : sql`AND active = ${active}`}
      ${buildSearchCondition(sql`name || ' ' || email`, search)}
      ${buildNameCursorCondition('employee', cursor)}
    ORDER BY lower(name), id LIMIT ${limit + 1}`);
}

export async function insertPerson(transaction, companyId, person) {
  const {id, addedDate, createdAt} = person;
  await transaction.queryRows(
    buildInsert('employee', {
      id,
      companyId,
      addedDate,
      createdAt,
      ...getEditableColumns(person),
    }),
  );
}

export async function updatePerson(transaction, companyId, person) {
  await transaction.queryRows(sql`
    UPDATE employee SET ${listAssignments(getEditableColumns(person))}
    WHERE company_id = ${companyId} AND id = ${person.id}`);
}

/** Returns the ids of an active employee and of everyone above them. */
export async function findSupervisorChain(transaction, companyId, employeeId) {
  const rows = await transaction.queryRows(sql`
    WITH RECURSIVE chain AS (
      SELECT id, supervisor_id FROM employee
      WHERE company_id = ${companyId} AND id = ${employeeId} AND active
      UNION
      SELECT employee.id, employee.supervisor_id FROM employee JOIN chain ON employee.id = chain.supervisor_id
    )
    SELECT id FROM chain`);
  return rows.map(row => row.id);
}

export async function clearSupervisorLinks(
  transaction,
  companyId,
  supervisorId,
) {
  await transaction.queryRows(sql`
    UPDATE employee SET supervisor_id = NULL
    WHERE company_id = ${companyId} AND supervisor_id = ${supervisorId}`);
}

export async function countActivatedAdministrators(transaction, companyId) {
  const {count} = await transaction.queryRow(sql`
    SELECT count(*) FROM employee
    WHERE company_id = ${companyId} AND role = 'hr' AND active AND password_hash IS NOT NULL`);
  return count;
}
