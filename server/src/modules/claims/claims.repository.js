import {getMonthRange} from '@tallyday/domain/common/dates';
import sql from 'sql-template-tag';
import {IS_PENDING_OR_APPROVED} from '../requests/requestFragments.repository.js';

/** Sums an employee's pending and approved claims that are dated in `month`. */
export async function sumMonthClaims(
  transaction,
  companyId,
  employeeId,
  month,
) {
  const {startDate, endDate} = getMonthRange(month);
  const {total} = await transaction.queryRow(sql`
    SELECT coalesce(sum(amount), 0) AS total FROM request
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND ${IS_PENDING_OR_APPROVED}
      AND type = 'claim' AND date BETWEEN ${startDate} AND ${endDate}`);
  return total;
}

/** A foreign key refuses an upload that is not the employee's own. */
export async function replaceAttachments(
  transaction,
  companyId,
  {id, employeeId, uploadIds},
) {
  await transaction.queryRows(sql`
    DELETE FROM request_attachment WHERE company_id = ${companyId} AND request_id = ${id}`);
  await transaction.queryRows(sql`
    INSERT INTO request_attachment (company_id, request_id, employee_id, upload_id, position)
    SELECT ${companyId}, ${id}, ${employeeId}, attachment.*
    FROM unnest(${uploadIds}::uuid[]) WITH ORDINALITY attachment`);
}
