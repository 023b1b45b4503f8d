import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import sql from 'sql-template-tag';
import {expect, test, vi} from 'vitest';
import {composition} from '../../composition/index.js';
import {lockCompany} from '../../lib/locks.js';
import {updateApprovers} from '../requests/lifecycle.repository.js';
import {
  buildTrip,
  createDecidedRequest,
  readAllIds,
  REJECTION,
  sendDecision,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {backend, team} = useRequestTeam();

const submitTrip = client => client.post('/requests', buildTrip());
const editPerson = ({id}, changes) =>
  team.hr.patch(`/admin/people/${id}`, changes);

test('the only HR administrator approves their own request', async () => {
  const trip = await submitTrip(team.hr);
  expect(await readAllIds(team.hr, '/approvals')).toEqual([trip.id]);
  expect(await readAllIds(team.hr, '/approvals?scope=company')).toEqual([
    trip.id,
  ]);
  expect((await team.hr.get('/notifications')).items).toEqual([]);
  expect((await sendDecision(team.hr, trip)).body.isSelfApproved).toBe(true);
});

test('a second HR administrator takes over a self-assigned request', async () => {
  const trip = await submitTrip(team.hr);
  const secondHr = await team.addPerson({role: 'hr'});
  expect(await readAllIds(secondHr, '/approvals')).toEqual([trip.id]);
  expect(await readAllIds(team.hr, '/approvals')).toEqual([]);
  expect(await readAllIds(team.hr, '/approvals?scope=company')).toEqual([]);
  expectError(await sendDecision(team.hr, trip), 403, 'forbidden');
});

test('with no supervisor, a request goes to the earliest HR and shows to all HR', async () => {
  const secondHr = await team.addPerson({role: 'hr'});
  const trip = await submitTrip(team.supervisor);
  const staffTrip = await submitTrip(team.staff);
  expect(trip.approverId).toBe(team.hr.id);
  expect(await readAllIds(secondHr, '/approvals')).toEqual([trip.id]);
  expect(await readAllIds(secondHr, '/approvals?scope=company')).toEqual([
    trip.id,
    staffTrip.id,
  ]);
  await editPerson(team.supervisor, {supervisorId: team.hr.id});
  expect(await readAllIds(secondHr, '/approvals')).toEqual([]);
  expectError(
    await team.supervisor.send('GET', '/approvals?scope=company'),
    403,
    'forbidden',
  );
});

test('nobody who has a supervisor decides their own request', async () => {
  await editPerson(team.hr, {supervisorId: team.supervisor.id});
  for (const client of [team.hr, team.staff]) {
    const trip = await submitTrip(client);
    expectError(await sendDecision(client, trip), 403, 'forbidden');
    expect((await client.get(`/requests/${trip.id}`)).canDecide).toBe(false);
  }
});

test("HR decides on a supervisor's behalf", async () => {
  const trip = await submitTrip(team.staff);
  expect((await team.hr.get(`/requests/${trip.id}`)).canDecide).toBe(true);
  expect((await sendDecision(team.hr, trip)).body).toMatchObject({
    approverId: team.supervisor.id,
    decidedById: team.hr.id,
  });
});

test('a pending request follows changes to people and keeps its version', async () => {
  const trip = await submitTrip(team.staff);
  const newSupervisor = await team.addPerson();
  await editPerson(team.staff, {supervisorId: newSupervisor.id});
  expect(await readAllIds(newSupervisor, '/approvals')).toEqual([trip.id]);
  expect(await readAllIds(team.supervisor, '/approvals')).toEqual([]);
  expectError(await sendDecision(team.supervisor, trip), 404, 'not_found');
  await editPerson(newSupervisor, {active: false});
  expect((await team.hr.get('/approvals')).items).toMatchObject([
    {id: trip.id, version: 1, approverName: 'Hana Idris'},
  ]);
});

test('a decision waits for a reassignment in progress and then obeys it', async () => {
  const {database} = backend;
  const {companyId} = team.hr;
  const trip = await submitTrip(team.staff);
  const findLockWaiter = () =>
    database.queryRow(sql`
      SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`);
  let decision;
  await database.runTransaction(async transaction => {
    await lockCompany(transaction, companyId);
    decision = sendDecision(team.supervisor, trip);
    await vi.waitUntil(findLockWaiter, {timeout: 60_000});
    await transaction.queryRows(
      sql`UPDATE employee SET supervisor_id = NULL WHERE id = ${team.staff.id}`,
    );
    await updateApprovers(transaction, composition.requestRegistry, companyId);
  });
  expectError(await decision, 404, 'not_found');
  expect(await readAllIds(team.hr, '/approvals')).toEqual([trip.id]);
});

test('the queue pages oldest first, filters by type and is counted', async () => {
  const {supervisor, staff} = team;
  const draft = await team.postRequest('mileage', {isDraft: true});
  const ids = [];
  for (const type of ['claim', 'leave', 'mileage', 'mileage']) {
    ids.push((await team.postRequest(type)).id);
  }
  backend.clock.set('2026-06-01T08:01:00+08:00');
  await staff.post(`/requests/${draft.id}/submit`, {});
  expect(await readAllIds(supervisor, '/approvals')).toEqual([
    ...ids,
    draft.id,
  ]);
  expect((await supervisor.get('/approvals?type=leave')).items).toMatchObject([
    {leaveTypeName: 'Annual leave', leaveDaysLeft: 13},
  ]);
  expect(await supervisor.get('/approvals/summary')).toEqual({
    totalCount: 5,
    oldestSubmittedAt: '2026-06-01T08:00:00.000+08:00',
    countsByType: {
      cancellation: 0,
      punch_correction: 0,
      mileage: 3,
      leave: 1,
      claim: 1,
      overtime: 0,
    },
  });
});

test('a bulk approval reports each item and takes at most 100', async () => {
  const requests = [
    await team.postRequest('leave'),
    await createDecidedRequest(team, 'claim', {}, REJECTION),
    await submitTrip(team.supervisor),
    await submitTrip(team.hr),
    await submitTrip(team.staff),
  ];
  const items = requests.map(({id, version}) => ({id, version}));
  expect(await team.supervisor.post('/approvals/approve', {items})).toEqual({
    results: [
      'approved',
      'already_decided',
      'forbidden',
      'not_found',
      'approved',
    ].map((outcome, index) => ({id: items[index].id, outcome})),
  });
  expect(await readAllIds(team.supervisor, '/approvals')).toEqual([]);
  expectFieldError(
    await team.supervisor.send('POST', '/approvals/approve', {
      items: Array(101).fill(items[0]),
    }),
    'items',
  );
});
