// Transaction-scoped advisory locks. Statements that run after the lock see
// everything that its previous holder committed.

/** Returns the random last 48 bits of the UUID `id` as an integer. */
export function getLockKey(id) {
  return Number.parseInt(id.slice(-12), 16);
}

/**
 * Runs `callback(transaction)` after, and never beside, any other locked
 * transaction of the company. For changes to people, settings and pay runs.
 */
export function runCompanyTransaction(database, companyId, callback) {
  return database.runTransaction(
    callback,
    `SELECT pg_advisory_xact_lock(${getLockKey(companyId)})`,
  );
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
  return database.runTransaction(
    callback,
    `SELECT pg_advisory_xact_lock_shared(${getLockKey(companyId)}), pg_advisory_xact_lock(${getLockKey(employeeId)})`,
  );
}
