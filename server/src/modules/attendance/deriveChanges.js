import {getScheduledEnd} from '@tallyday/domain/attendance/attendanceCalendar';
import {
  derivePunches,
  excludeVoided,
} from '@tallyday/domain/attendance/punches';
import {classifyArrival} from '@tallyday/domain/attendance/status';

// Only a log's preceding punch has a `firstIn`: that of its work date.
function groupTimesByDate(punches) {
  const timesByDate = new Map();
  for (const {workDate, kind, timestamp, firstIn = timestamp} of punches) {
    timesByDate.set(workDate, {
      firstIn: timesByDate.get(workDate)?.firstIn ?? firstIn,
      openSince: kind === 'in' ? timestamp : null,
    });
  }
  return timesByDate;
}

/**
 * Derives a punch log, with `newPunch` added if given. Returns that punch as
 * `derivedPunch`, the stored `changedPunches` whose work date or kind differs,
 * the `changedDays` to store and the `emptyDays` to delete.
 */
export function deriveChanges(log, newPunch) {
  const {employeeId, attendanceCalendar, precedingPunch, punches} = log;
  const storedPunches = new Map(punches.map(punch => [punch.id, punch]));
  const derivedPunches = derivePunches(
    attendanceCalendar,
    newPunch ? [...punches, newPunch] : punches,
    precedingPunch,
  );
  const changedPunches = derivedPunches.filter(({id, workDate, kind}) => {
    const stored = storedPunches.get(id);
    return stored && (stored.workDate !== workDate || stored.kind !== kind);
  });

  const timesByDate = groupTimesByDate(
    excludeVoided(
      precedingPunch ? [precedingPunch, ...derivedPunches] : derivedPunches,
    ),
  );
  const affectedDates = new Set(
    [...punches, ...derivedPunches].map(punch => punch.workDate),
  );
  const changedDays = [];
  const emptyDays = [];
  for (const date of affectedDates) {
    const times = timesByDate.get(date);
    if (times) {
      changedDays.push({
        employeeId,
        date,
        arrival: classifyArrival(attendanceCalendar, date, times.firstIn),
        scheduledEnd: getScheduledEnd(attendanceCalendar, date),
        ...times,
      });
    } else {
      emptyDays.push({employeeId, date});
    }
  }
  const derivedPunch = derivedPunches.find(({id}) => id === newPunch?.id);
  return {derivedPunch, changedPunches, changedDays, emptyDays};
}
