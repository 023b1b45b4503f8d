import {z} from 'zod';
import {MONEY_LIMIT} from '../common/money.js';
import {
  addFieldIssues,
  addRules,
  createIdSchema,
  createMoneySchema,
  createOptionalSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  findFutureDateError,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  optionalFlagSchema,
  optionalNoteSchema,
} from '../common/validation.js';
import {createDistanceSchema} from './distance.js';
import {draftLegsSchema, legsSchema} from './legs.js';
import {priceTrip} from './pricing.js';
import {createFlatTable} from './rates.js';
import {
  deriveDistanceFields,
  findDistanceErrors,
  resolveDistance,
} from './tripDistance.js';
import {VEHICLE_TYPE_MESSAGE} from './vehicleType.js';

export const MAX_EXPENSE_COUNT = 20;

const MISSING_RATE_MESSAGE =
  'No mileage rate is set yet. HR can add one in Settings.';
const EXPENSE_MESSAGE = 'Choose toll or parking, and enter its amount.';

const DISTANCE_FIELDS = [
  'legs',
  'distance',
  'km',
  'odometerStart',
  'odometerEnd',
  'commuteDistance',
];

const distanceSchema = createDistanceSchema();

function createFields(currencyDigits, {isDraft}) {
  const amountSchema = createMoneySchema(currencyDigits, {isPositive: true});
  const expenseSchema = z.object(
    {
      kind: z.enum(['toll', 'parking'], EXPENSE_MESSAGE),
      amount: isDraft ? createOptionalSchema(amountSchema) : amountSchema,
    },
    EXPENSE_MESSAGE,
  );
  return {
    date: createOptionalSchema(dateSchema),
    vehicleTypeId: createOptionalSchema(createIdSchema(VEHICLE_TYPE_MESSAGE)),
    fromPlace: createOptionalTextSchema(MAX_NAME_LENGTH),
    toPlace: createOptionalTextSchema(MAX_NAME_LENGTH),
    legs: isDraft ? draftLegsSchema : legsSchema,
    distance: distanceSchema.nullish(),
    km: distanceSchema.nullish(),
    isRoundTrip: optionalFlagSchema,
    odometerStart: createOptionalSchema(distanceSchema),
    odometerEnd: createOptionalSchema(distanceSchema),
    commuteDistance: createOptionalSchema(distanceSchema),
    expenses: z
      .array(expenseSchema, EXPENSE_MESSAGE)
      .max(MAX_EXPENSE_COUNT, `Add at most ${MAX_EXPENSE_COUNT} of these.`)
      .nullish()
      .transform(expenses => expenses ?? []),
    purpose: optionalNoteSchema,
  };
}

/** Options for a refinement that runs once `fields` have parsed, whatever else failed. */
function requireParsedFields(fields) {
  return {
    when: ({issues}) =>
      issues.every(({path}) => path?.length > 0 && !fields.includes(path[0])),
  };
}

function findDestinationError({toPlace, legs}) {
  return toPlace === null && legs.length === 0
    ? {toPlace: 'Enter where you went.'}
    : null;
}

function findCommuteError({distance, commuteDistance}) {
  return commuteDistance >= distance
    ? {commuteDistance: 'The commute must be shorter than the trip.'}
    : null;
}

export function createTripDraftSchema({currencyDigits, distanceUnit}) {
  return z
    .object(createFields(currencyDigits, {isDraft: true}))
    .transform(trip => ({
      ...deriveDistanceFields(trip, distanceUnit),
      distanceUnit,
    }));
}

/** The checks of a submission that depend on nothing stored. */
export function createTripFieldsSchema({currencyDigits, distanceUnit}) {
  return z
    .object({
      ...createFields(currencyDigits, {isDraft: false}),
      date: dateSchema,
      fromPlace: createTextSchema(MAX_NAME_LENGTH, 'Enter where you started.'),
      purpose: createTextSchema(MAX_NOTE_LENGTH, 'Say what the trip was for.'),
    })
    .superRefine(
      (trip, context) => addFieldIssues(context, findDestinationError(trip)),
      requireParsedFields(['toPlace', 'legs']),
    )
    .superRefine(
      (trip, context) =>
        addFieldIssues(
          context,
          findDistanceErrors(trip, distanceUnit) ??
            findCommuteError(resolveDistance(trip, distanceUnit)),
        ),
      requireParsedFields(DISTANCE_FIELDS),
    )
    .transform(trip => ({
      ...resolveDistance(trip, distanceUnit),
      distanceUnit,
    }));
}

/**
 * `tiers` is the rate table for the trip's date: null if there is none, and
 * undefined if its vehicle type is unknown.
 */
export function findTripErrors(trip, {today, tiers, currencyDigits}) {
  const dateError = findFutureDateError(trip.date, today);
  if (tiers === undefined) {
    return {vehicleTypeId: VEHICLE_TYPE_MESSAGE, ...dateError};
  }
  if (tiers === null) {
    return {mileageRate: MISSING_RATE_MESSAGE, ...dateError};
  }
  // Repricing can move the whole trip into any tier.
  const {amount: maxAmount} = priceTrip(trip, {
    tiers: createFlatTable(Math.max(...tiers.map(tier => tier.rate))),
    currencyDigits,
  });
  return maxAmount >= MONEY_LIMIT
    ? {expenses: 'These amounts are too large.'}
    : dateError;
}

/** The whole schema of a submission. `getTiers(trip)` returns the `tiers` of `findTripErrors`. */
export function createTripSchema(company, {today, getTiers}) {
  const {currencyDigits} = company;
  return addRules(createTripFieldsSchema(company), trip =>
    findTripErrors(trip, {today, tiers: getTiers(trip), currencyDigits}),
  );
}
