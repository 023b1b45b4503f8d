import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {submitClaim, submitTrip} from './support/requests.js';

const PREFETCHED_ENDPOINTS = [
  'getAttendanceMonth',
  'listApprovals',
  'listMileageRoutes',
];

test('Approvals, Attendance and the trip form have their data when first opened offline', async ({
  backend,
  openPhone,
}) => {
  const team = await createTeam(backend);
  await submitClaim(team);
  await submitTrip(team.supervisor);
  const phone = await openPhone(team.supervisor);
  const readStorage = () =>
    phone.page.evaluate(() => Object.values(localStorage).join());
  for (const endpointName of PREFETCHED_ENDPOINTS) {
    await expect.poll(readStorage).toContain(endpointName);
  }
  await phone.setOffline(true);

  await phone.tapControl('Approvals');
  await phone.expectText('Meals');
  await phone.tapButtons('Back', 'Attendance');
  await phone.expectText('Worked');
  await phone.tapButtons('Back', 'Log a trip');
  await phone.expectText('Head office → Port Klang');
});
