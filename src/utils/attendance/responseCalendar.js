import {createZone} from '@tallyday/domain/common/zone';

/** Builds the `attendanceCalendar` of a `GET /attendance` or `GET /home` response. */
export function buildResponseCalendar({utcOffsets, scheduleHistory}) {
  const findOffset = timestamp =>
    utcOffsets.findLast(({startTime}) => Date.parse(startTime) <= timestamp) ??
    utcOffsets[0];
  return {
    zone: createZone(timestamp => findOffset(timestamp).offsetMinutes),
    scheduleHistory,
  };
}
