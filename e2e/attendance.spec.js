import {createCompany, createTeam} from '@tallyday/dev/testing/company.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {
  createApprovedLeave,
  getJuneInstant,
  HEAD_OFFICE,
  postPunch,
} from './support/attendance.js';
import {expect, test} from './support/fixtures.js';

test('the calendar shows each status, the totals and the punches of a day', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, staff} = await createTeam(backend);
  await hr.post('/admin/sites', HEAD_OFFICE);
  await hr.post('/admin/holidays', {
    date: '2026-06-01',
    name: "King's Birthday",
  });
  await createApprovedLeave(hr, staff, '2026-06-09', '2026-06-10');
  for (const deviceTime of [
    '2026-06-02T23:30:00Z',
    '2026-06-03T09:00:00Z',
    getJuneInstant(4, '09:10:59'),
    getJuneInstant(4, '17:00'),
    getJuneInstant(5, '09:11:00'),
  ]) {
    await postPunch(backend, staff, deviceTime);
  }
  await postPunch(backend, staff, getJuneInstant(5, '17:51'), {
    lat: 3.2,
    note: 'Left from the port',
    photoUrl: await staff.uploadImage(await createJpeg()),
  });
  await postPunch(backend, staff, getJuneInstant(8, '17:00'));
  await staff.post('/attendance', {deviceTime: getJuneInstant(8, '09:00')});
  await setTime(getJuneInstant(11, '08:00'));
  const phone = await openPhone(staff);
  await phone.tapControl('Attendance');
  for (const total of ['Present: 4', 'Late: 1', 'Absent: 1', 'Worked: 34 h']) {
    await expect(phone.getControl(total, 'group')).toBeVisible();
  }

  for (const [dayLabel, ...expectedTexts] of [
    ['Monday, 1 June, Holiday', "King's Birthday"],
    ['Tuesday, 2 June, Absent', 'No punches'],
    ['Wednesday, 3 June, Present', '07:30', '17:00', '9 h 30 min'],
    ['Thursday, 4 June, Present', '09:10'],
    [
      'Monday, 8 June, Present',
      '09:00',
      '17:00',
      '8 h',
      'Sent later',
      'No location',
    ],
    ['Tuesday, 9 June, On leave', 'Annual leave'],
    [
      'Friday, 5 June, Late 1 min',
      'Fri, 5 Jun · Late by 1 min',
      'Outside site',
      '“Left from the port”',
    ],
  ]) {
    await phone.tapControl(dayLabel, 'radio');
    await phone.expectText(...expectedTexts);
  }
  await expect(phone.getControl('Open photo 1')).toBeVisible();
  await phone.auditScreen('history');
  await phone.tapControl('Previous month');
  await phone.expectText('May 2026', 'No punches', '0 h');
});

test('a night shift ends on the date that it began', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr} = await createCompany(backend, {
    registration: {workStart: '22:00', workEnd: '06:00'},
  });
  await postPunch(backend, hr, getJuneInstant(3, '22:00'));
  const phone = await openPhone(hr);
  await setTime(getJuneInstant(4, '06:00'));
  await phone.tapButtons('Clock out', 'Clock out');
  await phone.expectText('Clocked out at 06:00');
  await phone.tapControl(/Out at 06:00/);
  await phone.expectText('Wed, 3 Jun · Present', 'Thu, 4 Jun', '8 h');
});

test('a punch just before a midnight start belongs to the next date', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr} = await createCompany(backend, {
    registration: {workStart: '00:00', workEnd: '08:00'},
  });
  await setTime(getJuneInstant(2, '23:55'));
  const phone = await openPhone(hr);
  await phone.tapButtons('Clock in', 'Clock in', /In since 23:5/);
  await phone.expectText('Wed, 3 Jun · Present', 'Tue, 2 Jun');
});

test('a forgotten clock-out is flagged, and the next punch is an "in"', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeam(backend);
  await postPunch(backend, staff, getJuneInstant(3, '09:00'));
  await setTime(getJuneInstant(4, '08:55'));
  const phone = await openPhone(staff, {colorScheme: 'dark'});
  await phone.tapButtons('Clock in', 'Clock in');
  await phone.expectText(/^In since 08:5/);
  await phone.expectText('Missing clock-out');
  await phone.tapControl('Attendance');
  await phone.tapControl(
    'Wednesday, 3 June, Present, Missing clock-out',
    'radio',
  );
  await phone.expectText('Wed, 3 Jun · Present', 'Ask for a correction');
  await phone.expectNoText(/^(Add a missed punch|Void)$/);
  await phone.auditScreen('history-missing-dark');
});

test('an absent day becomes present when its queued punch arrives', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  await phone.page.route('**/api/attendance', route => route.abort());
  await setTime(getJuneInstant(1, '08:58'));
  await phone.tapButtons('Clock in', 'Clock in');
  await phone.expectHome();
  await setTime(getJuneInstant(1, '18:00'));
  expect((await staff.get('/home')).today.status).toBe('absent');
  await phone.tapControl('Attendance');
  await expect(
    phone.getControl('Monday, 1 June, Waiting to send', 'radio'),
  ).toBeVisible();

  await phone.setOffline(true);
  await phone.expectText('You are offline');
  await phone.page.unroute('**/api/attendance');
  await phone.setOffline(false);
  await phone.expectText('Mon, 1 Jun · Present', '08:58');
});

test('a supervisor sees why a punch is doubtful, and half a day of absence', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff, supervisor} = await createTeam(backend);
  await hr.post('/admin/sites', HEAD_OFFICE);
  await createApprovedLeave(hr, staff, '2026-06-01', '2026-06-01', {
    halfDay: true,
    halfDayPart: 'second',
  });
  backend.clock.set(getJuneInstant(2, '10:30'));
  const staffPhone = await openPhone(staff, {
    permissions: ['geolocation', 'camera'],
    geolocation: {
      latitude: 3.15249,
      longitude: HEAD_OFFICE.lng,
      accuracy: 2000,
    },
  });
  await staffPhone.page.clock.setSystemTime(
    new Date(getJuneInstant(2, '08:55')),
  );
  await staffPhone.tapControl('Clock in');
  await staffPhone.expectText('Approximate location');
  await staffPhone.auditScreen('punch-approximate');
  await staffPhone.tapControl('Clock in');
  await staffPhone.expectText('Present');
  await postPunch(backend, staff, getJuneInstant(2, '17:00'), {
    kind: 'out',
    isMocked: true,
  });
  await postPunch(backend, staff, getJuneInstant(2, '17:02'), {kind: 'out'});

  const phone = await openPhone(supervisor);
  await phone.tapControl('Team');
  await phone.expectText(
    'Wrong phone clock',
    'Mocked location',
    'Approximate location',
  );
  await phone.tapButtons('Ravi Kumar', 'Today');
  await phone.expectText(
    '1.5 km from Head office · accurate to 2 km',
    'Punch received Tue, 2 Jun, 10:30',
    "The phone's clock was 1 h 35 min behind",
    'Repeated, not counted',
  );
  await phone.expectNoText(/^(Outside site|Sent later)$/);
  await phone.getControl('Add a missed punch').scrollIntoViewIfNeeded();
  await phone.auditScreen('history-evidence');
  await phone.tapControl('Monday, 1 June', 'radio');
  await phone.expectText(
    'Mon, 1 Jun · Absent half day',
    'Annual leave, second half',
  );
});
