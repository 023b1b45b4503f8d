// Splits a track into legs, one fix at a time. A fix changes only a drive's
// `progress`, whose size is fixed, unless it sets the origin or ends a leg.
import {millisecondsInHour, secondsInMinute} from 'date-fns/constants';
import {calculateDistance} from '../common/geo.js';
import {
  advanceTrack,
  finishTrack,
  INITIAL_TRACK,
  MIN_MOVE_FROM_REST_M,
} from '../mileage/track.js';
import {calculateSpeed, getElapsedSeconds} from '../mileage/trackFilter.js';
import {STOP_RADIUS_M} from './stops.js';

export const MAX_DRIVE_HOURS = 16;
export const MAX_DRIVE_DURATION_MS = MAX_DRIVE_HOURS * millisecondsInHour;

const MIN_REST_S = 5 * secondsInMinute;
const MIN_DRIVING_SPEED_MPS = 2.2;
const MAX_WALK_M = 500;
// A phone that leaves a car park needs this far to find its position again.
const MAX_REACQUISITION_M = 1000;
const MIN_GAP_S = secondsInMinute;
const MIN_OUTAGE_S = 15;
const MAX_GOOD_ACCURACY_M = 25;
const MIN_POOR_SIGNAL_M = 300;
const MIN_POOR_SIGNAL_SHARE = 0.05;

/**
 * `origin` and a leg's `endPoint` are `{lat, lng}`. A leg also has `startedAtMs`,
 * `endedAtMs`, `distanceM`, `gapSeconds` and `poorSignalM`. `openLeg` is null at a stop.
 */
export const INITIAL_DRIVE = {
  origin: null,
  legs: [],
  progress: {track: INITIAL_TRACK, openLeg: null},
};

export function hasGoodAccuracy({accuracyM}) {
  return (accuracyM ?? 0) >= 0 && (accuracyM ?? 0) <= MAX_GOOD_ACCURACY_M;
}

export function hasPoorSignal({distanceM, poorSignalM}) {
  return (
    poorSignalM >=
    Math.max(MIN_POOR_SIGNAL_M, distanceM * MIN_POOR_SIGNAL_SHARE)
  );
}

const getPoint = ({lat, lng}) => ({lat, lng});

function setOpenLeg(drive, openLeg) {
  return {...drive, progress: {...drive.progress, openLeg}};
}

/** Whether the vehicle has left its last stop. A shorter move is parking. */
export function canEndLeg({progress}) {
  return progress?.openLeg?.distanceM >= STOP_RADIUS_M;
}

/** Makes the vehicle's position a stop. */
export function endLeg(drive) {
  return {
    ...setOpenLeg(drive, null),
    legs: canEndLeg(drive)
      ? [...drive.legs, drive.progress.openLeg]
      : drive.legs,
  };
}

function isAfterRest({fix, anchor, moveM}) {
  return (
    getElapsedSeconds(anchor, fix) >= MIN_REST_S &&
    (moveM ?? 0) < MAX_REACQUISITION_M
  );
}

/** Whether the vehicle has rested, although its driver may have walked meanwhile. */
function isParked({progress: {openLeg}}, fix) {
  return (
    openLeg !== null &&
    getElapsedSeconds({timestampMs: openLeg.endedAtMs}, fix) >= MIN_REST_S &&
    calculateDistance(openLeg.endPoint, fix) < MIN_MOVE_FROM_REST_M
  );
}

/** Returns the `gapSeconds` or `poorSignalM` that `step` adds to its leg. */
function assessSignal(step) {
  const {fix, previousFix, moveM} = step;
  const outageSeconds = getElapsedSeconds(previousFix, fix);
  const outageM = calculateDistance(previousFix, fix);
  if (
    outageSeconds > MIN_GAP_S &&
    outageM > STOP_RADIUS_M &&
    !isAfterRest(step)
  ) {
    return {gapSeconds: outageSeconds};
  }
  if (fix.isJump || outageSeconds > MIN_OUTAGE_S) {
    return {poorSignalM: outageM};
  }
  return {poorSignalM: hasGoodAccuracy(fix) ? 0 : moveM};
}

function createLeg({origin, legs}, {previousFix}) {
  return {
    startedAtMs: previousFix.timestampMs,
    endPoint: legs.at(-1)?.endPoint ?? origin,
    distanceM: 0,
    gapSeconds: 0,
    poorSignalM: 0,
  };
}

// Slow moves count as one straight line once driving resumes. A queue of traffic
// keeps its length that way, and a walk from the vehicle and back adds nothing.
function extendLeg(drive, step) {
  const {fix, anchor, moveM} = step;
  const leg = drive.progress.openLeg ?? createLeg(drive, step);
  const addedM = moveM === 0 ? 0 : calculateDistance(leg.endPoint, fix);
  const speedMps =
    fix.speedMps > 0 ? fix.speedMps : calculateSpeed(anchor, fix);
  if (!fix.isJump && speedMps < MIN_DRIVING_SPEED_MPS && addedM < MAX_WALK_M) {
    return drive;
  }
  const {gapSeconds = 0, poorSignalM = 0} = assessSignal(step);
  return setOpenLeg(drive, {
    startedAtMs: Math.min(leg.startedAtMs, fix.timestampMs),
    endedAtMs: fix.timestampMs,
    endPoint: getPoint(fix),
    distanceM: leg.distanceM + addedM,
    gapSeconds: leg.gapSeconds + gapSeconds,
    poorSignalM: leg.poorSignalM + poorSignalM,
  });
}

function applyStep(drive, step) {
  const hasDeparted = drive.legs.length > 0 || drive.progress.openLeg;
  if (step.moveM === 0 && !hasDeparted) {
    return {...drive, origin: getPoint(step.fix)};
  }
  const nextDrive =
    isAfterRest(step) || isParked(drive, step.fix) ? endLeg(drive) : drive;
  return step.moveM === null ? nextDrive : extendLeg(nextDrive, step);
}

function applyTrackResult(drive, {track, steps}) {
  return steps.reduce(applyStep, {
    ...drive,
    progress: {...drive.progress, track},
  });
}

export function advanceDrive(drive, fix) {
  return applyTrackResult(drive, advanceTrack(drive.progress.track, fix));
}

/** Ends the last leg and drops `progress`, which holds the remaining fixes. */
export function finishDrive(drive) {
  return {
    ...endLeg(applyTrackResult(drive, finishTrack(drive.progress.track))),
    progress: null,
  };
}

export function getDriveDistance({legs, progress}) {
  return legs.reduce(
    (totalM, leg) => totalM + leg.distanceM,
    progress?.openLeg?.distanceM ?? 0,
  );
}
