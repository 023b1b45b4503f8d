import {formatCount, formatDecimal} from '@tallyday/domain/common/format';
import {
  LEAVE_DAY_DIGITS,
  leaveTypeSchema,
} from '@tallyday/domain/settings/settings';
import {joinDetails} from '../../utils/common/text';
import {formatDecimalInput} from '../../utils/forms/formValues';
import {LeaveTypeFields} from './LeaveTypeFields';

/** The entry of `CATALOGS` for leave types. */
export const leaveTypeCatalog = {
  path: '/admin/leave-types',
  title: 'Leave types',
  noun: 'leave type',
  icon: 'sun',
  exampleName: 'Annual leave',
  emptyMessage: 'People can apply for leave once you add a type.',
  deleteMessage:
    'Nobody can apply for it any more. Existing requests stay as they are.',
  describeEntry: leaveType =>
    joinDetails(
      leaveType.yearlyDays === null
        ? 'No limit'
        : `${formatCount(leaveType.yearlyDays, 'day')} a year`,
      leaveType.isPaid ? 'Paid' : 'Unpaid',
      !leaveType.allowHalfDay && 'Full days only',
      leaveType.carryOverLimit > 0 &&
        `Carries over ${formatDecimal(leaveType.carryOverLimit)}`,
      leaveType.isProrated && 'Prorated',
      leaveType.requiresAttachment && 'Needs a certificate',
    ),
  getDefaultValues: leaveType => ({
    yearlyDays: formatDecimalInput(leaveType.yearlyDays),
    isPaid: leaveType.isPaid ?? true,
    allowHalfDay: leaveType.allowHalfDay ?? true,
    carryOverLimit: formatDecimalInput(leaveType.carryOverLimit ?? 0),
    isProrated: leaveType.isProrated ?? false,
    requiresAttachment: leaveType.requiresAttachment ?? false,
  }),
  getSchema: () => leaveTypeSchema,
  getDecimalDigits: () => ({
    yearlyDays: LEAVE_DAY_DIGITS,
    carryOverLimit: LEAVE_DAY_DIGITS,
  }),
  Fields: LeaveTypeFields,
};
