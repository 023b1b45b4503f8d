import {addDays, addMonths, getMonth} from '@tallyday/domain/common/dates';

// For this many days into a month, a first run defaults to the previous month.
const PAYROLL_WINDOW_DAYS = 7;

/** `runs` is ordered latest month first. Returns undefined before the first lock. */
function findLatestLockedMonth(runs) {
  return runs.find(run => run.status === 'locked')?.month;
}

/** Returns the month that HR most likely needs. `runs` is ordered latest month first. */
export function chooseInitialMonth({runs, today, registrationDate}) {
  const lockedMonth = findLatestLockedMonth(runs);
  if (lockedMonth) {
    const nextMonth = addMonths(lockedMonth, 1);
    const isNextMonthDue =
      nextMonth <= getMonth(today) || runs.some(run => run.month === nextMonth);
    return isNextMonthDue ? nextMonth : lockedMonth;
  }
  const windowStartDate = addDays(today, -PAYROLL_WINDOW_DAYS);
  return (
    runs[0]?.month ??
    getMonth(
      windowStartDate > registrationDate ? windowStartDate : registrationDate,
    )
  );
}

/**
 * `isClosed`: `month` can no longer be run. `isOutOfOrder`: an earlier month must
 * be locked first. `openMonth`: the next month to lock, or null.
 */
export function getMonthConstraints(month, runs) {
  const latestLockedMonth = findLatestLockedMonth(runs);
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
