import {listAbsenceDates} from '@tallyday/domain/attendance/groupCounts';
import {
  getMonth,
  getMonthRange,
  listDates,
} from '@tallyday/domain/common/dates';
import {buildPage} from '../../lib/pagination.js';
import {getTeamScope} from './dashboard.service.js';
import {
  findCohorts,
  findExceptions,
  summarizeExceptions,
} from './exceptions.repository.js';

export const EXCEPTION_KINDS = ['absence', 'missingPunch', 'workedLeave'];

/** Returns the `source` of the exception queries. */
export async function loadExceptionSource({database, now}, scope, range) {
  const dates = listDates(range.startDate, range.endDate);
  const cohorts = await findCohorts(database, scope, range);
  const cohortDates = cohorts.map(cohort => ({
    cohortKey: cohort.cohortKey,
    dates: listAbsenceDates(cohort, dates, +now),
  }));
  return {scope, range, now, cohortDates};
}

/** Maps each kind to its count in a result of `summarizeExceptions`. */
export function getExceptionCounts(summaries) {
  return Object.fromEntries(
    EXCEPTION_KINDS.map(kind => [
      kind,
      summaries.find(summary => summary.kind === kind)?.count ?? 0,
    ]),
  );
}

export async function listExceptions(context, query) {
  const {database, today} = context;
  const {month = getMonth(today), limit} = query;
  const scope = await getTeamScope(context);
  const source = await loadExceptionSource(
    context,
    scope,
    getMonthRange(month),
  );
  const [rows, summaries] = await Promise.all([
    findExceptions(database, source, query),
    summarizeExceptions(database, source),
  ]);
  return {
    ...buildPage(rows, limit, row => [
      row.employeeName,
      row.employeeId,
      row.date,
      row.kind,
    ]),
    counts: getExceptionCounts(summaries),
  };
}
