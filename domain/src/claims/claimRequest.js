import {formatDateNear, formatMoney} from '../common/format.js';
import {memoize} from '../common/memoize.js';
import {createClaimDraftSchema, createClaimFieldsSchema} from './claim.js';
import {claimPay} from './claimPay.js';

export const claimRequest = {
  type: 'claim',
  sortOrder: 30,
  label: 'Claim',
  describeRequest: ({categoryName, date, amount}, currency, today) =>
    `${categoryName} on ${formatDateNear(date, today, 'd MMM')}, ${formatMoney(amount, currency)}`,
  getSchemas: memoize(currencyDigits => ({
    draft: createClaimDraftSchema({currencyDigits}),
    submission: createClaimFieldsSchema({currencyDigits}),
  })),
  cancellation: {noun: 'claim'},
  pay: claimPay,
};
