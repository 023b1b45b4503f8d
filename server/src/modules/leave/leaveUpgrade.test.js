import {startUpgradedServer} from '@tallyday/dev/upgrade/upgradedServer.js';
import {afterAll, beforeAll, expect, test} from 'vitest';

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
  'leaveAcrossWorkWeekChange',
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
