import {startUpgradedServer} from '@tallyday/dev/upgrade/upgradedServer.js';
import {expect, onTestFinished, test} from 'vitest';

async function getUpgradedHr() {
  const backend = await startUpgradedServer('1.0.0');
  onTestFinished(backend.close);
  return backend.clients.hr;
}

test("the migrated days of 1.0.0 sum to each person's punches", async () => {
  const hr = await getUpgradedHr();
  for (const month of ['2026-04', '2026-05', '2026-06']) {
    const {items, totals} = await hr.get(`/timesheet?month=${month}`);
    expect(totals.workedMinutes).toBeGreaterThan(0);
    for (const [field, total] of Object.entries(totals)) {
      expect(
        items.reduce((sum, item) => sum + item[field], 0),
        `${month} ${field}`,
      ).toBe(total);
    }
  }
});

test('a day that 1.0.0 began keeps its terms after an undated change', async () => {
  const hr = await getUpgradedHr();
  const listDays = async () =>
    (await hr.get('/team?status=present')).items.map(item => item.today);
  const days = await listDays();
  expect(days).toHaveLength(2);
  await hr.patch('/admin/settings', {workStart: '06:00', graceMinutes: 0});
  expect(await listDays()).toEqual(days);
});
