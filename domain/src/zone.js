import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';
import {formatUtcDate, getMinuteOfDay, padDigits} from './dates.js';

function formatOffset(offsetMinutes) {
  const magnitude = Math.abs(offsetMinutes);
  const hours = Math.floor(magnitude / minutesInHour);
  return `${offsetMinutes < 0 ? '-' : '+'}${padDigits(hours)}:${padDigits(magnitude % minutesInHour)}`;
}

function formatUtcTime(timestamp) {
  const date = new Date(timestamp);
  return `${padDigits(date.getUTCHours())}:${padDigits(date.getUTCMinutes())}:${padDigits(date.getUTCSeconds())}.${padDigits(date.getUTCMilliseconds(), 3)}`;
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
  const shiftToLocal = instant => +instant + getOffset(+instant);

  return {
    getOffsetMinutes: instant => getOffsetMinutes(+instant),

    /** Returns the local `YYYY-MM-DD`. */
    getDate: instant => formatUtcDate(shiftToLocal(instant)),

    /** Returns the local `HH:mm`. */
    getTime: instant => formatUtcTime(shiftToLocal(instant)).slice(0, 5),

    /** Returns ISO 8601 with the local offset; a null `instant` stays null. */
    formatInstant(instant) {
      if (instant == null) {
        return null;
      }
      const localTimestamp = shiftToLocal(instant);
      const offsetMinutes = (localTimestamp - instant) / millisecondsInMinute;
      return `${formatUtcDate(localTimestamp)}T${formatUtcTime(localTimestamp)}${formatOffset(offsetMinutes)}`;
    },

    /**
     * Returns the timestamp of a local `date` and `time`. A time that a
     * daylight-saving change repeats resolves to its first occurrence, and a
     * skipped time moves forward by the length of the gap.
     */
    getTimestamp(date, time) {
      const localTimestamp =
        Date.parse(date) + getMinuteOfDay(time) * millisecondsInMinute;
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
