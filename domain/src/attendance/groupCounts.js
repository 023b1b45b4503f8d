// Status counts over groups of people with equal status inputs. The cost depends on the
// number of groups, not on the `employeeCount` of each.
import {addDays} from '../common/dates.js';
import {getCurrentWorkDate} from './clockState.js';
import {buildStatusInput, getStatus, isDue} from './status.js';
import {addStatusCount, createStatusCounts} from './totals.js';

/**
 * Counts the people of `groups` by their status on their own work date at `now`.
 * A group has `attendanceCalendar`, `employeeCount`, the `clockedInDate` and `breakDate`
 * of `getCurrentWorkDate`, and `arrivals` and `leaveParts`, which hold the previous,
 * current and next calendar date.
 */
export function countTodayStatuses({groups, holidayDates}, today, now) {
  const dates = [addDays(today, -1), today, addDays(today, 1)];
  const counts = {
    headcount: 0,
    clockedInCount: 0,
    notClockedInCount: 0,
    ...createStatusCounts(),
  };
  for (const group of groups) {
    const {attendanceCalendar, employeeCount} = group;
    const date = getCurrentWorkDate(attendanceCalendar, group, {today, now});
    const dateIndex = dates.indexOf(date);
    const statusInput = buildStatusInput(attendanceCalendar, date, {
      isHoliday: holidayDates.includes(date),
      arrival: group.arrivals[dateIndex],
      leavePart: group.leaveParts[dateIndex],
    });
    const status = getStatus(statusInput, now);
    addStatusCount(counts, status, employeeCount);
    counts.headcount += employeeCount;
    if (group.clockedInDate) {
      counts.clockedInCount += employeeCount;
    }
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

/** Returns those of `dates` on which a person with no punch and no full day of leave is absent. */
export function listAbsenceDates(
  {attendanceCalendar, holidayDates},
  dates,
  now,
) {
  return dates.filter(date => {
    const isHoliday = holidayDates.includes(date);
    const statusInput = buildStatusInput(attendanceCalendar, date, {isHoliday});
    return getStatus(statusInput, now) === 'absent';
  });
}
