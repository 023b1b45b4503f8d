// Generates the fixes of a drive whose true length is known.
const METERS_PER_DEGREE = 111_195;
const ACCELERATION_MPS2 = 1.5;
const TURN_SPEED_MPS = 3;
const DRIFT_TIME_CONSTANT_S = 60;

/** Returns the point that is `eastM` and `northM` metres from `point`. */
export function offsetPoint({lat, lng}, eastM, northM) {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lng: lng + eastM / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}

/**
 * Creates a vehicle at `origin` whose chainable methods append to `fixes`.
 * Positions are metres east and north of `origin`. `driftM` is the standard
 * deviation of the position error; `getFraction` returns a number in [0, 1).
 */
export function createSimulatedVehicle({
  origin,
  startedAtMs = 0,
  intervalS = 2,
  driftM = 3,
  getFraction = Math.random,
}) {
  const driftDecay = Math.exp(-intervalS / DRIFT_TIME_CONSTANT_S);
  const maxDriftStepM = driftM * Math.sqrt(3 * (1 - driftDecay ** 2));
  let position = [0, 0];
  let drift = [0, 0];

  function addFix(speedMps) {
    drift = drift.map(
      errorM => errorM * driftDecay + (2 * getFraction() - 1) * maxDriftStepM,
    );
    vehicle.fixes.push({
      timestampMs: startedAtMs + vehicle.fixes.length * intervalS * 1000,
      ...offsetPoint(origin, position[0] + drift[0], position[1] + drift[1]),
      accuracyM: Math.max(4, 1.5 * driftM),
      speedMps,
    });
  }

  const vehicle = {
    fixes: [],
    distanceM: 0,

    /** Moves in a straight line, slowly at both ends. */
    moveTo(target, topSpeedMps = 14) {
      const start = position;
      const lengthM = Math.hypot(target[0] - start[0], target[1] - start[1]);
      for (let coveredM = 0; coveredM < lengthM;) {
        const nearestEndM = Math.min(coveredM, lengthM - coveredM);
        const speedMps = Math.min(
          topSpeedMps,
          Math.sqrt(TURN_SPEED_MPS ** 2 + 2 * ACCELERATION_MPS2 * nearestEndM),
        );
        coveredM = Math.min(lengthM, coveredM + speedMps * intervalS);
        position = start.map(
          (startM, axis) =>
            startM + ((target[axis] - startM) * coveredM) / lengthM,
        );
        addFix(speedMps);
      }
      vehicle.distanceM += lengthM;
      return vehicle;
    },

    /** Drives along a grid of streets: east or west first. */
    driveTo: (target, topSpeedMps) =>
      vehicle
        .moveTo([target[0], position[1]], topSpeedMps)
        .moveTo(target, topSpeedMps),

    parkFor(minutes) {
      for (let elapsedS = 0; elapsedS < minutes * 60; elapsedS += intervalS) {
        addFix(0);
      }
      return vehicle;
    },
  };
  return vehicle;
}
