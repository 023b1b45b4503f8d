import {getDriveDistance} from '@tallyday/domain/drive/drive';
import {millisecondsInHour} from 'date-fns/constants';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createDriveRecorder} from '../../src/store/drive/createDriveRecorder.js';
import {listUnsentTrips} from '../../src/utils/drive/driveTrips.js';
import {createSimulatedVehicle} from '../fakes/generatedDrive.js';
import {createRandom} from '../random.js';

/** Returns the fixes of `legCount` legs of `legM` metres, each followed by a stop. */
function generateFixes(legCount, legM = 2000) {
  const vehicle = createSimulatedVehicle({
    origin: {lat: 3.0733, lng: 101.5185},
    startedAtMs: Date.now(),
    getFraction: createRandom(1).getFraction,
  });
  for (let legNumber = 1; legNumber <= legCount; legNumber++) {
    vehicle.moveTo([legNumber * legM, 0]).parkFor(6);
  }
  return vehicle.fixes;
}

/** Starts an app process on `storedItems`, signed in as `employeeId`. */
async function launchApp(storedItems = new Map(), employeeId = 'ravi') {
  const app = {
    storedItems,
    handlers: null,
    keyValueStorage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, text) => storedItems.set(key, text),
      removeItem: async key => storedItems.delete(key),
    },
    locationTracker: {
      requestPermission: async () => null,
      startTracking: async handlers => (app.handlers = handlers),
      stopTracking: async () => (app.handlers = null),
    },
    getDrive: () => app.recorder.getState().drive,
    async emitFixes(fixes) {
      fixes.forEach(fix => app.handlers.onFix(fix));
      await vi.advanceTimersByTimeAsync(0);
    },
  };
  app.recorder = createDriveRecorder(app);
  await app.recorder.setEmployeeId(employeeId);
  return app;
}

async function recordFixes(fixes) {
  const app = await launchApp();
  await app.recorder.startDrive();
  await app.emitFixes(fixes);
  return app;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('nothing is tracked before a start, or after a refused permission', async () => {
  const app = await launchApp();
  await app.recorder.retryAfterFailure();
  app.locationTracker.requestPermission = async () => 'denied';
  expect(await app.recorder.startDrive()).toBe('denied');
  expect([app.handlers, app.storedItems.size]).toEqual([null, 0]);
});

test('a second start keeps the drive', async () => {
  const app = await recordFixes(generateFixes(1));
  await Promise.all([app.recorder.startDrive(), app.recorder.startDrive()]);
  expect(app.getDrive().legs).toHaveLength(1);
});

test('a restart after every fix changes nothing', async () => {
  const fixes = generateFixes(2);
  const {legs} = await (await recordFixes(fixes)).recorder.finishDrive();
  let app = await recordFixes([]);
  for (const fix of fixes) {
    await app.emitFixes([fix]);
    app = await launchApp(app.storedItems);
  }
  expect(legs).toHaveLength(2);
  expect((await app.recorder.finishDrive()).legs).toEqual(legs);
});

test('a finished drive keeps no fix, and survives restarts until it is sent', async () => {
  const {recorder, storedItems} = await recordFixes(generateFixes(2));
  const drive = await recorder.finishDrive();
  expect([...storedItems.values()].join()).not.toContain('timestampMs');

  const app = await launchApp(storedItems);
  expect([app.getDrive(), app.handlers]).toEqual([drive, null]);
  await app.recorder.markTripSent(listUnsentTrips(drive)[0].entryId);
  expect([app.getDrive(), storedItems.size]).toEqual([null, 0]);
});

test('23 stops become trips of 20 and 3 legs', async () => {
  const app = await recordFixes(generateFixes(23, 500));
  const trips = listUnsentTrips(await app.recorder.finishDrive());
  expect(trips.map(({legs}) => legs.length)).toEqual([20, 3]);
  expect(trips[1].origin).toEqual(trips[0].legs[19].endPoint);
  await app.recorder.markTripSent(trips[0].entryId);
  expect(listUnsentTrips(app.getDrive())).toEqual([trips[1]]);
});

test('a drive of over 1,000 km becomes two trips', () => {
  const trips = listUnsentTrips({
    endReason: 'finished',
    legs: Array(3).fill({distanceM: 400_000}),
    sentEntryIds: [],
  });
  expect(trips.map(({legs}) => legs.length)).toEqual([2, 1]);
});

test('a start replaces a finished drive only once the outbox holds it', async () => {
  const app = await recordFixes(generateFixes(1));
  const drive = await app.recorder.finishDrive();
  await app.recorder.startDrive();
  expect([app.getDrive(), app.handlers]).toEqual([drive, null]);
  await app.recorder.startDrive([{id: listUnsentTrips(drive)[0].entryId}]);
  expect(app.getDrive()).toMatchObject({endReason: null, legs: []});
});

test.each([
  ['discardDrive', 1],
  ['finishDrive', 0],
])('%s after %i legs leaves nothing', async (methodName, legCount) => {
  const app = await recordFixes(generateFixes(legCount));
  const {onFix} = app.handlers;
  await app.recorder[methodName]();
  onFix(generateFixes(1)[0]);
  await vi.advanceTimersByTimeAsync(0);
  expect([app.handlers, app.storedItems.size]).toEqual([null, 0]);
});

test('recording stops after 16 hours', async () => {
  const app = await recordFixes(generateFixes(1));
  await vi.advanceTimersByTimeAsync(16 * millisecondsInHour - 1);
  expect(app.getDrive().endReason).toBeNull();
  await vi.advanceTimersByTimeAsync(1);
  expect([app.getDrive().endReason, app.handlers]).toEqual(['timeout', null]);
});

test('after 16 hours without a timer, neither a fix nor a restart records', async () => {
  const app = await recordFixes(generateFixes(1));
  vi.setSystemTime(Date.now() + 16 * millisecondsInHour);
  const restartedApp = await launchApp(new Map(app.storedItems));
  await app.emitFixes(generateFixes(2));
  for (const {getDrive, handlers} of [app, restartedApp]) {
    expect(getDrive()).toMatchObject({endReason: 'timeout', legs: [{}]});
    expect(handlers).toBeNull();
  }
});

test('signing out ends the recording, and only its driver gets it back', async () => {
  const app = await recordFixes(generateFixes(1));
  await app.recorder.setEmployeeId(null);
  expect(app.handlers).toBeNull();
  await app.recorder.setEmployeeId('mei');
  expect(app.getDrive()).toBeNull();
  await app.recorder.setEmployeeId('ravi');
  expect(app.getDrive()).toMatchObject({endReason: 'signOut', legs: [{}]});
  expect(app.handlers).toBeNull();
});

test('a sign-out during the permission prompt starts nothing', async () => {
  const app = await launchApp();
  await Promise.all([
    app.recorder.startDrive(),
    app.recorder.setEmployeeId(null),
  ]);
  expect([app.handlers, app.storedItems.size]).toEqual([null, 0]);
});

test('a full disk is reported, and loses nothing once it has space', async () => {
  const fixes = generateFixes(2);
  const app = await recordFixes([]);
  const setItemSpy = vi
    .spyOn(app.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await app.emitFixes(fixes.slice(0, -1));
  expect(app.recorder.getState().failure).toBe('storage');
  setItemSpy.mockRestore();
  await app.emitFixes(fixes.slice(-1));
  expect(app.recorder.getState().failure).toBeNull();
  expect((await launchApp(app.storedItems)).getDrive()).toEqual(app.getDrive());
});

test('a start does not overwrite a drive whose read failed', async () => {
  const {storedItems} = await recordFixes(generateFixes(1));
  const app = await launchApp(storedItems, null);
  vi.spyOn(app.keyValueStorage, 'getItem').mockRejectedValueOnce(
    new Error('SQLITE_BUSY'),
  );
  await app.recorder.setEmployeeId('ravi');
  await app.recorder.startDrive();
  expect(app.getDrive().legs).toHaveLength(1);
});

test.each(['{"version":1', '{"version":1,"drive":{}}', 'null'])(
  'the stored text %s is no drive',
  async text => {
    const app = await launchApp(new Map([['drive.ravi', text]]));
    expect([app.getDrive(), app.handlers]).toEqual([null, null]);
  },
);

test('the tenth hour of a drive reads nothing and writes as much as the first', async () => {
  const fixes = generateFixes(20, 20_000);
  const hourFixCount = fixes.length / 10;
  const app = await recordFixes([]);
  const getItemSpy = vi.spyOn(app.keyValueStorage, 'getItem');
  const setItemSpy = vi.spyOn(app.keyValueStorage, 'setItem');
  await app.emitFixes(fixes);
  const writtenTexts = setItemSpy.mock.calls.map(([, text]) => text);

  expect(getDriveDistance(app.getDrive()) / 400_000).toBeCloseTo(1, 2);
  expect(getItemSpy).not.toHaveBeenCalled();
  expect(writtenTexts).toHaveLength(fixes.length);
  expect(writtenTexts.slice(-hourFixCount).join().length).toBeLessThan(
    1.02 * writtenTexts.slice(0, hourFixCount).join().length,
  );
});
