import {expect, test} from 'vitest';
import {getLockConstraints} from './lockOrder.js';

test.each([
  ['2026-06', null, false, false, null],
  ['2026-11', '2026-12', true, false, '2027-01'],
  ['2026-12', '2026-12', true, false, '2027-01'],
  ['2027-01', '2026-12', false, false, '2027-01'],
  ['2027-02', '2026-12', false, true, '2027-01'],
])(
  '%s with pay locked up to %s',
  (month, latestLockedMonth, isClosed, isOutOfOrder, openMonth) => {
    expect(getLockConstraints(month, latestLockedMonth)).toEqual({
      isClosed,
      isOutOfOrder,
      openMonth,
    });
  },
);
