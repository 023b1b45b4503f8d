import {getSchedule} from '@tallyday/domain/attendance/attendanceCalendar';
import {getTodayRange} from '@tallyday/domain/attendance/clockState';
import {
  buildDay,
  buildToday,
  MISSING_PUNCH_DAY_COUNT,
} from '@tallyday/domain/attendance/day';
import {addDays, getYear, listDates} from '@tallyday/domain/common/dates';
import {hasReports} from '../access/access.repository.js';
import {isAdministrator} from '../access/policy.js';
import {presentDay, presentRecord} from '../attendance/attendance.schemas.js';
import {findTimesheet} from '../attendance/timesheets.repository.js';
import {listUtcOffsets} from '../attendance/utcOffsets.js';
import {summarizeToday} from '../dashboard/dashboard.service.js';
import {findLeaveBalances} from '../leave/leaveBalances.repository.js';
import {summarizeApprovalQueue} from '../approvals/approvals.repository.js';
import {findPersonalSummary} from './home.repository.js';

async function getOwnAttendance({database, actor, zone, today, now}) {
  const todayRange = getTodayRange(today);
  const range = {
    startDate: addDays(today, -MISSING_PUNCH_DAY_COUNT),
    endDate: todayRange.endDate,
  };
  const timesheet = await findTimesheet(
    database,
    actor.companyId,
    actor.id,
    range,
  );
  const {attendanceCalendar, punches, pendingCorrections} = timesheet;
  const day = buildToday(timesheet, +now);
  const incompleteDays = listDates(range.startDate, range.endDate)
    .map(date => buildDay(timesheet, date, +now))
    .filter(({missingPunchCount}) => missingPunchCount > 0)
    .reverse();
  // With these, an offline phone derives its next punch and previews a correction.
  const recentDates = new Set([
    ...incompleteDays.map(({date}) => date),
    ...listDates(addDays(today, -2), todayRange.endDate),
  ]);
  return {
    today: presentDay(day, zone),
    nextPunchKind: day.nextPunchKind,
    recentRecords: punches
      .filter(
        ({workDate}) => workDate !== day.date && recentDates.has(workDate),
      )
      .map(record => presentRecord(record, zone)),
    schedule: getSchedule(attendanceCalendar, day.date),
    scheduleHistory: [todayRange.startDate, today].map(effectiveDate => ({
      ...getSchedule(attendanceCalendar, effectiveDate),
      effectiveDate,
    })),
    utcOffsets: listUtcOffsets(zone, range),
    missingClockOutDates: incompleteDays
      .filter(({isMissingClockOut}) => isMissingClockOut)
      .map(({date}) => date),
    pendingCorrections,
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
      findPersonalSummary(context),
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
