import {formatCount} from '../common/format.js';
import {
  formatOvertimePeriod,
  overtimeDraftSchema,
  overtimeFieldsSchema,
} from './overtime.js';
import {overtimePay} from './overtimePay.js';

export const overtimeRequest = {
  type: 'overtime',
  sortOrder: 40,
  label: 'Overtime',
  describeRequest: (overtime, currency, today) =>
    `${formatCount(overtime.hours, 'hour')} on ${formatOvertimePeriod(overtime, today)}`,
  getSchemas: () => ({
    draft: overtimeDraftSchema,
    submission: overtimeFieldsSchema,
  }),
  cancellation: {noun: 'overtime'},
  pay: overtimePay,
};
