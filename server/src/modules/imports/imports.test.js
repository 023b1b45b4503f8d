import {createUploadForm} from '@tallyday/dev/apiClient.js';
import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {createCompany, createTeam} from '@tallyday/dev/testing/company.js';
import {createPeopleRows} from '@tallyday/dev/testing/spreadsheets.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {listActions, previewImport, sendImport} from './test/importCalls.js';

const backend = useTestServer();

const addAnnualLeave = (hr, fields) =>
  hr.post('/admin/leave-types', {
    name: 'Annual leave',
    yearlyDays: 14,
    ...fields,
  });

async function getAvailableDays(hr, {id}) {
  return (await hr.get(`/leave-balances?employeeId=${id}`)).items[0].available;
}

async function countRows({companyId}, table) {
  const {count} = await backend.database.queryRow(
    sql`SELECT count(*) FROM ${table} WHERE company_id = ${companyId}`,
  );
  return count;
}

test('a preview changes nothing, an import mails nobody, and a repeat is harmless', async () => {
  const {hr} = await createCompany(backend);
  await addAnnualLeave(hr, {isProrated: true});
  const lines = [
    'Name;E-mail;Supervisor;Salary;Allowances;Join date;Staff no;Annual leave;Phone',
    'Amir Hassan;amir@example.com;zara  LEE;RM 3.300,50;150;23.03.2026;007;9,5;012',
    'Zara Lee;zara@example.com;Hana Idris;5.200;;03.02.2021;;;',
  ];

  const preview = await previewImport(hr, lines);
  expect(preview).toMatchObject({
    ignoredColumns: ['Phone'],
    rows: [
      {rowNumber: 2, action: 'create', errors: [], person: {id: null}},
      {rowNumber: 3, action: 'create', person: {joinDate: '2021-02-03'}},
    ],
  });
  expect(await countRows(hr, sql`employee`)).toBe(1);

  const {body} = await sendImport(hr, lines);
  const [amir, zara] = body.rows.map(row => row.person);
  expect(await hr.get(`/admin/people/${amir.id}`)).toMatchObject({
    supervisorId: zara.id,
    baseSalary: 3300.5,
    monthlyAllowances: 150,
    joinDate: '2026-03-23',
    staffNumber: '007',
    role: 'staff',
  });
  expect(await getAvailableDays(hr, amir)).toBe(9.5);
  expect(await getAvailableDays(hr, zara)).toBe(14);
  expect(await countRows(hr, sql`account_code`)).toBe(0);

  const eventCount = await countRows(hr, sql`audit_event`);
  const repeat = await sendImport(hr, lines);
  expect(listActions(repeat.body)).toEqual(['unchanged', 'unchanged']);
  expect(await countRows(hr, sql`audit_event`)).toBe(eventCount);
});

test('an update keeps what the file leaves empty, and is dated like an edit', async () => {
  const {hr, staff, supervisor} = await createTeam(backend);
  const {id: leaveTypeId} = await addAnnualLeave(hr);
  await staff.post('/requests', {
    type: 'leave',
    leaveTypeId,
    startDate: '2026-07-20',
    endDate: '2026-07-21',
  });
  backend.clock.set('2026-07-10T10:00:00+08:00');
  const {body} = await sendImport(hr, [
    'E-mail,Name,Supervisor,Salary,Annual leave',
    `${staff.email.toUpperCase()},,,3300,5`,
    `${supervisor.email},Aisha Rahman,,3000,14`,
  ]);

  expect(listActions(body)).toEqual(['update', 'unchanged']);
  expect(body.rows[0].changes).toEqual([
    expect.stringMatching(/RM\s3,000.00 → RM\s3,300.00 from 1 Jul 2026$/),
    'Annual leave left: 12 days → 5 days',
  ]);
  expect(await hr.get(`/admin/people/${staff.id}`)).toMatchObject({
    name: 'Ravi Kumar',
    supervisorId: supervisor.id,
    terms: {baseSalary: [{value: 3000}, {value: 3300}]},
  });
  expect(await getAvailableDays(hr, staff)).toBe(5);
});

test('two people can swap places in one file, and pending requests follow', async () => {
  const {hr, staff, supervisor} = await createTeam(backend);
  const {id: leaveTypeId} = await addAnnualLeave(hr);
  const request = await supervisor.post('/requests', {
    type: 'leave',
    leaveTypeId,
    startDate: '2026-07-20',
    endDate: '2026-07-20',
  });
  await sendImport(hr, [
    'E-mail,Supervisor',
    `${supervisor.email},${staff.email}`,
    `${staff.email},${hr.email}`,
  ]);
  expect((await hr.get(`/requests/${request.id}`)).approverId).toBe(staff.id);
});

test('each error names its row, and any error stops the whole import', async () => {
  const {hr, staff, supervisor, addPerson} = await createTeam(backend, {
    staff: {staffNumber: 'E1'},
  });
  const leaver = await addPerson({name: 'Former Lead'});
  await hr.patch(`/admin/people/${leaver.id}`, {active: false});
  const {hr: otherCompanyHr} = await createCompany(backend);
  await addAnnualLeave(hr);
  const cases = [
    ['Aisha Rahman,a@example.com,,,,,', null],
    ['Twice,A@example.com,,,,,', 'Row 2 has the same e-mail'],
    ['Chloe,,,,,,', 'The e-mail is missing'],
    [',b@example.com,,,,,', 'The name is missing'],
    ['Typo,c@,,,,,', 'not an e-mail address'],
    ['Siva,d@example.com,Aisha Rahman,,,,', 'More than one person is called'],
    [
      `Omar,e@example.com,${otherCompanyHr.email},,,,`,
      'not in the file or in your company',
    ],
    ['Farah,f@example.com,Former Lead,,,,', 'Choose an active person'],
    ['Self,g@example.com,Self,,,,', 'Nobody can report to themselves'],
    [
      `,${supervisor.email},${staff.email},,,,`,
      'Nobody can report to themselves',
    ],
    ['Cents,h@example.com,,3000.005,,,', 'at most 2 decimals'],
    ['Number,i@example.com,,,e1,,', 'Ravi Kumar has the same staff number'],
    [`,${hr.email},,,,Staff,`, 'the only HR administrator'],
    ['Days,j@example.com,,,,,-1', 'Annual leave: Enter 0 or more'],
  ];
  const lines = [
    'Name,E-mail,Supervisor,Salary,Staff number,Role,Annual leave',
    ...cases.map(([line]) => line),
  ];

  const {rows} = await previewImport(hr, lines);
  expect(rows.map(({errors}) => errors.map(({message}) => message))).toEqual(
    cases.map(([, text]) => (text ? [expect.stringContaining(text)] : [])),
  );
  const response = await sendImport(hr, lines);
  expect(response).toMatchObject({status: 422, body: {rows}});
  expect(await countRows(hr, sql`employee`)).toBe(4);
});

test('dates that the file does not settle need dateOrder', async () => {
  const {hr} = await createCompany(backend);
  const lines = ['Name,E-mail,Joined', 'Amir,amir@example.com,03/02/2021'];
  expectFieldError(await sendImport(hr, lines), 'dateOrder');
  const {body} = await sendImport(hr, lines, 'dateOrder=mdy');
  expect(body.rows[0].person.joinDate).toBe('2021-03-02');
});

test('isDryRun and dateOrder also work as multipart fields after the file', async () => {
  const {hr} = await createCompany(backend);
  const form = createUploadForm(
    'Name,E-mail,Joined\nAmir,amir@example.com,03/02/2021',
  );
  form.append('dateOrder', 'dmy');
  form.append('isDryRun', 'true');
  const {rows} = await hr.post('/admin/imports/people', form);
  expect(rows[0].person.joinDate).toBe('2021-02-03');
  expect(await countRows(hr, sql`employee`)).toBe(1);
});

test('concurrent imports of one file add each person once, after their supervisor', async () => {
  const {hr} = await createCompany(backend);
  const lines = createPeopleRows(250);
  const responses = await Promise.all([
    sendImport(hr, lines),
    sendImport(hr, lines),
  ]);
  expect(
    responses.map(({body}) => [...new Set(listActions(body))].join()).sort(),
  ).toEqual(['create', 'unchanged']);
  expect(await countRows(hr, sql`employee`)).toBe(251);
});

test('inviting everyone mails each active person who was never invited, once', async () => {
  const {hr} = await createCompany(backend);
  await hr.post('/admin/people', {name: 'Lee', email: 'lee@example.com'});
  const {body} = await sendImport(hr, createPeopleRows(3, 'invitee'));
  await hr.patch(`/admin/people/${body.rows[0].person.id}`, {active: false});

  expect(await hr.get('/admin/invitations')).toEqual({uninvitedCount: 2});
  expect(await hr.post('/admin/invitations')).toEqual({invitedCount: 2});
  expect(await hr.post('/admin/invitations')).toEqual({invitedCount: 0});
  expect(await backend.mailbox.takeCode('invitee1@example.com')).toMatch(
    /^\w{4}-/,
  );
});

test('correcting the e-mail of an imported person does not invite them', async () => {
  const {hr} = await createCompany(backend);
  const {body} = await sendImport(hr, createPeopleRows(1));
  await hr.patch(`/admin/people/${body.rows[0].person.id}`, {
    email: 'corrected@example.com',
  });
  expect(await hr.get('/admin/invitations')).toEqual({uninvitedCount: 1});
});
