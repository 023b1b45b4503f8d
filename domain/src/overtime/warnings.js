import {
  excludeVoided,
  getEpochMinute,
  summarizePunches,
} from '../attendance/punches.js';
import {addDays} from '../common/dates.js';
import {formatDate, formatDuration} from '../common/format.js';
import {getScheduledInterval} from '../schedules/schedule.js';
import {isWorkingDate} from '../schedules/workCalendar.js';
import {getOvertimeInterval} from './overtime.js';

const MAX_UNCLOCKED_MINUTES = 30;

/** Returns the dates whose shifts can overlap overtime that starts on `date`. */
function listAdjacentDates(date) {
  return [addDays(date, -1), date, addDays(date, 1)];
}

function buildScheduleWarning(overtime, {zone, workCalendar}) {
  const {start, end} = getOvertimeInterval(overtime, zone);
  const overlappingDate = listAdjacentDates(overtime.date).find(date => {
    const shift = getScheduledInterval(
      zone,
      workCalendar.getSchedule(date),
      date,
    );
    return (
      isWorkingDate(workCalendar, date) &&
      start < shift.end &&
      end > shift.start
    );
  });
  if (!overlappingDate) {
    return null;
  }
  const {workStart, workEnd} = workCalendar.getSchedule(overlappingDate);
  return {
    code: 'within_schedule',
    title: 'Inside working hours',
    label: 'In working hours',
    message: `This overlaps the normal hours of ${formatDate(overlappingDate)}, ${workStart}–${workEnd}.`,
  };
}

/** Counts the minutes of an interval that the paired `punches` of one work date cover. */
function countClockedMinutes(punches, {start, end}) {
  const {openPunch, unpairedPunches} = summarizePunches(punches);
  const ignoredPunches = [openPunch, ...unpairedPunches];
  return excludeVoided(punches)
    .filter(punch => !punch.isDuplicate && !ignoredPunches.includes(punch))
    .reduce((total, {kind, timestamp}) => {
      const minute = getEpochMinute(Math.min(Math.max(timestamp, start), end));
      return kind === 'out' ? total + minute : total - minute;
    }, 0);
}

function buildUnclockedWarning(overtime, {zone, punches}) {
  const listPunches = date => punches.filter(({workDate}) => workDate === date);
  const {lastOut} = summarizePunches(listPunches(overtime.date));
  const interval = getOvertimeInterval(overtime, zone);
  const unclockedMinutes = listAdjacentDates(overtime.date).reduce(
    (total, date) => total - countClockedMinutes(listPunches(date), interval),
    getEpochMinute(interval.end) - getEpochMinute(interval.start),
  );
  return (
    lastOut !== null &&
    unclockedMinutes > MAX_UNCLOCKED_MINUTES && {
      code: 'overtime_exceeds_punches',
      title: 'More than was clocked',
      label: `${formatDuration(unclockedMinutes)} not clocked`,
      message: `${formatDuration(unclockedMinutes)} of this is outside that day's punches. The last clock-out was at ${zone.getTime(lastOut)}.`,
    }
  );
}

/**
 * `punches` are the sorted, derived punches of `listAdjacentDates`: overtime that
 * extends a night shift has a later date than that shift's punches.
 */
export function listOvertimeWarnings(overtime, {zone, workCalendar, punches}) {
  return [
    buildScheduleWarning(overtime, {zone, workCalendar}),
    buildUnclockedWarning(overtime, {zone, punches}),
  ].filter(Boolean);
}
