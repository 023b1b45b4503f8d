import sql from 'sql-template-tag';
import {
  buildNameLookup,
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
