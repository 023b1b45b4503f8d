import {getSchedule} from '@tallyday/domain/attendance/attendanceCalendar';
import {getTodayRange} from '@tallyday/domain/attendance/clockState';
import {
  buildToday,
  MISSING_PUNCH_DAY_COUNT,
} from '@tallyday/domain/attendance/day';
import {countTodayStatuses} from '@tallyday/domain/attendance/groupCounts';
import {COUNT_FIELD_BY_FILTER} from '@tallyday/domain/attendance/totals';
import {addDays} from '@tallyday/domain/common/dates';
import {findUpcomingStartDate} from '@tallyday/domain/people/employment';
import {buildPage} from '../../lib/pagination.js';
import {presentDay} from '../attendance/attendance.schemas.js';
import {findTimesheets} from '../attendance/timesheets.repository.js';
import {getTeamScope} from './dashboard.service.js';
import {findMissingPunchDates} from './exceptions.repository.js';
import {buildActiveEmployeeCondition} from './scope.repository.js';
import {findTodayGroups} from './today.repository.js';

// The dashboard's own groups decide, so a filter lists exactly the people counted.
async function findEmployeeIdsByStatus(context, scope, status) {
  const {today, now} = context;
  const {groups, holidayDates} = await findTodayGroups(context, scope, {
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
    upcomingStartDate: findUpcomingStartDate(
      timesheet.attendanceCalendar,
      day.date,
    ),
  };
}

export async function listTeam(context, {status, ...query}) {
  const {database, today} = context;
  const scope = await getTeamScope(context);
  const todayRange = getTodayRange(today);
  const missingDatesById = await findMissingPunchDates(context, scope, {
    startDate: addDays(today, -MISSING_PUNCH_DAY_COUNT),
    endDate: todayRange.endDate,
  });
  const employeeIds =
    status === 'missingPunch'
      ? [...missingDatesById.keys()]
      : status && (await findEmployeeIdsByStatus(context, scope, status));
  const timesheets = await findTimesheets(
    database,
    scope.companyId,
    {...query, condition: buildActiveEmployeeCondition(scope), employeeIds},
    todayRange,
  );
  const page = buildPage(
    timesheets,
    query.limit,
    ({name, id}) => [name, id],
    timesheet => ({
      ...presentTeamMember(timesheet, context),
      missingPunchDates: missingDatesById.get(timesheet.id) ?? [],
    }),
  );
  return {...page, missingPunchPeopleCount: missingDatesById.size};
}
