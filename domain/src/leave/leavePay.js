import Big from 'big.js';
import {sumField} from '../common/decimal.js';
import {formatCount} from '../common/format.js';
import {roundQuotient} from '../common/money.js';
import {isEmployedOn} from '../people/employment.js';

export const leavePay = {
  lineField: 'unpaidLeaveDeduction',
  label: 'Unpaid leave',
  isDeduction: true,

  createItemBuilder({employee}) {
    return ({date, days, catalogName, isPaid, isHoliday}) =>
      !isPaid && !isHoliday && isEmployedOn(employee, date)
        ? {description: catalogName, days}
        : null;
  },

  calculateAmounts(items, {basis, base, currencyDigits}) {
    const deduction = roundQuotient(
      Big(basis.baseSalary).times(sumField(items, 'days')),
      basis.monthlyWorkDays,
      currencyDigits,
    );
    return {unpaidLeaveDeduction: Math.min(base, deduction)};
  },

  describeItems: items => formatCount(sumField(items, 'days'), 'day'),
};
