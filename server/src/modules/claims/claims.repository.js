import {getMonthRange} from '@tallyday/domain/common/dates';
import sql from 'sql-template-tag';
import {
  buildNameLookup,
  buildUnpaidRequestSource,
  IS_PENDING_OR_APPROVED,
  selectPaySources,
} from '../requests/requestFragments.repository.js';

const CATEGORY_NAME = buildNameLookup('claim_category', 'request.category_id');

export const CLAIM_STORAGE = {
  storedFields: ['categoryId', 'amount'],
  derivedColumns: sql`${CATEGORY_NAME} AS "categoryName"`,
  monthTotal: {field: 'claimsTotal', column: 'amount'},
  paySources: selectPaySources(
    'claim',
    sql`${CATEGORY_NAME} AS "catalogName", amount`,
  ),
};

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

/** What locked runs paid the `employee` row in scope, for each month that has an unpaid claim. */
export const SELECT_PAID_CLAIMS = sql`
  SELECT to_char(month_start, 'YYYY-MM') AS month, (
    SELECT coalesce(sum(paid_amount), 0) FROM request
    WHERE employee_id = employee.id AND paid_amount IS NOT NULL
      AND date >= month_start AND date < month_start + interval '1 month'
  ) AS total
  FROM (
    SELECT DISTINCT date_trunc('month', date::timestamp) AS month_start FROM ${buildUnpaidRequestSource('claim')}
  ) claim_month`;
