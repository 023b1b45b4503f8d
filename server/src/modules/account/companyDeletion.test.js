import {readdir} from 'node:fs/promises';
import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {
  createCompany,
  createEmail,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {TRIP} from '@tallyday/dev/testing/trip.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {expect, test, vi} from 'vitest';
import {DAILY_INVITATION_LIMIT} from '../mail/mailPolicy.js';
import {deleteCompanyFiles} from '../uploads/uploadFiles.js';
import {deleteCompanyRow, findTenantTables} from './companyPurge.repository.js';
import {createAccountCalls, waitForPurge} from './test/accountCalls.js';

vi.mock('../uploads/uploadFiles.js', {spy: true});
vi.mock('./companyPurge.repository.js', {spy: true});

const backend = useTestServer({variables: {LOG_LEVEL: 'silent'}});
const {logIn, setPassword, isSignedIn} = createAccountCalls(backend);

const sendDeletion = (hr, fields) =>
  hr.send('POST', '/admin/company/delete', {
    companyName: 'Selat Logistics',
    password: TEST_PASSWORD,
    ...fields,
  });

test("deleting a company needs its last administrator's password and its name", async () => {
  const companyName = "O'Neil Logistics";
  const {hr, addPerson} = await createCompany(backend, {
    registration: {companyName},
  });
  const secondHr = await addPerson({role: 'hr'});
  expectError(await sendDeletion(hr, {companyName}), 403, 'forbidden');
  await secondHr.post('/me/delete', {password: TEST_PASSWORD});
  expectFieldError(
    await sendDeletion(hr, {companyName, password: 'wrong password'}),
    'password',
  );
  expectFieldError(
    await sendDeletion(hr, {companyName: "O'Neil"}),
    'companyName',
  );
  expect(
    (await sendDeletion(hr, {companyName: ' o’neil  logistics'})).status,
  ).toBe(204);
  expect((await sendDeletion(hr, {companyName})).status).toBe(401);
  await waitForPurge(backend);
});

test.each([
  ['before the first row', findTenantTables],
  ['before the company row', deleteCompanyRow],
  ['between the rows and the files', deleteCompanyFiles],
])(
  'access ends at once, and a purge that fails %s is resumed',
  async (_, step) => {
    const {database, config, mailbox, server} = backend;
    const {hr, addPerson} = await createCompany(backend);
    const invitePerson = () =>
      hr.post('/admin/people', {name: 'Lee', email: createEmail()});
    const staff = await addPerson({supervisorId: hr.id});
    await staff.uploadImage(await createJpeg());
    const code = await mailbox.takeCode((await invitePerson()).email);
    await database.queryRows(
      sql`UPDATE mail_quota SET invitation_count = ${DAILY_INVITATION_LIMIT} WHERE company_id = ${hr.companyId}`,
    );
    await invitePerson();
    step.mockClear().mockRejectedValue(new Error('Injected failure'));

    await sendDeletion(hr);
    await vi.waitFor(() => expect(step).toHaveBeenCalled(), 20_000);

    expect(await isSignedIn(staff.getTokens())).toBe(false);
    expect((await logIn(hr.email)).status).toBe(401);
    expectFieldError(await setPassword(code), 'token');
    expect(
      await database.queryRows(
        sql`SELECT id FROM mail_message WHERE company_id = ${hr.companyId}`,
      ),
    ).toEqual([]);
    const successor = await createCompany(backend, {
      registration: {email: hr.email},
    });
    expect(await readdir(config.uploadDirectory)).toContain(hr.companyId);

    step.mockReset();
    await server.runRecurringJob('purgeDeletedCompanies');

    await waitForPurge(backend);
    expect(await readdir(config.uploadDirectory)).not.toContain(hr.companyId);
    expect((await logIn(hr.email)).body.employee.id).toBe(successor.hr.id);
  },
);

test('writes that race the deletion leave nothing behind', async () => {
  const {hr, addPerson} = await createCompany(backend);
  const staff = await addPerson();
  let isDeleted = false;
  async function writeUntilDeleted(url, body) {
    while (!isDeleted) {
      await staff.send('POST', url, body);
    }
  }
  const writers = [
    writeUntilDeleted('/requests', TRIP),
    writeUntilDeleted('/attendance', {deviceTime: backend.clock.now()}),
  ];
  const deletion = await sendDeletion(hr);
  isDeleted = true;
  await Promise.all(writers);
  expect(deletion.status).toBe(204);
  await waitForPurge(backend);
  expect(
    await backend.database.queryRows(
      sql`SELECT id FROM company WHERE id = ${hr.companyId}`,
    ),
  ).toEqual([]);
});

// The purge deletes one company row, so a key that refers to `company` may scan.
test('every foreign key has an index, so that a deleted row scans no table', async () => {
  const unindexedKeys = await backend.database.queryRows(sql`
    SELECT conname FROM pg_constraint
    LEFT JOIN pg_attribute tenant ON attrelid = conrelid AND attname = 'company_id'
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND confrelid <> 'company'::regclass
      AND NOT EXISTS (
        SELECT FROM pg_index JOIN pg_attribute key ON key.attrelid = indrelid
          AND key.attnum = indkey[CASE WHEN indkey[0] = tenant.attnum THEN 1 ELSE 0 END]
        WHERE indrelid = conrelid AND key.attnum = ANY (conkey)
          AND (indpred IS NULL OR pg_get_expr(indpred, indrelid) = format('(%s IS NOT NULL)', key.attname))
      )`);
  expect(unindexedKeys).toEqual([]);
});
