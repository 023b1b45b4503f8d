import {formatCount, formatDateRange} from '@tallyday/domain/common/format';
import {HALF_DAY_LABELS} from '../../utils/leave/leaveLabels';
import {LeaveForm} from './LeaveForm';
import {RequestBalances} from './RequestBalances';

export const leaveDescriptor = {
  type: 'leave',
  sortOrder: 20,
  label: 'Leave',
  noun: 'Leave request',
  icon: 'sun',
  filterLabel: 'Leave',
  newRequestHint: 'A half day or days off',
  Form: LeaveForm,
  DetailSections: RequestBalances,
  getQueuedFields: ({leaveTypeId}, {leaveTypes}) => ({
    leaveTypeName: leaveTypes.find(({id}) => id === leaveTypeId)?.name,
  }),
  summarizeRequest: leave => ({
    title: leave.leaveTypeName ?? 'Leave',
    details: [
      leave.startDate &&
        formatDateRange(leave.startDate, leave.endDate ?? leave.startDate),
      leave.halfDay && HALF_DAY_LABELS[leave.halfDayPart],
    ],
    quantity: leave.days ? formatCount(leave.days, 'day') : null,
  }),
  describeFields: (leave, {formatDay}) => ({
    caption: leave.leaveTypeName,
    fields: {
      ...(leave.startDate === leave.endDate
        ? {Date: formatDay(leave.startDate)}
        : {
            'First day': formatDay(leave.startDate),
            'Last day': formatDay(leave.endDate),
          }),
      'Half day': HALF_DAY_LABELS[leave.halfDayPart],
      Reason: leave.reason,
    },
  }),
  describeApproval: ({leaveDaysLeft}) =>
    leaveDaysLeft !== null && `${formatCount(leaveDaysLeft, 'day')} left after`,
  describePayItem: ({days}) => ({value: formatCount(days, 'day')}),
  approvalTotal: {
    field: 'days',
    formatTotal: days => `${formatCount(days, 'day')} of leave`,
  },
};
