import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  addPunch,
  addStatedPunch,
  createLeaveBooker,
  MIDNIGHT_SCHEDULE,
  NIGHT_SCHEDULE,
  useAttendanceServer,
  voidPunch,
} from '../attendance/test/helpers.js';

const {setUpTeam, setTime} = useAttendanceServer();

// Scenarios run from 2 March 2026, across Toronto's daylight-saving change on the 8th.
const START_TIMESTAMP = Date.parse('2026-03-02T06:05:00Z');
const PERSON_COUNT = 4;
const STEP_COUNT = 66;
const RUN_COUNT = 2;

const formatHour = hour =>
  new Date(START_TIMESTAMP + hour * 3_600_000).toISOString();

const dayArbitrary = fc
  .integer({min: 1, max: 12})
  .map(day => `03-${String(day).padStart(2, '0')}`);

const scheduleArbitrary = fc.constantFrom(
  {workStart: '09:00', workEnd: '17:00'},
  {workStart: '13:00', workEnd: '21:45', workDays: [2, 4, 6, 7]},
  {workDays: [1, 2, 3, 4, 5, 6, 7]},
  NIGHT_SCHEDULE,
  MIDNIGHT_SCHEDULE,
);

const ACTIONS = {
  punch: ({hr, employee, kind, punchTime}) =>
    addStatedPunch(hr, employee, kind, punchTime),
  void: async ({hr, employee, punchTime}) =>
    voidPunch(hr, await addPunch(hr, employee, punchTime)),
  leave: ({bookLeave, employee, punchTime, halfDayPart}) =>
    bookLeave(employee, punchTime.slice(5, 10), {halfDayPart}),
  holiday: ({hr, day}) =>
    hr.post('/admin/holidays', {date: `2026-${day}`, name: 'Festival'}),
  companySchedule: ({hr, schedule, ageHours}) =>
    hr.patch('/admin/settings', {...schedule, graceMinutes: ageHours * 5}),
  personalSchedule: ({editPerson, schedule, day, isDated}) =>
    editPerson({
      ...schedule,
      effectiveDate: isDated ? `2026-${day}` : undefined,
    }),
  joinDate: ({editPerson, day}) => editPerson({joinDate: `2026-${day}`}),
  deactivate: ({editPerson, day}) =>
    editPerson({active: false, terminationDate: `2026-${day}`}),
  reactivate: ({editPerson}) => editPerson({active: true}),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    {arbitrary: fc.constant('punch'), weight: 4},
    {arbitrary: fc.constant('leave'), weight: 2},
    {arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 3},
  ),
  personIndex: fc.nat(PERSON_COUNT - 1),
  elapsedHours: fc.nat(7),
  ageHours: fc.nat(20),
  day: dayArbitrary,
  schedule: scheduleArbitrary,
  isDated: fc.boolean(),
  kind: fc.constantFrom(undefined, 'in', 'out'),
  halfDayPart: fc.constantFrom(undefined, 'first', 'second'),
});

/** Returns whether the server accepted the action. */
async function runAction(step) {
  try {
    await ACTIONS[step.action](step);
    return true;
  } catch (error) {
    // Random actions often break a rule, such as leave on a rest day or by former staff.
    expect(error.message).toMatch(/answered (401|422)/);
    return false;
  }
}

function countStatuses(days) {
  const countDays = (...statuses) =>
    days.filter(day => statuses.includes(day.status)).length;
  return {
    presentCount: countDays('present', 'late'),
    lateCount: countDays('late'),
    absentCount: countDays('absent'),
    onLeaveCount: countDays('leave'),
  };
}

const sumField = (items, field) =>
  items.reduce((sum, item) => sum + item[field], 0);

async function expectReportToMatchDays(viewer, days) {
  const {items, totals} = await viewer.get('/timesheet');
  const {onLeaveCount, ...statusCounts} = countStatuses(days);
  expect(totals).toEqual({
    ...statusCounts,
    workedMinutes: sumField(days, 'workedMinutes'),
    missingPunchCount: sumField(days, 'missingPunchCount'),
  });
  for (const [field, total] of Object.entries(totals)) {
    expect(sumField(items, field), field).toBe(total);
  }
  for (const {needsReview, absentCount, missingPunchCount} of items) {
    expect(needsReview).toBe(absentCount + missingPunchCount > 0);
  }
  expect((await viewer.get('/timesheet/exceptions')).counts).toEqual({
    absence: totals.absentCount,
    missingPunch: totals.missingPunchCount,
    workedLeave: days.filter(
      day => day.leavePart === 'full' && day.status !== 'leave',
    ).length,
  });
}

async function expectMonthToMatchCalendars(viewer, employees, dashboard) {
  const calendars = await Promise.all(
    employees.map(({id}) => viewer.get(`/attendance?employeeId=${id}`)),
  );
  const monthDays = calendars.flatMap(calendar => calendar.attendanceDays);
  await expectReportToMatchDays(viewer, monthDays);
  const days = monthDays.filter(day => day.date <= dashboard.todaySummary.date);
  expect(dashboard.monthSummary).toMatchObject({
    ...countStatuses(days),
    dailyCounts: [...new Set(days.map(day => day.date))].map(date => ({
      date,
      ...countStatuses(days.filter(day => day.date === date)),
    })),
  });
}

async function expectTodayToMatchTeam(viewer, {todaySummary}) {
  const {items} = await viewer.get('/team');
  const selectItems = (...statuses) =>
    items.filter(item => statuses.includes(item.today.status));
  const itemsByFilter = {
    present: selectItems('present', 'late'),
    late: selectItems('late'),
    absent: selectItems('absent'),
    leave: selectItems('leave'),
    notClockedIn: selectItems(null).filter(item => item.isDueToday),
  };
  expect(todaySummary).toMatchObject({
    ...countStatuses(items.map(item => item.today)),
    headcount: items.length,
    notClockedInCount: itemsByFilter.notClockedIn.length,
  });
  for (const [status, expected] of Object.entries(itemsByFilter)) {
    expect((await viewer.get(`/team?status=${status}`)).items).toEqual(
      expected,
    );
  }
}

async function expectConsistentViews(viewer, employees) {
  const dashboard = await viewer.get('/dashboard');
  await expectMonthToMatchCalendars(viewer, employees, dashboard);
  await expectTodayToMatchTeam(viewer, dashboard);
  return dashboard;
}

/** Appends to the `acceptedActions` and the compared `dashboards` of `coverage`. */
async function runScenario(timeZone, schedules, steps, coverage) {
  let hour = 0;
  setTime(formatHour(hour));
  const {hr, supervisor, staff, addPerson} = await setUpTeam({
    registration: {timeZone},
  });
  const bookLeave = await createLeaveBooker(hr);
  const people = await Promise.all(
    schedules.map((schedule, index) =>
      addPerson({...schedule, supervisorId: index > 0 ? supervisor.id : null}),
    ),
  );
  for (const [index, step] of steps.entries()) {
    hour += step.elapsedHours;
    setTime(formatHour(hour));
    const employee = people[step.personIndex];
    const isAccepted = await runAction({
      ...step,
      hr,
      employee,
      bookLeave,
      punchTime: formatHour(hour - step.ageHours),
      editPerson: changes => hr.patch(`/admin/people/${employee.id}`, changes),
    });
    if (isAccepted) {
      coverage.acceptedActions.push(step.action);
    }
    if (index % 6 === 5) {
      coverage.dashboards.push(
        await expectConsistentViews(hr, [hr, supervisor, staff, ...people]),
        await expectConsistentViews(supervisor, [staff, ...people.slice(1)]),
      );
    }
  }
}

// Views of a company in which nothing happened agree trivially.
function expectCoverage({acceptedActions, dashboards}) {
  expect(new Set(acceptedActions)).toEqual(new Set(Object.keys(ACTIONS)));
  expect(acceptedActions.length).toBeGreaterThan((STEP_COUNT * RUN_COUNT) / 2);
  for (const countName of Object.keys(countStatuses([]))) {
    expect(
      Math.max(...dashboards.map(({monthSummary}) => monthSummary[countName])),
      countName,
    ).toBeGreaterThan(0);
  }
}

test.each([
  ['Asia/Kuala_Lumpur', 1],
  ['America/Toronto', 2],
  ['Pacific/Kiritimati', 3],
])(
  'in %s, the dashboard and the report equal the sum of the calendars and of the team list',
  async (timeZone, seed) => {
    const coverage = {acceptedActions: [], dashboards: []};
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(fc.constant({}), scheduleArbitrary), {
          minLength: PERSON_COUNT,
          maxLength: PERSON_COUNT,
        }),
        fc.array(stepArbitrary, {minLength: STEP_COUNT, maxLength: STEP_COUNT}),
        (schedules, steps) => runScenario(timeZone, schedules, steps, coverage),
      ),
      {seed, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true},
    );
    expectCoverage(coverage);
  },
);
