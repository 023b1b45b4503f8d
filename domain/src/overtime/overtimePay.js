import Big from 'big.js';
import {minutesInHour} from 'date-fns/constants';
import {sumField} from '../common/decimal.js';
import {formatDecimal} from '../common/format.js';
import {roundQuotient} from '../common/money.js';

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

export const overtimePay = {
  lineField: 'overtimePay',
  label: 'Overtime',

  createItemBuilder: () => overtime => ({
    description: `${overtime.startTime}–${overtime.endTime}`,
    hours: overtime.hours,
    multiplier: overtime.multiplier,
  }),

  calculateAmounts(items, {basis, currencyDigits}) {
    const weightedHours = items.reduce(
      (total, {hours, multiplier}) => total.plus(Big(hours).times(multiplier)),
      Big(0),
    );
    return {
      overtimePay: roundQuotient(
        weightedHours.times(minutesInHour).times(basis.baseSalary),
        basis.monthlyWorkDays * basis.dailyWorkMinutes,
        currencyDigits,
      ),
    };
  },

  describeItems: describeOvertime,
};
