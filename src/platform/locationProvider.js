import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {requestLocationAccess} from './locationPermission';

// By default the library returns a cached position of any age.
const MAX_POSITION_AGE_MS = 10_000;

const STATUS_BY_ERROR_CODE = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.TIMEOUT]: 'timeout',
};

export const locationProvider = {
  async getLocation({timeoutMs}) {
    if ((await requestLocationAccess()) === 'denied') {
      return {status: 'denied'};
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        // The library reports `mocked` on Android only.
        ({coords, mocked = false}) =>
          resolve({
            status: 'found',
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            isMocked: mocked,
          }),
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
