import {setupListeners} from '@reduxjs/toolkit/query/react';
import {AppState} from 'react-native';
import {api} from '../services/api';
import {selectIsOnline, setIsOnline} from './networkSlice';

/**
 * Refreshes queries and flushes the outbox when the app returns to the
 * foreground, reconnects or receives a push. Returns the unsubscribe function.
 */
export function subscribeToPlatform({store, outbox, driveRecorder, platform}) {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          dispatch(actions.onFocus());
          outbox.flushEntries();
          driveRecorder.retryAfterFailure();
        } else {
          dispatch(actions.onFocusLost());
        }
      },
    );
    const unsubscribeFromNetwork = platform.networkMonitor.subscribe(
      isOnline => {
        if (isOnline !== selectIsOnline(store.getState())) {
          dispatch(setIsOnline(isOnline));
          dispatch(isOnline ? actions.onOnline() : actions.onOffline());
          outbox.setIsOnline(isOnline);
        }
      },
    );
    const unsubscribeFromPush = platform.pushService?.onMessage(() => {
      dispatch(api.util.invalidateTags(['Notification']));
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromPush?.();
    };
  });
}
