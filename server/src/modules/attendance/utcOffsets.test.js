import {getMonthRange} from '@tallyday/domain/common/dates';
import {expect, test} from 'vitest';
import {getZone} from '../../lib/timeZones.js';
import {listUtcOffsets} from './utcOffsets.js';

test.each([
  ['Asia/Kuala_Lumpur', '2026-06', [['2026-05-29T08:00:00.000+08:00', 480]]],
  [
    'America/Toronto',
    '2026-10',
    [
      ['2026-09-27T20:00:00.000-04:00', -240],
      ['2026-11-01T01:00:00.000-05:00', -300],
    ],
  ],
  [
    'Australia/Lord_Howe',
    '2026-10',
    [
      ['2026-09-28T10:30:00.000+10:30', 630],
      ['2026-10-04T02:30:00.000+11:00', 660],
    ],
  ],
])('lists the offsets of %s around %s', (timeZone, month, expected) => {
  const offsets = listUtcOffsets(getZone(timeZone), getMonthRange(month));
  expect(offsets.map(Object.values)).toEqual(expected);
});
