// Requests that version 1.0.0 stored have a `body_hash` in this format, which
// cannot be migrated: an edited draft no longer holds the body of its first call.
import {hashText} from '../../lib/hash.js';

const FIELDS_BY_TYPE = {
  mileage: 'fromPlace toPlace km isRoundTrip odometerStart odometerEnd',
  leave: 'leaveTypeId startDate endDate halfDay halfDayPart',
  claim: 'categoryId amount uploadIds',
  overtime: 'startTime endTime endsNextDay',
};

/** `fields` are those of a draft, by their stored names, with `type` and `isDraft`. */
export function hashVersion1Fields(fields) {
  const entries = `type isDraft date reason ${FIELDS_BY_TYPE[fields.type]}`
    .split(' ')
    .sort()
    .filter(name => fields[name] != null)
    .map(name => [name, fields[name]]);
  return hashText(JSON.stringify(entries));
}
