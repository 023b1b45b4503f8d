import {expect, test} from 'vitest';
import {getZone} from './timeZones.js';

test.each([
  ['Asia/Kuala_Lumpur', '2026-06-03', '07:30', '2026-06-03T07:30:00.000+08:00'],
  ['America/St_Johns', '2026-01-05', '09:00', '2026-01-05T09:00:00.000-03:30'],
  [
    'Pacific/Kiritimati',
    '2026-01-01',
    '00:00',
    '2026-01-01T00:00:00.000+14:00',
  ],
  ['America/Toronto', '2026-03-08', '02:30', '2026-03-08T03:30:00.000-04:00'],
  ['America/Toronto', '2026-11-01', '01:30', '2026-11-01T01:30:00.000-04:00'],
  ['America/Toronto', '2026-11-01', '02:00', '2026-11-01T02:00:00.000-05:00'],
])('in %s, %s %s is %s', (timeZone, date, time, expected) => {
  const zone = getZone(timeZone);
  const timestamp = zone.getTimestamp(date, time);
  expect(timestamp).toBe(Date.parse(expected));
  expect(zone.formatInstant(timestamp)).toBe(expected);
});
