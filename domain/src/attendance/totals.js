/** Maps each `status` filter of the team list to the count that it lists. */
export const COUNT_FIELD_BY_FILTER = {
  present: 'presentCount',
  late: 'lateCount',
  absent: 'absentCount',
  leave: 'onLeaveCount',
  notClockedIn: 'notClockedInCount',
};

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

/** Returns the four status counts and the `workedMinutes` of `attendanceDays`. */
export function calculateMonthTotals(attendanceDays) {
  const totals = {...createStatusCounts(), workedMinutes: 0};
  for (const {status, workedMinutes} of attendanceDays) {
    addStatusCount(totals, status, 1);
    totals.workedMinutes += workedMinutes;
  }
  return totals;
}
