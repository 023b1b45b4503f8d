import {millisecondsInDay} from 'date-fns/constants';

/** An approver is reminded of requests that have waited longer than this. */
export const REMINDER_DAY_COUNT = 1;

/** HR sees who has requests that have waited longer than this. */
export const OVERDUE_DAY_COUNT = 3;

/** A request submitted before the returned Date has waited over `dayCount` days at `now`. */
export function getWaitingCutoff(now, dayCount) {
  return new Date(now - dayCount * millisecondsInDay);
}
