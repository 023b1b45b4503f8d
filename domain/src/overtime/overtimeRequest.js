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
  describeRequest: overtime =>
    `${formatCount(overtime.hours, 'hour')} on ${formatOvertimePeriod(overtime)}`,
  getSchemas: () => ({
    draft: overtimeDraftSchema,
    submission: overtimeFieldsSchema,
  }),
  cancellation: {noun: 'overtime'},
  pay: overtimePay,
};
