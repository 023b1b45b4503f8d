import {rawTimeZones, timeZonesNames} from '@vvo/tzdb';
import {ValidationError} from '../../lib/errors.js';

const CURRENCY_CODES = Intl.supportedValuesOf('currency');

/** Returns the company's currency fields, or throws a 422 for an unknown code. */
export function resolveCurrency(currency) {
  if (!CURRENCY_CODES.includes(currency)) {
    throw new ValidationError({currency: 'Choose a currency from the list.'});
  }
  const numberFormat = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return {
    currency,
    currencyDigits: numberFormat.resolvedOptions().maximumFractionDigits,
    currencySymbol: numberFormat
      .formatToParts(0)
      .find(part => part.type === 'currency').value,
  };
}

/** Returns `timeZone` in its proper letter case, or throws a 422 if unknown. */
export function resolveTimeZone(timeZone) {
  let canonicalName;
  try {
    canonicalName = new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions()
      .timeZone;
  } catch {
    throw new ValidationError({timeZone: 'Choose a time zone from the list.'});
  }
  // Intl maps some current names to old ones (Asia/Kolkata to Asia/Calcutta).
  return canonicalName.toLowerCase() === timeZone.toLowerCase()
    ? canonicalName
    : timeZone;
}

const findZoneGroup = name =>
  rawTimeZones.find(({group}) => group.includes(name));

/** Returns the ISO code of the country that `timeZone` is in, if any. */
export function findCountryCode(timeZone) {
  return findZoneGroup(timeZone)?.countryCode;
}

// tzdb groups a country's zones that keep the same time, with their former
// names. The cities and former names go to the zone that names the group.
function describeTimeZone(name) {
  const zoneGroup = findZoneGroup(name);
  const isMainZone = zoneGroup?.name === name;
  return {
    name,
    countryName: zoneGroup?.countryName ?? null,
    cities: isMainZone ? zoneGroup.mainCities : [],
    aliases: isMainZone
      ? zoneGroup.group.filter(alias => !timeZonesNames.includes(alias))
      : [],
  };
}

const TIME_ZONE_DETAILS = [...timeZonesNames, 'UTC'].map(describeTimeZone);

/** Hermes has no `Intl.supportedValuesOf`, so the app asks for these lists. */
export function listLocaleOptions() {
  const currencyNames = new Intl.DisplayNames('en', {type: 'currency'});
  return {
    currencies: CURRENCY_CODES.map(code => ({
      code,
      name: currencyNames.of(code),
    })),
    timeZones: [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])],
    timeZoneDetails: TIME_ZONE_DETAILS,
  };
}
