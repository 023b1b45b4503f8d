import {offsetPoint} from '@tallyday/dev/fakes/generatedDrive.js';
import {describe, expect, test} from 'vitest';
import {calculateDistance} from '../common/geo.js';
import {
  advanceDrive,
  canEndLeg,
  endLeg,
  finishDrive,
  getDriveDistance,
  hasPoorSignal,
  INITIAL_DRIVE,
} from './drive.js';
import {findStopName} from './stops.js';
import {
  changeFixes,
  createVehicle,
  displaceFixes,
  expectDistance,
  ORIGIN,
  SPEED_MODES,
} from '../mileage/test/driveFixtures.js';
import {measureTrackDistance} from '../mileage/track.js';

function expectLegDistances({legs}, expectedDistances) {
  expect(legs).toHaveLength(expectedDistances.length);
  legs.forEach((leg, index) =>
    expectDistance(leg.distanceM, expectedDistances[index], 0.03),
  );
}

function expectNearPoint(point, [eastM, northM]) {
  expect(
    calculateDistance(point, offsetPoint(ORIGIN, eastM, northM)),
  ).toBeLessThan(40);
}

describe.each(SPEED_MODES)('with speed %s', (modeName, convertSpeeds) => {
  const addFixes = (fixes, drive = INITIAL_DRIVE) =>
    convertSpeeds(fixes).reduce(advanceDrive, drive);
  const recordDrive = fixes => finishDrive(addFixes(fixes));
  const driveWithStop = minutes =>
    createVehicle().moveTo([3000, 0]).parkFor(minutes).moveTo([3000, 2000]);
  const roadFixes = createVehicle().moveTo([8000, 0], 20).fixes;

  test('five minutes at rest end a leg, and four and a half do not', () => {
    expectLegDistances(recordDrive(driveWithStop(5).fixes), [3000, 2000]);
    expectLegDistances(recordDrive(driveWithStop(4.5).fixes), [5000]);
  });

  test('the legs add up to the measured track', () => {
    const {fixes} = driveWithStop(10);
    expectDistance(
      getDriveDistance(recordDrive(fixes)),
      measureTrackDistance(convertSpeeds(fixes)),
      0.005,
    );
  });

  test('a leg runs from departure to arrival, and rests make no leg', () => {
    const vehicle = createVehicle().parkFor(20).moveTo([3000, 0]);
    const arrivalMs = vehicle.fixes.at(-1).timestampMs;
    const drive = recordDrive(vehicle.parkFor(20).fixes);
    const [leg] = drive.legs;
    expectLegDistances(drive, [3000]);
    expect(Math.abs(leg.startedAtMs - 20 * 60_000)).toBeLessThan(20_000);
    expect(Math.abs(leg.endedAtMs - arrivalMs)).toBeLessThan(20_000);
    expectNearPoint(leg.endPoint, [3000, 0]);
    expect(leg).toMatchObject({gapSeconds: 0, poorSignalM: 0});
  });

  test('a walk from the vehicle and back is no leg and no distance', () => {
    const {fixes} = createVehicle()
      .moveTo([3000, 0])
      .parkFor(1)
      .moveTo([3000, -350], 1.3)
      .parkFor(30)
      .moveTo([3000, 0], 1.3)
      .moveTo([3000, 2000]);
    expectLegDistances(recordDrive(fixes), [3000, 2000]);
  });

  test('a delivery on foot is a stop, although the phone never rests', () => {
    const {fixes} = createVehicle()
      .moveTo([3000, 0])
      .moveTo([3000, -250], 1.3)
      .moveTo([3000, 0], 1.3)
      .moveTo([3000, 2000]);
    expectLegDistances(recordDrive(fixes), [3000, 2000]);
  });

  test('a queue of traffic keeps its distance and is no stop', () => {
    const {fixes} = createVehicle()
      .moveTo([2000, 0])
      .moveTo([3200, 0], 0.8)
      .moveTo([5000, 0]);
    expectLegDistances(recordDrive(fixes), [5000]);
  });

  test('an outlier is not the origin', () => {
    const drive = recordDrive(displaceFixes(roadFixes, [0, 1], 900));
    expectNearPoint(drive.origin, [0, 0]);
    expectLegDistances(drive, [8000]);
  });

  test('a gap in motion is counted as a straight line and marked', () => {
    const drive = recordDrive(roadFixes.toSpliced(20, 164));
    expectLegDistances(drive, [8000]);
    expect(drive.legs[0].gapSeconds).toBe(330);
  });

  test('a stop without reception is a stop, not a gap', () => {
    const {fixes} = driveWithStop(40);
    const drive = recordDrive(fixes.filter(fix => fix.speedMps > 8));
    expectLegDistances(drive, [3000, 2000]);
    expect(drive.legs.map(leg => leg.gapSeconds)).toEqual([0, 0]);
  });

  test('poor reception is marked only if it lasts', () => {
    const recordWithPoorFixes = endIndex =>
      recordDrive(
        changeFixes(roadFixes, [50, endIndex], () => ({accuracyM: 40})),
      ).legs;
    expect(recordWithPoorFixes(53).map(hasPoorSignal)).toEqual([false]);
    expect(recordWithPoorFixes(90).map(hasPoorSignal)).toEqual([true]);
  });

  test('late and repeated fixes change nothing', () => {
    const repeatedFixes = roadFixes.flatMap((fix, index) => [
      fix,
      fix,
      roadFixes[Math.max(0, index - 5)],
    ]);
    expect(recordDrive(repeatedFixes)).toEqual(recordDrive(roadFixes));
  });

  test('recording continues after the clock is set back', () => {
    const fixes = changeFixes(roadFixes, [100, Infinity], fix => ({
      timestampMs: fix.timestampMs - 3_600_000,
    }));
    expectLegDistances(recordDrive(fixes), [8000]);
  });

  test('a stop can be added in motion, but not twice', () => {
    const drive = endLeg(addFixes(roadFixes.slice(0, 104)));
    expect(canEndLeg(drive)).toBe(false);
    expectLegDistances(
      finishDrive(addFixes(roadFixes.slice(104), endLeg(drive))),
      [4000, 4000],
    );
  });

  test('a drive continues from its JSON after any fix', () => {
    const {fixes} = driveWithStop(6);
    const restoredDrive = fixes.reduce(
      (drive, fix) => JSON.parse(JSON.stringify(addFixes([fix], drive))),
      INITIAL_DRIVE,
    );
    expect(finishDrive(restoredDrive)).toEqual(recordDrive(fixes));
  });
});

test('a stop takes the nearest name within 150 m, from the first list that has one', () => {
  const createPlace = (name, eastM) => ({
    name,
    ...offsetPoint(ORIGIN, eastM, 0),
  });
  const places = [createPlace('Mall', 140), createPlace('Clinic', 60)];
  expect(findStopName(ORIGIN, [[], places])).toBe('Clinic');
  expect(findStopName(ORIGIN, [[createPlace('Gate', 149)], places])).toBe(
    'Gate',
  );
  expect(findStopName(ORIGIN, [[createPlace('Depot', 151)]])).toBeNull();
});
