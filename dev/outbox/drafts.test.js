import {describe, expect, test} from 'vitest';
import {TRIP} from '../testing/trip.js';
import {
  DROPPED_REQUEST,
  LOST_RESPONSE,
  useFaultyServer,
} from './faultyServer.js';

const INVALID_KM = 1001;

const {network, openApp, queueEntries, holdRequest} = useFaultyServer();

const buildSubmission = (km, fields) => ({
  id: 'trip',
  kind: 'request',
  body: {...TRIP, km},
  ...fields,
});
const buildSave = (km, fields) =>
  buildSubmission(km, {body: {...TRIP, km, isDraft: true}, ...fields});
const buildDeletion = fields => ({
  id: 'trip',
  kind: 'draftDeletion',
  body: {type: 'mileage'},
  ...fields,
});

async function listRequests(client) {
  return (await client.get('/requests')).items;
}

/** Sends the outbox while the first response to each call is lost, with a restart after each loss. */
async function sendWithLostResponses(phone) {
  const seenCalls = new Set();
  network.selectFault = ({method, url, body}) => {
    const call = JSON.stringify([method, url, body]);
    return !seenCalls.has(call) && seenCalls.add(call) && LOST_RESPONSE;
  };
  while (await phone.app.outbox.flushEntries()) {
    await phone.launchApp();
  }
}

async function openWithDraft() {
  const company = await openApp();
  const draft = await company.hr.post('/requests', {...TRIP, isDraft: true});
  return {...company, draft, draftId: draft.id};
}

describe.each([
  ['never arrived', DROPPED_REQUEST],
  ['arrived unanswered', LOST_RESPONSE],
])('a draft whose first save %s', (_, fault) => {
  test.each([
    ['edited', buildSave(3), [{status: 'draft', km: 3}]],
    ['submitted', buildSubmission(3), [{status: 'pending', km: 3}]],
    ['deleted', buildDeletion(), []],
  ])('is %s once', async (_, lastEntry, expected) => {
    const {app, phone, hr} = await openApp();
    await queueEntries(app, [buildSave(1), buildSave(2), lastEntry], fault);
    expect(app.shownEntries).toHaveLength(1);
    await sendWithLostResponses(phone);
    expect(await listRequests(hr)).toMatchObject(expected);
    expect(phone.app.shownEntries).toMatchObject([{status: 'sent'}]);
  });

  test('is as last saved, with its photo, after a refused submission is discarded', async () => {
    const {app, phone, hr} = await openApp();
    await queueEntries(
      app,
      [
        buildSave(1),
        buildSave(2, {photos: [{uri: 'photo.jpg'}]}),
        buildSubmission(INVALID_KM, {photos: []}),
      ],
      fault,
    );
    await app.outbox.retryNow();
    expect(app.shownEntries).toMatchObject([{status: 'refused'}]);
    await app.outbox.discardEntry('trip');
    await sendWithLostResponses(phone);
    expect(await listRequests(hr)).toMatchObject([
      {status: 'draft', km: 2, attachments: [expect.any(String)]},
    ]);
  });
});

test("a refused submission leaves the server's draft unchanged", async () => {
  const {app, hr, draft, draftId} = await openWithDraft();
  const body = {...TRIP, km: 77, date: '2026-12-01'};
  expect(
    await app.outbox.submitEntry(buildSubmission(77, {body, draftId})),
  ).toMatchObject({status: 'refused'});
  await app.outbox.discardEntry('trip');
  expect(await listRequests(hr)).toEqual([draft]);
});

test('a draft that is submitted while its save is in flight reaches the approver once', async () => {
  const {app, hr} = await openApp();
  const heldSave = holdRequest('/requests');
  await app.outbox.submitEntry(buildSave(1), {timeoutMs: 1});
  const resumeSave = await heldSave;
  await app.outbox.submitEntry(buildSubmission(2), {timeoutMs: 1});
  resumeSave();
  await app.outbox.retryNow();
  expect(await listRequests(hr)).toMatchObject([{status: 'pending', km: 2}]);
});

test('a form can submit the photo of a draft that was sent while it was open', async () => {
  const {app, phone, hr} = await openApp();
  await queueEntries(app, [buildSave(1, {photos: [{uri: 'photo.jpg'}]})]);
  const [{photos}] = app.shownEntries;
  await app.outbox.retryNow();
  await app.outbox.submitEntry(buildSubmission(2, {photos}));
  expect(await listRequests(hr)).toMatchObject([
    {status: 'pending', attachments: [expect.any(String)]},
  ]);
  expect(phone.files.size).toBe(0);
});

test.each([
  ['save', fields => buildSave(2, fields), [{status: 'draft', km: 2}]],
  [
    'submission',
    fields => buildSubmission(2, fields),
    [{status: 'pending', km: 2}],
  ],
  ['deletion', buildDeletion, []],
])(
  'the %s of a draft that was deleted elsewhere succeeds',
  async (_, buildEntry, expected) => {
    const {app, phone, hr, draftId} = await openWithDraft();
    await queueEntries(app, [buildEntry({draftId})]);
    await hr.send('DELETE', `/requests/${draftId}`);
    await sendWithLostResponses(phone);
    expect(await listRequests(hr)).toMatchObject(expected);
    expect(phone.app.shownEntries).toMatchObject([{status: 'sent'}]);
  },
);

test.each([
  ['save', fields => buildSave(2, fields)],
  ['submission', fields => buildSubmission(2, fields)],
  ['deletion', buildDeletion],
])(
  'the %s of a draft that was submitted elsewhere is refused',
  async (_, buildEntry) => {
    const {app, hr, draftId} = await openWithDraft();
    await hr.post(`/requests/${draftId}/submit`, {});
    expect(await app.outbox.submitEntry(buildEntry({draftId}))).toMatchObject({
      error: {code: 'not_draft'},
    });
    expect(await listRequests(hr)).toMatchObject([
      {status: 'pending', km: TRIP.km},
    ]);
  },
);

test('a waiting submission cannot be replaced', async () => {
  const {app} = await openApp();
  await queueEntries(app, [buildSubmission(1)], LOST_RESPONSE);
  await expect(app.outbox.submitEntry(buildSave(2))).rejects.toThrow(
    'already submitted',
  );
});
