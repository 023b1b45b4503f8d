import {tzOffset} from '@date-fns/tz/tzOffset';
import {memoize} from '@tallyday/domain/common/memoize';
import {createZone} from '@tallyday/domain/common/zone';
import {
  EARLIEST_DATE,
  findEffectiveEntry,
} from '@tallyday/domain/terms/history';
import {millisecondsInDay} from 'date-fns/constants';

// An Intl lookup takes microseconds and a month view needs hundreds, so the
// offset is memoized for each UTC day in which it does not change.
function createOffsetLookup(timeZone) {
  const lookUpOffset = timestamp =>
    Math.round(tzOffset(timeZone, new Date(timestamp)));
  const getConstantOffset = memoize(epochDay => {
    const startOffset = lookUpOffset(epochDay * millisecondsInDay);
    const endOffset = lookUpOffset((epochDay + 1) * millisecondsInDay);
    return startOffset === endOffset ? startOffset : null;
  });
  return timestamp =>
    getConstantOffset(Math.floor(timestamp / millisecondsInDay)) ??
    lookUpOffset(timestamp);
}

/** Returns the conversions of `createZone` for an IANA `timeZone`. */
export const getZone = memoize(timeZone =>
  createZone(createOffsetLookup(timeZone)),
);

/** Returns the zone in which each instant has the time zone that the company had then. */
export function getCompanyZone(timeZoneHistory) {
  if (timeZoneHistory.length === 1) {
    return getZone(timeZoneHistory[0].value);
  }
  return createZone(timestamp => {
    const {value} = findEffectiveEntry(
      timeZoneHistory,
      EARLIEST_DATE,
      timestamp,
    );
    return getZone(value).getOffsetMinutes(timestamp);
  });
}
