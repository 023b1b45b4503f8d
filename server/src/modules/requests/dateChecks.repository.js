// Warning checks of a request's date, for any type. See warnings.service.js.
import {
  buildJoinDateWarning,
  buildLateSubmissionWarning,
} from '@tallyday/domain/requests/dateWarnings';
import {listColumns, listTimestampColumns} from '../../lib/sqlFragments.js';

export const lateSubmissionCheck = {
  columns: listTimestampColumns('subject', ['submittedAt']),
  listWarnings: ({date, submittedAt}, {zone}) => [
    buildLateSubmissionWarning(date, zone.getDate(submittedAt)),
  ],
};

export const joinDateCheck = {
  columns: listColumns('employee', ['joinDate']),
  listWarnings: ({date, joinDate}) => [buildJoinDateWarning(date, joinDate)],
};
