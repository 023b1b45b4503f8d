import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  requestLocationAccuracy,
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

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'RecordDrive';

async function readAccess(getStatuses) {
  // On Android a request rejects if no activity is in the foreground.
  const statuses = await getStatuses(LOCATION_PERMISSIONS).catch(() => ({}));
  if (!Object.values(statuses).includes(RESULTS.GRANTED)) {
    return 'denied';
  }
  const isPrecise =
    Platform.OS === 'ios'
      ? (await checkLocationAccuracy()) === 'full'
      : statuses[PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION] === RESULTS.GRANTED;
  return isPrecise ? 'precise' : 'approximate';
}

/** Resolves with 'precise', 'approximate' or 'denied', and never prompts. */
export function checkLocationAccess() {
  return readAccess(checkMultiple);
}

/** Like `checkLocationAccess`, and prompts if there is no access. */
export async function requestLocationAccess() {
  // Without the check, Android would prompt again after an approximate-only grant.
  const access = await checkLocationAccess();
  return access === 'denied' ? readAccess(requestMultiple) : access;
}

/** Like `checkLocationAccess`, and prompts unless the access is precise. */
export async function requestPreciseLocationAccess() {
  const access = await readAccess(requestMultiple);
  if (access !== 'approximate' || Platform.OS !== 'ios') {
    return access;
  }
  // This rejects when iOS declines to show its prompt.
  await requestLocationAccuracy({
    purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
  }).catch(() => {});
  return checkLocationAccess();
}
