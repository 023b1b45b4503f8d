import {formatDate} from '../common/format.js';
import {getStatus} from './status.js';

/** The warning applies from its `startTimestamp`, at which `date` becomes an absence. */
export function buildAbsenceWarning(date, statusInput) {
  const {scheduledEnd, leavePart} = statusInput;
  return (
    getStatus(statusInput, scheduledEnd) === 'absent' && {
      code: 'absent_on_date',
      title: 'Absent that day',
      label: 'Absent that day',
      message: `There is no punch on ${formatDate(date)}, which was ${leavePart ? 'half a' : 'a'} working day.`,
      startTimestamp: scheduledEnd,
    }
  );
}
