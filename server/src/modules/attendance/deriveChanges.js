import {
  getDayTerms,
  getDueInterval,
} from '@tallyday/domain/attendance/attendanceCalendar';
import {summarizeWorkDate} from '@tallyday/domain/attendance/day';
import {derivePunches} from '@tallyday/domain/attendance/derivation';
import {excludeVoided} from '@tallyday/domain/attendance/punches';
import {classifyArrival} from '@tallyday/domain/attendance/status';

const DERIVED_FIELDS = [
  'workDate',
  'kind',
  'isDuplicate',
  'calendarDate',
  'scheduledDate',
];

/** Returns the `attendance_day` row of `date`. Its `arrival` is null if it has no punch. */
function buildStoredDay({employeeId, attendanceCalendar}, punches, date) {
  const summary = summarizeWorkDate(attendanceCalendar, punches, date);
  return {
    employeeId,
    date,
    terms: getDayTerms(attendanceCalendar, date),
    arrival: classifyArrival(attendanceCalendar, date, summary),
    // The dashboard subtracts this day from a count that knows no stored terms.
    scheduledEnd: getDueInterval({...attendanceCalendar, storedTerms: {}}, date)
      ?.end,
    firstIn: summary.firstIn,
    lastPunchTime: excludeVoided(summary.records).at(-1)?.timestamp,
    openSince: summary.openPunch?.timestamp,
    openUntil: summary.openUntil,
    workedMinutes: summary.workedMinutes,
    unpairedCount: summary.unpairedPunches.length,
  };
}

/**
 * Derives a punch log, with `newPunch` added if given. Returns that punch as
 * `derivedPunch`, the stored `changedPunches` whose derived fields differ,
 * the `changedDays` to store and the `emptyDays` to delete.
 */
export function deriveChanges(log, newPunch) {
  const {attendanceCalendar, punches, startTimestamp} = log;
  const storedPunches = new Map(punches.map(punch => [punch.id, punch]));
  const derivedPunches = derivePunches(
    attendanceCalendar,
    newPunch ? [...punches, newPunch] : punches,
    startTimestamp,
  );
  const changedPunches = derivedPunches.filter(punch => {
    const stored = storedPunches.get(punch.id);
    return stored && DERIVED_FIELDS.some(name => stored[name] !== punch[name]);
  });

  const precedingPunch = excludeVoided(derivedPunches).findLast(
    punch => punch.timestamp < startTimestamp,
  );
  const affectedDates = new Set(
    [...punches, ...derivedPunches]
      .filter(
        punch =>
          punch.timestamp >= startTimestamp ||
          (punch === precedingPunch && punch.kind === 'in'),
      )
      .map(punch => punch.workDate),
  );
  const days = [...affectedDates].map(date =>
    buildStoredDay(log, derivedPunches, date),
  );
  return {
    derivedPunch: derivedPunches.find(({id}) => id === newPunch?.id),
    changedPunches,
    changedDays: days.filter(day => day.arrival !== null),
    emptyDays: days.filter(day => day.arrival === null),
  };
}
