import {getClockState} from './clockState.js';
import {applyCorrection} from './correction.js';
import {applyPunchChanges} from './derivation.js';
import {
  createPunch,
  getEpochMinute,
  parseRecord,
  summarizePunches,
} from './punches.js';

/**
 * Returns cached API `records` and the `unlistedPunches`, which have a `deviceTime`
 * and any stated `kind`, as the server derives them once it has all of them.
 */
export function mergePunches(attendanceCalendar, records, unlistedPunches) {
  return applyPunchChanges(attendanceCalendar, records.map(parseRecord), {
    addedPunches: unlistedPunches.map(punch => ({
      ...createPunch(punch.deviceTime, punch.kind),
      ...punch,
    })),
  });
}

export function listHomeRecords({today, recentRecords}) {
  return [...recentRecords, ...today.records];
}

/**
 * Returns the caller's `getClockState` at `now`, from a cached `GET /home` response
 * of any age, the `unlistedPunches` of `mergePunches` and their `pendingCorrections`, with:
 *   hasKindChoice  also true if approving the corrections would make the other kind next
 *   openSince      the instant of the "in", stored or requested, that an "out" would close
 *   punches        those of the current work date
 *   workedMinutes  the closed intervals, plus a shift in progress up to `now`
 */
export function deriveTodayState(
  home,
  {unlistedPunches, pendingCorrections},
  zone,
  now,
) {
  const attendanceCalendar = {zone, scheduleHistory: home.scheduleHistory};
  const allPunches = mergePunches(
    attendanceCalendar,
    listHomeRecords(home),
    unlistedPunches,
  );
  const clockState = getClockState(attendanceCalendar, allPunches, now);
  const {date, nextPunchKind, openPunch} = clockState;
  const correctedState = getClockState(
    attendanceCalendar,
    pendingCorrections.reduce(
      (result, correction) =>
        applyCorrection(attendanceCalendar, result, correction),
      allPunches,
    ),
    now,
  );
  const punches = allPunches.filter(punch => punch.workDate === date);
  const openMinutes =
    nextPunchKind === 'out'
      ? Math.max(0, getEpochMinute(now) - getEpochMinute(openPunch.timestamp))
      : 0;
  return {
    ...clockState,
    hasKindChoice:
      clockState.hasKindChoice ||
      correctedState.hasKindChoice ||
      correctedState.nextPunchKind !== nextPunchKind,
    openSince: zone.formatInstant(
      (correctedState.openPunch ?? openPunch)?.timestamp ?? null,
    ),
    punches,
    workedMinutes: summarizePunches(punches).workedMinutes + openMinutes,
  };
}
