import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {submitTrip} from './support/requests.js';

test('a supervisor delegates from the leave form, the delegate decides, and the supervisor ends it', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor, staff, addPerson} = await createTeam(backend);
  const delegate = await addPerson({name: 'Omar Idris'});
  await hr.post('/admin/leave-types', {name: 'Annual leave', yearlyDays: 14});
  await submitTrip(staff);

  const phone = await openPhone(supervisor);
  await phone.tapButtons('Requests', 'New request', 'Leave');
  await phone.pickDateTime('Last day', '2026-06-05');
  await phone.tapControl('Delegate approvals');
  await phone.tapControl('Save');
  await phone.expectFieldError('Colleague', 'Choose a colleague.');
  await phone.pickOption('Colleague', 'Omar Idris', 'omar');
  await phone.tapControl('Save');
  await phone.expectText('Omar Idris approves for you, 1–5 Jun');
  await phone.auditScreen('delegation-leave-form');

  const delegatePhone = await openPhone(delegate);
  await delegatePhone.expectText(
    'You approve for Aisha Rahman until Fri, 5 Jun',
  );
  await delegatePhone.auditScreen('delegation-home');
  await delegatePhone.tapButtons(
    'Notifications',
    'You approve for Aisha Rahman',
  );
  await delegatePhone.expectText('For Aisha Rahman');
  await delegatePhone.expectNoText('Delegate');
  await delegatePhone.auditScreen('delegation-queue');
  await delegatePhone.tapButtons('Head office → Port Klang', /^Approve$/);
  await delegatePhone.expectText(
    'Approved by Omar Idris',
    'On behalf of Aisha Rahman',
  );

  await phone.restartApp();
  await phone.tapButtons('Approvals', 'Delegate');
  await phone.auditScreen('delegation-sheet');
  await phone.tapControl('End');
  await phone.expectText('Delegation ended');
  await delegatePhone.restartApp();
  await delegatePhone.expectHome();
  await delegatePhone.expectNoText('Approvals');
});

test('an approver turns the daily e-mail off', async ({backend, openPhone}) => {
  const {supervisor} = await createTeam(backend);
  const phone = await openPhone(supervisor);
  await phone.tapControl('Account');
  await phone.tapControl('Daily e-mail', 'switch');
  await expect(phone.getControl('Daily e-mail', 'switch')).not.toBeChecked();
  await expect
    .poll(async () => (await supervisor.get('/me')).approvalReminders)
    .toEqual({isEnabled: false});
  await phone.auditScreen('account-reminders');
});
