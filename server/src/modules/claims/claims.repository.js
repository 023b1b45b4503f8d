import {getMonthRange} from '@tallyday/domain/common/dates';
import sql from 'sql-template-tag';
import {
  buildNameLookup,
  IS_PENDING_OR_APPROVED,
  selectPaySources,
} from '../requests/requestFragments.repository.js';

const CATEGORY_NAME = buildNameLookup('claim_category', 'request.category_id');

export const CLAIM_STORAGE = {
  storedFields: ['categoryId', 'amount'],
  derivedColumns: sql`${CATEGORY_NAME} AS "categoryName", request.paid_amount AS "paidAmount"`,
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

/**
 * `{month: total}` for the `employee` row in scope: the claims that meet
 * `isTakenEarlier`, in each month that has a claim which meets `isTaken`.
 */
export function selectEarlierClaims(isTaken, isTakenEarlier) {
  return sql`(
    SELECT coalesce(json_object_agg(to_char(month_start, 'YYYY-MM'), (
      SELECT coalesce(sum(amount), 0) FROM request
      WHERE employee_id = employee.id AND paid_amount IS NOT NULL AND ${isTakenEarlier}
        AND date >= month_start AND date < month_start + interval '1 month'
    )), '{}')
    FROM (
      SELECT DISTINCT date_trunc('month', date::timestamp) AS month_start FROM request
      WHERE employee_id = employee.id AND type = 'claim' AND ${isTaken}
    ) claim_month)`;
}
