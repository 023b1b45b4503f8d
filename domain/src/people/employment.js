// A person's `employmentPeriods` and `accessGaps` are inclusive date ranges,
// `[{startDate, endDate}]` in order, of which the last may have a null `endDate`.
// An access gap lasts from a deactivation to the reactivation.
import {addDays} from '../common/dates.js';

function includesDate(ranges, date) {
  return ranges.some(
    ({startDate, endDate}) =>
      date >= startDate && (endDate === null || date <= endDate),
  );
}

/** Returns the first and the last day of employment, as `{joinDate, terminationDate}`. */
export function getEmploymentDates({employmentPeriods}) {
  return {
    joinDate: employmentPeriods[0].startDate,
    terminationDate: employmentPeriods.at(-1).endDate,
  };
}

export function isEmployedOn({employmentPeriods}, date) {
  return includesDate(employmentPeriods, date);
}

/** Returns the day on which someone who is not employed on `date` starts or returns, or null. */
export function findUpcomingStartDate(employee, date) {
  return isEmployedOn(employee, date)
    ? null
    : (employee.employmentPeriods.find(({startDate}) => startDate > date)
        ?.startDate ?? null);
}

/** Returns the `{lastDay, returnDate}` between each two consecutive `periods`. */
export function listEmploymentGaps(periods) {
  return periods.slice(1).map(({startDate}, index) => ({
    lastDay: periods[index].endDate,
    returnDate: startDate,
  }));
}

/** Attendance is tracked on employed dates from `addedDate` onward, outside access gaps. */
export function isTrackedOn(employee, date) {
  return (
    date >= employee.addedDate &&
    isEmployedOn(employee, date) &&
    !includesDate(employee.accessGaps, date)
  );
}

export function isDeactivated({accessGaps}) {
  return accessGaps.at(-1)?.endDate === null;
}

/** Whether access covers all of `date`, which is today or later. `hasAccessAt` adds the last shift. */
export function hasAccessOn(employee, date) {
  const {terminationDate} = getEmploymentDates(employee);
  return (
    !isDeactivated(employee) &&
    (terminationDate === null || date <= terminationDate)
  );
}

/** Returns the first date that only one of two lists of ranges includes, or null. */
export function findFirstDifferentDate(leftRanges, rightRanges) {
  const boundaries = [...leftRanges, ...rightRanges].flatMap(
    ({startDate, endDate}) =>
      endDate ? [startDate, addDays(endDate, 1)] : [startDate],
  );
  return (
    boundaries
      .sort()
      .find(
        date =>
          includesDate(leftRanges, date) !== includesDate(rightRanges, date),
      ) ?? null
  );
}
