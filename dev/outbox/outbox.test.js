import {expect, onTestFinished, test, vi} from 'vitest';
import {DEFAULT_INSTANT} from '../testing/testServer.js';
import {TRIP} from '../testing/trip.js';
import {DROPPED_REQUEST, useFaultyServer} from './faultyServer.js';

const PUNCH_ENTRY = {
  id: 'punch',
  kind: 'punch',
  body: {deviceTime: DEFAULT_INSTANT},
};
const TRIP_ENTRY = {id: 'trip', kind: 'request', body: TRIP};
const PHOTOS = [{uri: 'photo.jpg'}];

const {network, openApp, holdRequest} = useFaultyServer();

test('a stored outbox of format 1 opens and is sent', async () => {
  const {phone, hr} = await openApp();
  const draft = await hr.post('/requests', {...TRIP, isDraft: true});
  const category = await hr.post('/admin/claim-categories', {name: 'Tolls'});
  const uploadUrl = await hr.uploadImage(phone.gallery['photo.jpg']);
  phone.files.set('queued.jpg', phone.gallery['photo.jpg']);
  phone.items.set(
    `outbox.v1.${hr.id}`,
    `[
      {"id":"a","kind":"punch","body":{"deviceTime":"2026-05-31T23:40:00.000Z"},"photos":[],
        "status":"sent","record":{"kind":"out"},"sentAt":1780270800000},
      {"id":"b","kind":"request","body":{"type":"mileage"},"photos":[],
        "status":"refused","error":{"code":"validation_failed","message":"Choose a date."}},
      {"id":"c","kind":"punch","body":{"deviceTime":"2026-05-31T23:50:00.000Z"},
        "photos":[{"fileName":"queued.jpg"}],"status":"waiting"},
      {"id":"d","kind":"request","status":"waiting","photos":[{"fileName":"gone.jpg","url":"${uploadUrl}"}],
        "body":{"type":"claim","categoryId":"${category.id}","date":"2026-05-29","amount":12.5,"reason":"Toll"}},
      {"id":"e","kind":"request","body":{"type":"mileage","isDraft":false},"photos":[],
        "draftId":"${draft.id}","isDraftUpdated":true,"status":"waiting"}
    ]`,
  );
  const app = await phone.launchApp();
  await app.outbox.retryNow();
  await app.outbox.retryNow();
  expect(app.shownEntries).toMatchObject([
    {status: 'sent', record: {kind: 'out'}},
    {status: 'refused', error: {message: 'Choose a date.'}},
    {status: 'sent', record: {kind: 'in'}},
    {status: 'sent', record: {amount: 12.5, attachments: [uploadUrl]}},
    {status: 'sent', record: {id: draft.id, status: 'pending', amount: 6}},
    {status: 'sent', kind: 'punchPhoto'},
  ]);
  expect(phone.files.size).toBe(0);
});

test('a failed storage write is reported, keeps no photo and sends nothing', async () => {
  const {app, phone} = await openApp();
  const submitPunch = () =>
    app.outbox.submitEntry({...PUNCH_ENTRY, photos: PHOTOS});
  phone.isStorageFull = () => true;
  await expect(submitPunch()).rejects.toThrow('Storage is full.');
  await app.outbox.retryNow();
  expect([app.shownEntries, network.responses, phone.files.size]).toEqual([
    [],
    [],
    0,
  ]);

  phone.isStorageFull = () => false;
  expect(await submitPunch()).toMatchObject({status: 'sent'});
});

test('an entry made after the session has ended is not reported as saved', async () => {
  const {app, phone} = await openApp();
  await app.httpClient.endSession();
  await expect(app.outbox.submitEntry(PUNCH_ENTRY)).rejects.toThrow('Sign in');
  expect(phone.items.size).toBe(0);
});

test('the retry delay doubles from 2 to 60 seconds, and a success resets it', async () => {
  const {app} = await openApp();
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => setTimeoutSpy.mockRestore());
  const listRetryDelays = () =>
    setTimeoutSpy.mock.calls
      .filter(([callback]) => callback.name === 'flushQueue')
      .map(([, delayMs]) => delayMs / 1000);

  network.selectFault = () => DROPPED_REQUEST;
  await app.outbox.submitEntry({...TRIP_ENTRY, id: 'first'});
  while (listRetryDelays().length < 7) {
    await app.outbox.flushEntries();
  }
  network.selectFault = ({body}) =>
    body?.idempotencyKey !== 'first' && DROPPED_REQUEST;
  await app.outbox.submitEntry(TRIP_ENTRY);
  expect(listRetryDelays()).toEqual([2, 4, 8, 16, 32, 60, 60, 2]);

  network.selectFault = () => null;
  await expect
    .poll(() => app.shownEntries, {timeout: 60_000})
    .toMatchObject([{status: 'sent'}, {status: 'sent'}]);
});

test.each([
  ['a 429', {statusCode: 429, body: '{"code":"rate_limited"}'}],
  ["a proxy's 404", {statusCode: 404, body: '<html>'}],
  [
    'a truncated 201',
    {statusCode: 201, body: '{"url":"/upl', isAfterHandler: true},
  ],
])('%s keeps a punch waiting', async (_, fault) => {
  const {app} = await openApp();
  network.selectFault = () => fault;
  expect(await app.outbox.submitEntry(PUNCH_ENTRY)).toMatchObject({
    status: 'waiting',
  });
  network.selectFault = () => null;
  await app.outbox.retryNow();
  expect(app.shownEntries).toMatchObject([{record: {kind: 'in'}}]);
});

test("a send in progress at a change of person does not affect the next person's entry", async () => {
  const {app, hr, addPerson} = await openApp();
  const staff = await addPerson();
  const heldPunch = holdRequest('/attendance');
  app.outbox.submitEntry(PUNCH_ENTRY);
  const resumePunch = await heldPunch;
  await app.httpClient.endSession();
  await app.signIn(staff);
  const outcome = app.outbox.submitEntry({...PUNCH_ENTRY, id: 'second'});
  resumePunch();
  expect(await outcome).toMatchObject({status: 'sent'});
  expect(app.shownEntries).toMatchObject([{record: {employeeId: staff.id}}]);

  await app.httpClient.endSession();
  await app.signIn(hr);
  await app.outbox.retryNow();
  expect(app.shownEntries).toMatchObject([{record: {employeeId: hr.id}}]);
});
