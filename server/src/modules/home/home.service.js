import {getSchedule} from '@tallyday/domain/attendance/attendanceCalendar';
import {
  buildDay,
  buildToday,
  getTodayRange,
} from '@tallyday/domain/attendance/day';
import {addDays, getYear, listDates} from '@tallyday/domain/common/dates';
import {hasReports} from '../access/access.repository.js';
import {isAdministrator} from '../access/policy.js';
import {presentDay} from '../attendance/attendance.schemas.js';
import {findTimesheet} from '../attendance/timesheets.repository.js';
import {summarizeToday} from '../dashboard/dashboard.service.js';
import {findLeaveBalances} from '../leave/leaveBalances.repository.js';
import {summarizeApprovalQueue} from '../approvals/approvals.repository.js';
import {findPersonalSummary} from './home.repository.js';

const RECENT_DAY_COUNT = 14;

async function getOwnAttendance({database, actor, zone, today, now}) {
  const todayRange = getTodayRange(today);
  const startDate = addDays(today, -RECENT_DAY_COUNT);
  const timesheet = await findTimesheet(database, actor.companyId, actor.id, {
    startDate,
    endDate: todayRange.endDate,
  });
  const day = buildToday(timesheet, +now);
  return {
    today: presentDay(day, zone),
    nextPunchKind: day.nextPunchKind,
    schedule: getSchedule(timesheet.attendanceCalendar, day.date),
    scheduleHistory: [todayRange.startDate, today].map(effectiveDate => ({
      ...getSchedule(timesheet.attendanceCalendar, effectiveDate),
      effectiveDate,
    })),
    missingClockOutDates: listDates(startDate, today)
      .filter(date => buildDay(timesheet, date, +now).isMissingClockOut)
      .reverse(),
  };
}

async function getSupervisorPresence({database, actor, today, now}) {
  if (actor.supervisorId === null) {
    return null;
  }
  const timesheet = await findTimesheet(
    database,
    actor.companyId,
    actor.supervisorId,
    getTodayRange(today),
  );
  const isPresent = buildToday(timesheet, +now).nextPunchKind === 'out';
  return {id: timesheet.id, name: timesheet.name, isPresent};
}

async function getTeamSummary(context) {
  const {database, actor} = context;
  const {companyId, id} = actor;
  if (isAdministrator(actor)) {
    return summarizeToday(context, {companyId, supervisorId: null});
  }
  return (await hasReports(database, companyId, id))
    ? summarizeToday(context, {companyId, supervisorId: id})
    : null;
}

export async function getHome(context) {
  const {database, actor, zone, today} = context;
  const [attendance, summary, leaveBalances, queue, supervisor, team] =
    await Promise.all([
      getOwnAttendance(context),
      findPersonalSummary(database, actor.companyId, actor.id),
      findLeaveBalances(database, actor.companyId, actor.id, getYear(today)),
      summarizeApprovalQueue(context, 'assigned'),
      getSupervisorPresence(context),
      getTeamSummary(context),
    ]);
  return {
    leaveBalances,
    ...attendance,
    ...summary,
    pendingApprovalCount: queue.totalCount,
    oldestPendingApprovalAt: zone.formatInstant(queue.oldestSubmittedAt),
    supervisor,
    team,
    peopleCount: isAdministrator(actor) ? team.headcount : null,
  };
}
