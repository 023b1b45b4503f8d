import {addMonths} from '../common/dates.js';

/**
 * Months are locked in order. `latestLockedMonth` is nullish before the first lock.
 *   openMonth     the next month to lock, or null if any can be the first
 *   isClosed      `month` can no longer be run
 *   isOutOfOrder  an earlier month must be locked before `month`
 */
export function getLockConstraints(month, latestLockedMonth) {
  if (!latestLockedMonth) {
    return {isClosed: false, isOutOfOrder: false, openMonth: null};
  }
  const openMonth = addMonths(latestLockedMonth, 1);
  return {
    isClosed: month < openMonth,
    isOutOfOrder: month > openMonth,
    openMonth,
  };
}
