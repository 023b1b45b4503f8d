import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {
  buildEmployedCondition,
  buildSignInCondition,
  buildTrackedCondition,
} from './terms.repository.js';
import {createTermsFixture} from './test/termsFixture.js';

const backend = useTestServer();

test('the SQL conditions follow periods, access gaps and the last day', async () => {
  const {staff, editPerson, setDate} = await createTermsFixture(backend);
  await editPerson(staff, {active: false, terminationDate: '2026-06-18'});
  setDate('06-21');
  await editPerson(staff, {active: true, terminationDate: '2026-06-22'});

  async function listJuneDays(buildCondition, firstDay) {
    const rows = await backend.database.queryRows(sql`
      SELECT day FROM employee, generate_series(${firstDay}::integer, 30) day
      WHERE id = ${staff.id} AND ${buildCondition(sql`make_date(2026, 6, day)`)} ORDER BY day`);
    return rows.map(row => row.day);
  }

  expect(await listJuneDays(buildEmployedCondition, 16)).toEqual([
    16, 17, 18, 21, 22,
  ]);
  expect(await listJuneDays(buildTrackedCondition, 16)).toEqual([16, 21, 22]);
  expect(await listJuneDays(buildSignInCondition, 21)).toEqual([21, 22]);
});
