import {NativeModules, Platform} from 'react-native';
import {locationProvider} from './locationProvider';

const {RNFusedLocation, RNPermissions} = NativeModules;
const FOUND_LOCATION = {
  status: 'found',
  lat: 3.1478,
  lng: 101.6953,
  accuracyM: 12.5,
  isMocked: false,
};
const WEAKEST_PERMISSION = Platform.select({
  android: 'android.permission.ACCESS_COARSE_LOCATION',
  ios: 'ios.permission.LOCATION_WHEN_IN_USE',
});

const getLocation = () => locationProvider.getLocation({timeoutMs: 5000});
const getApproximateOnlyStatus = permission =>
  permission === WEAKEST_PERMISSION ? 'granted' : 'denied';

beforeEach(() => {
  jest.clearAllMocks();
  RNPermissions.check.mockImplementation(getApproximateOnlyStatus);
  RNPermissions.request.mockImplementation(getApproximateOnlyStatus);
});

test('prompts for permission, and accepts an approximate-only grant', async () => {
  RNPermissions.check.mockReturnValue('denied');
  expect(await getLocation()).toEqual(FOUND_LOCATION);
});

test('does not prompt again after an approximate-only grant', async () => {
  expect(await getLocation()).toEqual(FOUND_LOCATION);
  expect(RNPermissions.request).not.toHaveBeenCalled();
});

test('reports a mocked position', async () => {
  RNFusedLocation.getCurrentPosition.mockImplementationOnce(
    (options, onSuccess) => onSuccess({coords: {}, mocked: true}),
  );
  expect(await getLocation()).toMatchObject({isMocked: true});
});

test('limits the wait and the age of a cached position', async () => {
  await getLocation();
  expect(RNFusedLocation.getCurrentPosition.mock.lastCall[0]).toMatchObject({
    timeout: 5000,
    maximumAge: 10_000,
  });
});

test.each(['denied', 'blocked'])(
  'reads no position when the permission is %s',
  async status => {
    RNPermissions.check.mockReturnValue('denied');
    RNPermissions.request.mockReturnValue(status);
    expect(await getLocation()).toEqual({status: 'denied'});
    expect(RNFusedLocation.getCurrentPosition).not.toHaveBeenCalled();
  },
);

test.each([
  [1, 'denied'],
  [2, 'disabled'],
  [3, 'timeout'],
  [5, 'disabled'],
  [-1, 'disabled'],
])('maps error code %i to %s', async (code, status) => {
  RNFusedLocation.getCurrentPosition.mockImplementationOnce(
    (options, onSuccess, onError) => onError({code}),
  );
  expect(await getLocation()).toEqual({status});
});
