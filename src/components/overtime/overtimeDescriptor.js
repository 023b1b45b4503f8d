import {formatDecimal} from '@tallyday/domain/common/format';
import {formatHours, formatTimeRange} from '../../utils/overtime/overtimeText';
import {OvertimeForm} from './OvertimeForm';

export const overtimeDescriptor = {
  type: 'overtime',
  sortOrder: 40,
  label: 'Overtime',
  noun: 'Overtime',
  icon: 'clock',
  filterLabel: 'Overtime',
  queueFilterLabel: 'Time',
  newRequestHint: 'Extra hours that you worked',
  Form: OvertimeForm,
  summarizeRequest: (overtime, {formatDay}) => ({
    title: 'Overtime',
    details: [
      formatDay(overtime.date),
      overtime.startTime && overtime.endTime && formatTimeRange(overtime),
    ],
    quantity: overtime.hours ? formatHours(overtime.hours) : null,
  }),
  describeFields: (overtime, {formatDay}) => ({
    caption: `At ${formatDecimal(overtime.multiplier)}× the hourly rate`,
    fields: {
      Date: formatDay(overtime.date),
      Time: formatTimeRange(overtime),
      Reason: overtime.reason,
    },
  }),
  eventDescribers: {
    recalculated: ({details}) => ({
      icon: 'calendar',
      title: `Now ${formatDecimal(details.newValue)}×, not ${formatDecimal(details.oldValue)}×: the rate of this date changed`,
    }),
  },
  describePartialPayment: ({isPayReversed}) =>
    isPayReversed ? 'Not paid: after last day' : null,
  describePayItem: ({hours, multiplier}) => ({
    value: `${formatHours(hours)} at ${formatDecimal(multiplier)}×`,
  }),
  approvalTotal: {
    field: 'hours',
    formatTotal: hours => `${formatHours(hours)} of overtime`,
  },
  dashboardTotal: {
    label: 'Overtime',
    formatTotal: ({overtimeHours}) => formatHours(overtimeHours),
  },
};
