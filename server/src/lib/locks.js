// Transaction-scoped advisory locks. Statements that run after the lock see
// everything that its previous holder committed.
import sql from 'sql-template-tag';

// An employee's key is seeded with the company's, so that a call with another
// company's id blocks nobody there.
function buildLockKey(id, seed = sql`0`) {
  return sql`uuid_hash_extended(${id}, ${seed})`;
}

/** Excludes every other locking transaction of the company. For changes to people, settings and pay runs. */
export async function lockCompany(transaction, companyId) {
  await transaction.queryRows(
    sql`SELECT pg_advisory_xact_lock(${buildLockKey(companyId)})`,
  );
}

/**
 * Excludes `lockCompany`, and `lockEmployee` of the same `employeeId`, which is
 * a value or an SQL expression.
 */
export async function lockEmployee(transaction, companyId, employeeId) {
  await transaction.queryRows(sql`
    SELECT pg_advisory_xact_lock_shared(${buildLockKey(companyId)}), 
      pg_advisory_xact_lock(${buildLockKey(employeeId, buildLockKey(companyId))})`);
}
