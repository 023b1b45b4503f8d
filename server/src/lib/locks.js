// Transaction-scoped advisory locks. Statements that run after the lock see
// everything that its previous holder committed.
import sql from 'sql-template-tag';

/**
 * Runs `callback(transaction)` after, and never beside, any other locked
 * transaction of the company. For changes to people, settings and pay runs.
 */
export function runCompanyTransaction(database, companyId, callback) {
  return database.runTransaction(async transaction => {
    await transaction.queryRows(
      sql`SELECT pg_advisory_xact_lock(hashtextextended(${companyId}, 0))`,
    );
    return callback(transaction);
  });
}

/**
 * Runs `callback(transaction)` serially for one employee, beside other
 * employees' transactions but never beside a company transaction.
 */
export function runEmployeeTransaction(
  database,
  companyId,
  employeeId,
  callback,
) {
  return database.runTransaction(async transaction => {
    await transaction.queryRows(sql`
      SELECT pg_advisory_xact_lock_shared(hashtextextended(${companyId}, 0)),
        pg_advisory_xact_lock(hashtextextended(${employeeId}, 0))`);
    return callback(transaction);
  });
}
