import {expect, test} from 'vitest';
import {
  createCalendar,
  createRecords,
  DAY_SCHEDULE,
  NIGHT_SCHEDULE,
  parsePunch,
  toInstant,
} from './test/fixtures.js';
import {deriveTodayState} from './todayState.js';

function deriveState({
  stored = [],
  queued = [],
  requested = [],
  now,
  schedule,
}) {
  const attendanceCalendar = createCalendar(schedule);
  const {zone, scheduleHistory} = attendanceCalendar;
  const records = createRecords(attendanceCalendar, stored);
  return deriveTodayState(
    {today: {records}, recentRecords: [], scheduleHistory},
    {
      unlistedPunches: queued.map(parsePunch),
      pendingCorrections: requested.map(parsePunch),
    },
    zone,
    new Date(toInstant(now)),
  );
}

test('an open interval counts up to now, from the first of repeated clock-ins', () => {
  expect(
    deriveState({
      stored: ['in 03 08:52'],
      queued: ['in 03 09:10'],
      now: '03 11:06',
    }),
  ).toMatchObject({
    date: '2026-06-03',
    nextPunchKind: 'out',
    openPunch: {deviceTime: '2026-06-03T08:52:00.000+08:00'},
    workedMinutes: 134,
  });
});

test.each([
  [[], ['in 03 09:00'], '03 17:00', true],
  [[], ['in 03 09:00'], '04 03:00', true],
  [[], ['in 03 09:00'], '04 09:01', false],
  [['in 03 09:00'], ['out 03 12:00'], '03 13:00', true],
  [['out 03 17:00'], ['in 03 09:00'], '03 18:00', false],
])(
  'with %j stored and %j requested, at %s hasKindChoice is %s',
  (stored, requested, now, hasKindChoice) => {
    const {nextPunchKind, workedMinutes} = deriveState({stored, now});
    expect(deriveState({stored, requested, now})).toMatchObject({
      hasKindChoice,
      nextPunchKind,
      workedMinutes,
    });
  },
);

test('a queued punch without a kind alternates with stored ones in time order', () => {
  expect(
    deriveState({stored: ['03 17:00'], queued: ['03 09:00'], now: '03 18:00'}),
  ).toMatchObject({
    punches: [{kind: 'in', deviceTime: toInstant('03 09:00')}, {kind: 'out'}],
    nextPunchKind: 'in',
    workedMinutes: 480,
  });
});

test.each([
  [DAY_SCHEDULE, '03 00:10', '03 23:50', '03', 'out', false, 1420],
  [DAY_SCHEDULE, '03 09:00', '04 00:30', '03', 'out', true, 930],
  [DAY_SCHEDULE, '03 09:00', '04 01:00', '03', 'out', true, 960],
  [DAY_SCHEDULE, '03 09:00', '04 01:01', '04', 'in', true, 0],
  [DAY_SCHEDULE, '03 09:00', '04 09:00', '04', 'in', true, 0],
  [DAY_SCHEDULE, '03 09:00', '04 09:01', '04', 'in', false, 0],
  [DAY_SCHEDULE, '03 22:00', '04 06:00', '03', 'out', true, 480],
  [NIGHT_SCHEDULE, '03 22:00', '04 06:00', '03', 'out', true, 480],
  [NIGHT_SCHEDULE, '03 22:00', '04 19:00', '04', 'in', true, 0],
])(
  'with %o and an "in" at %s, at %s the day is %s and the button says %s',
  (schedule, inTime, now, day, nextPunchKind, hasKindChoice, workedMinutes) => {
    expect(
      deriveState({schedule, stored: [`in ${inTime}`], now}),
    ).toMatchObject({
      date: `2026-06-${day}`,
      nextPunchKind,
      hasKindChoice,
      workedMinutes,
    });
  },
);

test.each([
  ['04 09:00', '2026-06-03', 480],
  ['04 09:01', '2026-06-04', 0],
])(
  'after a night that ended at 06:00, the day at %s is %s',
  (now, date, workedMinutes) => {
    const stored = ['in 03 22:00', 'out 04 06:00'];
    expect(deriveState({schedule: NIGHT_SCHEDULE, stored, now})).toMatchObject({
      date,
      workedMinutes,
    });
  },
);
