import {createTeam} from '@tallyday/dev/testing/company.js';
import {TRIP} from '@tallyday/dev/testing/trip.js';
import {expect, test} from './support/fixtures.js';

function approveRequest(supervisor, {id, version}) {
  return supervisor.post(`/requests/${id}/decide`, {
    version,
    decision: 'approve',
  });
}

test('approved leave is shortened after its effect is shown to both sides', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor, staff} = await createTeam(backend);
  const {id: leaveTypeId} = await hr.post('/admin/leave-types', {
    name: 'Unpaid leave',
    yearlyDays: 10,
    isPaid: false,
  });
  await approveRequest(
    supervisor,
    await staff.post('/requests', {
      type: 'leave',
      leaveTypeId,
      startDate: '2026-06-22',
      endDate: '2026-06-24',
    }),
  );
  const staffPhone = await openPhone(staff);
  await staffPhone.tapButtons('Requests', 'Unpaid leave', 'Cancel or shorten');
  await staffPhone.expectText('3 days given back', 'Pay goes up by RM 346.15');
  await staffPhone.tapControl('Some days', 'radio');
  await staffPhone.expectText(
    '1 day given back',
    '2 days stay approved',
    'Pay goes up by RM 115.38',
  );
  await staffPhone.tapControl('Ask to shorten');
  await staffPhone.expectFieldError('Reason', 'Say why this is cancelled.');
  await staffPhone.fillInputs({Reason: 'Back a day early'});
  await staffPhone.auditScreen('cancellation-form');
  await staffPhone.tapControl('Ask to shorten');
  await staffPhone.expectText(
    'Cancellation sent to Aisha',
    'Wed, 24 Jun · Back a day early',
  );

  const phone = await openPhone(supervisor);
  await phone.tapControl('Approvals');
  await phone.expectText('Cancel leave');
  await phone.expectText('Nothing selected');
  await phone.auditScreen('approvals-cancellation');
  await phone.tapControl('Cancel leave');
  await phone.expectText('1 day given back', 'Pay goes up');
  await phone.auditScreen('request-cancellation');
  await phone.tapControl('Approve');
  await phone.expectText('Cancellation approved');
  await phone.tapControl('View the leave');
  await phone.expectText(
    'Shortened',
    'Shortened by',
    'Wed, 24 Jun cancelled by Aisha Rahman',
  );
  await expect(phone.getControl('Taken: 2', 'group')).toBeVisible();
  await phone.auditScreen('request-shortened');

  await staffPhone.tapControl('Back');
  await staffPhone.expectText('22–23 Jun', 'Shortened');
  await staffPhone.auditScreen('requests-shortened');
});

test('HR cancels a paid trip, which the next payslip takes back', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor, staff} = await createTeam(backend);
  const trip = await approveRequest(
    supervisor,
    await staff.post('/requests', {...TRIP, date: '2026-06-01'}),
  );
  const run = await hr.post('/admin/pay-runs/run', {month: '2026-06'});
  await hr.post(`/admin/pay-runs/${run.id}/lock`, {version: run.version});
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  await phone.tapButtons('People', 'Ravi Kumar', 'Attendance and requests');
  await phone.tapButtons(new RegExp(trip.toPlace), 'Cancel trip');
  await phone.expectText(
    `Pay goes down by RM ${trip.amount.toFixed(2)}`,
    'That month is locked, so the next payslip has a correction',
  );
  await phone.fillInputs({Reason: 'Company van'});
  await phone.auditScreen('cancellation-form-trip');
  await phone.tapControl('Cancel trip');
  await phone.expectText(
    'Trip cancelled',
    'Cancelled',
    'Cancelled by Hana Idris',
  );
  await phone.expectNoText('Cancel trip');
  await phone.auditScreen('request-cancelled');
});
