import {expectError} from '@tallyday/dev/testing/assertions.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {expect, test} from 'vitest';
import {
  approveRequest,
  buildCorrection,
  getDay,
  toInstant,
  useAttendanceServer,
} from './test/helpers.js';

const {setUpTeam, setTime, sendPunch} = useAttendanceServer();

const SITE = {name: 'Head office', lat: 3.139, lng: 101.6869, radiusM: 100};
const POSITION_AT_1500_M = {lat: 3.15249, lng: SITE.lng};

async function getFirstRecord(employee, viewer) {
  return (await getDay(employee, '06-01', viewer)).records[0];
}

test.each([
  [2000, true],
  [1401, true],
  [1399, false],
  [null, false],
])(
  '1.5 km from a site, an accuracy of %s m gives isApproximate %s',
  async (accuracyM, isApproximate) => {
    const {hr, staff, supervisor} = await setUpTeam();
    await hr.post('/admin/sites', SITE);
    const record = await sendPunch(staff, '06-01 09:00', {
      ...POSITION_AT_1500_M,
      accuracyM,
      isMocked: true,
    });
    expect(record).toMatchObject({
      accuracyM,
      isApproximate,
      outsideSite: !isApproximate,
      isMocked: true,
      siteId: null,
      nearestSiteName: 'Head office',
      siteDistanceM: 1500,
    });
    expect(await getFirstRecord(staff, supervisor)).toEqual(record);
  },
);

test.each([
  ['08:55', -95],
  ['10:25', null],
  ['10:36', 6],
])(
  'a punch that arrives at 10:30 from a phone showing %s has the clock offset %s',
  async (phoneTime, clockOffsetMinutes) => {
    const {staff, supervisor} = await setUpTeam();
    const fields = {
      kind: 'in',
      idempotencyKey: 'key',
      serverTime: '06-01 10:30',
    };
    const record = await sendPunch(staff, '06-01 08:55', {
      ...fields,
      sentAt: toInstant(`06-01 ${phoneTime}`),
    });
    expect(await getFirstRecord(staff, supervisor)).toMatchObject({
      clockOffsetMinutes,
      serverTime: '2026-06-01T10:30:00.000+08:00',
    });
    expect(
      await sendPunch(staff, '06-01 08:55', {
        ...fields,
        sentAt: toInstant('06-01 10:30'),
      }),
    ).toEqual(record);
  },
);

test.each([
  ['06-01 07:59', 'punch_too_old'],
  ['06-02 08:06', 'clock_ahead'],
])('a punch at %s is refused with the reason %s', async (time, reason) => {
  const {staff} = await setUpTeam();
  setTime('06-02 08:00');
  const response = await staff.send('POST', '/attendance', {
    deviceTime: toInstant(time),
  });
  expectError(response, 422, 'validation_failed');
  expect(response.body).toMatchObject({
    reason,
    serverTime: '2026-06-02T08:00:00.000+08:00',
  });
});

const requestCorrection = staff =>
  staff.post('/requests', buildCorrection('in', '06-01 07:00'));

test.each([
  ['a punch', ({staff}) => sendPunch(staff, '06-01 08:00')],
  ['a pending correction', ({staff}) => requestCorrection(staff)],
  [
    'an approved correction',
    async ({staff, supervisor}) =>
      approveRequest(supervisor, await requestCorrection(staff)),
  ],
])('a photo is attached to %s once', async (_, createTarget) => {
  const {staff, supervisor} = await setUpTeam();
  const target = await createTarget({staff, supervisor});
  const attachPhoto = photoUrl =>
    staff.send('PUT', `/attendance/${target.id}/photo`, {photoUrl});
  const uploadPhoto = async () => staff.uploadImage(await createJpeg());
  const photoUrl = await uploadPhoto();
  const responses = await Promise.all([photoUrl, photoUrl].map(attachPhoto));
  expect(responses.map(({status}) => status)).toEqual([204, 204]);
  expectError(
    await attachPhoto(await uploadPhoto()),
    409,
    'photo_already_attached',
  );
  if (target.status === 'pending') {
    await approveRequest(supervisor, target);
  }
  expect((await getFirstRecord(staff)).photoUrl).toBe(photoUrl);
  expect((await supervisor.send('GET', photoUrl)).status).toBe(200);
});

test('a punch that became a request keeps its location and note, and needs no kind', async () => {
  const {hr, staff, supervisor} = await setUpTeam();
  await hr.post('/admin/sites', SITE);
  await sendPunch(staff, '06-05 09:00');
  setTime('06-08 08:00');
  const evidence = {...POSITION_AT_1500_M, accuracyM: 20, note: 'No signal'};
  const expected = {...evidence, outsideSite: true, siteDistanceM: 1500};
  const request = await staff.post(
    '/requests',
    buildCorrection(undefined, '06-05 17:00', evidence),
  );
  expect(request).toMatchObject({...expected, date: '2026-06-05', kind: null});
  setTime('06-09 08:00');
  await approveRequest(supervisor, request);
  expect(await getDay(staff, '06-05')).toMatchObject({
    workedMinutes: 480,
    records: [{}, {...expected, kind: 'out', serverTime: request.submittedAt}],
  });
});
