// Status counts over groups of people with equal facts. The cost depends on the
// number of groups, not on the `employeeCount` of each.
import {addDays} from '../dates.js';
import {getWorkDate} from './punches.js';
import {buildFacts, getStatus, isDue} from './status.js';
import {addStatusCount, createStatusCounts} from './totals.js';

/**
 * Counts the people of `groups` by their status on their own work date at `now`.
 * A group is `{calendar, employeeCount, arrivals, leaveParts, openSince}`. Both
 * arrays hold the previous, current and next calendar date, and `openSince` is
 * the open "in" of the previous date, or null.
 */
export function countTodayStatuses({groups, holidayDates}, today, now) {
  const dates = [addDays(today, -1), today, addDays(today, 1)];
  const counts = {headcount: 0, notClockedInCount: 0, ...createStatusCounts()};
  for (const group of groups) {
    const {calendar, employeeCount, openSince} = group;
    const openPunch =
      openSince === null
        ? null
        : {workDate: dates[0], kind: 'in', timestamp: openSince};
    const date = getWorkDate(calendar, now, openPunch);
    const dateIndex = dates.indexOf(date);
    const facts = buildFacts(calendar, date, {
      isHoliday: holidayDates.includes(date),
      arrival: group.arrivals[dateIndex],
      leavePart: group.leaveParts[dateIndex],
    });
    const status = getStatus(facts, now);
    addStatusCount(counts, status, employeeCount);
    counts.headcount += employeeCount;
    if (status === null && isDue(facts)) {
      counts.notClockedInCount += employeeCount;
    }
  }
  return counts;
}

/**
 * Returns the four status counts of `dates`, in total and as `dailyCounts`.
 * Everyone is first counted as having no punch and no leave; the days with a
 * punch, then those with leave, are moved to their status.
 *   cohorts      `{calendar, employeeCount, leaveGroups}`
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
  function addGroup(date, facts, employeeCount) {
    const status = getStatus(facts, now);
    addStatusCount(countsByDate.get(date), status, employeeCount);
    addStatusCount(totals, status, employeeCount);
  }
  function moveGroup(date, facts, changedFacts, employeeCount) {
    addGroup(date, facts, -employeeCount);
    addGroup(date, {...facts, ...changedFacts}, employeeCount);
  }

  for (const {calendar, employeeCount, leaveGroups} of cohorts) {
    const factsByDate = new Map();
    for (const date of dates) {
      const isHoliday = holidayDates.includes(date);
      const facts = buildFacts(calendar, date, {isHoliday});
      factsByDate.set(date, facts);
      addGroup(date, facts, employeeCount);
    }
    for (const [date, leavePart, arrival, leaveCount] of leaveGroups) {
      const facts = {...factsByDate.get(date), arrival};
      moveGroup(date, facts, {leavePart}, leaveCount);
    }
  }
  for (const {date, scheduledEnd, arrival, employeeCount} of punchGroups) {
    const isHoliday = holidayDates.includes(date);
    const facts = {arrival: null, scheduledEnd, leavePart: null, isHoliday};
    moveGroup(date, facts, {arrival}, employeeCount);
  }
  return {...totals, dailyCounts: [...countsByDate.values()]};
}
