import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {dashboardEndpoints} from '../../services/dashboard.service';
import {selectIsOnline} from '../../store/networkSlice';
import {useCachedQuery} from '../common/useCachedQuery';

const POLLING_INTERVAL_MS = 5000;

// A request that hangs reports no error until its timeout.
const MAX_LIVE_AGE_MS = 2 * POLLING_INTERVAL_MS;

function useIsRecent(timestamp = 0) {
  const [expiredTimestamp, setExpiredTimestamp] = useState(null);
  const expiresAt = timestamp + MAX_LIVE_AGE_MS;
  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredTimestamp(timestamp),
      Math.max(0, expiresAt - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [timestamp, expiresAt]);
  return timestamp !== expiredTimestamp && Date.now() < expiresAt;
}

/** Returns the query options that poll while the screen is focused and the app is in the foreground. */
export function usePollingOptions() {
  return {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}

/** Polls the dashboard. `isLive` is true while the polls succeed. */
export function usePolledDashboard() {
  const {getDashboard} = dashboardEndpoints;
  const query = useCachedQuery(getDashboard, undefined, usePollingOptions());
  const isRecent = useIsRecent(getDashboard.useQueryState().fulfilledTimeStamp);
  const isOnline = useSelector(selectIsOnline);
  return {query, isLive: isRecent && isOnline && !query.error};
}
