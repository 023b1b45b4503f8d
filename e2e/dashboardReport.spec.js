import {readFile} from 'node:fs/promises';
import {createTeam} from '@tallyday/dev/testing/company.js';
import {
  createApprovedLeave,
  getJuneInstant,
  postPunch,
} from './support/attendance.js';
import {expect, test} from './support/fixtures.js';

const LONG_NAME = 'Nurul Izzah binti Abdul Rahman Al-Haj';

/** The company starts on 29 June, and the clock stops on 1 July. */
async function setUpJune(backend) {
  backend.clock.set(getJuneInstant(29, '08:00'));
  const {hr, supervisor, staff, addPerson} = await createTeam(backend);
  await addPerson({name: LONG_NAME});
  await createApprovedLeave(hr, supervisor, '2026-06-30', '2026-06-30');
  for (const [dayOfMonth, time, kind, employees] of [
    [29, '09:00', 'in', [hr, supervisor, staff]],
    [29, '17:00', 'out', [hr, supervisor]],
    [30, '09:30', 'in', [hr, supervisor, staff]],
    [30, '17:30', 'out', [hr, supervisor, staff]],
  ]) {
    for (const employee of employees) {
      await postPunch(backend, employee, getJuneInstant(dayOfMonth, time), {
        kind,
      });
    }
  }
  backend.clock.set('2026-07-01T08:00:00+08:00');
  return hr;
}

test('the dashboard steps to last month and opens its report', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await setUpJune(backend));
  await phone.tapControl('Dashboard');
  await phone.expectText('July 2026', 'No attendance yet');
  await phone.tapControl('Previous month');
  await expect(phone.getControl('Present: 6')).toBeVisible();
  await phone.auditScreen('dashboard-last-month');

  await phone.tapControl('Month report');
  for (const total of [
    'Worked: 40 h',
    'Late: 2',
    'Absent: 2',
    'Incomplete: 1',
  ]) {
    await expect(phone.getControl(total, 'group')).toBeVisible();
  }
  await phone.expectText(
    'Needs a look',
    '2 absent',
    '1 missing punch',
    'Everyone else',
    '2 days · 1 leave',
  );
  await phone.auditScreen('month-report');

  const download = phone.page.waitForEvent('download');
  await phone.tapControl('Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `${LONG_NAME},,2026-06-29,Absent`,
  );

  await phone.tapControl('Ravi Kumar');
  await expect(
    phone.getControl('Monday, 29 June, Present, Missing clock-out', 'radio'),
  ).toBeVisible();
  await phone.tapButtons('Back', 'Previous month');
  await phone.expectText('No one to report on');
  await phone.setOffline(true);
  await phone.tapControl('Previous month');
  await phone.expectText('This loads when you reconnect.');
});

test('"Check before locking" leads to the people and dates behind its attendance counts', async ({
  backend,
  openPhone,
}) => {
  const hr = await setUpJune(backend);
  await hr.post('/admin/pay-runs/run', {month: '2026-06'});
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  await phone.tapControl('Pay run');
  for (const name of ['Missing punches 1', 'Days worked during leave 1']) {
    await expect(phone.getControl(name)).toBeVisible();
  }
  await phone.auditScreen('pay-run-attendance-dark');
  await phone.tapControl('Absences 2');
  await phone.expectText(LONG_NAME, 'Mon, 29 Jun');
  await phone.auditScreen('attendance-exceptions-dark');
  await phone.tapButtons('Tue, 30 Jun', 'Open the day');
  await phone.expectText('Tue, 30 Jun · Absent');
});
