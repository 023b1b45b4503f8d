import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {expect, test} from 'vitest';
import {
  addPunch,
  getDay,
  toInstant,
  useAttendanceServer,
  voidPunch,
} from './test/helpers.js';

const {setUpTeam, setTime, sendPunch} = useAttendanceServer();

function sendCorrection(actor, employee, fields) {
  return actor.send('POST', '/attendance/corrections', {
    employeeId: employee.id,
    deviceTime: toInstant('06-01 07:00'),
    reason: 'Forgot',
    ...fields,
  });
}

function sendVoid(actor, record, reason = 'Wrong') {
  return actor.send('POST', `/attendance/${record.id}/void`, {reason});
}

test('an added punch closes an old day, has no badge and notifies the employee', async () => {
  const {supervisor, staff} = await setUpTeam();
  await sendPunch(staff, '06-02 09:00');
  setTime('08-20 10:00');
  const record = await addPunch(supervisor, staff, '06-03 00:30');
  expect(record).toMatchObject({
    kind: 'out',
    isDelayed: false,
    noLocation: false,
    outsideSite: false,
    correctedById: supervisor.id,
    correctedByName: 'Aisha Rahman',
    correctionReason: 'Phone was flat',
  });
  expect(await getDay(staff, '06-02')).toMatchObject({
    workedMinutes: 930,
    isMissingClockOut: false,
    records: [{kind: 'in'}, record],
  });
  expect((await staff.get('/notifications')).items).toMatchObject([
    {
      kind: 'punch_corrected',
      refId: record.id,
      refDate: '2026-06-02',
      title: 'Aisha Rahman added a punch',
      body: 'Wed, 3 Jun, 00:30 · Phone was flat',
    },
  ]);
});

test('a voided punch stays visible and no longer counts', async () => {
  const {supervisor, staff} = await setUpTeam();
  await sendPunch(staff, '06-02 09:00');
  const duplicate = await sendPunch(staff, '06-02 09:01');
  await sendPunch(staff, '06-02 17:00');
  await voidPunch(supervisor, duplicate);
  expect(await getDay(staff, '06-02')).toMatchObject({
    workedMinutes: 480,
    records: [{kind: 'in'}, {isVoided: true}, {kind: 'out', isVoided: false}],
  });
});

test('an added punch that is voided keeps both reasons, and repeats change nothing', async () => {
  const {hr, supervisor, staff} = await setUpTeam();
  const fields = {idempotencyKey: 'correction'};
  await sendCorrection(supervisor, staff, fields);
  const repeat = await sendCorrection(supervisor, staff, fields);
  expect(repeat.status).toBe(200);
  setTime('06-01 18:00');
  await voidPunch(hr, repeat.body, 'Wrong person');
  expect(await voidPunch(supervisor, repeat.body, 'Again')).toMatchObject({
    isVoided: true,
    correctedByName: 'Hana Idris',
    correctionReason: 'Wrong person',
    addedByName: 'Aisha Rahman',
    addedReason: 'Forgot',
  });
  expect((await getDay(staff, '06-01')).status).toBe('absent');
  expect((await staff.get('/notifications')).items).toHaveLength(2);
});

test('only the supervisor and HR correct a person', async () => {
  const {hr, supervisor, staff, addPerson} = await setUpTeam();
  const colleague = await addPerson();
  const otherCompany = await setUpTeam();
  const record = await sendPunch(staff, '06-01 08:00');
  for (const [actor, expectedStatuses] of [
    [staff, [403, 403]],
    [colleague, [404, 404]],
    [otherCompany.hr, [422, 404]],
    [supervisor, [201, 200]],
    [hr, [201, 200]],
  ]) {
    expect([
      (await sendCorrection(actor, staff)).status,
      (await sendVoid(actor, record)).status,
    ]).toEqual(expectedStatuses);
  }
  expect((await staff.get('/attendance')).canCorrect).toBe(false);
  expect(
    await supervisor.get(`/attendance?employeeId=${staff.id}`),
  ).toMatchObject({
    month: '2026-06',
    employeeName: 'Ravi Kumar',
    canCorrect: true,
  });
});

test('HR corrects their own punches only as their own approver', async () => {
  const {hr, addPerson} = await setUpTeam();
  expect((await sendCorrection(hr, hr)).status).toBe(201);
  await addPerson({role: 'hr'});
  expectError(await sendCorrection(hr, hr), 403, 'forbidden');
});

test('a correction needs a reason and a time that has passed', async () => {
  const {hr, staff} = await setUpTeam({staff: {joinDate: '1950-01-01'}});
  const record = await sendPunch(staff, '06-01 08:00');
  expectFieldError(await sendVoid(hr, record, ' '), 'reason');
  expectFieldError(await sendCorrection(hr, staff, {reason: ' '}), 'reason');
  expectFieldError(
    await sendCorrection(hr, staff, {deviceTime: toInstant('06-01 08:01')}),
    'deviceTime',
  );
  const oldest = await addPunch(hr, staff, '1950-01-01T04:00:00Z');
  expect(oldest.workDate).toBe('1950-01-01');
});
