import {
  lockBeforePersonChange,
  rederiveAfterPeopleChange,
  rederiveAfterSettingsChange,
} from '../modules/attendance/rederivation.service.js';
import {refreshPendingCancellations} from '../modules/cancellation/cancellationApproval.service.js';
import {
  recalculateAfterHolidayChange,
  recalculateAfterPeopleChange,
  recalculateAfterSettingsChange,
} from '../modules/requests/calendarChanges.service.js';
import {
  markPayAfterHolidayChange,
  markPayAfterLeaveTypeChange,
  markPayAfterPeopleChange,
  markPayAfterRequestChange,
  markPayAfterSettingsChange,
} from '../modules/pay/payChanges.service.js';
import {
  reassignAfterPeopleChange,
  reassignRequests,
} from '../modules/requests/reassignment.service.js';
import {
  invalidateCompanyWarnings,
  invalidatePeopleWarnings,
} from '../modules/requests/warnings.service.js';

/**
 * For each name of `publishChange`, its `listener(transaction, context, change)` functions.
 * `previous` is null for an addition, and `entry` for a removal. `…` is
 * `fieldChanges`, `changedFields` and `startDate`, the earliest affected date or null.
 */
export const changeListeners = {
  // {previous}, before the employee row is written
  beforePerson: [lockBeforePersonChange],
  // [{previous, person, …}]
  people: [
    rederiveAfterPeopleChange,
    reassignAfterPeopleChange,
    recalculateAfterPeopleChange,
    markPayAfterPeopleChange,
    invalidatePeopleWarnings,
  ],
  // The caller, an HR administrator, has set a password.
  administratorActivation: [reassignRequests],
  // {previous, company, …}
  settings: [
    rederiveAfterSettingsChange,
    recalculateAfterSettingsChange,
    markPayAfterSettingsChange,
    invalidateCompanyWarnings,
  ],
  // {previous, entry, …}
  holiday: [
    recalculateAfterHolidayChange,
    markPayAfterHolidayChange,
    invalidateCompanyWarnings,
  ],
  // {previous, entry, …}
  leaveType: [markPayAfterLeaveTypeChange],
  // The ids of requests whose computed fields changed.
  recalculatedRequests: [refreshPendingCancellations],
  // [{requestId, reason, description, dates}]
  payInputs: [markPayAfterRequestChange],
};
