import {countDaysBetween} from '@tallyday/domain/common/dates';
import {formatCount} from '@tallyday/domain/common/format';
import {
  calculateDaysLeft,
  countLeaveDays,
  countLeaveDaysByYear,
  MAX_LEAVE_RANGE_DAYS,
} from '@tallyday/domain/leave/leave';

function describeDaysLeft(leave, {year, days}, balances, suffix) {
  const balance = balances.find(
    item => item.leaveTypeId === leave.leaveTypeId && item.year === year,
  );
  const daysLeft = balance && calculateDaysLeft(balance, days);
  if (daysLeft == null) {
    return [];
  }
  return daysLeft < 0
    ? `${formatCount(-daysLeft, 'day')} over your ${year} balance`
    : `${formatCount(daysLeft, 'day')} left ${suffix}`;
}

/** Returns the day count of `leave` as `total`, and the balance after approval as `caption`. */
export function describeLeaveTotal(leave, workCalendar, balances) {
  if (
    countDaysBetween(leave.startDate, leave.endDate) >= MAX_LEAVE_RANGE_DAYS
  ) {
    return {caption: `At most ${MAX_LEAVE_RANGE_DAYS} days at a time`};
  }
  const charges = countLeaveDaysByYear(leave, workCalendar);
  if (charges.length === 0) {
    return {caption: 'No working day in these dates'};
  }
  const balanceLines = charges.flatMap(charge =>
    describeDaysLeft(
      leave,
      charge,
      balances,
      charges.length > 1 ? `in ${charge.year}` : 'after approval',
    ),
  );
  return {
    total: formatCount(countLeaveDays(leave, workCalendar), 'day'),
    caption: balanceLines.join('\n') || 'Working days only',
  };
}
