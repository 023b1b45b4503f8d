import {getMonth, getMonthRange} from '@tallyday/domain/common/dates';
import {
  formatInstantTime,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {EXPORT_PAGE_SIZE} from '../../lib/csv.js';
import {findTimesheets} from '../attendance/timesheets.repository.js';
import {getTeamScope} from './dashboard.service.js';
import {buildReportCondition} from './report.repository.js';
import {addReportDays} from './report.service.js';

// In the shortest month, this many people fill a page of `sendCsv`.
const PEOPLE_PER_PAGE = Math.ceil(EXPORT_PAGE_SIZE / 28);

const STATUS_LABELS = {
  present: 'Present',
  late: 'Late',
  absent: 'Absent',
  leave: 'Leave',
  holiday: 'Holiday',
};

function formatStatus({status, leavePart}) {
  return status === 'absent' && leavePart
    ? 'Absent half day'
    : STATUS_LABELS[status];
}

// With its date, because a night shift ends on the next one.
function formatLocalTime(instant) {
  return instant && `${getInstantDate(instant)} ${formatInstantTime(instant)}`;
}

const COLUMNS = {
  Employee: (day, person) => person.name,
  'Staff number': (day, person) => person.staffNumber,
  Date: day => day.date,
  Status: formatStatus,
  'First in': day => formatLocalTime(day.firstIn),
  'Last out': day => formatLocalTime(day.lastOut),
  'Worked minutes': day => day.workedMinutes,
  'Late minutes': day => day.lateMinutes,
  'Missing punches': day => day.missingPunchCount,
  'Overtime hours': day => day.overtimeHours,
  'Leave days': day => day.leaveDays,
  'Leave type': day => day.leaveTypeName,
  Holiday: day => day.holidayName,
};

/** Returns the options of `sendCsv`. */
export async function prepareReportExport(context, query) {
  const {month = getMonth(context.today)} = query;
  const scope = await getTeamScope(context);
  const range = getMonthRange(month);
  const condition = buildReportCondition(scope, range);
  return {
    fileName: `attendance_${month}.csv`,
    headers: Object.keys(COLUMNS),
    async loadPage(lastRow) {
      const cursor = lastRow && [lastRow.person.name, lastRow.person.id];
      const timesheets = await findTimesheets(
        context.database,
        scope.companyId,
        {condition, cursor, limit: PEOPLE_PER_PAGE},
        range,
      );
      const people = await addReportDays(context, timesheets, range);
      return people.flatMap(person => person.days.map(day => ({person, day})));
    },
    getCells: ({day, person}) =>
      Object.values(COLUMNS).map(getCell => getCell(day, person)),
  };
}
