import {useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';
import {isDrivePending, listUnsentTrips} from '../../utils/drive/driveTrips';
import {useServices} from '../common/useServices';

/**
 * Returns the recorder's state, and the `trips` of a finished drive that are not
 * in the outbox yet. `drive` is null once none is left.
 */
export function useDrive() {
  const {driveRecorder} = useServices();
  const {drive, ...state} = useSyncExternalStore(
    driveRecorder.subscribe,
    driveRecorder.getState,
  );
  const outboxEntries = useSelector(selectOutboxEntries);
  return {
    ...state,
    drive: isDrivePending(drive, outboxEntries) ? drive : null,
    trips: listUnsentTrips(drive, outboxEntries),
    startDrive: () => driveRecorder.startDrive(outboxEntries),
  };
}
