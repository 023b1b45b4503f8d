import {sumField} from '@tallyday/domain/common/decimal';
import {expect, test} from 'vitest';
import {
  REJECTION,
  sendDecision,
  sendWithdrawal,
  useRequestTeam,
} from '../requests/test/fixtures.js';
import {addVehicleType, buildTiers, lockMonth} from './test/mileageFixture.js';

const {backend, team} = useRequestTeam();

const addMonthlyVan = () => addVehicleType(team, buildTiers(0.85, 500, 0.75));
const readTrip = ({id}) => team.staff.get(`/requests/${id}`);

async function sumConcurrentTrips(vehicleType, tripCount, distance, fields) {
  const trips = await Promise.all(
    Array.from({length: tripCount}, () =>
      vehicleType.submitTrip(distance, fields),
    ),
  );
  return sumField(trips, 'amount');
}

test("12,000 miles from 6 April are 5,000.00, as in HMRC's example", async () => {
  await team.hr.patch('/admin/settings', {distanceUnit: 'mi'});
  const van = await addVehicleType(team, buildTiers(0.45, 10_000, 0.25), {
    resetPeriod: 'year',
    yearStart: '04-06',
  });
  expect(await sumConcurrentTrips(van, 20, 600, {date: '2026-04-06'})).toBe(
    5000,
  );
  expect((await van.submitTrip(100, {date: '2026-04-05'})).amount).toBe(45);
  expect((await van.submitTrip(100)).amount).toBe(25);
});

test('8,000 km at 0.73 to 5,000, then 0.67, are 5,660.00', async () => {
  const van = await addVehicleType(team, buildTiers(0.73, 5000, 0.67), {
    resetPeriod: 'year',
  });
  expect(await sumConcurrentTrips(van, 10, 800)).toBe(5660);
});

test('above a limit with a rate of 0, a trip pays only once an earlier one leaves the count', async () => {
  const van = await addVehicleType(team, buildTiers(0.88, 500, 0));
  const firstTrip = await van.submitTrip(600);
  const secondTrip = await van.submitTrip(100);
  expect([firstTrip.amount, secondTrip.amount]).toEqual([440, 0]);
  await sendWithdrawal(team.staff, firstTrip);
  expect((await readTrip(secondTrip)).amount).toBe(88);
});

test('a rejection reprices the later trip, which keeps its version', async () => {
  const van = await addMonthlyVan();
  const first = await van.submitTrip(450);
  const second = await van.submitTrip(350);
  expect([first.amount, second.amount]).toEqual([382.5, 267.5]);
  expect(second.rateParts).toEqual([
    {distance: 50, rate: 0.85, above: 0},
    {distance: 300, rate: 0.75, above: 500},
  ]);
  await sendDecision(team.supervisor, first, REJECTION);
  expect(await readTrip(second)).toMatchObject({
    amount: 297.5,
    rateParts: [{distance: 350, rate: 0.85}],
    version: 1,
    events: [
      {kind: 'submitted'},
      {
        kind: 'repriced',
        details: {oldAmount: 267.5, newAmount: 297.5, cause: 'trip_rejected'},
      },
    ],
  });
  expect((await readTrip(first)).amount).toBe(382.5);
});

test('the count is per person, vehicle type and period, without drafts and commutes', async () => {
  const van = await addMonthlyVan();
  await van.submitTrip(500, {}, team.supervisor);
  await van.submitTrip(500, {date: '2026-05-31'});
  await van.submitTrip(500, {isDraft: true});
  await team.postRequest('mileage', {km: 500});
  await van.submitTrip(500, {commuteDistance: 100});
  expect((await van.submitTrip(200)).amount).toBe(160);
});

test('submission order counts, not the date or the age of a draft', async () => {
  const van = await addMonthlyVan();
  const draft = await van.submitTrip(300, {isDraft: true, date: '2026-05-01'});
  const withdrawnTrip = await van.submitTrip(100, {date: '2026-05-30'});
  const trip = await van.submitTrip(400, {date: '2026-05-20'});
  await team.staff.post(`/requests/${draft.id}/submit`, {});
  await sendWithdrawal(team.staff, withdrawnTrip);
  expect((await readTrip(draft)).amount).toBe(235);
  expect(await readTrip(trip)).toMatchObject({
    amount: 340,
    events: [{kind: 'submitted'}],
  });
});

test('a new table keeps the count, and a repriced trip keeps its table and period', async () => {
  const van = await addVehicleType(team, buildTiers(0.6));
  const flatTrip = await van.submitTrip(450);
  await van.submitTrip(900, {date: '2026-05-01'});
  backend.clock.set('2026-06-10T02:00:00Z');
  await van.addTable(buildTiers(0.85, 500, 0.75));
  const trip = await van.submitTrip(350, {date: '2026-06-10'});
  expect(trip.amount).toBe(267.5);
  await van.addTable(buildTiers(2, 100, 1));
  await team.hr.patch(`/admin/vehicle-types/${van.id}`, {resetPeriod: 'year'});
  await sendWithdrawal(team.staff, flatTrip);
  expect((await readTrip(trip)).amount).toBe(297.5);
});

test('an opening distance counts first, in its period only', async () => {
  const van = await addMonthlyVan();
  const url = `/admin/people/${team.staff.id}/opening-distances`;
  const setOpening = distance =>
    team.hr.send('PUT', url, {vehicleTypeId: van.id, distance});
  const trip = await van.submitTrip(100);
  expect(
    await team.hr.post(`${url}/preview`, {
      vehicleTypeId: van.id,
      distance: 480,
    }),
  ).toEqual({tripCount: 1, oldAmount: 85, newAmount: 77});
  expect((await readTrip(trip)).amount).toBe(85);
  await setOpening(480);
  expect((await readTrip(trip)).amount).toBe(77);
  expect((await van.submitTrip(100, {date: '2026-05-31'})).amount).toBe(85);
  const total = {
    vehicleTypeId: van.id,
    startDate: '2026-06-01',
    endDate: '2026-06-30',
    openingDistance: 480,
    distance: 580,
  };
  expect((await team.hr.get(url)).items).toEqual([total]);
  expect(
    (await team.staff.get('/mileage/suggestions')).periodTotals,
  ).toContainEqual(total);
  await setOpening(0);
  expect((await readTrip(trip)).amount).toBe(85);
});

test("an opening distance's preview counts the other openings in a trip's period", async () => {
  const van = await addVehicleType(team, buildTiers(0.85, 500, 0.75), {
    resetPeriod: 'year',
  });
  const url = `/admin/people/${team.staff.id}/opening-distances`;
  const opening = {vehicleTypeId: van.id, distance: 240};
  const trip = await van.submitTrip(100);
  await team.hr.put(url, {...opening, date: '2026-03-01'});
  await team.hr.patch(`/admin/vehicle-types/${van.id}`, {resetPeriod: 'month'});
  expect((await team.hr.post(`${url}/preview`, opening)).newAmount).toBe(77);
  await team.hr.put(url, opening);
  expect((await readTrip(trip)).amount).toBe(77);
});

test('a repriced paid trip is a correction in the next run, once', async () => {
  const van = await addMonthlyVan();
  const first = await van.submitTrip(450);
  await sendDecision(team.supervisor, await van.submitTrip(350));
  const june = await lockMonth(team, '2026-06');
  expect(june).toMatchObject({
    mileage: 267.5,
    items: [{amount: 267.5, rateParts: [{distance: 50}, {distance: 300}]}],
  });
  await sendDecision(team.supervisor, first, REJECTION);
  backend.clock.set('2026-08-31T02:00:00Z');
  expect(await lockMonth(team, '2026-07')).toMatchObject({
    mileage: 0,
    corrections: 30,
  });
  expect((await lockMonth(team, '2026-08')).corrections).toBe(0);
  expect(await team.staff.get(`/payslips/${june.id}`)).toEqual(june);
});

test('a cancelled trip leaves the count and the exported amounts', async () => {
  const van = await addMonthlyVan();
  const first = await van.submitTrip(450);
  const second = await van.submitTrip(350);
  await sendDecision(team.supervisor, first);
  await team.supervisor.post(`/requests/${first.id}/cancel`, {
    reason: 'Entered twice',
  });
  expect((await readTrip(second)).amount).toBe(297.5);
  expect(await team.staff.get('/mileage/export')).toContain(
    ',0.85,,Cancelled,',
  );
});
