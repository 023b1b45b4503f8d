import {
  listHomeRecords,
  mergePunches,
} from '@tallyday/domain/attendance/todayState';
import {applyMergedPunches} from '../../utils/attendance/outboxPunches';
import {buildResponseCalendar} from '../../utils/attendance/responseCalendar';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useProfile} from '../profile/useProfile';
import {useOutboxPunches} from './useOutboxPunches';
import {usePendingCorrections} from './usePendingCorrections';

/**
 * Returns the caller's recent `days` that lack a punch, latest first, each with any
 * `pendingCorrection`, and their `timesheet`. They are derived from the cached
 * `homeQuery` and the outbox, so they also appear and go while offline.
 */
export function useMissingPunches(homeQuery) {
  const {now} = useCompanyClock();
  const {scheduleHistory} = useProfile();
  const home = homeQuery.data;
  const records = home ? listHomeRecords(home) : [];
  const outboxPunches = useOutboxPunches(homeQuery, records);
  const pendingCorrections = usePendingCorrections(homeQuery, {isOwn: true});
  if (!home) {
    return {days: []};
  }
  const attendanceCalendar = buildResponseCalendar({...home, scheduleHistory});
  const punches = mergePunches(attendanceCalendar, records, outboxPunches);
  const timesheet = {attendanceCalendar, punches};
  const days = [...new Set(punches.map(punch => punch.workDate))]
    .map(date => ({
      ...applyMergedPunches({date}, timesheet, now),
      pendingCorrection: pendingCorrections.find(
        correction => correction.date === date,
      ),
    }))
    .filter(day => day.missingPunchCount > 0)
    .reverse();
  return {days, timesheet};
}
