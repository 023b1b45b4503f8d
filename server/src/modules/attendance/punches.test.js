import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {describe, expect, test} from 'vitest';
import {getDay, toInstant, useAttendanceServer} from './test/helpers.js';

const {setUpTeam, setTime, sendPunch} = useAttendanceServer();
const OFFICE = {name: 'Head office', lat: 3.15, lng: 101.7, radiusM: 100};
const deviceTime = toInstant('06-01 08:00');

describe('location', () => {
  test('09:15 inside a site is 5 minutes late, and keeps the name of a deleted site', async () => {
    const {hr, staff} = await setUpTeam();
    const site = await hr.post('/admin/sites', OFFICE);
    await sendPunch(staff, '06-01 09:15', {lat: 3.1505, lng: 101.7});
    await hr.delete(`/admin/sites/${site.id}`);
    await sendPunch(staff, '06-01 17:00', {lat: 3.1505, lng: 101.7});
    expect(await getDay(staff, '06-01')).toMatchObject({
      status: 'late',
      lateMinutes: 5,
      records: [
        {siteId: site.id, siteName: 'Head office', outsideSite: false},
        {siteId: null, outsideSite: false, noLocation: false},
      ],
    });
  });

  test('the supervisor sees the badges for no location and outside a site', async () => {
    const {hr, supervisor, staff} = await setUpTeam();
    await hr.post('/admin/sites', OFFICE);
    await sendPunch(staff, '06-01 09:00');
    await sendPunch(staff, '06-01 12:00', {lat: 0, lng: 0, note: ' Lunch '});
    const {items} = await supervisor.get('/team');
    expect(items[0].today.records).toMatchObject([
      {noLocation: true, outsideSite: false, lat: null},
      {noLocation: false, outsideSite: true, lat: 0, note: 'Lunch'},
    ]);
  });
});

test.each([
  ['05-31 08:00:00', true],
  ['06-01 07:54:59', true],
  ['06-01 07:55:00', false],
  ['06-01 08:05:00', false],
])('at 08:00, a punch made at %s has isDelayed %s', async (time, expected) => {
  const {staff} = await setUpTeam();
  const record = await sendPunch(staff, time, {serverTime: '06-01 08:00'});
  expect(record.isDelayed).toBe(expected);
});

test('an invalid punch names its field and stores nothing', async () => {
  const {staff} = await setUpTeam();
  for (const [fields, expectedField] of [
    [{deviceTime: toInstant('05-31 07:59:59')}, 'deviceTime'],
    [{deviceTime: toInstant('06-01 08:05:01')}, 'deviceTime'],
    [{deviceTime: '2026-06-01T08:00:00'}, 'deviceTime'],
    [{lat: 3}, 'lng'],
    [{lat: 91, lng: 0}, 'lat'],
    [{note: 'x'.repeat(1001)}, 'note'],
    [{idempotencyKey: 'x'.repeat(65)}, 'idempotencyKey'],
    [{photoUrl: `/uploads/${staff.id}`}, 'photoUrl'],
  ]) {
    expectFieldError(
      await staff.send('POST', '/attendance', {deviceTime, ...fields}),
      expectedField,
    );
  }
  expect((await getDay(staff, '06-01')).records).toEqual([]);
});

describe('an idempotency key', () => {
  const body = {deviceTime, idempotencyKey: 'first-tap'};

  test('stores one punch for concurrent repeats', async () => {
    const {staff} = await setUpTeam();
    const responses = await Promise.all(
      Array.from({length: 5}, () => staff.send('POST', '/attendance', body)),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 200, 200, 200, 201,
    ]);
    expect((await getDay(staff, '06-01')).records).toEqual([responses[0].body]);
  });

  test('answers with the current record after more than 24 hours', async () => {
    const {staff} = await setUpTeam();
    const {id} = await staff.post('/attendance', body);
    await sendPunch(staff, '06-01 07:00', {serverTime: '06-01 08:00'});
    setTime('06-05 08:00');
    expect(await staff.send('POST', '/attendance', body)).toMatchObject({
      status: 200,
      body: {id, kind: 'out', idempotencyKey: 'first-tap'},
    });
  });

  test('refuses a different body, and is unique per employee only', async () => {
    const {supervisor, staff} = await setUpTeam();
    await staff.post('/attendance', body);
    expectError(
      await staff.send('POST', '/attendance', {...body, note: 'Edited'}),
      409,
      'idempotency_key_reused',
    );
    const response = await supervisor.send('POST', '/attendance', body);
    expect(response.status).toBe(201);
  });
});

test('attendance and its photos are visible to the employee, their supervisor and HR', async () => {
  const {hr, supervisor, staff, addPerson} = await setUpTeam();
  const colleague = await addPerson({supervisorId: supervisor.id});
  const otherCompany = await setUpTeam();
  const photoUrl = await staff.uploadImage(await createJpeg());
  expectFieldError(
    await colleague.send('POST', '/attendance', {deviceTime, photoUrl}),
    'photoUrl',
  );
  const record = await staff.post('/attendance', {deviceTime, photoUrl});
  for (const path of [record.photoUrl, `/attendance?employeeId=${staff.id}`]) {
    const responses = await Promise.all(
      [staff, supervisor, hr, colleague, otherCompany.hr].map(viewer =>
        viewer.send('GET', path),
      ),
    );
    expect(responses.map(response => response.status)).toEqual([
      200, 200, 200, 404, 404,
    ]);
  }
});
