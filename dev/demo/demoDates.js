import {addDays, getIsoWeekday} from '@tallyday/domain/common/dates';

/** Returns the first Monday on or after `date`. */
export function findNextMonday(date) {
  return addDays(date, (8 - getIsoWeekday(date)) % 7);
}

export function findFirstMonday(month) {
  return findNextMonday(`${month}-01`);
}
