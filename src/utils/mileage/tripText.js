import {getMonth} from '@tallyday/domain/common/dates';
import {
  formatDateWithYear,
  formatDecimal,
  formatMoney,
  formatMonthName,
} from '@tallyday/domain/common/format';
import {formatDistance} from '@tallyday/domain/mileage/distance';
import {isRecordedLeg} from '@tallyday/domain/mileage/legs';
import {
  formatRateParts,
  formatRateTable,
} from '@tallyday/domain/mileage/priceText';
import {
  getClaimedDistance,
  sumExpenses,
} from '@tallyday/domain/mileage/pricing';
import {getRateTable, isTiered} from '@tallyday/domain/mileage/rates';
import {formatRoute} from '@tallyday/domain/mileage/route';

export const EXPENSE_KINDS = {
  toll: {label: 'Toll', icon: 'credit-card'},
  parking: {label: 'Parking', icon: 'clock'},
};

// What fits the three title lines of a row on the narrowest phone.
const MAX_ROUTE_LENGTH = 44;
const MAX_PLACE_LENGTH = 20;

function truncatePlace(place) {
  const characters = [...(place || '…')];
  return characters.length > MAX_PLACE_LENGTH
    ? `${characters
        .slice(0, MAX_PLACE_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
}

/** `formatRoute` for a row: long places are shortened, so that both ends show. */
export function formatRouteTitle(trip) {
  const title = formatRoute(trip, place => place || '…');
  return title.length > MAX_ROUTE_LENGTH
    ? formatRoute(trip, truncatePlace)
    : title;
}

/** "84 km round trip". */
export function formatTripDistance({distance, isRoundTrip}, unit) {
  return `${formatDistance(distance, unit)}${isRoundTrip ? ' round trip' : ''}`;
}

/** `formatTripDistance` for a row. Past the first tier: "100 km at 2 rates", "8 km at RM 0.75". */
export function formatRatedDistance(trip, currency) {
  const {rateParts, distanceUnit} = trip;
  const distanceText = formatTripDistance(trip, distanceUnit);
  if (rateParts.length > 1) {
    return `${distanceText} at ${rateParts.length}\u00A0rates`;
  }
  return rateParts[0]?.above > 0
    ? `${distanceText} at ${formatMoney(rateParts[0].rate, currency)}`
    : distanceText;
}

/** "45,300 → 45,330", or null without readings. */
export function formatOdometer({odometerStart, odometerEnd}) {
  return odometerEnd === null
    ? null
    : `${formatDecimal(odometerStart)} → ${formatDecimal(odometerEnd)}`;
}

/** Whether one distance and one rate explain the whole amount of a priced `trip`. */
export function hasSinglePart({rateParts, expenses}) {
  return (
    rateParts.length === 1 && rateParts[0].above === 0 && expenses.length === 0
  );
}

/** "12 km × RM 0.60", or with more parts "31.5 km + RM 6.10". */
export function formatShortPrice(trip, currency) {
  if (hasSinglePart(trip)) {
    return formatRateParts(trip, currency);
  }
  const distance = formatDistance(getClaimedDistance(trip), trip.distanceUnit);
  return trip.expenses.length > 0
    ? `${distance} + ${formatMoney(sumExpenses(trip), currency)}`
    : distance;
}

/** Returns what was wrong with the signal on a recorded leg, or null. */
export function describeSignalFault({gapMinutes, hasPoorSignal}) {
  if (gapMinutes > 0) {
    return `Signal lost for ${gapMinutes} min`;
  }
  return hasPoorSignal ? 'Weak signal' : null;
}

/** Returns the note on a leg that did not start at the previous stop, or null. */
export function describeLegStart({isAfterDeletedLeg}) {
  return isAfterDeletedLeg ? 'From an unclaimed stop' : null;
}

const RECORDED_BADGE = {label: 'Recorded', tone: 'success'};

const isUneditedLeg = leg => leg.recordedDistance === leg.distance;

/** Returns the `{label, tone}` of a submitted leg, or null if it was typed. */
export function describeRecording(leg, unit) {
  if (!isRecordedLeg(leg)) {
    return null;
  }
  return isUneditedLeg(leg)
    ? RECORDED_BADGE
    : {
        label: `Edited from ${formatDistance(leg.recordedDistance, unit)}`,
        tone: 'warning',
      };
}

/** Returns the `{label, tone}` of a trip's `legs` together, or null if all were typed. */
export function summarizeRecording({legs}) {
  if (!legs.some(isRecordedLeg)) {
    return null;
  }
  return legs.every(isUneditedLeg)
    ? RECORDED_BADGE
    : {label: 'Recorded, then edited'};
}

/** "in June", or "since 6 Apr 2026". */
export function formatPeriod({resetPeriod}, {startDate}) {
  return resetPeriod === 'month'
    ? `in ${formatMonthName(getMonth(startDate))}`
    : `since ${formatDateWithYear(startDate)}`;
}

/** The rate table of `vehicleType` on `date`. */
export function describeRates(vehicleType, date, company) {
  const tiers = getRateTable(vehicleType.terms, date);
  return tiers ? formatRateTable(tiers, company) : 'No rate yet';
}

/** One short line on the current rates of a profile, or null if it has none. */
export function summarizeRates({company, vehicleTypes}) {
  const tables = vehicleTypes.map(({tiers}) => tiers).filter(Boolean);
  if (tables.length === 0) {
    return null;
  }
  const rate = Math.max(...tables.flat().map(tier => tier.rate));
  const prefix = tables.length > 1 || isTiered(tables[0]) ? 'Up to ' : '';
  return `${prefix}${formatMoney(rate, company)} / ${company.distanceUnit}`;
}
