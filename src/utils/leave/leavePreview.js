import {countDaysBetween} from '@tallyday/domain/common/dates';
import {formatCount} from '@tallyday/domain/common/format';
import {sumDecimals} from '@tallyday/domain/common/decimal';
import {addBookableDays} from '@tallyday/domain/leave/balances';
import {
  formatPossessive,
  MAX_LEAVE_RANGE_DAYS,
} from '@tallyday/domain/leave/leave';
import {
  listLeaveDays,
  sumLeaveDays,
  sumLeaveDaysByYear,
} from '@tallyday/domain/leave/leaveDays';

function describeDaysLeft({year, days, bookableDays}, suffix, ownerName) {
  const daysLeft = sumDecimals([bookableDays, -days]);
  return daysLeft < 0
    ? `${formatCount(-daysLeft, 'day')} over ${formatPossessive(ownerName)} ${year} balance`
    : `${formatCount(daysLeft, 'day')} left ${suffix}`;
}

/**
 * Returns the day count of `leave` as `total`, and the balance after approval as
 * `caption`. The second argument is the `leaveContext` of `findLeaveErrors`.
 */
export function describeLeaveTotal(leave, {workCalendar, balances, ownerName}) {
  if (
    countDaysBetween(leave.startDate, leave.endDate) >= MAX_LEAVE_RANGE_DAYS
  ) {
    return {caption: `At most ${MAX_LEAVE_RANGE_DAYS} days at a time`};
  }
  const leaveDays = listLeaveDays(leave, workCalendar);
  if (leaveDays.length === 0) {
    return {caption: 'No working day in these dates'};
  }
  const charges = sumLeaveDaysByYear(leaveDays);
  const oneYearSuffix = ownerName ? 'after this' : 'after approval';
  const balanceLines = addBookableDays(
    charges,
    balances,
    leave.leaveTypeId,
  ).map(charge =>
    describeDaysLeft(
      charge,
      charges.length > 1 ? `in ${charge.year}` : oneYearSuffix,
      ownerName,
    ),
  );
  return {
    total: formatCount(sumLeaveDays(leaveDays), 'day'),
    caption: balanceLines.join('\n') || 'Working days only',
  };
}
