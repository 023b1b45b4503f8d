import {addDays} from '../common/dates.js';
import {findEffectiveEntry} from '../terms/history.js';
import {buildDayTerms} from './attendanceCalendar.js';

const HOURS_FIELDS = ['workStart', 'workEnd'];

/** The stored terms that a change of each field replaces. `start` and `end` always follow. */
const REPLACED_FIELDS = {
  workStart: HOURS_FIELDS,
  workEnd: HOURS_FIELDS,
  workDays: ['workDays'],
  graceMinutes: ['graceMinutes'],
  timeZone: [],
};

/**
 * Applies `fieldChanges` to the work dates with a punch that they cover: from the
 * date that HR gave, or, for an undated change on a first day, those before `today`.
 * Returns the `attendanceCalendar` and the `punches` to derive again.
 */
export function refreshStoredTerms(
  {attendanceCalendar, punches},
  fieldChanges,
  today,
) {
  const {zone, scheduleHistory, storedTerms} = attendanceCalendar;
  const listChanges = date =>
    fieldChanges.filter(
      ({field, effectiveDate, isDated}) =>
        field in REPLACED_FIELDS &&
        effectiveDate <= date &&
        (isDated || date < today),
    );

  function refreshTerms(date, terms) {
    const changes = listChanges(date);
    if (changes.length === 0) {
      return terms;
    }
    const schedule = findEffectiveEntry(scheduleHistory, date);
    const newValues = changes
      .flatMap(({field}) => REPLACED_FIELDS[field])
      .map(field => [field, schedule[field]]);
    return buildDayTerms(
      zone,
      {...terms, ...Object.fromEntries(newValues)},
      date,
    );
  }

  // The new hours of a date can also claim an "in" of the evening before it.
  const isCovered = ({workDate, kind}) =>
    listChanges(workDate).length > 0 ||
    (kind === 'in' && listChanges(addDays(workDate, 1)).length > 0);

  return {
    attendanceCalendar: {
      ...attendanceCalendar,
      storedTerms: Object.fromEntries(
        Object.entries(storedTerms).map(([date, terms]) => [
          date,
          refreshTerms(date, terms),
        ]),
      ),
    },
    punches: punches.map(punch =>
      isCovered(punch)
        ? {...punch, calendarDate: null}
        : keepWorkDate(punch, zone),
    ),
  };
}

// A punch without stored calendar fields would otherwise take those of the new terms.
function keepWorkDate(punch, zone) {
  const {calendarDate, workDate, timestamp} = punch;
  return calendarDate
    ? punch
    : {
        ...punch,
        calendarDate: zone.getDate(timestamp),
        scheduledDate: workDate,
      };
}
