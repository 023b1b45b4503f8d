import {expect, test} from 'vitest';
import {calculateMonthTotals} from './totals.js';

test('a late day also counts as present', () => {
  const days = [
    ['present', 480, 0, 0.5, 0],
    ['late', 450, 20, 0, 1],
    ['absent', 0, 0, 0, 0],
    ['leave', 0, 0, 1, 0],
    ['holiday', 0, 0, 0, 0],
    [null, 0, 0, 0, 0],
  ].map(
    ([status, workedMinutes, lateMinutes, leaveDays, missingPunchCount]) => ({
      status,
      workedMinutes,
      lateMinutes,
      leaveDays,
      missingPunchCount,
    }),
  );
  expect(calculateMonthTotals(days)).toEqual({
    presentCount: 2,
    lateCount: 1,
    absentCount: 1,
    onLeaveCount: 1,
    workedMinutes: 930,
    lateMinutes: 20,
    leaveDays: 1.5,
    missingPunchCount: 1,
  });
});
