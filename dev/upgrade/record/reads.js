const MONTHS = ['2026-04', '2026-05', '2026-06'];
const [APRIL, MAY, JUNE] = MONTHS;
const ATTENDANCE_MONTHS = {
  staff: MONTHS,
  nightWorker: [MAY],
  leaver: [MAY],
  returner: [JUNE],
  editedJoiner: [APRIL],
};
const EXPORT_URL = '/mileage/export?startDate=2026-04-01&endDate=2026-06-30';
const REQUEST_TYPES = [
  'leave',
  'mileage',
  'claim',
  'overtime',
  'punch_correction',
  'cancellation',
];
const COMMON_URLS = [
  '/me',
  '/home',
  '/dashboard',
  '/team',
  '/approvals',
  '/approvals/groups',
  '/approvals/summary',
  '/me/delegation',
  '/team/leave',
  '/timesheet?month=2026-06',
  '/mileage/report?month=2026-06',
  '/notifications?limit=100',
  '/requests?limit=100',
  '/leave-balances',
  '/payslips',
  '/mileage/routes',
  '/mileage/suggestions',
  EXPORT_URL,
  '/admin/settings',
  '/admin/people',
];
const HR_URLS = [
  '/admin/people?active=false',
  '/admin/sites',
  '/admin/leave-types',
  '/admin/claim-categories',
  '/admin/holidays',
  '/admin/vehicle-types',
  '/admin/pay-adjustments',
  '/admin/audit-events?limit=20',
  '/admin/approvers',
  '/dashboard?month=2026-05',
  '/timesheet?month=2026-05',
  '/timesheet/export?month=2026-06',
  ...REQUEST_TYPES.map(type => `/requests?scope=team&type=${type}&limit=4`),
  '/requests?scope=team&isPaid=true&month=2026-05',
  '/requests?scope=team&status=pending&limit=4',
  '/approvals?scope=company',
  '/approvals/groups?scope=company&type=mileage',
  '/approvals/summary?scope=company',
  `${EXPORT_URL}&scope=team`,
];

/** Returns `{caller, url, response}` for the read routes of each role, 403 and 404 included. */
export async function recordReads({clients, ids, idempotentWrites}) {
  const reads = [];
  async function recordRead(caller, url) {
    const {status, body} = await clients[caller].send('GET', url);
    reads.push({
      caller,
      url,
      response: {status, body: status === 200 ? body : {code: body.code}},
    });
    return body;
  }
  async function recordUrls(caller, urls) {
    for (const url of urls) {
      await recordRead(caller, url);
    }
  }

  for (const caller of ['hr', 'supervisor', 'staff', 'otherHr']) {
    await recordUrls(caller, [
      ...COMMON_URLS,
      `/requests/${ids.reassignedTrip}`,
      `/requests/${ids.claimOverCap}`,
      `/requests/${ids.draftClaim}`,
    ]);
  }
  await recordUrls('hr', HR_URLS);
  // The supervisor's delegate.
  await recordUrls('returner', [
    '/home',
    '/approvals?limit=4',
    '/approvals/summary',
    `/requests/${ids.pendingTieredTrip}`,
  ]);
  await recordUrls(
    'supervisor',
    [
      'pendingLeave',
      'pendingTieredTrip',
      'pendingClaim',
      'pendingOvertime',
      'pendingCorrection',
      'pendingCancellation',
    ].map(name => `/requests/${ids[name]}`),
  );
  await recordUrls('joiner', ['/attendance', '/leave-balances?year=2027']);
  await recordUrls('staff', [
    ...MONTHS.map(month => `/mileage/summary?month=${month}`),
    '/mileage/statement?month=2026-06',
  ]);
  const payslips = await clients.staff.get('/payslips');
  await recordUrls(
    'staff',
    payslips.items.map(({id}) => `/payslips/${id}`),
  );

  for (const {caller, url, id} of idempotentWrites) {
    if (url === '/requests' || url.endsWith('/cancel')) {
      await recordRead(caller === 'leaver' ? 'hr' : caller, `/requests/${id}`);
    }
  }
  for (const [key, months] of Object.entries(ATTENDANCE_MONTHS)) {
    const {id} = clients[key];
    await recordUrls('hr', [
      `/admin/people/${id}`,
      `/leave-balances?employeeId=${id}`,
      ...months.map(month => `/attendance?employeeId=${id}&month=${month}`),
    ]);
  }
  for (const run of (await recordRead('hr', '/admin/pay-runs')).items) {
    const url = `/admin/pay-runs/${run.id}`;
    const {items} = await recordRead('hr', `${url}/lines`);
    await recordUrls('hr', [
      url,
      `${url}/export`,
      ...items.map(({id}) => `${url}/lines/${id}`),
    ]);
  }
  return reads;
}
