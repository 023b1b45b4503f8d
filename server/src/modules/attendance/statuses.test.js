import {describe, expect, test} from 'vitest';
import {
  createLeaveBooker,
  getDay,
  NIGHT_SCHEDULE,
  useAttendanceServer,
} from './test/helpers.js';

const {setUpTeam, setTime, sendPunch} = useAttendanceServer();

test.each([
  ['06-03 09:10:59', 'present', 0],
  ['06-03 09:11:00', 'late', 1],
  ['06-06 14:00:00', 'present', 0],
])('an "in" at %s is %s', async (time, status, lateMinutes) => {
  const {staff} = await setUpTeam();
  await sendPunch(staff, time);
  const day = await getDay(staff, time.slice(0, 5));
  expect(day).toMatchObject({status, lateMinutes});
});

test('worked minutes sum the closed intervals without seconds', async () => {
  const {staff} = await setUpTeam();
  for (const time of [
    '09:00:59',
    '12:00:01',
    '13:00:40',
    '17:00:10',
    '18:00',
  ]) {
    await sendPunch(staff, `06-03 ${time}`);
  }
  expect((await getDay(staff, '06-03')).workedMinutes).toBe(420);
});

test.each([
  [{}, '06-03 16:59:59', '06-03 17:00', '06-03 08:58'],
  [NIGHT_SCHEDULE, '06-04 05:59:59', '06-04 06:00', '06-03 21:58'],
])(
  'with schedule %o a day is absent after %s, until its queued punch arrives',
  async (schedule, lastScheduledTime, endTime, punchTime) => {
    const {staff} = await setUpTeam({staff: schedule});
    setTime(lastScheduledTime);
    expect((await getDay(staff, '06-03')).status).toBe(null);
    setTime(endTime);
    expect((await getDay(staff, '06-03')).status).toBe('absent');
    await sendPunch(staff, punchTime, {serverTime: endTime});
    expect((await getDay(staff, '06-03')).status).toBe('present');
  },
);

test('only tracked dates have a status without a punch', async () => {
  const {hr, addPerson} = await setUpTeam();
  for (const date of ['2026-06-01', '2026-06-13']) {
    await hr.post('/admin/holidays', {date, name: 'Festival'});
  }
  setTime('06-02 08:00');
  const {id} = await addPerson({joinDate: '2020-01-01'});
  const path = `/admin/people/${id}`;
  await hr.patch(path, {terminationDate: '2026-06-03'});
  setTime('06-12 08:00');
  await hr.patch(path, {active: true});
  setTime('06-15 08:00');
  await hr.patch(path, {active: false});
  setTime('06-30 20:00');
  const {attendanceDays} = await hr.get(`/attendance?employeeId=${id}`);
  expect(attendanceDays).toHaveLength(30);
  expect(attendanceDays.filter(day => day.status)).toMatchObject([
    {date: '2026-06-02', status: 'absent'},
    {date: '2026-06-03', status: 'absent'},
    {date: '2026-06-12', status: 'absent'},
    {date: '2026-06-13', status: 'holiday', holidayName: 'Festival'},
    {date: '2026-06-15', status: 'absent'},
  ]);
});

test('a holiday that is added later excuses lateness until it is deleted', async () => {
  const {hr, staff} = await setUpTeam();
  await sendPunch(staff, '06-03 11:00');
  const holiday = await hr.post('/admin/holidays', {
    date: '2026-06-03',
    name: 'Festival',
  });
  expect((await getDay(staff, '06-03')).status).toBe('present');
  await hr.delete(`/admin/holidays/${holiday.id}`);
  expect((await getDay(staff, '06-03')).lateMinutes).toBe(110);
});

describe('leave', () => {
  const FIRST_HALF = {halfDayPart: 'first'};
  const SECOND_HALF = {halfDayPart: 'second'};

  test.each([
    ['a full day', [{}], 'leave', 0],
    ['the first half', [FIRST_HALF], 'leave', 5],
    ['the second half', [SECOND_HALF], 'leave', 245],
    ['both halves', [FIRST_HALF, SECOND_HALF], 'leave', 0],
    ['a pending day', [{isPending: true}], null, 245],
  ])(
    '%s, before and after an "in" at 13:15',
    async (_, bookings, statusWithoutPunch, lateMinutes) => {
      const {hr, staff} = await setUpTeam();
      const bookLeave = await createLeaveBooker(hr);
      for (const options of bookings) {
        await bookLeave(staff, '06-03', options);
      }
      expect((await getDay(staff, '06-03')).status).toBe(statusWithoutPunch);
      await sendPunch(staff, '06-03 13:15');
      expect((await getDay(staff, '06-03')).lateMinutes).toBe(lateMinutes);
    },
  );

  test('a holiday takes precedence', async () => {
    const {hr, staff} = await setUpTeam();
    const bookLeave = await createLeaveBooker(hr);
    await bookLeave(staff, '06-03', {endDay: '06-04'});
    await hr.post('/admin/holidays', {date: '2026-06-04', name: 'Festival'});
    const {attendanceDays} = await staff.get('/attendance');
    expect(attendanceDays.slice(2, 4)).toMatchObject([
      {status: 'leave', leaveTypeName: 'Annual leave', leavePart: 'full'},
      {status: 'holiday', leaveTypeName: null, leavePart: null},
    ]);
  });
});
