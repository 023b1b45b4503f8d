import {AppState} from 'react-native';
import {
  selectIsMonitorOnline,
  selectIsOnline,
  setIsMonitorOnline,
} from './networkSlice';

const PROBE_INTERVAL_MS = 10_000;

/**
 * Calls `onChange(isOnline)` when the app's connectivity changes, and returns the
 * unsubscribe function. Android reports Wi-Fi that it cannot validate as offline,
 * so the API is probed for as long as the monitor says that.
 */
export function subscribeToNetwork({store, httpClient, platform}, onChange) {
  let isOnline = selectIsOnline(store.getState());
  const unsubscribeFromStore = store.subscribe(() => {
    if (isOnline !== selectIsOnline(store.getState())) {
      isOnline = !isOnline;
      onChange(isOnline);
    }
  });

  function probeApi() {
    if (
      !selectIsMonitorOnline(store.getState()) &&
      AppState.currentState !== 'background'
    ) {
      // The HTTP client reports the result to the store.
      httpClient.sendRequest({url: '/health', isPublic: true}).catch(() => {});
    }
  }

  const probeTimer = setInterval(probeApi, PROBE_INTERVAL_MS);
  const unsubscribeFromMonitor = platform.networkMonitor.subscribe(value => {
    store.dispatch(setIsMonitorOnline(value));
    probeApi();
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeFromMonitor();
    unsubscribeFromStore();
  };
}
