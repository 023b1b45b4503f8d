import {
  lockBeforePersonChange,
  rederiveAfterPeopleChange,
  rederiveAfterSettingsChange,
} from '../modules/attendance/rederivation.service.js';
import {
  reassignAfterPeopleChange,
  reassignRequests,
} from '../modules/requests/reassignment.service.js';

/**
 * For each name of `publishChange`, its `listener(transaction, context, change)` functions.
 * `previous` is null for an addition, and `entry` for a removal. `…` is
 * `fieldChanges`, `changedFields` and `startDate`, the earliest affected date or null.
 */
export const changeListeners = {
  // {previous}, before the employee row is written
  beforePerson: [lockBeforePersonChange],
  // [{previous, person, …}]
  people: [rederiveAfterPeopleChange, reassignAfterPeopleChange],
  // The caller, an HR administrator, has set a password.
  administratorActivation: [reassignRequests],
  // {previous, company, …}
  settings: [rederiveAfterSettingsChange],
  // {previous, entry, …}
  holiday: [],
  // {previous, entry, …}
  leaveType: [],
};
