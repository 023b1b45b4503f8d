import {offsetPoint} from '@tallyday/dev/fakes/generatedDrive.js';

export const DEPOT = {name: 'Depot', lat: 3.0733, lng: 101.5185, radiusM: 150};

const SPEED_MPS = 20;
const STEP_M = 250;

/** Converts `[eastM, northM]` from the depot to coordinates. */
export const getPoint = position => offsetPoint(DEPOT, ...position);

function getGeolocation(position) {
  const {lat, lng} = getPoint(position);
  return {latitude: lat, longitude: lng, accuracy: 5};
}

/** The context options of a phone at the depot. */
export const AT_DEPOT = {
  permissions: ['geolocation'],
  geolocation: getGeolocation([0, 0]),
};

/** Moves a recording `phone` from the depot, through Chromium's location and the test's clock. */
export function createDriver({phone, backend, setTime}) {
  const {page} = phone;
  let position = [0, 0];

  async function moveTo(nextPosition, seconds, {hasSignal = true} = {}) {
    position = nextPosition;
    await setTime(new Date(+backend.clock.now() + seconds * 1000));
    if (hasSignal) {
      const {lat, lng} = getPoint(position);
      await page.context().setGeolocation(getGeolocation(position));
      await page.waitForFunction(
        fixText =>
          Object.values(localStorage).some(text => text.includes(fixText)),
        `"lat":${lat},"lng":${lng},"accuracyM"`,
      );
    }
  }

  return {
    /** The phone gets no position for `outageMinutes` after the second step. */
    async driveTo(target, {outageMinutes = 0} = {}) {
      const start = position;
      const lengthM = Math.hypot(target[0] - start[0], target[1] - start[1]);
      const stepCount = Math.round(lengthM / STEP_M);
      for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) {
        const outageS = ((stepNumber - 2) * STEP_M) / SPEED_MPS;
        await moveTo(
          start.map(
            (startM, axis) =>
              startM + ((target[axis] - startM) * stepNumber) / stepCount,
          ),
          STEP_M / SPEED_MPS,
          {hasSignal: outageS <= 0 || outageS >= outageMinutes * 60},
        );
      }
    },

    /** Each position drifts by a metre, because Chromium delivers only changes. */
    async parkFor(minutes) {
      for (const seconds of [10, minutes * 60 - 10]) {
        await moveTo([position[0] + 1, position[1]], seconds);
      }
    },
  };
}
