import {z} from 'zod';
import {countDaysBetween} from '../common/dates.js';
import {formatCount, formatDate, formatDateWithYear} from '../common/format.js';
import {isEmployedOn} from '../people/employment.js';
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
import {addBookableDays} from './balances.js';
import {
  findOverlappingDay,
  HALF_DAY_PARTS,
  listLeaveDays,
  sumLeaveDaysByYear,
} from './leaveDays.js';

export const MAX_LEAVE_RANGE_DAYS = 366;
export const LEAVE_TYPE_MESSAGE = 'Choose a leave type from the list.';

const HALF_DAY_PART_MESSAGE = 'Choose the first or the second half of the day.';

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
    z.enum(HALF_DAY_PARTS, HALF_DAY_PART_MESSAGE),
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

function findTypeErrors({halfDay}, {leaveType}) {
  if (!leaveType) {
    return {leaveTypeId: LEAVE_TYPE_MESSAGE};
  }
  return halfDay && !leaveType.allowHalfDay
    ? {halfDay: `${leaveType.name} is taken in full days only.`}
    : null;
}

/** "your", or "Ravi’s" for the `ownerName` of leave that someone else enters. */
export function formatPossessive(ownerName) {
  return ownerName ? `${ownerName}’s` : 'your';
}

function findDateErrors(leaveDays, {employee, bookedDays, ownerName}) {
  if (leaveDays.length === 0) {
    return {
      startDate:
        'Choose at least one working day. Rest days and holidays need no leave.',
    };
  }
  const outsideDay = leaveDays.find(({date}) => !isEmployedOn(employee, date));
  if (outsideDay) {
    return {
      [outsideDay === leaveDays[0] ? 'startDate' : 'endDate']:
        `${formatDateWithYear(outsideDay.date)} is outside ${formatPossessive(ownerName)} dates of employment.`,
    };
  }
  const overlappingDay = findOverlappingDay(leaveDays, bookedDays);
  return overlappingDay
    ? {
        startDate: `This overlaps leave that ${ownerName ? `${ownerName} already has` : 'you already have'} on ${formatDate(overlappingDay.date)}.`,
      }
    : null;
}

function findBalanceErrors(leaveDays, {leaveType, balances, ownerName}) {
  const charge = addBookableDays(
    sumLeaveDaysByYear(leaveDays),
    balances,
    leaveType.id,
  ).find(({days, bookableDays}) => days > bookableDays);
  return charge
    ? {
        endDate: `This needs ${formatCount(charge.days, 'day')}, but ${formatPossessive(ownerName)} ${charge.year} balance for ${leaveType.name} is ${formatCount(Math.max(charge.bookableDays, 0), 'day')}.`,
      }
    : null;
}

function findAttachmentErrors({leaveType, attachmentCount}) {
  return leaveType.requiresAttachment && attachmentCount === 0
    ? {
        attachments: `${leaveType.name} needs a photo of a certificate or other proof.`,
      }
    : null;
}

/**
 * `leaveContext` has the chosen `leaveType`, if it exists, the `attachmentCount`, and the
 * owner's `workCalendar`, `employee`, `bookedDays` and `balances`, of any types
 * and years; a year that has no balance is not checked. `ownerName` is set if
 * someone else enters the leave.
 */
export function findLeaveErrors(leave, leaveContext) {
  const leaveDays = listLeaveDays(leave, leaveContext.workCalendar);
  return (
    findTypeErrors(leave, leaveContext) ??
    findDateErrors(leaveDays, leaveContext) ??
    findBalanceErrors(leaveDays, leaveContext) ??
    findAttachmentErrors(leaveContext)
  );
}

export function createLeaveSchema(leaveContext) {
  return addRules(leaveFieldsSchema, leave =>
    findLeaveErrors(leave, leaveContext),
  );
}

/** An `entitled` of null restores the leave type's `yearlyDays`. */
export const leaveEntitlementSchema = z.object({
  leaveTypeId: leaveTypeIdSchema,
  year: yearSchema,
  entitled: leaveDaysSchema.nullable(),
});
