// The rate form holds each tier's `upTo` and `rate` as text, and `yearStart` as a date.
import {RATE_DIGITS} from '@tallyday/domain/common/money';
import {DISTANCE_DIGITS} from '@tallyday/domain/mileage/distance';
import {rateTableSchema} from '@tallyday/domain/mileage/rates';
import {vehicleTypeSchema} from '@tallyday/domain/mileage/vehicleType';
import {formatDecimalInput, withValueConversion} from '../forms/formValues';
import {createDecimalParser} from './tripInput';

export const EMPTY_TIER = {upTo: '', rate: ''};

/** `tiers` is a rate table or null. */
export function getTierValues(tiers, currencyDigits) {
  return (
    tiers?.map(({upTo, rate}) => ({
      upTo: formatDecimalInput(upTo),
      rate: formatDecimalInput(rate, currencyDigits),
    })) ?? [EMPTY_TIER]
  );
}

function convertRateValues(values) {
  const errors = {};
  const parseText = createDecimalParser(errors);
  const tiers = values.tiers.map(({upTo, rate}, index) => ({
    upTo:
      index === values.tiers.length - 1
        ? null
        : parseText(upTo, DISTANCE_DIGITS, `tiers.${index}.upTo`),
    rate: parseText(rate, RATE_DIGITS, `tiers.${index}.rate`),
  }));
  return {
    values: {...values, tiers, yearStart: values.yearStart?.slice(5)},
    errors,
  };
}

/** Parses a rate table, and the `resetPeriod` and `yearStart` of its vehicle type. */
export const rateFormSchema = withValueConversion(
  rateTableSchema.extend(vehicleTypeSchema.omit({name: true}).shape),
  convertRateValues,
);

/** Returns the rate table that `tierValues` describe, or null while it is invalid. */
export function parseTiers(tierValues) {
  return rateFormSchema.safeParse({tiers: tierValues}).data?.tiers ?? null;
}
