import {expect, test} from 'vitest';
import {
  parseOutbox,
  serializeOutbox,
} from '../../src/store/outbox/outboxFormat.js';
import {DEFAULT_INSTANT} from '../testing/testServer.js';
import {TRIP} from '../testing/trip.js';
import {useFaultyServer} from './faultyServer.js';

const PUNCH = {
  id: 'punch',
  kind: 'punch',
  body: {deviceTime: DEFAULT_INSTANT},
  photos: [],
  status: 'waiting',
};
const TRIP_ENTRY = {id: 'trip', kind: 'request', body: TRIP};
const UNREADABLE = {kind: 'unreadable', status: 'refused'};

const {openApp} = useFaultyServer();

async function launchWithOutbox(text, faults) {
  const {phone, hr} = await openApp();
  const key = `outbox.v1.${hr.id}`;
  phone.items.set(key, text);
  Object.assign(phone, faults);
  const app = await phone.launchApp();
  await app.outbox.flushEntries();
  return {phone, app, readText: () => phone.items.get(key)};
}

test('version 1 migrates with every field, and is written as version 3', () => {
  const claim = {
    ...PUNCH,
    kind: 'request',
    body: {type: 'claim'},
    draftId: 'draft',
    isDraftUpdated: true,
  };
  const trip = {
    ...TRIP_ENTRY,
    photos: [],
    status: 'sent',
    record: {km: 10},
    sentAt: 1,
  };
  const expected = [
    {...PUNCH, hasPhotoField: true},
    {
      ...claim,
      hasPhotoField: true,
      isDraftUpdated: undefined,
      isDraftChecked: true,
    },
    {...trip, hasPhotoField: false, record: {km: 10, attachments: []}},
  ];
  const text = serializeOutbox(
    parseOutbox(JSON.stringify([PUNCH, claim, trip])),
  );
  expect(JSON.parse(text)).toEqual({version: 3, entries: expected});
  expect(parseOutbox(text)).toEqual(expected);
});

test.each([
  ['null', null],
  ['an unknown kind', {...PUNCH, kind: 'constructor'}],
  ['an unknown status', {...PUNCH, status: 'paused'}],
  ['an invalid body', {...PUNCH, body: {deviceTime: 'noon'}}],
  ['a request with no body', {id: 'a', kind: 'request'}],
  ['a refused entry with no error', {...PUNCH, status: 'refused'}],
])(
  '%s is kept and shown, and the next entry is sent',
  async (_, storedEntry) => {
    const {app, readText} = await launchWithOutbox(
      JSON.stringify([storedEntry, {...PUNCH, id: 'next'}]),
    );
    expect(app.shownEntries).toMatchObject([UNREADABLE, {status: 'sent'}]);
    expect(JSON.parse(JSON.parse(readText()).entries[0])).toEqual({
      version: 1,
      entries: [storedEntry],
    });
  },
);

test.each(['[{"id":"a","ki', '', 'null', '{"version":999,"entries":[]}'])(
  'the storage text %j survives new entries until it is discarded',
  async text => {
    const {app, readText} = await launchWithOutbox(text);
    expect(app.shownEntries).toMatchObject([UNREADABLE]);
    await app.outbox.submitEntry(TRIP_ENTRY);
    expect(JSON.parse(readText()).entries).toMatchObject([
      text,
      {status: 'sent'},
    ]);
    await app.outbox.discardEntry(app.shownEntries[0].id);
    expect(JSON.parse(readText()).entries).toMatchObject([{id: 'trip'}]);
  },
);

test('an entry that another build could not read is sent', async () => {
  const {app} = await launchWithOutbox(
    JSON.stringify({version: 2, entries: [JSON.stringify([PUNCH])]}),
  );
  expect(app.shownEntries).toMatchObject([{id: 'punch', status: 'sent'}]);
});

test("an unreadable entry's photo is deleted only with the entry", async () => {
  const {app, phone} = await launchWithOutbox(
    '[{"photos":[{"fileName":"kept.jpg"}]}]',
  );
  phone.files.set('kept.jpg', 'bytes');
  await app.outbox.submitEntry(TRIP_ENTRY);
  expect(phone.files.size).toBe(1);
  await app.outbox.discardEntry(app.shownEntries[0].id);
  expect(phone.files.size).toBe(0);
});

test('a temporary read failure is shown and overwrites nothing', async () => {
  const {app, phone} = await launchWithOutbox(JSON.stringify([PUNCH]), {
    shouldFailRead: () => true,
  });
  const [failureEntry] = app.shownEntries;
  expect(failureEntry).toMatchObject(UNREADABLE);
  await expect(app.outbox.submitEntry(TRIP_ENTRY)).rejects.toThrow(
    'cannot read its outbox',
  );

  phone.shouldFailRead = () => false;
  await app.outbox.discardEntry(failureEntry.id);
  await app.outbox.retryNow();
  expect(app.shownEntries).toMatchObject([{id: 'punch', status: 'sent'}]);
});

test('storage whose read keeps failing can be discarded', async () => {
  const {app, readText} = await launchWithOutbox(JSON.stringify([PUNCH]), {
    shouldFailRead: () => true,
  });
  await app.outbox.discardEntry(app.shownEntries[0].id);
  expect([app.shownEntries, parseOutbox(readText())]).toEqual([[], []]);
});
