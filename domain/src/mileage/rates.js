// A rate table is `[{upTo, rate}, …, {upTo: null, rate}]`. A vehicle type's tables
// are its term `tiers`, which is null while it has no rate.
import {z} from 'zod';
import {isSameValue} from '../audit/fieldChanges.js';
import {RATE_DIGITS} from '../common/money.js';
import {
  createDecimalSchema,
  createIdSchema,
  createOptionalSchema,
  dateSchema,
} from '../common/validation.js';
import {findEffectiveEntry, setDatedValue} from '../terms/history.js';
import {getTerm} from '../terms/terms.js';
import {createDistanceSchema} from './distance.js';
import {VEHICLE_TYPE_MESSAGE} from './vehicleType.js';

export const MAX_TIER_COUNT = 10;

// The longest trip, 1,000 km, stays below the money limit at this rate.
const MAX_MILEAGE_RATE = 999_999_999;
const RATE_MESSAGE = 'Enter a rate.';

const RATE_OPTIONS = {
  fractionDigits: RATE_DIGITS,
  max: MAX_MILEAGE_RATE,
  requiredMessage: RATE_MESSAGE,
};

export const mileageRateSchema = createDecimalSchema({
  ...RATE_OPTIONS,
  isPositive: true,
});

function findLimitError({upTo}, index, tiers) {
  if (index === tiers.length - 1) {
    return upTo !== null && 'The last rate has no limit.';
  }
  if (upTo === null) {
    return 'Enter the distance where this rate ends.';
  }
  return (
    index > 0 &&
    upTo <= tiers[index - 1].upTo &&
    'Enter more than the limit before this one.'
  );
}

const tierSchema = z.object(
  {
    upTo: createOptionalSchema(createDistanceSchema({isPositive: true})),
    rate: createDecimalSchema(RATE_OPTIONS),
  },
  RATE_MESSAGE,
);

function checkTiers(tiers, context) {
  const addIssue = (path, message) =>
    message && context.addIssue({code: 'custom', path, message});
  // A later rate of 0 expresses a scheme that pays nothing above a limit.
  addIssue([0, 'rate'], tiers[0]?.rate === 0 && 'Enter more than 0.');
  tiers
    .map(findLimitError)
    .forEach((message, index) => addIssue([index, 'upTo'], message));
}

export const rateTableSchema = z.object({
  effectiveDate: createOptionalSchema(dateSchema),
  tiers: z
    .array(tierSchema, RATE_MESSAGE)
    .min(1, RATE_MESSAGE)
    .max(MAX_TIER_COUNT, `Use at most ${MAX_TIER_COUNT} tiers.`)
    .superRefine(checkTiers),
});

/** `date` selects the period, and 0 removes its opening distance. */
export const openingDistanceSchema = z.object({
  vehicleTypeId: createIdSchema(VEHICLE_TYPE_MESSAGE),
  date: createOptionalSchema(dateSchema),
  distance: createDistanceSchema({requiredMessage: 'Enter a distance, or 0.'}),
});

/** A null `rate` gives no table. */
export function createFlatTable(rate) {
  return rate === null ? null : [{upTo: null, rate}];
}

export function isTiered(tiers) {
  return tiers?.length > 1;
}

/** Whether any table of `vehicleType`, past or future, has tiers. */
export function hasTieredTable(vehicleType) {
  return vehicleType.terms.tiers.some(({value}) => isTiered(value));
}

/** Returns the table in force on `date` in a vehicle type's `terms`, or null. */
export function getRateTable(terms, date) {
  return getTerm(terms, 'tiers', date);
}

/** Returns the rate of the first tier on `date`, or null. */
export function getBaseRate(terms, date) {
  return getRateTable(terms, date)?.[0].rate ?? null;
}

// jsonb does not keep the order of a tier's keys.
const listPairs = tiers => tiers?.map(({upTo, rate}) => [upTo, rate]);

/**
 * Puts `tiers` in force from `effectiveDate`, and returns `{terms, fieldChanges}`.
 * A type's first table replaces its history, so it covers all earlier dates.
 */
export function setRateTable(terms, {effectiveDate, tiers}) {
  const previous = findEffectiveEntry(terms.tiers, effectiveDate);
  if (
    previous.effectiveDate === effectiveDate &&
    isSameValue(listPairs(previous.value), listPairs(tiers))
  ) {
    return {terms, fieldChanges: []};
  }
  const history = terms.tiers.some(({value}) => value) ? terms.tiers : [];
  return {
    terms: {tiers: setDatedValue(history, {effectiveDate, value: tiers})},
    fieldChanges: [
      {
        field: 'tiers',
        oldValue: previous.value,
        newValue: tiers,
        effectiveDate,
      },
    ],
  };
}

/**
 * `setRateTable` for the setting `mileageRate`. Without an `effectiveDate` it
 * replaces the rate in the table of `today`, and returns null if that has tiers.
 * Today's base rate is then no change, so a client can send back what it read.
 */
export function setFlatRate(terms, {mileageRate, effectiveDate}, today) {
  const tiers = createFlatTable(mileageRate);
  if (effectiveDate) {
    return setRateTable(terms, {effectiveDate, tiers});
  }
  if (mileageRate === getBaseRate(terms, today)) {
    return {terms, fieldChanges: []};
  }
  const current = findEffectiveEntry(terms.tiers, today);
  return isTiered(current.value)
    ? null
    : setRateTable(terms, {effectiveDate: current.effectiveDate, tiers});
}
