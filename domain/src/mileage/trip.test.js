import {expect, test} from 'vitest';
import {parseFields} from '../common/validation.js';
import {calculateOneWayDistance, calculateTotalDistance} from './distance.js';
import {listRouteLegs} from './legs.js';
import {createFlatTable} from './rates.js';
import {formatRoute, normalizePlace} from './route.js';
import {createTripSchema} from './trip.js';
import {listMileageWarnings} from './warnings.js';

const TRIP = {
  date: '2026-06-01',
  fromPlace: 'Depot',
  toPlace: 'Depot',
  purpose: 'Deliveries',
};
const LEGS = [
  {toPlace: 'Clinic', distance: 12.1},
  {toPlace: 'Mall', distance: 6.2},
];

const createSchema = distanceUnit =>
  createTripSchema(
    {currencyDigits: 2, distanceUnit},
    {today: '2026-06-01', getTiers: () => createFlatTable(0.6)},
  );
const schema = createSchema('km');

test('a round trip doubles the one-way distance', () => {
  expect(calculateTotalDistance(42.35, true)).toBe(84.7);
  expect(calculateTotalDistance(42.35, false)).toBe(42.35);
  expect(calculateOneWayDistance(84.7, true)).toBe(42.35);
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
  [{distance: 12.5}, 12.5],
  [{legs: LEGS, distance: 99, toPlace: null}, 18.3],
  [{legs: LEGS, odometerStart: 10, odometerEnd: 28.3}, 18.3],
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
  [{distance: 0}, 'distance'],
  [{distance: 5, km: 6}, 'distance'],
  [{legs: [{toPlace: ' ', distance: 5}]}, 'legs'],
  [{legs: [{toPlace: 'Mall', distance: 0}]}, 'legs'],
  [{legs: Array(21).fill(LEGS[0])}, 'legs'],
  [{legs: Array(2).fill({toPlace: 'Mall', distance: 500.01})}, 'legs'],
  [{legs: LEGS, odometerStart: 10, odometerEnd: 28}, 'legs'],
  [{legs: LEGS, isRoundTrip: true}, 'isRoundTrip'],
  [{km: 5, commuteDistance: 5}, 'commuteDistance'],
  [{km: 5, expenses: [{kind: 'fuel', amount: 1}]}, 'expenses'],
  [{km: 5, expenses: [{kind: 'toll', amount: 1.005}]}, 'expenses'],
  [{km: 5, expenses: [{kind: 'toll', amount: 999_999_999_999}]}, 'expenses'],
  [{km: 5, date: '2026-06-02'}, 'date'],
])('%j is refused on %s', (fields, field) => {
  const errors = parseFields(schema, {...TRIP, ...fields}).fields;
  expect(Object.keys(errors)).toEqual([field]);
});

test.each([{distance: 40}, {legs: LEGS}, {odometerStart: 10, odometerEnd: 50}])(
  '%j, entered in km, is refused after the unit has changed to miles',
  fields => {
    const queuedTrip = schema.parse({...TRIP, ...fields});
    const errors = parseFields(createSchema('mi'), queuedTrip).fields;
    expect(Object.values(errors)).toEqual([
      expect.stringContaining('Enter the distance in mi.'),
    ]);
  },
);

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
  (km, isRoundTrip, routeTripCount, medianDistance, expected) => {
    const trip = {distance: km, distanceUnit: 'km', isRoundTrip, legs: []};
    const [leg] = listRouteLegs(trip);
    const warnings = listMileageWarnings(trip, {
      legs: [{...leg, routeTripCount, medianDistance}],
    });
    expect(warnings.map(warning => warning.label)).toEqual(expected);
  },
);

test.each([
  [{distance: 87}, {distance: 87, km: 140.01}],
  [{km: 100}, {distance: 62.14, km: 100}],
  [
    {odometerStart: 0, odometerEnd: 621.37},
    {distance: 621.37, km: 1000},
  ],
])('in miles, %j is %j', (fields, expected) => {
  expect(
    parseFields(createSchema('mi'), {...TRIP, ...fields}).value,
  ).toMatchObject(expected);
});

test('in miles, the limit is 1,000 km', () => {
  expect(
    parseFields(createSchema('mi'), {...TRIP, distance: 621.38}).fields,
  ).toEqual({
    distance:
      'This trip comes to 621.38 mi. The most for one trip is 621.37 mi.',
  });
});

test('a route names one stop and counts more', () => {
  expect(formatRoute({...TRIP, legs: LEGS})).toBe('Depot → Clinic → Mall');
  expect(formatRoute({...TRIP, legs: [...LEGS, ...LEGS]})).toBe(
    'Depot → 3 stops → Mall',
  );
});
