// Separates a vehicle's positions from outliers. A fix that the known speed does
// not explain starts a `candidate` run, which later fixes confirm or replace.
import {millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import {calculateDistance} from '../common/geo.js';

const MAX_ACCURACY_M = 50;
const MIN_NOISE_M = 20;
const MAX_SPEED_MPS = 70;
const MAX_ACCELERATION_MPS2 = 4;
const SPEED_TOLERANCE = 1.3;
// The speed between two fixes predicts only the next few seconds.
const OBSERVED_SPEED_VALIDITY_S = 10;
// A fix that is older than this is not late: the phone's clock was set back.
const MAX_DELIVERY_DELAY_MS = millisecondsInMinute;
const MIN_RELOCATION_FIX_COUNT = 3;
const MIN_RELOCATION_TRAVEL_M = 100;

export const INITIAL_FILTER = {
  lastFix: null,
  acceptedCount: 0,
  candidate: null,
};

export function getElapsedSeconds(earlierFix, fix) {
  return (fix.timestampMs - earlierFix.timestampMs) / millisecondsInSecond;
}

export function calculateSpeed(earlierFix, fix) {
  return (
    calculateDistance(earlierFix, fix) / getElapsedSeconds(earlierFix, fix)
  );
}

function isUsableFix({timestampMs, lat, lng, accuracyM}) {
  return (
    [timestampMs, lat, lng].every(Number.isFinite) &&
    // iOS marks invalid coordinates with a negative accuracy.
    (accuracyM == null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M))
  );
}

function isLateFix(latestFix, fix) {
  const delayMs = latestFix.timestampMs - fix.timestampMs;
  return delayMs >= 0 && delayMs <= MAX_DELIVERY_DELAY_MS;
}

function getReportedSpeed(earlierFix, fix) {
  return Math.max(earlierFix.speedMps ?? 0, fix.speedMps ?? 0, 0);
}

function isWithinRange(earlierFix, fix, rangeM) {
  const noiseM = Math.max(
    MIN_NOISE_M,
    (earlierFix.accuracyM ?? 0) + (fix.accuracyM ?? 0),
  );
  return (
    fix.timestampMs > earlierFix.timestampMs &&
    calculateDistance(earlierFix, fix) <= rangeM + noiseM
  );
}

/** Whether the reported or the recently observed speed covers the step to `fix`. */
function isExplainedBySpeed(earlierFix, fix) {
  const seconds = getElapsedSeconds(earlierFix, fix);
  const expectedM = Math.max(
    getReportedSpeed(earlierFix, fix) * seconds,
    (earlierFix.observedSpeedMps ?? 0) *
      Math.min(seconds, OBSERVED_SPEED_VALIDITY_S),
  );
  return isWithinRange(earlierFix, fix, expectedM * SPEED_TOLERANCE);
}

/** Whether a vehicle at `speedMps` could have travelled from `earlierFix` to `fix`. */
export function isReachable(earlierFix, fix, speedMps = MAX_SPEED_MPS) {
  const seconds = getElapsedSeconds(earlierFix, fix);
  const topSpeedMps = Math.min(
    MAX_SPEED_MPS,
    speedMps + MAX_ACCELERATION_MPS2 * seconds,
  );
  return isWithinRange(earlierFix, fix, topSpeedMps * seconds);
}

function isReachableAtKnownSpeed(earlierFix, fix) {
  const reportedSpeedMps = getReportedSpeed(earlierFix, fix);
  // A reported 0 is no evidence, because some phones report nothing else.
  const observedSpeedMps =
    earlierFix.observedSpeedMps ?? (reportedSpeedMps || MAX_SPEED_MPS);
  return isReachable(
    earlierFix,
    fix,
    Math.max(reportedSpeedMps, observedSpeedMps),
  );
}

function addObservedSpeed(earlierFix, fix) {
  return {...fix, observedSpeedMps: calculateSpeed(earlierFix, fix)};
}

function acceptFix({acceptedCount}, lastFix) {
  return {lastFix, acceptedCount: acceptedCount + 1, candidate: null};
}

function extendCandidate(filter, fix) {
  const {firstFix, latestFix, fixCount, isConnected} = filter.candidate;
  if (isConnected) {
    const result = filterFix(
      acceptFix(filter, addObservedSpeed(filter.lastFix, firstFix)),
      fix,
    );
    return {...result, acceptedFixes: [firstFix, ...result.acceptedFixes]};
  }
  const candidate = {
    ...filter.candidate,
    latestFix: addObservedSpeed(latestFix, fix),
    fixCount: fixCount + 1,
  };
  // A run that outnumbers the track shows that the track began with an outlier.
  const isNewStart = candidate.fixCount > filter.acceptedCount;
  // A wrong Wi-Fi position can repeat for minutes, but it does not travel.
  const isRelocation =
    candidate.fixCount >= MIN_RELOCATION_FIX_COUNT &&
    calculateDistance(firstFix, fix) >= MIN_RELOCATION_TRAVEL_M;
  return isNewStart || isRelocation
    ? {
        filter: acceptFix(filter, candidate.latestFix),
        acceptedFixes: [{...firstFix, isJump: true}, fix],
      }
    : {filter: {...filter, candidate}, acceptedFixes: []};
}

/**
 * Returns the next `filter`, and the `acceptedFixes` (none to two) that `fix`
 * confirms. One with `isJump` was not reachable from the fix before it.
 */
export function filterFix(filter, fix) {
  const {lastFix, candidate} = filter;
  if (
    !isUsableFix(fix) ||
    (lastFix && isLateFix(candidate?.latestFix ?? lastFix, fix))
  ) {
    return {filter, acceptedFixes: []};
  }
  if (!lastFix) {
    return {filter: acceptFix(filter, fix), acceptedFixes: [fix]};
  }
  if (
    candidate &&
    isReachableAtKnownSpeed(candidate.latestFix, fix) &&
    calculateDistance(candidate.latestFix, fix) <
      calculateDistance(lastFix, fix)
  ) {
    return extendCandidate(filter, fix);
  }
  if (isExplainedBySpeed(lastFix, fix)) {
    return {
      filter: acceptFix(filter, addObservedSpeed(lastFix, fix)),
      acceptedFixes: [fix],
    };
  }
  return {
    filter: {
      ...filter,
      candidate: {
        firstFix: fix,
        latestFix: fix,
        fixCount: 1,
        isConnected: isReachableAtKnownSpeed(lastFix, fix),
      },
    },
    acceptedFixes: [],
  };
}

/** Returns the fix at which the track ends if no other follows, or null. */
export function getFinalFix({lastFix, candidate}) {
  return candidate?.isConnected ? candidate.firstFix : lastFix;
}
