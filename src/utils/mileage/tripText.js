import {formatMoney} from '@tallyday/domain/common/format';
import {formatKm} from '@tallyday/domain/mileage/trip';

/** "84 km round trip". */
export function formatTripDistance({km, isRoundTrip}) {
  return isRoundTrip ? `${formatKm(km)} round trip` : formatKm(km);
}

/** "84 km × RM 0.60". */
export function formatTripPrice({km, rate}, currency) {
  return `${formatKm(km)} × ${formatMoney(rate, currency)}`;
}
