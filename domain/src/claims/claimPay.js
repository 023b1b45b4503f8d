import Big from 'big.js';
import {getMonth} from '../common/dates.js';
import {sumDecimals, sumField} from '../common/decimal.js';
import {formatCount, formatMoney} from '../common/format.js';
import {getTerm} from '../terms/terms.js';

/** Creates a function that charges a claim to its month's cap and returns the paid part. */
function createClaimAllocator(companyTerms, earlierClaimsByMonth) {
  const paidTotals = {...earlierClaimsByMonth};
  return ({date, amount}) => {
    const monthlyClaimCap = getTerm(companyTerms, 'monthlyClaimCap', date);
    if (monthlyClaimCap === null) {
      return amount;
    }
    const month = getMonth(date);
    const paidTotal = Big(paidTotals[month] ?? 0);
    const remainingCap = Big(monthlyClaimCap).minus(paidTotal).toNumber();
    const paidAmount = Math.max(0, Math.min(amount, remainingCap));
    paidTotals[month] = paidTotal.plus(paidAmount);
    return paidAmount;
  };
}

export const claimPay = {
  lineField: 'claims',
  label: 'Claims',
  isReimbursement: true,

  createItemBuilder({company, earlierClaimsByMonth}) {
    const allocateClaim = createClaimAllocator(
      company.terms,
      earlierClaimsByMonth,
    );
    return claim => ({
      description: claim.catalogName,
      amount: claim.amount,
      paidAmount: allocateClaim(claim),
    });
  },

  calculateAmounts: items => ({
    claims: sumField(items, 'paidAmount'),
    claimsOverCap: sumDecimals(
      items.flatMap(item => [item.amount, -item.paidAmount]),
    ),
  }),

  describeItems: items => formatCount(items.length, 'claim'),

  getNote: line =>
    line.claimsOverCap > 0 &&
    `${formatMoney(line.claimsOverCap, line)} over the monthly cap, not paid`,
};
