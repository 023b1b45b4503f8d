import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {formatEpochDay, getEpochDay, getMinuteOfDay} from './dates.js';

function padNumber(value, digitCount = 2) {
  return String(value).padStart(digitCount, '0');
}

function formatOffset(offsetMinutes) {
  const minutes = Math.abs(offsetMinutes);
  return `${offsetMinutes < 0 ? '-' : '+'}${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

function formatUtcDate(date) {
  return formatEpochDay(Math.floor(date.getTime() / millisecondsInDay));
}

function formatUtcTime(date) {
  return `${padNumber(date.getUTCHours())}:${padNumber(date.getUTCMinutes())}`;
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

  /** Returns a Date whose UTC fields are the local ones of `instant`. */
  const shiftToLocalTime = instant => new Date(+instant + getOffset(+instant));

  return {
    getOffsetMinutes: instant => getOffsetMinutes(+instant),

    /** Returns the local `YYYY-MM-DD`. */
    getDate: instant => formatUtcDate(shiftToLocalTime(instant)),

    /** Returns the local `HH:mm`. */
    getTime: instant => formatUtcTime(shiftToLocalTime(instant)),

    /** Returns ISO 8601 with the local offset; a null `instant` stays null. */
    formatInstant(instant) {
      if (instant == null) {
        return null;
      }
      const local = shiftToLocalTime(instant);
      const seconds = `${padNumber(local.getUTCSeconds())}.${padNumber(local.getUTCMilliseconds(), 3)}`;
      return `${formatUtcDate(local)}T${formatUtcTime(local)}:${seconds}${formatOffset(getOffsetMinutes(+instant))}`;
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
