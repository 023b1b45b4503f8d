import {createTerms} from '../../terms/terms.js';
import {calculatePayLine} from '../payLine.js';
import {createPayPeriod} from '../proration.js';

function buildCompany({currencyDigits = 2, terms, ...values} = {}) {
  const defaultTerms = createTerms({
    workStart: '09:00',
    workEnd: '17:00',
    workDays: [1, 2, 3, 4, 5],
    graceMinutes: 10,
    monthlyWorkDays: 26,
    breakMinutes: 0,
    monthlyClaimCap: null,
    ...values,
  });
  return {currencyDigits, terms: {...defaultTerms, ...terms}};
}

function buildEmployee({
  joinDate = '2026-01-01',
  terminationDate = null,
  employmentPeriods = [{startDate: joinDate, endDate: terminationDate}],
  terms,
  ...values
} = {}) {
  const defaultTerms = createTerms({
    baseSalary: 3000,
    monthlyAllowances: 0,
    workStart: null,
    workEnd: null,
    workDays: null,
    ...values,
  });
  return {employmentPeriods, terms: {...defaultTerms, ...terms}};
}

/**
 * Calculates June 2026 for a salary of 3000 and 26 days of 8 hours. `company` and
 * `employee` override values for all dates, and their `terms` whole histories.
 */
export function calculateJuneLine({company, employee, ...input} = {}) {
  return calculatePayLine({
    period: createPayPeriod('2026-06'),
    company: buildCompany(company),
    employee: buildEmployee(employee),
    sources: [],
    holidayDates: [],
    earlierClaimsByMonth: {},
    correctionItems: [],
    adjustments: [],
    previousShortfall: 0,
    ...input,
  });
}

export function createOvertime(hours, multiplier = 1.5, date = '2026-06-02') {
  return {type: 'overtime', date, hours, multiplier};
}

export function createClaim(amount, date = '2026-06-02') {
  return {type: 'claim', date, amount};
}

export function createTrip(km, amount, date = '2026-06-02') {
  return {type: 'mileage', date, km, rate: 0.6, amount};
}

export function createLeaveDay(date, overrides) {
  return {
    type: 'leave',
    date,
    days: 1,
    isPaid: false,
    ...overrides,
  };
}
