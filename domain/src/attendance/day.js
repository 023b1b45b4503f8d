// A `timesheet` is one person's data for a range of dates: their `attendanceCalendar`,
// sorted, derived `punches`, `holidays` as `{date, name}` and approved
// `leaveDays` as `{date, part, leaveTypeName, endDate}`.
import {millisecondsInDay} from 'date-fns/constants';
import {addDays} from '../common/dates.js';
import {sumLeaveDays} from '../leave/leaveDays.js';
import {CUT_OFF_LEAD_MS, getDayTerms} from './attendanceCalendar.js';
import {getClockState} from './clockState.js';
import {MAX_OPEN_INTERVAL_MS} from './derivation.js';
import {summarizePunches} from './punches.js';
import {
  buildStatusInput,
  classifyArrival,
  countMinutesAfterGrace,
  getStatus,
  isDue,
} from './status.js';

/** Home and Team list the missing punches of this many days. */
export const MISSING_PUNCH_DAY_COUNT = 14;

// A clock-out is missing once another work date has a later punch, or once the
// usual start of the next date has come and the button no longer says Clock out.
function getOpenUntil(attendanceCalendar, punches, {timestamp, workDate}) {
  const {zone} = attendanceCalendar;
  const {start} = getDayTerms(attendanceCalendar, workDate);
  const nextPunch = punches.find(
    punch =>
      punch.timestamp > timestamp &&
      punch.workDate !== workDate &&
      !punch.isVoided,
  );
  return Math.min(
    nextPunch?.timestamp ?? Infinity,
    Math.max(
      start + millisecondsInDay - CUT_OFF_LEAD_MS,
      timestamp + MAX_OPEN_INTERVAL_MS,
      zone.getTimestamp(addDays(zone.getDate(timestamp), 1), '00:00'),
    ),
  );
}

/**
 * Returns the `records` of `date` among `punches`, their `summarizePunches`, and
 * `openUntil`: the timestamp from which `openPunch` lacks its clock-out, or null.
 */
export function summarizeWorkDate(attendanceCalendar, punches, date) {
  const records = punches.filter(punch => punch.workDate === date);
  const summary = summarizePunches(records);
  const openUntil =
    summary.openPunch &&
    getOpenUntil(attendanceCalendar, punches, summary.openPunch);
  return {records, openUntil, ...summary};
}

/** Returns the punches of a `summarizeWorkDate` result whose counterpart is missing at `now`. */
export function listIncompletePunches(summary, now) {
  const {unpairedPunches, openPunch, openUntil} = summary;
  return openPunch && now >= openUntil
    ? [...unpairedPunches, openPunch]
    : unpairedPunches;
}

export function buildDay(
  {attendanceCalendar, punches, holidays, leaveDays},
  date,
  now,
) {
  const holiday = holidays.find(candidate => candidate.date === date);
  const leaveDay = leaveDays.find(candidate => candidate.date === date);
  const summary = summarizeWorkDate(attendanceCalendar, punches, date);
  const {records, firstIn, lastOut, workedMinutes} = summary;
  const incompletePunches = listIncompletePunches(summary, now);
  const statusInput = buildStatusInput(attendanceCalendar, date, {
    isHoliday: holiday !== undefined,
    arrival: classifyArrival(attendanceCalendar, date, summary),
    leavePart: leaveDay?.part,
  });
  const status = getStatus(statusInput, now);
  const effectiveLeave =
    statusInput.isHoliday || statusInput.scheduledEnd === null
      ? undefined
      : leaveDay;
  return {
    date,
    status,
    firstIn: attendanceCalendar.zone.formatInstant(firstIn),
    lastOut: attendanceCalendar.zone.formatInstant(lastOut),
    workedMinutes,
    lateMinutes:
      status === 'late'
        ? countMinutesAfterGrace(
            attendanceCalendar,
            date,
            firstIn,
            statusInput.leavePart,
          )
        : 0,
    isMissingClockOut: incompletePunches.some(punch => punch.kind === 'in'),
    missingPunchCount: incompletePunches.length,
    isDue: isDue(statusInput),
    holidayName: holiday?.name ?? null,
    leaveTypeName: effectiveLeave?.leaveTypeName ?? null,
    leavePart: effectiveLeave?.part ?? null,
    leaveDays: effectiveLeave ? sumLeaveDays([effectiveLeave]) : 0,
    leaveEndDate: effectiveLeave?.endDate ?? null,
    records,
  };
}

/** Adds `nextPunchKind` to the current day. `timesheet` must cover the dates of `getTodayRange`. */
export function buildToday(timesheet, now) {
  const {attendanceCalendar, punches} = timesheet;
  const {date, nextPunchKind} = getClockState(attendanceCalendar, punches, now);
  return {...buildDay(timesheet, date, now), nextPunchKind};
}
