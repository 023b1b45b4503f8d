import {
  formatCount,
  formatDecimal,
  formatMoney,
} from '@tallyday/domain/common/format';
import {
  AMOUNT_TOTAL,
  formatRequestAmount,
} from '../../utils/requests/requestAmount';
import {ClaimForm} from './ClaimForm';

/** Describes a claim that the monthly cap cut, or returns null. */
function describeCappedPayment(
  {amount, paidAmount},
  {currencyDigits},
  verb = 'Paid',
) {
  if (paidAmount === 0) {
    return 'Not paid: over the cap';
  }
  return paidAmount > 0 && paidAmount < amount
    ? `${verb} ${formatDecimal(paidAmount, currencyDigits)} of ${formatDecimal(amount, currencyDigits)}`
    : null;
}

export const claimDescriptor = {
  type: 'claim',
  sortOrder: 30,
  label: 'Claim',
  noun: 'Claim',
  icon: 'file-text',
  filterLabel: 'Claim',
  newRequestHint: 'An expense, with its receipts',
  attachmentNoun: 'Receipt',
  Form: ClaimForm,
  getQueuedFields: ({categoryId}, {claimCategories}) => ({
    categoryName: claimCategories.find(({id}) => id === categoryId)?.name,
  }),
  summarizeRequest: (claim, {company, formatDay}) => ({
    title: claim.categoryName ?? 'Claim',
    details: [
      formatDay(claim.date),
      formatCount(claim.attachments.length, 'receipt'),
    ],
    quantity: formatRequestAmount(claim, company),
  }),
  describeFields: (claim, {formatDay}) => ({
    caption: claim.categoryName,
    fields: {Date: formatDay(claim.date), Description: claim.reason},
  }),
  describePartialPayment: describeCappedPayment,
  describePayItem: ({amount, paidAmount}, line) => ({
    value: formatMoney(paidAmount, line),
    ...(paidAmount < amount && {
      detail: describeCappedPayment(
        {amount, paidAmount},
        line,
        line.publishedAt ? 'Paid' : 'Pays',
      ),
      badge: {label: 'Over the cap', tone: 'warning'},
    }),
  }),
  approvalTotal: AMOUNT_TOTAL,
  dashboardTotal: {
    label: 'Claims',
    formatTotal: ({claimsTotal}, company) => formatMoney(claimsTotal, company),
  },
};
