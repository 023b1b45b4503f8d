// A `timesheet` is one person's data for a range of dates: their `calendar`,
// derived `punches` in time order, `holidays` as `{date, name}` and approved
// `leaveDays` as `{date, part, leaveTypeName, endDate}`.
import {addDays} from '../dates.js';
import {getCutOff} from './calendar.js';
import {getCurrentWorkDate, summarizePunches} from './punches.js';
import {
  buildFacts,
  classifyArrival,
  countMinutesAfterGrace,
  getStatus,
  isDue,
} from './status.js';

export function buildDay({calendar, punches, holidays, leaveDays}, date, now) {
  const records = punches.filter(punch => punch.workDate === date);
  const holiday = holidays.find(candidate => candidate.date === date);
  const leaveDay = leaveDays.find(candidate => candidate.date === date);
  const {firstIn, lastOut, openSince, workedMinutes, nextPunchKind} =
    summarizePunches(records);
  const facts = buildFacts(calendar, date, {
    isHoliday: holiday !== undefined,
    arrival: classifyArrival(calendar, date, firstIn),
    leavePart: leaveDay?.part,
  });
  const status = getStatus(facts, now);
  const effectiveLeave =
    facts.isHoliday || facts.scheduledEnd === null ? undefined : leaveDay;
  return {
    date,
    status,
    firstIn: calendar.zone.formatInstant(firstIn),
    lastOut: calendar.zone.formatInstant(lastOut),
    workedMinutes,
    lateMinutes:
      status === 'late'
        ? countMinutesAfterGrace(calendar, date, firstIn, facts.leavePart)
        : 0,
    isMissingClockOut:
      openSince !== null && now >= getCutOff(calendar, addDays(date, 1)),
    isDue: isDue(facts),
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
  const {calendar, punches} = timesheet;
  return buildDay(timesheet, getCurrentWorkDate(calendar, punches, now), now);
}
