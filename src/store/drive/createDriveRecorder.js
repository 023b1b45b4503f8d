import {nanoid} from '@reduxjs/toolkit';
import {
  advanceDrive,
  endLeg,
  finishDrive,
  hasGoodAccuracy,
  INITIAL_DRIVE,
  MAX_DRIVE_DURATION_MS,
} from '@tallyday/domain/drive/drive';
import pLimit from 'p-limit';
import {
  isDrivePending,
  isRecording,
  listUnsentTrips,
} from '../../utils/drive/driveTrips';
import {createDriveStorage} from './driveStorage';

/**
 * `failure` is a failure of `locationTracker`, or 'storage'. `signal` describes
 * the latest fix: `{isGood, receivedAtMs}`.
 */
const INITIAL_STATE = {drive: null, failure: null, signal: null};

function createDrive() {
  return {
    ...INITIAL_DRIVE,
    id: nanoid(),
    startedAtMs: Date.now(),
    endReason: null,
    namedStops: [],
    sentEntryIds: [],
  };
}

/** Creates the recorder of the signed-in employee's drive, of which there is at most one. */
export function createDriveRecorder({keyValueStorage, locationTracker}) {
  const listeners = new Set();
  const runSerially = pLimit(1);
  let state = INITIAL_STATE;
  let employeeId = null;
  let storage = null;
  let timeoutTimer;

  function setState(changes) {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  /** The drive continues in memory if the write fails, and the next fix repeats it. */
  function updateDrive(drive, changes) {
    setState({...changes, drive});
    return storage.saveDrive(drive).then(
      () => state.failure === 'storage' && setState({failure: null}),
      () => setState({failure: 'storage'}),
    );
  }

  const getRemainingMs = () =>
    state.drive.startedAtMs + MAX_DRIVE_DURATION_MS - Date.now();

  const handleTimeout = () => runSerially(endRecording, 'timeout');

  function handleFix(fix) {
    if (!isRecording(state.drive)) {
      return;
    }
    // Timers pause while the phone sleeps.
    if (getRemainingMs() <= 0) {
      handleTimeout();
      return;
    }
    updateDrive(advanceDrive(state.drive, fix), {
      failure: state.failure === 'storage' ? 'storage' : null,
      signal: {isGood: hasGoodAccuracy(fix), receivedAtMs: Date.now()},
    });
  }

  async function startTracking() {
    if (!isRecording(state.drive)) {
      return;
    }
    if (getRemainingMs() <= 0) {
      await endRecording('timeout');
      return;
    }
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(handleTimeout, getRemainingMs());
    setState({failure: null});
    await locationTracker.startTracking({
      onFix: handleFix,
      onFailure: failure => setState({failure}),
    });
  }

  async function stopTracking(remainingDrive) {
    clearTimeout(timeoutTimer);
    await Promise.all([
      updateDrive(remainingDrive, INITIAL_STATE),
      locationTracker.stopTracking(),
    ]);
  }

  async function endRecording(endReason) {
    if (isRecording(state.drive)) {
      const drive = {...finishDrive(state.drive), endReason};
      await stopTracking(drive.legs.length > 0 ? drive : null);
    }
    return state.drive;
  }

  async function switchEmployee(nextEmployeeId) {
    await endRecording('signOut');
    setState(INITIAL_STATE);
    storage =
      nextEmployeeId && createDriveStorage(keyValueStorage, nextEmployeeId);
    if (storage) {
      // `openDrive` repeats a failed read, so it overwrites nothing.
      setState({drive: await storage.loadDrive().catch(() => null)});
      await startTracking();
    }
  }

  async function openDrive(outboxEntries) {
    const drive = state.drive ?? (await storage.loadDrive());
    await updateDrive(
      isDrivePending(drive, outboxEntries) ? drive : createDrive(),
    );
    await startTracking();
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Ends the previous employee's recording, and resumes that of `nextEmployeeId`. */
    async setEmployeeId(nextEmployeeId) {
      if (nextEmployeeId !== employeeId) {
        employeeId = nextEmployeeId;
        await runSerially(switchEmployee, nextEmployeeId);
      }
    },

    /**
     * Asks for the permission, then starts a drive, unless one is being recorded or has
     * a trip that is not in `outboxEntries`. Resolves with the permission's failure, or null.
     */
    async startDrive(outboxEntries) {
      const driverId = employeeId;
      const failure = await locationTracker.requestPermission();
      if (!failure && driverId === employeeId) {
        await runSerially(openDrive, outboxEntries);
      }
      return failure;
    },

    /** Repeats the write or the start that failed, without a permission prompt. */
    retryAfterFailure: () =>
      runSerially(() =>
        state.failure === 'storage'
          ? updateDrive(state.drive)
          : state.failure && startTracking(),
      ),

    /** Resolves with the finished drive, or null if it has no leg. */
    finishDrive: () => runSerially(endRecording, 'finished'),

    discardDrive: () => runSerially(stopTracking, null),

    /** Deletes the stored drive of a signed-out employee, after their sign-out has saved it. */
    eraseDrive: driverId =>
      runSerially(() =>
        createDriveStorage(keyValueStorage, driverId).saveDrive(null),
      ),

    addStop: () => isRecording(state.drive) && updateDrive(endLeg(state.drive)),

    // Of two names at one point, the earlier in the list wins.
    nameStop: (point, name) =>
      updateDrive({
        ...state.drive,
        namedStops: [{...point, name}, ...state.drive.namedStops],
      }),

    /** Deletes the drive once the server has stored each of its trips. */
    markTripSent(entryId) {
      const drive = {
        ...state.drive,
        sentEntryIds: [...state.drive.sentEntryIds, entryId],
      };
      return updateDrive(listUnsentTrips(drive).length > 0 ? drive : null);
    },
  };
}
