import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseDecimalInput} from '../common/decimal.js';
import {
  calculateMileageAmount,
  calculateOneWayKm,
  calculateTotalKm,
  createMileageSchema,
  normalizePlace,
} from './trip.js';
import {listMileageWarnings} from './warnings.js';
import {parseFields} from '../common/validation.js';

const TRIP = {
  date: '2026-06-01',
  fromPlace: 'Depot',
  toPlace: 'Depot',
  purpose: 'Deliveries',
};
const schema = createMileageSchema({today: '2026-06-01', rate: 0.6});

test.each([
  [25, 0.6, 2, 15],
  [120, 0.636, 2, 76.32],
  [10.7, 0.45, 2, 4.82],
  [43, 0.585, 2, 25.16],
  [0.01, 0.6, 2, 0.01],
  [12.5, 15, 0, 188],
  [12.5, 0.0754, 3, 0.943],
  [25, null, 2, null],
  [null, 0.6, 2, null],
])('%s km at %s with %s digits is %s', (km, rate, digits, expected) => {
  expect(calculateMileageAmount(km, rate, digits)).toBe(expected);
});

test('a distance or a rate typed with a decimal comma is priced exactly', () => {
  const km = parseDecimalInput('12,5', 2).value;
  const rate = parseDecimalInput('0,55', 4).value;
  expect(calculateMileageAmount(km, 0.6, 2)).toBe(7.5);
  expect(calculateMileageAmount(40, rate, 2)).toBe(22);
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
          calculateMileageAmount(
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

test('a round trip doubles the one-way distance', () => {
  expect(calculateTotalKm(42.35, true)).toBe(84.7);
  expect(calculateTotalKm(42.35, false)).toBe(42.35);
  expect(calculateOneWayKm(84.7, true)).toBe(42.35);
});

test.each([
  [' Port \u00a0 KLANG\t', 'port klang'],
  ['Hauptstraße', 'hauptstrasse'],
  ['İZMİR', 'izmir'],
  ['CAFE\u0301', 'café'],
])('normalizes the place %j', (place, expected) => {
  expect(normalizePlace(place)).toBe(expected);
});

test.each([
  [{km: 1000}, 1000],
  [{odometerStart: 0, odometerEnd: 43}, 43],
  [{odometerStart: 48210.1, odometerEnd: 48268.3, km: 58.2}, 58.2],
  [{odometerStart: 10, odometerEnd: 50, isRoundTrip: true}, 40],
])('%j is a trip of %s km', (fields, expected) => {
  expect(parseFields(schema, {...TRIP, ...fields}).value.km).toBe(expected);
});

test.each([
  [{odometerStart: 5}, 'odometerEnd'],
  [{odometerEnd: 5, km: 5}, 'odometerStart'],
  [{odometerStart: 5, odometerEnd: 5}, 'odometerEnd'],
  [{odometerStart: 0, odometerEnd: 1000.01}, 'odometerEnd'],
  [{odometerStart: 0, odometerEnd: 43, km: 44}, 'km'],
  [{odometerStart: 'x', odometerEnd: 43}, 'odometerStart'],
  [{km: 1.005}, 'km'],
  [{km: 5, date: '2026-06-02'}, 'date'],
])('%j is refused on %s', (fields, field) => {
  const errors = parseFields(schema, {...TRIP, ...fields}).fields;
  expect(Object.keys(errors)).toEqual([field]);
});

test('an empty form reports every required field at once', () => {
  expect(Object.keys(parseFields(schema, {}).fields).sort()).toEqual([
    'date',
    'fromPlace',
    'km',
    'purpose',
    'toPlace',
  ]);
});

test.each([
  [50.4, false, 3, 42, []],
  [50.41, false, 3, 42, ['Usually 42 km']],
  [99, false, 2, 42, []],
  [7, false, 3, 5, []],
  [7.01, false, 3, 5, ['Usually 5 km']],
  [100.8, true, 3, 42, []],
  [100.81, true, 3, 42, ['Usually 84 km']],
])(
  '%s km (round trip: %s) after %s trips of %s km gives %j',
  (km, isRoundTrip, routeTripCount, medianKm, expected) => {
    const warnings = listMileageWarnings(
      {km, isRoundTrip},
      {routeTripCount, medianKm},
    );
    expect(warnings.map(warning => warning.label)).toEqual(expected);
  },
);
