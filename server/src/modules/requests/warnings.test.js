import {expect, test} from 'vitest';
import {cancelRequest} from '../cancellation/test/cancellationCalls.js';
import {
  createDecidedRequest,
  listWarningCodes,
  REJECTION,
  sendDecision,
  sendWithdrawal,
} from './test/fixtures.js';
import {useWarningTeam} from './test/warningFixture.js';

const {team, setTime, expectWarnings} = useWarningTeam();

const getCodes = async ({id}) =>
  listWarningCodes(await team.staff.get(`/requests/${id}`));

const patchStaff = fields =>
  team.hr.patch(`/admin/people/${team.staff.id}`, fields);

const REMOVALS = {
  withdrawn: request => sendWithdrawal(team.staff, request),
  rejected: request => sendDecision(team.supervisor, request, REJECTION),
  async cancelled(request) {
    await sendDecision(team.supervisor, request);
    await team.supervisor.get('/approvals');
    await cancelRequest(team.supervisor, request);
  },
};

test.each(
  Object.keys(REMOVALS).flatMap(removal => [
    ['mileage', removal, 'duplicate_trip'],
    ['claim', removal, 'duplicate_claim'],
  ]),
)(
  'a %s duplicate that is %s takes the warning from the other',
  async (type, removal, code) => {
    const first = await team.postRequest(type);
    await expectWarnings(first, []);
    const second = await team.postRequest(type);
    expect(listWarningCodes(second)).toEqual([code]);
    await expectWarnings(first, [code]);
    await REMOVALS[removal](first);
    await expectWarnings(second, []);
    expect((await sendDecision(team.supervisor, second)).status).toBe(200);
  },
);

test('duplicate_claim needs the same date, category and amount', async () => {
  const {id: categoryId} = await team.hr.post('/admin/claim-categories', {
    name: 'Tools',
  });
  setTime('06-02 10:00');
  const claim = await team.postRequest('claim');
  for (const fields of [
    {date: '2026-06-02'},
    {categoryId},
    {amount: 48.91},
    {isDraft: true},
  ]) {
    await team.postRequest('claim', fields);
  }
  await expectWarnings(claim, []);
});

test('over_monthly_cap follows the other claims and the cap', async () => {
  await team.hr.patch('/admin/settings', {monthlyClaimCap: 150});
  const first = await team.postRequest('claim', {amount: 100});
  const second = await team.postRequest('claim', {amount: 79.9});
  await expectWarnings(second, ['over_monthly_cap']);
  await sendWithdrawal(team.staff, first);
  await expectWarnings(second, []);
  await team.hr.patch('/admin/settings', {monthlyClaimCap: 79.89});
  await expectWarnings(second, ['over_monthly_cap']);
  await team.hr.patch('/admin/settings', {monthlyClaimCap: 79.9});
  await expectWarnings(second, []);
});

test('a decision freezes the warnings of its moment, read before or not', async () => {
  const first = await team.postRequest('mileage');
  await expectWarnings(first, []);
  const second = await team.postRequest('mileage');
  const {body} = await sendDecision(team.supervisor, first);
  expect(listWarningCodes(body)).toEqual(['duplicate_trip']);
  await sendWithdrawal(team.staff, second);
  expect(await getCodes(first)).toEqual(['duplicate_trip']);

  const claim = await createDecidedRequest(team, 'claim');
  await team.postRequest('claim');
  expect(await getCodes(claim)).toEqual([]);
});

test('reads that race with changes cache no outdated warning', async () => {
  const trip = await team.postRequest('mileage');
  const raceWithReads = async change =>
    (await Promise.all([change, ...[1, 2, 3].map(() => getCodes(trip))]))[0];
  for (let round = 0; round < 5; round++) {
    const duplicate = await raceWithReads(team.postRequest('mileage'));
    await expectWarnings(trip, ['duplicate_trip']);
    await raceWithReads(sendWithdrawal(team.staff, duplicate));
    await expectWarnings(trip, []);
  }
});

test('a retried submission answers the current warnings', async () => {
  await team.postRequest('mileage');
  const trip = await team.postRequest('mileage', {idempotencyKey: 'trip'});
  expect(listWarningCodes(trip)).toEqual(['duplicate_trip']);
  expect(await team.postRequest('mileage', {idempotencyKey: 'trip'})).toEqual(
    trip,
  );
});

test('distance_outlier appears once a third trip is approved', async () => {
  setTime('06-05 10:00');
  const trip = await team.postRequest('mileage', {km: 90});
  for (const date of ['2026-06-02', '2026-06-03', '2026-06-04']) {
    await expectWarnings(trip, []);
    await createDecidedRequest(team, 'mileage', {date});
  }
  await expectWarnings(trip, ['distance_outlier']);
});

test('on_leave follows approval, a holiday and shortening', async () => {
  const date = '2026-06-01';
  const trip = await team.postRequest('mileage');
  await expectWarnings(trip, []);
  const leave = await createDecidedRequest(team, 'leave', {
    startDate: date,
    endDate: '2026-06-02',
  });
  await expectWarnings(trip, ['on_leave']);
  const holiday = await team.hr.post('/admin/holidays', {
    date,
    name: 'Company day',
  });
  await expectWarnings(trip, []);
  await team.hr.patch(`/admin/holidays/${holiday.id}`, {date: '2026-06-08'});
  await expectWarnings(trip, ['on_leave']);
  await cancelRequest(team.supervisor, leave, {endDate: date});
  await expectWarnings(trip, []);
});

test("within_schedule follows the company's and the person's hours", async () => {
  const overtime = await team.postRequest('overtime');
  await expectWarnings(overtime, []);
  await team.hr.patch('/admin/settings', {workEnd: '19:00'});
  await expectWarnings(overtime, ['within_schedule']);
  await patchStaff({workStart: '09:00', workEnd: '18:00'});
  await expectWarnings(overtime, []);
});

test.each(['mileage', 'claim', 'overtime'])(
  'a %s two years old is late, and before the join date until that is corrected',
  async type => {
    const request = await team.postRequest(type, {date: '2024-06-03'});
    await expectWarnings(request, ['before_join_date', 'late_submission']);
    await patchStaff({joinDate: '2024-06-03'});
    await expectWarnings(request, ['late_submission']);
  },
);

test('late_submission counts over 60 days to the submission, not to today', async () => {
  setTime('07-31 23:50');
  const trip = await team.postRequest('mileage');
  setTime('08-01 00:10');
  await expectWarnings(trip, []);
  const day = {startDate: '2026-06-01', endDate: '2026-06-01'};
  for (const type of ['claim', 'leave', 'punch_correction']) {
    await expectWarnings(await team.postRequest(type, day), [
      'late_submission',
    ]);
  }
});
