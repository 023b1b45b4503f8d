import {
  derivePunches,
  excludeVoided,
  getCurrentWorkDate,
  getEpochMinute,
  summarizePunches,
} from './punches.js';

/**
 * Returns the caller's state at `now` from a cached `GET /home` response of any
 * age and the ISO `queuedDeviceTimes` of unsent punches:
 *   date            the current work date
 *   punches         its punches that are not voided, in time order: the cached
 *                   records, and `{deviceTime, kind, isQueued: true}`
 *   nextPunchKind   'in' or 'out'
 *   clockedInSince  the instant of the open "in", or null
 *   workedMinutes   the closed intervals, plus the open one up to `now`
 */
export function deriveTodayState(
  {today, schedule, scheduleHistory = [schedule]},
  queuedDeviceTimes,
  zone,
  now,
) {
  const attendanceCalendar = {zone, scheduleHistory};
  const storedPunches = today.records.map(record => ({
    ...record,
    timestamp: Date.parse(record.deviceTime),
    isQueued: false,
  }));
  // A punch whose response was lost is both stored and queued.
  const queuedPunches = queuedDeviceTimes
    .map(deviceTime => Date.parse(deviceTime))
    .filter(timestamp =>
      storedPunches.every(punch => punch.timestamp !== timestamp),
    )
    .map(timestamp => ({
      deviceTime: zone.formatInstant(timestamp),
      timestamp,
      isVoided: false,
      isQueued: true,
    }));
  const allPunches = derivePunches(attendanceCalendar, [
    ...excludeVoided(storedPunches),
    ...queuedPunches,
  ]);
  const date = getCurrentWorkDate(attendanceCalendar, allPunches, now);
  const punches = allPunches.filter(punch => punch.workDate === date);
  const {openSince, workedMinutes, nextPunchKind} = summarizePunches(punches);
  const openMinutes = getEpochMinute(now) - getEpochMinute(openSince ?? now);
  return {
    date,
    punches,
    nextPunchKind,
    clockedInSince: zone.formatInstant(openSince),
    workedMinutes: workedMinutes + Math.max(0, openMinutes),
  };
}
