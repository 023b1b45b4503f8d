import sql from 'sql-template-tag';
import {buildNameLookup} from '../requests/requestFragments.repository.js';
import {selectTerm} from '../terms/terms.repository.js';
import {
  LEAVE_DAY_LENGTH,
  selectRequestLedger,
} from './leaveBalances.repository.js';
import {OVERLAPPING_SPANS} from './leaveSpans.repository.js';

const IS_PAID = selectTerm(
  'leave_type',
  'isPaid',
  sql`leave_day.date`,
  sql`(SELECT terms_version FROM request WHERE id = leave_day.request_id)`,
);

export const LEAVE_STORAGE = {
  storedFields: [
    'leaveTypeId',
    'endDate',
    'halfDay',
    'halfDayPart',
    'days',
    'cancelledRanges',
  ],
  derivedColumns: sql`${buildNameLookup('leave_type', 'request.leave_type_id')} AS "leaveTypeName"`,
  buildQueueColumns: ({actor}) =>
    sql`CASE request.type WHEN 'leave' THEN ${selectRequestLedger(actor.companyId)} END AS "leaveLedger",
      CASE request.type WHEN 'leave' THEN ${OVERLAPPING_SPANS} END AS "overlappingSpans"`,
  // Each date is a source, because one request can span months.
  paySources: sql`
    SELECT request_id AS "requestId", 'leave' AS type, date, leave_type.name AS "catalogName",
      ${LEAVE_DAY_LENGTH} AS days, ${IS_PAID}::boolean AS "isPaid"
    FROM leave_day JOIN leave_type ON leave_type.id = leave_type_id
    WHERE request.type = 'leave' AND request_id = request.id`,
};
