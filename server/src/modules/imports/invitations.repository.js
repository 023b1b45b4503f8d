import sql from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';

const buildUninvitedScope = companyId => sql`
  FROM employee
  WHERE company_id = ${companyId} AND active AND password_hash IS NULL AND NOT has_deleted_account
    AND NOT EXISTS (SELECT FROM account_code WHERE employee_id = employee.id)`;

export function findUninvitedPeople(database, companyId) {
  return database.queryRows(sql`
    SELECT ${listColumns('employee', ['id', 'companyId', 'name', 'email'])}, false AS "isActivated"
    ${buildUninvitedScope(companyId)} ORDER BY id`);
}

export function countUninvitedPeople(database, companyId) {
  return database.queryRow(
    sql`SELECT count(*) AS "uninvitedCount" ${buildUninvitedScope(companyId)}`,
  );
}
