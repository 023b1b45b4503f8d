import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {createCompany, createEmail} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {beforeEach, expect, test} from 'vitest';
import {buildTrip, JUNE} from '../pay/test/payFixture.js';
import {createTermsFixture} from '../terms/test/termsFixture.js';

const NOTICE = {terminationDate: '2026-06-30'};

const backend = useTestServer();

let fixture;
beforeEach(async () => {
  fixture = await createTermsFixture(backend);
});

const sendLogIn = ({email, password}) =>
  backend.anonymous.send('POST', '/auth/login', {email, password});

async function listAbsentDates({id}, startDate) {
  const {attendanceDays} = await fixture.hr.get(
    `/attendance?employeeId=${id}&month=${JUNE}`,
  );
  return attendanceDays
    .filter(({date, status}) => date >= startDate && status === 'absent')
    .map(day => day.date);
}

test.each([
  ['alone', [{terminationDate: '2026-06-12'}]],
  [
    'after a reactivation',
    [{active: true}, {active: false, terminationDate: '2026-06-12'}],
  ],
  [
    'as a period',
    [{employmentPeriods: [{startDate: '2026-06-01', endDate: '2026-06-12'}]}],
  ],
])('a last day that is corrected %s is shown and paid', async (_, edits) => {
  const {staff, editPerson, getPerson, calculateStaffLine} = fixture;
  for (const changes of [
    {active: false, terminationDate: '2026-06-05'},
    ...edits,
  ]) {
    await editPerson(staff, changes);
  }
  expect(await getPerson(staff)).toMatchObject({
    active: false,
    terminationDate: '2026-06-12',
  });
  expect((await calculateStaffLine(JUNE)).base).toBe(1363.64);
});

test.each([
  ['a return', {active: true}, 2045.45],
  ['a mistake', {active: true, terminationDate: null}, 3000],
])(
  'after a last day of 5 June, %s on the 17th: %j pays %d',
  async (_, changes, expectedBase) => {
    const {staff, editPerson, calculateStaffLine} = fixture;
    await editPerson(staff, {active: false, terminationDate: '2026-06-05'});
    await editPerson(staff, changes);
    expect((await calculateStaffLine(JUNE)).base).toBe(expectedBase);
  },
);

test('access lasts to the end of the last day, and then ends on every route', async () => {
  const {staff, editPerson, setDate} = fixture;
  expect((await editPerson(staff, NOTICE)).active).toBe(true);
  setDate('06-30', '23:59');
  await staff.post('/attendance', {deviceTime: backend.clock.now()});
  const {refreshToken} = (await sendLogIn(staff)).body;

  setDate('07-01', '00:00');
  expect(
    (await backend.anonymous.send('POST', '/auth/refresh', {refreshToken}))
      .status,
  ).toBe(401);
  expectError(await staff.send('GET', '/me'), 401, 'unauthenticated');
  expect((await sendLogIn(staff)).status).toBe(401);
});

test('after a last day, an invitation is void and the address is free for another company', async () => {
  const {hr, staff, editPerson, setDate} = fixture;
  const invitee = await hr.post('/admin/people', {
    name: 'Lee',
    email: createEmail(),
  });
  const token = await backend.mailbox.takeCode(invitee.email);
  await editPerson(invitee, {terminationDate: '2026-06-18'});
  await editPerson(staff, NOTICE);

  setDate('06-19');
  expectFieldError(
    await backend.anonymous.send('POST', '/auth/set-password', {
      token,
      password: hr.password,
    }),
    'token',
  );
  setDate('07-01');
  const newColleague = await (
    await createCompany(backend)
  ).addPerson({email: staff.email});
  expect((await sendLogIn(staff)).body.employee.id).toBe(newColleague.id);
});

test('the days between a deactivation and a later last day are paid and are not absences', async () => {
  const {hr, staff, editPerson, setDate, calculateStaffLine} = fixture;
  await editPerson(staff, {active: false, ...NOTICE});
  expect((await sendLogIn(staff)).status).toBe(401);
  setDate('06-30', '20:00');
  expect(await listAbsentDates(staff, '2026-06-16')).toEqual(['2026-06-16']);
  expect((await hr.get('/dashboard')).monthSummary.absentCount).toBe(
    22 + 22 + 12,
  );
  expect((await calculateStaffLine(JUNE)).base).toBe(3000);
});

test('when the last day passes, the successor gets the reports and their requests once', async () => {
  const {
    hr,
    supervisor,
    staff,
    addPerson,
    editPerson,
    getPerson,
    setDate,
    submitRequest,
  } = fixture;
  const successor = await addPerson();
  const trip = await submitRequest(buildTrip(25));
  await editPerson(supervisor, {...NOTICE, successorId: successor.id});
  expect((await getPerson(staff)).supervisorId).toBe(supervisor.id);

  setDate('07-01');
  const queues = await Promise.all(
    [1, 2, 3].map(() => successor.get('/approvals')),
  );
  expect(queues.map(({items}) => items[0].id)).toEqual([
    trip.id,
    trip.id,
    trip.id,
  ]);
  const {items} = await hr.get('/admin/audit-events');
  expect(
    items
      .filter(event => event.actorId === null)
      .map(event => event.changes[0].description),
  ).toEqual(['Supervisor: Aisha Rahman → Mei Ling Tan', 'Access: Yes → No']);
});

test("a successor from the team takes the leaver's place, without a cycle", async () => {
  const {hr, supervisor, staff, addPerson, editPerson, getPerson} = fixture;
  const colleague = await addPerson({supervisorId: supervisor.id});
  await editPerson(supervisor, {
    supervisorId: hr.id,
    active: false,
    successorId: staff.id,
  });
  expect((await getPerson(staff)).supervisorId).toBe(hr.id);
  expect((await getPerson(colleague)).supervisorId).toBe(staff.id);
});

test('a successor who leaves first is replaced by their own', async () => {
  const {hr, supervisor, staff, addPerson, editPerson, getPerson, setDate} =
    fixture;
  const successor = await addPerson();
  await editPerson(supervisor, {...NOTICE, successorId: successor.id});
  await editPerson(successor, {
    terminationDate: '2026-06-20',
    successorId: hr.id,
  });
  setDate('07-01');
  expect((await getPerson(staff)).supervisorId).toBe(hr.id);
});

test('a successor is another active person of the company', async () => {
  const {supervisor, staff, editPerson, sendEdit} = fixture;
  await editPerson(staff, {active: false});
  for (const {id} of [supervisor, staff, (await createCompany(backend)).hr]) {
    expectFieldError(
      await sendEdit(supervisor, {...NOTICE, successorId: id}),
      'successorId',
    );
  }
});

test('one activated HR administrator always has no last day', async () => {
  const {hr, addPerson, editPerson, sendEdit} = fixture;
  expectFieldError(await sendEdit(hr, NOTICE), 'terminationDate');
  await editPerson(await addPerson({role: 'hr'}), NOTICE);
  expectFieldError(await sendEdit(hr, {role: 'staff'}), 'role');
  expect(
    (
      await sendEdit(hr, {
        employmentPeriods: [{startDate: '2026-06-01', endDate: '2030-01-01'}],
      })
    ).status,
  ).toBe(422);
});
