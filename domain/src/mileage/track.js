// Measures distance one fix at a time. A `track` is JSON of a fixed size: it
// holds the latest few fixes, never the route.
import {calculateDistance} from '../common/geo.js';
import {
  calculateSpeed,
  filterFix,
  getElapsedSeconds,
  getFinalFix,
  INITIAL_FILTER,
  isReachable,
} from './trackFilter.js';

const MIN_MOVE_M = 15;
export const MIN_MOVE_FROM_REST_M = 100;
const ACCURACY_FACTOR = 3;
const MIN_MOVING_SPEED_MPS = 1.5;
const MIN_DEPARTURE_SPEED_MPS = 3;
const MIN_STRAIGHTNESS = 0.8;
const MIN_STRAIGHT_STEP_COUNT = 5;
const MIN_STRAIGHT_RUN_M = 30;
const CHECKPOINT_INTERVAL_M = 100;
const MIN_FROZEN_POSITION_S = 20;

/**
 * `anchor` is the fix at which the latest move ended, and `checkpoint` an earlier
 * anchor, up to about `CHECKPOINT_INTERVAL_M` behind it.
 */
export const INITIAL_TRACK = {
  filter: INITIAL_FILTER,
  anchor: null,
  checkpoint: null,
  straightRun: null,
  distanceM: 0,
};

function isMovingAway(origin, previousFix, fix) {
  return (
    calculateDistance(origin, fix) > calculateDistance(origin, previousFix)
  );
}

function extendStraightRun(run, previousFix, fix) {
  if (run && calculateSpeed(previousFix, fix) >= MIN_MOVING_SPEED_MPS) {
    const lengthM = run.lengthM + calculateDistance(previousFix, fix);
    if (
      isMovingAway(run.firstFix, previousFix, fix) &&
      calculateDistance(run.firstFix, fix) >= MIN_STRAIGHTNESS * lengthM
    ) {
      return {...run, lengthM, stepCount: run.stepCount + 1};
    }
  }
  return {firstFix: fix, lengthM: 0, stepCount: 0};
}

function isMoving({anchor, checkpoint, straightRun, distanceM}, fix) {
  const isStillMoving =
    distanceM > 0 && calculateSpeed(anchor, fix) >= MIN_MOVING_SPEED_MPS;
  // A 0 means rest only on a phone that has also reported another speed.
  if (fix.speedMps > 0 || (fix.speedMps === 0 && anchor.speedMps > 0)) {
    return (
      fix.speedMps >=
      (isStillMoving ? MIN_MOVING_SPEED_MPS : MIN_DEPARTURE_SPEED_MPS)
    );
  }
  // Drift does not keep a direction.
  return (
    (isStillMoving && isMovingAway(checkpoint, anchor, fix)) ||
    (straightRun.stepCount >= MIN_STRAIGHT_STEP_COUNT &&
      straightRun.lengthM >= Math.max(MIN_STRAIGHT_RUN_M, getNoiseRadius(fix)))
  );
}

function getNoiseRadius(fix) {
  return ACCURACY_FACTOR * (fix.accuracyM ?? 0);
}

function getMinimumMove(track, fix) {
  const noiseM = getNoiseRadius(fix);
  return isMoving(track, fix)
    ? Math.max(MIN_MOVE_M, noiseM)
    : Math.max(MIN_MOVE_FROM_REST_M, noiseM + getNoiseRadius(track.anchor));
}

// In a tunnel, a phone can repeat its last position and then jump to the exit.
function isFrozenPosition(anchor, fix) {
  return (
    getElapsedSeconds(anchor, fix) >= MIN_FROZEN_POSITION_S &&
    isReachable(anchor, fix)
  );
}

/** Returns the metres that `fix` adds, or null if the anchor stays. */
function measureMove(track, fix) {
  const {anchor} = track;
  if (!anchor || (fix.isJump && !isFrozenPosition(anchor, fix))) {
    return 0;
  }
  const moveM = calculateDistance(anchor, fix);
  return moveM >= getMinimumMove(track, fix) ? moveM : null;
}

function applyMove(track, {fix, moveM}) {
  if (moveM === null) {
    return track;
  }
  const {anchor, checkpoint, distanceM} = track;
  const isCheckpointNear =
    checkpoint && calculateDistance(checkpoint, anchor) < CHECKPOINT_INTERVAL_M;
  return {
    ...track,
    anchor: fix,
    checkpoint: isCheckpointNear ? checkpoint : anchor,
    distanceM: distanceM + moveM,
  };
}

/**
 * Adds `newFix` to `track`. Returns the next `track`, and in `steps` a
 * `{fix, previousFix, anchor, moveM}` for each fix that it confirmed. `moveM` is
 * the distance counted from `anchor`, or null if `fix` is within its noise.
 */
export function advanceTrack(track, newFix) {
  const {filter, acceptedFixes} = filterFix(track.filter, newFix);
  const steps = [];
  let nextTrack = {...track, filter};
  for (const fix of acceptedFixes) {
    const previousFix = steps.at(-1)?.fix ?? track.filter.lastFix;
    nextTrack = {
      ...nextTrack,
      straightRun: extendStraightRun(nextTrack.straightRun, previousFix, fix),
    };
    const step = {
      fix,
      previousFix,
      anchor: nextTrack.anchor,
      moveM: measureMove(nextTrack, fix),
    };
    steps.push(step);
    nextTrack = applyMove(nextTrack, step);
  }
  return {track: nextTrack, steps};
}

/** Like `advanceTrack`, for the end of the track: counts the move in progress. */
export function finishTrack(track) {
  const {anchor, filter} = track;
  const fix = getFinalFix(filter);
  if (!fix || fix.timestampMs === anchor.timestampMs) {
    return {track, steps: []};
  }
  const step = {
    fix,
    previousFix: filter.lastFix,
    anchor,
    moveM:
      track.distanceM > 0 && isMoving(track, fix)
        ? calculateDistance(anchor, fix)
        : measureMove(track, fix),
  };
  return {track: applyMove(track, step), steps: [step]};
}

/**
 * Returns the metres travelled along `fixes`, each
 * `{timestampMs, lat, lng, accuracyM, speedMps}`; the last two may be null.
 */
export function measureTrackDistance(fixes) {
  const openTrack = [...fixes]
    .sort((left, right) => left.timestampMs - right.timestampMs)
    .reduce((track, fix) => advanceTrack(track, fix).track, INITIAL_TRACK);
  return finishTrack(openTrack).track.distanceM;
}
