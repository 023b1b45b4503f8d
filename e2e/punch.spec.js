import {createTeam} from '@tallyday/dev/testing/company.js';
import {
  getJuneInstant,
  HEAD_OFFICE,
  INSIDE_SITE,
  listRecords,
  postPunch,
} from './support/attendance.js';
import {expect, test} from './support/fixtures.js';

async function createTeamWithSite(backend) {
  const team = await createTeam(backend);
  await team.hr.post('/admin/sites', HEAD_OFFICE);
  return team;
}

test('acceptance check 3: late punch', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeamWithSite(backend);
  const phone = await openPhone(staff, INSIDE_SITE);
  await phone.expectText('Not clocked in', 'Your hours are 09:00–17:00');
  await setTime(getJuneInstant(1, '09:15'));
  await phone.tapControl('Clock in');
  await phone.expectText('09:15', 'Head office', '35 m away', 'Inside site');
  await phone.tapControl('Clock in');

  await phone.expectText(
    'Clocked in at 09:15',
    'Late 5 min',
    'In since 09:15 · Head office',
  );
  expect(phone.tapCount).toBe(2);
  await setTime(getJuneInstant(1, '11:29'));
  await phone.expectText('2 h 14 min');
  await phone.auditScreen('home-late');
  await phone.tapControl(/In since/);
  await phone.expectText('Mon, 1 Jun · Late by 5 min');
});

test('acceptance check 4: denied location', async ({backend, openPhone}) => {
  const {staff, supervisor} = await createTeamWithSite(backend);
  const phone = await openPhone(staff, {permissions: []});
  await phone.tapControl('Clock in');
  await phone.expectText('Location access is off', 'Camera access is off');
  await expect(phone.getControl('Add a photo')).toBeDisabled();
  await phone.auditScreen('punch-denied');
  await phone.tapControl('Clock in');
  await phone.expectText(/^In since 08:\d\d$/);
  expect(await listRecords(staff)).toMatchObject([
    {noLocation: true, outsideSite: false},
  ]);

  const supervisorPhone = await openPhone(supervisor);
  await supervisorPhone.tapControl('Team');
  await expect(supervisorPhone.getControl('Ravi Kumar')).toContainText(
    'No location',
  );
});

test('acceptance check 11: offline punch', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeamWithSite(backend);
  const phone = await openPhone(staff, INSIDE_SITE);
  await phone.setOffline(true);
  await setTime(getJuneInstant(1, '08:52'));
  await phone.tapControl('Clock in');
  await phone.expectText('Inside site');
  await phone.tapControl('Clock in');
  await phone.expectText(
    'Clocked in at 08:52. Saved on this phone, waiting to send.',
    'In since 08:52 · Head office',
    'Waiting to send',
    /^Last updated 08:0/,
  );
  await phone.auditScreen('home-queued');
  await phone.tapControl('Clock out');
  await phone.expectText('Clocked in', 'Waiting to send');
  await phone.auditScreen('punch-offline');
  await phone.tapControl('History');
  await phone.expectText('Waiting to send');
  await phone.tapControl('Previous month');
  await phone.expectText('This loads when you reconnect.', 'Waiting to send');
  await phone.tapControl('Next month');

  await setTime(getJuneInstant(1, '10:30'));
  await phone.setOffline(false);
  await phone.expectText('Mon, 1 Jun · Present', '08:52', 'Sent later');
  await phone.expectNoText('Waiting to send');
  expect(await listRecords(staff)).toMatchObject([
    {
      deviceTime: expect.stringMatching(/^2026-06-01T08:52/),
      serverTime: '2026-06-01T10:30:00.000+08:00',
    },
  ]);
});

test('two taps 100 ms apart make one punch, and the second misses Home', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createTeam(backend);
  const phone = await openPhone(hr, INSIDE_SITE);
  await phone.tapControl('Clock in');
  await phone.expectText('No work sites yet', 'Punches save without a site.');
  const secondTargetText = await phone
    .getControl('Clock in')
    .evaluate(async button => {
      const {x, y, width, height} = button.getBoundingClientRect();
      button.click();
      await new Promise(resolve => setTimeout(resolve, 100));
      const target = document.elementFromPoint(x + width / 2, y + height / 2);
      target.click();
      return target.textContent;
    });
  expect(secondTargetText).toContain('Clock in');
  await phone.expectHome();
  expect(await listRecords(hr)).toMatchObject([
    {kind: 'in', siteId: null, noLocation: false, outsideSite: false},
  ]);
});

test('an offline punch with a photo survives a restart and an expired token', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeamWithSite(backend);
  const phone = await openPhone(staff, INSIDE_SITE);
  await phone.setOffline(true);
  await setTime(getJuneInstant(1, '08:40'));
  await phone.tapControl('Clock in');
  await phone.fillInputs({'Note (optional)': ' Side gate '});
  await phone.pickPhotos('Add a photo');
  await phone.expectText('Remove');
  await phone.tapControl('Clock in');
  await phone.expectHome();

  await phone.restartApp();
  await phone.expectText('Waiting to send', 'Clock out');
  await phone.setOffline(false);
  await phone.expectText('Present');
  await phone.tapControl(/In since/);
  await phone.expectText('“Side gate”');
  await expect(phone.getControl('Open photo 1')).toBeVisible();
  const records = await listRecords(staff);
  expect(records).toHaveLength(1);
  expect((await staff.send('GET', records[0].photoUrl)).status).toBe(200);
});

test("queued punches count on yesterday's cache", async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeam(backend);
  await postPunch(backend, staff, getJuneInstant(1, '09:00'));
  const phone = await openPhone(staff);
  await phone.expectText('In since 09:00', 'Present');
  await phone.setOffline(true);
  await setTime(getJuneInstant(2, '08:55'));
  await phone.expectText('Today has not loaded');
  await phone.expectNoText('Present');
  await phone.tapButtons('Clock in', 'Clock in');
  await phone.expectText('In since 08:55');
  await setTime(getJuneInstant(2, '17:00'));
  await phone.tapButtons('Clock out', 'Clock out');
  await phone.expectText('8 h 5 min', 'Out at 17:00', 'Clock in');
});

test('a failed load of Home allows a punch and claims no state', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone();
  await phone.page.route('**/api/home', route => route.fulfill({status: 503}));
  await phone.fillInputs({
    'Work e-mail': staff.email,
    Password: staff.password,
  });
  await phone.tapControl('Sign in');
  await phone.expectText('Today has not loaded');
  await phone.expectNoText('Not clocked in');
  await phone.auditScreen('home-failed');
  await phone.tapButtons('Clock in or out', 'Clock in or out');
  await phone.expectText(
    /^Clocked in at 08:/,
    /^Last punch on this phone at 08:/,
  );
  await phone.page.unroute('**/api/home');
  await phone.tapControl('Retry');
  await phone.expectText(/^In since 08:/, 'Clock out');
});

test('a refused punch shows its reason and stays beside the next one', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, staff} = await createTeam(backend, {
    staff: {joinDate: '2026-06-02'},
  });
  const phone = await openPhone(staff, INSIDE_SITE);
  await phone.tapButtons('Clock in', 'Clock in');
  await phone.expectText('Not sent', /^This is before the join date/);
  await phone.auditScreen('punch-refused');

  await hr.patch(`/admin/people/${staff.id}`, {joinDate: '2026-06-01'});
  await setTime(getJuneInstant(1, '08:05'));
  await phone.tapControl('Clock in');
  await phone.expectText('In since 08:05', '1 item not sent');
  await phone.tapControl(/In since/);
  await phone.expectText(
    'Mon, 1 Jun · Present',
    '08:00',
    /^This is before the join date/,
  );
});

test('the location follows the phone, and an outdated one is not sent', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeamWithSite(backend);
  const phone = await openPhone(staff, {...INSIDE_SITE, colorScheme: 'dark'});
  await phone.tapControl('Clock in');
  await phone.expectText('Inside site');
  await phone.page
    .context()
    .setGeolocation({latitude: 3.15, longitude: 101.6869});
  await setTime(getJuneInstant(1, '08:05'));
  await phone.expectText('Outside site', '1.2 km away');
  await phone.auditScreen('punch-outside-dark');

  // Like an unanswered permission prompt, this never calls back.
  await phone.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await setTime(getJuneInstant(1, '08:10'));
  await phone.expectNoText('Outside site');
  await setTime(getJuneInstant(1, '08:11'));
  await phone.expectText('Your location is taking a while');
  await phone.tapControl('Clock in');
  await phone.expectHome();
  expect(await listRecords(staff)).toMatchObject([{noLocation: true}]);
});

test('disabled location is explained and can be tried again', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeamWithSite(backend);
  const phone = await openPhone(staff, INSIDE_SITE);
  await phone.page.context().setGeolocation(null);
  await phone.tapControl('Clock in');
  await phone.expectText('Location is turned off');
  await expect(phone.getControl('Clock in')).toBeEnabled();
  await phone.page.context().setGeolocation(INSIDE_SITE.geolocation);
  await phone.tapControl('Try again');
  await phone.expectText('Inside site');
});
