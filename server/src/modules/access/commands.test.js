import {createCompany, createTeam} from '@tallyday/dev/testing/company.js';
import {TRIP} from '@tallyday/dev/testing/trip.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql, {raw} from 'sql-template-tag';
import {expect, test, vi} from 'vitest';
import {lockCompany} from '../../lib/locks.js';

const backend = useTestServer();

const findLockWaiter = () =>
  backend.database.queryRow(sql`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`);

/** Sends a call as `caller`, and runs `statement` on their id while it waits for the lock. */
async function sendDuringChange(caller, statement, [method, url, body]) {
  let response;
  await backend.database.runTransaction(async transaction => {
    await lockCompany(transaction, caller.companyId);
    response = backend.anonymous.send(method, url, body, {
      headers: {authorization: `Bearer ${caller.getTokens().accessToken}`},
    });
    await vi.waitUntil(findLockWaiter, {timeout: 60_000});
    await transaction.queryRows(sql`${raw(statement)} = ${caller.id}`);
  });
  return response;
}

test.each([
  ['signed out', 'DELETE FROM session WHERE employee_id', 401],
  ['demoted', "UPDATE employee SET role = 'staff' WHERE id", 403],
])(
  'an HR administrator who is %s while waiting for the lock changes nothing',
  async (_, statement, expectedStatus) => {
    const {hr, addPerson} = await createCompany(backend);
    const removed = await addPerson({name: 'Farid Osman', role: 'hr'});
    const url = `/admin/people/${removed.id}`;
    const edit = await sendDuringChange(removed, statement, [
      'PATCH',
      url,
      {name: 'Restored', role: 'hr', active: true},
    ]);
    expect(edit.status).toBe(expectedStatus);
    expect((await hr.get(url)).name).toBe('Farid Osman');
  },
);

test.each([
  ['signed out', 'DELETE FROM session WHERE employee_id', 401],
  ['demoted', "UPDATE employee SET role = 'staff' WHERE id", 404],
])(
  'an HR administrator who is %s while waiting for the lock decides nothing',
  async (_, statement, expectedStatus) => {
    const {staff, addPerson} = await createTeam(backend);
    const removed = await addPerson({role: 'hr'});
    const {id, version} = await staff.post('/requests', TRIP);
    const decision = await sendDuringChange(removed, statement, [
      'POST',
      `/requests/${id}/decide`,
      {version, decision: 'approve'},
    ]);
    expect(decision.status).toBe(expectedStatus);
    expect(await staff.get(`/requests/${id}`)).toMatchObject({
      status: 'pending',
      events: [{kind: 'submitted'}],
    });
  },
);

test('a caller who is renamed while waiting for the lock submits once, under the new name', async () => {
  const {staff, supervisor} = await createTeam(backend);
  const submission = await sendDuringChange(
    staff,
    "UPDATE employee SET name = 'Ravi Nair' WHERE id",
    ['POST', '/requests', TRIP],
  );
  expect(submission.status).toBe(201);
  expect((await staff.get('/requests')).items).toHaveLength(1);
  expect((await supervisor.get('/notifications')).items).toMatchObject([
    {body: expect.stringContaining('Sent by Ravi Nair')},
  ]);
});
