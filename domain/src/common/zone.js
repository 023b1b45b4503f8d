import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {getEpochDay, getMinuteOfDay} from './dates.js';

function formatOffset(offsetMinutes) {
  const minutes = Math.abs(offsetMinutes);
  const hoursText = String(Math.floor(minutes / 60)).padStart(2, '0');
  const minutesText = String(minutes % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hoursText}:${minutesText}`;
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

  /** Returns the local `YYYY-MM-DDTHH:mm:ss.sss`. */
  const formatLocalDateTime = instant =>
    new Date(+instant + getOffset(+instant)).toISOString().slice(0, -1);

  return {
    getOffsetMinutes: instant => getOffsetMinutes(+instant),

    /** Returns the local `YYYY-MM-DD`. */
    getDate: instant => formatLocalDateTime(instant).slice(0, 10),

    /** Returns the local `HH:mm`. */
    getTime: instant => formatLocalDateTime(instant).slice(11, 16),

    /** Returns ISO 8601 with the local offset; a null `instant` stays null. */
    formatInstant(instant) {
      if (instant == null) {
        return null;
      }
      return (
        formatLocalDateTime(instant) + formatOffset(getOffsetMinutes(+instant))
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
