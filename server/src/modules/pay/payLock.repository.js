import sql from 'sql-template-tag';

/**
 * Records that `run` takes `requests`, `[{requestId, hasItem, paidAmount?}]`. A
 * request keeps the first run that took it, and the first that had an item of it.
 */
export async function assignRequestsToPayRun(transaction, run, requests) {
  await transaction.queryRows(sql`
    UPDATE request SET
      pay_month = coalesce(pay_month, ${run.month}),
      pay_run_id = coalesce(pay_run_id, CASE WHEN "hasItem" THEN ${run.id}::uuid END),
      paid_amount = "paidAmount"
    FROM json_to_recordset(${JSON.stringify(requests)})
      AS taken ("requestId" uuid, "hasItem" boolean, "paidAmount" numeric)
    WHERE company_id = ${run.companyId} AND id = "requestId"
      AND (pay_month IS NULL OR "hasItem" AND pay_run_id IS NULL OR paid_amount IS DISTINCT FROM "paidAmount")`);
}

/** Indexes the corrections of `run`, and deletes the changes that they settle. */
export async function settleCorrections(transaction, {id, companyId}) {
  await transaction.queryRows(sql`
    WITH settled_change AS (DELETE FROM pay_change WHERE company_id = ${companyId})
    INSERT INTO pay_correction (company_id, employee_id, month, pay_run_id, parts)
    SELECT company_id, employee_id, month, pay_run_id, parts
    FROM pay_line, json_to_recordset(correction_items) AS item (month text, parts jsonb)
    WHERE company_id = ${companyId} AND pay_run_id = ${id}`);
}
