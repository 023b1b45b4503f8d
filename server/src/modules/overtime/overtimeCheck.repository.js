import {sortPunches} from '@tallyday/domain/attendance/punches';
import {listOvertimeWarnings} from '@tallyday/domain/overtime/warnings';
import {createWorkCalendar} from '@tallyday/domain/schedules/workCalendar';
import sql from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';
import {
  ATTENDANCE_CALENDAR,
  parseAttendanceCalendar,
} from '../attendance/attendanceCalendar.repository.js';
import {selectSubjectPunches} from '../attendance/requestEvidence.repository.js';

/** Compares overtime with the schedule and the punches; see requests/warnings.service.js. */
export const overtimeCheck = {
  columns: sql`${listColumns('subject', ['startTime', 'endTime', 'endsNextDay'])},
    ${ATTENDANCE_CALENDAR} AS "attendanceCalendar", ${selectSubjectPunches(1)} AS punches,
    ARRAY(
      SELECT date FROM holiday WHERE company_id = company.id AND date BETWEEN subject.date - 1 AND subject.date + 1
    ) AS "holidayDates"`,
  listWarnings(input, {zone}) {
    const workCalendar = createWorkCalendar({
      scheduleHistory: parseAttendanceCalendar(input).scheduleHistory,
      holidayDates: input.holidayDates,
    });
    const punches = sortPunches(input.punches);
    return listOvertimeWarnings(input, {zone, workCalendar, punches});
  },
};
