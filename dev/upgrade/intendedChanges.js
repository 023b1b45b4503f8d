// Three hours after a night shift, the worker's day is the coming night.
function listNightWorkerChanges(
  caller,
  teamIndex,
  {presentCount, notClockedInCount},
) {
  const todayPath = `${caller} GET /team .body.items[${teamIndex}].today`;
  const summaryPath = `${caller} GET /dashboard .body.todaySummary`;
  return {
    [`${caller} GET /home .body.team.presentCount`]: presentCount,
    [`${summaryPath}.presentCount`]: presentCount,
    [`${summaryPath}.notClockedInCount`]: notClockedInCount,
    [`${todayPath}.date`]: '2026-06-17',
    [`${todayPath}.status`]: null,
    [`${todayPath}.firstIn`]: null,
    [`${todayPath}.lastOut`]: null,
    [`${todayPath}.workedMinutes`]: 0,
    [`${todayPath}.records.length`]: 0,
  };
}

// Saturday 27 June became a work day after unpaid leave around it was approved.
function listSaturdayLeaveChanges() {
  const query = 'employeeId=01a2f31f-00c6-76d9-8a37-e46c47b91a97';
  const dayPath = `hr GET /attendance?${query}&month=2026-06 .body.attendanceDays[26]`;
  const requestPath =
    'returner GET /requests/01a2f31f-0851-768b-9399-4fc677494a7f .body';
  // 4 days × 2,850 ÷ 24.
  const deductSaturday = line => ({
    ...line,
    unpaidLeaveDeduction: 475,
    net: 2450.5,
    items: line.items.toSpliced(1, 0, {...line.items[0], date: '2026-06-27'}),
  });
  return {
    [`hr GET /leave-balances?${query} .body.items[3].taken`]: 6,
    [`${dayPath}.status`]: 'leave',
    [`${dayPath}.leaveTypeName`]: 'Unpaid leave',
    [`${dayPath}.leavePart`]: 'full',
    [`${requestPath}.leaveBalances[3].taken`]: 6,
    [`${requestPath}.days`]: 6,
    '$.june.lines[2]': deductSaturday,
    '$.juneAfterApprovals.lines[2]': deductSaturday,
  };
}

// A pending request has the warnings that are true now. Each entry has its owner,
// its id, its index in the queue and in the owner's recorded list, and its new code.
const NEW_WARNINGS = [
  ['nightWorker', '06f2-7500-95b6-88d0381e6ff0', 0, null, 'absent_on_date'],
  ['staff', '090e-7423-be9b-a6007c1daad9', 2, 21, 'absent_on_date'],
  ['staff', '093d-7678-bc5a-aa1f178a0a22', 3, 16, 'absent_on_date'],
  ['staff', '0987-711b-93f4-98a81cb3fb3c', 4, 11, 'over_monthly_cap'],
  ['joiner', '0a17-70b9-b538-ad2ccb4b84f6', 6, null, 'duplicate_trip'],
];

function listWarningChanges() {
  const entries = NEW_WARNINGS.flatMap(
    ([owner, id, queueIndex, listIndex, code]) =>
      [
        ...[owner, ...(queueIndex === 0 ? ['hr', 'supervisor'] : [])].map(
          caller => `${caller} GET /requests/01a2f31f-${id} .body`,
        ),
        `hr GET /approvals?scope=company .body.items[${queueIndex}]`,
        `supervisor GET /approvals .body.items[${queueIndex}]`,
        ...(listIndex === null
          ? []
          : [`${owner} GET /requests?limit=100 .body.items[${listIndex}]`]),
      ].map(path => [`${path}.warnings`, [{code}]]),
  );
  return Object.fromEntries(entries);
}

// "To approve" stays unread only at `pendingIndexes`, whose requests wait for `caller`.
function listInboxChanges(caller, unreadCount, pendingIndexes = []) {
  return {
    [`${caller} GET /home .body.unreadNotificationCount`]: unreadCount,
    [`${caller} GET /notifications?limit=100 .body.items`]: items =>
      items.map((item, index) =>
        item.kind === 'request_submitted' && !pendingIndexes.includes(index)
          ? {...item, read: true}
          : item,
      ),
  };
}

const clearUnclaimedAmounts = csv =>
  csv.replace(/,[\d.]+,(Rejected|Withdrawn),/g, ',,$1,');

// The recorded values that a rule of docs/rules/ changes on purpose, by the path
// that `listDifferences` reports. Each has its new expected value.
export const INTENDED_CHANGES = {
  '1.0.0': {
    // Each date is priced with its own terms. Overtime of 18 May, paid in June:
    // 2.5 h × 1.75 × 3,300 ÷ 22 ÷ 8.25 h, not × 3,456.78 ÷ 24 ÷ 8.5 h.
    '$.june.lines[7].overtimePay': 147.33,
    '$.june.lines[7].net': 3930.15,
    '$.juneAfterApprovals.lines[7].overtimePay': 215.11,
    '$.juneAfterApprovals.lines[7].net': 4138.27,
    // Likewise unpaid leave of 26 May: 2,450 ÷ 22, not ÷ 24.
    '$.juneAfterApprovals.lines[8].unpaidLeaveDeduction': 111.36,
    '$.juneAfterApprovals.lines[8].net': 2496.04,
    ...listSaturdayLeaveChanges(),
    '$.june.run.netTotal': 34171.79,
    '$.juneAfterApprovals.run.netTotal': 34349.99,
    '$.lockedJune.netTotal': 34349.99,

    ...listNightWorkerChanges('hr', 9, {presentCount: 2, notClockedInCount: 8}),
    ...listNightWorkerChanges('supervisor', 3, {
      presentCount: 1,
      notClockedInCount: 3,
    }),
    // Half a day of leave excuses that half only.
    'hr GET /attendance?employeeId=01a2f31e-ff88-74eb-8421-4ff4ff16f062&month=2026-04 .body.attendanceDays[23].status':
      'absent',

    ...listWarningChanges(),
    ...listInboxChanges('hr', 2),
    ...listInboxChanges('otherHr', 0),
    ...listInboxChanges('supervisor', 15, [0, 1, 3, 4, 8, 12, 16, 20, 23]),

    // A route offers the median of its approved legs: 36.7, 42 and 43.5 km.
    'staff GET /mileage/routes .body.items[0].km': 42,
    // The amounts of an export sum to what is claimed.
    'staff GET /mileage/export?startDate=2026-04-01&endDate=2026-06-30 .body':
      clearUnclaimedAmounts,
    'hr GET /mileage/export?startDate=2026-04-01&endDate=2026-06-30&scope=team .body':
      clearUnclaimedAmounts,

    // Requests follow the calendar: a holiday was added inside these 3-day requests.
    'supervisor GET /requests?limit=100 .body.items[3].days': 2,
    'supervisor GET /requests/01a2f31f-0414-746f-8add-039e9f289291 .body.days': 2,
    'nightWorker GET /requests/01a2f31f-03fc-7008-af1d-212056c964ef .body.days': 2,
  },
};
