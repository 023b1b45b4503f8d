import {offsetPoint} from '@tallyday/dev/fakes/generatedDrive.js';
import {createRandom} from '@tallyday/dev/random.js';
import {describe, expect, test} from 'vitest';
import {
  changeFixes,
  createVehicle,
  displaceFixes,
  expectDistance,
  SPEED_MODES,
} from './test/driveFixtures.js';
import {measureTrackDistance} from './track.js';

function driveThroughTown(options) {
  return createVehicle(options)
    .driveTo([900, 600])
    .parkFor(1)
    .driveTo([1500, 1800])
    .parkFor(10)
    .driveTo([300, 2400]);
}

test('no fix and one fix measure 0', () => {
  expect(measureTrackDistance([])).toBe(0);
  expect(measureTrackDistance(driveThroughTown().fixes.slice(0, 1))).toBe(0);
});

test('a track across the antimeridian has its true length', () => {
  const {fixes} = createVehicle({origin: {lat: -16.8, lng: 179.99}}).moveTo([
    3000, 0,
  ]);
  const wrappedFixes = fixes.map(fix => ({
    ...fix,
    lng: fix.lng > 180 ? fix.lng - 360 : fix.lng,
  }));
  expectDistance(measureTrackDistance(wrappedFixes), 3000);
});

describe.each(SPEED_MODES)('with speed %s', (modeName, convertSpeeds) => {
  const measureFixes = fixes => measureTrackDistance(convertSpeeds(fixes));
  const {fixes, distanceM} = driveThroughTown();

  test.each([1, 2, 5, 15])('a fix every %i s measures within 3%', intervalS =>
    expectDistance(
      measureFixes(driveThroughTown({intervalS}).fixes),
      distanceM,
      0.03,
    ),
  );

  test.each([
    ['a motorway', [20_000, 0], 45],
    ['a queue at walking speed', [3000, 0], 1],
  ])('%s measures within 3%', (name, target, speedMps) =>
    expectDistance(
      measureFixes(createVehicle().moveTo(target, speedMps).fixes),
      target[0],
      0.03,
    ),
  );

  test('laps of a yard count, although they stay within 100 m', () => {
    const vehicle = createVehicle({intervalS: 1, driftM: 1}).parkFor(2);
    for (let lapIndex = 0; lapIndex < 5; lapIndex++) {
      vehicle.driveTo([70, 60], 6).driveTo([0, 0], 6);
    }
    expectDistance(measureFixes(vehicle.fixes), vehicle.distanceM, 0.1);
  });

  test('an hour at rest measures 0, with drift and a wrong position for 4 minutes', () => {
    const restingFixes = createVehicle({driftM: 12}).parkFor(60).fixes;
    expect(measureFixes(displaceFixes(restingFixes, [600, 720], 600))).toBe(0);
  });

  test.each([
    ['the first fix', [0, 1]],
    ['the first three fixes', [0, 3]],
    ['the second fix', [1, 2]],
    ['one fix in motion', [40, 41]],
    ['ten fixes in motion', [20, 30]],
    ['the last fix', [fixes.length - 1, fixes.length]],
  ])('displacing %s adds no distance', (name, indexRange) =>
    expectDistance(
      measureFixes(displaceFixes(fixes, indexRange, 900)),
      measureFixes(fixes),
    ),
  );

  test.each([
    {accuracyM: 51, lat: 3.08},
    {accuracyM: -1, lat: 0, lng: 0},
    {lat: NaN},
    {lng: null},
  ])('fixes with %o are dropped', changes =>
    expect(measureFixes(changeFixes(fixes, [20, 40], () => changes))).toBe(
      measureFixes(fixes.toSpliced(20, 20)),
    ),
  );

  test('jitter beyond the stated accuracy does not prolong a move', () => {
    const {getFraction} = createRandom('jitter');
    const getOffset = () => (getFraction() - 0.5) * 40;
    const jitteredFixes = createVehicle({intervalS: 1})
      .moveTo([5000, 0])
      .parkFor(30)
      .fixes.map(fix =>
        fix.speedMps === 0
          ? {...fix, ...offsetPoint(fix, getOffset(), getOffset())}
          : fix,
      );
    expectDistance(measureFixes(jitteredFixes), 5000);
  });

  test('order and duplicates change nothing', () => {
    expect(measureFixes([...fixes, ...fixes].reverse())).toBe(
      measureFixes(fixes),
    );
  });

  test('a tunnel counts, whether fixes stop or repeat its entrance', () => {
    const roadFixes = createVehicle().moveTo([8000, 0], 20).fixes;
    const {lat, lng} = roadFixes[50];
    expectDistance(measureFixes(roadFixes.toSpliced(50, 90)), 8000);
    expectDistance(
      measureFixes(changeFixes(roadFixes, [50, 140], () => ({lat, lng}))),
      8000,
    );
  });

  test('with 1% of fixes displaced, 95% of runs are within 5%', () => {
    const errors = Array.from({length: 40}, (_, seed) => {
      const {getFraction} = createRandom(`outliers ${seed}`);
      const getOffset = () => (getFraction() - 0.5) * 1400;
      const noisyFixes = driveThroughTown({seed, driftM: 6}).fixes.map(fix =>
        getFraction() < 0.01
          ? {...fix, ...offsetPoint(fix, getOffset(), getOffset())}
          : fix,
      );
      return Math.abs(measureFixes(noisyFixes) / distanceM - 1);
    });
    expect(errors.filter(error => error > 0.05).length).toBeLessThanOrEqual(2);
  });
});
