import {expect, test} from 'vitest';
import {applyCorrection} from './correction.js';
import {
  proposeCorrection,
  suggestCorrectionTimes,
} from './correctionProposal.js';
import {previewChangedDays} from './dayPreview.js';
import {
  createCalendar,
  createRecords,
  NIGHT_SCHEDULE,
  toInstant,
} from './test/fixtures.js';

const DATE = '2026-06-03';

function createWorkDay(stored, schedule) {
  const attendanceCalendar = createCalendar(schedule);
  return {
    attendanceCalendar,
    punches: createRecords(attendanceCalendar, stored),
    date: DATE,
  };
}

test.each([
  {name: 'a forgotten clock-out', stored: ['in 03 08:50'], minutes: 490},
  {name: 'a forgotten clock-in', stored: ['out 03 17:10'], minutes: 490},
  {name: 'a day without punches', stored: [], minutes: 480},
  {
    name: 'a late start without a clock-out',
    stored: ['in 03 13:30'],
    minutes: 210,
  },
  {
    name: 'Clock in tapped on leaving',
    stored: ['in 03 17:00:23'],
    now: '03 17:01',
    replaced: ['in 03 17:00:23'],
    minutes: 480,
  },
  {
    name: 'Clock in tapped on leaving, and Clock out the next morning',
    stored: ['in 03 17:00:23', 'out 04 08:55'],
    edits: {mode: 'both'},
    replaced: ['in 03 17:00:23', 'out 04 08:55'],
    minutes: 480,
  },
  {
    name: 'a clock-out after midnight',
    stored: ['in 03 08:50', 'in 04 09:30', 'out 04 17:00'],
    edits: {outTime: '01:00'},
    minutes: 970,
  },
  {
    name: 'a clock-out that was too early',
    stored: ['in 03 09:00', 'out 03 12:00'],
    replaced: ['out 03 12:00'],
    minutes: 480,
  },
  {
    name: 'a morning before a stored afternoon',
    stored: ['in 03 12:30', 'out 03 17:00'],
    edits: {mode: 'both', outTime: '12:00'},
    minutes: 450,
  },
  {
    name: 'a return from a break after midnight',
    stored: ['in 03 15:00', 'out 03 23:30', 'out 04 02:00'],
    edits: {inTime: '00:15'},
    minutes: 615,
  },
  {
    name: 'a night without its clock-out',
    schedule: NIGHT_SCHEDULE,
    stored: ['in 03 22:00'],
    minutes: 480,
  },
  {
    name: 'a night that began after midnight',
    schedule: NIGHT_SCHEDULE,
    stored: [],
    edits: {inTime: '00:30'},
    minutes: 330,
  },
])(
  'the proposal repairs $name',
  ({stored, schedule, now = '05 12:00', edits, replaced = [], minutes}) => {
    const workDay = createWorkDay(stored, schedule);
    const timestamp = Date.parse(toInstant(now));
    const {correction, replacements} = proposeCorrection(workDay, {
      ...suggestCorrectionTimes(workDay, timestamp),
      ...edits,
    });
    const replacedIds = Object.entries(replacements).map(([field, punch]) => [
      field,
      punch?.id,
    ]);
    expect(replacedIds.flatMap(([, id]) => id ?? [])).toEqual(replaced);
    const newPunches = applyCorrection(
      workDay.attendanceCalendar,
      workDay.punches,
      {
        ...correction,
        ...Object.fromEntries(replacedIds),
      },
    );
    expect(previewChangedDays(workDay, newPunches, timestamp)).toMatchObject([
      {date: DATE, workedMinutes: minutes, missingPunchCount: 0},
    ]);
  },
);

test.each([
  [[], '03 10:00', {mode: 'in', inTime: '09:00'}],
  [['in 03 10:30'], '03 11:00', {mode: 'in', inTime: '09:00'}],
  [['in 03 08:57'], '03 11:00', {mode: 'in', inTime: null}],
  [['in 03 22:00'], '05 12:00', {mode: 'out', outTime: null}],
])(
  'with %j at %s, no future or off-schedule time is suggested',
  (stored, now, expected) => {
    expect(
      suggestCorrectionTimes(createWorkDay(stored), Date.parse(toInstant(now))),
    ).toMatchObject(expected);
  },
);

test.each([
  ['out 04 06:00', '03 22:00'],
  ['out 03 06:05', '02 22:00'],
])(
  "for a night worker's unpaired %s, the proposed clock-in is at %s",
  (punch, expectedTime) => {
    const workDay = createWorkDay([punch], NIGHT_SCHEDULE);
    expect(workDay.punches).toMatchObject([{workDate: DATE}]);
    const times = suggestCorrectionTimes(
      workDay,
      Date.parse(toInstant('05 12:00')),
    );
    const {correction} = proposeCorrection(workDay, times);
    expect(Date.parse(correction.deviceTime)).toBe(
      Date.parse(toInstant(expectedTime)),
    );
  },
);
