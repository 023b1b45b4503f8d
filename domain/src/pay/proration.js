import Big from 'big.js';
import {getMonthRange, listDates} from '../common/dates.js';
import {isEmployedOn} from '../people/employment.js';
import {isWorkDay, resolveScheduleHistory} from '../schedules/schedule.js';
import {findEffectiveEntry} from '../terms/history.js';
import {getTerm} from '../terms/terms.js';
import {roundQuotientSum} from './payBasis.js';

/** Returns `{month, dates}`. */
export function createPayPeriod(month) {
  const {startDate, endDate} = getMonthRange(month);
  return {month, dates: listDates(startDate, endDate)};
}

function listWorkDates({period, company, employee}) {
  const schedules = resolveScheduleHistory(company.terms, employee.terms);
  const workDates = period.dates.filter(date =>
    isWorkDay(findEffectiveEntry(schedules, date), date),
  );
  // Successive work weeks can skip each other's days.
  return workDates.length > 0 ? workDates : period.dates;
}

/** Groups consecutive `dates` into `{baseSalary, monthlyAllowances, days}`. */
function listSalaryParts({terms}, dates) {
  const parts = [];
  for (const date of dates) {
    const baseSalary = getTerm(terms, 'baseSalary', date);
    const monthlyAllowances = getTerm(terms, 'monthlyAllowances', date);
    const lastPart = parts.at(-1);
    if (
      lastPart?.baseSalary === baseSalary &&
      lastPart.monthlyAllowances === monthlyAllowances
    ) {
      lastPart.days += 1;
    } else {
      parts.push({baseSalary, monthlyAllowances, days: 1});
    }
  }
  return parts;
}

/**
 * Prorates the monthly amounts by scheduled work days, holidays included.
 * `proration` is null for someone employed on all of them, and `salaryParts` is
 * empty unless an amount changes. `workingDates` are those employed, less holidays.
 */
export function calculateMonthlyPay(input) {
  const {company, employee, holidayDates} = input;
  const workDates = listWorkDates(input);
  const employedDates = workDates.filter(date => isEmployedOn(employee, date));
  const [employedDays, totalDays] = [employedDates.length, workDates.length];
  const parts = listSalaryParts(employee, employedDates);
  const prorateField = field =>
    roundQuotientSum(
      parts.map(part => ({
        dividend: Big(part[field]).times(part.days),
        divisor: totalDays,
      })),
      company.currencyDigits,
    );
  return {
    base: prorateField('baseSalary'),
    allowances: prorateField('monthlyAllowances'),
    proration: employedDays < totalDays ? {employedDays, totalDays} : null,
    salaryParts: parts.length > 1 ? parts : [],
    workingDates: employedDates.filter(date => !holidayDates.includes(date)),
  };
}
