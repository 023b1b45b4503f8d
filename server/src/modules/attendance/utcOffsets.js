import {addDays, listDates} from '@tallyday/domain/common/dates';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

// A punch can lie a day outside its work date, and `zone.getTimestamp` reads the
// offset a day either side of that.
const MARGIN_DAY_COUNT = 3;

const TRANSITION_PRECISION_MS = 15 * millisecondsInMinute;

/** Returns each offset of `zone` around a range of dates, with the instant it applies from. */
export function listUtcOffsets(zone, {startDate, endDate}) {
  const dayStarts = listDates(
    addDays(startDate, -MARGIN_DAY_COUNT),
    addDays(endDate, MARGIN_DAY_COUNT),
  ).map(date => Date.parse(date));
  const transitions = [dayStarts[0]];
  let offsetMinutes = zone.getOffsetMinutes(dayStarts[0]);
  for (let timestamp of dayStarts) {
    if (
      zone.getOffsetMinutes(timestamp + millisecondsInDay) !== offsetMinutes
    ) {
      while (zone.getOffsetMinutes(timestamp) === offsetMinutes) {
        timestamp += TRANSITION_PRECISION_MS;
      }
      transitions.push(timestamp);
      offsetMinutes = zone.getOffsetMinutes(timestamp);
    }
  }
  return transitions.map(timestamp => ({
    startTime: zone.formatInstant(timestamp),
    offsetMinutes: zone.getOffsetMinutes(timestamp),
  }));
}
