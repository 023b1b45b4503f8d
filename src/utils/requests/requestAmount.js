import {formatMoney} from '@tallyday/domain/common/format';

/** The `approvalTotal` that the reimbursed request types share. */
export const AMOUNT_TOTAL = {field: 'amount', formatTotal: formatMoney};

/** Returns null for a request that has no `amount` yet. */
export function formatRequestAmount({amount}, company) {
  return amount == null ? null : formatMoney(amount, company);
}
