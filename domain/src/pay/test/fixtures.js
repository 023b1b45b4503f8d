import {calculatePayLine} from '../payLine.js';
import {createPayPeriod} from '../proration.js';

const SCHEDULE = {
  effectiveDate: '2026-01-01',
  workStart: '09:00',
  workEnd: '17:00',
  workDays: [1, 2, 3, 4, 5],
};

/** Calculates June 2026 for a salary of 3000 and 26 days of 8 hours, unless overridden. */
export function calculateJuneLine({company, employee, ...input} = {}) {
  return calculatePayLine({
    period: createPayPeriod('2026-06'),
    company: {
      currencyDigits: 2,
      monthlyWorkDays: 26,
      breakMinutes: 0,
      monthlyClaimCap: null,
      schedules: [SCHEDULE],
      ...company,
    },
    employee: {
      baseSalary: 3000,
      monthlyAllowances: 0,
      joinDate: '2026-01-01',
      terminationDate: null,
      employmentGaps: [],
      scheduleOverrides: [{effectiveDate: '2026-01-01'}],
      ...employee,
    },
    sources: [],
    paidClaimsByMonth: {},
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
  return {type: 'mileage', date, km, amount};
}

export function createLeaveDay(date, overrides) {
  return {
    type: 'leave',
    date,
    days: 1,
    isPaid: false,
    isHoliday: false,
    ...overrides,
  };
}
