import {
  lockBeforePersonChange,
  rederiveAfterPersonChange,
  rederiveAfterSettingsChange,
} from '../modules/attendance/rederivation.service.js';
import {reassignRequests} from '../modules/requests/reassignment.service.js';

/** For each name of `publishChange`, its `listener(transaction, context, change)` functions. */
export const changeListeners = {
  // {previous}, before the employee row is written
  beforePerson: [lockBeforePersonChange],
  // {previous, person}
  person: [rederiveAfterPersonChange, reassignRequests],
  // The caller, an HR administrator, has set a password.
  administratorActivation: [reassignRequests],
  // {previous, company}
  settings: [rederiveAfterSettingsChange],
};
