import {listUnsentTrips} from '../../utils/drive/driveTrips';
import {selectAuth} from '../authSlice';
import {selectOutboxEntries} from '../outbox/outboxSlice';
import {createDriveRecorder} from './createDriveRecorder';

/** Creates a drive recorder that follows the session and the outbox of `store`. */
export function connectDriveRecorder(store, platform) {
  const driveRecorder = createDriveRecorder(platform);
  store.subscribe(() => {
    const state = store.getState();
    driveRecorder.setEmployeeId(selectAuth(state).employeeId);
    for (const {entryId} of listUnsentTrips(driveRecorder.getState().drive)) {
      const entry = selectOutboxEntries(state).find(({id}) => id === entryId);
      if (entry?.status === 'sent') {
        driveRecorder.markTripSent(entryId);
      }
    }
  });
  return driveRecorder;
}
