import {formatDateNear, formatDecimal} from '@tallyday/domain/common/format';
import {formatRoute} from '@tallyday/domain/mileage/trip';
import {
  formatTimeRange,
  formatTripDistance,
  formatTripPrice,
  HALF_DAY_LABELS,
} from './requestSummary';

const DESCRIBERS = {
  mileage: (trip, {company, formatDay}) => ({
    caption: formatTripPrice(trip, company),
    facts: {
      Date: formatDay(trip.date),
      Route: formatRoute(trip),
      Distance: formatTripDistance(trip),
      Odometer:
        trip.odometerEnd !== null &&
        `${formatDecimal(trip.odometerStart)} → ${formatDecimal(trip.odometerEnd)}`,
      Purpose: trip.purpose,
    },
  }),
  leave: (leave, {formatDay}) => ({
    caption: leave.leaveTypeName,
    facts: {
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
  claim: (claim, {formatDay}) => ({
    caption: claim.categoryName,
    facts: {Date: formatDay(claim.date), Description: claim.reason},
  }),
  overtime: (overtime, {formatDay}) => ({
    caption: `At ${formatDecimal(overtime.multiplier)}× the hourly rate`,
    facts: {
      Date: formatDay(overtime.date),
      Time: formatTimeRange(overtime),
      Reason: overtime.reason,
    },
  }),
};

/** Returns the `caption` under a submitted request's headline, and its `[label, value]` facts. */
export function describeRequestFacts(request, company, today) {
  const formatDay = date => formatDateNear(date, today);
  const {caption, facts} = DESCRIBERS[request.type](request, {
    company,
    formatDay,
  });
  return {caption, facts: Object.entries(facts).filter(([, value]) => value)};
}
