import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  addPunch,
  MIDNIGHT_SCHEDULE,
  NIGHT_SCHEDULE,
  toInstant,
  useAttendanceServer,
  voidPunch,
} from './test/helpers.js';

const {setUpTeam, setTime} = useAttendanceServer();
const NOW = '06-05 07:00';
const OLDEST_OWN_PUNCH_TIME = '06-04 07:00';

// The times cluster around midnight and the cut-offs, where dates depend on each other.
const punchArbitrary = fc.record({
  time: fc
    .tuple(
      fc.constantFrom('06-02', '06-03', '06-04', '06-05'),
      fc.constantFrom(
        '00:30',
        '02:00',
        '05:59',
        '06:00',
        '09:20',
        '14:00',
        '19:00',
        '21:00',
        '23:55',
      ),
    )
    .map(parts => parts.join(' '))
    .filter(time => time <= NOW),
  isVoided: fc.constantFrom(false, false, false, true),
});

async function deliverPunch({hr, employee}, {time, isVoided}) {
  const record =
    time < OLDEST_OWN_PUNCH_TIME
      ? await addPunch(hr, employee, time)
      : await employee.post('/attendance', {deviceTime: toInstant(time)});
  if (isVoided) {
    await voidPunch(hr, record);
  }
}

async function deliverSerially(clients, punches) {
  for (const punch of punches) {
    await deliverPunch(clients, punch);
  }
}

function deliverConcurrently(clients, punches) {
  return Promise.all(punches.map(punch => deliverPunch(clients, punch)));
}

/** Returns a new person's calendar, and the dashboard that counts only them. */
async function collectOutcome(team, schedule, deliver, punches) {
  const {hr, supervisor, addPerson} = team;
  const employee = await addPerson({
    ...schedule,
    joinDate: '2026-06-01',
    supervisorId: supervisor.id,
  });
  await deliver({hr, employee}, punches);
  const {attendanceDays} = await employee.get('/attendance');
  const dashboard = await supervisor.get('/dashboard');
  await hr.patch(`/admin/people/${employee.id}`, {supervisorId: null});
  const days = attendanceDays.map(day => ({
    ...day,
    records: day.records.map(({id, employeeId, ...record}) => record),
  }));
  return {days, dashboard};
}

test.each([
  [{}, 1],
  [{}, 2],
  [NIGHT_SCHEDULE, 3],
  [MIDNIGHT_SCHEDULE, 4],
])(
  'any arrival order gives the same days, with schedule %o and seed %d',
  async (schedule, seed) => {
    setTime(NOW);
    const team = await setUpTeam({staff: {supervisorId: null}});
    await fc.assert(
      fc.asyncProperty(
        fc.array(punchArbitrary, {minLength: 5, maxLength: 14}),
        async punches => {
          const sortedPunches = punches.toSorted((left, right) =>
            left.time.localeCompare(right.time),
          );
          const expected = await collectOutcome(
            team,
            schedule,
            deliverSerially,
            sortedPunches,
          );
          for (const deliver of [deliverSerially, deliverConcurrently]) {
            expect(
              await collectOutcome(team, schedule, deliver, punches),
            ).toEqual(expected);
          }
        },
      ),
      {seed, numRuns: 4, unbiased: true, endOnFailure: true},
    );
  },
);

test('one correction re-derives a chain of several days', async () => {
  const {hr, staff} = await setUpTeam();
  setTime('06-08 08:00');
  for (const time of [
    '06-02 01:00',
    '06-02 20:00',
    '06-03 02:00',
    '06-03 20:00',
    '06-04 03:00',
  ]) {
    await addPunch(hr, staff, time);
  }
  async function listWorkedMinutes() {
    const {attendanceDays} = await staff.get('/attendance');
    return attendanceDays.slice(0, 4).map(day => day.workedMinutes);
  }
  const record = await addPunch(hr, staff, '06-01 20:00');
  expect(await listWorkedMinutes()).toEqual([300, 360, 420, 0]);
  await voidPunch(hr, record);
  expect(await listWorkedMinutes()).toEqual([0, 1140, 1080, 0]);
});
