import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {listRequests} from './support/requests.js';

test('of two offline requests for the last 2 days, the form stops the second', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  await hr.post('/admin/leave-types', {name: 'Annual leave', yearlyDays: 2});
  await hr.post('/admin/leave-types', {name: 'Study leave', yearlyDays: 0});
  const phone = await openPhone(staff);
  await phone.expectText('Annual leave');
  await phone.expectNoText('Study leave');
  await phone.setOffline(true);
  await phone.tapControl('Apply');
  await phone.pickDateTime('Last day', '2026-06-02');
  await phone.tapControl('Submit');
  await phone.expectText('Waiting to send');

  await phone.tapButtons('New request', 'Leave', 'Submit');
  await phone.expectText(
    'This overlaps leave that you already have on Mon, 1 Jun.',
  );
  await phone.pickDateTime('First day', '2026-06-08');
  await phone.pickDateTime('Last day', '2026-06-09');
  await phone.tapControl('Submit');
  await phone.expectText(
    'This needs 2 days, but your 2026 balance for Annual leave is 0 days.',
  );
});

test('queued leave whose response was lost counts once in the balance', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  await hr.post('/admin/leave-types', {name: 'Annual leave', yearlyDays: 9});
  const phone = await openPhone(staff);
  await phone.page.route('**/api/requests', route =>
    route.fetch().then(() => route.fulfill({status: 502})),
  );
  await phone.tapControl('Apply');
  await phone.pickDateTime('Last day', '2026-06-02');
  await phone.tapControl('Submit');
  await expect.poll(() => listRequests(staff)).toHaveLength(1);

  await phone.restartApp();
  await phone.expectText('1 item in your outbox', '7');
  await phone.tapControl('Apply');
  await phone.expectText('7 days left');
  await phone.page.unrouteAll({behavior: 'ignoreErrors'});
});

test('HR sets carry-over and a certificate, and the form follows both', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  await hr.post('/admin/leave-types', {name: 'Medical leave', yearlyDays: 14});
  const hrPhone = await openPhone(hr);
  await hrPhone.tapButtons('Settings', 'Leave types', 'Medical leave');
  await hrPhone.auditScreen('leave-type-plain');
  await hrPhone.tapControl('More rules');
  await hrPhone.fillInputs({'Carry over up to': '2,5'});
  await hrPhone.tapControl('Needs a certificate', 'switch');
  await hrPhone.auditScreen('leave-type-policy');
  await hrPhone.tapControl('Save');
  await hrPhone.expectText(
    '14 days a year · Paid · Carries over 2.5 · Needs a certificate',
  );

  const phone = await openPhone(staff);
  await phone.tapControl('Apply');
  await phone.pickDateTime('First day', '2027-01-20');
  await phone.expectText('16.5 days left');
  await phone.tapControl('Submit');
  await phone.expectText(
    'Medical leave needs a photo of a certificate or other proof.',
  );
  await phone.pickPhotos('Library');
  await phone.auditScreen('leave-form-certificate');
  await phone.tapControl('Submit');
  await phone.expectText('Leave request sent to Aisha');
  await phone.tapControl(/^Medical leave.*20 Jan 2027/);
  await phone.expectText('Photos', '2.5 carried over from 2026');
  await phone.auditScreen('request-leave-carry-over');
});

test('HR adds leave with a photo for someone else, once despite a lost answer', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend, {staff: {workDays: [1, 3]}});
  await hr.post('/admin/leave-types', {name: 'Medical leave', yearlyDays: 2});
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Ravi Kumar', 'Add leave');
  await phone.pickDateTime('Last day', '2026-06-05');
  await phone.expectText('2 days', '0 days left after this');
  await phone.auditScreen('leave-on-behalf');
  await phone.tapControl('Add a photo');
  await phone.pickPhotos('Library');
  await phone.expectText('Remove');
  await phone.page.route(
    '**/api/requests',
    route => route.fetch().then(() => route.fulfill({status: 502})),
    {times: 1},
  );
  await phone.tapControl('Add leave');
  await expect.poll(() => listRequests(staff)).toHaveLength(1);
  await phone.tapControl('Add leave');
  await phone.expectText('Leave added for Ravi', '2 taken · 0 left');
  expect(await listRequests(staff)).toMatchObject([
    {status: 'approved', days: 2, attachments: [expect.any(String)]},
  ]);
});
