import {expect, test} from 'vitest';
import {getLockConstraints} from './lockOrder.js';

test.each([
  ['2026-06', null, [], {openMonth: null}],
  ['2026-06', null, ['2026-07', '2026-06'], {openMonth: '2026-06'}],
  [
    '2026-06',
    null,
    ['2026-06', '2026-04'],
    {openMonth: '2026-04', isOutOfOrder: true},
  ],
  ['2027-02', null, [], {openMonth: null, isFuture: true}],
  ['2026-10', '2026-11', [], {openMonth: '2026-12', isClosed: true}],
  ['2026-11', '2026-11', [], {openMonth: '2026-12', isClosed: true}],
  ['2026-12', '2026-11', ['2026-03'], {openMonth: '2026-12'}],
  ['2027-01', '2026-11', [], {openMonth: '2026-12', isOutOfOrder: true}],
])(
  '%s with pay locked up to %s and the drafts %j',
  (month, latestLockedMonth, draftMonths, expected) => {
    expect(
      getLockConstraints(month, {
        latestLockedMonth,
        draftMonths,
        today: '2027-01-01',
      }),
    ).toEqual({
      isClosed: false,
      isOutOfOrder: false,
      isFuture: false,
      ...expected,
    });
  },
);
