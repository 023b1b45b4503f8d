import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInDay,
} from 'date-fns/constants';
import {formatEpochDay, getEpochDay, getMinuteOfDay} from './dates.js';
import {memoize} from './memoize.js';

const formatMinuteOfDay = memoize(minute =>
  new Date(minute * millisecondsInMinute).toISOString().slice(11, 16),
);

const formatOffset = memoize(
  minutes => (minutes < 0 ? '-' : '+') + formatMinuteOfDay(Math.abs(minutes)),
);

const formatSecond = memoize(second => `:${String(second).padStart(2, '0')}.`);

const formatMillisecond = memoize(value => String(value).padStart(3, '0'));

function getRemainder(value, divisor) {
  return value - Math.floor(value / divisor) * divisor;
}

function formatLocalDate(epochMinute) {
  return formatEpochDay(Math.floor(epochMinute / minutesInDay));
}

function formatLocalTime(epochMinute) {
  return formatMinuteOfDay(getRemainder(epochMinute, minutesInDay));
}

/**
 * Creates the conversions between instants and a company's local time.
 * `getOffsetMinutes(timestamp)` returns the UTC offset: the server passes a
 * time zone lookup, and the app the last offset that it received.
 * An `instant` is a Date or a timestamp in milliseconds.
 */
export function createZone(getOffsetMinutes) {
  const getOffset = timestamp =>
    getOffsetMinutes(timestamp) * millisecondsInMinute;
  const getLocalMinute = instant =>
    Math.floor(instant / millisecondsInMinute) + getOffsetMinutes(+instant);

  return {
    getOffsetMinutes: instant => getOffsetMinutes(+instant),

    /** Returns the local `YYYY-MM-DD`. */
    getDate: instant => formatLocalDate(getLocalMinute(instant)),

    /** Returns the local `HH:mm`. */
    getTime: instant => formatLocalTime(getLocalMinute(instant)),

    /** Returns ISO 8601 with the local offset; a null `instant` stays null. */
    formatInstant(instant) {
      if (instant == null) {
        return null;
      }
      const timestamp = +instant;
      const offsetMinutes = getOffsetMinutes(timestamp);
      const minute =
        Math.floor(timestamp / millisecondsInMinute) + offsetMinutes;
      const milliseconds = getRemainder(timestamp, millisecondsInMinute);
      return (
        formatLocalDate(minute) +
        'T' +
        formatLocalTime(minute) +
        formatSecond(Math.floor(milliseconds / millisecondsInSecond)) +
        formatMillisecond(milliseconds % millisecondsInSecond) +
        formatOffset(offsetMinutes)
      );
    },

    /**
     * Returns the timestamp of a local `date` and `time`. A time that a
     * daylight-saving change repeats resolves to its first occurrence, and a
     * skipped time moves forward by the length of the gap.
     */
    getTimestamp(date, time) {
      const localTimestamp =
        getEpochDay(date) * millisecondsInDay +
        getMinuteOfDay(time) * millisecondsInMinute;
      const offsets = [
        getOffset(localTimestamp - millisecondsInDay),
        getOffset(localTimestamp + millisecondsInDay),
      ];
      const matchingOffset = offsets.find(
        offset => getOffset(localTimestamp - offset) === offset,
      );
      return localTimestamp - (matchingOffset ?? offsets[0]);
    },
  };
}
