import {buildDay} from '@tallyday/domain/attendance/day';
import {
  getMonth,
  getMonthRange,
  listDates,
} from '@tallyday/domain/common/dates';
import {canCorrectPunches, requireVisibleEmployee} from '../access/policy.js';
import {presentDay} from './attendance.schemas.js';
import {findTimesheet} from './timesheets.repository.js';
import {listUtcOffsets} from './utcOffsets.js';

export async function getAttendanceMonth(
  {database, actor, zone, now, today},
  {month = getMonth(today), employeeId = actor.id},
) {
  const range = getMonthRange(month);
  const timesheet = requireVisibleEmployee(
    actor,
    await findTimesheet(database, actor.companyId, employeeId, range),
  );
  return {
    month,
    employeeName: timesheet.name,
    canCorrect: canCorrectPunches(actor, timesheet),
    utcOffsets: listUtcOffsets(zone, range),
    scheduleHistory: timesheet.attendanceCalendar.scheduleHistory,
    pendingCorrections: timesheet.pendingCorrections,
    attendanceDays: listDates(range.startDate, range.endDate).map(date =>
      presentDay(buildDay(timesheet, date, +now), zone),
    ),
  };
}
