// A pay basis is the terms that price one date of one employee.
import Big from 'big.js';
import {minutesInHour} from 'date-fns/constants';
import {RATE_DIGITS, roundQuotient} from '../common/money.js';
import {getDailyWorkMinutes} from '../schedules/schedule.js';
import {getTerm} from '../terms/terms.js';

/** Returns `{baseSalary, monthlyAllowances, monthlyWorkDays, dailyWorkMinutes}`. */
export function getPayBasis({company, employee}, date) {
  const workMinutes = getDailyWorkMinutes(company.terms, employee.terms, date);
  return {
    baseSalary: getTerm(employee.terms, 'baseSalary', date),
    monthlyAllowances: getTerm(employee.terms, 'monthlyAllowances', date),
    monthlyWorkDays: getTerm(company.terms, 'monthlyWorkDays', date),
    // Version 1.0.0 did not check that a break fits into earlier schedules.
    dailyWorkMinutes:
      workMinutes > 0
        ? workMinutes
        : workMinutes + getTerm(company.terms, 'breakMinutes', date),
  };
}

/** Adds `dailyRate` and `hourlyRate`, for display: no amount is calculated from a rounded rate. */
export function addRates(basis) {
  const {baseSalary, monthlyWorkDays, dailyWorkMinutes} = basis;
  return {
    ...basis,
    dailyRate: roundQuotient(baseSalary, monthlyWorkDays, RATE_DIGITS),
    hourlyRate: roundQuotient(
      Big(baseSalary).times(minutesInHour),
      monthlyWorkDays * dailyWorkMinutes,
      RATE_DIGITS,
    ),
  };
}

/** Adds `quotients`, `[{dividend, divisor}]` with integer divisors, exactly and rounds once. */
export function roundQuotientSum(quotients, currencyDigits) {
  const commonDivisor = [
    ...new Set(quotients.map(({divisor}) => divisor)),
  ].reduce((product, divisor) => product.times(divisor), Big(1));
  const total = quotients.reduce(
    (sum, {dividend, divisor}) =>
      sum.plus(commonDivisor.div(divisor).times(dividend)),
    Big(0),
  );
  return roundQuotient(total, commonDivisor, currencyDigits);
}
