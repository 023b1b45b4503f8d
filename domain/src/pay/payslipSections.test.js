import {expect, test} from 'vitest';
import {buildPayslipSections} from './payslipSections.js';
import {
  calculateJuneLine,
  createClaim,
  createLeaveDay,
  createOvertime,
  createTrip,
} from './test/fixtures.js';

const buildSections = input =>
  buildPayslipSections({
    ...calculateJuneLine(input),
    month: '2026-06',
    currencySymbol: 'RM',
    currencyDigits: 2,
  });

test('a line is grouped into earnings, reimbursements and deductions', () => {
  const sections = buildSections({
    employee: {monthlyAllowances: 150},
    sources: [
      createClaim(50, '2026-04-28'),
      createOvertime(2),
      createTrip(40.1, 24.06),
      createTrip(125.4, 75.24),
      createLeaveDay('2026-06-08'),
    ],
  });
  expect(sections).toMatchObject([
    {
      title: 'Earnings',
      isDeduction: false,
      rows: [
        {label: 'Base pay', detail: null, amount: 3000},
        {label: 'Allowances', detail: null, amount: 150},
        {label: 'Overtime', detail: '2 h at 1.5×', amount: 43.27},
      ],
    },
    {
      title: 'Paid back to you',
      isDeduction: false,
      rows: [
        {
          label: 'Mileage',
          detail: '2 trips · 165.5 km',
          amount: 99.3,
          items: [{km: 40.1}, {km: 125.4}],
        },
        {
          label: 'Claims',
          detail: '1 claim, carried over from April',
          amount: 50,
        },
      ],
    },
    {
      title: 'Deductions',
      isDeduction: true,
      rows: [{label: 'Unpaid leave', detail: '1 day', amount: 115.38}],
    },
  ]);
});

test('empty rows and sections are omitted, and proration is shown', () => {
  expect(buildSections({employee: {joinDate: '2026-06-16'}})).toEqual([
    {
      title: 'Earnings',
      isDeduction: false,
      rows: [
        {
          key: 'base',
          label: 'Base pay',
          detail: '11 of 22 days',
          amount: 1500,
          items: [],
        },
      ],
    },
  ]);
});

test('details explain mixed multipliers, carry-over and the cap', () => {
  const sections = buildSections({
    company: {monthlyClaimCap: 100},
    sources: [
      createClaim(10, '2026-04-02'),
      createClaim(120, '2026-05-02'),
      createOvertime(3, 2, '2026-05-30'),
      createOvertime(2),
      createOvertime(0.5),
    ],
  });
  expect(sections.flatMap(({rows}) => rows.map(row => row.detail))).toEqual([
    null,
    '2.5 h at 1.5× · 3 h at 2×, partly carried over from May',
    '2 claims, carried over from earlier months · RM 20.00 over the monthly cap, not paid',
  ]);
});
