import {formatCount} from '@tallyday/domain/common/format';
import {showErrorToast} from '../../utils/ui/toast';
import {selectDeletingEmployeeId} from './accountDeletionSlice';
import {eraseEmployeeData} from './eraseEmployeeData';

/** Completes a deletion whose response was lost, or warns of the entries that can no longer be sent. */
export async function handleSessionRevocation(services, employeeId) {
  if (selectDeletingEmployeeId(services.store.getState()) === employeeId) {
    await eraseEmployeeData(services, employeeId);
    return;
  }
  const entries = await services.outbox.readEntries(employeeId);
  const waitingCount = entries.filter(
    ({status}) => status === 'waiting',
  ).length;
  if (waitingCount > 0) {
    showErrorToast({
      message: `You were signed out with ${formatCount(waitingCount, 'item')} unsent. Sign in again, or tell your supervisor.`,
    });
  }
}
