import Big from 'big.js';
import {minutesInHour} from 'date-fns/constants';
import {sumField} from '../common/decimal.js';
import {formatDecimal} from '../common/format.js';
import {roundQuotientSum} from '../pay/payBasis.js';
import {isEmployedOn} from '../people/employment.js';

function describeOvertime(items) {
  return [...new Set(items.map(item => item.multiplier))]
    .sort((left, right) => left - right)
    .map(multiplier => {
      const hours = sumField(
        items.filter(item => item.multiplier === multiplier),
        'hours',
      );
      return `${formatDecimal(hours)} h at ${formatDecimal(multiplier)}×`;
    })
    .join(' · ');
}

function isAfterLastDay(employee, date) {
  const {endDate} = employee.employmentPeriods[0];
  return endDate !== null && date > endDate && !isEmployedOn(employee, date);
}

export const overtimePay = {
  lineField: 'overtimePay',
  label: 'Overtime',
  rateField: 'hourlyRate',

  createItemBuilder({employee}) {
    return ({date, startTime, endTime, hours, multiplier}) =>
      isAfterLastDay(employee, date)
        ? null
        : {description: `${startTime}–${endTime}`, hours, multiplier};
  },

  calculateAmounts(items, {getBasis, currencyDigits}) {
    const quotients = items.map(({date, hours, multiplier}) => {
      const {baseSalary, monthlyWorkDays, dailyWorkMinutes} = getBasis(date);
      return {
        dividend: Big(hours)
          .times(minutesInHour)
          .times(multiplier)
          .times(baseSalary),
        divisor: monthlyWorkDays * dailyWorkMinutes,
      };
    });
    return {overtimePay: roundQuotientSum(quotients, currencyDigits)};
  },

  describeItems: describeOvertime,
};
