import {formatDecimal} from '@tallyday/domain/common/format';

export function formatHours(hours) {
  return `${formatDecimal(hours)} h`;
}

export function formatTimeRange({startTime, endTime, endsNextDay}) {
  return `${startTime}–${endTime}${endsNextDay ? ' next day' : ''}`;
}
