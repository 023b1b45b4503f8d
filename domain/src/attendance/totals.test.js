import {expect, test} from 'vitest';
import {calculateMonthTotals} from './totals.js';

test('a late day also counts as present', () => {
  const days = [
    ['present', 480],
    ['late', 450],
    ['absent', 0],
    ['leave', 0],
    ['holiday', 0],
    [null, 0],
  ].map(([status, workedMinutes]) => ({status, workedMinutes}));
  expect(calculateMonthTotals(days)).toEqual({
    presentCount: 2,
    lateCount: 1,
    absentCount: 1,
    onLeaveCount: 1,
    workedMinutes: 930,
  });
});
