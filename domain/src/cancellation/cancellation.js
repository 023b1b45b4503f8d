// A cancellation takes back its `target`, an approved request, or the part of it in a `range`.
import {z} from 'zod';
import {isInRange, listDates} from '../common/dates.js';
import {formatDateRange} from '../common/format.js';
import {
  createTextSchema,
  dateSchema,
  MAX_NOTE_LENGTH,
} from '../common/validation.js';

export const cancellationRangeSchema = z.object({
  startDate: dateSchema.nullish(),
  endDate: dateSchema.nullish(),
});

export const cancellationSchema = cancellationRangeSchema.extend({
  reason: createTextSchema(MAX_NOTE_LENGTH, 'Say why this is cancelled.'),
});

/** Returns the dates of a stored request or a response as `{startDate, endDate}`. */
export function getRequestRange({date, endDate}) {
  return {startDate: date, endDate: endDate ?? date};
}

/** A date that `input` omits is that end of `target`. */
export function resolveRange(target, input) {
  const {startDate, endDate} = getRequestRange(target);
  return {
    startDate: input.startDate ?? startDate,
    endDate: input.endDate ?? endDate,
  };
}

export function findRangeErrors(target, range) {
  const targetRange = getRequestRange(target);
  const field = ['startDate', 'endDate'].find(
    name => !isInRange(targetRange, range[name]),
  );
  if (field) {
    return {
      [field]: `Choose a date of this request: ${formatDateRange(targetRange.startDate, targetRange.endDate)}.`,
    };
  }
  return range.endDate < range.startDate
    ? {endDate: 'Choose a last day on or after the first day.'}
    : null;
}

export function areRangesOverlapping(left, right) {
  return left.startDate <= right.endDate && right.startDate <= left.endDate;
}

/** Returns the dates of `range`, working or not, that `target` was not shortened by. */
export function listRemainingDates(target, range = getRequestRange(target)) {
  return listDates(range.startDate, range.endDate).filter(
    date => !target.cancelledRanges?.some(item => isInRange(item, date)),
  );
}

/**
 * Whether cancelling `range`, which holds `days` of `target`, leaves nothing of it.
 * A request that the calendar has left without days is cancelled only as a whole.
 */
export function isWholeRequest(target, range, days) {
  return days > 0
    ? days === target.days
    : listRemainingDates(target).every(date => isInRange(range, date));
}
