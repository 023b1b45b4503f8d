import {
  listHomeRecords,
  mergePunches,
} from '@tallyday/domain/attendance/todayState';
import {getMonth} from '@tallyday/domain/common/dates';
import {accountEndpoints} from '../../services/account.service';
import {attendanceEndpoints} from '../../services/attendance.service';
import {applyMergedPunches} from '../../utils/attendance/outboxPunches';
import {buildResponseCalendar} from '../../utils/attendance/responseCalendar';
import {useCachedQuery} from '../common/useCachedQuery';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useOutboxPunches} from './useOutboxPunches';

/**
 * Returns the `query` of one person's `month` and, if `isOwn`, their `outboxPunches`.
 * Once it has loaded, `days` and `timesheet`, `{attendanceCalendar, punches}`, include those.
 */
export function useAttendanceMonth({employeeId, month, isOwn}) {
  const {now} = useCompanyClock();
  const query = useCachedQuery(attendanceEndpoints.getAttendanceMonth, {
    employeeId,
    month,
  });
  const {data: home} = useCachedQuery(accountEndpoints.getHome, undefined, {
    skip: true,
  });
  const storedDays = query.data?.attendanceDays ?? [];
  const records = storedDays.flatMap(day => day.records);
  const ownPunches = useOutboxPunches(query, records);
  const outboxPunches = isOwn ? ownPunches : [];
  if (!query.data) {
    return {query, outboxPunches};
  }

  // A queued "out" can close an "in" of the previous month.
  const otherMonthRecords = (isOwn && home ? listHomeRecords(home) : []).filter(
    ({workDate}) => getMonth(workDate) !== month,
  );
  const attendanceCalendar = buildResponseCalendar(query.data);
  const punches = mergePunches(
    attendanceCalendar,
    [...otherMonthRecords, ...records],
    outboxPunches,
  );
  const timesheet = {attendanceCalendar, punches};
  const days =
    outboxPunches.length === 0
      ? storedDays
      : storedDays.map(day => applyMergedPunches(day, timesheet, now));
  return {query, outboxPunches, timesheet, days};
}
