import {createTeam} from '@tallyday/dev/testing/company.js';
import {
  getJuneInstant,
  HEAD_OFFICE,
  INSIDE_SITE,
  listRecords,
  postPunch,
} from './support/attendance.js';
import {expect, test} from './support/fixtures.js';

async function getWorkedMinutes(employee, dayOfMonth) {
  const {attendanceDays} = await employee.get('/attendance');
  return attendanceDays[dayOfMonth - 1].workedMinutes;
}

test('a forgotten clock-out takes 4 taps to ask for, and 1 and a swipe to approve', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff, supervisor} = await createTeam(backend);
  await postPunch(backend, staff, getJuneInstant(1, '09:00'), {kind: 'in'});
  await setTime(getJuneInstant(2, '08:50'));
  const phone = await openPhone(staff);
  await phone.auditScreen('home-both-choices');
  await phone.tapControl('Missing clock-out');
  await phone.expectText('In 09:00 · Out 17:00', '8 h');
  await phone.pickDateTime('Clocked out', '17:30');
  await phone.expectText('8 h 30 min');
  await phone.auditScreen('correction-sheet');
  await phone.tapControl('Send');
  await phone.expectText(
    'Correction sent to Aisha',
    'Mon, 1 Jun · Waiting for approval',
  );
  expect(phone.tapCount).toBe(4);

  const supervisorPhone = await openPhone(supervisor);
  await supervisorPhone.tapControl('Approvals');
  await supervisorPhone.expectText('17:30');
  await supervisorPhone.auditScreen('approvals-correction');
  await supervisorPhone.swipeRow('Missed clock-out', 'right');
  await expect
    .poll(() => getWorkedMinutes(staff, 1), {timeout: 15_000})
    .toBe(510);
  expect(supervisorPhone.tapCount).toBe(1);
});

test('a day that began with Clock in at 17:00 is repaired offline, in one request', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff, supervisor} = await createTeam(backend);
  await setTime(getJuneInstant(1, '17:00'));
  const phone = await openPhone(staff, {colorScheme: 'dark'});
  await phone.tapButtons('Clock in', 'Clock in', /In since 17:00/);
  await phone.expectText(/^Mon, 1 Jun · Late/);
  await phone.setOffline(true);
  await phone.tapControl('Ask for a correction');
  await phone.expectText('In 09:00 · Out 17:00', '8 h');
  await phone.auditScreen('correction-whole-day-dark');
  await phone.tapControl('Replace the 17:00 clock-in', 'switch');
  await phone.expectText('In 09:00 · Out 17:00 · In 17:00');
  await phone.tapControl('Replace the 17:00 clock-in', 'switch');
  await phone.tapControl('Send');
  await phone.expectText('Correction requested', 'Waiting to send');
  await phone.setOffline(false);
  await phone.expectText('Waiting for approval');

  const supervisorPhone = await openPhone(supervisor);
  await supervisorPhone.tapButtons('Approvals', 'Missed punches');
  await supervisorPhone.expectText(
    '17:00 clock-in',
    /^Mon, 1 Jun · Late/,
    'In 09:00 · Out 17:00',
  );
  await supervisorPhone.auditScreen('correction-detail');
  await supervisorPhone.tapControl('Approve');
  await expect.poll(() => getWorkedMinutes(staff, 1)).toBe(480);
});

test("Friday's offline clock-out becomes a correction request on Monday", async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, staff, supervisor} = await createTeam(backend);
  await hr.post('/admin/sites', HEAD_OFFICE);
  await postPunch(backend, staff, getJuneInstant(5, '09:00'), {kind: 'in'});
  const phone = await openPhone(staff, INSIDE_SITE);
  await phone.setOffline(true);
  await setTime(getJuneInstant(5, '17:05'));
  await phone.tapControl('Clock out');
  await phone.fillInputs({'Note (optional)': 'No signal'});
  await phone.pickPhotos('Add a photo');
  await phone.expectText('Inside site', 'Remove');
  await phone.tapControl('Clock out');
  await phone.expectHome();

  await setTime(getJuneInstant(8, '08:30'));
  await phone.setOffline(false);
  await phone.expectText('Fri, 5 Jun · Waiting for approval');
  await expect
    .poll(async () => (await supervisor.get('/approvals')).items)
    .toMatchObject([
      {
        kind: 'out',
        deviceTime: expect.stringMatching(/^2026-06-05T17:05/),
        siteName: 'Head office',
        note: 'No signal',
        attachments: [expect.any(String)],
      },
    ]);
  await phone.tapControl('Missing clock-out');
  await phone.expectText('Head office', '8 h 5 min', 'Withdraw');
  await phone.auditScreen('correction-from-punch');
});

test('Clock out is offered while the clock-in waits for approval', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff, supervisor} = await createTeam(backend);
  await setTime(getJuneInstant(1, '17:00'));
  const {id, version} = await staff.post('/requests', {
    type: 'punch_correction',
    kind: 'in',
    deviceTime: getJuneInstant(1, '09:00'),
    reason: 'Forgot to punch',
  });
  const phone = await openPhone(staff);
  await phone.expectText(/worked since Mon, 1 Jun, 09:00/);
  await phone.auditScreen('home-clock-in-requested');
  await phone.tapButtons('Clock out', 'Clock out');
  await phone.expectHome();
  await supervisor.post(`/requests/${id}/decide`, {
    version,
    decision: 'approve',
  });
  await expect.poll(() => getWorkedMinutes(staff, 1)).toBe(480);
});

test('a day worker who covers a night clocks out in the morning, also offline', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeam(backend);
  await setTime(getJuneInstant(2, '22:00'));
  const phone = await openPhone(staff);
  await phone.setOffline(true);
  await phone.tapButtons('Clock in', 'Clock in');
  await phone.expectText('In since 22:00');
  await setTime(getJuneInstant(3, '06:00'));
  await phone.expectText('8 h', 'Clock in', 'Clock out');
  await phone.tapButtons('Clock out', 'Clock out');
  await phone.expectHome();
  await phone.auditScreen('home-after-night-cover');
  await phone.setOffline(false);
  await expect.poll(() => getWorkedMinutes(staff, 2)).toBe(480);
});

test('both punches arrive while uploads fail', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff, INSIDE_SITE);
  await phone.page.route('**/api/uploads', route =>
    route.fulfill({status: 500}),
  );
  await phone.tapControl('Clock in');
  await phone.pickPhotos('Add a photo');
  await phone.expectText('Remove');
  await phone.tapControl('Clock in');
  await phone.expectHome();
  await setTime(getJuneInstant(1, '17:00'));
  await phone.tapButtons('Clock out', 'Clock out');
  await expect
    .poll(() => listRecords(staff))
    .toMatchObject([{kind: 'in', photoUrl: null}, {kind: 'out'}]);
});

test('a punch is saved at once while the server hangs, and sent later', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  let recoverServer;
  const recovery = new Promise(resolve => {
    recoverServer = resolve;
  });
  await phone.page.route('**/api/attendance', route =>
    recovery.then(() => route.continue()),
  );
  await phone.tapButtons('Clock in', 'Clock in');
  await phone.expectText(
    'Clocked in at 08:00. Saved on this phone, waiting to send.',
    'Waiting to send',
    'Clock out',
  );
  recoverServer();
  await phone.expectText('Present');
  expect(await listRecords(staff)).toMatchObject([
    {kind: 'in', isKindStated: true},
  ]);
});
