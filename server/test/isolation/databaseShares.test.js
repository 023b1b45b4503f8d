import {expect, test} from 'vitest';
import {createCompany, TEST_PASSWORD} from '../../../dev/testing/company.js';
import {TRIP} from '../../../dev/testing/trip.js';
import {createDeployment, pollValue} from '../support/deployment.js';
import {sendPunch, startCalls} from './calls.js';

// More than the 16 connections of the pool.
const CALL_COUNT = 24;
const SHARE = 4;

// No wait times out, so a call that is answered was never behind a blocked one.
async function startCompanies() {
  const deployment = await createDeployment({DATABASE_TIMEOUT_SECONDS: '600'});
  await deployment.startProcess();
  const [{hr, addPerson}, {hr: otherHr}] = await Promise.all([
    createCompany(deployment),
    createCompany(deployment),
  ]);
  const countLockWaiters = async () =>
    (
      await deployment.database.queryRows(`
      SELECT pid FROM pg_locks GROUP BY pid HAVING NOT bool_and(granted)
        AND bool_or(database = (SELECT oid FROM pg_database WHERE datname = current_database()))`)
    ).length;
  const logIn = ({email}) =>
    deployment.anonymous.send('POST', '/auth/login', {
      email,
      password: TEST_PASSWORD,
    });

  async function expectOtherCompanyServed() {
    expect((await sendPunch(otherHr)).status).toBe(201);
    expect((await otherHr.send('POST', '/requests', TRIP)).status).toBe(201);
    expect((await logIn(otherHr)).status).toBe(200);
  }
  return {
    ...deployment,
    hr,
    staff: await addPerson(),
    logIn,
    countLockWaiters,
    expectOtherCompanyServed,
  };
}

test('submissions behind a pay lock hold no connection, and delay no punch or read', async () => {
  const {database, hr, staff, countLockWaiters, expectOtherCompanyServed} =
    await startCompanies();
  const run = await hr.post('/admin/pay-runs/run', {
    month: (await hr.get('/attendance')).month,
  });
  await database.queryRows('BEGIN; SELECT FROM pay_run FOR UPDATE');
  const lock = hr.send('POST', `/admin/pay-runs/${run.id}/lock`, {
    version: run.version,
  });
  await database.waitForBlockedWrite();
  const submissions = startCalls(CALL_COUNT, () =>
    staff.send('POST', '/requests', TRIP),
  );

  await expectOtherCompanyServed();
  expect((await sendPunch(staff)).status).toBe(201);
  expect((await staff.send('GET', '/home')).status).toBe(200);
  expect(await countLockWaiters()).toBe(1);
  expect(submissions.statuses).toEqual([]);

  await database.unblockWrites();
  expect((await lock).status).toBe(200);
  expect(await submissions.completion).toEqual(new Set([201]));
});

test("submissions behind another process's company lock hold only their share", async () => {
  const {database, staff, countLockWaiters, expectOtherCompanyServed} =
    await startCompanies();
  await database.queryRows(
    `BEGIN; SELECT pg_advisory_xact_lock(uuid_hash_extended('${staff.companyId}', 0))`,
  );
  const submissions = startCalls(CALL_COUNT, () =>
    staff.send('POST', '/requests', TRIP),
  );
  await pollValue(countLockWaiters).toBe(SHARE);

  await expectOtherCompanyServed();
  expect((await sendPunch(staff)).status).toBe(201);
  expect(await countLockWaiters()).toBe(SHARE);

  await database.unblockWrites();
  expect(await submissions.completion).toEqual(new Set([201]));
});

test('punches behind a time zone change hold only their share, and delay no read', async () => {
  const {database, hr, staff, countLockWaiters, expectOtherCompanyServed} =
    await startCompanies();
  await staff.post('/requests', TRIP);
  await sendPunch(staff);
  // The change stops at this row, as it does for seconds in a large company.
  await database.queryRows(
    `BEGIN; SELECT FROM attendance_revision WHERE employee_id = '${staff.id}' FOR UPDATE`,
  );
  const change = hr.send('PATCH', '/admin/settings', {timeZone: 'Asia/Tokyo'});
  await database.waitForBlockedWrite();
  const punches = startCalls(CALL_COUNT, () => sendPunch(staff));
  await pollValue(countLockWaiters).toBe(SHARE + 1);

  await expectOtherCompanyServed();
  expect((await staff.send('GET', '/home')).status).toBe(200);
  // This read also caches the trip's warnings.
  expect((await staff.send('GET', '/requests')).status).toBe(200);
  expect(await countLockWaiters()).toBe(SHARE + 1);

  await database.unblockWrites();
  expect((await change).status).toBe(200);
  expect(await punches.completion).toEqual(new Set([201]));
});

test("a burst of sign-ins succeeds, and another company's sign-in passes it", async () => {
  const {staff, logIn, expectOtherCompanyServed} = await startCompanies();
  const signIns = startCalls(200, () => logIn(staff));
  await signIns.firstResponse;
  await expectOtherCompanyServed();
  expect(signIns.statuses.length).toBeLessThan(150);
  expect(await signIns.completion).toEqual(new Set([200]));
});
