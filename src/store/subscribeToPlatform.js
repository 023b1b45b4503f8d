import {setupListeners} from '@reduxjs/toolkit/query/react';
import {AppState} from 'react-native';
import {api} from '../services/api';
import {subscribeToNetwork} from './subscribeToNetwork';

/**
 * Refreshes queries and flushes the outbox when the app returns to the
 * foreground, reconnects or receives a push. Returns the unsubscribe function.
 */
export function subscribeToPlatform(services) {
  const {store, outbox, driveRecorder, platform} = services;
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
    const unsubscribeFromNetwork = subscribeToNetwork(services, isOnline => {
      dispatch(isOnline ? actions.onOnline() : actions.onOffline());
      outbox.setIsOnline(isOnline);
    });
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
