import {expect, test} from 'vitest';
import {calculateOvertimeHours, getOvertimeInterval} from './overtime.js';
import {createZone} from '../common/zone.js';

const zone = createZone(() => 480);

test.each([
  ['18:00', '18:29', false, 0, false],
  ['18:00', '18:30', false, 0.5, false],
  ['18:00', '17:00', false, 0, false],
  ['08:00', '20:00', false, 12, false],
  ['08:00', '20:01', false, 12, true],
  ['08:00', '09:00', true, 12, true],
])(
  '%s to %s (next day: %s) is %s hours (capped: %s)',
  (startTime, endTime, endsNextDay, hours, isCapped) => {
    const overtime = {date: '2026-06-06', startTime, endTime, endsNextDay};
    expect(calculateOvertimeHours(getOvertimeInterval(overtime, zone))).toEqual(
      {hours, isCapped},
    );
  },
);
