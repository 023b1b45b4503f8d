import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {
  decideRequest,
  listRequests,
  submitClaim,
  submitTrip,
} from './support/requests.js';

const ROUTE = 'Head office → Port Klang';

test('acceptance check 7: rejection comment', async ({backend, openPhone}) => {
  const team = await createTeam(backend);
  await submitClaim(team);
  const phone = await openPhone(team.supervisor);
  await phone.tapControl('Approvals');
  await phone.swipeRow('Meals', 'left');
  await expect(phone.getControl('Reject')).toBeDisabled();
  await phone.fillInputs({Comment: '  '});
  await expect(phone.getControl('Reject')).toBeDisabled();
  await phone.auditScreen('approvals-reject');
  await phone.fillInputs({Comment: 'The receipt is unreadable'});
  await phone.tapControl('Reject');
  await phone.expectText('Claim rejected');
  expect(await listRequests(team.staff)).toMatchObject([
    {status: 'rejected', comment: 'The receipt is unreadable'},
  ]);
});

test('the queue groups by person, filters by type and explains warnings', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, supervisor, staff, addPerson} = await createTeam(backend);
  const colleague = await addPerson({supervisorId: supervisor.id});
  await setTime('2026-06-16T15:20:00+08:00');
  for (const date of ['2026-06-02', '2026-06-03', '2026-06-04']) {
    await decideRequest(supervisor, await submitTrip(staff, {date, km: 42}));
  }
  await submitTrip(staff, {date: '2026-06-15', toPlace: 'Shah Alam'});
  await submitClaim({hr, staff: colleague});
  await submitTrip(staff, {
    date: '2026-06-16',
    km: 58,
    odometerStart: 48210,
    odometerEnd: 48268,
  });
  const phone = await openPhone(supervisor);
  await phone.auditScreen('home-supervisor');
  await phone.tapControl('Approvals');
  await phone.expectText(
    'All 3',
    '2 requests · 83 km · 1 warning',
    '1 request',
    'Approve 2 selected',
    'Usually 42 km',
  );
  await phone.auditScreen('approvals');
  await phone.tapControl('Mileage', 'radio');
  await phone.expectNoText('Meals');
  await phone.tapControl(ROUTE);
  await phone.expectText(
    'Longer than usual',
    'June so far: 5 trips · 209 km',
    'Waiting for you',
  );
  await phone.auditScreen('request-approver');
  await phone.tapControl('Approve');
  await phone.expectText('Approved by Aisha Rahman');
});

test('"Already decided" says who decided, alone and in bulk', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor, staff} = await createTeam(backend);
  const trips = [];
  for (const toPlace of ['Port Klang', 'Ipoh', 'Melaka']) {
    trips.push(await submitTrip(staff, {toPlace}));
  }
  const phone = await openPhone(supervisor);
  await expect(phone.page.getByText(ROUTE)).toBeAttached();
  const refetch = phone.page.waitForResponse('**/approvals/groups*');
  await phone.tapControl('Approvals');
  await refetch;
  await phone.expectText(ROUTE);
  await decideRequest(hr, trips[0], 'reject', 'A commute');
  await phone.swipeRow(ROUTE, 'right');
  await phone.expectText('Already decided: Hana Idris rejected this.', 'All 2');
  await phone.tapControl('Approve 2 selected');
  await decideRequest(hr, trips[1]);
  await phone.tapControl('Approve 2');
  await phone.expectText('1 of 2 approved', 'Already decided', 'Approved');
  await phone.auditScreen('approvals-bulk-result');
});

test("HR finds an overdue request and decides on its supervisor's behalf", async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, supervisor, staff} = await createTeam(backend);
  await submitTrip(staff);
  await setTime('2026-06-05T08:00:00+08:00');
  await submitTrip(supervisor, {toPlace: 'Ipoh'});
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  await phone.auditScreen('home-hr-dark');
  await phone.tapControl('Approvals');
  await phone.tapControl('Whole company', 'radio');
  await phone.expectText('Aisha Rahman: 1 over 3 days old', 'All 2');
  await phone.auditScreen('approvals-company-dark');
  await phone.tapControl('All approvers');
  await phone.tapControl('Aisha Rahman', 'radio');
  await phone.expectText('All 1');
  await phone.tapButtons(ROUTE, 'Approve');
  await phone.expectText('Approved by Hana Idris', 'On behalf of Aisha Rahman');
  await phone.auditScreen('request-dark');
});

test('offline, the queue is read-only and a swipe says that it needs a connection', async ({
  backend,
  openPhone,
}) => {
  const {supervisor, staff} = await createTeam(backend);
  await submitTrip(staff);
  const phone = await openPhone(supervisor);
  await phone.tapControl('Approvals');
  await phone.expectText(ROUTE);
  await phone.setOffline(true);
  await phone.expectText('Deciding needs a connection');
  await phone.swipeRow(ROUTE, 'right');
  await phone.expectText(
    /This needs a connection/,
    /^Last updated 08:0\d$/,
    ROUTE,
  );
  await phone.auditScreen('approvals-offline');
});
