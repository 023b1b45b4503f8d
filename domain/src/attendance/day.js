// A `timesheet` is one person's data for a range of dates: their `attendanceCalendar`,
// derived `punches` in time order, `holidays` as `{date, name}` and approved
// `leaveDays` as `{date, part, leaveTypeName, endDate}`.
import {addDays} from '../common/dates.js';
import {getCutOff} from './attendanceCalendar.js';
import {getCurrentWorkDate, summarizePunches} from './punches.js';
import {
  buildStatusInput,
  classifyArrival,
  countMinutesAfterGrace,
  getStatus,
  isDue,
} from './status.js';

export function buildDay(
  {attendanceCalendar, punches, holidays, leaveDays},
  date,
  now,
) {
  const records = punches.filter(punch => punch.workDate === date);
  const holiday = holidays.find(candidate => candidate.date === date);
  const leaveDay = leaveDays.find(candidate => candidate.date === date);
  const {firstIn, lastOut, openSince, workedMinutes, nextPunchKind} =
    summarizePunches(records);
  const statusInput = buildStatusInput(attendanceCalendar, date, {
    isHoliday: holiday !== undefined,
    arrival: classifyArrival(attendanceCalendar, date, firstIn),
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
    isMissingClockOut:
      openSince !== null &&
      now >= getCutOff(attendanceCalendar, addDays(date, 1)),
    isDue: isDue(statusInput),
    nextPunchKind,
    holidayName: holiday?.name ?? null,
    leaveTypeName: effectiveLeave?.leaveTypeName ?? null,
    leavePart: effectiveLeave?.part ?? null,
    leaveEndDate: effectiveLeave?.endDate ?? null,
    records,
  };
}

/** Returns the range of dates that can be a person's work date on the calendar date `today`. */
export function getTodayRange(today) {
  return {startDate: addDays(today, -1), endDate: addDays(today, 1)};
}

/** `timesheet` must cover the dates of `getTodayRange`. */
export function buildToday(timesheet, now) {
  const {attendanceCalendar, punches} = timesheet;
  return buildDay(
    timesheet,
    getCurrentWorkDate(attendanceCalendar, punches, now),
    now,
  );
}
