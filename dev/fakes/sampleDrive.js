import {DEPOT, DRIVE_STOPS} from '../demo/demoData.js';
import {createSimulatedVehicle} from './generatedDrive.js';

const PLAYBACK_INTERVAL_MS = 40;

/** Returns a round from the demo company's depot to two customers and back, which ends now. */
function generateSampleFixes() {
  const [firstStop, secondStop, lastStop] = DRIVE_STOPS;
  const {fixes} = createSimulatedVehicle({
    origin: DEPOT,
    intervalS: 5,
  })
    .driveTo(firstStop.position)
    .parkFor(8)
    .driveTo(secondStop.position)
    .parkFor(7)
    .driveTo(lastStop.position);
  const offsetMs = Date.now() - fixes.at(-1).timestampMs;
  return fixes.map(fix => ({...fix, timestampMs: fix.timestampMs + offsetMs}));
}

/** Returns `locationTracker` with a `button` that replaces its fixes by a generated drive. */
export function addSampleDrive(locationTracker, button) {
  let playbackTimer;

  function playSample(onFix) {
    const fixes = generateSampleFixes();
    button.hidden = true;
    locationTracker.stopTracking();
    playbackTimer = setInterval(() => {
      onFix(fixes.shift());
      if (fixes.length === 0) {
        clearInterval(playbackTimer);
      }
    }, PLAYBACK_INTERVAL_MS);
  }

  return {
    ...locationTracker,
    startTracking(handlers) {
      button.hidden = false;
      button.onclick = () => playSample(handlers.onFix);
      return locationTracker.startTracking(handlers);
    },
    stopTracking() {
      button.hidden = true;
      clearInterval(playbackTimer);
      return locationTracker.stopTracking();
    },
  };
}
