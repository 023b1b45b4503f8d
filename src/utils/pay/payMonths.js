import {addDays, getMonth} from '@tallyday/domain/common/dates';
import {getLockConstraints} from '@tallyday/domain/pay/lockOrder';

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
    const {openMonth, isClosed} = getMonthConstraints(
      getMonth(today),
      runs,
      today,
    );
    const isOpenMonthDue =
      !isClosed || runs.some(run => run.month === openMonth);
    return isOpenMonthDue ? openMonth : lockedMonth;
  }
  const windowStartDate = addDays(today, -PAYROLL_WINDOW_DAYS);
  return (
    runs[0]?.month ??
    getMonth(
      windowStartDate > registrationDate ? windowStartDate : registrationDate,
    )
  );
}

/** `getLockConstraints` for `runs`, which is ordered latest month first. */
export function getMonthConstraints(month, runs, today) {
  return getLockConstraints(month, {
    latestLockedMonth: findLatestLockedMonth(runs),
    draftMonths: runs
      .filter(run => run.status === 'draft')
      .map(run => run.month),
    today,
  });
}
