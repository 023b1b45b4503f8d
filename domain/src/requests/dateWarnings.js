import {countDaysBetween} from '../common/dates.js';
import {formatCount, formatDateWithYear} from '../common/format.js';

const MAX_SUBMISSION_DELAY_DAYS = 60;

export function buildLateSubmissionWarning(date, submissionDate) {
  const delayDays = countDaysBetween(date, submissionDate);
  return (
    delayDays > MAX_SUBMISSION_DELAY_DAYS && {
      code: 'late_submission',
      title: 'Sent late',
      label: `Sent ${formatCount(delayDays, 'day')} later`,
      message: `This is dated ${formatDateWithYear(date)}, ${formatCount(delayDays, 'day')} before it was submitted.`,
    }
  );
}

export function buildJoinDateWarning(date, joinDate) {
  return (
    date < joinDate && {
      code: 'before_join_date',
      title: 'Before the join date',
      label: 'Before joining',
      message: `This is dated ${formatDateWithYear(date)}, and the join date is ${formatDateWithYear(joinDate)}.`,
    }
  );
}
