import {expect, test} from 'vitest';
import {
  buildTrip,
  createDecidedRequest,
  listWarningCodes,
  REJECTION,
  sendDecision,
  sendWithdrawal,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {team} = useRequestTeam();

const REVERSED = {fromPlace: 'port klang', toPlace: 'HEAD  OFFICE'};

/** Submits and withdraws a trip, so that it does not affect the next one. */
async function sampleWarningCodes(fields) {
  const trip = await team.postRequest('mileage', fields);
  await sendWithdrawal(team.staff, trip);
  return listWarningCodes(trip);
}

const approveEarlierTrip = fields =>
  createDecidedRequest(team, 'mileage', {date: '2026-05-04', ...fields});

test('duplicate_trip needs the same person, date and direction', async () => {
  await team.supervisor.post('/requests', buildTrip());
  await team.postRequest('mileage', {isDraft: true});
  await createDecidedRequest(team, 'mileage', {}, REJECTION);
  expect(listWarningCodes(await team.postRequest('mileage'))).toEqual([]);
  expect(await sampleWarningCodes({fromPlace: ' head   OFFICE '})).toEqual([
    'duplicate_trip',
  ]);
  expect(await sampleWarningCodes(REVERSED)).toEqual([]);
  expect(await sampleWarningCodes({date: '2026-05-31'})).toEqual([
    'before_join_date',
  ]);
});

test('of two equal trips sent together, one has the warning', async () => {
  const trips = await Promise.all([
    team.postRequest('mileage'),
    team.postRequest('mileage'),
  ]);
  expect(trips.flatMap(listWarningCodes)).toEqual(['duplicate_trip']);
});

test('distance_outlier uses the one-way median of 3 or more approved trips', async () => {
  await approveEarlierTrip({km: 40});
  await approveEarlierTrip({km: 84, isRoundTrip: true});
  await team.postRequest('mileage', {date: '2026-05-05', km: 42});
  expect(await sampleWarningCodes({km: 500})).toEqual([]);

  await approveEarlierTrip({km: 300, ...REVERSED});
  expect(await sampleWarningCodes({km: 50.4})).toEqual([]);
  expect(await sampleWarningCodes({km: 50.41})).toEqual(['distance_outlier']);

  await approveEarlierTrip({km: 42.2});
  expect(await sampleWarningCodes({km: 50.52})).toEqual([]);
  const {id} = await team.postRequest('mileage', {km: 50.53});
  expect((await team.supervisor.get(`/requests/${id}`)).warnings).toEqual([
    {
      code: 'distance_outlier',
      title: 'Longer than usual',
      label: 'Usually 42.1 km',
      message:
        'The 4 approved trips on this route were about 42.1 km. This one is 50.53 km.',
    },
  ]);
});

test('a trip that ends where it started counts once towards the median', async () => {
  const loop = {toPlace: 'Head office'};
  await approveEarlierTrip(loop);
  await approveEarlierTrip(loop);
  expect(await sampleWarningCodes({...loop, km: 99})).toEqual([]);
});

test('odometer_overlap ignores touching ends', async () => {
  await approveEarlierTrip({km: null, odometerStart: 100, odometerEnd: 150});
  for (const [odometerStart, odometerEnd, expected] of [
    [0, 100, []],
    [150, 160, []],
    [0, 100.01, ['odometer_overlap']],
    [149.99, 160, ['odometer_overlap']],
    [110, 120, ['odometer_overlap']],
    [90, 160, ['odometer_overlap']],
    [151, 159, []],
  ]) {
    expect(
      await sampleWarningCodes({km: null, odometerStart, odometerEnd}),
    ).toEqual(expected);
  }
});

test('on_leave needs a whole day of approved leave that is not a holiday', async () => {
  const day = {startDate: '2026-06-01', endDate: '2026-06-01', halfDay: true};
  await createDecidedRequest(team, 'leave', {...day, halfDayPart: 'first'});
  const secondHalf = await team.postRequest('leave', {
    ...day,
    halfDayPart: 'second',
  });
  expect(await sampleWarningCodes()).toEqual([]);
  await sendDecision(team.supervisor, secondHalf);
  expect(await sampleWarningCodes()).toEqual(['on_leave']);

  const date = '2026-05-29';
  await team.hr.patch(`/admin/people/${team.staff.id}`, {joinDate: date});
  await createDecidedRequest(team, 'leave', {startDate: date, endDate: date});
  expect(await sampleWarningCodes({date})).toEqual(['on_leave']);
  await team.hr.post('/admin/holidays', {date, name: 'Company day'});
  expect(await sampleWarningCodes({date})).toEqual([]);
});
