/** Indexed by ISO weekday minus 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** "Mon–Fri", "Mon, Wed, Sat", for sorted ISO weekdays. */
export function formatWorkDays(workDays) {
  const names = workDays.map(weekday => WEEKDAY_NAMES[weekday - 1].slice(0, 3));
  const isRange =
    names.length > 2 && workDays.at(-1) - workDays[0] === names.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
