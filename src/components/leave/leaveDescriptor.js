import {formatCount} from '@tallyday/domain/common/format';
import {joinDetails} from '../../utils/common/text';
import {
  formatRanges,
  formatRemainingDates,
  HALF_DAY_LABELS,
} from '../../utils/leave/leaveLabels';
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
  summarizeRequest: (leave, {today}) => ({
    title: leave.leaveTypeName ?? 'Leave',
    details: [
      leave.startDate && formatRemainingDates(leave, today),
      leave.halfDay && HALF_DAY_LABELS[leave.halfDayPart],
    ],
    quantity: leave.days == null ? null : formatCount(leave.days, 'day'),
  }),
  describeFields: (leave, {formatDay, today}) => ({
    caption: joinDetails(
      leave.leaveTypeName,
      leave.days === 0 && 'No working day is left in these dates',
    ),
    fields: {
      ...(leave.startDate === leave.endDate
        ? {Date: formatDay(leave.startDate)}
        : {
            'First day': formatDay(leave.startDate),
            'Last day': formatDay(leave.endDate),
          }),
      Except:
        leave.cancelledRanges && formatRanges(leave.cancelledRanges, today),
      'Half day': HALF_DAY_LABELS[leave.halfDayPart],
      Reason: leave.reason,
    },
  }),
  eventDescribers: {
    recalculated: ({details}) => ({
      icon: 'calendar',
      title: `Now ${formatCount(details.newValue, 'day')}, not ${details.oldValue}: the working days changed`,
    }),
  },
  describeApproval: ({leaveDaysLeft}) =>
    leaveDaysLeft !== null && `${formatCount(leaveDaysLeft, 'day')} left after`,
  describePayItem: ({days}) => ({value: formatCount(days, 'day')}),
  approvalTotal: {
    field: 'days',
    formatTotal: days => `${formatCount(days, 'day')} of leave`,
  },
};
