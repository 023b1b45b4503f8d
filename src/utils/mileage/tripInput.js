// Converts the values of tripValues.js to the API's fields.
import {parseDecimalInput} from '@tallyday/domain/common/decimal';
import {
  calculateOdometerDistance,
  calculateTotalDistance,
  DISTANCE_DIGITS,
} from '@tallyday/domain/mileage/distance';
import {deriveDistanceFields} from '@tallyday/domain/mileage/tripDistance';
import {z} from 'zod';
import {withValueConversion} from '../forms/formValues';
import {isDirectTrip} from './tripValues';

// A direct trip's own fields are typed into its only leg.
const LEG_FIELDS = ['toPlace', 'distance'];

/** Creates `parseText(text, digits, name)`, which gives null and adds to `errors` for invalid text. */
export function createDecimalParser(errors) {
  return (text, fractionDigits, name) => {
    const {value = null, error} = parseDecimalInput(text ?? '', fractionDigits);
    if (error) {
      errors[name] = error;
    }
    return value;
  };
}

function convertRoute(values, parseDistance) {
  const convertLeg = ({toPlace, distance, recording}, index) => ({
    ...recording,
    toPlace,
    distance: parseDistance(distance, `legs.${index}.distance`),
  });
  if (!isDirectTrip(values)) {
    return {legs: values.legs.map(convertLeg)};
  }
  const {legs, usesOdometer, isRoundTrip} = values;
  const distance = usesOdometer ? null : convertLeg(legs[0], 0).distance;
  return {
    legs: [],
    toPlace: legs[0].toPlace,
    isRoundTrip,
    distance: distance && calculateTotalDistance(distance, isRoundTrip),
  };
}

function convertTripValues(values, {currencyDigits}) {
  const errors = {};
  const parseText = createDecimalParser(errors);
  const parseDistance = (text, name) => parseText(text, DISTANCE_DIGITS, name);
  const parseReading = name =>
    values.usesOdometer ? parseDistance(values[name], name) : null;
  const trip = {
    ...convertRoute(values, parseDistance),
    date: values.date,
    vehicleTypeId: values.vehicleTypeId,
    fromPlace: values.fromPlace,
    purpose: values.purpose,
    attachments: values.attachments,
    odometerStart: parseReading('odometerStart'),
    odometerEnd: parseReading('odometerEnd'),
    commuteDistance: parseDistance(values.commuteDistance, 'commuteDistance'),
    expenses: values.expenses.map(({kind, amount}, index) => ({
      kind,
      amount: parseText(amount, currencyDigits, `expenses.${index}.amount`),
    })),
  };
  return {values: trip, errors};
}

/** Returns what has been entered so far, for `priceTrip`. Its `distance` may be null. */
export function getEnteredTrip(values, company) {
  const trip = convertTripValues(values, company).values;
  const {distance} = deriveDistanceFields(trip, company.distanceUnit);
  const hasReadings = trip.odometerStart !== null && trip.odometerEnd !== null;
  return {
    ...trip,
    distance:
      distance ?? (hasReadings ? calculateOdometerDistance(trip) : null),
    commuteDistance: Math.max(trip.commuteDistance, 0),
    expenses: trip.expenses.filter(({amount}) => amount > 0),
  };
}

/** Returns a schema that checks form values with the domain's `schema`, with each error on its input. */
export function withTripConversion(schema, company) {
  const formSchema = z.transform((trip, context) => {
    const {data, error} = schema.safeParse(trip);
    for (const {path, message} of error?.issues ?? []) {
      context.addIssue({
        code: 'custom',
        path: LEG_FIELDS.includes(path[0]) ? ['legs', 0, ...path] : path,
        message,
      });
    }
    return {...data, attachments: trip.attachments};
  });
  return withValueConversion(formSchema, values =>
    convertTripValues(values, company),
  );
}
