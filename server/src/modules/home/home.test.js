import {deriveTodayState} from '@tallyday/domain/attendance/todayState';
import {createZone} from '@tallyday/domain/common/zone';
import {expect, test} from 'vitest';
import {
  createLeaveBooker,
  NIGHT_SCHEDULE,
  toInstant,
  useAttendanceServer,
} from '../attendance/test/helpers.js';

const {setUpTeam, setTime, sendPunch} = useAttendanceServer();

test('a new person has an empty day and no counts', async () => {
  const {supervisor, staff} = await setUpTeam();
  expect(await staff.get('/home')).toMatchObject({
    today: {date: '2026-06-01', status: null, records: []},
    nextPunchKind: 'in',
    schedule: {
      workStart: '09:00',
      workEnd: '17:00',
      workDays: [1, 2, 3, 4, 5],
      graceMinutes: 10,
    },
    missingClockOutDates: [],
    leaveBalances: [],
    pendingRequestCount: 0,
    pendingApprovalCount: 0,
    oldestPendingApprovalAt: null,
    unreadNotificationCount: 0,
    supervisor: {id: supervisor.id, isPresent: false},
    team: null,
    latestPayslipMonth: null,
    peopleCount: null,
  });
});

test('a supervisor is present from "in" to "out", with no time or location', async () => {
  const {supervisor, staff} = await setUpTeam({registration: NIGHT_SCHEDULE});
  await sendPunch(supervisor, '06-01 22:00');
  setTime('06-02 03:00');
  expect((await staff.get('/home')).supervisor).toEqual({
    id: supervisor.id,
    name: 'Aisha Rahman',
    isPresent: true,
  });
  await sendPunch(supervisor, '06-02 06:00');
  expect((await staff.get('/home')).supervisor.isPresent).toBe(false);
});

test('missing clock-outs of the last 14 days are listed, newest first', async () => {
  const {staff} = await setUpTeam();
  for (const day of ['02', '03', '16', '17']) {
    await sendPunch(staff, `06-${day} 09:00`);
  }
  expect(await staff.get('/home')).toMatchObject({
    nextPunchKind: 'out',
    missingClockOutDates: ['2026-06-16', '2026-06-03'],
  });
});

test('counts follow the role of the caller', async () => {
  const {hr, supervisor, staff} = await setUpTeam();
  const bookLeave = await createLeaveBooker(hr);
  await bookLeave(staff, '06-10', {isPending: true});
  await sendPunch(staff, '06-01 09:00');
  await bookLeave(staff, '06-11', {isPending: true});
  await bookLeave(supervisor, '06-10', {isPending: true});
  expect(await staff.get('/home')).toMatchObject({
    pendingRequestCount: 2,
    leaveBalances: [{name: 'Annual leave', pending: 2}],
  });
  expect(await supervisor.get('/home')).toMatchObject({
    pendingApprovalCount: 2,
    oldestPendingApprovalAt: '2026-06-01T08:00:00.000+08:00',
    unreadNotificationCount: 2,
    team: {presentCount: 1, headcount: 1},
    peopleCount: null,
  });
  expect(await hr.get('/home')).toMatchObject({
    pendingApprovalCount: 1,
    supervisor: null,
    team: {presentCount: 1, headcount: 3},
    peopleCount: 3,
  });
});

test('a payslip month appears once its run is locked', async () => {
  const {hr, staff} = await setUpTeam();
  const {id, version} = await hr.post('/admin/pay-runs/run', {
    month: '2026-06',
  });
  expect((await staff.get('/home')).latestPayslipMonth).toBe(null);
  await hr.post(`/admin/pay-runs/${id}/lock`, {version});
  expect((await staff.get('/home')).latestPayslipMonth).toBe('2026-06');
});

test("yesterday's response and a queued punch give the offline state", async () => {
  const {staff} = await setUpTeam({staff: NIGHT_SCHEDULE});
  await sendPunch(staff, '06-01 22:00');
  expect(
    deriveTodayState(
      await staff.get('/home'),
      {
        unlistedPunches: [{deviceTime: toInstant('06-02 06:00'), kind: 'out'}],
        pendingCorrections: [],
      },
      createZone(() => 480),
      new Date(toInstant('06-02 07:00')),
    ),
  ).toMatchObject({
    date: '2026-06-01',
    nextPunchKind: 'in',
    workedMinutes: 480,
  });
});
