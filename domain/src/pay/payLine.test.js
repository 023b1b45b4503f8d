import {expect, test} from 'vitest';
import {exceedsMoneyLimit} from './payLine.js';
import {
  calculateJuneLine,
  createClaim,
  createLeaveDay,
  createOvertime,
  createTrip,
} from './test/fixtures.js';

test('overtime is summed before it is rounded', () => {
  const sources = Array.from({length: 10}, () => createOvertime(4));
  expect(calculateJuneLine({sources})).toMatchObject({
    overtimePay: 865.38,
    dailyRate: 115.3846,
    hourlyRate: 14.4231,
  });
});

test('a half cent rounds up although the hourly rate does not terminate', () => {
  const line = calculateJuneLine({
    company: {monthlyWorkDays: 30},
    employee: {baseSalary: 1000},
    sources: [createOvertime(0.5)],
  });
  expect(line.overtimePay).toBe(3.13);
});

test("the hourly rate uses the person's schedule less the break", () => {
  const line = calculateJuneLine({
    company: {breakMinutes: 60},
    employee: {workStart: '22:00', workEnd: '06:30'},
    sources: [createOvertime(2)],
  });
  expect(line).toMatchObject({dailyWorkMinutes: 450, overtimePay: 46.15});
});

test.each([
  [{joinDate: '2026-06-01'}, 3000, 150, null],
  [{joinDate: '2026-06-16'}, 1500, 75, {employedDays: 11, totalDays: 22}],
  [
    {terminationDate: '2026-06-05'},
    681.82,
    34.09,
    {employedDays: 5, totalDays: 22},
  ],
  [
    {
      employmentPeriods: [
        {startDate: '2026-01-01', endDate: '2026-06-05'},
        {startDate: '2026-06-22', endDate: null},
      ],
    },
    1636.36,
    81.82,
    {employedDays: 12, totalDays: 22},
  ],
  [
    {
      joinDate: '2026-06-16',
      terms: {
        workDays: [
          {effectiveDate: '2026-06-16', value: null},
          {effectiveDate: '2026-06-22', value: [1, 2, 3, 4, 5, 6]},
        ],
      },
    },
    1565.22,
    78.26,
    {employedDays: 12, totalDays: 23},
  ],
])(
  'employment %j gives base %d and allowances %d',
  (employment, base, allowances, proration) => {
    expect(
      calculateJuneLine({employee: {monthlyAllowances: 150, ...employment}}),
    ).toMatchObject({base, allowances, proration});
  },
);

test.each([
  {joinDate: '2026-07-01'},
  {terminationDate: '2026-05-31'},
  {
    employmentPeriods: [
      {startDate: '2026-01-01', endDate: '2026-05-20'},
      {startDate: '2026-07-06', endDate: null},
    ],
  },
  {joinDate: '2026-06-20', terminationDate: '2026-06-10'},
])('employment %j gives a line only if there are items', employee => {
  expect(calculateJuneLine({employee})).toBeNull();
  expect(
    calculateJuneLine({
      employee,
      sources: [createOvertime(2, 1.5, '2026-05-20')],
    }),
  ).toMatchObject({base: 0, overtimePay: 43.27, net: 43.27});
});

test('only unpaid leave on employed dates is deducted', () => {
  const line = calculateJuneLine({
    employee: {terminationDate: '2026-06-15'},
    sources: [
      createLeaveDay('2026-05-29'),
      createLeaveDay('2026-06-02', {days: 0.5}),
      createLeaveDay('2026-06-03', {isPaid: true}),
      createLeaveDay('2026-06-16'),
    ],
  });
  expect(line).toMatchObject({unpaidLeaveDeduction: 173.08, net: 1326.92});
  expect(line.items).toEqual([
    {type: 'leave', date: '2026-05-29', days: 1, isCarriedOver: true},
    {type: 'leave', date: '2026-06-02', days: 0.5, isCarriedOver: false},
  ]);
});

test('the deduction stops at the prorated base and leaves other pay intact', () => {
  const line = calculateJuneLine({
    company: {monthlyWorkDays: 20},
    employee: {joinDate: '2026-06-30'},
    sources: [createLeaveDay('2026-06-30'), createClaim(10, '2026-06-30')],
  });
  expect(line).toMatchObject({
    base: 136.36,
    unpaidLeaveDeduction: 136.36,
    net: 10,
  });
});

test("the cap applies per month of the claim's date and not to mileage", () => {
  const line = calculateJuneLine({
    company: {monthlyClaimCap: 100},
    earlierClaimsByMonth: {'2026-04': 150, '2026-05': 70.1},
    sources: [
      createClaim(5, '2026-04-30'),
      createClaim(50, '2026-05-31'),
      createClaim(80.2),
      createClaim(30),
      createClaim(1),
      createTrip(500, 300),
    ],
  });
  expect(line).toMatchObject({
    claims: 129.9,
    claimsOverCap: 36.3,
    mileage: 300,
  });
  expect(line.items.map(item => item.paidAmount)).toEqual([
    0,
    29.9,
    80.2,
    19.8,
    0,
    undefined,
  ]);
});

test.each([
  [0, false],
  [0.01, true],
])(
  'the largest salary plus %d exceeds the money limit: %s',
  (monthlyAllowances, expected) => {
    const employee = {baseSalary: 999_999_999_999.99, monthlyAllowances};
    expect(exceedsMoneyLimit(calculateJuneLine({employee}))).toBe(expected);
  },
);
