import {sortPunches} from '@tallyday/domain/attendance/punches';
import {canViewRequestDay} from '../access/policy.js';
import {punchListSchema} from './attendance.schemas.js';
import {findRequestPunches} from './requestEvidence.repository.js';

export const DAY_PUNCH_FIELDS = {dayPunches: punchListSchema.optional()};

/**
 * Returns the `DAY_PUNCH_FIELDS` of the detail of `request`: the times, but not the
 * places, of its date's punches. They are omitted where no punch is to be expected.
 */
export async function loadDayPunches({database, actor, zone, today}, request) {
  if (request.status === 'draft' || !canViewRequestDay(actor, request)) {
    return {};
  }
  const {punches, hasRecentPunch} = await findRequestPunches(database, request);
  const isPunchExpected = hasRecentPunch && request.date <= today;
  if (punches.length === 0 && !isPunchExpected) {
    return {};
  }
  return {
    dayPunches: sortPunches(punches)
      .filter(punch => !punch.isDuplicate)
      .map(({kind, timestamp}) => ({
        kind,
        deviceTime: zone.formatInstant(timestamp),
      })),
  };
}
