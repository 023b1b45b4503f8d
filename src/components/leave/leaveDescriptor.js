import {formatCount} from '@tallyday/domain/common/format';
import {joinDetails} from '../../utils/common/text';
import {
  describeAlsoOff,
  formatRanges,
  formatRemainingDates,
  HALF_DAY_LABELS,
} from '../../utils/leave/leaveLabels';
import {LeaveDetails} from './LeaveDetails';
import {LeaveForm} from './LeaveForm';

function describeDates(leave, {formatDay, today}) {
  const {startDate, endDate, cancelledRanges} = leave;
  if (cancelledRanges) {
    return {
      Dates: formatRemainingDates(leave, today),
      'Shortened by': formatRanges(cancelledRanges, today),
    };
  }
  return startDate === endDate
    ? {Date: formatDay(startDate)}
    : {'First day': formatDay(startDate), 'Last day': formatDay(endDate)};
}

export const leaveDescriptor = {
  type: 'leave',
  sortOrder: 20,
  label: 'Leave',
  noun: 'Leave request',
  icon: 'sun',
  filterLabel: 'Leave',
  newRequestHint: 'A half day or days off',
  Form: LeaveForm,
  DetailSections: LeaveDetails,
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
  describeFields: (leave, formatting) => ({
    caption: joinDetails(
      leave.leaveTypeName,
      leave.days === 0 && 'No working day is left in these dates',
    ),
    fields: {
      ...describeDates(leave, formatting),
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
  describeApproval: ({leaveDaysLeft, alsoOffNames}) =>
    joinDetails(
      alsoOffNames && describeAlsoOff(alsoOffNames),
      leaveDaysLeft !== null &&
        `${formatCount(leaveDaysLeft, 'day')} left after`,
    ),
  describePayItem: ({days}) => ({value: formatCount(days, 'day')}),
  approvalTotal: {
    field: 'days',
    formatTotal: days => `${formatCount(days, 'day')} of leave`,
  },
};
