import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {api} from '../services/api';
import {createHttpClient} from '../services/http.service';
import {hideToast, showErrorToast, showSuccessToast} from '../utils/ui/toast';
import {accountDeletionSlice} from './account/accountDeletionSlice';
import {handleSessionRevocation} from './account/handleSessionRevocation';
import {authSlice, setEmployeeId} from './authSlice';
import {connectDriveRecorder} from './drive/connectDriveRecorder';
import {networkSlice, setIsApiReachable} from './networkSlice';
import {openFormsSlice} from './openFormsSlice';
import {OUTBOX_COMMANDS} from './outbox/commands';
import {createOutbox} from './outbox/createOutbox';
import {
  outboxSlice,
  setOutboxEntries,
  setUploadProgress,
} from './outbox/outboxSlice';
import {preferencesSlice} from './preferencesSlice';
import {migrateSnapshots, SNAPSHOT_VERSION} from './snapshotMigrations';
import {snapshotsSlice} from './snapshotsSlice';

/** Creates the Redux store, the HTTP client and the outbox, and restores the session. */
export function createStore({platform, apiUrl}) {
  const {tokenStorage, keyValueStorage, fileStorage} = platform;

  const httpClient = createHttpClient({
    apiUrl,
    tokenStorage,
    onReachability: isReachable =>
      store.dispatch(setIsApiReachable(isReachable)),
    onSessionChange(employeeId) {
      store.dispatch(setEmployeeId(employeeId));
      outbox.setEmployeeId(employeeId);
      if (!employeeId) {
        store.dispatch(api.util.resetApiState());
        hideToast();
      }
    },
    onSessionRevoked: employeeId =>
      handleSessionRevocation(
        {store, outbox, driveRecorder, platform},
        employeeId,
      ),
  });

  const outbox = createOutbox({
    keyValueStorage,
    fileStorage,
    httpClient,
    listener: {
      onEntriesChange: entries => store.dispatch(setOutboxEntries(entries)),
      onUploadProgress: progress => store.dispatch(setUploadProgress(progress)),
      onEntrySent: ({kind}) =>
        store.dispatch(
          api.util.invalidateTags(OUTBOX_COMMANDS[kind].invalidatedTags),
        ),
      onNotice: showSuccessToast,
      onWarning: message => showErrorToast({message}),
    },
  });

  const store = configureStore({
    reducer: combineSlices(api, authSlice, networkSlice, outboxSlice, {
      accountDeletion: persistReducer(
        {key: 'accountDeletion', storage: keyValueStorage, timeout: 0},
        accountDeletionSlice.reducer,
      ),
      openForms: persistReducer(
        {key: 'openForms', storage: keyValueStorage, timeout: 0},
        openFormsSlice.reducer,
      ),
      preferences: persistReducer(
        {key: 'preferences', storage: keyValueStorage, timeout: 0},
        preferencesSlice.reducer,
      ),
      snapshots: persistReducer(
        {
          key: 'snapshots',
          storage: keyValueStorage,
          version: SNAPSHOT_VERSION,
          timeout: 0,
          migrate: migrateSnapshots,
        },
        snapshotsSlice.reducer,
      ),
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {httpClient}},
        // Both checks walk every cached list on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  const driveRecorder = connectDriveRecorder(store, platform);

  // The session comes second, so that it can discard another employee's snapshots.
  persistStore(store, null, httpClient.restoreSession);

  return {store, httpClient, outbox, driveRecorder};
}
