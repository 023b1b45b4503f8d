// Status counts over groups of people with equal status inputs. The cost depends on the
// number of groups, not on the `employeeCount` of each.
import {addDays} from '../common/dates.js';
import {getWorkDate} from './punches.js';
import {buildStatusInput, getStatus, isDue} from './status.js';
import {addStatusCount, createStatusCounts} from './totals.js';

/**
 * Counts the people of `groups` by their status on their own work date at `now`.
 * A group is `{attendanceCalendar, employeeCount, arrivals, leaveParts, openSince}`. Both
 * arrays hold the previous, current and next calendar date, and `openSince` is
 * the open "in" of the previous date, or null.
 */
export function countTodayStatuses({groups, holidayDates}, today, now) {
  const dates = [addDays(today, -1), today, addDays(today, 1)];
  const counts = {headcount: 0, notClockedInCount: 0, ...createStatusCounts()};
  for (const group of groups) {
    const {attendanceCalendar, employeeCount, openSince} = group;
    const openPunch =
      openSince === null
        ? null
        : {workDate: dates[0], kind: 'in', timestamp: openSince};
    const date = getWorkDate(attendanceCalendar, now, openPunch);
    const dateIndex = dates.indexOf(date);
    const statusInput = buildStatusInput(attendanceCalendar, date, {
      isHoliday: holidayDates.includes(date),
      arrival: group.arrivals[dateIndex],
      leavePart: group.leaveParts[dateIndex],
    });
    const status = getStatus(statusInput, now);
    addStatusCount(counts, status, employeeCount);
    counts.headcount += employeeCount;
    if (status === null && isDue(statusInput)) {
      counts.notClockedInCount += employeeCount;
    }
  }
  return counts;
}

/**
 * Returns the four status counts of `dates`, in total and as `dailyCounts`.
 * Everyone is first counted as having no punch and no leave; the days with a
 * punch, then those with leave, are moved to their status.
 *   cohorts      `{attendanceCalendar, employeeCount, leaveGroups}`
 *   punchGroups  `{date, scheduledEnd, arrival, employeeCount}`
 *   leaveGroups  `[date, leavePart, arrival, employeeCount]`
 */
export function countDailyStatuses(
  {cohorts, punchGroups, holidayDates},
  dates,
  now,
) {
  const totals = createStatusCounts();
  const countsByDate = new Map(
    dates.map(date => [date, {date, ...createStatusCounts()}]),
  );
  function addGroup(date, statusInput, employeeCount) {
    const status = getStatus(statusInput, now);
    addStatusCount(countsByDate.get(date), status, employeeCount);
    addStatusCount(totals, status, employeeCount);
  }
  function moveGroup(date, statusInput, changedFields, employeeCount) {
    addGroup(date, statusInput, -employeeCount);
    addGroup(date, {...statusInput, ...changedFields}, employeeCount);
  }

  for (const {attendanceCalendar, employeeCount, leaveGroups} of cohorts) {
    const statusInputsByDate = new Map();
    for (const date of dates) {
      const isHoliday = holidayDates.includes(date);
      const statusInput = buildStatusInput(attendanceCalendar, date, {
        isHoliday,
      });
      statusInputsByDate.set(date, statusInput);
      addGroup(date, statusInput, employeeCount);
    }
    for (const [date, leavePart, arrival, leaveCount] of leaveGroups) {
      const statusInput = {...statusInputsByDate.get(date), arrival};
      moveGroup(date, statusInput, {leavePart}, leaveCount);
    }
  }
  for (const {date, scheduledEnd, arrival, employeeCount} of punchGroups) {
    const isHoliday = holidayDates.includes(date);
    const statusInput = {
      arrival: null,
      scheduledEnd,
      leavePart: null,
      isHoliday,
    };
    moveGroup(date, statusInput, {arrival}, employeeCount);
  }
  return {...totals, dailyCounts: [...countsByDate.values()]};
}
