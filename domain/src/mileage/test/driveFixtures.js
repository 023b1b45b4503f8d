import {
  createSimulatedVehicle,
  offsetPoint,
} from '@tallyday/dev/fakes/generatedDrive.js';
import {createRandom} from '@tallyday/dev/random.js';
import {expect} from 'vitest';

export const ORIGIN = {lat: 3.0733, lng: 101.5185};

/** How phones report speed: truly, always as 0, never, or as iOS's invalid -1. */
export const SPEED_MODES = [
  ['reported', fixes => fixes],
  ...[0, null, -1].map(speedMps => [
    `always ${speedMps}`,
    fixes => fixes.map(fix => ({...fix, speedMps})),
  ]),
];

export function createVehicle({seed = 1, ...options} = {}) {
  return createSimulatedVehicle({
    origin: ORIGIN,
    getFraction: createRandom(seed).getFraction,
    ...options,
  });
}

/** Returns `fixes` with `getChanges(fix)` applied from `startIndex` to before `endIndex`. */
export function changeFixes(fixes, [startIndex, endIndex], getChanges) {
  return fixes.map((fix, index) =>
    index >= startIndex && index < endIndex
      ? {...fix, ...getChanges(fix)}
      : fix,
  );
}

export function displaceFixes(fixes, indexRange, northM) {
  return changeFixes(fixes, indexRange, fix => offsetPoint(fix, 0, northM));
}

export function expectDistance(actualM, expectedM, tolerance = 0.02) {
  expect(actualM).toBeGreaterThanOrEqual(expectedM * (1 - tolerance));
  expect(actualM).toBeLessThanOrEqual(expectedM * (1 + tolerance));
}
