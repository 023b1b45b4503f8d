import {formatCount, formatDateRange} from '../common/format.js';
import {leaveDraftSchema, leaveFieldsSchema} from './leave.js';
import {leavePay} from './leavePay.js';

export const leaveRequest = {
  type: 'leave',
  sortOrder: 20,
  label: 'Leave',
  describeRequest: (
    {leaveTypeName, date, endDate, halfDay, days},
    currency,
    today,
  ) =>
    `${leaveTypeName}, ${formatDateRange(date, endDate, today)} (${halfDay && days > 0 ? 'half a day' : formatCount(days, 'day')})`,
  getSchemas: () => ({draft: leaveDraftSchema, submission: leaveFieldsSchema}),
  cancellation: {noun: 'leave', hasParts: true},
  allowsEntryOnBehalf: true,
  pay: leavePay,
};
