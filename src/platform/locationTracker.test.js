import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {locationTracker} from './locationTracker';

const {RNBackgroundActions, RNFusedLocation, RNPermissions} = NativeModules;
const onFix = jest.fn();
const onFailure = jest.fn();

const startTracking = () => locationTracker.startTracking({onFix, onFailure});

function emitPosition({timestamp = Date.now(), speed = 12} = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    timestamp,
    coords: {latitude: 3.07, longitude: 101.5, accuracy: 5, speed},
  });
}

function setAccess(access) {
  const getStatus = permission =>
    access === 'precise' ||
    (access === 'approximate' && !permission.includes('FINE'))
      ? 'granted'
      : 'blocked';
  RNPermissions.check.mockImplementation(getStatus);
  RNPermissions.request.mockImplementation(getStatus);
  RNPermissions.checkLocationAccuracy.mockResolvedValue(
    access === 'precise' ? 'full' : 'reduced',
  );
}

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  setAccess('precise');
});

afterEach(() => locationTracker.stopTracking());

test('requests no background location permission', async () => {
  expect(await locationTracker.requestPermission()).toBeNull();
  expect(RNPermissions.request.mock.calls.map(([name]) => name)).toEqual(
    Platform.select({
      ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
      android: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.POST_NOTIFICATIONS',
      ],
    }),
  );
  expect(RNFusedLocation.startObserving).not.toHaveBeenCalled();
});

test.each(['denied', 'approximate'])(
  'with %s access, tracking neither starts nor prompts',
  async access => {
    setAccess(access);
    await startTracking();
    expect(onFailure.mock.calls).toEqual([[access]]);
    expect(RNPermissions.request).not.toHaveBeenCalled();
    expect(RNBackgroundActions.start).not.toHaveBeenCalled();
    expect(RNFusedLocation.startObserving).not.toHaveBeenCalled();
    expect(await locationTracker.requestPermission()).toBe(access);
  },
);

test('delivers each fix once, also after a second start', async () => {
  await startTracking();
  await startTracking();
  emitPosition();
  emitPosition({speed: -1});
  const fix = {timestampMs: Date.now(), lat: 3.07, lng: 101.5, accuracyM: 5};
  expect(onFix.mock.calls).toEqual([
    [{...fix, speedMps: 12}],
    [{...fix, speedMps: null}],
  ]);
  expect(RNFusedLocation.startObserving.mock.lastCall[0].distanceFilter).toBe(
    Platform.select({android: 0, ios: -1}),
  );
});

test('runs one location foreground service, on Android only, until it stops', async () => {
  await startTracking();
  await startTracking();
  await locationTracker.stopTracking();
  emitPosition();
  const serviceTypes = RNBackgroundActions.start.mock.calls.map(
    ([options]) => options.foregroundServiceType,
  );
  expect(serviceTypes).toEqual(
    Platform.select({android: [['location']], ios: []}),
  );
  expect(RNBackgroundActions.stop).toHaveBeenCalledTimes(serviceTypes.length);
  expect(RNFusedLocation.stopObserving).toHaveBeenCalledTimes(2);
  expect(onFix).not.toHaveBeenCalled();
});

test("drops iOS's cached position from before the start", async () => {
  await startTracking();
  emitPosition({timestamp: Date.now() - 600_000});
  expect(onFix).toHaveBeenCalledTimes(Platform.select({android: 1, ios: 0}));
});

test.each([
  [1, 'Location permission denied', ['denied']],
  [2, 'Location service is turned off', ['disabled']],
  [
    2,
    'Unable to retrieve location',
    Platform.select({android: ['disabled'], ios: []}),
  ],
])('reports the error %i "%s" as %j', async (code, message, failures) => {
  await startTracking();
  DeviceEventEmitter.emit('geolocationError', {code, message});
  expect(onFailure.mock.calls.flat()).toEqual(failures);
});

test('reports a native exception as an interruption', async () => {
  RNFusedLocation.startObserving.mockImplementationOnce(() => {
    throw new Error('startObserving failed');
  });
  await startTracking();
  expect(onFailure.mock.calls).toEqual([['interrupted']]);
});
