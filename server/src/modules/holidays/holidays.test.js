import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {createCompany, createTeam} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';

const backend = useTestServer();

const PATH = '/admin/public-holidays';

test.each([
  ['Asia/Kuala_Lumpur', 'MY'],
  ['Europe/Amsterdam', 'NL'],
  ['UTC', null],
])('the country of %s is %s', async (timeZone, country) => {
  const {hr} = await createCompany(backend, {registration: {timeZone}});
  expect(await hr.get(PATH)).toMatchObject({year: 2026, country, region: null});
});

test('lists each date once, for a country or a region', async () => {
  const {hr} = await createCompany(backend);
  async function listDaysOff(query, month) {
    const {holidays} = await hr.get(`${PATH}?${query}`);
    return holidays
      .filter(({date, isDayOff}) => isDayOff && date.startsWith(month))
      .map(({date}) => Number(date.slice(8)));
  }
  expect(await listDaysOff('', '2026-12')).toEqual([25]);
  expect(await listDaysOff('region=10&year=2027', '2027-12')).toEqual([11, 25]);
  // Five days that include another holiday, and two afternoons.
  expect(await listDaysOff('country=vn', '2026-02')).toEqual([
    16, 17, 18, 19, 20,
  ]);
  expect(await listDaysOff('country=IS', '2026-12')).toEqual([25, 26]);
  expectFieldError(await hr.send('GET', `${PATH}?country=ZZ`), 'country');
  expectFieldError(await hr.send('GET', `${PATH}?region=SCT`), 'region');
});

test('a batch shortens booked leave, keeps existing holidays and can be repeated', async () => {
  const {hr, staff} = await createTeam(backend);
  const leaveType = await hr.post('/admin/leave-types', {
    name: 'Annual',
    yearlyDays: 14,
  });
  const request = await staff.post('/requests', {
    type: 'leave',
    leaveTypeId: leaveType.id,
    startDate: '2026-09-15',
    endDate: '2026-09-17',
  });
  await hr.post('/admin/holidays', {date: '2026-08-31', name: 'Merdeka'});
  const holidays = [
    {date: '2026-08-31', name: 'Independence Day'},
    {date: '2026-09-16', name: 'Malaysia Day'},
  ];
  const addHolidays = () => hr.post('/admin/holidays/batch', {holidays});

  expect((await addHolidays()).items).toMatchObject([holidays[1]]);
  expect((await addHolidays()).items).toEqual([]);
  expect((await hr.get('/admin/holidays')).items).toMatchObject([
    {name: 'Merdeka'},
    {name: 'Malaysia Day'},
  ]);
  expect((await staff.get(`/requests/${request.id}`)).days).toBe(2);
});
