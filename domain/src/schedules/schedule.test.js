import {expect, test} from 'vitest';
import {createHistory, setDatedValue} from '../terms/history.js';
import {createTerms} from '../terms/terms.js';
import {
  getScheduledMinutes,
  hasWorkingTimeFrom,
  resolveScheduleHistory,
} from './schedule.js';

const createChange = (firstValue, effectiveDate, value) =>
  setDatedValue(createHistory(firstValue), {effectiveDate, value});

const companyTerms = {
  ...createTerms({workEnd: '17:00', workDays: [1], graceMinutes: 10}),
  workStart: createChange('09:00', '2026-06-10', '08:00'),
  breakMinutes: createChange(0, '2026-09-01', 120),
};
const createEmployeeTerms = workEnd => ({
  ...createTerms({workStart: null, workDays: null}),
  workEnd: createChange(null, '2026-06-20', workEnd),
});

test("a person's schedule changes with the company's terms and with their own", () => {
  expect(
    resolveScheduleHistory(companyTerms, createEmployeeTerms('12:00')),
  ).toMatchObject([
    {workStart: '09:00', workEnd: '17:00'},
    {effectiveDate: '2026-06-10', workStart: '08:00', workEnd: '17:00'},
    {effectiveDate: '2026-06-20', workStart: '08:00', workEnd: '12:00'},
  ]);
});

test.each([
  ['10:00', false],
  ['10:01', true],
])(
  'an end of %s leaves working time after a future break: %s',
  (workEnd, expected) => {
    expect(
      hasWorkingTimeFrom(
        companyTerms,
        createEmployeeTerms(workEnd),
        '2026-06-20',
      ),
    ).toBe(expected);
  },
);

test('an overnight schedule spans midnight', () => {
  expect(getScheduledMinutes({workStart: '22:00', workEnd: '06:00'})).toBe(480);
});
