import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {buildSignInCondition} from './terms.repository.js';
import {createTermsFixture} from './test/termsFixture.js';

const backend = useTestServer();

test('the sign-in condition holds until the last day of the latest period', async () => {
  const {staff, editPerson, setDate} = await createTermsFixture(backend);
  await editPerson(staff, {active: false, terminationDate: '2026-06-18'});
  setDate('06-21');
  await editPerson(staff, {active: true, terminationDate: '2026-06-22'});

  const rows = await backend.database.queryRows(sql`
    SELECT day FROM employee, generate_series(21, 30) day
    WHERE id = ${staff.id} AND ${buildSignInCondition(sql`make_date(2026, 6, day)`)} ORDER BY day`);
  expect(rows.map(row => row.day)).toEqual([21, 22]);
});
