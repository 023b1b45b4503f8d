import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {listRequests} from './support/requests.js';

async function openClaimForm(backend, openPhone, permissions = ['camera']) {
  const team = await createTeam(backend);
  await team.hr.post('/admin/claim-categories', {
    name: 'Meals',
    capPerClaim: 80,
  });
  const phone = await openPhone(team.staff, {permissions});
  await phone.tapButtons('New request', 'Claim');
  await phone.fillInputs({Amount: '48,90', Description: 'Lunch with a client'});
  return {...team, phone};
}

test('a claim needs a receipt and stays within its cap; the approver sees the receipts', async ({
  backend,
  openPhone,
}) => {
  const {phone, supervisor} = await openClaimForm(backend, openPhone);
  await phone.tapControl('Submit');
  await phone.expectText('Add a photo of the receipt.');
  await phone.pickPhotos('Camera');
  await phone.pickPhotos('Library', 6);
  await phone.expectText('5 receipts');
  await phone.tapButtons('Remove', 'Remove', 'Remove');
  await phone.fillInputs({Amount: '80.01'});
  await phone.tapControl('Submit');
  await phone.expectText('Meals is capped at RM 80.00 per claim.');
  await phone.fillInputs({Amount: '80'});
  await phone.auditScreen('claim-form');
  await phone.tapControl('Submit');
  await phone.expectText('Mon, 1 Jun · 2 receipts');

  const supervisorPhone = await openPhone(supervisor);
  await supervisorPhone.tapButtons('Approvals', 'Meals');
  await expect(supervisorPhone.page.getByAltText('Receipt 2')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
  await supervisorPhone.auditScreen('request-claim');
  await supervisorPhone.tapButtons('Open receipt 1', 'Next');
  await supervisorPhone.expectText('Receipt 2 of 2');
  await supervisorPhone.auditScreen('receipt-viewer');
});

test('a denied camera is disabled with an explanation', async ({
  backend,
  openPhone,
}) => {
  const {phone} = await openClaimForm(backend, openPhone, []);
  await phone.expectText('Camera access is off', /allow it for Tallyday/);
  await expect(phone.getControl('Camera')).toBeDisabled();
  await expect(phone.getControl('Library')).toBeEnabled();
  await phone.auditScreen('claim-form-denied');
});

test('an upload shows its progress; a failed one keeps the form and is retried', async ({
  backend,
  openPhone,
}) => {
  const {phone, staff} = await openClaimForm(backend, openPhone);
  await phone.pickPhotos('Library', 2);
  const uploadRoute = new Promise(resolve =>
    phone.page.route('**/api/uploads', resolve, {times: 1}),
  );
  await phone.tapControl('Submit');
  await phone.expectText(/^\d+% sent$/, 'Waiting');
  await phone.setOffline(true);
  await (await uploadRoute).fulfill({status: 500});
  await phone.expectText('Waiting to send');
  await expect(phone.getControl('Open receipt 2')).toBeVisible();
  await expect(phone.getInput('Amount')).toHaveValue('48,90');
  await phone.tapControl('Retry now');
  await phone.expectText(/^Tallyday cannot be reached/);
  await phone.setOffline(false);
  await phone.expectText('Claim sent to Aisha');
  expect((await listRequests(staff))[0].attachments).toHaveLength(2);
});

test('a claim made offline keeps its photos across a restart', async ({
  backend,
  openPhone,
}) => {
  const {phone, staff} = await openClaimForm(backend, openPhone);
  await phone.setOffline(true);
  await phone.pickPhotos('Library', 2);
  await phone.tapControl('Submit');
  await phone.expectText('My requests', 'Waiting to send');
  await phone.restartApp();
  await phone.tapButtons('1 item in your outbox', 'Meals');
  await expect(phone.page.getByAltText('Receipt 2')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
  await phone.setOffline(false);
  await phone.expectText('Claim sent to Aisha');
  const [{amount, attachments}] = await listRequests(staff);
  expect(amount).toBe(48.9);
  expect((await staff.send('GET', attachments[1])).status).toBe(200);
});

test("a claim's draft keeps its receipts", async ({backend, openPhone}) => {
  const {phone, staff} = await openClaimForm(backend, openPhone);
  await phone.pickPhotos('Library');
  await phone.tapButtons('Save draft', 'Meals');
  await phone.pickPhotos('Camera');
  await phone.tapControl('Submit');
  await phone.expectText('Claim sent to Aisha');
  expect(await listRequests(staff)).toMatchObject([
    {status: 'pending', attachments: [expect.any(String), expect.any(String)]},
  ]);
});
