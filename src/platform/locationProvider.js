import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const LOCATION_PERMISSIONS = Platform.select({
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
});

// By default the library returns a cached position of any age.
const MAX_POSITION_AGE_MS = 10_000;

const STATUS_BY_ERROR_CODE = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.TIMEOUT]: 'timeout',
};

const isAnyGranted = statuses =>
  Object.values(statuses).includes(RESULTS.GRANTED);

// Without the check, Android would prompt again after an approximate-only grant.
async function obtainPermission() {
  return (
    isAnyGranted(await checkMultiple(LOCATION_PERMISSIONS)) ||
    isAnyGranted(await requestMultiple(LOCATION_PERMISSIONS))
  );
}

export const locationProvider = {
  async getLocation({timeoutMs}) {
    // On Android the request rejects if no activity is in the foreground.
    if (!(await obtainPermission().catch(() => false))) {
      return {status: 'denied'};
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({coords: {latitude: lat, longitude: lng}}) =>
          resolve({status: 'found', lat, lng}),
        ({code}) => resolve({status: STATUS_BY_ERROR_CODE[code] ?? 'disabled'}),
        {
          accuracy: {android: 'high', ios: 'nearestTenMeters'},
          timeout: timeoutMs,
          maximumAge: MAX_POSITION_AGE_MS,
          // `timeout` does not run while Android's settings dialog is open.
          showLocationDialog: false,
          forceRequestLocation: true,
        },
      ),
    );
  },
};
