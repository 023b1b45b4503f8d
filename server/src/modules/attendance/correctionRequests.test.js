import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {expect, test} from 'vitest';
import {
  addStatedPunch,
  approveRequest,
  buildCorrection,
  getDay,
  toInstant,
  useAttendanceServer,
  voidPunch,
} from './test/helpers.js';

const {setUpTeam, sendStatedPunches} = useAttendanceServer();

async function setUpMistakenClockIn() {
  const team = await setUpTeam();
  const [record] = await sendStatedPunches(team.staff, 'in 06-01 17:00');
  const fields = {
    clockOutTime: toInstant('06-01 17:00'),
    replacesRecordId: record.id,
    idempotencyKey: 'whole day',
  };
  return {
    ...team,
    record,
    fields,
    body: buildCorrection('in', '06-01 09:00', fields),
  };
}

const REPAIRED_DAY = {
  status: 'present',
  workedMinutes: 480,
  missingPunchCount: 0,
  records: [
    {kind: 'in', addedByName: 'Aisha Rahman', addedReason: 'Forgot to punch'},
    {kind: 'out', isVoided: false},
    {kind: 'in', isVoided: true},
  ],
};

test('one request repairs a day on which Clock in was tapped at 17:00', async () => {
  const {staff, supervisor, body} = await setUpMistakenClockIn();
  const request = await staff.post('/requests', body);
  expect(await staff.post('/requests', body)).toEqual(request);
  expect((await supervisor.get('/approvals')).items).toMatchObject([request]);
  expect((await supervisor.get('/notifications')).items[0].body).toContain(
    'Missed punches on 1 Jun, 09:00–17:00',
  );
  expect(await supervisor.get(`/requests/${request.id}`)).toMatchObject({
    replacedPunches: [{kind: 'in'}],
    attendanceDay: {status: 'late', workedMinutes: 0, records: [{kind: 'in'}]},
    correctedDay: {workedMinutes: 480, punches: [{kind: 'in'}, {kind: 'out'}]},
  });

  const results = await Promise.allSettled([
    approveRequest(supervisor, request),
    approveRequest(supervisor, request),
  ]);
  expect(results.map(({status}) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(await getDay(staff, '06-01')).toMatchObject(REPAIRED_DAY);
  expect((await staff.get('/home')).nextPunchKind).toBe('in');
  expect((await supervisor.get('/dashboard')).todaySummary).toMatchObject({
    lateCount: 0,
    clockedInCount: 0,
  });
});

test('a supervisor repairs that day in one call, which can be repeated', async () => {
  const {staff, supervisor, fields} = await setUpMistakenClockIn();
  const repairDay = () =>
    addStatedPunch(supervisor, staff, 'in', '06-01 09:00', fields);
  expect(await repairDay()).toEqual(await repairDay());
  expect(await getDay(staff, '06-01')).toMatchObject(REPAIRED_DAY);
});

test('a draft can be completed and submitted', async () => {
  const {staff, supervisor, body} = await setUpMistakenClockIn();
  const {id} = await staff.post('/requests', {type: body.type, isDraft: true});
  await staff.patch(`/requests/${id}`, body);
  await approveRequest(supervisor, await staff.post(`/requests/${id}/submit`));
  expect(await getDay(staff, '06-01')).toMatchObject(REPAIRED_DAY);
});

test('approval after the same repair and a lock of the month counts nothing twice', async () => {
  const {hr, staff, supervisor, record, fields, body} =
    await setUpMistakenClockIn();
  const request = await staff.post('/requests', body);
  await voidPunch(hr, record);
  await addStatedPunch(hr, staff, 'in', '06-01 09:00', fields);
  const {id, version} = await hr.post('/admin/pay-runs/run', {
    month: '2026-06',
  });
  await hr.post(`/admin/pay-runs/${id}/lock`, {version});
  await approveRequest(supervisor, request);
  expect(await getDay(staff, '06-01')).toMatchObject({
    workedMinutes: 480,
    missingPunchCount: 0,
  });
});

test('a rejected request changes no punch', async () => {
  const {staff, supervisor, body} = await setUpMistakenClockIn();
  const day = await getDay(staff, '06-01');
  const {id, version} = await staff.post('/requests', body);
  await supervisor.post(`/requests/${id}/decide`, {
    version,
    decision: 'reject',
    comment: 'You were away',
  });
  expect(await getDay(staff, '06-01')).toEqual(day);
});

test('an invalid correction names its field', async () => {
  const {staff, supervisor, body} = await setUpMistakenClockIn();
  const [otherRecord] = await sendStatedPunches(supervisor, 'in 06-01 17:30');
  const [laterRecord] = await sendStatedPunches(staff, 'in 06-02 09:01');
  for (const [changes, field] of [
    [{replacesRecordId: otherRecord.id}, 'replacesRecordId'],
    [{replacesRecordId: laterRecord.id}, 'replacesRecordId'],
    [{clockOutReplacesRecordId: otherRecord.id}, 'clockOutReplacesRecordId'],
    [{kind: 'out'}, 'clockOutTime'],
    [{clockOutTime: body.deviceTime}, 'clockOutTime'],
    [{clockOutTime: toInstant('06-02 09:01')}, 'clockOutTime'],
    [{deviceTime: toInstant('06-02 09:02'), clockOutTime: null}, 'deviceTime'],
  ]) {
    expectFieldError(
      await staff.send('POST', '/requests', {...body, ...changes}),
      field,
    );
  }
});
