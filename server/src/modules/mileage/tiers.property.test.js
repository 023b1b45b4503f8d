import {createTeam} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {addMonths} from '@tallyday/domain/common/dates';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {sendCancellation} from '../cancellation/test/cancellationCalls.js';
import {
  REJECTION,
  sendDecision,
  sendWithdrawal,
} from '../requests/test/fixtures.js';
import {addVehicleType, lockMonth} from './test/mileageFixture.js';

const backend = useTestServer();

// The oracle counts in integers: hundredths of a km × ten-thousandths of the currency.
const UNITS_PER_CENT = 10_000;
const DATES = ['2026-04-30', '2026-05-01', '2026-05-17', '2026-05-31'];

const sumIntegers = values => values.reduce((total, value) => total + value, 0);
const sumHundredths = (records, field) =>
  sumIntegers(records.map(record => Math.round((record[field] ?? 0) * 100)));

function calculateTariff({limits, rates}, distance) {
  const bounds = [0, ...limits, Infinity];
  return sumIntegers(
    bounds
      .slice(1)
      .map(
        (upperBound, index) =>
          Math.max(0, Math.min(distance, upperBound) - bounds[index]) *
          rates[index],
      ),
  );
}

const schemeArbitrary = fc.record({
  limits: fc
    .uniqueArray(fc.integer({min: 1, max: 120_000}), {
      minLength: 1,
      maxLength: 3,
    })
    .map(limits => limits.sort((left, right) => left - right)),
  rates: fc.array(fc.integer({min: 1, max: 20_000}), {
    minLength: 4,
    maxLength: 4,
  }),
});

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...'submit submit submit submit approve approve reject withdraw cancel lock'.split(
      ' ',
    ),
  ),
  distance: fc.integer({min: 2001, max: 60_000}),
  commute: fc.constantFrom(0, 0, 1250, 2000),
  date: fc.constantFrom(...DATES),
  tripIndex: fc.nat(),
});

/** Cancels up to two approved trips, each by its owner, the supervisor and HR at once. */
async function cancelConcurrently({staff, supervisor, hr}, tripIndex) {
  const {items} = await staff.get('/requests?type=mileage&status=approved');
  const cancelTrip = async trip => {
    const responses = await Promise.all(
      [staff, supervisor, hr].map(client => sendCancellation(client, trip)),
    );
    expect(
      responses.filter(({body}) => body.status === 'approved'),
    ).toHaveLength(1);
  };
  await Promise.all(
    items
      .slice(tripIndex % items.length)
      .slice(0, 2)
      .map(cancelTrip),
  );
}

/** Returns the counted `trips` and the locked pay `lines` after `steps` and a last lock. */
async function runSteps({limits, rates}, steps) {
  let month = '2026-06';
  backend.clock.set(`${month}-01T02:00:00Z`);
  const team = await createTeam(backend);
  const tiers = [...limits, null].map((limit, index) => ({
    upTo: limit && limit / 100,
    rate: rates[index] / 10_000,
  }));
  const van = await addVehicleType(team, tiers);
  const pendingTrips = [];
  const lines = [];
  const closers = {
    approve: trip => sendDecision(team.supervisor, trip),
    reject: trip => sendDecision(team.supervisor, trip, REJECTION),
    withdraw: trip => sendWithdrawal(team.staff, trip),
  };
  for (const {action, distance, commute, date, tripIndex} of [
    ...steps,
    {action: 'lock'},
  ]) {
    if (action === 'submit') {
      pendingTrips.push(
        await van.submitTrip(distance / 100, {
          date,
          commuteDistance: commute / 100,
        }),
      );
    } else if (action === 'cancel') {
      await cancelConcurrently(team, tripIndex);
    } else if (action === 'lock') {
      lines.push(await lockMonth(team, month));
      month = addMonths(month, 1);
      backend.clock.set(`${month}-01T02:00:00Z`);
    } else if (pendingTrips.length > 0) {
      const [trip] = pendingTrips.splice(tripIndex % pendingTrips.length, 1);
      expect((await closers[action](trip)).status).toBe(200);
    }
  }
  const {items} = await team.staff.get('/requests?type=mileage&limit=200');
  return {
    trips: items.filter(
      ({status, isCancelled}) =>
        ['pending', 'approved'].includes(status) && !isCancelled,
    ),
    lines,
  };
}

test("a period's amounts add up to its tariff, and the pay runs to the approved amounts", async () => {
  await fc.assert(
    fc.asyncProperty(
      schemeArbitrary,
      fc.array(stepArbitrary, {minLength: 20, maxLength: 30}),
      async (scheme, steps) => {
        const {trips, lines} = await runSteps(scheme, steps);
        for (const month of ['2026-04', '2026-05']) {
          const periodTrips = trips.filter(({date}) => date.startsWith(month));
          const distance =
            sumHundredths(periodTrips, 'distance') -
            sumHundredths(periodTrips, 'commuteDistance');
          const error =
            sumHundredths(periodTrips, 'amount') * UNITS_PER_CENT -
            calculateTariff(scheme, distance);
          expect(Math.abs(error)).toBeLessThanOrEqual(
            (periodTrips.length * UNITS_PER_CENT) / 2,
          );
        }
        expect(
          sumHundredths(lines, 'mileage') + sumHundredths(lines, 'corrections'),
        ).toBe(
          sumHundredths(
            trips.filter(({status}) => status === 'approved'),
            'amount',
          ),
        );
      },
    ),
    {seed: 20260617, numRuns: 15, unbiased: true, endOnFailure: true},
  );
}, 120_000);
