import {expect, test} from 'vitest';
import {DEFAULT_INSTANT} from '../testing/testServer.js';
import {TRIP} from '../testing/trip.js';
import {LOST_RESPONSE, SERVER_ERROR, useFaultyServer} from './faultyServer.js';

const PHOTOS = [{uri: 'photo.jpg'}];
const UNKNOWN_UPLOAD_URL = '/uploads/01890a5d-ac96-774b-bcce-b302099a8057';
const THREE_DAYS_LATER = '2026-06-04T08:00:00+08:00';
const DETAILS = {lat: 3.139, lng: 101.6869, accuracyM: 12, note: 'Loading bay'};
const CLOCK_IN = {
  id: 'in',
  kind: 'punch',
  body: {deviceTime: '2026-06-01T07:00:00.000+08:00', kind: 'in', ...DETAILS},
};
const CLOCK_OUT = {
  id: 'out',
  kind: 'punch',
  body: {deviceTime: DEFAULT_INSTANT, kind: 'out'},
};

const {backend, network, openApp, queueEntries, holdRequest} =
  useFaultyServer();

async function listRecords(client) {
  const {attendanceDays} = await client.get('/attendance');
  return attendanceDays.flatMap(day => day.records);
}

async function listRequests(client) {
  return (await client.get('/requests')).items;
}

/** The first pass sends the punches, which queues their photos. */
async function sendPunchesAndPhotos({outbox}) {
  await outbox.retryNow();
  await outbox.retryNow();
}

test('both punches arrive while uploads answer 500, and the photo follows after a restart', async () => {
  const {app, phone, hr} = await openApp();
  network.selectFault = ({url}) => url === '/uploads' && SERVER_ERROR;
  await app.outbox.submitEntry({...CLOCK_IN, photos: PHOTOS});
  await app.outbox.submitEntry(CLOCK_OUT);
  expect(await listRecords(hr)).toMatchObject([
    {kind: 'in', photoUrl: null},
    {kind: 'out'},
  ]);

  network.selectFault = () => null;
  backend.clock.set(THREE_DAYS_LATER);
  await sendPunchesAndPhotos(await phone.launchApp());
  expect(await listRecords(hr)).toMatchObject([
    {photoUrl: expect.any(String)},
    {photoUrl: null},
  ]);
  expect(phone.files.size).toBe(0);
});

test.each([
  ['punch', CLOCK_IN],
  ['request', {id: 'trip', kind: 'request', body: TRIP}],
])("a %s's slow upload does not delay the next punch", async (_, entry) => {
  const {app} = await openApp();
  const heldUpload = holdRequest('/uploads');
  app.outbox.submitEntry({...entry, photos: PHOTOS});
  const resumeUpload = await heldUpload;
  expect(await app.outbox.submitEntry(CLOCK_OUT)).toMatchObject({
    status: 'sent',
  });
  resumeUpload();
  await app.outbox.retryNow();
});

test('a punch is confirmed as stored while the server hangs', async () => {
  const {app, phone, hr} = await openApp();
  const heldPunch = holdRequest('/attendance');
  expect(await app.outbox.submitEntry(CLOCK_IN, {timeoutMs: 10})).toEqual({
    status: 'waiting',
    isSending: true,
  });
  expect(phone.getStoredEntries(hr.id)).toMatchObject([{status: 'waiting'}]);
  (await heldPunch)();
  await app.outbox.retryNow();
  expect(await listRecords(hr)).toHaveLength(1);
});

test.each([
  ['is damaged', {uri: 'damaged.jpg'}],
  ['is gone from the phone', {fileName: 'gone.jpg'}],
  ['is unknown to the server', {url: UNKNOWN_UPLOAD_URL}],
])('a punch whose photo %s is sent without it', async (_, photo) => {
  const {app, hr} = await openApp();
  await app.outbox.submitEntry({...CLOCK_IN, photos: [photo]});
  await app.outbox.retryNow();
  expect(await listRecords(hr)).toMatchObject([{kind: 'in', photoUrl: null}]);
  expect(app.listener.onWarning).toHaveBeenCalledOnce();
});

test('an expired punch becomes one correction request, across a lost response and a restart', async () => {
  const {app, phone, hr} = await openApp();
  await queueEntries(app, [{...CLOCK_IN, photos: PHOTOS}]);
  backend.clock.set(THREE_DAYS_LATER);
  network.selectFault = ({url}) =>
    ({'/requests': LOST_RESPONSE, '/uploads': SERVER_ERROR})[url];
  await app.outbox.flushEntries();
  expect(await listRequests(hr)).toMatchObject([{attachments: []}]);

  network.selectFault = () => null;
  await sendPunchesAndPhotos(await phone.launchApp());
  expect(await listRequests(hr)).toMatchObject([
    {
      ...CLOCK_IN.body,
      type: 'punch_correction',
      status: 'pending',
      attachments: [expect.any(String)],
    },
  ]);
  expect(await listRecords(hr)).toEqual([]);
  expect(phone.app.listener.onNotice).toHaveBeenCalledOnce();
});

test('after three days, a punch whose response was lost stays a record', async () => {
  const {app, hr} = await openApp();
  await queueEntries(app, [CLOCK_IN, CLOCK_OUT], LOST_RESPONSE);
  backend.clock.set(THREE_DAYS_LATER);
  await app.outbox.retryNow();
  expect(await listRecords(hr)).toMatchObject([{kind: 'in'}]);
  expect(await listRequests(hr)).toMatchObject([{kind: 'out'}]);
});

test.each([
  ['is still 3 hours ahead', '11:00', '07:30'],
  ['has been corrected', '08:00', '08:00'],
])(
  'a punch in the future becomes a correction request when the clock %s',
  async (_, phoneTime, expectedTime) => {
    const {app, phone, hr} = await openApp();
    phone.readClock = () => new Date(`2026-06-01T${phoneTime}:00+08:00`);
    const body = {deviceTime: '2026-06-01T10:30:00.000+08:00', kind: 'in'};
    expect(await app.outbox.submitEntry({...CLOCK_IN, body})).toMatchObject({
      status: 'sent',
      kind: 'punchCorrection',
    });
    expect(await listRequests(hr)).toMatchObject([
      {
        deviceTime: `2026-06-01T${expectedTime}:00.000+08:00`,
        reason: expect.stringContaining('showed Mon, 1 Jun, 10:30'),
      },
    ]);
  },
);

test('the correction request from a clock that is days behind says so', async () => {
  const {app, phone, hr} = await openApp();
  backend.clock.set(THREE_DAYS_LATER);
  phone.readClock = () => new Date(DEFAULT_INSTANT);
  await app.outbox.submitEntry(CLOCK_IN);
  expect(await listRequests(hr)).toMatchObject([
    {
      deviceTime: CLOCK_IN.body.deviceTime,
      reason: expect.stringContaining('clock was 72 h behind'),
    },
  ]);
});

async function openVersion1Punch(buildFields) {
  const {phone, hr} = await openApp();
  const body = {deviceTime: DEFAULT_INSTANT, note: 'Gate'};
  const url = await hr.uploadImage(phone.gallery['photo.jpg']);
  const entry = {
    id: 'old',
    kind: 'punch',
    body,
    photos: [{fileName: 'old.jpg', url}],
    status: 'waiting',
  };
  phone.files.set('old.jpg', phone.gallery['photo.jpg']);
  phone.items.set(
    `outbox.v1.${hr.id}`,
    JSON.stringify([{...entry, ...(await buildFields(hr, entry))}]),
  );
  await sendPunchesAndPhotos(await phone.launchApp());
  return {records: await listRecords(hr), requests: await listRequests(hr)};
}

test('a 1.0.0 punch that arrived with its photoUrl stays one record', async () => {
  const stored = await openVersion1Punch(async (hr, {id, body, photos}) => {
    await hr.post('/attendance', {
      ...body,
      photoUrl: photos[0].url,
      idempotencyKey: id,
    });
    backend.clock.set(THREE_DAYS_LATER);
  });
  expect(stored).toMatchObject({
    records: [{photoUrl: expect.any(String)}],
    requests: [],
  });
});

test('a 1.0.0 punch whose upload was removed uploads its photo again', async () => {
  const stored = await openVersion1Punch(() => ({
    photos: [{fileName: 'old.jpg', url: UNKNOWN_UPLOAD_URL}],
  }));
  expect(stored.records).toMatchObject([{photoUrl: expect.any(String)}]);
});

test.each([
  ['is waiting', {}],
  [
    'has lost its upload',
    {photos: [{fileName: 'old.jpg', url: UNKNOWN_UPLOAD_URL}]},
  ],
  [
    'was refused',
    {
      status: 'refused',
      error: {
        message:
          'This punch is more than 24 hours old. Ask your supervisor or HR to add it.',
      },
    },
  ],
])(
  'an expired 1.0.0 punch that %s becomes a correction request',
  async (_, fields) => {
    const stored = await openVersion1Punch(() => {
      backend.clock.set(THREE_DAYS_LATER);
      return fields;
    });
    expect(stored).toMatchObject({
      records: [],
      requests: [{note: 'Gate', attachments: [expect.any(String)]}],
    });
  },
);
