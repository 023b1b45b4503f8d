// The recorder runs these on the release, and the tests on the current code.

async function readPayRun(hr, month) {
  const run = await hr.post('/admin/pay-runs/run', {month});
  const linesUrl = `/admin/pay-runs/${run.id}/lines`;
  const {items} = await hr.get(linesUrl);
  const lines = await Promise.all(
    items.map(({id}) => hr.get(`${linesUrl}/${id}`)),
  );
  return {run, lines};
}

/** Reruns June, approves every pending request, locks June and runs July. */
export async function runNextPayRuns({clients: {hr, otherHr}, clock}) {
  const june = await readPayRun(hr, '2026-06');
  const otherCompanyJune = await readPayRun(otherHr, '2026-06');

  clock.set('2026-07-01T10:00:00+08:00');
  const {items} = await hr.get('/approvals?scope=company');
  for (const {id, version} of items) {
    await hr.post(`/requests/${id}/decide`, {version, decision: 'approve'});
  }
  const juneAfterApprovals = await readPayRun(hr, '2026-06');
  const {id, version} = juneAfterApprovals.run;
  const lockedJune = await hr.post(`/admin/pay-runs/${id}/lock`, {version});

  clock.set('2026-07-31T10:00:00+08:00');
  const july = await readPayRun(hr, '2026-07');
  return {june, otherCompanyJune, juneAfterApprovals, lockedJune, july};
}

/** Returns the requests and this month's punches of the phone's user. */
export async function readStoredEntries(staff) {
  const {items} = await staff.get('/requests?limit=100');
  const {attendanceDays} = await staff.get('/attendance');
  return {requests: items, punches: attendanceDays.flatMap(day => day.records)};
}

/** Returns an array that collects each punch and request that the API accepts from the Playwright `page`. */
export function collectSubmissions(page) {
  const submissions = [];
  page.on('response', response => {
    const request = response.request();
    const url = request.url().match(/\/api(\/attendance|\/requests.*)$/)?.[1];
    if (url && request.method() !== 'GET' && response.ok()) {
      submissions.push({
        method: request.method(),
        url,
        body: request.postDataJSON(),
        status: response.status(),
      });
    }
  });
  return submissions;
}
