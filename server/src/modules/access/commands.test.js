import {createCompany} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql, {raw} from 'sql-template-tag';
import {expect, test, vi} from 'vitest';
import {lockCompany} from '../../lib/locks.js';

const backend = useTestServer();

const findLockWaiter = () =>
  backend.database.queryRow(sql`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`);

test.each([
  ['signed out', 'DELETE FROM session WHERE employee_id', 401],
  ['demoted', "UPDATE employee SET role = 'staff' WHERE id", 403],
])(
  'an HR administrator who is %s while waiting for the lock changes nothing',
  async (_, statement, expectedStatus) => {
    const {hr, addPerson} = await createCompany(backend);
    const removed = await addPerson({name: 'Farid Osman', role: 'hr'});
    const url = `/admin/people/${removed.id}`;
    let edit;
    await backend.database.runTransaction(async transaction => {
      await lockCompany(transaction, hr.companyId);
      edit = backend.anonymous.send(
        'PATCH',
        url,
        {name: 'Restored', role: 'hr', active: true},
        {
          headers: {authorization: `Bearer ${removed.getTokens().accessToken}`},
        },
      );
      await vi.waitUntil(findLockWaiter, {timeout: 60_000});
      await transaction.queryRows(sql`${raw(statement)} = ${removed.id}`);
    });
    expect((await edit).status).toBe(expectedStatus);
    expect((await hr.get(url)).name).toBe('Farid Osman');
  },
);
