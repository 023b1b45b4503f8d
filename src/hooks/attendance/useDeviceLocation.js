import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../common/useServices';
import {useSyncState} from '../common/useSyncState';

const CHECK_INTERVAL_MS = 1000;
const SLOW_THRESHOLD_MS = 5000;
const REFRESH_INTERVAL_MS = 10_000;
export const LOCATION_TIMEOUT_MS = 15_000;
const MAX_LOCATION_AGE_MS = 30_000;

const LOCATING = {status: 'locating'};

// Another request after one of these would show the system's prompt again.
const FINAL_STATUSES = ['denied', 'disabled'];

function isFresh({status, receivedAt}) {
  return status === 'found' && Date.now() - receivedAt <= MAX_LOCATION_AGE_MS;
}

function expireLocation(location, isRequestSlow) {
  if (location.status === 'found') {
    return isFresh(location) ? location : LOCATING;
  }
  return location === LOCATING && isRequestSlow
    ? {status: 'timeout'}
    : location;
}

/**
 * Tracks the device's `location` while the screen is focused. Its status is
 * 'locating' or one of the location provider's. `getCoordinates()` returns a
 * recent `{lat, lng, accuracyM, isMocked}` or null, and never waits.
 */
export function useDeviceLocation() {
  const {locationProvider} = useServices().platform;
  // The first reading arrives while the preloaded screen renders in the background.
  const [location, setLocation] = useSyncState(LOCATING);
  const isTracking =
    useIsFocused() && !FINAL_STATUSES.includes(location.status);

  useEffect(() => {
    if (!isTracking) {
      return undefined;
    }
    let isCancelled = false;
    let isPending;
    let requestedAt;

    async function requestLocation() {
      isPending = true;
      requestedAt = Date.now();
      const result = await locationProvider.getLocation({
        timeoutMs: LOCATION_TIMEOUT_MS,
      });
      isPending = false;
      if (!isCancelled) {
        // One failed reading does not discard a recent position.
        setLocation(previous =>
          result.status !== 'found' && isFresh(previous)
            ? previous
            : {...result, receivedAt: Date.now()},
        );
      }
    }

    // Ages come from the clock, because timers pause in the background. The
    // provider's own timeout does not run during a permission prompt.
    const timer = setInterval(() => {
      const elapsedMs = Date.now() - requestedAt;
      const isRequestSlow = isPending && elapsedMs >= SLOW_THRESHOLD_MS;
      setLocation(previous => expireLocation(previous, isRequestSlow));
      if (!isPending && Math.abs(elapsedMs) >= REFRESH_INTERVAL_MS) {
        requestLocation();
      }
    }, CHECK_INTERVAL_MS);
    requestLocation();
    return () => {
      isCancelled = true;
      clearInterval(timer);
    };
  }, [isTracking, locationProvider, setLocation]);

  const {lat, lng, accuracyM, isMocked} = location;
  return {
    location,
    getCoordinates: () =>
      isFresh(location) ? {lat, lng, accuracyM, isMocked} : null,
    retryLocation: () => setLocation(LOCATING),
  };
}
