import {createEmail, createTeam} from '@tallyday/dev/testing/company.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {
  createApprovedLeave,
  createApprovedRequest,
  getJuneInstant,
  postPunch,
} from './support/attendance.js';
import {expect, test} from './support/fixtures.js';

const DASHBOARD_URL = '**/api/dashboard';
const POLLING_INTERVAL_MS = 5000;

function setAppVisibility({page}, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance check 12: dashboard refresh', async ({backend, openPhone}) => {
  const {hr, staff} = await createTeam(backend);
  const phone = await openPhone(hr);
  await phone.tapControl('Dashboard');
  await phone.expectText('Live', 'No attendance yet');
  await expect(phone.getControl('0 of 3 present')).toBeVisible();
  await phone.auditScreen('dashboard-empty');

  // With the phone's clock paused, only the 10 seconds below can cause a poll.
  const {clock} = phone.page;
  await Promise.all([
    phone.page.waitForResponse(DASHBOARD_URL),
    clock.pauseAt(new Date(getJuneInstant(1, '08:10'))),
  ]);
  await postPunch(backend, staff, getJuneInstant(1, '08:10'));
  await Promise.all([
    phone.page.waitForResponse(DASHBOARD_URL),
    clock.runFor(10_000),
  ]);
  await clock.resume();
  await expect(phone.getControl('1 of 3 present')).toBeVisible();
  await phone.auditScreen('dashboard-first-day');
});

test('polling gets 304s, and stops off screen and in the background', async ({
  backend,
  openPhone,
}) => {
  const {supervisor} = await createTeam(backend);
  const phone = await openPhone(supervisor);
  const {page} = phone;
  await phone.tapControl('Dashboard');
  await phone.expectText('Live');
  const [response] = await Promise.all([
    page.waitForResponse(DASHBOARD_URL),
    page.clock.fastForward(POLLING_INTERVAL_MS),
  ]);
  expect(response.status()).toBe(304);
  await expect(phone.getControl('0 of 1 present')).toBeVisible();

  async function countPollsInOneMinute() {
    let pollCount = 0;
    page.on('request', request => {
      pollCount += Number(request.url().endsWith('/dashboard'));
    });
    await page.clock.fastForward(60_000);
    // Requests are reported in order, so this one follows any poll.
    await page.evaluate(() => fetch('/api/health'));
    return pollCount;
  }

  await phone.tapControl('Pending approvals');
  await phone.expectNoText('Dashboard');
  expect(await countPollsInOneMinute()).toBe(0);
  await phone.tapControl('Back');
  await phone.expectText('Live');
  await setAppVisibility(phone, 'hidden');
  expect(await countPollsInOneMinute()).toBe(0);
  await phone.expectNoText('Live');
  await setAppVisibility(phone, 'visible');
  await phone.expectText('Live');
  expect(await countPollsInOneMinute()).toBeGreaterThan(0);

  await phone.expectText('Live');
  await page.route(DASHBOARD_URL, route => route.fulfill({status: 503}));
  await page.clock.fastForward(POLLING_INTERVAL_MS);
  await phone.expectText('Could not refresh', 'of 1 present');
  expect(await phone.getAllByText('Live').count()).toBe(0);
  await phone.auditScreen('dashboard-failing');
  await page.unroute(DASHBOARD_URL);
  await page.clock.fastForward(POLLING_INTERVAL_MS);
  await phone.expectText('Live');
});

test('a full month has a text alternative, and metrics open their lists', async ({
  backend,
  openPhone,
  setTime,
}) => {
  await setTime('2026-07-01T08:00:00+08:00');
  const {hr, supervisor, staff} = await createTeam(backend, {
    settings: {workDays: [1, 2, 3, 4, 5, 6, 7]},
  });
  const driver = await hr.post('/admin/people', {
    name: 'Siva Pillai',
    email: createEmail(),
  });
  await createApprovedLeave(hr, staff, '2026-07-20', '2026-07-31');
  await createApprovedRequest(hr, staff, {
    type: 'claim',
    categoryId: (await hr.post('/admin/claim-categories', {name: 'Equipment'}))
      .id,
    date: '2026-07-01',
    amount: 123456.78,
    reason: 'Forklift',
    attachments: [await staff.uploadImage(await createJpeg())],
  });
  await setTime('2026-07-31T10:00:00+08:00');
  for (let day = 1; day <= 31; day += 1) {
    for (const [{id}, time] of [
      [supervisor, '08:50'],
      [driver, day % 5 === 1 ? '09:30' : '09:00'],
    ]) {
      await hr.post('/attendance/corrections', {
        employeeId: id,
        deviceTime: `2026-07-${String(day).padStart(2, '0')}T${time}:00+08:00`,
        reason: 'From the gate log',
      });
    }
  }
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  await phone.tapControl('Dashboard');
  await phone.expectText('RM 123,456.78');
  await phone.auditScreen('dashboard-month-dark');
  await phone.tapControl('Present: 62');
  await phone.expectText('Fri, 31 Jul', '1 on time · 1 late · 1 on leave');
  await phone.auditScreen('dashboard-by-day-dark');

  await phone.tapButtons('Close', 'Late: 1');
  await phone.expectText('Siva Pillai', 'Late 20 min');
  await phone.expectNoText('Aisha Rahman');
  await phone.tapButtons('Back', 'Absent: 0');
  await phone.expectText('Absent: no one today');
  await phone.tapButtons('Back', 'Claims');
  await phone.expectText('Claims in July', 'RM 123,456.78');
});
