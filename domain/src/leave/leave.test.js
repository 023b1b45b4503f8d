import {expect, test} from 'vitest';
import {leaveFieldsSchema} from './leave.js';
import {listLeaveDays, sumLeaveDaysByYear} from './leaveDays.js';
import {parseFields} from '../common/validation.js';

test('leave is charged to the year of each working date', () => {
  const workCalendar = {
    getSchedule: () => ({workDays: [1, 2, 3, 4, 5]}),
    holidayDates: ['2027-01-01'],
  };
  const leave = {startDate: '2026-12-29', endDate: '2027-01-05'};
  expect(sumLeaveDaysByYear(listLeaveDays(leave, workCalendar))).toEqual([
    {year: 2026, days: 3},
    {year: 2027, days: 2},
  ]);
});

test.each([
  [{endDate: '2027-01-01'}, []],
  [{endDate: '2027-01-02'}, ['endDate']],
  [{endDate: '2025-12-31'}, ['endDate']],
  [{halfDay: true}, ['halfDayPart']],
  [{halfDay: true, halfDayPart: 'first', endDate: '2026-01-02'}, ['halfDay']],
])('from 1 January 2026, %j has errors on %j', (fields, expected) => {
  const result = parseFields(leaveFieldsSchema, {
    leaveTypeId: '00000000-0000-4000-8000-000000000000',
    startDate: '2026-01-01',
    endDate: '2026-01-01',
    ...fields,
  });
  expect(Object.keys(result.fields ?? {})).toEqual(expected);
});
