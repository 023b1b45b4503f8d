/** Maps each `status` filter of the team list to the count that it lists. */
export const COUNT_FIELD_BY_FILTER = {
  present: 'presentCount',
  late: 'lateCount',
  absent: 'absentCount',
  leave: 'onLeaveCount',
  notClockedIn: 'notClockedInCount',
};

const SUMMED_FIELDS = [
  'workedMinutes',
  'lateMinutes',
  'leaveDays',
  'missingPunchCount',
];

export function createStatusCounts() {
  return {presentCount: 0, lateCount: 0, absentCount: 0, onLeaveCount: 0};
}

/** Adds `dayCount` days of `status` to `counts`. A late day is also present. */
export function addStatusCount(counts, status, dayCount) {
  if (status === 'present') {
    counts.presentCount += dayCount;
  } else if (status === 'late') {
    counts.presentCount += dayCount;
    counts.lateCount += dayCount;
  } else if (status === 'absent') {
    counts.absentCount += dayCount;
  } else if (status === 'leave') {
    counts.onLeaveCount += dayCount;
  }
}

/** Returns the four status counts of `attendanceDays`, and the sums of their `SUMMED_FIELDS`. */
export function calculateMonthTotals(attendanceDays) {
  const totals = createStatusCounts();
  for (const {status} of attendanceDays) {
    addStatusCount(totals, status, 1);
  }
  for (const field of SUMMED_FIELDS) {
    totals[field] = attendanceDays.reduce((sum, day) => sum + day[field], 0);
  }
  return totals;
}
