import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {
  createCompany,
  createEmail,
  createTeam,
} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';

const backend = useTestServer();

const editPerson = (hr, {id}, changes) =>
  hr.send('PATCH', `/admin/people/${id}`, changes);
const addPerson = (hr, fields) =>
  hr.send('POST', '/admin/people', {
    name: 'Lee',
    email: createEmail(),
    ...fields,
  });
const listNames = page => page.items.map(person => person.name);

test('a new person needs only a name and an address', async () => {
  const {hr} = await createCompany(backend);
  const {status, body} = await addPerson(hr, {name: ' Lee '});
  expect(status).toBe(201);
  expect(body).toMatchObject({
    name: 'Lee',
    role: 'staff',
    supervisorId: null,
    baseSalary: 0,
    monthlyAllowances: 0,
    joinDate: '2026-06-01',
    workStart: null,
    workDays: null,
    active: true,
    isActivated: false,
  });
  expectFieldError(
    await addPerson(hr, {email: body.email.toUpperCase()}),
    'email',
  );
});

test.each([
  ['baseSalary', {baseSalary: 3000.005}],
  ['baseSalary', {baseSalary: 1e12}],
  ['monthlyAllowances', {monthlyAllowances: -1}],
  ['joinDate', {joinDate: '2026-02-30'}],
  ['workDays', {workDays: []}],
  ['workEnd', {workStart: '17:00'}],
])('refuses an invalid %s: %j', async (field, fields) => {
  expectFieldError(
    await addPerson((await createCompany(backend)).hr, fields),
    field,
  );
});

test('the list pages by name and searches text literally', async () => {
  const {hr} = await createCompany(backend);
  for (const name of ['zara', 'Ben 100%', 'amir', 'amir']) {
    await addPerson(hr, {name});
  }
  const firstPage = await hr.get('/admin/people?limit=1');
  const lastPage = await hr.get(`/admin/people?cursor=${firstPage.nextCursor}`);
  expect([...listNames(firstPage), ...listNames(lastPage)]).toEqual([
    'amir',
    'amir',
    'Ben 100%',
    'Hana Idris',
    'zara',
  ]);
  expect(lastPage.nextCursor).toBeNull();
  expect(listNames(await hr.get('/admin/people?search=%25'))).toEqual([
    'Ben 100%',
  ]);
  expect(listNames(await hr.get('/admin/people?search=+IDRIS++hana'))).toEqual([
    'Hana Idris',
  ]);
});

test('a supervisor is active, in the same company, and forms no cycle', async () => {
  const {hr, supervisor, staff} = await createTeam(backend);
  const otherCompany = await createCompany(backend);
  expectFieldError(
    await editPerson(hr, supervisor, {supervisorId: staff.id}),
    'supervisorId',
  );
  expectFieldError(
    await editPerson(hr, staff, {supervisorId: staff.id}),
    'supervisorId',
  );
  expectFieldError(
    await editPerson(hr, staff, {supervisorId: otherCompany.hr.id}),
    'supervisorId',
  );
  await editPerson(hr, supervisor, {active: false});
  expectFieldError(
    await editPerson(hr, staff, {supervisorId: supervisor.id}),
    'supervisorId',
  );
});

test('of two concurrent edits that would form a cycle, one is refused', async () => {
  const {hr, supervisor} = await createTeam(backend);
  const responses = await Promise.all([
    editPerson(hr, hr, {supervisorId: supervisor.id}),
    editPerson(hr, supervisor, {supervisorId: hr.id}),
  ]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
});

test('the last activated HR administrator stays', async () => {
  const company = await createCompany(backend);
  const {hr} = company;
  await addPerson(hr, {role: 'hr'});
  expectFieldError(await editPerson(hr, hr, {role: 'staff'}), 'role');
  expectFieldError(await editPerson(hr, hr, {active: false}), 'active');
  await company.addPerson({role: 'hr'});
  expect((await editPerson(hr, hr, {role: 'staff'})).status).toBe(200);
  expectError(await hr.send('GET', '/admin/people'), 403, 'forbidden');
});

test('deactivation takes effect at once, and reactivation restores sign-in', async () => {
  const {hr, supervisor, staff} = await createTeam(backend);
  expect(
    (await editPerson(hr, supervisor, {active: false})).body.terminationDate,
  ).toBe('2026-06-01');
  expectError(await supervisor.send('GET', '/me'), 401, 'unauthenticated');
  expect((await staff.get('/me')).employee.supervisorId).toBeNull();
  expect(
    (await editPerson(hr, supervisor, {active: true})).body.terminationDate,
  ).toBeNull();
  expect((await supervisor.get('/me')).employee.isSupervisor).toBe(false);
});

test('a returning person whose address is in use elsewhere is invited again', async () => {
  const {hr, staff} = await createTeam(backend);
  await editPerson(hr, staff, {active: false});
  await (await createCompany(backend)).addPerson({email: staff.email});
  expect((await editPerson(hr, staff, {active: true})).body).toMatchObject({
    active: true,
    isActivated: false,
  });
  expect((await backend.mailbox.takeMessage(staff.email)).subject).toMatch(
    /^Join/,
  );
});

test("correcting an invited person's address cancels the first code", async () => {
  const {hr} = await createCompany(backend);
  const person = (await addPerson(hr)).body;
  const setPassword = token =>
    backend.anonymous.send('POST', '/auth/set-password', {
      token,
      password: hr.password,
    });
  const firstCode = await backend.mailbox.takeCode(person.email);
  const {email} = (await editPerson(hr, person, {email: createEmail()})).body;
  expectFieldError(await setPassword(firstCode), 'token');
  expect(
    (await setPassword(await backend.mailbox.takeCode(email))).status,
  ).toBe(200);
});
