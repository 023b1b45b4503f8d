import {formatCount, formatMoney} from '@tallyday/domain/common/format';
import {
  AMOUNT_TOTAL,
  formatRequestAmount,
} from '../../utils/requests/requestAmount';
import {ClaimForm} from './ClaimForm';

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
  describePayItem: ({amount, paidAmount}, line) => ({
    value: formatMoney(paidAmount, line),
    ...(paidAmount < amount && {
      detail: `${formatMoney(amount, line)} claimed`,
      badge: {label: 'Over the cap', tone: 'warning'},
    }),
  }),
  approvalTotal: AMOUNT_TOTAL,
  dashboardTotal: {
    label: 'Claims',
    formatTotal: ({claimsTotal}, company) => formatMoney(claimsTotal, company),
  },
};
