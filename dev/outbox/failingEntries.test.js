import {expect, test} from 'vitest';
import {DEFAULT_INSTANT} from '../testing/testServer.js';
import {TRIP} from '../testing/trip.js';
import {
  DROPPED_REQUEST,
  SERVER_ERROR,
  useFaultyServer,
} from './faultyServer.js';

const ENTRIES = [
  {kind: 'punch', body: {deviceTime: DEFAULT_INSTANT}},
  {kind: 'request', body: TRIP},
];

const {network, openApp} = useFaultyServer();

const listStatuses = app => app.shownEntries.map(({status}) => status);

/** Queues `entry` as `first` and `second`, and makes five passes. */
async function openWithTwoEntries(entry, selectFault) {
  const {app} = await openApp();
  network.selectFault = selectFault;
  await app.outbox.submitEntry({...entry, id: 'first'});
  await app.outbox.submitEntry({...entry, id: 'second'});
  expect(listStatuses(app)).toEqual(['waiting', 'waiting']);
  for (let passIndex = 0; passIndex < 3; passIndex += 1) {
    await app.outbox.flushEntries();
  }
  return app;
}

const failFirstEntry = ({body}) =>
  body?.idempotencyKey === 'first' && SERVER_ERROR;

test.each(ENTRIES)(
  'a failing $kind lets the next one pass, and is still retried',
  async entry => {
    const app = await openWithTwoEntries(entry, failFirstEntry);
    expect(listStatuses(app)).toEqual(['waiting', 'sent']);
    network.selectFault = () => null;
    await app.outbox.retryNow();
    expect(listStatuses(app)).toEqual(['sent', 'sent']);
  },
);

test.each(ENTRIES)('a failing $kind can be discarded', async entry => {
  const app = await openWithTwoEntries(entry, failFirstEntry);
  await app.outbox.discardEntry('first');
  expect(app.shownEntries).toMatchObject([{id: 'second'}]);
});

test.each([
  ['unreachable', DROPPED_REQUEST],
  ['failing every call', SERVER_ERROR],
])(
  'while the server is %s, no entry is passed or discarded',
  async (_, fault) => {
    const attemptedIds = new Set();
    const app = await openWithTwoEntries(ENTRIES[1], ({body}) => {
      attemptedIds.add(body?.idempotencyKey);
      return fault;
    });
    await app.outbox.discardEntry('first');
    expect(listStatuses(app)).toEqual(['waiting', 'waiting']);
    expect(attemptedIds).not.toContain('second');
  },
);
