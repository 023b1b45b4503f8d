import {millisecondsInHour} from 'date-fns/constants';
import {z} from 'zod';
import {addDays} from '../common/dates.js';
import {formatDateNear} from '../common/format.js';
import {
  addRules,
  createOptionalSchema,
  optionalFlagSchema,
  optionalNoteSchema,
  createTextSchema,
  dateSchema,
  MAX_NOTE_LENGTH,
  timeSchema,
} from '../common/validation.js';
import {getDayKind} from '../schedules/workCalendar.js';
import {getTerm} from '../terms/terms.js';

export const MAX_OVERTIME_HOURS = 12;

export const MULTIPLIER_SETTINGS = {
  weekday: 'otMultiplierWeekday',
  restDay: 'otMultiplierRestDay',
  holiday: 'otMultiplierHoliday',
};

/** Returns the `start` and `end` timestamps of the entered times. */
export function getOvertimeInterval(
  {date, startTime, endTime, endsNextDay},
  zone,
) {
  return {
    start: zone.getTimestamp(date, startTime),
    end: zone.getTimestamp(endsNextDay ? addDays(date, 1) : date, endTime),
  };
}

/** Returns `{hours, isCapped}`: the elapsed time, rounded down to half an hour. */
export function calculateOvertimeHours({start, end}) {
  const elapsedHours = Math.max(end - start, 0) / millisecondsInHour;
  return {
    hours: Math.min(Math.floor(elapsedHours * 2) / 2, MAX_OVERTIME_HOURS),
    isCapped: elapsedHours > MAX_OVERTIME_HOURS,
  };
}

/** Returns the multiplier of the current kind of `date`. Overtime that is not yet submitted has no `termsVersion`. */
export function getOvertimeMultiplier(
  {date, termsVersion},
  {companyTerms, workCalendar},
) {
  const field = MULTIPLIER_SETTINGS[getDayKind(workCalendar, date)];
  return getTerm(companyTerms, field, date, termsVersion);
}

export const overtimeDraftSchema = z.object({
  date: createOptionalSchema(dateSchema),
  startTime: createOptionalSchema(timeSchema),
  endTime: createOptionalSchema(timeSchema),
  endsNextDay: optionalFlagSchema,
  reason: optionalNoteSchema,
});

export const overtimeFieldsSchema = overtimeDraftSchema.extend({
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  reason: createTextSchema(MAX_NOTE_LENGTH, 'Say what you worked on.'),
});

export function findOvertimeErrors(overtime, {zone}) {
  const interval = getOvertimeInterval(overtime, zone);
  if (interval.end <= interval.start) {
    return {
      endTime:
        'Choose an end after the start, or mark that it ends the next day.',
    };
  }
  return calculateOvertimeHours(interval).hours === 0
    ? {endTime: 'Overtime must be at least 30 minutes.'}
    : null;
}

export function createOvertimeSchema(options) {
  return addRules(overtimeFieldsSchema, overtime =>
    findOvertimeErrors(overtime, options),
  );
}

/** "Tue, 2 Jun, 18:00–20:00". */
export function formatOvertimePeriod({date, startTime, endTime}, today) {
  return `${formatDateNear(date, today)}, ${startTime}–${endTime}`;
}
