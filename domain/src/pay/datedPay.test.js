import {expect, test} from 'vitest';
import {getIsoWeekday, listDates} from '../common/dates.js';
import {createHistory} from '../terms/history.js';
import {
  calculateJuneLine,
  createLeaveDay,
  createOvertime,
} from './test/fixtures.js';

const WORK_DATES = listDates('2026-06-01', '2026-06-30').filter(
  date => getIsoWeekday(date) <= 5,
);

const createChange = (oldValue, effectiveDate, value) => [
  ...createHistory(oldValue),
  {effectiveDate, value},
];

test("each date is priced with that date's terms", () => {
  const line = calculateJuneLine({
    company: {terms: {breakMinutes: createChange(0, '2026-06-20', 60)}},
    employee: {terms: {baseSalary: createChange(3000, '2026-06-17', 4100)}},
    sources: [
      createOvertime(2, 1.5, '2026-06-02'),
      createLeaveDay('2026-06-16'),
      createLeaveDay('2026-06-17'),
      createOvertime(2, 1.5, '2026-06-23'),
    ],
  });
  expect(line).toMatchObject({
    baseSalary: 4100,
    base: 3500,
    overtimePay: 110.85,
    unpaidLeaveDeduction: 273.08,
    salaryParts: [
      {baseSalary: 3000, days: 12},
      {baseSalary: 4100, days: 10},
    ],
    itemRates: [
      {type: 'overtime', date: '2026-06-02', hourlyRate: 14.4231},
      {type: 'leave', date: '2026-06-16', dailyRate: 115.3846},
    ],
  });
});

test.each([
  [22, 26, [], 0],
  [21, 26, ['2026-06-30'], 0],
  [21, 26, [], 576.92],
  [21, 20, [], 136.36],
  [20, 20, ['2026-06-30'], 142.86],
])(
  '%d unpaid days with %d monthly work days and the holidays %j leave %d',
  (dayCount, monthlyWorkDays, holidayDates, net) => {
    const sources = WORK_DATES.slice(0, dayCount).map(date =>
      createLeaveDay(date),
    );
    expect(
      calculateJuneLine({company: {monthlyWorkDays}, holidayDates, sources})
        .net,
    ).toBe(net);
  },
);

test.each([
  ['2026-06-02', 43.27],
  ['2026-06-10', 43.27],
  ['2026-06-11', 0],
  ['2026-06-22', 43.27],
])(
  'overtime on %s, around two employment periods, pays %d',
  (date, expected) => {
    const employmentPeriods = [
      {startDate: '2026-06-08', endDate: '2026-06-10'},
      {startDate: '2026-06-22', endDate: null},
    ];
    const sources = [createOvertime(2, 1.5, date)];
    expect(
      calculateJuneLine({employee: {employmentPeriods}, sources}).overtimePay,
    ).toBe(expected);
  },
);
