import {APPROVAL_GROUPS} from './approvalGroups';
import {DATED_TERMS} from './datedTerms';
import {INVITATION_STATUS} from './invitationStatus';
import {LEAVE_POLICY} from './leavePolicy';
import {STATED_PUNCHES} from './statedPunches';
import {TRIP_DETAILS} from './tripDetails';
import {VERSION_2} from './version2';

/**
 * The step at index `n` converts snapshots of version `n + 1` to the next version.
 * It maps an endpoint's name to `(data, {employeeId, profile}) => data`, where
 * `profile` is the cached `GET /me` before the step. Add one when a screen
 * starts to rely on a field that a released version did not cache.
 */
const STEPS = [
  VERSION_2,
  DATED_TERMS,
  LEAVE_POLICY,
  TRIP_DETAILS,
  STATED_PUNCHES,
  APPROVAL_GROUPS,
  INVITATION_STATUS,
];

export const SNAPSHOT_VERSION = STEPS.length + 1;

function applyStep(state, step) {
  const context = {
    employeeId: state.employeeId,
    profile: state.entries['getProfile(undefined)']?.data,
  };
  const entries = Object.entries(state.entries).flatMap(([key, snapshot]) => {
    const migrateData = step[key.split('(')[0]] ?? (data => data);
    try {
      return [[key, {...snapshot, data: migrateData(snapshot.data, context)}]];
    } catch {
      // A malformed snapshot can be fetched again, and must not cost the others.
      return [];
    }
  });
  return {...state, entries: Object.fromEntries(entries)};
}

/** redux-persist's `migrate`. Snapshots of an unknown version are discarded. */
export async function migrateSnapshots(state) {
  const version = state?._persist?.version;
  return version >= 1 && version <= SNAPSHOT_VERSION
    ? STEPS.slice(version - 1).reduce(applyStep, state)
    : undefined;
}
