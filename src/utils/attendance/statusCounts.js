import {COUNT_FIELD_BY_FILTER} from '@tallyday/domain/attendance/totals';
import {formatDecimal} from '@tallyday/domain/common/format';

/** The label and tone of each `status` filter of the team list. */
export const STATUS_FILTERS = {
  present: {label: 'Present'},
  late: {label: 'Late', tone: 'warning'},
  absent: {label: 'Absent', tone: 'danger'},
  leave: {label: 'On leave', tone: 'info'},
  notClockedIn: {label: 'Not in yet'},
  missingPunch: {label: 'Missing punch'},
};

/** The parts of a stacked bar; `field` is a key of the result of `addOnTimeCount`. */
export const STATUS_SERIES = [
  {field: 'onTimeCount', label: 'On time', tone: 'success'},
  {field: 'lateCount', label: 'Late', tone: 'warning'},
  {field: 'absentCount', label: 'Absent', tone: 'danger'},
  {field: 'onLeaveCount', label: 'On leave', tone: 'info'},
];

/** `presentCount` includes the late, who must appear only once in a stack. */
export function addOnTimeCount(counts) {
  return {...counts, onTimeCount: counts.presentCount - counts.lateCount};
}

/** Returns a `MetricPanel` metric for each of `statuses`; `onSelect(status)` is optional. */
export function listCountMetrics(counts, statuses, onSelect) {
  return statuses.map(status => {
    const {label, tone} = STATUS_FILTERS[status];
    const count = counts[COUNT_FIELD_BY_FILTER[status]];
    return {
      label,
      value: formatDecimal(count),
      tone: count > 0 ? tone : undefined,
      onPress: onSelect && (() => onSelect(status)),
    };
  });
}
