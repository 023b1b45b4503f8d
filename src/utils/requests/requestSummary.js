// A draft or a queued request can lack any field, so every part is optional.
import {
  formatCount,
  formatDateNear,
  formatDateRange,
  formatDecimal,
  formatMoney,
} from '@tallyday/domain/common/format';
import {formatKm, formatRoute} from '@tallyday/domain/mileage/trip';

export const HALF_DAY_LABELS = {first: 'First half', second: 'Second half'};

export function formatHours(hours) {
  return `${formatDecimal(hours)} h`;
}

/** "84 km round trip". */
export function formatTripDistance({km, isRoundTrip}) {
  return isRoundTrip ? `${formatKm(km)} round trip` : formatKm(km);
}

/** "84 km × RM 0.60". */
export function formatTripPrice({km, rate}, company) {
  return `${formatKm(km)} × ${formatMoney(rate, company)}`;
}

export function formatTimeRange({startTime, endTime, endsNextDay}) {
  return `${startTime}–${endTime}${endsNextDay ? ' next day' : ''}`;
}

function formatAmount({amount}, company) {
  return amount == null ? null : formatMoney(amount, company);
}

const SUMMARIZERS = {
  mileage: (trip, company, dateText) => ({
    title:
      trip.fromPlace || trip.toPlace
        ? formatRoute({
            fromPlace: trip.fromPlace ?? '…',
            toPlace: trip.toPlace ?? '…',
          })
        : 'Trip',
    details: [dateText, trip.km > 0 && formatTripDistance(trip)],
    quantity: formatAmount(trip, company),
  }),
  leave: leave => ({
    title: leave.leaveTypeName ?? 'Leave',
    details: [
      leave.startDate &&
        formatDateRange(leave.startDate, leave.endDate ?? leave.startDate),
      leave.halfDay && HALF_DAY_LABELS[leave.halfDayPart],
    ],
    quantity: leave.days ? formatCount(leave.days, 'day') : null,
  }),
  claim: (claim, company, dateText) => ({
    title: claim.categoryName ?? 'Claim',
    details: [dateText, formatCount(claim.attachments.length, 'receipt')],
    quantity: formatAmount(claim, company),
  }),
  overtime: (overtime, company, dateText) => ({
    title: 'Overtime',
    details: [
      dateText,
      overtime.startTime && overtime.endTime && formatTimeRange(overtime),
    ],
    quantity: overtime.hours ? formatHours(overtime.hours) : null,
  }),
};

/** Returns a request's `title`, its `details` and its amount, days or hours as `quantity`. */
export function summarizeRequest(request, company, today) {
  return SUMMARIZERS[request.type](
    request,
    company,
    request.date && formatDateNear(request.date, today),
  );
}
