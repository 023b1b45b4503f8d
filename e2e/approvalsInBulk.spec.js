import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {listRequests, submitTrip} from './support/requests.js';

async function submitTrips(client, count) {
  for (let index = 0; index < count; index += 1) {
    await submitTrip(client, {toPlace: `Client ${index}`});
  }
}

test('120 requests are approved in 3 taps, and those with a warning stay', async ({
  backend,
  openPhone,
}) => {
  const {supervisor, staff, addPerson} = await createTeam(backend);
  const supervisorId = supervisor.id;
  const colleague = await addPerson({supervisorId});
  await submitTrips(staff, 84);
  await submitTrips(await addPerson({name: 'Omar Idris', supervisorId}), 34);
  await submitTrips(colleague, 2);
  for (const hour of [10, 12, 14]) {
    await colleague.post('/requests', {
      type: 'overtime',
      date: '2026-06-01',
      startTime: `${hour}:00`,
      endTime: `${hour + 1}:00`,
      reason: 'Stock count',
    });
  }
  const phone = await openPhone(supervisor);
  await phone.tapControl('Approvals');
  await phone.expectText('All 123', '84 requests · 2,100 km', 'RM 1,260.00');
  await phone.auditScreen('approvals-groups');
  await phone.tapControl('Approve 120 selected');
  await phone.expectText('RM 1,800.00');
  await phone.auditScreen('approvals-bulk');
  await phone.tapControl('Approve 120');
  await phone.expectText('120 approved');
  expect(phone.tapCount).toBe(3);
  await phone.tapControl('Done');
  await phone.expectText('3 requests · 3 warnings', 'Nothing selected');
  expect((await supervisor.get('/home')).pendingApprovalCount).toBe(3);
  expect((await staff.get('/notifications')).items).toMatchObject([
    {title: '84 requests approved'},
  ]);
});

test('after a lost response, a second tap reports the selected 5 as approved', async ({
  backend,
  openPhone,
}) => {
  const {supervisor, staff} = await createTeam(backend);
  await submitTrips(staff, 6);
  const phone = await openPhone(supervisor);
  await phone.page.route(
    '**/approvals/approve',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await phone.tapControl('Approvals');
  await phone.tapControl('Ravi Kumar', 'checkbox');
  await phone.expectText('Nothing selected');
  await phone.tapControl('Ravi Kumar', 'checkbox');
  await phone.tapControl('Ravi Kumar');
  await phone.tapControl('Head office → Client 0', 'checkbox');
  await phone.tapButtons('Approve 5 selected', 'Approve 5');
  await phone.expectText('No answer for 5 requests');
  await phone.auditScreen('approvals-bulk-interrupted');
  await phone.tapControl('Approve 5');
  await phone.expectText('5 approved');
  expect((await listRequests(staff)).map(({status}) => status)).toEqual([
    'pending',
    ...Array(5).fill('approved'),
  ]);
});

test('a request that changes or arrives after the total was shown stays pending', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor, staff} = await createTeam(backend);
  const {id: leaveTypeId} = await hr.post('/admin/leave-types', {
    name: 'Annual leave',
    yearlyDays: 14,
  });
  await submitTrip(staff);
  await staff.post('/requests', {
    type: 'leave',
    leaveTypeId,
    startDate: '2026-06-10',
    endDate: '2026-06-12',
  });
  const phone = await openPhone(supervisor);
  await phone.tapButtons('Approvals', 'Approve 2 selected');
  await hr.post('/admin/holidays', {name: 'Harvest', date: '2026-06-11'});
  await submitTrip(staff, {toPlace: 'Ipoh'});
  await phone.tapControl('Approve 2');
  await phone.expectText('1 of 2 approved', 'Changed: check again');
  expect((await listRequests(staff)).map(({status}) => status)).toEqual([
    'approved',
    'pending',
    'pending',
  ]);
});

test('a person with one waiting request has one checkbox', async ({
  backend,
  openPhone,
}) => {
  const {supervisor, staff, addPerson} = await createTeam(backend);
  await submitTrip(staff);
  await submitTrips(
    await addPerson({name: 'Omar Idris', supervisorId: supervisor.id}),
    2,
  );
  const phone = await openPhone(supervisor);
  await phone.tapControl('Approvals');
  await phone.expectText('Head office → Port Klang', 'Approve 3 selected');
  await expect(phone.page.getByRole('checkbox')).toHaveCount(4);
  await phone.auditScreen('approvals-single-request');
  await phone.tapControl('Ravi Kumar', 'checkbox');
  await phone.expectText('Approve 2 selected');
});
