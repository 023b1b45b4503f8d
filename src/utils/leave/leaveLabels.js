import {listRemainingDates} from '@tallyday/domain/cancellation/cancellation';
import {addDays} from '@tallyday/domain/common/dates';
import {
  formatDateRange,
  formatDecimal,
  getFirstName,
} from '@tallyday/domain/common/format';
import {joinDetails} from '../common/text';

export const HALF_DAY_LABELS = {first: 'First half', second: 'Second half'};

export function describeCarryOver({year, carriedOver, spentNextYear}) {
  return joinDetails(
    carriedOver > 0 &&
      `${formatDecimal(carriedOver)} carried over from ${year - 1}`,
    spentNextYear > 0 &&
      `${formatDecimal(spentNextYear)} carried to ${year + 1} and booked`,
  );
}

export function formatRanges(ranges, today) {
  return ranges
    .map(({startDate, endDate}) =>
      formatDateRange(startDate, endDate ?? startDate, today),
    )
    .join(' and ');
}

/** Formats the dates of `leave` without those that it was shortened by. */
export function formatRemainingDates(leave, today) {
  if (!leave.cancelledRanges) {
    return formatRanges([leave], today);
  }
  const dates = listRemainingDates(leave);
  const listEdges = offset =>
    dates.filter(date => !dates.includes(addDays(date, offset)));
  const endDates = listEdges(1);
  return formatRanges(
    listEdges(-1).map((startDate, index) => ({
      startDate,
      endDate: endDates[index],
    })),
    today,
  );
}

/** "Omar", "Omar and Mei", "Omar and 2 others". */
export function formatFirstNames(names) {
  return names.length > 2
    ? `${getFirstName(names[0])} and ${names.length - 1} others`
    : names.map(getFirstName).join(' and ');
}

export function describeAlsoOff(names) {
  return `${formatFirstNames(names)} ${names.length > 1 ? 'are' : 'is'} also off`;
}
