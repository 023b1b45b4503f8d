import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  approveRequest,
  buildCorrection,
  MIDNIGHT_SCHEDULE,
  NIGHT_SCHEDULE,
  toInstant,
  useAttendanceServer,
} from './test/helpers.js';

const {setUpTeam, setTime} = useAttendanceServer();

// Every time is a number of minutes after this.
const START_TIMESTAMP = Date.parse(toInstant('06-02 00:00'));
const HOUR = 60;
const DAY = 24 * HOUR;

const formatMinute = minute =>
  new Date(START_TIMESTAMP + minute * 60_000).toISOString();

const delayArbitrary = fc.oneof(fc.constant(0), fc.nat(DAY), fc.nat(5 * DAY));

const tapsArbitrary = fc.record({
  delay: delayArbitrary,
  repeats: fc.array(fc.record({offset: fc.nat(HOUR), delay: delayArbitrary}), {
    maxLength: 2,
  }),
});

const shiftArbitrary = fc.record({
  gap: fc.oneof(
    fc.integer({min: 1, max: 3 * HOUR}),
    fc.integer({min: 1, max: 30 * HOUR}),
  ),
  duration: fc.oneof(
    fc.integer({min: 5, max: 20 * HOUR}),
    fc.constantFrom(20, 8 * HOUR, 20 * HOUR),
  ),
  in: tapsArbitrary,
  out: tapsArbitrary,
});

const changeArbitrary = fc.record({
  arrivalMinute: fc.nat(7 * DAY),
  settings: fc.oneof(
    fc
      .tuple(
        fc.constantFrom(
          {workStart: '09:00', workEnd: '17:00'},
          NIGHT_SCHEDULE,
          MIDNIGHT_SCHEDULE,
        ),
        fc.constantFrom(undefined, undefined, '2026-06-02', '2026-06-05'),
      )
      .map(([schedule, effectiveDate]) => ({...schedule, effectiveDate})),
    fc.constantFrom(
      {graceMinutes: 45},
      {timeZone: 'America/Toronto'},
      {timeZone: 'Pacific/Auckland'},
    ),
  ),
});

/** Returns each true shift's `start`, `end` and `taps`. Repeated taps lie inside the shift. */
function buildShifts(shiftInputs) {
  let end = 0;
  return shiftInputs.map(input => {
    const start = end + input.gap;
    end = start + input.duration;
    const maxOffset = Math.floor((input.duration - 1) / 2);
    const listTaps = (kind, trueMinute, direction) =>
      [{offset: 0, delay: input[kind].delay}, ...input[kind].repeats].map(
        ({offset, delay}) => {
          const minute = trueMinute + direction * Math.min(offset, maxOffset);
          return {kind, minute, arrivalMinute: minute + delay};
        },
      );
    return {
      start,
      end,
      taps: [...listTaps('in', start, 1), ...listTaps('out', end, -1)],
    };
  });
}

/** Returns whether the tap was too old, and arrived as a correction. */
async function deliverTap({staff, supervisor}, {kind, minute}) {
  const deviceTime = formatMinute(minute);
  const response = await staff.send('POST', '/attendance', {kind, deviceTime});
  if (response.status === 201) {
    return false;
  }
  expect(response.body.reason).toBe('punch_too_old');
  await approveRequest(
    supervisor,
    await staff.post('/requests', buildCorrection(kind, deviceTime)),
  );
  return true;
}

async function expectShiftsToCount({staff, supervisor}, shifts) {
  const {attendanceDays} = await staff.get('/attendance?month=2026-06');
  const countedRecords = attendanceDays
    .flatMap(day => day.records)
    .filter(record => !record.isDuplicate)
    .sort(
      (left, right) =>
        Date.parse(left.deviceTime) - Date.parse(right.deviceTime),
    );
  expect(
    countedRecords.map(({kind, deviceTime}) => [
      kind,
      new Date(deviceTime).toISOString(),
    ]),
  ).toEqual(
    shifts.flatMap(({start, end}) => [
      ['in', formatMinute(start)],
      ['out', formatMinute(end)],
    ]),
  );
  const sumMinutes = items =>
    items.reduce((sum, {start, end}) => sum + end - start, 0);
  for (const day of attendanceDays) {
    const dayShifts = shifts.filter(
      (_, index) => countedRecords[2 * index].workDate === day.date,
    );
    expect(day).toMatchObject({
      workedMinutes: sumMinutes(dayShifts),
      missingPunchCount: 0,
    });
  }
  expect(
    (await supervisor.get('/timesheet?month=2026-06')).totals,
  ).toMatchObject({
    workedMinutes: sumMinutes(shifts),
    missingPunchCount: 0,
    absentCount: attendanceDays.filter(day => day.status === 'absent').length,
  });
}

test.each([1, 2, 3])(
  'with seed %d, each shift counts from its first "in" to its last "out"',
  async seed => {
    const tapCounts = {direct: 0, corrected: 0};
    await fc.assert(
      fc.asyncProperty(
        fc.array(shiftArbitrary, {minLength: 4, maxLength: 7}),
        fc.array(changeArbitrary, {minLength: 1, maxLength: 4}),
        async (shiftInputs, changes) => {
          setTime('06-01 08:00');
          const team = await setUpTeam();
          const shifts = buildShifts(shiftInputs);
          const events = [
            ...shifts.flatMap(shift => shift.taps),
            ...changes,
          ].sort((left, right) => left.arrivalMinute - right.arrivalMinute);
          for (const event of events) {
            setTime(formatMinute(event.arrivalMinute));
            if (event.settings) {
              await team.hr.patch('/admin/settings', event.settings);
            } else {
              tapCounts[
                (await deliverTap(team, event)) ? 'corrected' : 'direct'
              ] += 1;
            }
          }
          await expectShiftsToCount(team, shifts);
        },
      ),
      {seed, numRuns: 8, unbiased: true, endOnFailure: true},
    );
    expect(Math.min(tapCounts.direct, tapCounts.corrected)).toBeGreaterThan(20);
  },
);
