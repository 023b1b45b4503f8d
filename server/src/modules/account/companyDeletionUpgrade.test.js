import {readdir} from 'node:fs/promises';
import {createEmail} from '@tallyday/dev/testing/company.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {TRIP} from '@tallyday/dev/testing/trip.js';
import {startUpgradedServer} from '@tallyday/dev/upgrade/upgradedServer.js';
import sql, {raw} from 'sql-template-tag';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {waitForPurge} from './test/accountCalls.js';

// Makes the server run as a role that owns the schema and has no other privilege.
const USE_UNPRIVILEGED_ROLE = `DO $$ DECLARE object_name text; BEGIN
  FOR object_name IN
    SELECT format('TABLE public.%I', tablename) FROM pg_tables WHERE schemaname = 'public'
    UNION SELECT 'FUNCTION ' || oid::regprocedure FROM pg_proc WHERE pronamespace = 'public'::regnamespace
  LOOP
    EXECUTE format('ALTER %s OWNER TO pg_database_owner', object_name);
  END LOOP;
  EXECUTE format('GRANT CREATE ON DATABASE %I TO pg_database_owner', current_database());
  EXECUTE format('ALTER DATABASE %I SET role = pg_database_owner', current_database());
END $$;`;

// These hold no company's data: migration names, and hashes that expire within an hour.
const SHARED_TABLES = ['migration', 'rate_limit_attempt'];

let backend;

async function useNewFeatures({hr, supervisor, staff, joiner}) {
  const vehicleType = await hr.post('/admin/vehicle-types', {
    name: 'Van',
    idempotencyKey: 'van',
  });
  await hr.post(`/admin/vehicle-types/${vehicleType.id}/rates`, {
    effectiveDate: '2026-01-01',
    tiers: [
      {upTo: 100, rate: 1},
      {upTo: null, rate: 0.5},
    ],
  });
  await hr.put(`/admin/people/${staff.id}/opening-distances`, {
    vehicleTypeId: vehicleType.id,
    date: '2026-06-01',
    distance: 90,
  });
  const source = await staff.post('/requests', TRIP);
  await supervisor.post(`/requests/${source.id}/decide`, {
    version: source.version,
    decision: 'reject',
    comment: 'Add the stops',
  });
  const trip = await staff.post('/requests', {
    type: 'mileage',
    date: '2026-06-15',
    purpose: 'Deliveries',
    fromPlace: 'Depot',
    legs: [
      {toPlace: 'Port', distance: 12},
      {toPlace: 'Mill', distance: 8},
    ],
    vehicleTypeId: vehicleType.id,
    sourceRequestId: source.id,
  });
  await supervisor.post(`/requests/${trip.id}/decide`, {
    version: trip.version,
    decision: 'approve',
  });
  await hr.post('/admin/pay-adjustments', {
    employeeId: staff.id,
    month: '2026-06',
    amount: 50,
    description: 'Bonus',
  });
  await hr.patch(`/admin/people/${staff.id}`, {
    baseSalary: 9000,
    effectiveDate: '2026-04-15',
  });
  const payRun = await hr.post('/admin/pay-runs/run', {month: '2026-06'});
  await hr.post(`/admin/pay-runs/${payRun.id}/lock`, payRun);
  await hr.post(`/requests/${trip.id}/cancel`, {reason: 'Not driven'});
  await supervisor.put('/me/delegation', {
    delegateId: joiner.id,
    startDate: '2026-06-17',
    endDate: '2026-06-30',
  });
  await hr.patch(`/admin/people/${supervisor.id}`, {
    terminationDate: '2026-07-31',
    successorId: joiner.id,
  });
  await staff.post('/me/email', {
    email: createEmail(),
    password: staff.password,
  });
}

beforeAll(async () => {
  backend = await startUpgradedServer('1.0.0', {
    setUpSql: USE_UNPRIVILEGED_ROLE,
  });
  await useNewFeatures(backend.clients);
  await backend.clients.otherStaff.uploadImage(await createJpeg());
});
afterAll(() => backend?.close());

/** Returns `table (values)` for each row of each table in the catalog. */
async function listRows() {
  const tables = await backend.database.queryRows(sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL (${SHARED_TABLES}::text[])`);
  const queries = tables.map(
    ({name}) => `SELECT '${name} ' || entry::text AS text FROM ${name} entry`,
  );
  const rows = await backend.database.queryRows(
    raw(queries.join(' UNION ALL ')),
  );
  return rows.map(row => row.text).sort();
}

const listFiles = () =>
  readdir(backend.config.uploadDirectory, {recursive: true});

/** Returns the SQLSTATE of `statement` while `companyId` is marked as deleted, and changes nothing. */
function getErrorCode(statement, companyId) {
  return backend.database
    .runTransaction(async transaction => {
      await transaction.queryRows(
        sql`INSERT INTO deleted_company VALUES (${companyId})`,
      );
      await transaction.queryRows(raw(statement));
      throw new Error('The statement was accepted');
    })
    .catch(error => error.code ?? error.message);
}

test.each([
  ['DELETE FROM pay_run', 'otherHr'],
  ['DELETE FROM pay_line', 'otherHr'],
  ['DELETE FROM pay_correction', 'otherHr'],
  ['DELETE FROM request WHERE pay_month IS NOT NULL', 'otherHr'],
  ['DELETE FROM request_event', 'otherHr'],
  ['DELETE FROM audit_event', 'otherHr'],
  ["UPDATE pay_line SET employee_name = 'Lee'", 'hr'],
  ["UPDATE audit_event SET action = 'added'", 'hr'],
  ['TRUNCATE pay_line', 'hr'],
])(
  '%s is refused while the company of %s is being deleted',
  async (statement, role) => {
    expect(await getErrorCode(statement, backend.clients[role].companyId)).toBe(
      '23000',
    );
  },
);

test("deleting a company leaves none of its rows or files, and another company's untouched", async () => {
  const {database, clients} = backend;
  const {hr, otherHr} = clients;
  expect(
    await database.queryRow(
      sql`SELECT rolsuper FROM pg_roles WHERE rolname = current_user`,
    ),
  ).toEqual({rolsuper: false});
  const otherIds = await database.queryRows(sql`
    SELECT ${otherHr.companyId}::uuid AS id
    UNION SELECT id FROM employee WHERE company_id = ${otherHr.companyId}
    UNION SELECT id FROM session WHERE company_id = ${otherHr.companyId}`);
  const expectedRows = (await listRows()).filter(row =>
    otherIds.some(({id}) => row.includes(id)),
  );
  const files = await listFiles();
  expect(files).toEqual(
    expect.arrayContaining([hr.companyId, otherHr.companyId]),
  );

  await hr.post('/admin/company/delete', {
    companyName: (await hr.get('/me')).company.name,
    password: hr.password,
  });
  await waitForPurge(backend);

  expect(await listRows()).toEqual(expectedRows);
  expect(await listFiles()).toEqual(
    files.filter(name => !name.startsWith(hr.companyId)),
  );
  expect((await otherHr.send('GET', '/home')).status).toBe(200);
});
