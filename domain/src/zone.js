import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';
import {getMinuteOfDay} from './dates.js';

function formatOffset(offsetMinutes) {
  const magnitude = Math.abs(offsetMinutes);
  const hours = String(Math.floor(magnitude / minutesInHour)).padStart(2, '0');
  const minutes = String(magnitude % minutesInHour).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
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
  const formatLocal = instant =>
    new Date(+instant + getOffset(+instant)).toISOString();

  return {
    getOffsetMinutes: instant => getOffsetMinutes(+instant),

    /** Returns the local `YYYY-MM-DD`. */
    getDate: instant => formatLocal(instant).slice(0, 10),

    /** Returns the local `HH:mm`. */
    getTime: instant => formatLocal(instant).slice(11, 16),

    /** Returns ISO 8601 with the local offset; a null `instant` stays null. */
    formatInstant: instant =>
      instant == null
        ? null
        : formatLocal(instant).slice(0, -1) +
          formatOffset(getOffsetMinutes(+instant)),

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
