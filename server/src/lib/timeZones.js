import {tzOffset} from '@date-fns/tz/tzOffset';
import {createZone} from '@tallyday/domain/zone';
import {millisecondsInDay} from 'date-fns/constants';

const MAX_MEMOIZED_DAYS = 4096;

const zones = new Map();

// An Intl lookup takes microseconds and a month view needs hundreds, so the
// offset is memoized for each UTC day in which it does not change.
function createOffsetLookup(timeZone) {
  const lookUpOffset = timestamp =>
    Math.round(tzOffset(timeZone, new Date(timestamp)));
  const offsetsByDay = new Map();
  return timestamp => {
    const dayIndex = Math.floor(timestamp / millisecondsInDay);
    if (!offsetsByDay.has(dayIndex)) {
      if (offsetsByDay.size === MAX_MEMOIZED_DAYS) {
        offsetsByDay.clear();
      }
      const startOffset = lookUpOffset(dayIndex * millisecondsInDay);
      const endOffset = lookUpOffset((dayIndex + 1) * millisecondsInDay);
      offsetsByDay.set(
        dayIndex,
        startOffset === endOffset ? startOffset : null,
      );
    }
    return offsetsByDay.get(dayIndex) ?? lookUpOffset(timestamp);
  };
}

/** Returns the conversions of `createZone` for an IANA `timeZone`. */
export function getZone(timeZone) {
  if (!zones.has(timeZone)) {
    zones.set(timeZone, createZone(createOffsetLookup(timeZone)));
  }
  return zones.get(timeZone);
}
