import {
  createCompany,
  createEmail,
  createTeam,
} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';

const LONG_NAME = 'Nur Farhana Alexandra binti Abdul Rahman Al-Haddad';

test('HR resends an invitation, deactivates with a last day and reactivates', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor} = await createTeam(backend);
  const {email} = await hr.post('/admin/people', {
    name: LONG_NAME,
    email: createEmail('nur.farhana.alexandra.alhaddad'),
    supervisorId: supervisor.id,
    baseSalary: 123456.78,
    joinDate: '2026-01-05',
  });
  const firstCode = await backend.mailbox.takeCode(email);
  const phone = await openPhone(hr);
  await phone.tapButtons('People', LONG_NAME);
  await phone.expectText('RM 123,456.78', 'Invited', 'No leave types yet');
  await phone.auditScreen('person');
  await phone.tapControl('Resend invitation');
  await phone.expectText(`Sending an invitation to ${email}`);
  expect(await backend.mailbox.takeCode(email)).not.toBe(firstCode);

  await phone.tapControl('Deactivate');
  await phone.pickDateTime('Last day', '2026-05-29');
  await phone.tapControl('Deactivate');
  await phone.expectText(
    `${LONG_NAME} is deactivated`,
    'Deactivated',
    '29 May 2026',
  );
  await phone.expectNoText('Resend invitation');
  await phone.tapControl('Back');
  await phone.expectText('Ravi Kumar', 'Deactivated');
  await phone.setOffline(true);
  await phone.expectText(/^Last updated/);
  await phone.auditScreen('people-offline');
  await phone.setOffline(false);

  await phone.tapButtons(LONG_NAME, 'Reactivate', 'Reactivate');
  await phone.expectText(`${LONG_NAME} is active again`, 'Invited');
  await phone.expectNoText('Last day');

  await phone.tapControl('History');
  await phone.expectText(
    `Deactivated ${LONG_NAME}`,
    `Reactivated ${LONG_NAME}`,
    'Time away: left on 29 May 2026, returned on 1 Jun 2026',
  );
});

test('someone who has not joined yet is deactivated without a last day', async ({
  backend,
  openPhone,
}) => {
  const {hr, addPerson} = await createCompany(backend);
  await addPerson({joinDate: '2026-07-01'});
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Mei Ling Tan', 'Deactivate');
  await phone.expectText('Deactivate Mei Ling Tan?');
  await phone.expectNoText('Last day');
  await phone.tapControl('Deactivate');
  await phone.expectText('Deactivated');
});

test('a leave entitlement is set and cleared for one person and year', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  const leaveType = await hr.post('/admin/leave-types', {
    name: 'Annual',
    yearlyDays: 14,
  });
  await hr.post('/admin/leave-types', {name: 'Unpaid', yearlyDays: null});
  await staff.post('/requests', {
    type: 'leave',
    leaveTypeId: leaveType.id,
    startDate: '2026-06-08',
    endDate: '2026-06-10',
  });
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Ravi Kumar', 'Annual');
  await phone.fillInputs({'Days in 2026': '2'});
  await phone.tapControl('Save');
  await phone.expectFieldError(
    'Days in 2026',
    'Ravi Kumar already has 3 days taken or pending in 2026. Enter at least 3.',
  );
  await phone.auditScreen('person-entitlement-sheet');
  await phone.fillInputs({'Days in 2026': '16,5'});
  await phone.tapControl('Save');
  await phone.expectText(
    '16.5 days',
    '0 taken · 3 pending · 13.5 left',
    'Personal',
  );
  await phone.auditScreen('person-entitlements');

  await phone.tapControl('2027', 'radio');
  await phone.expectText('14 days', '0 taken · 14 left');
  await phone.tapControl('2026', 'radio');
  await phone.tapControl('Annual');
  await phone.fillInputs({'Days in 2026': ''});
  await phone.tapControl('Save');
  await phone.expectText('0 taken · 3 pending · 11 left');
  await phone.expectNoText('Personal');

  await phone.tapControl('Attendance and requests');
  await phone.expectText('Team member', 'Ravi Kumar', '11');
});
