import {
  formatDuration,
  formatInstantTime,
} from '@tallyday/domain/common/format';
import {formatIdentifier, joinDetails} from '../common/text';

export const DAY_STATUSES = {
  present: {label: 'Present', tone: 'success', icon: 'check'},
  late: {label: 'Late', tone: 'warning', icon: 'clock'},
  absent: {label: 'Absent', tone: 'danger', icon: 'x'},
  leave: {label: 'Leave', tone: 'info', icon: 'sun'},
  holiday: {label: 'Holiday', tone: 'holiday', icon: 'flag'},
};

const PUNCH_KINDS = {
  in: {
    actionLabel: 'Clock in',
    resultLabel: 'Clocked in',
    shortLabel: 'In',
    icon: 'log-in',
  },
  out: {
    actionLabel: 'Clock out',
    resultLabel: 'Clocked out',
    shortLabel: 'Out',
    icon: 'log-out',
  },
};

const UNKNOWN_PUNCH_KIND = {
  actionLabel: 'Clock in or out',
  resultLabel: 'Punch',
  icon: 'clock',
};

export function describePunchKind(kind) {
  return PUNCH_KINDS[kind] ?? UNKNOWN_PUNCH_KIND;
}

/** Returns `{label, tone, icon}` for a day with a status, else null. */
export function describeDayStatus({status, lateMinutes, leavePart}) {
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
    absent: leavePart ? 'Absent half day' : 'Absent',
    leave: 'On leave',
  };
  return {...description, label: labels[status] ?? description.label};
}

export function describeMissingPunch({isMissingClockOut}) {
  return isMissingClockOut ? 'Missing clock-out' : 'Missing clock-in';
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
