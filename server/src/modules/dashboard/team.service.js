import {getSchedule} from '@tallyday/domain/attendance/attendanceCalendar';
import {buildToday, getTodayRange} from '@tallyday/domain/attendance/day';
import {countTodayStatuses} from '@tallyday/domain/attendance/groupCounts';
import {COUNT_FIELD_BY_FILTER} from '@tallyday/domain/attendance/totals';
import {buildPage} from '../../lib/pagination.js';
import {presentDay} from '../attendance/attendance.schemas.js';
import {findTimesheets} from '../attendance/timesheets.repository.js';
import {getTeamScope} from './dashboard.service.js';
import {findTodayGroups} from './today.repository.js';

// The dashboard's own groups decide, so a filter lists exactly the people counted.
async function findEmployeeIdsByStatus({database, today, now}, scope, status) {
  const {groups, holidayDates} = await findTodayGroups(database, scope, {
    today,
    now,
    includeIds: true,
  });
  return groups.flatMap(group => {
    const counts = countTodayStatuses(
      {groups: [group], holidayDates},
      today,
      +now,
    );
    return counts[COUNT_FIELD_BY_FILTER[status]] > 0 ? group.employeeIds : [];
  });
}

function presentTeamMember(timesheet, {zone, now}) {
  const day = buildToday(timesheet, +now);
  return {
    id: timesheet.id,
    name: timesheet.name,
    today: presentDay(day, zone),
    workStart: getSchedule(timesheet.attendanceCalendar, day.date).workStart,
    isDueToday: day.isDue,
    leaveEndDate: day.leaveEndDate,
  };
}

export async function listTeam(context, {status, ...query}) {
  const scope = await getTeamScope(context);
  const employeeIds =
    status && (await findEmployeeIdsByStatus(context, scope, status));
  const timesheets = await findTimesheets(
    context.database,
    scope.companyId,
    {...query, supervisorId: scope.supervisorId, employeeIds},
    getTodayRange(context.today),
  );
  return buildPage(
    timesheets,
    query.limit,
    ({name, id}) => [name, id],
    timesheet => presentTeamMember(timesheet, context),
  );
}
