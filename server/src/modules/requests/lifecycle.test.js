import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {SUBMITTABLE_TYPES} from '@tallyday/domain/requests/requestTypes';
import {describe, expect, test} from 'vitest';
import {
  createRequestTeam,
  readAllIds,
  REJECTION,
  sendDecision,
  sendWithdrawal,
  useRequestTeam,
} from './test/fixtures.js';

const {backend, team} = useRequestTeam();

const listStatusCodes = responses => responses.map(({status}) => status).sort();

describe.each(SUBMITTABLE_TYPES)('a %s request', type => {
  test('is submitted, queued and approved, with a timeline', async () => {
    const {staff, supervisor} = team;
    const {status, body: request} = await team.sendRequest(type);
    expect(status).toBe(201);
    expect(request).toMatchObject({
      ...team.buildBody(type),
      status: 'pending',
      version: 1,
      employeeName: 'Ravi Kumar',
      approverId: supervisor.id,
      approverName: 'Aisha Rahman',
      submittedAt: '2026-06-01T08:00:00.000+08:00',
      decidedAt: null,
      payRunId: null,
    });
    expect((await staff.get('/requests')).items).toEqual([request]);
    expect((await supervisor.get('/approvals')).items).toMatchObject([request]);

    backend.clock.set('2026-06-01T08:05:00+08:00');
    const {body: approved} = await sendDecision(supervisor, request);
    expect(approved).toMatchObject({
      status: 'approved',
      version: 2,
      decidedById: supervisor.id,
      decidedByName: 'Aisha Rahman',
      decidedAt: '2026-06-01T08:05:00.000+08:00',
      isSelfApproved: false,
    });
    expect(await staff.get(`/requests/${request.id}`)).toMatchObject({
      ...approved,
      events: [
        {status: 'pending', actorName: 'Ravi Kumar', comment: null},
        {
          status: 'approved',
          actorName: 'Aisha Rahman',
          createdAt: '2026-06-01T08:05:00.000+08:00',
        },
      ],
    });
    expect(await readAllIds(supervisor, '/approvals')).toEqual([]);
  });

  test('starts as an empty draft and is checked on submission', async () => {
    const {staff, supervisor} = team;
    const draft = await staff.post('/requests', {type, isDraft: true});
    const url = `/requests/${draft.id}`;
    expect(await staff.get(url)).toMatchObject({
      status: 'draft',
      version: 1,
      approverId: null,
      events: [],
    });
    expectError(
      await staff.send('POST', `${url}/submit`, {}),
      422,
      'validation_failed',
    );
    expect(await staff.patch(url, team.buildBody(type))).toMatchObject({
      ...team.buildBody(type),
      status: 'draft',
      version: 2,
    });
    const submitted = await staff.post(`${url}/submit`, {});
    expect(submitted).toMatchObject({
      ...team.buildBody(type),
      status: 'pending',
      version: 3,
    });
    expect(await staff.post(`${url}/submit`, {})).toEqual(submitted);
    expect((await supervisor.get('/notifications')).items).toHaveLength(1);
    expectError(await staff.send('PATCH', url, {}), 409, 'not_draft');
    expectError(await staff.send('DELETE', url), 409, 'not_draft');
  });

  test('is stored once when its key is sent 10 times at once', async () => {
    const responses = await Promise.all(
      Array.from({length: 10}, () =>
        team.sendRequest(type, {idempotencyKey: 'key-1'}),
      ),
    );
    expect(listStatusCodes(responses)).toEqual([...Array(9).fill(200), 201]);
    expect((await team.staff.get('/requests')).items).toMatchObject([
      {id: responses[0].body.id, idempotencyKey: 'key-1'},
    ]);
    expect((await team.supervisor.get('/notifications')).items).toHaveLength(1);
  });

  test('has one winner and one notification after 20 concurrent decisions', async () => {
    const request = await team.postRequest(type);
    const responses = await Promise.all(
      Array.from({length: 20}, (_, index) =>
        index % 2
          ? sendDecision(team.supervisor, request)
          : sendDecision(team.hr, request, REJECTION),
      ),
    );
    expect(listStatusCodes(responses)).toEqual([200, ...Array(19).fill(409)]);
    const {status, decidedByName} = responses.find(
      response => response.status === 200,
    ).body;
    for (const response of responses.filter(item => item.status === 409)) {
      expect(response.body).toEqual({
        code: 'already_decided',
        message: 'already decided',
        status,
        decidedByName,
      });
    }
    expect((await team.staff.get('/notifications')).items).toMatchObject([
      {kind: `request_${status}`, refId: request.id},
    ]);
    expect(await team.staff.get(`/requests/${request.id}`)).toMatchObject({
      version: 2,
      events: [{status: 'pending'}, {status}],
    });
  });

  test('is either approved or withdrawn when both arrive together', async () => {
    const request = await team.postRequest(type);
    const responses = await Promise.all([
      sendDecision(team.supervisor, request),
      sendWithdrawal(team.staff, request),
    ]);
    expect(listStatusCodes(responses)).toEqual([200, 409]);
  });
});

describe('an idempotency key', () => {
  const KEY = {idempotencyKey: 'key-1'};

  test('answers with the current state before any other check', async () => {
    const trip = await team.postRequest('mileage', KEY);
    await sendDecision(team.supervisor, trip);
    await team.hr.patch('/admin/settings', {mileageRate: null});
    expect(
      await team.sendRequest('mileage', {...KEY, amount: 99}),
    ).toMatchObject({
      status: 200,
      body: {id: trip.id, status: 'approved', amount: 15},
    });
  });

  test('refuses another body and keeps the first', async () => {
    await team.postRequest('mileage', KEY);
    for (const fields of [{km: 52}, {km: 'far'}, {isDraft: true}]) {
      expectError(
        await team.sendRequest('mileage', {...KEY, ...fields}),
        409,
        'idempotency_key_reused',
      );
    }
    expect((await team.staff.get('/requests')).items).toMatchObject([{km: 25}]);
  });

  test('belongs to one employee, and stays unused after a 422', async () => {
    await team.supervisor.post('/requests', team.buildBody('mileage', KEY));
    expectFieldError(await team.sendRequest('mileage', {...KEY, km: 0}), 'km');
    expect((await team.sendRequest('mileage', KEY)).status).toBe(201);
  });
});

test('an edit keeps omitted fields, clears null ones and cannot change the type', async () => {
  const {id} = await team.postRequest('mileage', {isDraft: true});
  const url = `/requests/${id}`;
  expect(
    await team.staff.patch(url, {km: null, status: 'approved', amount: 5}),
  ).toMatchObject({
    status: 'draft',
    purpose: 'Site inspection',
    km: null,
    amount: null,
  });
  expectFieldError(
    await team.staff.send('PATCH', url, {type: 'leave'}),
    'type',
  );
});

test('a deleted draft is gone', async () => {
  const {id} = await team.postRequest('claim', {isDraft: true});
  expect((await team.staff.send('DELETE', `/requests/${id}`)).status).toBe(204);
  expect(await readAllIds(team.staff, '/requests')).toEqual([]);
});

test.each([true, false])(
  "refuses another company's ids when isDraft is %s",
  async isDraft => {
    const other = await createRequestTeam(backend);
    for (const [type, field, value] of [
      ['leave', 'leaveTypeId', other.leaveType.id],
      ['claim', 'categoryId', other.category.id],
      ['claim', 'attachments', [other.receiptUrl]],
    ]) {
      expectFieldError(
        await team.sendRequest(type, {isDraft, [field]: value}),
        field,
      );
    }
    expect(await readAllIds(team.staff, '/requests')).toEqual([]);
  },
);

test('a rejection needs a comment, which the timeline shows', async () => {
  const claim = await team.postRequest('claim');
  for (const comment of [undefined, '', ' \n\t']) {
    expectFieldError(
      await sendDecision(team.supervisor, claim, {decision: 'reject', comment}),
      'comment',
    );
  }
  await sendDecision(team.supervisor, claim, REJECTION);
  expect(await team.staff.get(`/requests/${claim.id}`)).toMatchObject({
    comment: 'Not agreed',
    events: [{comment: null}, {status: 'rejected', comment: 'Not agreed'}],
  });
});

test('a stale version decides nothing', async () => {
  const trip = await team.postRequest('mileage');
  expect(await sendDecision(team.supervisor, trip, {version: 2})).toMatchObject(
    {status: 409, body: {code: 'already_decided', status: 'pending'}},
  );
});

test('only the owner withdraws, and only once', async () => {
  const trip = await team.postRequest('mileage');
  expectError(await sendWithdrawal(team.hr, trip), 403, 'forbidden');
  expect((await sendWithdrawal(team.staff, trip)).status).toBe(200);
  expect(await team.staff.get(`/requests/${trip.id}`)).toMatchObject({
    version: 2,
    decidedById: null,
    events: [
      {status: 'pending'},
      {status: 'withdrawn', actorName: 'Ravi Kumar'},
    ],
  });
  expectError(await sendWithdrawal(team.staff, trip), 409, 'already_decided');
  expectError(await sendDecision(team.hr, trip), 409, 'already_decided');
  expect((await team.staff.get('/notifications')).items).toEqual([]);
});
