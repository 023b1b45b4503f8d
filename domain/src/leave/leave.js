import Big from 'big.js';
import {z} from 'zod';
import {countDaysBetween, getYear, listDates} from '../common/dates.js';
import {formatCount} from '../common/format.js';
import {leaveDaysSchema} from '../settings/settings.js';
import {
  addRules,
  createOptionalSchema,
  optionalFlagSchema,
  optionalNoteSchema,
  createIdSchema,
  dateSchema,
  yearSchema,
} from '../common/validation.js';
import {isWorkingDate} from '../schedules/workCalendar.js';

export const MAX_LEAVE_RANGE_DAYS = 366;
/** The days that one half of a date takes from a balance. */
export const HALF_DAY_LENGTH = 0.5;
export const LEAVE_TYPE_MESSAGE = 'Choose a leave type from the list.';

const HALF_DAY_PART_MESSAGE = 'Choose the first or the second half of the day.';

/** Returns the working dates of the range, which are those that leave takes. */
export function listLeaveDates({startDate, endDate}, workCalendar) {
  return listDates(startDate, endDate).filter(date =>
    isWorkingDate(workCalendar, date),
  );
}

/** Returns `{year, days}` for each year that `leave` is charged to, in order. */
export function countLeaveDaysByYear(leave, workCalendar) {
  const daysByYear = new Map();
  for (const year of listLeaveDates(leave, workCalendar).map(getYear)) {
    daysByYear.set(
      year,
      (daysByYear.get(year) ?? 0) + (leave.halfDay ? HALF_DAY_LENGTH : 1),
    );
  }
  return Array.from(daysByYear, ([year, days]) => ({year, days}));
}

export function countLeaveDays(leave, workCalendar) {
  return countLeaveDaysByYear(leave, workCalendar).reduce(
    (total, {days}) => total + days,
    0,
  );
}

/** Returns the days left in a balance after `days` more; null means no limit. */
export function calculateDaysLeft({available}, days) {
  return available === null ? null : Big(available).minus(days).toNumber();
}

/** Returns the field errors if `days` exceed one year's `balance`, else null. */
function findBalanceErrors(balance, days) {
  const {name, year, available} = balance;
  if (available === null || days <= available) {
    return null;
  }
  return {
    endDate: `This needs ${formatCount(days, 'day')}, but your ${year} balance for ${name} is ${formatCount(Math.max(available, 0), 'day')}.`,
  };
}

function findRangeErrors({startDate, endDate, halfDay, halfDayPart}) {
  if (endDate < startDate) {
    return {endDate: 'Choose an end date on or after the start date.'};
  }
  if (countDaysBetween(startDate, endDate) >= MAX_LEAVE_RANGE_DAYS) {
    return {
      endDate: `One request can cover at most ${MAX_LEAVE_RANGE_DAYS} days.`,
    };
  }
  if (halfDay && startDate !== endDate) {
    return {halfDay: 'A half day starts and ends on the same date.'};
  }
  return halfDay && !halfDayPart ? {halfDayPart: HALF_DAY_PART_MESSAGE} : null;
}

const leaveTypeIdSchema = createIdSchema(LEAVE_TYPE_MESSAGE);

export const leaveDraftSchema = z.object({
  leaveTypeId: createOptionalSchema(leaveTypeIdSchema),
  startDate: createOptionalSchema(dateSchema),
  endDate: createOptionalSchema(dateSchema),
  halfDay: optionalFlagSchema,
  halfDayPart: createOptionalSchema(
    z.enum(['first', 'second'], HALF_DAY_PART_MESSAGE),
  ),
  reason: optionalNoteSchema,
});

/** The checks of a submission that depend on nothing else. */
export const leaveFieldsSchema = addRules(
  leaveDraftSchema.extend({
    leaveTypeId: leaveTypeIdSchema,
    startDate: dateSchema,
    endDate: dateSchema,
  }),
  findRangeErrors,
).transform(leave => (leave.halfDay ? leave : {...leave, halfDayPart: null}));

/**
 * `leaveType` is the chosen one, if it exists. `balances` are the person's, of
 * any types and years; a year that has none is not checked.
 */
export function findLeaveErrors(leave, {leaveType, workCalendar, balances}) {
  if (!leaveType) {
    return {leaveTypeId: LEAVE_TYPE_MESSAGE};
  }
  if (leave.halfDay && !leaveType.allowHalfDay) {
    return {halfDay: `${leaveType.name} is taken in full days only.`};
  }
  const charges = countLeaveDaysByYear(leave, workCalendar);
  if (charges.length === 0) {
    return {
      startDate:
        'Choose at least one working day. Rest days and holidays need no leave.',
    };
  }
  return charges
    .flatMap(({year, days}) =>
      balances
        .filter(item => item.leaveTypeId === leaveType.id)
        .filter(item => item.year === year)
        .map(balance => findBalanceErrors(balance, days)),
    )
    .find(Boolean);
}

export function createLeaveSchema(options) {
  return addRules(leaveFieldsSchema, leave => findLeaveErrors(leave, options));
}

/** An `entitled` of null restores the leave type's `yearlyDays`. */
export const leaveEntitlementSchema = z.object({
  leaveTypeId: leaveTypeIdSchema,
  year: yearSchema,
  entitled: leaveDaysSchema.nullable(),
});
