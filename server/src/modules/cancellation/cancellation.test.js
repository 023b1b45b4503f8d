import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {expect, test} from 'vitest';
import {useLeaveTeam} from '../leave/test/leaveFixture.js';
import {
  listWarningCodes,
  REJECTION,
  sendDecision,
  sendWithdrawal,
} from '../requests/test/fixtures.js';
import {
  cancelRequest,
  selectDates,
  sendCancellation,
} from './test/cancellationCalls.js';

const {team} = useLeaveTeam();

const takeWeek = () => team.takeLeave('2026-06-08', '2026-06-12');

test.each(['leave', 'mileage', 'claim', 'overtime'])(
  "the owner's cancellation of %s changes nothing until it is approved",
  async type => {
    const {staff, supervisor} = team;
    const target = await team.addApproved(type);
    const cancellation = await cancelRequest(staff, target);
    expect(cancellation).toMatchObject({
      type: 'cancellation',
      status: 'pending',
      approverId: supervisor.id,
      targetRequestId: target.id,
      targetType: type,
    });
    expect((await team.getRequest(target)).isCancelled).toBe(false);
    expect((await supervisor.get('/approvals')).items).toMatchObject([
      {id: cancellation.id},
    ]);

    await sendDecision(supervisor, cancellation);
    expect(await staff.get(`/requests/${target.id}`)).toMatchObject({
      ...target,
      isCancelled: true,
      actions: [],
      cancellations: [{id: cancellation.id, status: 'approved'}],
      events: [
        {},
        {},
        {
          kind: 'cancelled',
          status: 'approved',
          details: {cancellationId: cancellation.id},
        },
      ],
    });
    expect(
      (await staff.get(`/requests?type=${type}&status=approved`)).items,
    ).toEqual([]);
    expect((await staff.get('/requests?status=cancelled')).items).toMatchObject(
      [{id: target.id}],
    );
    expect((await team.getBalance()).taken).toBe(0);
    expect((await team.hr.get('/dashboard')).monthSummary).toMatchObject({
      claimsTotal: 0,
      mileageTotal: 0,
      overtimeHours: 0,
    });
    expect(listWarningCodes(await team.postRequest(type))).toEqual([]);
  },
);

test("the approver's and HR's apply at once and notify the owner; HR's own is pending", async () => {
  const {hr, supervisor, staff} = team;
  for (const client of [supervisor, hr]) {
    const cancellation = await cancelRequest(
      client,
      await team.addApproved('leave'),
    );
    expect(cancellation).toMatchObject({
      employeeId: staff.id,
      status: 'approved',
      decidedById: client.id,
    });
    expect((await staff.get('/notifications')).items[0]).toMatchObject({
      refId: cancellation.id,
    });
  }
  const ownLeave = await hr.post('/requests', team.buildBody('leave'));
  await sendDecision(hr, ownLeave);
  expect((await cancelRequest(hr, ownLeave)).status).toBe('pending');
});

test('after a change of supervisor, the new one can cancel and the one who approved cannot', async () => {
  const leave = await takeWeek();
  const successor = await team.addPerson();
  await team.editStaff({supervisorId: successor.id});
  expect((await team.supervisor.get(`/requests/${leave.id}`)).actions).toEqual(
    [],
  );
  expectError(await sendCancellation(team.supervisor, leave), 403, 'forbidden');
  expect((await cancelRequest(successor, leave)).status).toBe('approved');
  expect(
    (await team.supervisor.get(`/requests/${leave.id}`)).cancellations,
  ).toEqual([]);
});

test('a rejected or withdrawn cancellation leaves its target, and another can follow', async () => {
  const {staff, supervisor} = team;
  const leave = await takeWeek();
  const first = await cancelRequest(staff, leave);
  expectError(
    await sendCancellation(staff, leave, selectDates('2026-06-09')),
    409,
    'cancellation_pending',
  );
  await sendDecision(supervisor, first, REJECTION);
  await sendWithdrawal(staff, await cancelRequest(staff, leave));
  expect((await team.getBalance()).taken).toBe(5);
  expect((await staff.get(`/requests/${first.id}`)).actions).toEqual([]);
});

test('shortened leave frees its dates for good', async () => {
  const leave = await takeWeek();
  expect(
    await cancelRequest(team.hr, leave, selectDates('2026-06-10')),
  ).toMatchObject({
    days: 1,
    targetSummary: 'Annual leave, Wed, 10 Jun (1 day)',
  });
  await cancelRequest(team.hr, leave, {startDate: '2026-06-12'});
  const holiday = await team.addHoliday('2026-06-10');
  await team.hr.delete(`/admin/holidays/${holiday.id}`);

  expect(await team.getRequest(leave)).toMatchObject({
    ...leave,
    days: 3,
    cancelledRanges: [selectDates('2026-06-10'), selectDates('2026-06-12')],
  });
  expect((await team.getBalance()).taken).toBe(3);
  expect(await team.getDayStatus('2026-06-10')).toBe('absent');
  expect((await team.sendLeave('2026-06-10', '2026-06-10')).status).toBe(201);
});

test('cancelling the last of its days cancels leave, as does cancelling all of one without days', async () => {
  const leave = await team.takeLeave('2026-06-05', '2026-06-08');
  await cancelRequest(team.hr, leave, selectDates('2026-06-05'));
  await cancelRequest(team.hr, leave, selectDates('2026-06-08'));
  expect((await team.getRequest(leave)).isCancelled).toBe(true);

  const emptyLeave = await team.addApproved('leave');
  await team.addHoliday(emptyLeave.date);
  await cancelRequest(team.hr, emptyLeave);
  expect((await team.getRequest(emptyLeave)).isCancelled).toBe(true);
});

test('a pending cancellation follows its target, and closes when nothing is left to it', async () => {
  const leave = await takeWeek();
  const pending = await cancelRequest(
    team.staff,
    leave,
    selectDates('2026-06-10', '2026-06-12'),
  );
  await team.addHoliday('2026-06-12');
  expect((await team.getRequest(pending)).days).toBe(2);
  await cancelRequest(team.hr, leave, selectDates('2026-06-09', '2026-06-10'));
  expect(await team.getRequest(pending)).toMatchObject({
    status: 'pending',
    days: 1,
  });

  await cancelRequest(team.hr, leave, selectDates('2026-06-11', '2026-06-12'));
  expect(await team.getRequest(pending)).toMatchObject({
    status: 'withdrawn',
    events: [{}, {kind: 'superseded'}],
  });
  expectError(
    await sendDecision(team.supervisor, pending),
    409,
    'already_decided',
  );
  expect((await team.getBalance()).taken).toBe(1);
});

test('only remaining working dates of an approved request can be cancelled', async () => {
  const {hr, staff} = team;
  const leave = await team.takeLeave('2026-06-04', '2026-06-09');
  const sendRange = (...dates) =>
    sendCancellation(hr, leave, selectDates(...dates));
  expectFieldError(await sendRange('2026-06-03', '2026-06-04'), 'startDate');
  expectFieldError(await sendRange('2026-06-09', '2026-06-10'), 'endDate');
  expectFieldError(await sendRange('2026-06-09', '2026-06-08'), 'endDate');
  expectFieldError(await sendRange('2026-06-06', '2026-06-07'), 'startDate');

  const {body: cancellation} = await sendRange('2026-06-09');
  expectError(await sendRange('2026-06-09'), 409, 'already_cancelled');
  expectError(await sendCancellation(hr, cancellation), 409, 'not_cancellable');
  expectError(
    await sendCancellation(hr, await team.postRequest('claim')),
    409,
    'not_cancellable',
  );
  expectFieldError(
    await staff.send('POST', '/requests', {...cancellation, attachments: null}),
    'type',
  );
});

test('a retry returns the stored cancellation, and its key refuses another body', async () => {
  const leave = await takeWeek();
  const send = fields =>
    sendCancellation(team.hr, leave, {idempotencyKey: 'key', ...fields});
  const responses = await Promise.all([send(), send()]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 201]);
  expect(responses[0].body).toEqual(responses[1].body);
  expectError(await send({reason: 'Another'}), 409, 'idempotency_key_reused');
});
