import {getMonth} from '@tallyday/domain/common/dates';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {approvalEndpoints} from '../../services/approvals.service';
import {attendanceEndpoints} from '../../services/attendance.service';
import {mileageEndpoints} from '../../services/mileage.service';
import {selectSnapshot} from '../../store/snapshotsSlice';

const fetchMissingSnapshot = (endpoint, argument) => (dispatch, getState) => {
  if (!selectSnapshot(getState(), endpoint.name, argument)) {
    dispatch(endpoint.initiate(argument, {subscribe: false}));
  }
};

/**
 * Fetches the data of the most used screens where the phone has none, so that their
 * first opening shows no spinner and works offline.
 */
export function SnapshotPrefetcher({hasPendingApprovals}) {
  const dispatch = useDispatch();
  const employeeId = useProfile().employee.id;
  const month = getMonth(useCompanyClock().today);

  useEffect(() => {
    dispatch(fetchMissingSnapshot(mileageEndpoints.listMileageRoutes));
    dispatch(
      fetchMissingSnapshot(attendanceEndpoints.getAttendanceMonth, {
        employeeId,
        month,
      }),
    );
    if (hasPendingApprovals) {
      dispatch(
        fetchMissingSnapshot(approvalEndpoints.listApprovals, {
          scope: 'assigned',
        }),
      );
    }
  }, [dispatch, employeeId, month, hasPendingApprovals]);

  return null;
}
