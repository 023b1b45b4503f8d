import Big from 'big.js';
import {sumDecimals, sumField} from '../common/decimal.js';
import {formatCount} from '../common/format.js';
import {roundQuotient} from '../common/money.js';
import {roundQuotientSum} from '../pay/payBasis.js';
import {isEmployedOn} from '../people/employment.js';

/** Σ days × the daily rate of their date, without the limits of `calculateDeduction`. */
export function calculateFormulaDeduction(items, {getBasis, currencyDigits}) {
  const quotients = items.map(({date, days}) => {
    const {baseSalary, monthlyWorkDays} = getBasis(date);
    return {dividend: Big(baseSalary).times(days), divisor: monthlyWorkDays};
  });
  return roundQuotientSum(quotients, currencyDigits);
}

function calculateDeduction(items, pricing) {
  const {base, workingDates, currencyDigits} = pricing;
  const unpaidDays = sumField(
    items.filter(({date}) => workingDates.includes(date)),
    'days',
  );
  const remainingDays = workingDates.length - unpaidDays;
  if (unpaidDays > 0 && remainingDays === 0) {
    return base;
  }
  const minimumPay =
    remainingDays >= 1
      ? roundQuotient(base, workingDates.length, currencyDigits)
      : 0;
  return Math.min(
    calculateFormulaDeduction(items, pricing),
    sumDecimals([base, -minimumPay]),
  );
}

export const leavePay = {
  lineField: 'unpaidLeaveDeduction',
  label: 'Unpaid leave',
  isDeduction: true,
  rateField: 'dailyRate',
  isTakenWithoutItem: true,

  createItemBuilder({employee}) {
    return ({date, days, catalogName, isPaid}) =>
      !isPaid && isEmployedOn(employee, date)
        ? {description: catalogName, days}
        : null;
  },

  calculateAmounts: (items, pricing) => ({
    unpaidLeaveDeduction: calculateDeduction(items, pricing),
  }),

  describeItems: items => formatCount(sumField(items, 'days'), 'day'),
};
