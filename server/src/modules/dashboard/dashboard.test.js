import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {expect, test} from 'vitest';
import {
  createLeaveBooker,
  MIDNIGHT_SCHEDULE,
  NIGHT_SCHEDULE,
  useAttendanceServer,
} from '../attendance/test/helpers.js';

const {setUpTeam, setTime, sendPunch} = useAttendanceServer();

async function listNames(viewer, query = '') {
  return (await viewer.get(`/team?${query}`)).items.map(item => item.name);
}

test.each(['/team', '/dashboard'])(
  '%s refuses staff with no reports',
  async path => {
    const {staff} = await setUpTeam();
    expectError(await staff.send('GET', path), 403, 'forbidden');
  },
);

test('the dashboard answers 304 until someone clocks in', async () => {
  const {hr, staff} = await setUpTeam();
  const {headers} = await hr.send('GET', '/dashboard');
  const pollDashboard = () =>
    hr.send('GET', '/dashboard', undefined, {
      headers: {'if-none-match': headers.etag},
    });
  setTime('06-01 08:00:05');
  expect((await pollDashboard()).status).toBe(304);
  await sendPunch(staff, '06-01 09:30');
  expect((await pollDashboard()).body.todaySummary).toEqual({
    date: '2026-06-01',
    clockedInCount: 1,
    headcount: 3,
    presentCount: 1,
    lateCount: 1,
    absentCount: 0,
    onLeaveCount: 0,
    notClockedInCount: 2,
  });
});

test('around midnight each person counts on their own work date', async () => {
  const {hr, supervisor, staff, addPerson} = await setUpTeam();
  const nightWorker = await addPerson({name: 'Nur', ...NIGHT_SCHEDULE});
  const earlyWorker = await addPerson({name: 'Eng', ...MIDNIGHT_SCHEDULE});
  await sendPunch(supervisor, '06-02 09:00');
  await sendPunch(staff, '06-02 12:00');
  await sendPunch(nightWorker, '06-02 22:00');
  await sendPunch(earlyWorker, '06-02 23:55');
  expect((await hr.get('/dashboard')).todaySummary).toMatchObject({
    presentCount: 4,
    absentCount: 1,
  });
  setTime('06-03 02:00');
  expect((await hr.get('/dashboard')).todaySummary).toMatchObject({
    presentCount: 3,
    absentCount: 0,
    notClockedInCount: 2,
  });
  expect((await hr.get('/team?status=present')).items).toMatchObject([
    {name: 'Eng', workStart: '00:00', today: {date: '2026-06-03'}},
    {name: 'Nur', workStart: '22:00', today: {date: '2026-06-02'}},
    {name: 'Ravi Kumar', workStart: '09:00', today: {date: '2026-06-02'}},
  ]);
});

test('the team list is scoped, searchable and paged, without former staff', async () => {
  const {hr, supervisor, addPerson} = await setUpTeam();
  const leaver = await addPerson({supervisorId: supervisor.id});
  await hr.patch(`/admin/people/${leaver.id}`, {active: false});
  expect(await listNames(supervisor)).toEqual(['Ravi Kumar']);
  expect(await listNames(hr, 'search=%20KUMAR%20ra')).toEqual(['Ravi Kumar']);
  expect(await listNames(hr, 'limit=2')).toEqual([
    'Aisha Rahman',
    'Hana Idris',
  ]);
  const {nextCursor} = await hr.get('/team?limit=2');
  expect(await listNames(hr, `cursor=${nextCursor}`)).toEqual(['Ravi Kumar']);
  expectFieldError(await hr.send('GET', '/team?status=asleep'), 'status');
});

test('a team row shows current leave and no pay', async () => {
  const {hr, supervisor, staff} = await setUpTeam();
  const bookLeave = await createLeaveBooker(hr);
  await bookLeave(staff, '06-01', {endDay: '06-05'});
  expect((await supervisor.get('/team?status=leave')).items).toEqual([
    {
      id: staff.id,
      missingPunchDates: [],
      name: 'Ravi Kumar',
      today: expect.objectContaining({leaveTypeName: 'Annual leave'}),
      workStart: '09:00',
      isDueToday: false,
      leaveEndDate: '2026-06-05',
      upcomingStartDate: null,
    },
  ]);
});

test.each([
  ['joins', {joinDate: '2026-06-15'}],
  [
    'returns',
    {
      employmentPeriods: [
        {startDate: '2026-05-04', endDate: '2026-05-29'},
        {startDate: '2026-06-15', endDate: null},
      ],
    },
  ],
])(
  'a team row has the future date on which a person %s',
  async (_, changes) => {
    const {hr, staff} = await setUpTeam();
    await hr.patch(`/admin/people/${staff.id}`, changes);
    expect((await hr.get('/team?search=Ravi')).items).toMatchObject([
      {isDueToday: false, upcomingStartDate: '2026-06-15'},
    ]);
  },
);

test('request figures cover the approved requests in view that are dated in the month', async () => {
  const {hr, supervisor, staff} = await setUpTeam();
  const category = await hr.post('/admin/claim-categories', {name: 'Meals'});
  const date = '2026-06-01';
  const trip = {
    type: 'mileage',
    date,
    fromPlace: 'Office',
    toPlace: 'Port',
    km: 25,
    purpose: 'Delivery',
  };
  const attachments = [await staff.uploadImage(await createJpeg())];
  const claim = {
    type: 'claim',
    date,
    categoryId: category.id,
    reason: 'Lunch',
    attachments,
  };
  const overtime = {
    type: 'overtime',
    startTime: '18:00',
    endTime: '20:30',
    reason: 'Stocktake',
  };
  for (const [employee, body] of [
    [staff, trip],
    [staff, {...trip, date: '2026-05-31'}],
    [supervisor, trip],
    [staff, {...claim, amount: 0.1}],
    [staff, {...claim, amount: 0.2}],
    [staff, {...overtime, date: '2026-06-30'}],
    [staff, {...overtime, date: '2026-07-01'}],
  ]) {
    const {id, version} = await employee.post('/requests', body);
    await hr.post(`/requests/${id}/decide`, {version, decision: 'approve'});
  }
  await staff.post('/requests', trip);
  await supervisor.post('/requests', trip);
  expect(await hr.get('/dashboard')).toMatchObject({
    monthSummary: {mileageTotal: 30, claimsTotal: 0.3, overtimeHours: 2.5},
    pendingApprovalCount: 2,
  });
  expect(await supervisor.get('/dashboard')).toMatchObject({
    monthSummary: {mileageTotal: 15},
    pendingApprovalCount: 1,
  });
});
