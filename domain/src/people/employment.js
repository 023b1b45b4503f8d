import {addDays} from '../common/dates.js';

/** `employmentGaps` are the inclusive date ranges between two employments. */
export function isEmployedOn(
  {joinDate, terminationDate, employmentGaps},
  date,
) {
  return (
    date >= joinDate &&
    (terminationDate === null || date <= terminationDate) &&
    !employmentGaps.some(gap => date >= gap.startDate && date <= gap.endDate)
  );
}

/** Attendance is tracked on employed dates from `addedDate` onward. */
export function isTrackedOn(employee, date) {
  return date >= employee.addedDate && isEmployedOn(employee, date);
}

/** Returns the `employmentGaps` of a former employee who returns on `returnDate`. */
export function appendEmploymentGap(
  {terminationDate, employmentGaps},
  returnDate,
) {
  const startDate = addDays(terminationDate, 1);
  const endDate = addDays(returnDate, -1);
  return startDate <= endDate
    ? [...employmentGaps, {startDate, endDate}]
    : employmentGaps;
}
