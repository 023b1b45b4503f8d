import {expect, test} from 'vitest';
import {
  buildTrip,
  createDecidedRequest,
  REJECTION,
  sendWithdrawal,
  useRequestTeam,
} from './test/fixtures.js';

const {team} = useRequestTeam();

const createRejected = type => createDecidedRequest(team, type, {}, REJECTION);
const getDetail = ({id}, client = team.staff) => client.get(`/requests/${id}`);

test.each(['mileage', 'leave', 'claim', 'overtime', 'punch_correction'])(
  'a resubmitted %s and its source link to each other',
  async type => {
    const source = await createRejected(type);
    expect((await getDetail(source)).actions).toEqual(['resubmit']);
    const resubmission = await team.postRequest(type, {
      sourceRequestId: source.id,
    });
    expect(await getDetail(resubmission)).toMatchObject({
      sourceRequestId: source.id,
      visibleLinkIds: [source.id],
    });
    expect(await getDetail(source)).toMatchObject({
      status: 'rejected',
      version: source.version,
      resubmissionId: resubmission.id,
      actions: [],
      events: [{kind: 'submitted'}, {kind: 'rejected'}, {kind: 'resubmitted'}],
    });
  },
);

test('of two resubmissions one is refused, and a retry returns the other', async () => {
  const {id: sourceRequestId} = await createRejected('claim');
  const sendResubmission = idempotencyKey =>
    team.sendRequest('claim', {sourceRequestId, idempotencyKey});
  const responses = await Promise.all(
    ['first', 'second'].map(sendResubmission),
  );
  const {body} = responses.find(({status}) => status === 201);
  expect(responses.find(({status}) => status === 409).body).toMatchObject({
    code: 'already_resubmitted',
    resubmissionId: body.id,
  });
  expect(await sendResubmission(body.idempotencyKey)).toMatchObject({
    status: 200,
    body,
  });
});

test('a draft keeps its source through edits, and links only when it is accepted', async () => {
  const source = await createRejected('claim');
  const {id} = await team.postRequest('claim', {
    sourceRequestId: source.id,
    isDraft: true,
  });
  await team.staff.patch(`/requests/${id}`, {amount: 500});
  expect(
    (await team.staff.send('POST', `/requests/${id}/submit`, {})).status,
  ).toBe(422);
  expect(await getDetail(source)).toMatchObject({
    resubmissionId: null,
    events: {length: 2},
  });
  await team.staff.post(`/requests/${id}/submit`, {amount: 40});
  expect((await getDetail(source)).resubmissionId).toBe(id);
});

test.each([true, false])(
  "a source is the caller's own closed request of that type (draft: %s)",
  async isDraft => {
    const foreignTrip = await team.supervisor.post('/requests', buildTrip());
    await sendWithdrawal(team.supervisor, foreignTrip);
    for (const {id} of [
      foreignTrip,
      await createRejected('claim'),
      await team.postRequest('mileage'),
    ]) {
      expect(
        await team.sendRequest('mileage', {sourceRequestId: id, isDraft}),
      ).toMatchObject({
        status: 422,
        body: {fields: {sourceRequestId: expect.any(String)}},
      });
    }
  },
);

test('a former supervisor is offered no link to a resubmission that is hidden from them', async () => {
  const source = await createRejected('mileage');
  await team.hr.patch(`/admin/people/${team.staff.id}`, {supervisorId: null});
  await team.postRequest('mileage', {sourceRequestId: source.id});
  expect((await getDetail(source, team.supervisor)).visibleLinkIds).toEqual([]);
});
