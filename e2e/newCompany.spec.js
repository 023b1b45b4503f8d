import {TEST_PASSWORD} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {fillTrip} from './support/requests.js';

test.use({databaseGroup: 'empty'});

const AT_HEAD_OFFICE = {
  permissions: ['geolocation', 'camera'],
  geolocation: {latitude: 3.1478, longitude: 101.6953},
};

test('an empty company reaches one approved request of each type through the screens alone', async ({
  backend,
  openPhone,
}) => {
  test.slow();
  expect(
    await backend.database.queryRows({text: 'SELECT id FROM company'}),
  ).toEqual([]);
  const hrPhone = await openPhone(null, AT_HEAD_OFFICE);

  async function completeChecklistStep(title, inputs) {
    await hrPhone.tapControl(title);
    await hrPhone.fillInputs(inputs);
    await hrPhone.tapControl('Save');
  }

  async function acceptInvitation(email) {
    const phone = await openPhone(null, AT_HEAD_OFFICE);
    await phone.tapControl('Invited? Set password');
    await phone.fillInputs({
      Code: await backend.mailbox.takeCode(email),
      'New password': TEST_PASSWORD,
    });
    await phone.tapControl('Set password');
    await phone.expectText('0 pending');
    return phone;
  }

  await test.step('register', async () => {
    await hrPhone.tapControl('Register your company');
    await hrPhone.fillInputs({
      'Company name': 'Selat Logistics',
      'Your name': 'Hana Idris',
      'Work e-mail': 'hana@example.com',
      Password: TEST_PASSWORD,
    });
    await hrPhone.pickOption('Currency', 'Malaysian Ringgit', 'myr');
    await hrPhone.pickOption('Time zone', 'Kuala Lumpur', 'kuala');
    await hrPhone.auditScreen('register');
    await hrPhone.tapControl('Register');
    await hrPhone.expectText('Set up your company · 0 of 5');
    await hrPhone.auditScreen('home-checklist');
  });

  await test.step('follow the checklist', async () => {
    await completeChecklistStep('Set the mileage rate', {
      'Rate per km': '0,60',
    });
    await completeChecklistStep('Add a work site', {
      Name: 'Head office',
      Latitude: '3.1478',
      Longitude: '101.6953',
    });
    await completeChecklistStep('Add a leave type', {
      Name: 'Annual leave',
      'Days a year': '14',
    });
    await completeChecklistStep('Add a claim category', {Name: 'Meals'});
    await hrPhone.tapControl('Add your first employee');
    await hrPhone.fillInputs({
      Name: 'Aisha Rahman',
      'Work e-mail': 'aisha@example.com',
    });
    await hrPhone.tapControl('Send invitation');
    await hrPhone.expectHome();
    await hrPhone.expectNoText(/^Set up your company/);
    await hrPhone.tapButtons('People', 'Add person');
    await hrPhone.fillInputs({
      Name: 'Ravi Kumar',
      'Work e-mail': 'ravi@example.com',
    });
    await hrPhone.pickOption('Supervisor', 'Aisha Rahman');
    await hrPhone.tapControl('Send invitation');
  });

  const supervisorPhone = await acceptInvitation('aisha@example.com');
  const phone = await acceptInvitation('ravi@example.com');

  await test.step('clock in and submit', async () => {
    await phone.tapControl('Clock in');
    await phone.expectText('Inside site');
    await phone.tapControl('Clock in');
    await phone.expectText(/^In since 08:\d\d · Head office$/);
    await phone.tapControl('Log a trip');
    await fillTrip(phone);
    await phone.tapControl('Submit');
    await phone.expectText('Trip sent to Aisha');
    await phone.tapButtons('Back', 'Apply');
    await phone.pickDateTime('First day', '2026-06-10');
    await phone.tapButtons('Submit', 'New request', 'Claim');
    await phone.fillInputs({Amount: '20', Description: 'Lunch'});
    await phone.pickPhotos('Camera');
    await phone.tapButtons('Submit', 'New request', 'Overtime');
    await phone.pickDateTime('End', '19:00');
    await phone.fillInputs({Reason: 'Stock count'});
    await phone.tapControl('Submit');
    await phone.expectText('Overtime sent to Aisha');
  });

  await test.step('approve by swipe and read the notifications', async () => {
    await supervisorPhone.tapControl('Approvals');
    for (const title of [
      'Head office → Port Klang',
      'Annual leave',
      'Meals',
      'Overtime',
    ]) {
      await supervisorPhone.swipeRow(title, 'right');
      await expect(supervisorPhone.getControl(title)).toBeHidden();
    }
    await supervisorPhone.tapControl('Back');
    await supervisorPhone.expectText('0 waiting');
    await phone.tapButtons('Back', 'Notifications, 4 unread');
    await phone.expectText(
      'Leave approved',
      'Claim approved',
      'Overtime approved',
    );
    await phone.tapControl('Trip approved');
    await phone.expectText('RM 15.00', 'Approved by Aisha Rahman');
  });
});
