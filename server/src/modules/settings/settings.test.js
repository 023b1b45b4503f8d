import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {createCompany} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';

const backend = useTestServer();

const editSettings = (hr, changes) =>
  hr.send('PATCH', '/admin/settings', changes);

test('a change keeps the other settings', async () => {
  const {hr} = await createCompany(backend);
  await editSettings(hr, {mileageRate: 0.6365, workDays: [6, 1, 1]});
  expect(await hr.get('/admin/settings')).toMatchObject({
    mileageRate: 0.6365,
    workDays: [1, 6],
    workStart: '09:00',
    graceMinutes: 10,
    breakMinutes: 0,
    otMultiplierWeekday: 1.5,
    otMultiplierRestDay: 2,
    otMultiplierHoliday: 3,
    monthlyClaimCap: null,
  });
});

test.each([
  ['mileageRate', 0.12345],
  ['mileageRate', 0],
  ['monthlyClaimCap', 10.001],
  ['monthlyWorkDays', 0],
  ['breakMinutes', 480],
  ['workEnd', '09:00'],
  ['timeZone', 'Nowhere'],
])('refuses %s %j', async (field, value) => {
  const {hr} = await createCompany(backend);
  expectFieldError(await editSettings(hr, {[field]: value}), field);
});

test("a break must be shorter than every person's hours", async () => {
  const {hr, addPerson} = await createCompany(backend);
  await addPerson({workEnd: '10:00'});
  expectFieldError(await editSettings(hr, {breakMinutes: 60}), 'breakMinutes');
});

test('a currency change never rounds a stored amount', async () => {
  const {hr, addPerson} = await createCompany(backend);
  await addPerson({baseSalary: 3000.5});
  expectFieldError(await editSettings(hr, {currency: 'JPY'}), 'currency');
  expect((await editSettings(hr, {currency: 'KWD'})).body.currencyDigits).toBe(
    3,
  );
});

test.each([
  ['sites', 'sites', {lat: 3.139, lng: 101.6869, radiusM: 150}, {}],
  [
    'leave-types',
    'leaveTypes',
    {yearlyDays: 14},
    {allowHalfDay: true, isPaid: true},
  ],
  ['claim-categories', 'claimCategories', {}, {capPerClaim: null}],
  ['holidays', 'holidays', {date: '2026-06-10'}, {}],
])(
  '/admin/%s adds, edits, lists and deletes',
  async (segment, profileField, fields, defaults) => {
    const {hr} = await createCompany(backend);
    const path = `/admin/${segment}`;
    const {status, body} = await hr.send('POST', path, {
      name: 'First',
      ...fields,
    });
    expect(status).toBe(201);
    const entryPath = `${path}/${body.id}`;
    const entry = await hr.patch(entryPath, {name: 'Second'});
    expect(entry).toMatchObject({name: 'Second', ...fields, ...defaults});
    expect(await hr.get(path)).toEqual({items: [entry], nextCursor: null});
    expect((await hr.get('/me'))[profileField]).toEqual([entry]);
    expect((await hr.send('DELETE', entryPath)).status).toBe(204);
    expect((await hr.get('/me'))[profileField]).toEqual([]);
    expectError(await hr.send('DELETE', entryPath), 404, 'not_found');
  },
);

test('a date is a holiday once', async () => {
  const {hr} = await createCompany(backend);
  const holiday = {date: '2026-06-10', name: 'Founding day'};
  await hr.post('/admin/holidays', holiday);
  expectFieldError(await hr.send('POST', '/admin/holidays', holiday), 'date');
});
