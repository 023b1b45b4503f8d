import Big from 'big.js';
import {minutesInHour} from 'date-fns/constants';
import {sumDecimals} from '../common/decimal.js';
import {isEmployedOn} from '../people/employment.js';
import {MONEY_LIMIT, RATE_DIGITS, roundMoney} from '../common/money.js';
import {
  applyScheduleOverride,
  getScheduledMinutes,
} from '../schedules/schedule.js';
import {buildPayItems, filterItemsByType, sumItemField} from './payItems.js';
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

// By default big.js rounds a quotient, so rounding it to money would round
// twice. Truncating past the last kept digit never moves a value across a half.
const TruncatingBig = Big();
TruncatingBig.RM = Big.roundDown;
TruncatingBig.DP = RATE_DIGITS + 1;

function roundQuotient(dividend, divisor, fractionDigits) {
  return roundMoney(TruncatingBig(dividend).div(divisor), fractionDigits);
}

function calculatePayBasis(company, employee) {
  const schedule = applyScheduleOverride(
    company.schedules.at(-1),
    employee.scheduleOverrides.at(-1),
  );
  const {monthlyWorkDays, breakMinutes} = company;
  const dailyWorkMinutes = getScheduledMinutes(schedule) - breakMinutes;
  const {baseSalary, monthlyAllowances} = employee;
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

function calculateSalaryAmounts(basis, proration, items, currencyDigits) {
  const scaleAmount = (amount, numerator, denominator) =>
    roundQuotient(Big(amount).times(numerator), denominator, currencyDigits);
  const prorateAmount = amount =>
    proration
      ? scaleAmount(amount, proration.employedDays, proration.totalDays)
      : amount;
  const weightedHours = filterItemsByType(items, 'overtime').reduce(
    (total, {hours, multiplier}) => total.plus(Big(hours).times(multiplier)),
    Big(0),
  );
  const leaveDays = sumItemField(filterItemsByType(items, 'leave'), 'days');
  const base = prorateAmount(basis.baseSalary);
  return {
    base,
    allowances: prorateAmount(basis.monthlyAllowances),
    overtimePay: scaleAmount(
      basis.baseSalary,
      weightedHours.times(minutesInHour),
      basis.monthlyWorkDays * basis.dailyWorkMinutes,
    ),
    unpaidLeaveDeduction: Math.min(
      base,
      scaleAmount(basis.baseSalary, leaveDays, basis.monthlyWorkDays),
    ),
  };
}

function calculateReimbursements(items) {
  const claimItems = filterItemsByType(items, 'claim');
  return {
    claims: sumItemField(claimItems, 'paidAmount'),
    claimsOverCap: sumDecimals(
      claimItems.flatMap(item => [item.amount, -item.paidAmount]),
    ),
    mileage: sumItemField(filterItemsByType(items, 'mileage'), 'amount'),
  };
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
  const basis = calculatePayBasis(company, employee);
  const proration = calculateProration(period, company, employee);
  const amounts = {
    ...calculateSalaryAmounts(basis, proration, items, company.currencyDigits),
    ...calculateReimbursements(items),
  };
  const net = sumDecimals([
    amounts.base,
    amounts.allowances,
    amounts.overtimePay,
    amounts.claims,
    amounts.mileage,
    -amounts.unpaidLeaveDeduction,
  ]);
  return {net, proration, items, ...basis, ...amounts};
}

export function exceedsMoneyLimit(line) {
  return PAY_AMOUNT_FIELDS.some(field => line[field] >= MONEY_LIMIT);
}
