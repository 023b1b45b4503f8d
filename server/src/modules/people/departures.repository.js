import sql from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';

const LEAVER_COLUMNS = listColumns('employee', [
  'id',
  'active',
  'terms',
  'employmentPeriods',
  'accessGaps',
]);

/** Returns the active people whose last day may have passed at `now` in some time zone, earliest first. */
export function findLeavers(database, companyId, now) {
  return database.queryRows(sql`
    SELECT ${LEAVER_COLUMNS}, company.terms AS "companyTerms"
    FROM employee JOIN company ON company.id = employee.company_id
    WHERE company_id = ${companyId} AND active
      AND termination_date <= (${now}::timestamptz AT TIME ZONE 'UTC')::date
    ORDER BY termination_date, employee.id`);
}

/** Returns each company in which `email` is active and has a last day. */
export function findAccountDepartures(database, email) {
  return database.queryRows(sql`
    SELECT company.id, company.terms -> 'timeZone' AS "timeZoneHistory", termination_date AS "earliestLastDay"
    FROM employee JOIN company ON company.id = employee.company_id
    WHERE email = ${email} AND active AND termination_date IS NOT NULL`);
}
