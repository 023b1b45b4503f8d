import {expect, test} from 'vitest';
import {
  createDecidedRequest,
  listWarningCodes,
  REJECTION,
  sendDecision,
  sendWithdrawal,
  useRequestTeam,
} from '../requests/test/fixtures.js';
import {addVehicleType, buildTiers, lockMonth} from './test/mileageFixture.js';

const {team} = useRequestTeam();

const DAY = {
  fromPlace: 'Depot',
  toPlace: undefined,
  km: undefined,
  legs: [
    {toPlace: 'Clinic', distance: 12},
    {toPlace: 'Mall', distance: 6},
    {toPlace: 'Depot', distance: 13.5},
  ],
};
const EXPENSES = [
  {kind: 'toll', amount: 2.1},
  {kind: 'parking', amount: 4},
];
const RECORDED_LEG = {
  toPlace: 'Clinic',
  distance: 13.4,
  recordedDistance: 12.8,
  startTime: '08:42',
  endTime: '09:05',
  gapMinutes: 3,
  endPoint: {lat: 3.0712345, lng: 101.6054321},
};

const submitTrip = fields => team.postRequest('mileage', fields);
const approveTrip = fields =>
  createDecidedRequest(team, 'mileage', {date: '2026-05-04', ...fields});
const getSuggestions = (client = team.staff) =>
  client.get('/mileage/suggestions');

test('three legs, a toll and parking are one request of 25.00', async () => {
  const trip = await submitTrip({
    ...DAY,
    expenses: EXPENSES,
    attachments: [team.receiptUrl],
  });
  const expected = {
    toPlace: 'Depot',
    distance: 31.5,
    km: 31.5,
    amount: 25,
    legs: DAY.legs,
    expenses: EXPENSES,
    attachments: [team.receiptUrl],
    warnings: [],
  };
  expect(trip).toMatchObject(expected);
  expect((await sendDecision(team.supervisor, trip)).body).toMatchObject(
    expected,
  );
  expect((await lockMonth(team, '2026-06')).items).toMatchObject([
    {description: 'Depot → 2 stops → Depot', amount: 25, expenses: EXPENSES},
  ]);
});

test('the CSV has each part of a trip', async () => {
  await submitTrip({...DAY, expenses: EXPENSES, commuteDistance: 10});
  const [header, row] = (await team.staff.get('/mileage/export')).split('\r\n');
  expect(header).toMatch(
    /,Approver,Vehicle,Stops,Commute,Claimed distance,Rates,Distance amount,Tolls,Parking$/,
  );
  expect(row).toContain(
    '31.5,,,0.60,19.00,Pending,Aisha Rahman,Car,Clinic (12 km) → Mall (6 km) → Depot (13.5 km),10,21.5,21.5 km × RM 0.60,12.90,2.10,4.00',
  );
});

test('a retry returns the same trip, and other legs are a conflict', async () => {
  const fields = {...DAY, legs: [RECORDED_LEG], idempotencyKey: 'day-1'};
  const {id} = await submitTrip(fields);
  expect((await submitTrip(fields)).id).toBe(id);
  expect((await team.sendRequest('mileage', {...fields, ...DAY})).status).toBe(
    409,
  );
});

test('an edit of km or distance replaces both in a draft', async () => {
  const {id} = await submitTrip({isDraft: true});
  expect(await team.staff.patch(`/requests/${id}`, {km: 30})).toMatchObject({
    km: 30,
    distance: 30,
  });
  await team.staff.patch(`/requests/${id}`, {distance: 40});
  expect(await team.staff.post(`/requests/${id}/submit`, {})).toMatchObject({
    km: 40,
    amount: 24,
  });
});

test('only the owner receives an end point, which survives a draft', async () => {
  const {staff, supervisor, hr} = team;
  const {id} = await submitTrip({...DAY, legs: [RECORDED_LEG], isDraft: true});
  await staff.patch(`/requests/${id}`, {purpose: 'Service calls'});
  const trip = await staff.post(`/requests/${id}/submit`, {});
  expect(trip.legs).toEqual([RECORDED_LEG]);
  expect(await getSuggestions()).toMatchObject({
    stops: [{name: 'Clinic', ...RECORDED_LEG.endPoint}],
    lastPurpose: 'Service calls',
  });
  expect((await supervisor.get(`/requests/${id}`)).legs).toEqual([
    {...RECORDED_LEG, endPoint: undefined},
  ]);

  const responses = [await supervisor.get('/approvals')];
  for (const url of [
    `/requests/${id}`,
    '/requests?scope=team',
    '/mileage/export?scope=team',
    `/mileage/statement?employeeId=${staff.id}`,
  ]) {
    responses.push(await supervisor.get(url), await hr.get(url));
  }
  responses.push(
    (await sendDecision(supervisor, trip)).body,
    await lockMonth(team, '2026-06'),
  );
  for (const text of responses.map(response => JSON.stringify(response))) {
    expect(text).toContain('Clinic');
    expect(text).not.toMatch(/3\.0712|101\.6054/);
  }
  expect((await getSuggestions(supervisor)).stops).toEqual([]);
});

test('warnings compare legs with legs and with direct trips', async () => {
  await approveTrip(DAY);
  await approveTrip(DAY);
  await approveTrip({
    fromPlace: 'mall',
    toPlace: 'CLINIC',
    km: 12,
    isRoundTrip: true,
  });
  const trip = await submitTrip({
    ...DAY,
    legs: DAY.legs.with(1, {toPlace: 'Mall', distance: 16}),
  });
  expect(trip.warnings).toMatchObject([
    {
      message:
        'The 3 approved trips from Clinic to Mall were about 6 km. This one is 16 km.',
    },
  ]);
  const direct = {fromPlace: 'Depot', toPlace: 'Clinic', km: 12};
  const duplicate = await submitTrip(direct);
  expect(listWarningCodes(duplicate)).toEqual(['duplicate_trip']);
  const otherLegs = [
    {toPlace: 'Airport', distance: 50},
    {toPlace: 'Depot', distance: 50},
  ];
  expect((await submitTrip({...DAY, legs: otherLegs})).warnings).toEqual([]);
  await sendWithdrawal(team.staff, trip);
  await sendWithdrawal(team.staff, duplicate);
  expect((await submitTrip(direct)).warnings).toEqual([]);
});

test.each([false, true])(
  'after six approved trips of 84 km and a pending one of 168 (round trip: %s), the route offers 84',
  async isRoundTrip => {
    await Promise.all(Array.from({length: 6}, () => approveTrip({km: 84})));
    await submitTrip({km: 168, isRoundTrip});
    expect((await team.staff.get('/mileage/routes')).items).toMatchObject([
      {km: 84, distance: 84, isRoundTrip: false, tripCount: 7},
    ]);
  },
);

test('a route with stops is offered whole, without its recording', async () => {
  await submitTrip({
    ...DAY,
    legs: DAY.legs.with(0, {...RECORDED_LEG, distance: 12}),
  });
  await submitTrip({...DAY, date: '2026-05-04', legs: DAY.legs.slice(1)});
  const {items} = await team.staff.get('/mileage/routes');
  expect(items.map(({legs}) => legs)).toEqual([DAY.legs, DAY.legs.slice(1)]);
});

test('a known distance is the median of approved legs either way, else the latest', async () => {
  await approveTrip({fromPlace: 'Clinic', toPlace: 'Depot', km: 11});
  await approveTrip({
    fromPlace: 'depot',
    toPlace: 'clinic',
    km: 23,
    isRoundTrip: true,
  });
  await submitTrip({
    fromPlace: 'Mall',
    toPlace: 'Clinic',
    km: 9,
    date: '2026-05-05',
  });
  await submitTrip(DAY);
  await createDecidedRequest(team, 'mileage', {}, REJECTION);
  expect((await getSuggestions()).knownDistances).toEqual([
    {placeKeys: ['clinic', 'depot'], distance: 11.25, isApproved: true},
    {placeKeys: ['clinic', 'mall'], distance: 6, isApproved: false},
    {placeKeys: ['depot', 'mall'], distance: 13.5, isApproved: false},
  ]);
});

test('a leg after a deleted one gives no distance between the listed stops', async () => {
  const legs = [
    RECORDED_LEG,
    {...RECORDED_LEG, toPlace: 'Mall', distance: 40, isAfterDeletedLeg: true},
  ];
  expect((await approveTrip({...DAY, legs})).distance).toBe(53.4);
  expect((await getSuggestions()).knownDistances).toMatchObject([
    {placeKeys: ['clinic', 'depot']},
  ]);
  expect((await team.staff.get('/mileage/routes')).items).toMatchObject([
    {legs: [{distance: 13.4}, {toPlace: 'Mall', distance: null}]},
  ]);
});

test('each vehicle type has its own odometer', async () => {
  const van = await addVehicleType(team, buildTiers(0.3));
  const carTrip = await submitTrip({odometerStart: 100, odometerEnd: 125});
  const vanTrip = await van.submitTrip(null, {
    toPlace: 'Ipoh',
    odometerStart: 90,
    odometerEnd: 110,
  });
  expect(vanTrip.warnings).toEqual([]);
  const {odometers, lastVehicleTypeId} = await getSuggestions();
  expect(
    Object.fromEntries(
      odometers.map(item => [item.vehicleTypeId, item.reading]),
    ),
  ).toEqual({
    [carTrip.vehicleTypeId]: 125,
    [van.id]: 110,
  });
  expect(lastVehicleTypeId).toBe(van.id);
});
