import {addDays, getYear} from '../common/dates.js';
import {dateSchema, MAX_YEAR, MIN_YEAR} from '../common/validation.js';
import {getCellText, quoteCell} from './cellText.js';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SERIAL_NUMBER_EPOCH = '1899-12-30';

// A two-digit year is the latest one that is at most this far ahead.
const MAX_YEARS_AHEAD = 10;

const TIME_SUFFIX = /(t|,? )\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

function listDateParts(cell) {
  return (
    getCellText(cell)
      .normalize('NFKC')
      .toLowerCase()
      .replace(TIME_SUFFIX, '')
      .replace(WEEKDAY_PREFIX, '')
      .replace(/(\d)(st|nd|rd|th)( of)?/, '$1')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
      .match(/\d+|[a-z]+/g) ?? []
  );
}

/** Returns the date, or null if the parts do not name a valid one. */
function buildDate(yearText, month, day, today) {
  const latestYear = getYear(today) + MAX_YEARS_AHEAD;
  const year =
    yearText.length === 2
      ? latestYear - ((latestYear - Number(yearText)) % 100)
      : yearText;
  const date = [year, month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return dateSchema.safeParse(date).success ? date : null;
}

function findMonthNumber(part) {
  return part.length < 3
    ? 0
    : MONTH_NAMES.findIndex(name => name.startsWith(part)) + 1;
}

/** Returns `{dmy, mdy}`: the date that `cell` is in each order, or null. */
function getDateReadings(cell, today) {
  const parts = listDateParts(cell);
  const createReadings = date => ({dmy: date, mdy: date});
  if (/^\d{5}( \d+)?$/.test(parts.join(' '))) {
    const date = addDays(SERIAL_NUMBER_EPOCH, Number(parts[0]));
    return getDateReadings(date, today);
  }
  if (parts.length !== 3) {
    return createReadings(null);
  }
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) {
    const month = findMonthNumber(second) || second;
    return createReadings(buildDate(first, month, third, today));
  }
  const monthName = [first, second].find(findMonthNumber);
  if (monthName) {
    const day = monthName === first ? second : first;
    return createReadings(
      buildDate(third, findMonthNumber(monthName), day, today),
    );
  }
  return {
    dmy: buildDate(third, second, first, today),
    mdy: buildDate(third, first, second, today),
  };
}

/**
 * Returns `parseDate(cell)` for a column of `cells`. A date that is valid in one
 * order only settles the column's; otherwise `dateOrder` does. If neither does,
 * `ambiguousDate` is an example to ask about: `{text, dmy, mdy}`.
 */
export function createDateParser(cells, {dateOrder, today}) {
  const readingsByText = new Map(
    cells.map(cell => [getCellText(cell), getDateReadings(cell, today)]),
  );
  const fileOrders = new Set();
  let example = null;
  for (const [text, {dmy, mdy}] of readingsByText) {
    if (dmy !== mdy && dmy && mdy) {
      example ??= {text, dmy, mdy};
    } else if (dmy !== mdy) {
      fileOrders.add(dmy ? 'dmy' : 'mdy');
    }
  }
  const [order = dateOrder] = fileOrders;

  function parseDate(cell) {
    const readings = readingsByText.get(getCellText(cell));
    const dates = [...new Set(Object.values(readings).filter(Boolean))];
    if (dates.length === 0) {
      return {
        error: `${quoteCell(cell)} is not a date from ${MIN_YEAR} to ${MAX_YEAR}. Write it like 2021-02-23.`,
      };
    }
    if (dates.length === 1) {
      return {value: dates[0]};
    }
    return fileOrders.size > 1
      ? {
          error: `${quoteCell(cell)} can be two dates, because the file has both days and months first. Write it like 2021-02-23.`,
        }
      : {value: readings[order]};
  }

  return {parseDate, ambiguousDate: order ? null : example};
}
