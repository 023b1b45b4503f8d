import {listIncompletePunches, summarizeWorkDate} from './day.js';
import {excludeVoided} from './punches.js';

/** Returns what a correction shows of `date`: the punches that count, and their result. */
export function previewDay(attendanceCalendar, punches, date, now) {
  const summary = summarizeWorkDate(attendanceCalendar, punches, date);
  return {
    date,
    punches: excludeVoided(summary.records)
      .filter(punch => !punch.isDuplicate)
      .map(({kind, timestamp}) => ({
        kind,
        deviceTime: attendanceCalendar.zone.formatInstant(timestamp),
      })),
    workedMinutes: summary.workedMinutes,
    missingPunchCount: listIncompletePunches(summary, now).length,
  };
}

/** Previews each date that has a proposed punch in `newPunches`, or differs there from `timesheet`. */
export function previewChangedDays(timesheet, newPunches, now) {
  const {attendanceCalendar, punches} = timesheet;
  const dates = new Set(
    [...punches, ...newPunches].map(punch => punch.workDate),
  );
  const isChanged = day =>
    newPunches.some(punch => punch.isProposed && punch.workDate === day.date) ||
    JSON.stringify(day.punches) !==
      JSON.stringify(
        previewDay(attendanceCalendar, punches, day.date, now).punches,
      );
  return [...dates]
    .sort()
    .map(date => previewDay(attendanceCalendar, newPunches, date, now))
    .filter(isChanged);
}
