import Big from 'big.js';
import {minutesInHour} from 'date-fns/constants';
import {sumDecimals} from '../common/decimal.js';
import {isEmployedOn} from '../people/employment.js';
import {MONEY_LIMIT, RATE_DIGITS, roundQuotient} from '../common/money.js';
import {getDailyWorkMinutes} from '../schedules/schedule.js';
import {getTerms} from '../terms/terms.js';
import {buildPayItems, filterItemsByType, PAYABLE_TYPES} from './payItems.js';
import {calculateProration} from './proration.js';

/** The calculated amounts of a pay line. */
export const PAY_AMOUNT_FIELDS = [
  'base',
  'allowances',
  'overtimePay',
  'claims',
  'claimsOverCap',
  'mileage',
  'unpaidLeaveDeduction',
  'net',
];

function calculatePayBasis(company, employee, date) {
  const {monthlyWorkDays} = getTerms(company.terms, date);
  const dailyWorkMinutes = getDailyWorkMinutes(
    company.terms,
    employee.terms,
    date,
  );
  const {baseSalary, monthlyAllowances} = getTerms(employee.terms, date);
  return {
    baseSalary,
    monthlyAllowances,
    monthlyWorkDays,
    dailyWorkMinutes,
    // For display only: no amount is calculated from a rounded rate.
    dailyRate: roundQuotient(baseSalary, monthlyWorkDays, RATE_DIGITS),
    hourlyRate: roundQuotient(
      Big(baseSalary).times(minutesInHour),
      monthlyWorkDays * dailyWorkMinutes,
      RATE_DIGITS,
    ),
  };
}

function calculateAmounts(basis, proration, items, currencyDigits) {
  const prorateAmount = amount =>
    proration
      ? roundQuotient(
          Big(amount).times(proration.employedDays),
          proration.totalDays,
          currencyDigits,
        )
      : amount;
  const base = prorateAmount(basis.baseSalary);
  return Object.assign(
    {base, allowances: prorateAmount(basis.monthlyAllowances)},
    ...PAYABLE_TYPES.map(({type, pay}) =>
      pay.calculateAmounts(filterItemsByType(items, type), {
        basis,
        base,
        currencyDigits,
      }),
    ),
  );
}

/**
 * Calculates one employee's pay. Returns null for someone who is not employed
 * in the period and has no items.
 *
 * - `period`: the result of `createPayPeriod`.
 * - `company`, `employee`: their current records.
 * - `sources`: approved requests and leave dates that no locked run has taken,
 *   oldest first, which is the order in which claims consume the cap. Each has
 *   `requestId`, the request's fields and the `catalogName` of its category or
 *   leave type; a leave date adds `isPaid` and `isHoliday`.
 * - `paidClaimsByMonth`: what locked runs paid, by month of the claim's date.
 */
export function calculatePayLine(input) {
  const {period, company, employee} = input;
  const items = buildPayItems(input);
  if (
    items.length === 0 &&
    !period.dates.some(date => isEmployedOn(employee, date))
  ) {
    return null;
  }
  const basis = calculatePayBasis(company, employee, period.dates.at(-1));
  const proration = calculateProration(period, company, employee);
  const amounts = calculateAmounts(
    basis,
    proration,
    items,
    company.currencyDigits,
  );
  const net = sumDecimals([
    amounts.base,
    amounts.allowances,
    ...PAYABLE_TYPES.map(
      ({pay}) => (pay.isDeduction ? -1 : 1) * amounts[pay.lineField],
    ),
  ]);
  return {net, proration, items, ...basis, ...amounts};
}

export function exceedsMoneyLimit(line) {
  return PAY_AMOUNT_FIELDS.some(field => line[field] >= MONEY_LIMIT);
}
