import {startUpgradedServer} from '@tallyday/dev/upgrade/upgradedServer.js';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';

let backend;
beforeAll(async () => {
  backend = await startUpgradedServer('1.0.0');
});
afterAll(() => backend?.close());

const getRequest = key =>
  backend.clients.hr.get(`/requests/${backend.index.ids[key]}`);

// Version 1.0.0 left these at odds with the calendar or the settings.
test.each([
  'leaveOverDeletedHoliday',
  'aprilOvertime',
  'overtimeOnDeletedHoliday',
  'overtimeOnAddedHoliday',
])('a change to other dates leaves %s as it was', async key => {
  const {employeeId, days, multiplier, events} = await getRequest(key);
  await backend.clients.hr.patch(`/admin/people/${employeeId}`, {
    joinDate: '2001-01-01',
  });
  await backend.clients.hr.patch(`/admin/people/${employeeId}`, {
    joinDate: '2002-01-01',
  });
  const request = await getRequest(key);
  expect([request.days, request.multiplier, request.events]).toEqual([
    days,
    multiplier,
    events,
  ]);
});

test.each([
  [
    'a last day',
    "UPDATE employee SET active = false, termination_date = '2026-06-29' WHERE name = 'Farid Osman'",
    3,
  ],
  [
    'a last day before it',
    "UPDATE employee SET active = false, termination_date = '2026-06-10' WHERE name = 'Farid Osman'",
    0,
  ],
  [
    'earlier leave that takes half of its Saturday',
    `UPDATE request SET employee_id = (SELECT id FROM employee WHERE name = 'Farid Osman'), date = '2026-06-27',
      end_date = '2026-06-27', half_day = true, half_day_part = 'first', status = 'approved', submitted_at = '2026-06-01'
    WHERE type = 'leave' AND status = 'rejected'`,
    5.5,
  ],
])(
  'the upgrade fits leave from 26 June to 2 July to %s',
  async (name, setUpSql, days) => {
    const {clients, index, close} = await startUpgradedServer('1.0.0', {
      setUpSql,
    });
    onTestFinished(close);
    expect(
      await clients.hr.get(`/requests/${index.ids.leaveAcrossWorkWeekChange}`),
    ).toMatchObject({days});
  },
);

test('overtime regains its stored multiplier when a holiday is added and removed', async () => {
  const {hr} = backend.clients;
  const {date, multiplier} = await getRequest('aprilOvertime');
  const {otMultiplierHoliday} = await hr.get('/admin/settings');
  const holiday = await hr.post('/admin/holidays', {date, name: 'Mistake'});
  expect((await getRequest('aprilOvertime')).multiplier).toBe(
    otMultiplierHoliday,
  );
  await hr.delete(`/admin/holidays/${holiday.id}`);
  expect((await getRequest('aprilOvertime')).multiplier).toBe(multiplier);
});
