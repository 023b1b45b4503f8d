import {addMonths, getMonth} from '../common/dates.js';

/**
 * Months are locked in order. `latestLockedMonth` is nullish before the first lock.
 *   openMonth     the next month to lock, or null if any can be the first
 *   isClosed      `month` can no longer be run
 *   isOutOfOrder  `openMonth` must be locked before `month`
 *   isFuture      `month` has not begun
 */
export function getLockConstraints(
  month,
  {latestLockedMonth, draftMonths, today},
) {
  const openMonth = latestLockedMonth
    ? addMonths(latestLockedMonth, 1)
    : ([...draftMonths].sort()[0] ?? null);
  return {
    openMonth,
    isClosed: isClosedMonth(month, latestLockedMonth),
    isOutOfOrder: openMonth !== null && month > openMonth,
    isFuture: month > getMonth(today),
  };
}

export function isClosedMonth(month, latestLockedMonth) {
  return Boolean(latestLockedMonth) && month <= latestLockedMonth;
}
