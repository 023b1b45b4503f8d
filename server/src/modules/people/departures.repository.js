import sql from 'sql-template-tag';

/** Returns the id of the active person with the earliest last day, or null. */
export async function findNextLeaverId(transaction, companyId) {
  const leaver = await transaction.queryRow(sql`
    SELECT id FROM employee WHERE company_id = ${companyId} AND active AND termination_date IS NOT NULL
    ORDER BY termination_date, id LIMIT 1`);
  return leaver?.id ?? null;
}

/** Returns each company in which `email` is active and has a last day. */
export function findAccountDepartures(database, email) {
  return database.queryRows(sql`
    SELECT company.id, company.terms -> 'timeZone' AS "timeZoneHistory", termination_date AS "earliestLastDay"
    FROM employee JOIN company ON company.id = employee.company_id
    WHERE email = ${email} AND active AND termination_date IS NOT NULL`);
}
