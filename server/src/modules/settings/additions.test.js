import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {createCompany, createEmail} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';

const backend = useTestServer();

test.each([
  ['sites', 'name', {lat: 3.1, lng: 101.6, radiusM: 150}],
  ['leave-types', 'name', {yearlyDays: 14}],
  ['claim-categories', 'name', {}],
  ['vehicle-types', 'name', {}],
  ['holidays', 'date', {date: '2026-06-10'}],
  ['people', 'email', {email: createEmail()}],
])(
  '/admin/%s keeps one entry after a retry or a second %s',
  async (segment, uniqueField, fields) => {
    const {hr} = await createCompany(backend);
    const path = `/admin/${segment}`;
    const body = {...fields, name: 'Annual leave', idempotencyKey: 'first'};
    const responses = await Promise.all([
      hr.send('POST', path, body),
      hr.send('POST', path, body),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 201]);
    // An invitation may be delivered between the two responses.
    const records = responses.map(
      ({body: {invitationStatus, ...record}}) => record,
    );
    expect(records[0]).toEqual(records[1]);

    expectError(
      await hr.send('POST', path, {...body, name: 'Annual'}),
      409,
      'idempotency_key_reused',
    );
    expectFieldError(
      await hr.send('POST', path, {...fields, name: ' annual  LEAVE'}),
      uniqueField,
    );
    const {items} = await hr.get(path);
    expect(items.filter(({name}) => /annual/i.test(name))).toHaveLength(1);
  },
);

test('a stored duplicate stays editable, and a deleted name is free again', async () => {
  const {hr} = await createCompany(backend);
  const path = '/admin/claim-categories';
  const meals = await hr.post(path, {name: 'Meals'});
  const {id} = await hr.post(path, {name: 'Tolls'});
  await backend.database.queryRows(
    sql`UPDATE claim_category SET name = 'Meals' WHERE id = ${id}`,
  );
  expect(
    (await hr.patch(`${path}/${id}`, {name: 'Meals', capPerClaim: 50}))
      .capPerClaim,
  ).toBe(50);

  await hr.patch(`${path}/${id}`, {name: 'Parking'});
  expectFieldError(
    await hr.send('PATCH', `${path}/${id}`, {name: 'meals'}),
    'name',
  );
  await hr.send('DELETE', `${path}/${meals.id}`);
  expect((await hr.send('POST', path, {name: 'Meals'})).status).toBe(201);
});

test('a staff number is optional, unique in any case, searchable and kept by other edits', async () => {
  const {hr, addPerson} = await createCompany(backend);
  const path = `/admin/people/${(await addPerson({staffNumber: ' E-007 '})).id}`;
  expect((await hr.patch(path, {baseSalary: 1})).staffNumber).toBe('E-007');
  expect((await hr.get('/admin/people?search=e-007')).items).toHaveLength(1);
  expectFieldError(
    await hr.send('PATCH', `/admin/people/${hr.id}`, {staffNumber: 'e-007'}),
    'staffNumber',
  );
  expect((await hr.patch(path, {staffNumber: ' '})).staffNumber).toBeNull();
});
