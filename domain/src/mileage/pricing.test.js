import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseDecimalInput} from '../common/decimal.js';
import {formatTripPrice} from './priceText.js';
import {priceTrip} from './pricing.js';
import {createFlatTable} from './rates.js';
import {getTierPeriod} from './vehicleType.js';

const calculateFlatAmount = (distance, rate, currencyDigits) =>
  priceTrip({distance}, {tiers: createFlatTable(rate), currencyDigits}).amount;

test.each([
  [25, 0.6, 2, 15],
  [120, 0.636, 2, 76.32],
  [10.7, 0.45, 2, 4.82],
  [43, 0.585, 2, 25.16],
  [0.01, 0.6, 2, 0.01],
  [12.5, 15, 0, 188],
  [12.5, 0.0754, 3, 0.943],
  [87, 0.725, 2, 63.08],
])('%s km at %s with %s digits is %s', (km, rate, digits, expected) => {
  expect(calculateFlatAmount(km, rate, digits)).toBe(expected);
});

test('a distance or a rate typed with a decimal comma is priced exactly', () => {
  const km = parseDecimalInput('12,5', 2).value;
  const rate = parseDecimalInput('0,55', 4).value;
  expect(calculateFlatAmount(km, 0.6, 2)).toBe(7.5);
  expect(calculateFlatAmount(40, rate, 2)).toBe(22);
});

test('an amount equals integer arithmetic rounded half up', () => {
  // Multiples of 50 make exact halves common.
  const createUnitArbitrary = max =>
    fc.oneof(
      fc.bigInt({min: 1n, max}),
      fc.bigInt({min: 1n, max: 2000n}).map(value => value * 50n),
    );
  fc.assert(
    fc.property(
      createUnitArbitrary(100_000n),
      createUnitArbitrary(9_999_999_990_000n),
      fc.constantFrom(0, 2, 3),
      (kmUnits, rateUnits, digits) => {
        const divisor = 10n ** BigInt(6 - digits);
        const minorUnits = (kmUnits * rateUnits + divisor / 2n) / divisor;
        expect(
          calculateFlatAmount(
            Number(`${kmUnits}e-2`),
            Number(`${rateUnits}e-4`),
            digits,
          ),
        ).toBe(Number(`${minorUnits}e-${digits}`));
      },
    ),
    {seed: 20260601, numRuns: 5000},
  );
});

test('a trip that crosses a limit is split after the commute is taken off', () => {
  const trip = {
    distance: 41.5,
    distanceUnit: 'km',
    commuteDistance: 10,
    expenses: [
      {kind: 'toll', amount: 2.1},
      {kind: 'parking', amount: 4},
    ],
  };
  const price = priceTrip(trip, {
    tiers: [
      {upTo: 500, rate: 0.85},
      {upTo: null, rate: 0.75},
    ],
    priorDistance: 480,
    currencyDigits: 2,
  });
  expect(price.amount).toBe(31.73);
  expect(
    formatTripPrice(
      {...trip, ...price},
      {currencySymbol: 'RM', currencyDigits: 2},
    ),
  ).toBe(
    '20 km × RM 0.85, then 11.5 km × RM 0.75 above 500 km + RM 6.10 tolls and parking',
  );
});

test.each([
  [0, 1, [0.005], 0.01],
  [0, 2, [0.005, 0.015], 0.02],
  [1, 1, [0.015], 0.02],
  [0.5, 3, [0.005, 0.015, 1], 1.52],
])(
  'after %s, a distance of %s uses the rates %j and is rounded once to %s',
  (priorDistance, distance, rates, amount) => {
    const tiers = [
      {upTo: 1, rate: 0.005},
      {upTo: 2, rate: 0.015},
      {upTo: null, rate: 1},
    ];
    expect(
      priceTrip({distance}, {tiers, priorDistance, currencyDigits: 2}),
    ).toMatchObject({
      rateParts: rates.map(rate => ({rate})),
      amount,
    });
  },
);

test.each([
  ['month', '04-06', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '01-01', '2026-12-31', '2026-01-01', '2026-12-31'],
  ['year', '04-06', '2026-04-05', '2025-04-06', '2026-04-05'],
  ['year', '04-06', '2026-04-06', '2026-04-06', '2027-04-05'],
  ['year', '03-01', '2028-02-29', '2027-03-01', '2028-02-29'],
])(
  'the %s from %s around %s is %s to %s',
  (resetPeriod, yearStart, date, startDate, endDate) => {
    expect(getTierPeriod({resetPeriod, yearStart}, date)).toEqual({
      startDate,
      endDate,
    });
  },
);
