import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {expect, test} from 'vitest';
import {
  addStatedPunch,
  buildCorrection,
  createLeaveBooker,
  getDay,
  NIGHT_SCHEDULE,
  toInstant,
  useAttendanceServer,
  voidPunch,
} from './test/helpers.js';

const {setUpTeam, setTime, sendPunch, sendStatedPunches} =
  useAttendanceServer();

test('a day worker who covers a night has 8 hours on the date that it began', async () => {
  const {staff} = await setUpTeam();
  await sendStatedPunches(staff, 'in 06-02 22:00');
  setTime('06-03 06:00');
  expect(await staff.get('/home')).toMatchObject({
    nextPunchKind: 'out',
    today: {date: '2026-06-02'},
    missingClockOutDates: [],
  });
  await sendStatedPunches(staff, 'out 06-03 06:00');
  expect((await getDay(staff, '06-02')).workedMinutes).toBe(480);
  expect((await getDay(staff, '06-03')).records).toEqual([]);
});

test("a clock-out added after midnight closes its day and leaves the next one's punches", async () => {
  const {staff, supervisor} = await setUpTeam();
  await sendStatedPunches(
    staff,
    'in 06-01 08:50',
    'in 06-02 09:30',
    'out 06-02 17:00',
  );
  const tuesday = await getDay(staff, '06-02');
  await addStatedPunch(supervisor, staff, 'out', '06-02 01:00');
  expect((await getDay(staff, '06-01')).workedMinutes).toBe(970);
  expect(await getDay(staff, '06-02')).toEqual(tuesday);
});

test.each([
  ['17:00', 482],
  ['17:05', 485],
])(
  'of a clock-out added at %s and an offline one at 17:02, the later counts',
  async (time, workedMinutes) => {
    const {staff, supervisor} = await setUpTeam();
    await sendPunch(staff, '06-01 09:00', {
      kind: 'in',
      serverTime: '06-01 18:00',
    });
    await addStatedPunch(supervisor, staff, 'out', `06-01 ${time}`);
    await sendPunch(staff, '06-01 17:02', {
      kind: 'out',
      serverTime: '06-01 19:00',
    });
    const day = await getDay(staff, '06-01');
    expect(day).toMatchObject({
      workedMinutes,
      missingPunchCount: 0,
      records: [
        {kind: 'in'},
        {kind: 'out', isDuplicate: true},
        {kind: 'out', isDuplicate: false},
      ],
    });
    await voidPunch(supervisor, day.records[2]);
    expect((await getDay(staff, '06-01')).lastOut).toBe(
      day.records[1].deviceTime,
    );
  },
);

test.each([
  [['in 09:00', 'in 10:00', 'out 17:00'], 480, 0],
  [['in 09:00', 'in 10:01', 'out 17:00'], 419, 1],
  [['in 09:00', 'out 16:00', 'out 17:00'], 480, 0],
  [['in 09:00', 'out 15:59', 'out 17:00'], 419, 1],
  [['out 16:30', 'out 17:00'], 0, 1],
  [['in 09:00', 'in 13:00', 'out 13:00', 'out 17:00'], 480, 0],
  [['in 09:00', 'out 09:00'], 0, 0],
])(
  '%j counts %d minutes and %d missing punches',
  async (punches, workedMinutes, missingPunchCount) => {
    const {staff} = await setUpTeam();
    await sendStatedPunches(
      staff,
      ...punches.map(punch => punch.replace(' ', ' 06-01 ')),
    );
    setTime('06-03 12:00');
    expect(await getDay(staff, '06-01')).toMatchObject({
      status: 'present',
      workedMinutes,
      missingPunchCount,
    });
  },
);

test.each([
  [['in 06-01 09:00', 'out 06-02 09:00'], '06-01'],
  [['in 06-01 09:00', 'out 06-02 09:01'], '06-02'],
  [['in 06-01 23:50', 'in 06-02 00:10'], '06-01'],
  [['out 06-01 23:00', 'in 06-02 02:00'], '06-01'],
  [['out 06-01 23:00', 'in 06-02 02:01'], '06-02'],
  [['in 06-01 22:00', 'out 06-02 05:30', 'in 06-02 06:00'], '06-02'],
  [['in 06-01 22:00', 'out 06-02 05:30', 'out 06-02 06:30'], '06-01'],
])('the last of %j belongs to %s', async (punches, monthDay) => {
  const {staff} = await setUpTeam();
  const records = await sendStatedPunches(staff, ...punches);
  expect(records.at(-1).workDate).toBe(`2026-${monthDay}`);
});

test("a clock-in on a new date shows at once that the night's clock-out is missing", async () => {
  const {staff, supervisor} = await setUpTeam();
  await sendStatedPunches(staff, 'in 06-01 22:00', 'in 06-02 08:55');
  expect((await staff.get('/home')).missingClockOutDates).toEqual([
    '2026-06-01',
  ]);
  expect(await supervisor.get('/team?status=missingPunch')).toMatchObject({
    items: [{id: staff.id, missingPunchDates: ['2026-06-01']}],
    missingPunchPeopleCount: 1,
  });
});

test('a night worker who misses Thursday and works Friday by day is absent on Thursday', async () => {
  const {staff} = await setUpTeam({staff: NIGHT_SCHEDULE});
  await sendStatedPunches(staff, 'in 06-05 09:00', 'out 06-05 17:00');
  expect((await getDay(staff, '06-04')).status).toBe('absent');
  expect(await getDay(staff, '06-05')).toMatchObject({
    status: 'present',
    workedMinutes: 480,
  });
});

test('on Monday at 17:45, a night worker is due at 22:00', async () => {
  const {staff, supervisor} = await setUpTeam({staff: NIGHT_SCHEDULE});
  setTime('06-08 17:45');
  expect((await staff.get('/home')).today.date).toBe('2026-06-08');
  expect((await supervisor.get('/team')).items).toMatchObject([
    {isDueToday: true, workStart: '22:00'},
  ]);
  expect(
    (await supervisor.get('/dashboard')).todaySummary.notClockedInCount,
  ).toBe(1);
});

test('Home counts the people who are clocked in now', async () => {
  const {hr, staff, supervisor} = await setUpTeam();
  for (const [punch, clockedInCount] of [
    ['in 06-01 09:00', 2],
    ['out 06-01 17:00', 0],
  ]) {
    await sendStatedPunches(staff, punch);
    await sendStatedPunches(supervisor, punch);
    expect((await hr.get('/home')).team).toEqual({
      presentCount: 2,
      clockedInCount,
      headcount: 3,
    });
  }
});

test.each([
  ['second', [null, 'leave', 'absent']],
  ['first', ['leave', null, 'absent']],
])(
  'leave for the %s half excuses only that half',
  async (halfDayPart, expectedStatuses) => {
    const {hr, staff} = await setUpTeam();
    const bookLeave = await createLeaveBooker(hr);
    await bookLeave(staff, '06-02', {halfDayPart});
    for (const [index, time] of ['10:00', '14:00', '17:00'].entries()) {
      setTime(`06-02 ${time}`);
      expect(await getDay(staff, '06-02')).toMatchObject({
        status: expectedStatuses[index],
        leavePart: halfDayPart,
      });
    }
  },
);

test('a punch, a correction and a request before the join date are refused', async () => {
  const {staff, supervisor} = await setUpTeam({
    staff: {joinDate: '2026-06-03'},
  });
  setTime('06-03 08:00');
  const body = buildCorrection('in', '06-02 09:00');
  for (const response of [
    await staff.send('POST', '/attendance', body),
    await staff.send('POST', '/requests', body),
    await supervisor.send('POST', '/attendance/corrections', {
      ...body,
      employeeId: staff.id,
    }),
  ]) {
    expectFieldError(response, 'deviceTime');
    expect(response.body.message).toBe(
      'This is before the join date, 3 Jun 2026.',
    );
  }
  expect((await getDay(staff, '06-02')).status).toBe(null);
});

test('a work date takes 50 punches, and can then still be corrected', async () => {
  const {staff, supervisor} = await setUpTeam();
  const body = {deviceTime: toInstant('06-01 08:00'), kind: 'in'};
  const responses = await Promise.all(
    Array.from({length: 52}, () => staff.send('POST', '/attendance', body)),
  );
  expect(
    responses
      .filter(({status}) => status !== 201)
      .map(response => response.body.message),
  ).toEqual(
    Array(2).fill('This day already has 50 punches, which is the limit.'),
  );
  setTime('06-01 18:00');
  await addStatedPunch(supervisor, staff, 'out', '06-01 17:00');
  expect((await getDay(staff, '06-01')).workedMinutes).toBe(540);
});
