import {PERSON_DETAIL_FIELDS} from '@tallyday/domain/people/personChanges';
import sql, {empty, raw} from 'sql-template-tag';
import {mapConstraintErrors} from '../../lib/errors.js';
import {
  buildNameCursorCondition,
  buildSearchCondition,
  getColumnName,
  listColumns,
} from '../../lib/sqlFragments.js';
import {buildAdministratorCondition} from '../access/access.repository.js';
import {INVITATION_STATUS} from '../mail/mailDelivery.repository.js';

const FIXED_FIELDS = ['id', 'addedDate', 'createdAt'];
const EDITABLE_FIELDS = [
  ...PERSON_DETAIL_FIELDS,
  'terms',
  'employmentPeriods',
  'accessGaps',
  'active',
];
const STORED_FIELDS = [...FIXED_FIELDS, ...EDITABLE_FIELDS];

const rethrowDuplicate = mapConstraintErrors({
  employee_company_email_key: {
    email: 'Someone in your company already has this e-mail.',
  },
  employee_account_email_key: {
    email: 'This e-mail cannot be used. Choose another.',
  },
  employee_staff_number_key: {
    staffNumber: 'Someone in your company already has this staff number.',
  },
});

const SELECT_PEOPLE = sql`
  SELECT ${listColumns('employee', ['companyId', 'hasDeletedAccount', ...STORED_FIELDS])},
    employee.password_hash IS NOT NULL AS "isActivated",
    CASE WHEN employee.active AND employee.password_hash IS NULL
      THEN coalesce(${INVITATION_STATUS}, 'not_invited') END AS "invitationStatus",
    (SELECT name FROM employee supervisor WHERE supervisor.id = employee.supervisor_id) AS "supervisorName",
    (SELECT name FROM employee successor WHERE successor.id = employee.successor_id) AS "successorName",
    (
      SELECT report.id FROM employee report WHERE report.supervisor_id = employee.id AND report.active
      ORDER BY lower(report.name), report.id LIMIT 1
    ) IS NOT NULL AS "isSupervisor"
  FROM employee`;

const listColumnNames = fields => raw(fields.map(getColumnName).join(', '));

/** A FROM item, `person`, with a row of the `employee` type for each of `people`. */
function buildPeopleSource(people) {
  const rows = people.map(person =>
    Object.fromEntries(
      STORED_FIELDS.map(field => [getColumnName(field), person[field]]),
    ),
  );
  return sql`json_populate_recordset(NULL::employee, ${JSON.stringify(rows)}) person`;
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
      ${buildSearchCondition(sql`concat_ws(' ', name, email, staff_number)`, search)}
      ${buildNameCursorCondition('employee', cursor)}
    ORDER BY lower(name), id LIMIT ${limit + 1}`);
}

/** Returns the people whose supervisor or successor is `employeeId`. */
export function findLinkedPeople(database, companyId, employeeId) {
  return database.queryRows(sql`
    ${SELECT_PEOPLE}
    WHERE company_id = ${companyId} AND (supervisor_id = ${employeeId} OR successor_id = ${employeeId})
    ORDER BY id`);
}

export async function insertPeople(transaction, companyId, people) {
  const columns = listColumnNames(STORED_FIELDS);
  const statement = sql`
    INSERT INTO employee (company_id, ${columns})
    SELECT ${companyId}, ${columns} FROM ${buildPeopleSource(people)}`;
  await transaction.queryRows(statement).catch(rethrowDuplicate);
}

export async function updatePeople(transaction, companyId, people) {
  const assignments = EDITABLE_FIELDS.map(getColumnName).map(
    column => `${column} = person.${column}`,
  );
  const statement = sql`
    UPDATE employee SET ${raw(assignments.join(', '))} FROM ${buildPeopleSource(people)}
    WHERE employee.company_id = ${companyId} AND employee.id = person.id`;
  await transaction.queryRows(statement).catch(rethrowDuplicate);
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

/** Counts the people for whom `isPermanentAdministrator` holds. */
export async function countPermanentAdministrators(transaction, companyId) {
  const {count} = await transaction.queryRow(sql`
    SELECT count(*) FROM employee
    WHERE company_id = ${companyId} AND ${buildAdministratorCondition()}
      AND termination_date IS NULL`);
  return count;
}
