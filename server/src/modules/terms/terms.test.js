import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {beforeEach, expect, test} from 'vitest';
import {buildOvertime, JULY, JUNE} from '../pay/test/payFixture.js';
import {createTermsFixture} from './test/termsFixture.js';

const backend = useTestServer();

let fixture;
beforeEach(async () => {
  fixture = await createTermsFixture(backend);
});

test('a future raise is listed for HR only, and can be removed once', async () => {
  const {hr, staff, editPerson, calculateStaffLine} = fixture;
  const raise = {effectiveDate: '2026-07-01', value: 4321.5};
  expect(
    await editPerson(staff, {
      baseSalary: raise.value,
      effectiveDate: raise.effectiveDate,
    }),
  ).toMatchObject({
    baseSalary: 3000,
    terms: {baseSalary: [{value: 3000}, raise]},
  });
  expect(JSON.stringify(await staff.get('/me'))).not.toContain('4321.5');
  expect((await calculateStaffLine(JULY)).base).toBe(4321.5);

  const url = `/admin/people/${staff.id}/terms/baseSalary/2026-07-01`;
  expect((await hr.send('DELETE', url)).status).toBe(200);
  expect((await calculateStaffLine(JULY)).base).toBe(3000);
  expectError(await hr.send('DELETE', url), 404, 'not_found');
});

test('after an early lock, an undated raise starts with the next month and can be undone', async () => {
  const {staff, editPerson, lockMonth} = fixture;
  await lockMonth(JUNE);
  expect(
    (await editPerson(staff, {baseSalary: 4000})).terms.baseSalary[1],
  ).toEqual({effectiveDate: '2026-07-01', value: 4000});
  expect(
    (await editPerson(staff, {baseSalary: 3000})).terms.baseSalary,
  ).toHaveLength(1);
  expect((await staff.get('/me')).settings.latestLockedMonth).toBe(JUNE);
});

test('a salary that is corrected on the day of adding covers earlier months', async () => {
  const {addPerson, editPerson, setDate, runMonth, listLines} = fixture;
  setDate('07-02');
  const person = await addPerson({
    name: 'Lee',
    joinDate: '2026-06-01',
    baseSalary: 300,
  });
  await editPerson(person, {baseSalary: 3100});
  setDate('07-03');
  await editPerson(person, {baseSalary: 5000});
  expect(await listLines(await runMonth(JUNE), 'search=Lee')).toMatchObject([
    {base: 3100},
  ]);
});

test('a time zone takes no date, and a 422 changes nothing', async () => {
  const {hr} = fixture;
  const changes = {
    timeZone: 'Europe/London',
    graceMinutes: 5,
    effectiveDate: '2026-07-01',
  };
  const settings = await hr.get('/admin/settings');
  expectFieldError(
    await hr.send('PATCH', '/admin/settings', changes),
    'effectiveDate',
  );
  expect(await hr.get('/admin/settings')).toEqual(settings);
});

test('no change or removal leaves a future date without working time', async () => {
  const {hr, staff, editPerson, sendEdit} = fixture;
  await hr.patch('/admin/settings', {
    breakMinutes: 120,
    effectiveDate: '2026-09-01',
  });
  expectFieldError(await sendEdit(staff, {workEnd: '11:00'}), 'workEnd');
  await editPerson(staff, {workEnd: null, effectiveDate: '2026-08-01'});
  await editPerson(staff, {workEnd: '11:00'});
  expectFieldError(
    await hr.send(
      'DELETE',
      `/admin/people/${staff.id}/terms/workEnd/2026-08-01`,
    ),
    'workEnd',
  );
});

test('an undated paid flag and multiplier reach only later submissions, even at the same instant', async () => {
  const {hr, addApprovedRequest, buildLeave, calculateStaffLine} = fixture;
  const {id: leaveTypeId} = await hr.post('/admin/leave-types', {
    name: 'Study',
    yearlyDays: 14,
  });
  await addApprovedRequest(
    buildLeave('2026-06-22', '2026-06-26', {leaveTypeId}),
  );
  await addApprovedRequest(buildOvertime('2026-06-16'));
  await hr.patch(`/admin/leave-types/${leaveTypeId}`, {isPaid: false});
  await hr.patch('/admin/settings', {otMultiplierWeekday: 3});
  expect(await calculateStaffLine(JUNE)).toMatchObject({
    unpaidLeaveDeduction: 0,
    overtimePay: 43.27,
  });

  await addApprovedRequest(
    buildLeave('2026-06-02', '2026-06-02', {leaveTypeId}),
  );
  await addApprovedRequest(buildOvertime('2026-06-03'));
  expect(await calculateStaffLine(JUNE)).toMatchObject({
    unpaidLeaveDeduction: 115.38,
    overtimePay: 129.81,
  });
});

test("fewer yearly days in January leave last year's balance at 0", async () => {
  const {hr, staff, addApprovedRequest, buildLeave} = fixture;
  const {id: leaveTypeId} = await hr.post('/admin/leave-types', {
    name: 'Annual',
    yearlyDays: 14,
  });
  await addApprovedRequest(
    buildLeave('2026-07-01', '2026-07-20', {leaveTypeId}),
  );
  backend.clock.set('2027-01-11T08:00:00+08:00');
  await hr.patch(`/admin/leave-types/${leaveTypeId}`, {yearlyDays: 10});
  const getBalance = async year =>
    (await staff.get(`/leave-balances?year=${year}`)).items[0];
  expect(await getBalance(2026)).toMatchObject({taken: 14, available: 0});
  expect(await getBalance(2027)).toMatchObject({available: 10});
});
