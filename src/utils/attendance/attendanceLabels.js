import {
  formatDecimal,
  formatDuration,
  formatInstantTime,
} from '@tallyday/domain/common/format';
import {formatIdentifier, joinDetails} from '../common/text';

const METRES_PER_KILOMETRE = 1000;

export const DAY_STATUSES = {
  present: {label: 'Present', tone: 'success', icon: 'check'},
  late: {label: 'Late', tone: 'warning', icon: 'clock'},
  absent: {label: 'Absent', tone: 'danger', icon: 'x'},
  leave: {label: 'Leave', tone: 'info', icon: 'sun'},
  holiday: {label: 'Holiday', tone: 'holiday', icon: 'flag'},
};

const PUNCH_KINDS = {
  in: {actionLabel: 'Clock in', resultLabel: 'Clocked in', icon: 'log-in'},
  out: {actionLabel: 'Clock out', resultLabel: 'Clocked out', icon: 'log-out'},
};

const UNKNOWN_PUNCH_KIND = {
  actionLabel: 'Clock in or out',
  resultLabel: 'Punch',
  icon: 'clock',
};

export const WAITING_BADGE = {label: 'Waiting to send', tone: 'neutral'};

const FLAG_BADGES = {
  noLocation: {label: 'No location', tone: 'warning'},
  outsideSite: {label: 'Outside site', tone: 'warning'},
  isDelayed: {label: 'Sent later', tone: 'neutral'},
  isWaiting: WAITING_BADGE,
};

export function describePunchKind(kind) {
  return PUNCH_KINDS[kind] ?? UNKNOWN_PUNCH_KIND;
}

/** Returns `{label, tone, icon}` for a day with a status, else null. */
export function describeDayStatus({status, lateMinutes}) {
  if (!status) {
    return null;
  }
  const description = DAY_STATUSES[status] ?? {
    label: formatIdentifier(status),
    tone: 'neutral',
    icon: 'circle',
  };
  const labels = {
    late: `Late ${formatDuration(lateMinutes)}`,
    leave: 'On leave',
  };
  return {...description, label: labels[status] ?? description.label};
}

/** Returns one badge for each flag that any of `punches` has. */
export function listFlagBadges(punches) {
  return Object.keys(FLAG_BADGES)
    .filter(flag => punches.some(punch => punch[flag]))
    .map(flag => FLAG_BADGES[flag]);
}

/** Returns the name of a day's holiday or leave, or null. */
export function describeTimeOff({holidayName, leaveTypeName, leavePart}) {
  return leavePart === 'first' || leavePart === 'second'
    ? `${leaveTypeName}, ${leavePart} half`
    : (holidayName ?? leaveTypeName);
}

/** "In since 08:52 · Head office", for the `prefix` "In since". */
export function describePunch(prefix, {deviceTime, siteName}) {
  return joinDetails(`${prefix} ${formatInstantTime(deviceTime)}`, siteName);
}

/** "35 m", "1.2 km". */
export function formatSiteDistance(distanceM) {
  const metres = Math.round(distanceM);
  return metres < METRES_PER_KILOMETRE
    ? `${metres} m`
    : `${formatDecimal((metres / METRES_PER_KILOMETRE).toFixed(1))} km`;
}
