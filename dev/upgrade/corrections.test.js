// record/april.js and record/may.js wrote the two locked months.
import {expect, onTestFinished, test} from 'vitest';
import {startUpgradedServer} from './upgradedServer.js';

const APRIL = '2026-04';
const MAY = '2026-05';
const FROM_APRIL = {effectiveDate: '2026-04-01'};

// The locked salaries of April and May.
const SALARIES = {
  hr: [0, 0],
  supervisor: [5200, 5200],
  leaver: [4100, 4100],
  staff: [3000, 3300],
  nightWorker: [2777.77, 2777.77],
  returner: [2600, 2850],
  editedJoiner: [3333.33, 3333.33],
  joiner: [2450, 2450],
  addedBetweenLocks: [3900, 3900],
  addedAfterLocks: [2950, 2950],
};

async function openCompany() {
  const backend = await startUpgradedServer('1.0.0');
  onTestFinished(backend.close);
  const {clients, index} = backend;
  const {hr} = clients;
  const editPerson = (key, changes) =>
    hr.patch(`/admin/people/${clients[key].id}`, changes);
  return {
    hr,
    ids: index.ids,
    editPerson,
    cancelRequest: (name, dates) =>
      hr.post(`/requests/${index.ids[name]}/cancel`, {
        reason: 'A mistake',
        ...dates,
      }),
    async raiseSalaries(amount) {
      for (const [key, salaries] of Object.entries(SALARIES)) {
        for (const [monthIndex, month] of [APRIL, MAY].entries()) {
          const baseSalary = Number((salaries[monthIndex] + amount).toFixed(2));
          await editPerson(key, {baseSalary, effectiveDate: `${month}-01`});
        }
      }
    },
    /** Returns `{person: {month: amount}}` for the corrections of June's run. */
    async calculateCorrections() {
      const {id} = await hr.post('/admin/pay-runs/run', {month: '2026-06'});
      const {items} = await hr.get(`/admin/pay-runs/${id}/lines`);
      return Object.fromEntries(
        items
          .filter(line => line.correctionItems.length > 0)
          .map(line => [
            Object.keys(clients).find(
              key => clients[key].id === line.employeeId,
            ),
            Object.fromEntries(
              line.correctionItems.map(({month, amount}) => [month, amount]),
            ),
          ]),
      );
    },
  };
}

test('each locked month has the terms of its lines', async () => {
  const {hr, editPerson} = await openCompany();
  const buildHistory = (...values) =>
    ['1950-01-01', '2026-05-01', '2026-06-01'].map((effectiveDate, index) => ({
      effectiveDate,
      value: values[index],
    }));
  expect((await hr.get('/me')).settings.terms).toMatchObject({
    monthlyWorkDays: buildHistory(26, 22, 24),
    breakMinutes: buildHistory(60, 45, 30),
    monthlyClaimCap: buildHistory(300, 350, 200),
  });
  expect((await editPerson('staff', {})).terms).toMatchObject({
    baseSalary: buildHistory(3000, 3300, 3456.78),
    monthlyAllowances: buildHistory(150, 200, 180),
  });
});

test('a back-dated raise gives each person its own difference, and its undoing none', async () => {
  const company = await openCompany();
  // 572 is 22 × 26: an unpaid day costs 22 more in April and 26 more in May.
  await company.raiseSalaries(572);
  expect(await company.calculateCorrections()).toEqual({
    hr: {[APRIL]: 572, [MAY]: 572},
    supervisor: {[APRIL]: 573.57, [MAY]: 546},
    leaver: {[APRIL]: 583.78, [MAY]: 260.17},
    staff: {[APRIL]: 528.79, [MAY]: 561.69},
    nightWorker: {[APRIL]: 506, [MAY]: 583.03},
    returner: {[APRIL]: 390, [MAY]: 217.91},
    editedJoiner: {[APRIL]: 342, [MAY]: 572},
    joiner: {[APRIL]: 320, [MAY]: 520},
    addedBetweenLocks: {[APRIL]: 442, [MAY]: 572},
    addedAfterLocks: {[MAY]: 272.38},
  });
  await company.raiseSalaries(0);
  expect(await company.calculateCorrections()).toEqual({});
});

test('company-wide changes and their undoing give no correction', async () => {
  const {hr, ids, ...company} = await openCompany();
  await hr.patch(`/admin/leave-types/${ids.unpaidLeave}`, {name: 'No pay'});
  for (const settings of [
    {workDays: [1, 3, 6], monthlyClaimCap: 900, breakMinutes: 15},
    {workDays: [1, 2, 3, 4, 5], monthlyClaimCap: 300, breakMinutes: 60},
  ]) {
    await hr.patch('/admin/settings', {...settings, ...FROM_APRIL});
  }
  for (const date of ['2026-04-13', '2026-04-14', '2026-04-30', '2026-05-07']) {
    const {id} = await hr.post('/admin/holidays', {date, name: 'Festival'});
    await hr.delete(`/admin/holidays/${id}`);
  }
  expect(await company.calculateCorrections()).toEqual({});
});

test.each([
  // Paid from 6 April, then edited to the 13th.
  ['editedJoiner', {joinDate: '2026-04-14'}, {[APRIL]: -151.51}],
  ['editedJoiner', {joinDate: '2026-04-06'}, undefined],
  // Paid from 15 April, then edited to the 13th. A day is 111.36, and 4.54 of allowances.
  ['joiner', {joinDate: '2026-04-10'}, {[APRIL]: 115.9}],
  ['joiner', {joinDate: '2026-04-15'}, undefined],
  ['addedAfterLocks', {joinDate: '2026-05-15'}, {[MAY]: 140.48}],
  // The overtime of 18 May was paid although it followed the last day.
  ['leaver', {terminationDate: '2026-05-18'}, {[MAY]: 215.54}],
])(
  'editing %s with %j pays no date twice: %j',
  async (key, changes, expected) => {
    const company = await openCompany();
    await company.editPerson(key, changes);
    expect(await company.calculateCorrections()).toEqual({[key]: expected});
  },
);

test('a higher cap pays only what was cut, and a paid flag refunds what was deducted', async () => {
  const {hr, ids, ...company} = await openCompany();
  await hr.patch('/admin/settings', {monthlyClaimCap: 1000, ...FROM_APRIL});
  await hr.patch(`/admin/leave-types/${ids.unpaidThenPaidLeave}`, {
    isPaid: true,
    ...FROM_APRIL,
  });
  expect(await company.calculateCorrections()).toEqual({
    staff: {[APRIL]: 50.55, [MAY]: 35},
    supervisor: {[APRIL]: 200, [MAY]: 236.36},
  });
});

test('a holiday changes a leave date only if its locked outcome differs', async () => {
  const {hr, ids, ...company} = await openCompany();
  await hr.delete(`/admin/holidays/${ids.addedHoliday}`);
  for (const date of ['2026-04-14', '2026-04-15']) {
    await hr.post('/admin/holidays', {date, name: 'Founders Day'});
  }
  expect(await company.calculateCorrections()).toEqual({
    staff: {[APRIL]: 115.38},
    // Overtime whose date changes its kind takes the last multiplier that 1.0.0
    // stored for the new kind: 1.6 for 1.5, and 2.5 for 3.
    leaver: {[APRIL]: 5.63},
    supervisor: {[APRIL]: -35.72},
  });
});

test('a cancellation reverses what was paid or deducted', async () => {
  const {cancelRequest, calculateCorrections} = await openCompany();
  for (const name of [
    'carriedOvertime',
    'carriedClaim',
    'aprilTrip',
    'overtimeAfterLastDay',
    'leaveOverAddedHoliday',
    'leaveAcrossPaidFlagChange',
  ]) {
    await cancelRequest(name);
  }
  await cancelRequest('leaveIntoUnlockedMonth', {
    startDate: '2026-05-29',
    endDate: '2026-05-29',
  });
  expect(await calculateCorrections()).toEqual({
    // May: overtime of 127.27 and 50 of the claim, less the unpaid day of 150.
    staff: {[APRIL]: -26.1, [MAY]: -27.27},
    leaver: {[MAY]: -98.83},
    nightWorker: {[APRIL]: 320.51},
    supervisor: {[MAY]: 236.36},
  });
});
