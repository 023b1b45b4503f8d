import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {fillTrip} from './support/requests.js';

test('a photo that keeps failing holds up no punch, and can be discarded', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  await phone.page.route('**/api/uploads', route =>
    route.fulfill({status: 500}),
  );
  await phone.tapControl('Clock in');
  await phone.pickPhotos('Add a photo');
  await phone.tapControl('Clock in');
  await expect
    .poll(async () => (await staff.get('/home')).today.records)
    .toMatchObject([{kind: 'in', photoUrl: null}]);
  await phone.tapControl(/^1 item/);
  await phone.expectText('Photo for a punch', 'Still trying');
  await phone.auditScreen('outbox-failing');
  await phone.tapButtons('Photo for a punch', 'Discard');
  await phone.expectText('Everything is sent');
});

test('a request is confirmed as saved while the server hangs', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  await phone.tapControl('Log a trip');
  await fillTrip(phone);
  const heldRoute = new Promise(resolve =>
    phone.page.route('**/api/requests', resolve, {times: 1}),
  );
  await phone.tapControl('Submit');
  await phone.expectText('Saved on this phone', 'Waiting to send');
  await (await heldRoute).continue();
  await phone.expectText('Trip sent to Aisha');
});

test('the app is online once the server answers, whatever the monitor says', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  await phone.tapControl('Log a trip');
  await phone.page.evaluate(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );
  await phone.setOffline(true);
  await phone.expectText('You are offline');
  await phone.setOffline(false);
  await phone.expectNoText('You are offline');
  await fillTrip(phone);
  await phone.tapControl('Submit');
  await phone.expectText('Trip sent to Aisha');
});
