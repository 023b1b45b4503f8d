// Text for people to read, shared by screens, notifications and documents.
import Big from 'big.js';
import {minutesInHour} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {getMonth, getYear} from './dates.js';

const DATE_PATTERN = 'EEE, d MMM';

/** Formats `value` with thousands separators; it pads and never rounds. */
export function formatDecimal(value, minimumDigits = 0) {
  const [integerPart, fractionPart = ''] = Big(value).toFixed().split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  const paddedPart = fractionPart.padEnd(minimumDigits, '0');
  return paddedPart ? `${groupedPart}.${paddedPart}` : groupedPart;
}

/** Formats an amount or a rate: "RM 15.00", "RM 0.636". */
export function formatMoney(amount, {currencySymbol, currencyDigits}) {
  return `${currencySymbol} ${formatDecimal(amount, currencyDigits)}`;
}

/** "1 trip", "2.5 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatDecimal(count)} ${count === 1 ? singular : plural}`;
}

/** "2 h 14 min", "8 h", "5 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`: "Wed, 3 Jun". */
export function formatDate(date, pattern = DATE_PATTERN) {
  return format(new Date(`${date}T12:00:00`), pattern);
}

/** "Wednesday, 17 June". */
export function formatFullDate(date) {
  return formatDate(date, 'EEEE, d MMMM');
}

/** "17 Jun 2026". */
export function formatDateWithYear(date) {
  return formatDate(date, 'd MMM yyyy');
}

/** `formatDate`, with the year added when it differs from that of `today`. */
export function formatDateNear(date, today, pattern = DATE_PATTERN) {
  return formatDate(
    date,
    getYear(date) === getYear(today) ? pattern : `${pattern} yyyy`,
  );
}

/** "Mon, 22 Jun", "22–23 Jun", "30 Dec – 5 Jan 2027". Without `today`, no year shows. */
export function formatDateRange(startDate, endDate, today) {
  const formatPart = (date, pattern) =>
    formatDateNear(date, today ?? date, pattern);
  if (startDate === endDate) {
    return formatPart(startDate);
  }
  const endText = formatPart(endDate, 'd MMM');
  return getMonth(startDate) === getMonth(endDate)
    ? `${formatDate(startDate, 'd')}–${endText}`
    : `${formatPart(startDate, 'd MMM')} – ${endText}`;
}

/** "June 2026". */
export function formatMonth(month) {
  return formatDate(`${month}-01`, 'MMMM yyyy');
}

/** "June". */
export function formatMonthName(month) {
  return formatDate(`${month}-01`, 'MMMM');
}

/** Returns `HH:mm` of an API instant, which carries the company's offset. */
export function formatInstantTime(isoInstant) {
  return isoInstant.slice(11, 16);
}

/** Returns `YYYY-MM-DD` of an API instant. */
export function getInstantDate(isoInstant) {
  return isoInstant.slice(0, 10);
}

/** "Tue, 16 Jun, 15:20", with the year when it differs from that of an optional `today`. */
export function formatDateTime(isoInstant, today) {
  const date = getInstantDate(isoInstant);
  return `${formatDateNear(date, today ?? date)}, ${formatInstantTime(isoInstant)}`;
}

export function getFirstName(name) {
  return name.split(/\s/)[0];
}
