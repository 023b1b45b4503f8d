import {expect, test} from 'vitest';
import {
  getDay,
  MIDNIGHT_SCHEDULE,
  NIGHT_SCHEDULE,
  useAttendanceServer,
} from './test/helpers.js';

const {setUpTeam, setTime, sendPunch} = useAttendanceServer();

test("dates are in the company's zone, not that of the punch or the process", async () => {
  const {staff} = await setUpTeam();
  await sendPunch(staff, '2026-06-02T23:30:00Z');
  await sendPunch(staff, '2026-06-03T09:00:00Z');
  expect(new Date().getTimezoneOffset()).toBe(600);
  expect(await getDay(staff, '06-03')).toMatchObject({
    status: 'present',
    firstIn: '2026-06-03T07:30:00.000+08:00',
    lastOut: '2026-06-03T17:00:00.000+08:00',
    workedMinutes: 570,
  });
});

test('a night shift belongs to the date on which it starts', async () => {
  const {staff} = await setUpTeam({staff: NIGHT_SCHEDULE});
  await sendPunch(staff, '06-03 22:00');
  expect((await sendPunch(staff, '06-04 06:00')).kind).toBe('out');
  expect((await getDay(staff, '06-03')).workedMinutes).toBe(480);
});

test("a missing clock-out shows from the next date's cut-off", async () => {
  const {staff} = await setUpTeam();
  await sendPunch(staff, '06-03 09:00');
  setTime('06-04 05:59:59');
  expect((await getDay(staff, '06-03')).isMissingClockOut).toBe(false);
  expect((await sendPunch(staff, '06-04 08:55')).kind).toBe('in');
  expect(await getDay(staff, '06-03')).toMatchObject({
    isMissingClockOut: true,
    lastOut: null,
    workedMinutes: 0,
  });
});

test('a punch just before a midnight start belongs to the next date', async () => {
  const {staff} = await setUpTeam({staff: MIDNIGHT_SCHEDULE});
  expect((await sendPunch(staff, '06-02 23:55')).workDate).toBe('2026-06-03');
  expect((await getDay(staff, '06-03')).status).toBe('present');
});

test.each([
  ['06-03 09:00', '06-04 01:00:00', '2026-06-03', 'out'],
  ['06-03 09:00', '06-04 01:00:01', '2026-06-04', 'in'],
  ['06-03 20:00', '06-04 05:59:59', '2026-06-03', 'out'],
  ['06-03 20:00', '06-04 06:00:00', '2026-06-04', 'in'],
  ['06-30 20:00', '07-01 02:00:00', '2026-06-30', 'out'],
])(
  'after an "in" at %s, a punch at %s belongs to %s as "%s"',
  async (inTime, time, workDate, kind) => {
    const {staff} = await setUpTeam();
    await sendPunch(staff, inTime);
    const record = await sendPunch(staff, time);
    expect(record).toMatchObject({workDate, kind});
    const {records} = await getDay(staff, workDate.slice(5));
    expect(records.at(-1)).toEqual(record);
  },
);

test('a queued morning punch turns the evening punch into an "out"', async () => {
  const {staff} = await setUpTeam();
  await sendPunch(staff, '06-03 17:00');
  await sendPunch(staff, '06-03 09:00', {serverTime: '06-03 17:01'});
  expect(await getDay(staff, '06-03')).toMatchObject({
    status: 'present',
    workedMinutes: 480,
    records: [
      {kind: 'in', deviceTime: '2026-06-03T09:00:00.000+08:00'},
      {kind: 'out', deviceTime: '2026-06-03T17:00:00.000+08:00'},
    ],
  });
});

test.each([
  ['03-07', '2026-03-07T22:00:00-05:00', '2026-03-08T06:00:00-04:00', 420],
  ['10-31', '2026-10-31T22:00:00-04:00', '2026-11-01T06:00:00-05:00', 540],
  ['03-08', '2026-03-08T22:10:00-04:00', '2026-03-09T06:00:00-04:00', 470],
  ['11-01', '2026-11-01T22:10:00-05:00', '2026-11-02T06:00:00-05:00', 470],
])(
  'the night of %s, at a daylight-saving change, counts elapsed minutes',
  async (monthDay, inTime, outTime, workedMinutes) => {
    setTime('03-01 12:00');
    const {staff} = await setUpTeam({
      registration: {timeZone: 'America/Toronto', ...NIGHT_SCHEDULE},
      settings: {workDays: [6, 7]},
    });
    await sendPunch(staff, inTime);
    await sendPunch(staff, outTime);
    expect(await getDay(staff, monthDay)).toMatchObject({
      status: 'present',
      workedMinutes,
    });
  },
);
