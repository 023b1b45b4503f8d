import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {beforeEach, expect, test} from 'vitest';
import {createTermsFixture} from '../terms/test/termsFixture.js';

const backend = useTestServer();

let fixture;
beforeEach(async () => {
  fixture = await createTermsFixture(backend);
});

const listLines = ({summary, changes}) =>
  [summary, ...changes.map(change => change.description)].map(text =>
    text.replace(/\s/g, ' '),
  );

test("a person's events say who changed what and when, newest first", async () => {
  const {hr, staff, editPerson, sendEdit} = fixture;
  const raise = {baseSalary: 3300, effectiveDate: '2026-06-10'};
  await editPerson(staff, {...raise, supervisorId: null});
  await editPerson(staff, raise);
  await sendEdit(staff, {baseSalary: 1, email: hr.email});
  await hr.send(
    'DELETE',
    `/admin/people/${staff.id}/terms/baseSalary/2026-06-10`,
  );

  const url = `/admin/audit-events?employeeId=${staff.id}&limit=2`;
  const {items, nextCursor} = await hr.get(url);
  expect(items.map(listLines)).toEqual([
    [
      'Changed Ravi Kumar',
      'Base salary: removed RM 3,300.00 from 10 Jun 2026, back to RM 3,000.00',
    ],
    [
      'Changed Ravi Kumar',
      'Supervisor: Aisha Rahman → None',
      'Base salary: RM 3,000.00 → RM 3,300.00 from 10 Jun 2026',
    ],
  ]);
  expect(items[1]).toMatchObject({
    actorName: 'Hana Idris',
    createdAt: '2026-06-17T08:00:00.000+08:00',
    changes: [
      {newValue: null},
      {
        field: 'baseSalary',
        oldValue: 3000,
        newValue: 3300,
        effectiveDate: '2026-06-10',
      },
    ],
  });
  expect(await hr.get(`${url}&cursor=${nextCursor}`)).toMatchObject({
    items: [{summary: 'Added Ravi Kumar'}],
    nextCursor: null,
  });
});

test('settings and lists are logged in plain words', async () => {
  const {hr} = fixture;
  await hr.patch('/admin/settings', {
    workDays: [1, 2, 3, 4],
    otMultiplierHoliday: 2.5,
    monthlyClaimCap: 200,
  });
  const {id} = await hr.post('/admin/holidays', {
    name: 'Festival',
    date: '2026-06-19',
  });
  await hr.patch(`/admin/holidays/${id}`, {date: '2026-06-22'});
  await hr.send('DELETE', `/admin/holidays/${id}`);
  expect(
    (await hr.get('/admin/audit-events?limit=4')).items.map(listLines),
  ).toEqual([
    ['Removed holiday “Festival”', 'Date: 22 Jun 2026'],
    ['Changed holiday “Festival”', 'Date: 19 Jun 2026 → 22 Jun 2026'],
    ['Added holiday “Festival”', 'Date: 19 Jun 2026'],
    [
      'Changed settings',
      'Work days: Mon–Fri → Mon–Thu from 17 Jun 2026',
      'Holiday overtime: 3× → 2.5× from now, for new requests',
      'Monthly claim cap: No cap → RM 200.00 from June 2026',
    ],
  ]);
});

test.each([
  sql`UPDATE audit_event SET action = 'hidden'`,
  sql`DELETE FROM audit_event`,
])('the log refuses $text', async statement => {
  await expect(backend.database.queryRows(statement)).rejects.toThrow(
    'append-only',
  );
});
